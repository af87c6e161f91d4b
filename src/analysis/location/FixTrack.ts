import type { Coordinates, LocationFix } from '../../devices/LocationProvider';
import { PositionFilter } from './PositionFilter';

/** Any two fixes fit some velocity; the third is the first that can confirm them. */
const CONFIRMATION_FIX_COUNT = 3;
/**
 * After this long without a fix the prediction is too loose to expose a jump, so the track is confirmed anew.
 */
const OUTAGE_MS = 5000;
/**
 * A first fix followed by this much silence came from a cache, while the receiver searched for satellites.
 */
const COLD_START_MS = 15_000;
/**
 * A reflection lasts seconds. Fixes that disagree with the track for longer are right, and the track is
 * wrong.
 */
const MAX_JUMP_DURATION_MS = 10_000;

/**
 * - `continued`: the fix fits the track.
 * - `restarted`: it starts a new track, and the unconfirmed fixes before it were wrong.
 * - `relocated`: it starts a new track, far from a confirmed one.
 */
interface TrackUpdate {
  outcome: 'continued' | 'restarted' | 'relocated';
  position: Coordinates;
}

/** Decides which fixes belong together, so that neither a jump nor a stale first fix enters the route. */
export class FixTrack {
  isConfirmed = false;

  private filter: PositionFilter | null = null;
  private previousFix: LocationFix | null = null;
  private totalFixCount = 0;
  private unconfirmedFixCount = 0;
  private jumpStartMs: number | null = null;

  /** Null until the track is confirmed. */
  get speedMps(): number | null {
    return this.isConfirmed ? (this.filter?.speedMps ?? null) : null;
  }

  /** Returns null if the fix is a jump. */
  addFix(fix: LocationFix, scatterM: number): TrackUpdate | null {
    const previousFix = this.previousFix ?? fix;
    const speedChangeMps = fix.speedMps === null ? 0 : fix.speedMps - (previousFix.speedMps ?? fix.speedMps);
    const gapMs = fix.timestampMs - previousFix.timestampMs;
    this.previousFix = fix;
    this.totalFixCount++;
    if (gapMs > OUTAGE_MS) this.isConfirmed = false;
    if (gapMs > COLD_START_MS && this.totalFixCount === 2) this.filter = null;

    let outcome: TrackUpdate['outcome'] = 'continued';
    if (!this.filter?.addFix(fix, scatterM, speedChangeMps)) {
      this.jumpStartMs ??= fix.timestampMs;
      if (this.isConfirmed && fix.timestampMs - this.jumpStartMs < MAX_JUMP_DURATION_MS) return null;
      outcome = this.isConfirmed ? 'relocated' : 'restarted';
      this.filter = new PositionFilter(fix, scatterM);
      this.isConfirmed = false;
      this.unconfirmedFixCount = 0;
    }
    this.jumpStartMs = null;
    this.isConfirmed ||= this.unconfirmedFixCount + 1 >= CONFIRMATION_FIX_COUNT;
    this.unconfirmedFixCount = this.isConfirmed ? 0 : this.unconfirmedFixCount + 1;
    return { outcome, position: this.filter.position };
  }
}
