import * as fc from 'fast-check';
import type { LocationFix } from '../../devices/LocationProvider';
import type { MotionSample } from '../../devices/MotionSensor';
import { computeScores } from '../diagnosis/computeScores';
import { TestDrive } from './testing/TestDrive';

const PARAMETERS = { seed: 20_270_110, numRuns: 60 };
/** The faulty inputs end before this time, at which the simulated drive starts. */
const RECOVERY_START_MS = 1_000_000;

/** Mostly in the plausible range, so that faulty values reach estimators that are running. */
function arbitraryValue(min: number, max: number): fc.Arbitrary<number> {
  const plausible = fc
    .integer({ min: 0, max: 1000 })
    .map((fraction) => min + ((max - min) * fraction) / 1000);
  return fc.oneof({ arbitrary: plausible, weight: 20 }, fc.double(), fc.constantFrom(0, NaN, Infinity, -1e9));
}

function arbitraryVector(limit: number, y = 0): fc.Arbitrary<MotionSample['accelMps2']> {
  return fc.record({
    x: arbitraryValue(-limit, limit),
    y: arbitraryValue(y - limit, y + limit),
    z: arbitraryValue(-limit, limit),
  });
}

const arbitraryInput = fc.record({
  /** The clock only advances; a timestamp is off from it by `skewMs`. */
  intervalMs: fc.constantFrom(0, 1e-6, 5, 20, 100, 200, 1000, 6000),
  repeatCount: fc.constantFrom(1, 1, 3, 15),
  skewMs: fc.oneof({ arbitrary: fc.constant(0), weight: 8 }, arbitraryValue(-2000, 2000)),
  fields: fc.oneof(
    fc.record({
      accelMps2: fc.oneof(arbitraryVector(0), arbitraryVector(5, 9.8), arbitraryVector(200)),
      gyroRadps: fc.option(fc.oneof(arbitraryVector(0.1), arbitraryVector(30))),
    }),
    fc.record({
      lat: fc.oneof(arbitraryValue(35, 35.001), arbitraryValue(-90, 90)),
      lon: arbitraryValue(138, 138.001),
      speedMps: fc.option(arbitraryValue(0, 60)),
      headingDeg: fc.option(arbitraryValue(0, 360)),
      accuracyM: arbitraryValue(0, 60),
    }),
  ),
});
const arbitraryInputs = fc.array(arbitraryInput, { maxLength: 80, size: 'max' });
type Inputs = typeof arbitraryInputs extends fc.Arbitrary<infer Value> ? Value : never;

function feedInputs(
  inputs: Inputs,
  onInput: (drive: TestDrive, clockMs: number) => void = () => {},
): TestDrive {
  const drive = new TestDrive({ startTimestampMs: RECOVERY_START_MS, speedKmh: 60, motionRateHz: 50 });
  let clockMs = 0;
  for (const { intervalMs, repeatCount, skewMs, fields } of inputs) {
    for (let count = 0; count < repeatCount && clockMs + intervalMs < RECOVERY_START_MS; count++) {
      clockMs += intervalMs;
      const input: MotionSample | LocationFix = { ...fields, timestampMs: clockMs + skewMs };
      if ('lat' in input) drive.estimator.addFix(input, clockMs);
      else drive.estimator.addMotionSample(input);
      onInput(drive, clockMs);
    }
  }
  return drive;
}

function listNonFiniteNumbers(value: unknown): number[] {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNonFiniteNumbers)
    : [];
}

describe('for any sequence of inputs', () => {
  test('every output is finite', () => {
    const property = fc.property(arbitraryInputs, (inputs) => {
      const outputs: unknown[] = [];
      const drive = feedInputs(inputs, ({ estimator }, clockMs) =>
        outputs.push(estimator.getState(clockMs), estimator.getPosition(clockMs), estimator.takePeakForceG()),
      ).finish();
      outputs.push(drive.estimator.distanceM, drive.route, drive.manoeuvres, drive.shocks);
      expect(listNonFiniteNumbers(outputs)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test('the distance never decreases', () => {
    const property = fc.property(arbitraryInputs, (inputs) => {
      const distancesM = [0];
      const drive = feedInputs(inputs, ({ estimator }) => distancesM.push(estimator.distanceM));
      distancesM.push(drive.finish().estimator.distanceM);
      expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
    });
    fc.assert(property, PARAMETERS);
  });

  test('the route is on the globe and in time order', () => {
    const property = fc.property(arbitraryInputs, (inputs) =>
      feedInputs(inputs)
        .finish()
        .route.every(
          ({ lat, lon, timestampMs }, index, route) =>
            Math.abs(lat) <= 90 &&
            Math.abs(lon) <= 180 &&
            timestampMs > (route[index - 1]?.timestampMs ?? -Infinity),
        ),
    );
    fc.assert(property, PARAMETERS);
  });

  test('a drive that follows it is estimated correctly', () => {
    const property = fc.property(arbitraryInputs, (inputs) => {
      const drive = feedInputs(inputs).advance(20_000).accelerate(-0.5, 1500).advance(6000);
      drive.vehicle.injectPulse(3, 60);
      drive.advance(5000);
      expect(drive.manoeuvreTypes.at(-1)).toBe('hardBrake');
      expect(drive.shocks.at(-1)).toMatchObject({ type: 'impact', timestampMs: RECOVERY_START_MS + 27_500 });
      expect(Math.abs(drive.speedErrorKmh)).toBeLessThan(4);
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 25 });
  });
});

test('one sample from the far future does not block the samples after it', () => {
  const drive = new TestDrive({ speedKmh: 60 }).advance(5000);
  drive.estimator.addMotionSample({ timestampMs: 1e12, accelMps2: { x: 0, y: 9.8, z: 0 }, gyroRadps: null });
  expect(drive.advance(10_000).accelerate(-0.5, 1500).finish().manoeuvreTypes).toEqual(['hardBrake']);
});

test('a 5 km trip with two hard brakes scores 80 for braking and nothing else', () => {
  const drive = new TestDrive({ motionRateHz: 50 }).advance(3000).changeSpeed(60, 10_000);
  for (let count = 0; count < 2; count++) drive.advance(100_000).accelerate(-0.5, 2000).changeSpeed(60, 8000);
  while (drive.vehicle.distanceM < 5000) drive.advance(1000);
  drive.finish();
  expect(computeScores(drive.estimator.distanceM, drive.manoeuvres)).toMatchObject({ brake: 80, total: 96 });
});
