/** Longer than the 10 s for which an iOS recording may hold back a fragment. */
const STALL_TIMEOUT_MS = 12_000;
/** A new recording cures a passing error. When this many fail in a row, the camera must be reopened. */
const INITIAL_FAILURE_LIMIT = 2;
/** Reopening interrupts the vehicle alerts, so the limit doubles up to this while it does not help. */
const MAX_FAILURE_LIMIT = 64;

/** Judges the recorder by the only evidence that it gives: whether its file grows. */
export class RecorderWatchdog {
  /** From a failure until a file grows again. */
  hasFailed = false;
  private failureCount = 0;
  private failureLimit = INITIAL_FAILURE_LIMIT;
  private sizeBytes = 0;
  private grownMs = 0;

  constructor(private readonly onStalled: () => void) {}

  watchNewFile(timestampMs: number): void {
    this.sizeBytes = 0;
    this.grownMs = timestampMs;
  }

  addSize(sizeBytes: number, timestampMs: number): void {
    if (sizeBytes <= this.sizeBytes) return;
    // The first bytes can be a header without any frame.
    if (this.sizeBytes > 0) {
      this.hasFailed = false;
      this.failureCount = 0;
      this.failureLimit = INITIAL_FAILURE_LIMIT;
    }
    this.sizeBytes = sizeBytes;
    this.grownMs = timestampMs;
  }

  isFileStalled(timestampMs: number): boolean {
    return timestampMs - this.grownMs >= STALL_TIMEOUT_MS;
  }

  addFailure(): void {
    this.hasFailed = true;
    this.failureCount += 1;
    if (this.failureCount < this.failureLimit) return;
    this.failureLimit = Math.min(2 * this.failureLimit, MAX_FAILURE_LIMIT);
    this.failureCount = 0;
    this.onStalled();
  }
}
