import { getDistanceM } from '../location/geodesy';
import { TestDrive, type TestDriveOptions } from './testing/TestDrive';

const ROTATED_MOUNT = { yawDeg: -28, pitchDeg: 20, rollDeg: 100 };

function startCruise(options?: TestDriveOptions): TestDrive {
  return new TestDrive({ speedKmh: 70, ...options }).advance(10_000);
}

function listTypesAfter(drive: TestDrive): string[] {
  return drive.advance(6000).manoeuvreTypes;
}

describe('thresholds, with perfect sensors', () => {
  test.each([
    [0.36, ['hardAccel']],
    [0.34, []],
    [-0.41, ['hardBrake']],
    [-0.39, []],
  ])('%d g along the car gives %j', (accelG, expected) => {
    expect(listTypesAfter(startCruise({ noiseScale: 0 }).accelerate(accelG, 1500))).toEqual(expected);
  });

  test.each([
    [0.41, ['sharpTurn']],
    [-0.41, ['sharpTurn']],
    [0.39, []],
  ])('%d g across the car gives %j', (lateralG, expected) => {
    expect(listTypesAfter(startCruise({ noiseScale: 0 }).turn(lateralG, 1500))).toEqual(expected);
  });

  test.each([
    [-0.42, 300, ['hardBrake']],
    [-0.9, 280, []],
  ])('%d g for %d ms gives %j', (accelG, durationMs, expected) => {
    expect(listTypesAfter(startCruise({ noiseScale: 0 }).accelerate(accelG, durationMs))).toEqual(expected);
  });

  test.each([
    [16, ['sharpTurn']],
    [14, []],
  ])('a 0.45 g turn at %d km/h gives %j', (speedKmh, expected) => {
    expect(listTypesAfter(startCruise({ noiseScale: 0, speedKmh }).turn(0.45, 1000))).toEqual(expected);
  });

  test.each([
    [2800, 1],
    [3200, 2],
  ])('two brakes that start %d ms apart count as %d', (intervalMs, expectedCount) => {
    const drive = startCruise({ noiseScale: 0 })
      .accelerate(-0.5, 500)
      .advance(intervalMs - 500);
    expect(listTypesAfter(drive.accelerate(-0.5, 500))).toHaveLength(expectedCount);
  });
});

describe.each<[string, TestDriveOptions]>([
  ['a rotated mount', { mount: ROTATED_MOUNT }],
  ['no gyroscope', { hasGyroscope: false }],
  ['no fix', { hasFixes: false }],
  ['5 Hz samples', { motionRateHz: 5 }],
  ['a receiver that lags by 2 s', { speedLagMs: 2000 }],
])('with %s', (_, options) => {
  test('each kind of manoeuvre is told apart', () => {
    const drive = startCruise(options)
      .accelerate(-0.5, 2000)
      .advance(8000)
      .accelerate(0.45, 2000)
      .advance(8000);
    expect(listTypesAfter(drive.turn(0.5, 2000))).toEqual(['hardBrake', 'hardAccel', 'sharpTurn']);
  });

  test('ordinary driving gives nothing', () => {
    const drive = startCruise(options).accelerate(-0.28, 4000).advance(5000).accelerate(0.22, 5000);
    expect(listTypesAfter(drive.turn(0.28, 6000))).toEqual([]);
  });
});

test('a manoeuvre has the time, speed and position of its onset, and its peak', () => {
  const drive = startCruise({ speedKmh: 72 });
  const { position } = drive.vehicle;
  const [manoeuvre] = drive.accelerate(-0.45, 1000).accelerate(-0.6, 1000).advance(6000).manoeuvres;
  expect(manoeuvre).toMatchObject({
    timestampMs: expect.closeTo(10_100, -2.5),
    magnitude: expect.closeTo(0.6, 1),
    speedMps: expect.closeTo(19.5, -0.3),
  });
  expect(getDistanceM(manoeuvre!.position!, position)).toBeLessThan(25);
});

test('a long brake that wavers around the threshold counts once', () => {
  const drive = startCruise({ speedKmh: 100 }).accelerate(-0.45, 2000).accelerate(-0.33, 1500);
  expect(listTypesAfter(drive.accelerate(-0.45, 2000))).toEqual(['hardBrake']);
});

