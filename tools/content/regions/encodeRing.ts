import {
  POLYLINE_CHARACTER_OFFSET,
  POLYLINE_CHUNK_BITS,
  POLYLINE_CONTINUATION_BIT,
  type Ring,
} from '../../../src/content/regions/outline';
import type { Vertex } from './readSourceOutlines';

function encodeDifference(difference: number): string {
  let zigzag = (difference << 1) ^ (difference >> 31);
  const chunks: number[] = [];
  while (zigzag >= POLYLINE_CONTINUATION_BIT) {
    chunks.push(POLYLINE_CONTINUATION_BIT | (zigzag % POLYLINE_CONTINUATION_BIT));
    zigzag >>= POLYLINE_CHUNK_BITS;
  }
  chunks.push(zigzag);
  return String.fromCharCode(...chunks.map((chunk) => chunk + POLYLINE_CHARACTER_OFFSET));
}

export function encodeRing(vertices: Vertex[]): Ring {
  const xs = vertices.map(([x]) => x);
  const ys = vertices.map(([, y]) => y);
  const values = vertices.flat();
  return {
    bounds: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
    polyline: values.map((value, index) => encodeDifference(value - (values[index - 2] ?? 0))).join(''),
  };
}
