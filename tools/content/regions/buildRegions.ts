import type { Ring } from '../../../src/content/regions/outline';
import type { Region } from '../../../src/content/regions/Region';
import { encodeRing } from './encodeRing';
import { PREFECTURES } from './prefectures';
import { readSourceOutlines } from './readSourceOutlines';

export function buildRegions(): (Region & { rings: Ring[] })[] {
  const outlines = readSourceOutlines();
  return PREFECTURES.map((prefecture) => {
    const rings = outlines.get(prefecture.name.en);
    if (!rings) throw new Error(`The source has no outline named "${prefecture.name.en}".`);
    return { ...prefecture, rings: rings.map(encodeRing) };
  });
}
