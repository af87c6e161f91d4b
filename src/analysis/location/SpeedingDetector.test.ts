import type { Manoeuvre } from '../motion/EgoEvents';
import { TestDrive } from '../motion/testing/TestDrive';
import { KMH_PER_MPS } from '../units';
import { SpeedingDetector } from './SpeedingDetector';

/** One speed a second against a threshold of 80 km/h; null is a second without a fix. */
function detectSpeeding(speedsKmh: (number | null)[]): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];
  const detector = new SpeedingDetector(80, (manoeuvre) => manoeuvres.push(manoeuvre));
  speedsKmh.forEach((speedKmh, second) => {
    if (speedKmh !== null) detector.addSpeed(1000 * second, speedKmh / KMH_PER_MPS, null);
  });
  detector.finish();
  return manoeuvres;
}

function hold(speedKmh: number | null, durationS: number): (number | null)[] {
  return Array<number | null>(durationS + 1).fill(speedKmh);
}

test.each([
  [85, 5, 1],
  [84.9, 60, 0],
  [120, 4, 0],
])('%d km/h for %d s counts %d times', (speedKmh, durationS, expectedCount) => {
  expect(detectSpeeding(hold(speedKmh, durationS))).toHaveLength(expectedCount);
});

test('an episode has its onset and its peak speed', () => {
  expect(detectSpeeding([70, ...hold(90, 5), 99, 70])).toMatchObject([
    { type: 'speeding', timestampMs: 1000, magnitude: expect.closeTo(99), speedMps: 25 },
  ]);
});

test.each([
  ['a dip that stays over the threshold', hold(82, 3), 1],
  ['a tunnel', hold(null, 90), 1],
  ['a return to the threshold', hold(80, 3), 2],
])('two episodes with %s between them count as %d', (_, between, expectedCount) => {
  expect(detectSpeeding([...hold(90, 10), ...between, ...hold(90, 10)])).toHaveLength(expectedCount);
});

test('time without a fix does not count towards 5 s', () => {
  expect(detectSpeeding([90, ...hold(null, 10), 90])).toEqual([]);
});

test('the estimator applies the threshold setting', () => {
  const drive = new TestDrive({ speedKmh: 70, speedThresholdKmh: 60, hasMotion: false });
  expect(drive.advance(10_000).finish().manoeuvreTypes).toEqual(['speeding']);
});
