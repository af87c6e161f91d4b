import type { EventProps, VoiceOptions } from '@mhpdev/react-native-speech';
import type { AudioStatus } from 'expo-audio';
import path from 'node:path';
import { FakeStream } from '../../../../dev/fakes/FakeStream';
import { addListener } from './addListener';

export const TONE_DURATION_MS = 600;
export const SPEECH_DURATION_MS = 1_500;

type Listener = (event: EventProps) => void;

/** expo-audio and @mhpdev/react-native-speech. */
export class MockAudio {
  readonly playedTones: string[] = [];
  readonly spokenTexts: string[] = [];
  voices = [
    { name: 'Kyoko', language: 'ja-JP' },
    { name: 'Samantha', language: 'en-US' },
  ];
  /** Another app is using the speech engine. */
  isEngineBusy = false;
  /** False imitates a player that never reports the end of its tone. */
  isToneEndReported = true;
  readonly speechErrors = new FakeStream<EventProps>();
  private readonly speechFinishes = new FakeStream<EventProps>();
  private readonly speechStops = new FakeStream<EventProps>();
  private utterance: { id: string; timer: ReturnType<typeof setTimeout> } | null = null;

  readonly setAudioModeAsync = jest.fn(async () => undefined);
  readonly setIsAudioActiveAsync = jest.fn(async () => undefined);
  readonly createAudioPlayer = (asset: { testUri: string }): object => {
    const statuses = new FakeStream<Partial<AudioStatus>>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const player = {
      currentTime: 0,
      seekTo: async (seconds: number) => (player.currentTime = seconds),
      addListener: (_: string, listener: (status: Partial<AudioStatus>) => void) =>
        addListener(statuses, listener),
      pause: () => clearTimeout(timer),
      play: () => {
        // A player that was left at its end makes no sound.
        if (player.currentTime > 0) return;
        this.playedTones.push(path.basename(asset.testUri, '.wav'));
        player.currentTime = TONE_DURATION_MS / 1000;
        timer = setTimeout(() => statuses.emit({ didJustFinish: this.isToneEndReported }), TONE_DURATION_MS);
      },
    };
    return player;
  };

  readonly default = {
    getAvailableVoices: async () => this.voices,
    isSpeaking: async () => this.isEngineBusy || this.utterance !== null,
    speak: jest.fn<Promise<string>, [string, VoiceOptions]>(async (text) => {
      const id = String(this.spokenTexts.push(text));
      this.utterance = {
        id,
        timer: setTimeout(() => this.endUtterance(this.speechFinishes), SPEECH_DURATION_MS),
      };
      return id;
    }),
    stop: async () => this.endUtterance(this.speechStops),
    onFinish: (listener: Listener) => addListener(this.speechFinishes, listener),
    onStopped: (listener: Listener) => addListener(this.speechStops, listener),
    onError: (listener: Listener) => addListener(this.speechErrors, listener),
  };

  private endUtterance(events: FakeStream<EventProps>): void {
    if (!this.utterance) return;
    const { id, timer } = this.utterance;
    clearTimeout(timer);
    this.utterance = null;
    events.emit({ id });
  }
}
