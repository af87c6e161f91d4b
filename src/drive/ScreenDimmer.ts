import type { Display } from '../devices/Display';

const MINUTE_MS = 60_000;
/** After a warning or a touch, long enough to read the screen; then the battery matters again. */
const WAKE_DURATION_MS = 20_000;

export class ScreenDimmer {
  private isDimmed = false;
  private dimAtMs: number;

  constructor(
    private readonly display: Display,
    dimAfterMin: number | null,
    startMs: number,
  ) {
    this.dimAtMs = dimAfterMin === null ? Infinity : startMs + dimAfterMin * MINUTE_MS;
  }

  update(timestampMs: number): void {
    this.setDimmed(timestampMs >= this.dimAtMs);
  }

  wake(timestampMs: number): void {
    this.dimAtMs = Math.max(this.dimAtMs, timestampMs + WAKE_DURATION_MS);
    this.setDimmed(false);
  }

  private setDimmed(isDimmed: boolean): void {
    if (isDimmed === this.isDimmed) return;
    this.isDimmed = isDimmed;
    this.display.setDimmed(isDimmed);
  }
}
