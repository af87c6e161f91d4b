import type { TripMark } from '../marks/TripMark';

/** Half a touch target. */
const MAX_DISTANCE_DP = 22;

/** The mark that a tap at `x` means; null when none is under the finger. */
export function findNearestMark(
  marks: TripMark[],
  x: number,
  getX: (epochMs: number) => number,
): TripMark | null {
  let nearest: TripMark | null = null;
  let nearestDistanceDp = MAX_DISTANCE_DP;
  for (const mark of marks) {
    const distanceDp = Math.abs(getX(mark.epochMs) - x);
    if (distanceDp < nearestDistanceDp) [nearest, nearestDistanceDp] = [mark, distanceDp];
  }
  return nearest;
}
