import { Timeline } from './Timeline';

const timeline = new Timeline(5_000, Date.UTC(2027, 0, 10, 5));

test('a timestamp is labelled by its distance from the origin, to the millisecond', () => {
  expect(timeline.toIso(6_500.6)).toBe('2027-01-10T05:00:01.501Z');
});

test('a label converts back to its timestamp', () => {
  expect(timeline.toTimestampMs('2027-01-10T05:00:01.500Z')).toBe(6_500);
});
