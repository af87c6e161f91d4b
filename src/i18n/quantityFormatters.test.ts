import { formatBytes, formatDuration, formatKilometres } from './quantityFormatters';

test.each([
  [0, '0 s', '0秒'],
  [59.4, '59 s', '59秒'],
  [59.6, '1 min', '1分'],
  [3_590, '1 h', '1時間'],
  [3_900, '1 h 5 min', '1時間5分'],
])('a duration of %d s reads %s and %s', (durationS, english, japanese) => {
  expect([formatDuration(durationS, 'en'), formatDuration(durationS, 'ja')]).toEqual([english, japanese]);
});

test.each([
  [999, '0.9'],
  [1_000, '1.0'],
  [1_234_567, '1,234.5'],
])('%d m reads %s km', (distanceM, expected) => {
  expect(formatKilometres(distanceM)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [9_400_000, '9.4 MB'],
  [999_400_000, '999 MB'],
  [999_600_000, '1.0 GB'],
])('%d bytes reads %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
