import bundledRegions from '../../../src/content/data/regions.json';
import { decodePolyline } from '../../../src/content/regions/outline';
import { buildRegions } from './buildRegions';
import { encodeRing } from './encodeRing';

describe('buildRegions', () => {
  it('reproduces the bundled file', () => {
    expect(buildRegions()).toEqual(bundledRegions);
  });

  it('numbers the prefectures from JP-01 to JP-47', () => {
    const expectedCodes = Array.from(
      { length: 47 },
      (_, index) => `JP-${String(index + 1).padStart(2, '0')}`,
    );
    expect(buildRegions().map(({ code }) => code)).toEqual(expectedCodes);
  });
});

describe('encodeRing', () => {
  const ring = encodeRing([
    [142059, 36772],
    [142043, 36788],
    [143000, 36000],
  ]);

  it('encodes vertices that the app decodes unchanged', () => {
    expect(decodePolyline(ring.polyline)).toEqual([142059, 36772, 142043, 36788, 143000, 36000]);
  });

  it('bounds the vertices', () => {
    expect(ring.bounds).toEqual([142043, 36000, 143000, 36788]);
  });
});
