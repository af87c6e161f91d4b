import type { LocationFix } from '../../devices/LocationProvider';
import { getDistanceM } from './geodesy';
import { MIN_MOVING_SPEED_MPS } from './GpsReading';

/** Drift at rest beyond this is the receiver correcting itself, or a creeping queue. */
const MAX_REST_DRIFT_M = 50;
/** A move of less than this many times the scatter cannot be told from noise. */
const MIN_MOVE_PER_SCATTER = 3;

/** Holds smoothed fixes until their track is confirmed, then passes them on without the drift. */
export class RouteBuilder {
  private pendingFixes: LocationFix[] = [];
  private lastFix: LocationFix | null = null;

  constructor(private readonly onRouteFix: (fix: LocationFix) => void) {}

  addPendingFix(fix: LocationFix): void {
    this.pendingFixes.push(fix);
  }

  discardPendingFixes(): void {
    this.pendingFixes = [];
  }

  /** Returns the fixes as they were added. Those that only drift are passed on at the previous position. */
  confirmPendingFixes(scatterM: number): LocationFix[] {
    const fixes = this.pendingFixes.splice(0);
    for (const fix of fixes) {
      const previousFix = this.lastFix ?? fix;
      const isAtRest =
        Math.max(fix.speedMps ?? Infinity, previousFix.speedMps ?? Infinity) < MIN_MOVING_SPEED_MPS;
      const isDrift =
        getDistanceM(previousFix, fix) < (isAtRest ? MAX_REST_DRIFT_M : MIN_MOVE_PER_SCATTER * scatterM);
      this.lastFix = isDrift ? { ...fix, lat: previousFix.lat, lon: previousFix.lon } : fix;
      this.onRouteFix(this.lastFix);
    }
    return fixes;
  }
}
