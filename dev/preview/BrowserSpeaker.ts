import type { Language, Tone } from '../../src/devices/Speaker';
import { FakeSpeaker } from '../fakes/FakeSpeaker';

const TONE_FREQUENCIES_HZ: Record<Tone, number> = {
  collision: 1760,
  warning: 1320,
  notice: 880,
  record: 660,
};
const TONE_DURATION_S = 0.15;
const TONE_GAIN = 0.1;

/** Also plays each sound aloud. Timing stays on the clock, since a browser may have no voice. */
export class BrowserSpeaker extends FakeSpeaker {
  private audio: AudioContext | null = null;

  override playTone(tone: Tone): Promise<void> {
    // Browsers refuse sound until the page has been clicked.
    if (navigator.userActivation.hasBeenActive) {
      const audio = (this.audio ??= new AudioContext());
      const oscillator = new OscillatorNode(audio, { frequency: TONE_FREQUENCIES_HZ[tone] });
      oscillator.connect(new GainNode(audio, { gain: TONE_GAIN })).connect(audio.destination);
      oscillator.start();
      oscillator.stop(audio.currentTime + TONE_DURATION_S);
    }
    return super.playTone(tone);
  }

  override speak(text: string, language: Language): Promise<void> {
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
    return super.speak(text, language);
  }

  override stop(): void {
    speechSynthesis.cancel();
    super.stop();
  }
}
