import type { DetectionFrame } from '../../src/devices/Detection';
import type { Report } from '../replay/Report';

/** One row of the table. */
export interface Result {
  /** The recording or data set. */
  subject: string;
  metric: string;
  measured: string;
  /** What the plain rule gives, without tracking or filtering. */
  baseline?: string;
  /** Absent for a figure that is only reported. */
  target?: {
    description: string;
    isMet: boolean;
    /** Why the target is known to be missed. The table shows the miss and its reason, and the run still passes. */
    knownShortfall?: string;
  };
}

export interface EvaluationContext {
  /** Holds `recordings/`, `signals/` and `content/`. */
  dataDirectory: string;
  /** Runs the whole app on a recording, as `npm run replay` does. `onFrame` sees each frame that the app gets. */
  replay(recordingDirectory: string, onFrame?: (frame: DetectionFrame) => void): Promise<Report>;
}

/** A unit of work. Evaluations run in parallel processes and share no state. */
export interface Evaluation {
  /** Unique; the command line's filter matches it. */
  name: string;
  run(context: EvaluationContext): Result[] | Promise<Result[]>;
}

/** Tells a worker process which evaluation to run. */
export interface EvaluationJob {
  name: string;
  dataDirectory: string;
}
