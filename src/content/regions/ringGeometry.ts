/** Outlines lie on the source's grid of 1/1024 degree, about 100 m. x is longitude and y is latitude. */
export const GRID_UNITS_PER_DEGREE = 1024;

/** A closed outline in grid units: an island, a mainland or a hole. */
export interface Ring {
  /** minX, minY, maxX, maxY. */
  bounds: number[];
  /** x0, y0, x1, y1... Hermes loads one flat array of integers much faster than an array for each vertex. */
  vertices: number[];
}

/** Grid coordinates of a position, not rounded. */
export interface GridPoint {
  x: number;
  y: number;
}

/** Whether a ray from `point` towards the east crosses the ring an odd number of times. */
export function isInsideRing({ x, y }: GridPoint, vertices: number[]): boolean {
  let isInside = false;
  let startX = vertices[vertices.length - 2] as number;
  let startY = vertices[vertices.length - 1] as number;
  for (let index = 0, length = vertices.length; index < length; index += 2) {
    const endX = vertices[index] as number;
    const endY = vertices[index + 1] as number;
    if (startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)) {
      isInside = !isInside;
    }
    startX = endX;
    startY = endY;
  }
  return isInside;
}

/**
 * The squared distance to the ring's nearest edge, in grid units of latitude. `xScale` is the cosine of the
 * latitude, by which a unit of longitude is shorter.
 */
export function getSquaredDistanceToRing({ x, y }: GridPoint, vertices: number[], xScale: number): number {
  let minimum = Infinity;
  let startX = ((vertices[vertices.length - 2] as number) - x) * xScale;
  let startY = (vertices[vertices.length - 1] as number) - y;
  for (let index = 0, length = vertices.length; index < length; index += 2) {
    const edgeX = ((vertices[index] as number) - x) * xScale - startX;
    const edgeY = (vertices[index + 1] as number) - y - startY;
    const projection = -(startX * edgeX + startY * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    // A zero-length edge gives NaN, which fails both comparisons.
    const fraction = projection > 1 ? 1 : projection > 0 ? projection : 0;
    const nearestX = startX + fraction * edgeX;
    const nearestY = startY + fraction * edgeY;
    const squaredDistance = nearestX * nearestX + nearestY * nearestY;
    if (squaredDistance < minimum) minimum = squaredDistance;
    startX += edgeX;
    startY += edgeY;
  }
  return minimum;
}
