import type { Vector3 } from '../../devices/MotionSensor';
import { getSmoothingWeight } from '../statistics';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../units';
import type { MotionSampler, MotionStep } from './MotionSampler';
import {
  getAngleRad,
  getCrossProduct,
  getDotProduct,
  getHorizontalPart,
  getLength,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
} from './vectors';

/** No road tilts a car this much within a second: a car park's ramp is 10 degrees. */
const MAX_QUICK_TILT_RAD = 12 * RADIANS_PER_DEGREE;
const QUICK_TILT_MS = 1000;
const NOISE_DEVIATION_COUNT = 4;
/**
 * The accelerometer must see this fraction of a tilt, since a slow gyroscope turns a pothole into a rotation.
 */
const MIN_CONFIRMED_FRACTION = 0.6;
const DIRECTION_WINDOW_MS = 400;
/**
 * A car yaws this fast only on a tight circle, and half its centripetal acceleration there is the least to
 * expect.
 */
const MIN_SWIVEL_RATE_RADPS = 0.7;
const MIN_TURNING_RADIUS_M = 4.5;
/** A lean of the reading that would otherwise come near to a harsh manoeuvre. */
const MIN_STEADY_TILT_RAD = 17 * RADIANS_PER_DEGREE;
const STEADY_TILT_MS = 1600;
const MAX_STEADY_CHANGE_RAD = 3 * RADIANS_PER_DEGREE;
/**
 * A manoeuvre lengthens the reading and a tilt does not; under this fraction of the lengthening it is a
 * tilt. A gyroscope would normally have seen it already, so with one the evidence must be stronger.
 */
const MAX_LENGTHENING_FRACTION = { withGyroscope: 0.1, withoutGyroscope: 0.25 };
/** Tyres lean the reading by 45 degrees at most, and a pothole by a little more. A held phone reads 1 g. */
const MAX_GRIP_ANGLE_RAD = 55 * RADIANS_PER_DEGREE;
const MAX_HELD_READING_MPS2 = 1.2 * GRAVITY_MPS2;
/** More than from the steepest climb to the steepest descent: the mount is sagging. */
const MAX_SLOW_TILT_RAD = 22 * RADIANS_PER_DEGREE;
/** Hills average out over this time. */
const USUAL_UP_TIME_CONSTANT_S = 120;
/** Until then the estimate of up is still converging, and the usual direction just follows it. */
const CONVERGENCE_S = 10;
/** The allowed 30 degrees plus a slope or a manoeuvre. */
const MAX_ELEVATION_RAD = 45 * RADIANS_PER_DEGREE;

/** Watches one fixed position of the phone for the moment at which it ends. */
export class MountMonitor {
  private usualUp: Vector3 | null = null;
  /** What this accelerometer reads for gravity, which can be 2% off. */
  private gravityMps2 = GRAVITY_MPS2;
  private ageS = 0;

  constructor(private readonly sampler: MotionSampler) {}

  /**
   * Returns the time from which the phone may have been moving (-Infinity if unknown), or null while it is
   * fixed.
   */
  detectMovement(step: MotionStep, up: Vector3): number | null {
    this.ageS += step.durationS;
    const weight = Math.max(
      getSmoothingWeight(step.durationS, USUAL_UP_TIME_CONSTANT_S),
      step.durationS / this.ageS,
    );
    const usualUp =
      this.usualUp && this.ageS > CONVERGENCE_S ? interpolateVectors(this.usualUp, up, weight) : up;
    this.usualUp = usualUp;
    if (this.ageS > CONVERGENCE_S)
      this.gravityMps2 += weight * (getDotProduct(step.accelMps2, up) - this.gravityMps2);

    const isOffLevel =
      getAngleRad(up, usualUp) > MAX_SLOW_TILT_RAD || getCameraElevationRad(up) > MAX_ELEVATION_RAD;
    if (isOffLevel || (step.gyroRadps && (this.hasQuickTilt(step) || this.hasSwivel(up)))) {
      return step.timestampMs - QUICK_TILT_MS - DIRECTION_WINDOW_MS;
    }
    return this.hasSteadyTilt(step, up, usualUp) ? -Infinity : null;
  }

