import type { LocationFix } from '../../devices/LocationProvider';
import { PositionFilter } from './PositionFilter';

/** Any two fixes fit some velocity; the third is the first that can confirm them. */
const CONFIRMATION_FIX_COUNT = 3;
/** After this long without a fix the prediction is too loose to expose a jump, so the track is confirmed anew. */
const OUTAGE_MS = 5000;
/** A first fix followed by this much silence came from a cache, while the receiver searched for satellites. */
const COLD_START_MS = 15_000;
/** A reflection lasts seconds. Fixes that disagree with the track for longer are right, and the track is wrong. */
const MAX_JUMP_DURATION_MS = 10_000;

/** Turns valid fixes into a smooth track, without jumps and without a stale first fix. */
export class RouteTracker {
  /** The last fix that was accepted, smoothed. It may still be waiting for confirmation. */
  lastFix: LocationFix | null = null;
  /** Counts the times that a confirmed track was abandoned for a distant one. */
  relocationCount = 0;

  private filter: PositionFilter | null = null;
  private previousFix: LocationFix | null = null;
  private unconfirmedFixes: LocationFix[] = [];
  private fixCount = 0;
  private isConfirmed = false;
  private jumpStartMs: number | null = null;

  get speedMps(): number | null {
    return this.isConfirmed ? (this.filter?.speedMps ?? null) : null;
  }

  /** Returns the fixes that this one has confirmed, oldest first: normally just itself, smoothed. */
  addFix(fix: LocationFix, scatterM: number): LocationFix[] {
    const previousFix = this.previousFix ?? fix;
    const speedChangeMps = fix.speedMps === null ? 0 : fix.speedMps - (previousFix.speedMps ?? fix.speedMps);
    this.previousFix = fix;
    const gapMs = fix.timestampMs - previousFix.timestampMs;
    if (gapMs > OUTAGE_MS) this.isConfirmed = false;
    if (++this.fixCount === 2 && gapMs > COLD_START_MS) this.filter = null;

    if (!this.filter?.addFix(fix, scatterM, speedChangeMps)) {
      this.jumpStartMs ??= fix.timestampMs;
      if (this.isConfirmed && fix.timestampMs - this.jumpStartMs < MAX_JUMP_DURATION_MS) return [];
      if (this.isConfirmed) this.relocationCount++;
      this.filter = new PositionFilter(fix, scatterM);
      this.unconfirmedFixes = [];
      this.isConfirmed = false;
    }
    this.jumpStartMs = null;
    this.lastFix = { ...fix, ...this.filter.position };
    this.unconfirmedFixes.push(this.lastFix);
    this.isConfirmed ||= this.unconfirmedFixes.length >= CONFIRMATION_FIX_COUNT;
    return this.isConfirmed ? this.takeUnconfirmedFixes() : [];
  }

  takeUnconfirmedFixes(): LocationFix[] {
    return this.unconfirmedFixes.splice(0);
  }
}
