import { clamp, getSmoothingWeight } from '../statistics';
import type { MotionStep } from './MotionSampler';
import { getDotProduct } from './vectors';

/** One cycle of a car body's bounce. */
const WINDOW_MS = 1000;
/**
 * Mounts differ fivefold in how much they shake, so quiet is a fraction of this one's median vibration in
 * motion.
 */
const QUIET_FRACTION = 0.25;
const INITIAL_MOVING_MPS2 = 0.4;
/** From a stiff mount on new asphalt to a loose one on a broken road. */
const MOVING_RANGE_MPS2 = { min: 0.25, max: 0.8 };
/** The running median moves by a factor of e in this time. */
const MOVING_TIME_CONSTANT_S = 30;
/** At this speed the road's vibration has nearly reached its usual level. */
const MIN_CRUISE_SPEED_MPS = 5;
const CRUISE_TIME_CONSTANT_S = 10;
/** If a cruising car is quiet for more than this fraction of the time, quiet is no evidence of rest. */
const MAX_CRUISE_QUIET_FRACTION = 0.2;
/** A smooth stretch at walking pace can be quiet for this long. */
const MAX_MOVING_QUIET_MS = 2000;

/** Measures whether the phone is as still as in a car at rest, and learns whether that proves anything. */
export class VibrationMeter {
  /** For how long the phone has been quiet; 0 while it is not. */
  quietMs = 0;
  private readonly steps: MotionStep[] = [];
  private movingMps2 = INITIAL_MOVING_MPS2;
  private cruiseQuietFraction = 0;
  private cruiseS = 0;

  get isQuiet(): boolean {
    return this.quietMs > 0;
  }

  /** False on a road so smooth, or in a mount so soft, that driving feels like rest. */
  get isQuietConclusive(): boolean {
    return this.cruiseQuietFraction <= MAX_CRUISE_QUIET_FRACTION;
  }

  /** True once this mount has been seen to shake in motion, and has since been still for long enough. */
  get isRestProven(): boolean {
    return (
      this.cruiseS >= CRUISE_TIME_CONSTANT_S && this.isQuietConclusive && this.quietMs >= MAX_MOVING_QUIET_MS
    );
  }

  /** @param speedMps Null when unknown. */
  addStep(step: MotionStep, speedMps: number | null): void {
    const { steps } = this;
    steps.push(step);
    while (step.timestampMs - (steps[1] ?? step).timestampMs >= WINDOW_MS) steps.shift();
    if (step.timestampMs - (steps[0] ?? step).timestampMs < WINDOW_MS) return;
    const vibrationMps2 = Math.sqrt(Math.max(0, getVariance(steps)));
    const isQuiet = vibrationMps2 < QUIET_FRACTION * this.movingMps2;
    this.quietMs = isQuiet ? Math.max(WINDOW_MS, this.quietMs + 1000 * step.durationS) : 0;

    const isCruising = speedMps === null ? !isQuiet : speedMps >= MIN_CRUISE_SPEED_MPS;
    if (!isCruising) return;
    this.cruiseS += step.durationS;
    const factor = Math.exp(
      (Math.sign(vibrationMps2 - this.movingMps2) * step.durationS) / MOVING_TIME_CONSTANT_S,
    );
    this.movingMps2 = clamp(factor * this.movingMps2, MOVING_RANGE_MPS2.min, MOVING_RANGE_MPS2.max);
    const weight = getSmoothingWeight(step.durationS, CRUISE_TIME_CONSTANT_S);
    this.cruiseQuietFraction += weight * (Number(isQuiet) - this.cruiseQuietFraction);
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
