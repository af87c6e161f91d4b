import Speech, { type EventProps, type VoiceOptions } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Language } from '../../devices/Speaker';
import type { ErrorLog } from '../ErrorLog';
import { waitForDelay } from '../timers';
import type { Playback } from './Playback';
import { isVoiceMissing } from './voices';

const LANGUAGE_TAGS: Record<Language, string> = { en: 'en-US', ja: 'ja-JP' };
const BUSY_POLL_INTERVAL_MS = 50;

function getVoiceOptions(language: Language): VoiceOptions {
  // The library's default rate of 0.5 is normal speed on iOS and half speed on Android. On iOS its ducking
  // deactivates the audio session after a stop, which would cut the tone of the alert that caused the stop.
  return Platform.OS === 'android'
    ? { language: LANGUAGE_TAGS[language], rate: 1, ducking: true }
    : { language: LANGUAGE_TAGS[language] };
}

export class SpeechPlayer {
  private readonly languagesWithVoice = new Set<Language>();

  constructor(private readonly errorLog: ErrorLog) {}

  async start(text: string, language: Language, playback: Playback): Promise<void> {
    await this.checkVoice(language);
    // On Android the library never starts an utterance that it is given while the engine is busy.
    while (!playback.isOver && (await Speech.isSpeaking())) await waitForDelay(BUSY_POLL_INTERVAL_MS);
    if (playback.isOver) return;

    // An event can arrive before the promise that gives the utterance's ID, or belong to an earlier utterance.
    const utteranceId = Speech.speak(text, getVoiceOptions(language));
    const finishIfOwn = async (event: EventProps): Promise<void> => {
      if (event.id === (await utteranceId)) playback.finish();
    };
    const failIfOwn = async (event: EventProps): Promise<void> => {
      if (event.id === (await utteranceId)) playback.fail(new Error(`Speech in language ${language} failed`));
    };
    const subscriptions = [
      Speech.onFinish(finishIfOwn),
      Speech.onStopped(finishIfOwn),
      Speech.onError(failIfOwn),
    ];
    playback.addCleanup(() => {
      for (const subscription of subscriptions) subscription.remove();
      Speech.stop().catch((error) => this.errorLog.add('Stopping speech', error));
    });
    await utteranceId;
  }

  private async checkVoice(language: Language): Promise<void> {
    if (this.languagesWithVoice.has(language)) return;
    if (await isVoiceMissing(language)) throw new Error(`No voice is installed for language ${language}`);
    this.languagesWithVoice.add(language);
  }
}
