import type { Language } from './Speaker';
import type { Unsubscribe } from './Subscription';

export interface DetectorReport {
  /** What runs the model, such as `CPU`. */
  delegateName: string;
  inferenceMs: number;
  /** The image that the model was given: interleaved RGB from 0 to 1, at the model's input size. */
  modelInput: Float32Array;
}

/** What the other devices hide, for checking a build on a phone. */
export interface Diagnostics {
  /** Reports each analysed frame, from the camera session's next detection request on. */
  subscribeToDetector(listener: (report: DetectorReport) => void): Unsubscribe;
  getVoiceNames(language: Language): Promise<string[]>;
  /** Device errors since launch, newest first. */
  getRecentErrors(): string[];
}
