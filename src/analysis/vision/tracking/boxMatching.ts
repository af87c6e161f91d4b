import type { Box } from '../../../devices/Detection';
import { getArea, getIntersectionArea, getIntersectionOverUnion } from '../boxGeometry';

/** Between frames a box moves by less than this fraction of its size, and its size changes by under 40%. */
const MAX_SHIFT_X = 0.8;
const MAX_SHIFT_Y = 1;
const MAX_LOG_GROWTH = 0.35;
/** A lorry's load is in its box in one frame and not in the next, so height counts for less than width. */
const HEIGHT_WEIGHT = 0.25;
/** Two boxes whose sides together differ by less than this fraction of the width outline the same vehicle. */
const SAME_OUTLINE_MAX_SHIFT = 0.3;
/** Two boxes that overlap this much are the same vehicle. */
const DUPLICATE_MIN_IOU = 0.5;
/** A vehicle would hide a smaller one that fills this much of its box. */
const SEEN_THROUGH_MIN_FRACTION = 0.3;

/** Under 1 when the two boxes can be the same vehicle. */
export function getMatchCost(predicted: Box, seen: Box): number {
  const width = seen.right - seen.left;
  const height = seen.bottom - seen.top;
  const shiftX = (predicted.left + predicted.right - seen.left - seen.right) / 2 / width;
  if (Math.abs(shiftX) >= MAX_SHIFT_X) return Infinity;
  const shiftY = (predicted.top + predicted.bottom - seen.top - seen.bottom) / 2 / height;
  const logGrowth =
    (1 - HEIGHT_WEIGHT) * Math.abs(Math.log(width / (predicted.right - predicted.left))) +
    HEIGHT_WEIGHT * Math.abs(Math.log(height / (predicted.bottom - predicted.top)));
  return Math.hypot(shiftX / MAX_SHIFT_X, shiftY / MAX_SHIFT_Y, logGrowth / MAX_LOG_GROWTH);
}

/** The detector sometimes boxes the upper or lower half of a lorry as well as the whole. */
export function isSameOutline(a: Box, b: Box): boolean {
  const edgeShift = Math.abs(a.left - b.left) + Math.abs(a.right - b.right);
  return edgeShift < SAME_OUTLINE_MAX_SHIFT * (a.right - a.left) && getIntersectionArea(a, b) > 0;
}

/** True when `seen` shows that no other vehicle is at `unseen`. A larger, nearer vehicle may only hide it. */
export function isDisplacedBy(unseen: Box, seen: Box): boolean {
  const isSeenThrough =
    getArea(seen) < getArea(unseen) &&
    getIntersectionArea(seen, unseen) > SEEN_THROUGH_MIN_FRACTION * getArea(unseen);
  return (
    isSeenThrough || isSameOutline(seen, unseen) || getIntersectionOverUnion(seen, unseen) > DUPLICATE_MIN_IOU
  );
}
