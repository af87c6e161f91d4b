import type { Box } from '../../devices/Detection';

export const WHOLE_FRAME: Box = { left: 0, top: 0, right: 1, bottom: 1 };

export function getArea(box: Box): number {
  'worklet';
  return (box.right - box.left) * (box.bottom - box.top);
}

export function getIntersectionArea(a: Box, b: Box): number {
  'worklet';
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return width > 0 && height > 0 ? width * height : 0;
}

export function getIntersectionOverUnion(a: Box, b: Box): number {
  'worklet';
  const intersection = getIntersectionArea(a, b);
  return intersection === 0 ? 0 : intersection / (getArea(a) + getArea(b) - intersection);
}

/** The part of `box` inside `area`. Its edges cross when the two do not overlap. */
export function clipBox(box: Box, area: Box): Box {
  'worklet';
  return {
    left: Math.max(box.left, area.left),
    top: Math.max(box.top, area.top),
    right: Math.min(box.right, area.right),
    bottom: Math.min(box.bottom, area.bottom),
  };
}
