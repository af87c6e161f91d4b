import type { Vector3 } from '../../devices/MotionSensor';
import { getMean, getMedian } from '../statistics';
import { getDotProduct } from './vectors';

/** A value minus the mean of its two neighbours has 1.5 times the variance of white noise. */
const RESIDUAL_PER_DEVIATION = Math.sqrt(1.5);
/** The median absolute value of a Gaussian, in deviations. */
const MEDIAN_PER_DEVIATION = 0.6745;
/** A mount turns about this share of a vertical jolt into horizontal shake. */
const VERTICAL_COUPLING = 0.5;

/**
 * The deviation of the vibration in consecutive accelerations along `axis`. The median ignores the edges of a
 * manoeuvre; the vertical axis, which has no such edges, reveals a pothole that is too brief for the median.
 */
export function getVibrationMps2(accelsMps2: readonly Vector3[], axis: Vector3, up: Vector3): number {
  if (accelsMps2.length < 3) return 0;
  const alongAxisMps2 = getMedian(getResiduals(accelsMps2, axis)) / MEDIAN_PER_DEVIATION;
  const verticalMps2 = Math.sqrt(getMean(getResiduals(accelsMps2, up).map((residual) => residual ** 2)));
  return Math.max(alongAxisMps2, VERTICAL_COUPLING * verticalMps2) / RESIDUAL_PER_DEVIATION;
}

function getResiduals(accelsMps2: readonly Vector3[], axis: Vector3): number[] {
  const values = accelsMps2.map((accelMps2) => getDotProduct(accelMps2, axis));
  return values
    .slice(1, -1)
    .map((value, index) => Math.abs(value - ((values[index] ?? 0) + (values[index + 2] ?? 0)) / 2));
}
