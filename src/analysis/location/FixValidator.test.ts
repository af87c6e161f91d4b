import type { LocationFix } from '../../devices/LocationProvider';
import { FixValidator } from './FixValidator';

const HOUR_MS = 3_600_000;

function createFix(fields?: Partial<LocationFix>): LocationFix {
  return { timestampMs: 0, lat: 35, lon: 138, speedMps: 10, headingDeg: 90, accuracyM: 5, ...fields };
}

test.each<[string, Partial<LocationFix>]>([
  ['an accuracy of 50 m', { accuracyM: 50 }],
  ['an age of 3 s', { timestampMs: -3000 }],
])('keeps a fix with %s', (_, fields) => {
  expect(new FixValidator().validateFix(createFix(fields), 0)).toEqual(createFix(fields));
});

test.each<[string, Partial<LocationFix>]>([
  ['an accuracy of 51 m', { accuracyM: 51 }],
  ['a negative accuracy', { accuracyM: -1 }],
  ['the position (0, 0)', { lat: 0, lon: 0 }],
  ['a latitude of NaN', { lat: NaN }],
  ['a longitude out of range', { lon: 181 }],
  ['an age of over 3 s', { timestampMs: -3001 }],
])('drops a fix with %s', (_, fields) => {
  expect(new FixValidator().validateFix(createFix(fields), 0)).toBeNull();
});

test.each([-1, NaN, 200])('treats a speed of %d as unknown', (speedMps) => {
  expect(new FixValidator().validateFix(createFix({ speedMps }), 0)?.speedMps).toBeNull();
});

test.each([1000, 500])('drops a fix from %d ms after one from 1000 ms', (timestampMs) => {
  const validator = new FixValidator();
  validator.validateFix(createFix({ timestampMs: 1000 }), 1000);
  expect(validator.validateFix(createFix({ timestampMs }), 2000)).toBeNull();
});

test.each([-HOUR_MS, HOUR_MS])('loses one fix when the receiver clock shifts by %d ms', (shiftMs) => {
  const validator = new FixValidator();
  const timestampsMs = [0, 1000, 2000, 3000].map(
    (receivedMs) =>
      validator.validateFix(
        createFix({ timestampMs: receivedMs + (receivedMs > 0 ? shiftMs : 0) }),
        receivedMs,
      )?.timestampMs,
  );
  expect(timestampsMs).toEqual([0, undefined, 2000, 3000]);
});

test('drops a cached fix however often it is repeated', () => {
  const validator = new FixValidator();
  const results = [0, 1000, 2000].map((receivedMs) =>
    validator.validateFix(createFix({ timestampMs: -HOUR_MS }), receivedMs),
  );
  expect(results).toEqual([null, null, null]);
});
