import type { DrivingEventType } from '../../storage/recordSchemas';
import { computeScores } from './computeScores';
import { explainScores, type Deduction } from './explainScores';

function explainTrip(distanceM: number, types: DrivingEventType[]): Deduction[] {
  const events = types.map((type) => ({ type }));
  return explainScores(computeScores(distanceM, events)!, events);
}

test('a clean trip has no deduction', () => {
  expect(explainTrip(5000, ['impact'])).toEqual([]);
});

test('the costliest event type comes first', () => {
  expect(explainTrip(5000, ['closeFollow', 'hardAccel', 'hardAccel'])).toEqual([
    { subScore: 'accel', eventType: 'hardAccel', eventCount: 2, pointsLost: 20 },
    { subScore: 'distance', eventType: 'closeFollow', eventCount: 1, pointsLost: 10 },
  ]);
});

test('the more dangerous habit wins a tie', () => {
  expect(explainTrip(5000, ['hardAccel', 'closeFollow'])[0]?.eventType).toBe('closeFollow');
});
