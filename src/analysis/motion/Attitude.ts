import type { Vector3 } from '../../devices/MotionSensor';
import { clamp } from '../statistics';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../units';
import type { MotionStep } from './MotionSampler';
import {
  addScaled,
  getCrossProduct,
  getDotProduct,
  getHorizontalPart,
  getLength,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
  ZERO_VECTOR,
} from './vectors';

const CAMERA_AXIS: Vector3 = { x: 0, y: 0, z: -1 };
/** The camera looks within 30 degrees of forward. */
const MAX_MOUNT_YAW_RAD = 35 * RADIANS_PER_DEGREE;
/** Slope and camber change by about 1.5% in a second of driving. */
const ROAD_TILT_NOISE_RAD2PS = 0.015 ** 2;
/**
 * The tilt that a well-sampled gyroscope misses, and the fraction of any rotation that its scale errors
 * misplace.
 */
const GYRO_NOISE_FLOOR_RAD2PS = 0.001 ** 2;
const GYRO_SCALE_ERROR = 0.02;
/**
 * The bias is a mean over this long at rest: at first, and at most. A longer mean takes up less of a rotation
 * that begins just before the end of the rest is noticed.
 */
const REST_BIAS_MEAN_S = { initial: 1, max: 20 };
/** No working gyroscope is off by more. */
export const MAX_GYRO_BIAS_RADPS = 0.05;

/**
 * Unit vectors in phone axes. `forward` and `left` are horizontal, so gravity has no component along them.
 */
export interface LevelAxes {
  forward: Vector3;
  left: Vector3;
}

/** @param mountYawRad The angle from the camera's heading to the car's, positive to the left. */
export function getLevelAxes(up: Vector3, mountYawRad: number): LevelAxes {
  const cameraForward = normalizeVector(getHorizontalPart(CAMERA_AXIS, up));
  const cameraLeft = getCrossProduct(up, cameraForward);
  const forward = normalizeVector(addScaled(cameraForward, cameraLeft, Math.tan(mountYawRad)));
  return { forward, left: getCrossProduct(up, forward) };
}

/**
 * The directions of gravity and of travel in phone axes. The gyroscope carries them from step to step, and
 * `SpeedFilter` and `LateralFilter` correct them. A tilt error shows as a "leak" of gravity into a level
 * axis.
 */
export class Attitude {
  mountYawRad = 0;
  /** At first, that of a yaw spread evenly over 30 degrees each way. */
  mountYawDeviationRad = 17 * RADIANS_PER_DEGREE;
  axes: LevelAxes;
  /** Left is positive. Null without a gyroscope. */
  yawRateRadps: number | null = null;
  /** The applied fraction of the measured rotation: 0 without a gyroscope, or when vibration swamps it. */
  gyroWeight = 0;
  /** The variance that the last step added to each leak, in (m/s^2)^2. */
  leakVariance = 0;
  /** The sum of all corrections to `up`, with which an earlier estimate can be improved in hindsight. */
  totalCorrection = ZERO_VECTOR;

  private gyroBiasRadps = ZERO_VECTOR;
  private biasMeanS = REST_BIAS_MEAN_S.initial;

  /** @param up The unit vector against gravity. */
  constructor(public up: Vector3) {
    this.axes = getLevelAxes(up, 0);
  }

  propagate({ durationS, gyroRadps, gyroNoiseRad2ps }: MotionStep): void {
    let tiltNoiseRad2ps = ROAD_TILT_NOISE_RAD2PS;
    this.gyroWeight = 0;
    this.yawRateRadps = null;
    if (gyroRadps) {
      const rateRadps = subtractVectors(gyroRadps, this.gyroBiasRadps);
      const noiseRad2ps = GYRO_NOISE_FLOOR_RAD2PS + gyroNoiseRad2ps;
      // The least-variance blend of "the tilt follows the gyroscope" and "the tilt stays as it is".
      this.gyroWeight = ROAD_TILT_NOISE_RAD2PS / (ROAD_TILT_NOISE_RAD2PS + noiseRad2ps);
      tiltNoiseRad2ps = this.gyroWeight * noiseRad2ps + (GYRO_SCALE_ERROR * getLength(rateRadps)) ** 2;
      this.yawRateRadps = getDotProduct(rateRadps, this.up);
      this.up = normalizeVector(
        addScaled(this.up, getCrossProduct(this.up, rateRadps), this.gyroWeight * durationS),
      );
    }
    this.leakVariance = GRAVITY_MPS2 ** 2 * tiltNoiseRad2ps * durationS;
    this.axes = getLevelAxes(this.up, this.mountYawRad);
  }

  /** Removes a leak of `leakMps2` along `axis`, and the gyroscope bias that makes it grow at `driftMps3`. */
  correctTilt(axis: keyof LevelAxes, leakMps2: number, driftMps3: number): void {
    const direction = this.axes[axis];
    this.gyroBiasRadps = addScaled(
      this.gyroBiasRadps,
      getCrossProduct(this.up, direction),
      driftMps3 / GRAVITY_MPS2,
    );
    this.totalCorrection = addScaled(this.totalCorrection, direction, leakMps2 / GRAVITY_MPS2);
    this.up = normalizeVector(addScaled(this.up, direction, leakMps2 / GRAVITY_MPS2));
    this.axes = getLevelAxes(this.up, this.mountYawRad);
  }

  /** Takes effect from the next change of `axes`. */
  correctMountYaw(changeRad: number, deviationRad: number): void {
    this.mountYawDeviationRad = deviationRad;
    this.mountYawRad = clamp(this.mountYawRad + changeRad, -MAX_MOUNT_YAW_RAD, MAX_MOUNT_YAW_RAD);
  }

  /** At rest, whatever the gyroscope reads is its bias. */
  estimateBiasAtRest({ durationS, gyroRadps }: MotionStep): void {
    if (!gyroRadps || getLength(gyroRadps) > MAX_GYRO_BIAS_RADPS) return;
    this.biasMeanS = Math.min(REST_BIAS_MEAN_S.max, this.biasMeanS + durationS);
    this.gyroBiasRadps = interpolateVectors(this.gyroBiasRadps, gyroRadps, durationS / this.biasMeanS);
  }
}
