import type { LocationFix } from '../../devices/LocationProvider';
import { clamp, getMedian } from '../statistics';
import { getDistanceM, getOffset, type Offset } from './geodesy';

/** Faster receivers are thinned to 1 Hz: their errors are too correlated to show in a shorter step. */
const MIN_STEP_MS = 700;
/** Over a longer step the car's own manoeuvres outweigh the scatter. */
const MAX_STEP_MS = 3500;
const MAX_FIX_COUNT = 21;
/** Reception changes from one block of buildings to the next, so about the last 10 fixes count. */
const SCATTER_WEIGHT = 0.1;
/** One jump raises the scatter by a limited amount; continued jumps raise it all the way. */
const MAX_RESIDUAL_M = 30;
/** The mean length of a 2D Gaussian residual from the line between two neighbours, in deviations. */
const RESIDUAL_PER_DEVIATION = Math.sqrt((1.5 * Math.PI) / 2);
/** Three steps are the fewest whose median ignores a jump. */
const MIN_SPEED_WINDOW_MS = 2900;
/** Over this many milliseconds per metre of scatter, the noise in a mean speed is 0.35 m/s. */
const SPEED_WINDOW_MS_PER_M = 4000;
/** Motion advances in most steps, whereas a jump leaves the median step near zero. */
const MAX_MEAN_TO_MEDIAN_RATIO = 2;

/** What the last few raw positions say by themselves: how much they scatter, and how fast they advance. */
export class FixWindow {
  /**
   * The deviation of the position noise on each axis, measured because the claimed accuracy is unreliable.
   */
  scatterM = 1;
  private fixes: LocationFix[] = [];
  /** The velocity from each fix to the next, in metres per second. */
  private steps: Offset[] = [];

  addFix(fix: LocationFix): void {
    const previousFix = this.fixes.at(-1);
    const elapsedMs = fix.timestampMs - (previousFix?.timestampMs ?? -Infinity);
    if (elapsedMs < MIN_STEP_MS) return;
    if (!previousFix || elapsedMs > MAX_STEP_MS) {
      this.fixes = [fix];
      this.steps = [];
      return;
    }

    const { eastM, northM } = getOffset(previousFix, fix);
    const step = { eastM: (eastM * 1000) / elapsedMs, northM: (northM * 1000) / elapsedMs };
    const previousStep = this.steps.at(-1);
    if (previousStep) {
      const velocityChangeMps = Math.hypot(
        step.eastM - previousStep.eastM,
        step.northM - previousStep.northM,
      );
      const residualM = clamp((velocityChangeMps * elapsedMs) / 2000, 0, MAX_RESIDUAL_M);
      this.scatterM += SCATTER_WEIGHT * (residualM / RESIDUAL_PER_DEVIATION - this.scatterM);
    }
    this.fixes.push(fix);
    this.steps.push(step);
    if (this.fixes.length > MAX_FIX_COUNT) {
      this.fixes.shift();
      this.steps.shift();
    }
  }

  /**
   * The mean speed over as long as the scatter requires; null until three fixes have arrived without a gap.
   */
  getMeanSpeedMps(): number | null {
    const lastFix = this.fixes.at(-1);
    if (!lastFix || this.steps.length < 2) return null;
    const startMs =
      lastFix.timestampMs - Math.max(MIN_SPEED_WINDOW_MS, SPEED_WINDOW_MS_PER_M * this.scatterM);
    const startIndex = Math.max(0, this.fixes.findIndex(({ timestampMs }) => timestampMs > startMs) - 1);
    const firstFix = this.fixes[startIndex] ?? lastFix;
    const meanMps = (getDistanceM(firstFix, lastFix) * 1000) / (lastFix.timestampMs - firstFix.timestampMs);
    const steps = this.steps.slice(startIndex);
    const medianMps = Math.hypot(
      getMedian(steps.map(({ eastM }) => eastM)),
      getMedian(steps.map(({ northM }) => northM)),
    );
    return Math.min(meanMps, MAX_MEAN_TO_MEDIAN_RATIO * medianMps);
  }

  /** The speed over the last step alone: prompt, but as noisy as the positions. */
  getStepSpeedMps(): number | null {
    const step = this.steps.at(-1);
    return step ? Math.hypot(step.eastM, step.northM) : null;
  }
}
