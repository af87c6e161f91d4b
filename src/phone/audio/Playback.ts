/** One tone or utterance, from its request to its end. The first of `finish` and `fail` wins. */
export class Playback {
  readonly result: Promise<void>;
  isOver = false;
  private resolve!: () => void;
  private reject!: (error: unknown) => void;
  private readonly cleanups: (() => void)[] = [];

  constructor() {
    this.result = new Promise((resolve, reject) => {
      this.resolve = resolve;
      this.reject = reject;
    });
  }

  /** `cleanup` runs synchronously when the playback ends, so it cannot affect the next one. */
  addCleanup(cleanup: () => void): void {
    this.cleanups.push(cleanup);
  }

  finish(): void {
    this.resolve();
    this.end();
  }

  fail(error: unknown): void {
    this.reject(error);
    this.end();
  }

  private end(): void {
    this.isOver = true;
    for (const cleanup of this.cleanups.splice(0)) cleanup();
  }
}
