/** Outlines lie on the source's grid of 1/1024 degree, about 100 m. x is longitude and y is latitude. */
export const GRID_UNITS_PER_DEGREE = 1024;

/** A closed ring in grid units: an island, a mainland or a hole. */
export interface Ring {
  /** minX, minY, maxX, maxY. */
  bounds: number[];
  /** See decodePolyline. */
  polyline: string;
}

export const POLYLINE_CHARACTER_OFFSET = 63;
export const POLYLINE_CHUNK_BITS = 5;
export const POLYLINE_CONTINUATION_BIT = 1 << POLYLINE_CHUNK_BITS;

/**
 * Returns x0, y0, x1, y1... The format is Google's encoded polyline: each value is the zigzag-coded
 * difference from the previous vertex, in 5-bit chunks.
 */
export function decodePolyline(polyline: string): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let shift = 0;
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0, length = polyline.length; index < length; index++) {
    const chunk = polyline.charCodeAt(index) - POLYLINE_CHARACTER_OFFSET;
    zigzag |= (chunk & (POLYLINE_CONTINUATION_BIT - 1)) << shift;
    shift += POLYLINE_CHUNK_BITS;
    if (chunk >= POLYLINE_CONTINUATION_BIT) continue;
    const value = beforePrevious + decodeZigzag(zigzag);
    values.push(value);
    beforePrevious = previous;
    previous = value;
    zigzag = 0;
    shift = 0;
  }
  return values;
}

export function decodeZigzag(value: number): number {
  return (value >> 1) ^ -(value & 1);
}
