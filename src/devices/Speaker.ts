export type Language = 'en' | 'ja';

export type Tone = 'collision' | 'warning' | 'notice' | 'record';

/** Both methods resolve when the sound ends or is stopped, and reject when it cannot be played. */
export interface Speaker {
  playTone(tone: Tone): Promise<void>;
  speak(text: string, language: Language): Promise<void>;
  /** Stops the tone or speech in progress. */
  stop(): void;
}
