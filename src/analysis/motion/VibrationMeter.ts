import { getSmoothingWeight } from '../statistics';
import type { MotionStep } from './MotionSampler';
import { getDotProduct } from './vectors';

/** One cycle of a car body's bounce. */
const WINDOW_MS = 1000;
/** Averaging into steps removes an idling engine's shake, and leaves less than this. A road leaves more. */
const MAX_QUIET_MPS2 = 0.12;
/** At this speed the road's vibration has nearly reached its usual level. */
const MIN_CRUISE_SPEED_MPS = 5;
const CRUISE_TIME_CONSTANT_S = 10;
/** If a cruising car is quiet for more than this share of the time, quiet is no evidence of rest. */
const MAX_CRUISE_QUIET_SHARE = 0.2;

/** Measures whether the phone is as still as in a car at rest, and learns whether that proves anything. */
export class VibrationMeter {
  isQuiet = false;
  private readonly steps: MotionStep[] = [];
  private cruiseQuietShare = 0;

  /** False on a road so smooth, or in a mount so soft, that driving feels like rest. */
  get isQuietConclusive(): boolean {
    return this.cruiseQuietShare <= MAX_CRUISE_QUIET_SHARE;
  }

  /** @param speedMps Null when unknown. */
  addStep(step: MotionStep, speedMps: number | null): void {
    const { steps } = this;
    steps.push(step);
    while (step.timestampMs - (steps[1] ?? step).timestampMs >= WINDOW_MS) steps.shift();
    if (step.timestampMs - (steps[0] ?? step).timestampMs < WINDOW_MS) return;
    this.isQuiet = getVariance(steps) < MAX_QUIET_MPS2 ** 2;
    if (speedMps !== null && speedMps >= MIN_CRUISE_SPEED_MPS) {
      const weight = getSmoothingWeight(step.durationS, CRUISE_TIME_CONSTANT_S);
      this.cruiseQuietShare += weight * (Number(this.isQuiet) - this.cruiseQuietShare);
    }
  }
}

/** Summed over the three axes. */
function getVariance(steps: readonly MotionStep[]): number {
  const sum = { x: 0, y: 0, z: 0 };
  let squareSum = 0;
  for (const { accelMps2 } of steps) {
    sum.x += accelMps2.x;
    sum.y += accelMps2.y;
    sum.z += accelMps2.z;
    squareSum += getDotProduct(accelMps2, accelMps2);
  }
  return squareSum / steps.length - getDotProduct(sum, sum) / steps.length ** 2;
}