test('finish reports a manoeuvre that is still in progress', () => {
  expect(startCruise().accelerate(-0.5, 1000).finish().manoeuvreTypes).toEqual(['hardBrake']);
});

test('a hard brake just before a crash keeps its own magnitude', () => {
  const drive = startCruise().accelerate(-0.6, 1500);
  drive.vehicle.injectPulse(20, 80);
  expect(drive.advance(6000).manoeuvres).toMatchObject([
    { type: 'hardBrake', magnitude: expect.closeTo(0.6, 1) },
  ]);
});

describe.each([true, false])('on a 15% slope (gyroscope: %j)', (hasGyroscope) => {
  const enterSlope = (sign: number): TestDrive =>
    startCruise({ hasGyroscope, speedKmh: 50 })
      .advance(5000, { pitchRateRadps: sign * 0.03 })
      .advance(10_000);

  test('moderate acceleration uphill is not harsh', () => {
    expect(listTypesAfter(enterSlope(1).accelerate(0.27, 2000))).toEqual([]);
  });

  test('hard braking uphill is', () => {
    expect(listTypesAfter(enterSlope(1).accelerate(-0.47, 2000))).toEqual(['hardBrake']);
  });

  test('moderate braking downhill is not', () => {
    expect(listTypesAfter(enterSlope(-1).accelerate(-0.32, 2000))).toEqual([]);
  });
});

test('braking at the start of the trip is not taken for gravity', () => {
  const drive = new TestDrive({ speedKmh: 80 }).accelerate(-0.25, 4000).accelerate(0.2, 4000);
  expect(listTypesAfter(drive)).toEqual([]);
});

test('a brake counts even when the receiver does not show it', () => {
  const drive = startCruise();
  drive.mapFix = (fix) => ({ ...fix, speedMps: 70 / 3.6 });
  expect(listTypesAfter(drive.accelerate(-0.45, 1500))).toEqual(['hardBrake']);
});

test('a step in the receiver speed alone is no manoeuvre', () => {
  const drive = startCruise();
  drive.mapFix = (fix) => ({ ...fix, speedMps: 8 });
  expect(listTypesAfter(drive.advance(10_000))).toEqual([]);
});

test.each([true, false])(
  'without a fix, a long acceleration is not taken for gravity (gyroscope: %j)',
  (hasGyroscope) => {
    const drive = new TestDrive({ hasFixes: false, hasGyroscope })
      .advance(3000)
      .changeSpeed(60, 11_000)
      .advance(3000);
    expect(listTypesAfter(drive.accelerate(-0.3, 3000))).toEqual([]);
  },
);

test('heavy vibration on top of moderate braking is no manoeuvre', () => {
  const drive = startCruise({ motionRateHz: 5, noiseScale: 6, speedKmh: 90 });
  expect(listTypesAfter(drive.accelerate(-0.2, 8000))).toEqual([]);
});

test("a sharp turn counts before any change of speed has revealed the mount's yaw", () => {
  const drive = startCruise({ mount: ROTATED_MOUNT, noiseScale: 0 });
  expect(listTypesAfter(drive.turn(0.43, 1500))).toEqual(['sharpTurn']);
});

test.each([0.45, -0.45])('a %d g turn at 13 km/h is not sharp in a rotated mount', (lateralG) => {
  const drive = startCruise({ mount: ROTATED_MOUNT, speedKmh: 13 });
  expect(listTypesAfter(drive.turn(lateralG, 2000))).toEqual([]);
});

describe('without a fix', () => {
  test.each([true, false])('a long, smooth turn is not taken for rest (gyroscope: %j)', (hasGyroscope) => {
    const drive = startCruise({ hasFixes: false, noiseScale: 0, hasGyroscope });
    expect(listTypesAfter(drive.turn(0.5, 6000))).toEqual(['sharpTurn']);
  });

  test('a long bend does not make the opposite one sharp', () => {
    const drive = startCruise({ hasFixes: false }).turn(0.18, 15_000);
    expect(listTypesAfter(drive.turn(-0.32, 8000))).toEqual([]);
  });
});
