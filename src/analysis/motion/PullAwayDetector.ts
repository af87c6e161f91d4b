import type { Vector3 } from '../../devices/MotionSensor';
import type { LevelAxes } from './Attitude';
import type { MotionStep } from './MotionSampler';
import {
  addScaled,
  getDotProduct,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from './vectors';

/** Passengers rock the car, which adds up to no velocity; an ordinary start reaches this in half a second. */
const PULL_AWAY_SPEED_MPS = 0.3;
/** Forgetting at this rate keeps a change of load from adding up to a start. */
const VELOCITY_TIME_CONSTANT_S = 2;
/**
 * The reading at rest is a mean over this long: at first, and at most, which is slower than the gentlest
 * start.
 */
const BASELINE_S = { initial: 0.5, max: 10 };

/**
 * Notices the car starting to move, seconds before GPS does. It needs no tilt estimate, only the reading at
 * rest.
 */
export class PullAwayDetector {
  private velocityMps = ZERO_VECTOR;
  private baselineS = BASELINE_S.initial;

  constructor(private restAccelMps2: Vector3) {}

  /** Returns the forward velocity once the car moves, negative when it reverses; null until then. */
  addStep({ durationS, accelMps2 }: MotionStep, axes: LevelAxes): number | null {
    const retainedMps = scaleVector(this.velocityMps, Math.exp(-durationS / VELOCITY_TIME_CONSTANT_S));
    this.velocityMps = addScaled(retainedMps, subtractVectors(accelMps2, this.restAccelMps2), durationS);
    this.baselineS = Math.min(BASELINE_S.max, this.baselineS + durationS);
    this.restAccelMps2 = interpolateVectors(this.restAccelMps2, accelMps2, durationS / this.baselineS);

    const forwardMps = getDotProduct(this.velocityMps, axes.forward);
    const leftMps = getDotProduct(this.velocityMps, axes.left);
    return Math.hypot(forwardMps, leftMps) >= PULL_AWAY_SPEED_MPS ? forwardMps : null;
  }
}
