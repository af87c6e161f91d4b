import type { Region } from '../../../src/content/regions/Region';
import type { Ring } from '../../../src/content/regions/ringGeometry';
import { PREFECTURES } from './prefectures';
import { readSourceOutlines, type Vertex } from './readSourceOutlines';

function createRing(vertices: Vertex[]): Ring {
  const xs = vertices.map(([x]) => x);
  const ys = vertices.map(([, y]) => y);
  return {
    bounds: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
    vertices: vertices.flat(),
  };
}

export function buildRegions(): (Region & { rings: Ring[] })[] {
  const outlines = readSourceOutlines();
  return PREFECTURES.map((prefecture) => {
    const rings = outlines.get(prefecture.name.en);
    if (!rings) throw new Error(`The source has no outline named "${prefecture.name.en}".`);
    return { ...prefecture, rings: rings.map(createRing) };
  });
}
