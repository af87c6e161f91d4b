import type { Vector3 } from '../../devices/MotionSensor';
import { ErrorCovariance } from '../ErrorCovariance';
import { getSmoothingWeight } from '../statistics';
import { RADIANS_PER_DEGREE } from '../units';
import type { Attitude } from './Attitude';
import type { MotionStep } from './MotionSampler';
import {
  AT_REST,
  inflateTiltVariance,
  getStepVariance,
  INITIAL_DRIFT_MPS3,
  INITIAL_LEAK_MPS2,
  ORDINARY_DRIVING,
  propagateTilt,
  type AccelPrior,
} from './tiltModel';
import { getDotProduct, interpolateVectors } from './vectors';

const MOUNT_YAW = 2;
/** A mount creeps by about a degree in five minutes. */
const MOUNT_YAW_VARIANCE_RATE = RADIANS_PER_DEGREE ** 2 / 300;
/** Under this, the direction of an acceleration is that of the vibration and the tilt error. */
const MIN_ALIGNMENT_ACCEL_MPS2 = 0.8;
const SMOOTHING_TIME_CONSTANT_S = 0.3;
/** Body roll and tyre slip make the lateral acceleration differ from speed times yaw rate by this much. */
const MODEL_ERROR = { deviationMps2: 0.3, fraction: 0.15, correlationS: 1 };
/** Stands for an unknown speed when judging how much a yaw rate may explain. */
const TYPICAL_SPEED_MPS = 15;
/** At an unknown speed, what a yaw rate explains stays wrong for the whole of a long bend. */
const BEND_DURATION_S = 30;

interface LateralEvidence {
  isStationary: boolean;
  /** Forward is positive; null when unknown. */
  velocityMps: number | null;
  gpsYawRateRadps: number | null;
}

/**
 * Corrects the sideways tilt and learns the mount's yaw, from the fact that a car does not slide: its lateral
 * acceleration is its speed times its yaw rate, and whatever remains lies along its length.
 */
export class LateralFilter {
  /** States: leak, drift, mount yaw. */
  private readonly covariance: ErrorCovariance;
  private accelMps2: Vector3 | null = null;
  private yawRateRadps = 0;

  constructor(private readonly attitude: Attitude) {
    this.covariance = new ErrorCovariance([
      INITIAL_LEAK_MPS2,
      INITIAL_DRIFT_MPS3,
      attitude.mountYawDeviationRad,
    ]);
  }

  addStep({ durationS, accelMps2 }: MotionStep, evidence: LateralEvidence): void {
    const { attitude, covariance } = this;
    propagateTilt(covariance, attitude, durationS);
    covariance.addVariance(MOUNT_YAW, MOUNT_YAW_VARIANCE_RATE * durationS);

    const weight = this.accelMps2 ? getSmoothingWeight(durationS, SMOOTHING_TIME_CONSTANT_S) : 1;
    this.accelMps2 = interpolateVectors(this.accelMps2 ?? accelMps2, accelMps2, weight);
    this.yawRateRadps += weight * ((attitude.yawRateRadps ?? 0) - this.yawRateRadps);

    const forwardMps2 = getDotProduct(this.accelMps2, attitude.axes.forward);
    const expectedMps2 = (evidence.velocityMps ?? 0) * this.yawRateRadps;
    const leftMps2 = getDotProduct(this.accelMps2, attitude.axes.left);
    const residualMps2 = leftMps2 - expectedMps2;
    const showsDirection = Math.abs(forwardMps2) > Math.max(MIN_ALIGNMENT_ACCEL_MPS2, Math.abs(leftMps2));
    const jacobian = [1, 0, showsDirection ? forwardMps2 : 0];
    const prior = this.getPrior(evidence, expectedMps2);
    const variance = getStepVariance(
      prior,
      durationS,
      residualMps2,
      covariance.getPredictionVariance(jacobian),
    );
    const [leakGain = 0, driftGain = 0, mountYawGain = 0] = covariance.update(jacobian, variance);
    attitude.correctMountYaw(mountYawGain * residualMps2, covariance.getStandardDeviation(MOUNT_YAW));
    attitude.correctTilt('left', leakGain * residualMps2, driftGain * residualMps2);
  }

  /** At rest, whatever acceleration remains is a tilt error. */
  enterRest(): void {
    if (this.accelMps2)
      inflateTiltVariance(this.covariance, getDotProduct(this.accelMps2, this.attitude.axes.left));
  }

  private getPrior(
    { isStationary, velocityMps, gpsYawRateRadps }: LateralEvidence,
    expectedMps2: number,
  ): AccelPrior {
    const { deviationMps2, fraction, correlationS } = MODEL_ERROR;
    if (isStationary) return AT_REST;
    if (this.attitude.yawRateRadps !== null) {
      const errorMps2 =
        velocityMps === null ? TYPICAL_SPEED_MPS * this.yawRateRadps : fraction * expectedMps2;
      const isUnexplainedBend = velocityMps === null && Math.abs(errorMps2) > deviationMps2;
      return {
        deviationMps2: deviationMps2 + Math.abs(errorMps2),
        correlationS: isUnexplainedBend ? BEND_DURATION_S : correlationS,
      };
    }
    if (gpsYawRateRadps === null) return ORDINARY_DRIVING;
    // The receiver's heading lags too much to predict a turn, but it does show that the road is straight.
    const turnMps2 = Math.abs((velocityMps ?? TYPICAL_SPEED_MPS) * gpsYawRateRadps);
    return { deviationMps2: deviationMps2 + turnMps2, correlationS: ORDINARY_DRIVING.correlationS / 2 };
  }
}
