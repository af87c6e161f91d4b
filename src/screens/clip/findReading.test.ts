import { findReading } from './findReading';

const readings = [0, 100].map((timeMs) => ({ timeMs, forceG: 0, speedKmh: 40 }));

test.each([
  [40, 0],
  [60, 100],
  [600, 100],
  [601, undefined],
])('the reading for %i ms is that of %s ms', (timeMs, expectedMs) => {
  expect(findReading(readings, timeMs)?.timeMs).toBe(expectedMs);
});
