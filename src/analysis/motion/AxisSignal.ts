import type { Vector3 } from '../../devices/MotionSensor';
import { clamp, getMean } from '../statistics';
import { GRAVITY_MPS2 } from '../units';
import type { MotionStep } from './MotionSampler';
import type { VectorHistory } from './VectorHistory';
import { getCrossProduct, getDotProduct } from './vectors';

const MIN_DURATION_MS = 300;
/** A strong manoeuvre shows in the shortest mean; under heavy vibration a weak one needs the longest. */
export const MAX_WINDOW_MS = 2000;
const WINDOWS_MS = [MIN_DURATION_MS, 600, 1100, MAX_WINDOW_MS];
/** A mean with a standard error under this is taken as it is. The longest is reduced by its excess error. */
const ACCEPTED_ERROR_G = 0.02;
/**
 * A shorter mean is reduced by this multiple of its excess error: jolts are far from Gaussian, and tried
 * often.
 */
const ERROR_COUNT = 6;
/** A slot that vibration of this many deviations has pulled under the threshold still counts. */
const SLOT_DEVIATION_COUNT = 2;
/** The resolution at which a duration is measured. */
const SLOT_MS = 10;
/** A mount turns about this fraction of a jolt along one axis into shake along the others. */
const CROSS_AXIS_COUPLING = 0.5;
/** Shake that spans two steps does not stick out, so the measure sees only about half of the vibration. */
const VIBRATION_PER_EXCESS = 2;

/** The acceleration along one horizontal direction around one moment, and the vibration that obscures it. */
export class AxisSignal {
  private readonly vibrationG: number;
  private readonly stepMs: number;
  private readonly startMs: number;
  private readonly endMs: number;

  /**
   * @param steps Consecutive steps within `MAX_WINDOW_MS / 2` of the moment. Nothing outside them is used.
   */
  constructor(
    private readonly history: VectorHistory,
    private readonly direction: Vector3,
    up: Vector3,
    steps: readonly MotionStep[],
  ) {
    this.stepMs = 1000 * getMean(steps.map(({ durationS }) => durationS));
    this.startMs = (steps[0]?.timestampMs ?? NaN) - this.stepMs;
    this.endMs = steps.at(-1)?.timestampMs ?? NaN;
    const crossAxisG = Math.hypot(
      getVibrationG(steps, up),
      getVibrationG(steps, getCrossProduct(up, direction)),
    );
    this.vibrationG = Math.max(getVibrationG(steps, direction), CROSS_AXIS_COUPLING * crossAxisG);
  }

  /** The highest level that a mean over 300 ms or more, centred on `centreMs`, shows beyond doubt. */
  getLevelG(centreMs: number): number {
    const acceptedErrorG = Math.max(ACCEPTED_ERROR_G, this.getErrorG(MAX_WINDOW_MS));
    let levelG = -Infinity;
    for (const windowMs of WINDOWS_MS) {
      const reductionG = ERROR_COUNT * Math.max(0, this.getErrorG(windowMs) - acceptedErrorG);
      levelG = Math.max(levelG, this.getMeanG(centreMs - windowMs / 2, windowMs) - reductionG);
      if (reductionG === 0) break;
    }
    return levelG - (acceptedErrorG - ACCEPTED_ERROR_G);
  }

  /** A short, strong jolt lifts a mean too, so this counts the time actually spent over the threshold. */
  isSustained(centreMs: number, thresholdG: number): boolean {
    const slotThresholdG = thresholdG - SLOT_DEVIATION_COUNT * this.vibrationG;
    let overThresholdMs = 0;
    const endMs = Math.min(this.endMs, centreMs + MIN_DURATION_MS);
    for (
      let startMs = Math.max(this.startMs, centreMs - MIN_DURATION_MS);
      startMs < endMs;
      startMs += SLOT_MS
    ) {
      if (this.getMeanG(startMs, SLOT_MS) >= slotThresholdG) overThresholdMs += SLOT_MS;
    }
    return overThresholdMs >= MIN_DURATION_MS;
  }

  private getErrorG(windowMs: number): number {
    return this.vibrationG * Math.sqrt(this.stepMs / windowMs);
  }

  private getMeanG(startMs: number, durationMs: number): number {
    const mean = this.history.getMean(
      Math.max(this.startMs, startMs),
      Math.min(this.endMs, startMs + durationMs),
    );
    return getDotProduct(mean, this.direction) / GRAVITY_MPS2;
  }
}

/**
 * The RMS of how far each step sticks out beyond both neighbours. The edges of a manoeuvre do not stick out.
 */
function getVibrationG(steps: readonly MotionStep[], direction: Vector3): number {
  const values = steps.map(({ accelMps2 }) => getDotProduct(accelMps2, direction) / GRAVITY_MPS2);
  const squares = values.map((value, index) => {
    const previous = values[index - 1] ?? value;
    const next = values[index + 1] ?? value;
    return (value - clamp(value, Math.min(previous, next), Math.max(previous, next))) ** 2;
  });
  return VIBRATION_PER_EXCESS * Math.sqrt(getMean(squares));
}
