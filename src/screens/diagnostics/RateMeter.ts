/** Long enough to hold several GPS fixes. */
const WINDOW_MS = 4_000;

/** Measures the rate of a sensor from its samples' timestamps. */
export class RateMeter {
  private timestampsMs: number[] = [];

  add(timestampMs: number): void {
    this.timestampsMs.push(timestampMs);
  }

  /** Null without two recent samples. Call regularly: it also discards the old ones. */
  measureRateHz(nowMs: number): number | null {
    this.timestampsMs = this.timestampsMs.filter((timestampMs) => nowMs - timestampMs <= WINDOW_MS);
    const spanMs = (this.timestampsMs.at(-1) ?? 0) - (this.timestampsMs[0] ?? 0);
    return spanMs > 0 ? ((this.timestampsMs.length - 1) * 1000) / spanMs : null;
  }
}