  private hasQuickTilt({ timestampMs, gyroNoiseRad2ps }: MotionStep): boolean {
    const { accelHistory, gyroHistory } = this.sampler;
    const rateRadps = gyroHistory.getRecentMean(QUICK_TILT_MS);
    if ((getLength(rateRadps) * QUICK_TILT_MS) / 1000 < MAX_QUICK_TILT_RAD) return false;
    const startMs = timestampMs - QUICK_TILT_MS;
    const before = normalizeVector(accelHistory.getMean(startMs - DIRECTION_WINDOW_MS, startMs));
    const after = normalizeVector(accelHistory.getRecentMean(DIRECTION_WINDOW_MS));
    const tiltRate = getCrossProduct(this.usualUp ?? before, rateRadps);
    const tiltRad = (getLength(tiltRate) * QUICK_TILT_MS) / 1000;
    const confirmedRad = getDotProduct(subtractVectors(after, before), normalizeVector(tiltRate));
    const noiseRad = NOISE_DEVIATION_COUNT * Math.sqrt((gyroNoiseRad2ps * QUICK_TILT_MS) / 1000);
    return (
      tiltRad > MAX_QUICK_TILT_RAD + noiseRad && confirmedRad > MIN_CONFIRMED_FRACTION * Math.min(1, tiltRad)
    );
  }

  private hasSwivel(up: Vector3): boolean {
    const { accelHistory, gyroHistory } = this.sampler;
    const yawRateRadps = getDotProduct(gyroHistory.getRecentMean(DIRECTION_WINDOW_MS), up);
    if (Math.abs(yawRateRadps) < MIN_SWIVEL_RATE_RADPS) return false;
    const horizontalMps2 = getLength(getHorizontalPart(accelHistory.getRecentMean(DIRECTION_WINDOW_MS), up));
    return horizontalMps2 < (MIN_TURNING_RADIUS_M * yawRateRadps ** 2) / 2;
  }

  /** Needs no gyroscope. */
  private hasSteadyTilt({ timestampMs, gyroRadps }: MotionStep, up: Vector3, usualUp: Vector3): boolean {
    const { accelHistory } = this.sampler;
    const maxFraction = MAX_LENGTHENING_FRACTION[gyroRadps ? 'withGyroscope' : 'withoutGyroscope'];
    const isTilted = (accelMps2: Vector3): boolean => {
      const angleRad = Math.min(getAngleRad(accelMps2, up), getAngleRad(accelMps2, usualUp));
      const lengthening = 1 / Math.cos(Math.min(angleRad, MAX_GRIP_ANGLE_RAD)) - 1;
      const lengthError = Math.abs(getLength(accelMps2) / this.gravityMps2 - 1);
      return angleRad > MIN_STEADY_TILT_RAD && lengthError < maxFraction * lengthening;
    };
    const secondHalf = accelHistory.getRecentMean(STEADY_TILT_MS / 2);
    const isBeyondGrip =
      getAngleRad(secondHalf, up) > MAX_GRIP_ANGLE_RAD && getLength(secondHalf) < MAX_HELD_READING_MPS2;
    if (isBeyondGrip) return true;
    if (!isTilted(secondHalf)) return false;
    const firstHalf = accelHistory.getMean(timestampMs - STEADY_TILT_MS, timestampMs - STEADY_TILT_MS / 2);
    return isTilted(firstHalf) && getAngleRad(firstHalf, secondHalf) < MAX_STEADY_CHANGE_RAD;
  }
}

/** The angle of the camera's axis above or below the horizontal. */
export function getCameraElevationRad(up: Vector3): number {
  return Math.atan2(Math.abs(up.z), Math.hypot(up.x, up.y));
}
