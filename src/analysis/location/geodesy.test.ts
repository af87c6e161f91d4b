import { addOffset, getBearingDeg, getDistanceM, getOffset } from './geodesy';

const ORIGIN = { lat: 35, lon: 138 };

test('a degree of latitude is 111.2 km', () => {
  expect(getDistanceM(ORIGIN, { lat: 36, lon: 138 })).toBeCloseTo(111_195, 0);
});

test('a degree of longitude shrinks with the cosine of the latitude', () => {
  expect(getDistanceM({ lat: 60, lon: 0 }, { lat: 60, lon: 0.01 })).toBeCloseTo(556, 0);
});

test.each([
  [0, 100, 0],
  [100, 0, 90],
  [-100, -100, 225],
])('the bearing to %d m east and %d m north is %d degrees', (eastM, northM, expectedDeg) => {
  expect(getBearingDeg(ORIGIN, addOffset(ORIGIN, { eastM, northM }))).toBeCloseTo(expectedDeg);
});

test('an offset across the antimeridian is the short way round', () => {
  expect(getOffset({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }).eastM).toBeCloseTo(222, 0);
});
