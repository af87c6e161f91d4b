import type { LocationFix } from '../../devices/LocationProvider';
import { getDistanceM } from './geodesy';
import type { GpsSpeed } from './GpsSpeedResolver';
import { Leg } from './Leg';

/** Beyond the drift of a good fix, yet short enough to follow a street corner. */
const MIN_LEG_M = 25;
/**
 * An error of twice the scatter at both ends lengthens a leg by (2 * scatter / length)^2: 1% at this ratio.
 */
const LEG_PER_SCATTER = 20;
/** A position that moves away while the speed stays under this may be drifting. */
const MIN_DEPARTURE_SPEED_MPS = 3;
/** No drift goes this far, so a queue that only ever creeps is counted here. */
const MAX_DRIFT_M = 100;

/**
 * Adds up the trip leg by leg. Nothing counts until the car has left the start of a leg, so rest adds
 * nothing.
 */
export class Odometer {
  distanceM = 0;

  private leg = new Leg(null);

  private previous: { timestampMs: number; speed: GpsSpeed | null } | null = null;
  private lastFix: LocationFix | null = null;

  addSpeed(timestampMs: number, speed: GpsSpeed | null): void {
    if (this.previous) {
      this.leg.addInterval((timestampMs - this.previous.timestampMs) / 1000, this.previous.speed, speed);
    }
    this.previous = { timestampMs, speed: speed ?? this.previous?.speed ?? null };
  }

  /** Lets the distance follow the bends of a tunnel. */
  addInertialStep(durationS: number, speedMps: number, yawRateRadps: number): void {
    this.leg.addInertialStep(durationS, speedMps, yawRateRadps);
  }

  /** The next position is not joined to the previous one by driving. */
  addRelocation(): void {
    this.leg.isChordValid = false;
  }

  /** @param fixes Newly confirmed, and ending with the fix of the last `addSpeed`. */
  addPositions(fixes: readonly LocationFix[], scatterM: number): void {
    const fix = fixes.at(-1);
    if (!fix) return;
    this.lastFix = fix;
    this.leg.start ??= fixes[0] ?? fix;
    const chordM = getDistanceM(this.leg.start, fix);
    const isDeparting = (fix.speedMps ?? 0) >= MIN_DEPARTURE_SPEED_MPS || chordM > MAX_DRIFT_M;
    if (!isDeparting || chordM < Math.max(MIN_LEG_M, LEG_PER_SCATTER * scatterM)) return;
    this.distanceM += this.leg.getLengthM(fix);
    this.leg = new Leg(fix);
  }

  /** Counts the leg in progress, unless the car never left its first position. */
  finish(): void {
    const { lastFix, leg } = this;
    if (!lastFix || !leg.start || this.distanceM === 0) return;
    this.distanceM += Math.min(leg.getLengthM(lastFix), getDistanceM(leg.start, lastFix));
    this.leg = new Leg(lastFix);
  }
}
