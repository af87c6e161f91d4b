import type { DrivingEventType } from '../../storage/recordSchemas';
import { computeScores } from './computeScores';

function createEvents(type: DrivingEventType, count: number): { type: DrivingEventType }[] {
  return Array.from({ length: count }, () => ({ type }));
}

test.each([999.9, NaN])('a trip of %d m has no diagnosis', (distanceM) => {
  expect(computeScores(distanceM, [])).toBeNull();
});

test('a clean trip of 1000 m scores 100', () => {
  expect(computeScores(1000, [])?.total).toBe(100);
});

test('two hard brakes in 5 km give a brake score of 80 and a total of 96', () => {
  expect(computeScores(5000, createEvents('hardBrake', 2))).toEqual({
    total: 96,
    speed: 100,
    accel: 100,
    brake: 80,
    steer: 100,
    distance: 100,
  });
});

test.each([
  ['speeding', 'speed'],
  ['hardAccel', 'accel'],
  ['sharpTurn', 'steer'],
  ['closeFollow', 'distance'],
] as const)('one %s in 10 km costs the %s score 5 points', (type, subScore) => {
  expect(computeScores(10_000, createEvents(type, 1))?.[subScore]).toBe(95);
});

test('a sub-score stops at 0', () => {
  expect(computeScores(1000, createEvents('hardBrake', 3))).toMatchObject({ brake: 0, total: 80 });
});

test('scores are rounded', () => {
  expect(computeScores(3000, createEvents('hardBrake', 1))).toMatchObject({ brake: 83, total: 97 });
});

test('an impact costs no points', () => {
  expect(computeScores(5000, createEvents('impact', 1))?.total).toBe(100);
});
