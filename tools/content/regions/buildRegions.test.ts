import bundledRegions from '../../../src/content/data/regions.json';
import { buildRegions } from './buildRegions';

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
