import type { ErrorLog } from '../ErrorLog';

/** Releases what a camera session has acquired, in reverse order, whether it opened fully or failed halfway. */
export class CleanupStack {
  private readonly cleanups: (() => unknown)[] = [];
  private completion: Promise<void> | null = null;

  constructor(private readonly errorLog: ErrorLog) {}

  get hasStarted(): boolean {
    return this.completion !== null;
  }

  push(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  /** Runs once, continues past a failed step and never rejects. */
  run(): Promise<void> {
    this.completion ??= this.runSteps();
    return this.completion;
  }

  private async runSteps(): Promise<void> {
    for (const cleanup of this.cleanups.reverse()) {
      try {
        await cleanup();
      } catch (error) {
        this.errorLog.add('Closing the camera', error);
      }
    }
  }
}
