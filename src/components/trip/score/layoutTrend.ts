import type { Point, Size } from '../geometry';

/** Keeps a difference of a point or two from looking like a swing. */
const MIN_SCORE_RANGE = 10;
/** The radius of the largest dot. */
const MARGIN_DP = 6;

/** Spreads `scores` evenly from left to right, the last at the right edge. */
export function layoutTrend(
  scores: number[],
  meanScore: number,
  size: Size,
): { points: Point[]; meanY: number } {
  const min = Math.min(meanScore, ...scores);
  const max = Math.max(meanScore, ...scores);
  const dpPerScore = (size.height - 2 * MARGIN_DP) / Math.max(MIN_SCORE_RANGE, max - min);
  const getY = (score: number): number => size.height / 2 - (score - (min + max) / 2) * dpPerScore;
  const stepDp = (size.width - 2 * MARGIN_DP) / Math.max(1, scores.length - 1);
  const points = scores.map((score, index) => ({
    x: size.width - MARGIN_DP - (scores.length - 1 - index) * stepDp,
    y: getY(score),
  }));
  return { points, meanY: getY(meanScore) };
}
