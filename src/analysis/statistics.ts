export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** NaN for an empty list. */
export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? NaN) + (sorted[Math.ceil(middleIndex)] ?? NaN)) / 2;
}

/** NaN for an empty list. */
export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The weight of a new value in an exponential moving average with irregular samples. */
export function getSmoothingWeight(elapsedS: number, timeConstantS: number): number {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}
