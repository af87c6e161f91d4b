import { correctTimestamp } from './correctTimestamp';

const ARRIVAL_MS = 10_000;

test.each([5000, 10_500])('a timestamp of %d ms is kept', (timestampMs) => {
  expect(correctTimestamp({ timestampMs }, ARRIVAL_MS)).toEqual({ timestampMs });
});

test.each([4999, 10_501, NaN, Infinity])(
  'a timestamp of %d ms becomes the time of arrival',
  (timestampMs) => {
    expect(correctTimestamp({ timestampMs }, ARRIVAL_MS)).toEqual({ timestampMs: ARRIVAL_MS });
  },
);
