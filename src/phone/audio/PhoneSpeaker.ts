import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { Language, Speaker, Tone } from '../../devices/Speaker';
import type { ErrorLog } from '../ErrorLog';
import { waitWithTimeout } from '../timers';
import { Playback } from './Playback';
import { SpeechPlayer } from './SpeechPlayer';
import { TonePlayer } from './TonePlayer';

/** Over twice the longest tone, and short enough that the speech after a silent tone is still in time. */
const TONE_TIMEOUT_MS = 1_500;
/** Android's speech engine can take 5 s to start, and Japanese takes up to 250 ms a character. */
const SPEECH_TIMEOUT_MS = 8_000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 250;
/** Keeps music lowered between a tone and its speech. */
const SESSION_RELEASE_DELAY_MS = 500;

/** Plays one sound at a time: a new one stops the one in progress. */
export class PhoneSpeaker implements Speaker {
  private playback: Playback | null = null;
  private tonePlayer: TonePlayer | null = null;
  private speechPlayer: SpeechPlayer | null = null;
  private isAudioModeSet = false;
  private releaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly errorLog: ErrorLog) {}

  playTone(tone: Tone): Promise<void> {
    return this.play(TONE_TIMEOUT_MS, (playback) => {
      this.tonePlayer ??= new TonePlayer();
      return this.tonePlayer.start(tone, playback);
    });
  }

  speak(text: string, language: Language): Promise<void> {
    return this.play(SPEECH_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS, (playback) => {
      this.speechPlayer ??= new SpeechPlayer(this.errorLog);
      return this.speechPlayer.start(text, language, playback);
    });
  }

  stop(): void {
    this.playback?.finish();
  }

  private async play(timeoutMs: number, start: (playback: Playback) => Promise<void>): Promise<void> {
    this.stop();
    clearTimeout(this.releaseTimer);
    const playback = new Playback();
    this.playback = playback;
    playback.addCleanup(() => this.scheduleSessionRelease());

    this.configureSession()
      .then(() => start(playback))
      .catch((error) => playback.fail(error));
    try {
      await waitWithTimeout(playback.result, timeoutMs, 'the end of a sound');
    } catch (error) {
      playback.finish();
      this.errorLog.add('Sound', error);
      throw error;
    }
  }

  /**
   * iOS needs this before every sound, because playing a clip changes its audio category. Android gets it once,
   * because there it also switches the speakerphone on, and an alert can sound while a call rings.
   */
  private async configureSession(): Promise<void> {
    if (this.isAudioModeSet && Platform.OS === 'android') return;
    try {
      await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'duckOthers',
        shouldPlayInBackground: true,
      });
      this.isAudioModeSet = true;
    } catch (error) {
      // A failure is no reason for silence.
      this.errorLog.add('Audio mode', error);
    }
  }

  /** iOS keeps other audio lowered until the session is deactivated. On Android the call would disable tones. */
  private scheduleSessionRelease(): void {
    if (Platform.OS !== 'ios') return;
    this.releaseTimer = setTimeout(() => {
      setIsAudioActiveAsync(false).catch((error) => this.errorLog.add('Releasing the audio session', error));
    }, SESSION_RELEASE_DELAY_MS);
  }
}
