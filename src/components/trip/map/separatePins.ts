import { getDistanceDp, type Point } from '../geometry';

/** A pin with its ring, so that neighbours just touch. */
export const PIN_SPACING_DP = 31;
const DIRECTION_COUNT = 12;
const MAX_RING_COUNT = 3;

/**
 * The offset for a pin at each anchor, such that no pin covers an earlier pin or an obstacle. Earlier pins
 * stay at their anchors, and a later one moves the shortest way that `isAllowed` accepts.
 */
export function separatePins(
  anchors: Point[],
  obstacles: Point[],
  isAllowed: (centre: Point) => boolean,
): Point[] {
  const occupied = [...obstacles];
  const isFree = (centre: Point): boolean =>
    occupied.every((other) => getDistanceDp(centre, other) >= PIN_SPACING_DP - 0.01);

  function findCentre(anchor: Point): Point {
    if (isFree(anchor)) return anchor;
    for (
      let radius = PIN_SPACING_DP / 4;
      radius <= MAX_RING_COUNT * PIN_SPACING_DP;
      radius += PIN_SPACING_DP / 4
    ) {
      for (let index = 0; index < DIRECTION_COUNT; index++) {
        const angleRad = (2 * Math.PI * index) / DIRECTION_COUNT;
        const centre = {
          x: anchor.x + radius * Math.sin(angleRad),
          y: anchor.y - radius * Math.cos(angleRad),
        };
        if (isAllowed(centre) && isFree(centre)) return centre;
      }
    }
    return anchor;
  }

  return anchors.map((anchor) => {
    const centre = findCentre(anchor);
    occupied.push(centre);
    return { x: centre.x - anchor.x, y: centre.y - anchor.y };
  });
}
