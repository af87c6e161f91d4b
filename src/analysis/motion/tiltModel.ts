import type { ErrorCovariance } from '../ErrorCovariance';
import type { Attitude } from './Attitude';

/** The first two states of both tilt filters: the leak of gravity into their axis, and its rate of growth. */
export const LEAK = 0;
const DRIFT = 1;

/** A trip may start in the middle of a manoeuvre, which is then mistaken for gravity. */
export const INITIAL_LEAK_MPS2 = 1.5;
/** A phone's gyroscope bias of 0.005 rad/s. */
export const INITIAL_DRIFT_MPS3 = 0.05;
/** The bias wanders as the phone heats up: by 0.002 rad/s in 100 s. */
const DRIFT_VARIANCE_RATE = 0.002 ** 2;

/** What is known of the acceleration along an axis when nothing measures it. */
export interface AccelPrior {
  deviationMps2: number;
  /** For how long a departure from the prior typically lasts. */
  correlationS: number;
}

export const AT_REST: AccelPrior = { deviationMps2: 0.25, correlationS: 0.3 };
/** Over many seconds, a car's accelerations average to zero. */
export const ORDINARY_DRIVING: AccelPrior = { deviationMps2: 0.7, correlationS: 10 };

export function propagateTilt(covariance: ErrorCovariance, attitude: Attitude, durationS: number): void {
  covariance.propagate(LEAK, DRIFT, attitude.gyroWeight * durationS);
  covariance.addVariance(LEAK, attitude.leakVariance);
  covariance.addVariance(DRIFT, DRIFT_VARIANCE_RATE * durationS);
}

/** Lets the next measurements move the tilt by about `leakMps2`, and the bias that may have built it up. */
export function inflateTiltVariance(covariance: ErrorCovariance, leakMps2: number): void {
  const deviationMps2 = Math.min(INITIAL_LEAK_MPS2, Math.abs(leakMps2));
  covariance.addVariance(LEAK, deviationMps2 ** 2);
  covariance.addVariance(DRIFT, ((INITIAL_DRIFT_MPS3 * deviationMps2) / INITIAL_LEAK_MPS2) ** 2);
}

/**
 * The variance of one step as a measurement of `prior`. It rises steeply once `residualMps2` is out of the
 * ordinary, so that a hard manoeuvre is never absorbed into gravity, yet a real tilt error still fades.
 */
export function getStepVariance(
  prior: AccelPrior,
  durationS: number,
  residualMps2: number,
  predictionVariance: number,
): number {
  const priorVariance = prior.deviationMps2 ** 2;
  const normalizedResidual = residualMps2 ** 2 / (2 * (priorVariance + predictionVariance));
  return priorVariance * Math.max(1, prior.correlationS / durationS) * (1 + normalizedResidual ** 2);
}
