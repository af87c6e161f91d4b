import type { Clock } from '../../src/devices/Clock';
import type { Language, Speaker, Tone } from '../../src/devices/Speaker';
import { FakeStream } from './FakeStream';

const TONE_DURATION_MS = 300;
/** Typical synthesiser rates; a Japanese character is about one syllable. */
const SPEECH_MS_PER_CHARACTER: Record<Language, number> = { en: 65, ja: 150 };

interface Utterance {
  text: string;
  language: Language;
  timestampMs: number;
}

/** Logs each sound when it starts. A sound takes clock time, so queues behave as on a phone. */
export class FakeSpeaker implements Speaker {
  readonly utterances: Utterance[] = [];
  readonly tones: { tone: Tone; timestampMs: number }[] = [];
  readonly utteranceStarts = new FakeStream<Utterance>();
  /** While set, both methods reject with it. */
  error: Error | null = null;
  private readonly finishCallbacks = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  get spokenTexts(): string[] {
    return this.utterances.map((utterance) => utterance.text);
  }

  async playTone(tone: Tone): Promise<void> {
    if (this.error) throw this.error;
    this.tones.push({ tone, timestampMs: this.clock.getTimestampMs() });
    await this.playFor(TONE_DURATION_MS);
  }

  async speak(text: string, language: Language): Promise<void> {
    if (this.error) throw this.error;
    const utterance = { text, language, timestampMs: this.clock.getTimestampMs() };
    this.utterances.push(utterance);
    this.utteranceStarts.emit(utterance);
    await this.playFor(text.length * SPEECH_MS_PER_CHARACTER[language]);
  }

  stop(): void {
    for (const finish of this.finishCallbacks) finish();
  }

  private playFor(durationMs: number): Promise<void> {
    return new Promise((resolve) => {
      const finish = (): void => {
        cancelTimer();
        this.finishCallbacks.delete(finish);
        resolve();
      };
      const cancelTimer = this.clock.setTimer(durationMs, finish);
      this.finishCallbacks.add(finish);
    });
  }
}
