import type { LocationFix } from '../../devices/LocationProvider';
import { clamp } from '../statistics';
import { RADIANS_PER_DEGREE } from '../units';
import { getBearingDeg, getDistanceM, wrapDegrees } from './geodesy';
import { MIN_HEADING_SPEED_MPS } from './GpsReading';
import type { GpsSpeed } from './GpsSpeedResolver';

/** Receiver speeds under this are noise at rest. */
const MIN_COUNTED_SPEED_MPS = 0.3;
/** Up to this interval, the speeds at its ends describe the motion in it. */
const MAX_INTERPOLATED_INTERVAL_S = 3.5;
/** The acceleration that a car can keep up, unseen, through a gap in the fixes. */
const UNSEEN_ACCELERATION_MPS2 = 1.5;
/** A leg is a few car lengths, or a gap; no route between its ends is more than twice the straight line. */
const MAX_DETOUR_RATIO = 2;
/** Bends that the headings at the ends of a gap do not show add about this fraction to its length. */
const UNSEEN_BEND_FRACTION = 0.01;

/** A stretch of the trip from one confirmed position to the next that is clearly elsewhere. */
export class Leg {
  /** Null until the trip's first position is confirmed. */
  start: LocationFix | null;
  /** False once the track has been abandoned in this leg: the straight line then includes a jump. */
  isChordValid = true;

  private integratedM = 0;
  /** The most by which gaps in the fixes can make `integratedM` wrong. */
  private gapErrorM = 0;
  private hasReceiverSpeedOnly = true;
  /** The path by gyroscope and inertial speed, in axes of its own. Only its shape is used. */
  private readonly shape = { headingRad: 0, xM: 0, yM: 0, lengthM: 0 };

  constructor(start: LocationFix | null) {
    this.start = start;
  }

  addInterval(durationS: number, startSpeed: GpsSpeed | null, endSpeed: GpsSpeed | null): void {
    const startMps = (startSpeed ?? endSpeed)?.speedMps ?? 0;
    const meanMps = (startMps + (endSpeed?.speedMps ?? startMps)) / 2;
    if (meanMps >= MIN_COUNTED_SPEED_MPS) this.integratedM += meanMps * durationS;
    if (durationS > MAX_INTERPOLATED_INTERVAL_S)
      this.gapErrorM += (UNSEEN_ACCELERATION_MPS2 * durationS ** 2) / 4;
    this.hasReceiverSpeedOnly &&= endSpeed?.source === 'receiver';
  }

  addInertialStep(durationS: number, speedMps: number, yawRateRadps: number): void {
    const { shape } = this;
    const stepM = speedMps * durationS;
    shape.headingRad += yawRateRadps * durationS;
    shape.xM += stepM * Math.cos(shape.headingRad);
    shape.yM += stepM * Math.sin(shape.headingRad);
    shape.lengthM += stepM;
  }

  /**
   * Receiver speeds give the length where they exist; positions bound it across gaps, and replace it without
   * them.
   */
  getLengthM(end: LocationFix): number {
    const { start, integratedM, gapErrorM } = this;
    if (!start || !this.isChordValid) return integratedM;
    const chordM = getDistanceM(start, end);
    const arcM = gapErrorM > 0 ? chordM * this.getDetourRatio(start, end) : chordM;
    if (!this.hasReceiverSpeedOnly) return arcM;

    const toleranceM = Math.hypot(start.accuracyM, end.accuracyM);
    const boundedM = clamp(integratedM, arcM - toleranceM, arcM * (1 + UNSEEN_BEND_FRACTION) + toleranceM);
    return Math.min(
      clamp(boundedM, integratedM - gapErrorM, integratedM + gapErrorM),
      MAX_DETOUR_RATIO * chordM,
    );
  }

  private getDetourRatio(start: LocationFix, end: LocationFix): number {
    const { xM, yM, lengthM } = this.shape;
    const inertialRatio = lengthM > 0 ? lengthM / Math.hypot(xM, yM) : 1;
    const chordBearingDeg = getBearingDeg(start, end);
    const startRad = getAngleToChordRad(start, chordBearingDeg);
    const endRad = getAngleToChordRad(end, chordBearingDeg);
    // The length of the cubic curve with these end angles, to second order. It covers both C and S bends.
    const headingRatio = 1 + (2 * startRad ** 2 - startRad * endRad + 2 * endRad ** 2) / 30;
    return Math.min(MAX_DETOUR_RATIO, Math.max(inertialRatio, headingRatio));
  }
}

function getAngleToChordRad({ headingDeg, speedMps }: LocationFix, chordBearingDeg: number): number {
  if (headingDeg === null || (speedMps ?? 0) < MIN_HEADING_SPEED_MPS) return 0;
  return clamp(wrapDegrees(headingDeg - chordBearingDeg), -90, 90) * RADIANS_PER_DEGREE;
}
