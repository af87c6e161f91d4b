import { GRAVITY_MPS2 } from '../units';

/** A falling phone reads near 0; its spin and the air add up to this. */
const MAX_FREE_FALL_READING_MPS2 = 0.4 * GRAVITY_MPS2;
const MIN_FREE_FALL_MS = 200;
/** A dropped phone lands and bounces for this long after its fall. */
const LANDING_MS = 1000;
/** A fall that starts this soon after a shock was caused by it: the phone has been thrown from its mount. */
const SHOCK_BEFORE_FALL_MS = 1000;

/** Tells a dropped phone from one that a crash has thrown. */
export class FreeFallDetector {
  private fallStartMs: number | null = null;
  private lastShockMs = -Infinity;
  private landingEndMs = -Infinity;

  /** True from 200 ms into a fall that no shock preceded, until the phone has stopped bouncing. */
  isPhoneDropped(timestampMs: number): boolean {
    return timestampMs < this.landingEndMs;
  }

  /** @param readingMps2 The length of the acceleration, gravity included. */
  addSample(timestampMs: number, intervalMs: number, readingMps2: number, isShock: boolean): void {
    if (isShock) this.lastShockMs = timestampMs;
    if (readingMps2 > MAX_FREE_FALL_READING_MPS2) {
      this.fallStartMs = null;
    } else if (this.fallStartMs === null) {
      this.fallStartMs = timestampMs;
    } else if (
      timestampMs + intervalMs - this.fallStartMs >= MIN_FREE_FALL_MS &&
      this.fallStartMs - this.lastShockMs > SHOCK_BEFORE_FALL_MS
    ) {
      this.landingEndMs = timestampMs + LANDING_MS;
    }
  }
}
