import { computeScores } from '../../../analysis/diagnosis/computeScores';
import type { DrivingEventType } from '../../../storage/recordSchemas';
import { describeCameraCoverage, describeDiagnosis } from './describeDiagnosis';

function describeTrip(distanceM: number, types: DrivingEventType[], language: 'en' | 'ja' = 'en') {
  const events = types.map((type) => ({ type }));
  const { cost, tip } = describeDiagnosis(computeScores(distanceM, events)!, events, language);
  return { cost: cost.replace(/\s/g, ' '), tip };
}

test('the cost names each kind of event, the costliest first', () => {
  expect(describeTrip(5000, ['closeFollow', 'hardBrake', 'hardBrake']).cost).toBe(
    '2 hard brakes and 1 close follow cost 6 points.',
  );
});

test('the cost names the events in Japanese', () => {
  expect(describeTrip(5000, ['closeFollow', 'hardBrake', 'hardBrake'], 'ja').cost).toBe(
    '急ブレーキ2回、車間距離不足1回で6点減点',
  );
});

test('an event that leaves the total at 100 costs less than a point', () => {
  expect(describeTrip(100_000, ['sharpTurn']).cost).toBe(
    '1 sharp turn cost less than a point over this distance.',
  );
});

test('an impact costs nothing', () => {
  expect(describeTrip(5000, ['impact']).cost).toBe('Nothing cost you points on this trip.');
});

test('the tip is about the costliest habit', () => {
  expect(describeTrip(5000, ['hardBrake', 'sharpTurn', 'sharpTurn']).tip).toMatch(/before the bend/);
});

test.each([
  [0.5, null],
  [0.49, expect.stringContaining('only 49%')],
  [0, expect.stringContaining('did not see the road')],
])('a camera coverage of %f gives its note', (coverage, expected) => {
  expect(describeCameraCoverage(coverage, 'en')).toEqual(expected);
});
