import { findRegion } from './findRegion';

describe('findRegion', () => {
  it('names the prefecture in both languages', () => {
    expect(findRegion({ lat: 34.977, lon: 138.383 })).toEqual({
      code: 'JP-22',
      name: { en: 'Shizuoka', ja: '静岡県' },
    });
  });

  it.each([
    ['Sapporo', 43.06, 141.35, 'JP-01'],
    ['Machida, which Kanagawa nearly surrounds', 35.548, 139.447, 'JP-13'],
    ['Kawasaki, across the river from Tokyo', 35.531, 139.697, 'JP-14'],
    ['Kitayama, an exclave of Wakayama', 33.955, 135.97, 'JP-30'],
    ['Tsushima', 34.2, 129.29, 'JP-42'],
    ['Ishigaki', 24.34, 124.16, 'JP-47'],
  ])('resolves %s', (_name, lat, lon, code) => {
    expect(findRegion({ lat, lon })?.code).toBe(code);
  });

  it('gives the nearest prefecture 4 km off the coast', () => {
    expect(findRegion({ lat: 34.612, lon: 137.85 })?.code).toBe('JP-22');
  });

  it('gives nothing 6 km off the coast', () => {
    expect(findRegion({ lat: 34.588, lon: 137.85 })).toBeNull();
  });

  it.each([
    ['Busan', 35.18, 129.08],
    ['Taipei', 25.03, 121.57],
    ['Yuzhno-Sakhalinsk', 46.96, 142.74],
    ['San Francisco', 37.77, -122.42],
    ['the Sea of Japan', 39, 135],
    ['the sea between the islands of Tokyo', 30, 141],
    ['the North Pole', 90, 0],
    ['the antimeridian', 35, 180],
    ['a position that is not a number', NaN, NaN],
  ])('gives nothing for %s', (_name, lat, lon) => {
    expect(findRegion({ lat, lon })).toBeNull();
  });
});
