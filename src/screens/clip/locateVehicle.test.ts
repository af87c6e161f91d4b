import { addOffset, getOffset } from '../../analysis/location/geodesy';
import { locateVehicle } from './locateVehicle';

const ORIGIN = { lat: 35, lon: 138 };
/** One point a second, at these distances east of the origin. */
const createTrack = (...distancesM: number[]) =>
  distancesM.map((eastM, index) => ({ timeMs: index * 1000, ...addOffset(ORIGIN, { eastM, northM: 0 }) }));

test.each([
  [-500, 0],
  [1250, 15],
  [9000, 30],
])('at %i ms the car is %i m along the track', (timeMs, expectedM) => {
  expect(getOffset(ORIGIN, locateVehicle(createTrack(0, 10, 30), timeMs)!.position).eastM).toBeCloseTo(
    expectedM,
  );
});

test('a stopped car keeps its heading although its position drifts', () => {
  expect(locateVehicle(createTrack(0, 10, 20, 19.5, 19), 4000)!.headingDeg).toBeCloseTo(90);
});

test('a car that has not moved yet points where it will go', () => {
  expect(locateVehicle(createTrack(0, 0, -10), 0)!.headingDeg).toBeCloseTo(270);
});

test('a car that never moves has no heading', () => {
  expect(locateVehicle(createTrack(0, 1), 500)!.headingDeg).toBeNull();
});

test('an empty track gives no position', () => {
  expect(locateVehicle([], 0)).toBeNull();
});
