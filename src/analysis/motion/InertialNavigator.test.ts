import { TestDrive, type TestDriveOptions } from './testing/TestDrive';

const SENSOR_SETS: [string, TestDriveOptions][] = [
  ['all sensors', {}],
  ['perfect sensors', { noiseScale: 0, speedLagMs: 0 }],
  ['a receiver that lags by 2 s', { speedLagMs: 2000 }],
  ['no gyroscope', { hasGyroscope: false }],
  ['5 Hz samples', { motionRateHz: 5 }],
  ['a rotated mount', { mount: { yawDeg: 25, pitchDeg: -15, rollDeg: 90 } }],
];

function driveToCruise(options?: TestDriveOptions): TestDrive {
  return new TestDrive(options).advance(5000).changeSpeed(50, 10_000).advance(15_000);
}

function loseFixes(drive: TestDrive): TestDrive {
  drive.mapFix = () => null;
  return drive;
}

describe.each(SENSOR_SETS)('with %s', (_, options) => {
  test('a steady speed is within 2 km/h', () => {
    expect(Math.abs(driveToCruise(options).speedErrorKmh)).toBeLessThan(2);
  });

  test('the speed does not lag while braking', () => {
    expect(Math.abs(driveToCruise(options).changeSpeed(20, 3000).speedErrorKmh)).toBeLessThan(4);
  });

  test('standstill is known within 2 s of a stop', () => {
    const drive = driveToCruise(options).changeSpeed(0, 7000).advance(2100);
    expect(drive.state).toMatchObject({ isStationary: true, speedMps: 0 });
  });

  test('standstill ends within half a second of a start, while the receiver still reads 0', () => {
    expect(new TestDrive(options).advance(10_000).accelerate(0.12, 500).state.isStationary).toBe(false);
  });

  test('a trip that starts in the middle of an acceleration finds its speed', () => {
    const drive = new TestDrive(options).changeSpeed(50, 10_000).advance(10_000);
    expect(Math.abs(drive.speedErrorKmh)).toBeLessThan(2);
  });
});

test('the first fix gives a speed at once', () => {
  expect(new TestDrive({ speedKmh: 40, noiseScale: 0 }).advance(10).speedErrorKmh).toBeCloseTo(0);
});

test('a gentle start stays a start until the receiver has caught up', () => {
  const drive = new TestDrive({ speedLagMs: 2000 }).advance(15_000).accelerate(0.04, 1500);
  const states = Array.from({ length: 40 }, () => drive.accelerate(0.04, 100).state);
  expect(states.filter(({ isStationary }) => isStationary)).toEqual([]);
});

test('creeping at 2 km/h on a perfectly smooth road is not standstill', () => {
  expect(new TestDrive({ speedKmh: 2, noiseScale: 0 }).advance(10_000).state.isStationary).toBe(false);
});

test('one noisy fix at rest does not end standstill', () => {
  const drive = new TestDrive().advance(10_000);
  drive.mapFix = (fix) => ({ ...fix, speedMps: 0.9 });
  expect(drive.advance(900).state.isStationary).toBe(true);
});

test('one wild speed from the receiver is ignored', () => {
  const drive = driveToCruise();
  drive.mapFix = (fix) => ({ ...fix, speedMps: 30 });
  expect(Math.abs(drive.advance(900).speedErrorKmh)).toBeLessThan(2);
});

test('standstill follows the receiver when the motion sensor shows no braking', () => {
  const drive = new TestDrive({ speedKmh: 50, noiseScale: 0 });
  drive.mapSample = (sample) => ({ ...sample, accelMps2: { x: 0, y: 9.8, z: 0 } });
  expect(drive.advance(10_000).changeSpeed(0, 7000).advance(2500).state.isStationary).toBe(true);
});

test('reversing reads as a positive speed', () => {
  const drive = new TestDrive({ mount: { yawDeg: 180, pitchDeg: 0, rollDeg: 0 } }).advance(10_000);
  expect(Math.abs(drive.changeSpeed(7, 2000).advance(4000).speedErrorKmh)).toBeLessThan(1.5);
});

describe('without fixes', () => {
  test('the speed continues inertially for some seconds', () => {
    const drive = loseFixes(driveToCruise()).changeSpeed(70, 5000).advance(2000);
    expect(drive.state.hasFix).toBe(false);
    expect(Math.abs(drive.speedErrorKmh)).toBeLessThan(4);
  });

  test('the speed becomes unknown after a minute', () => {
    expect(loseFixes(driveToCruise()).advance(60_000).state.speedMps).toBeNull();
  });

  test.each([0, 1])('cruising is never taken for rest at noise scale %d', (noiseScale) => {
    expect(loseFixes(driveToCruise({ noiseScale })).advance(120_000).state.isStationary).toBe(false);
  });

  test('a stop is still recognised', () => {
    const drive = loseFixes(driveToCruise()).advance(60_000).changeSpeed(0, 7000).advance(2000);
    expect(drive.state.isStationary).toBe(true);
  });

  test('a quiet phone is stationary, but its speed is unknown until there has been a fix', () => {
    expect(new TestDrive({ hasFixes: false }).advance(3000).state).toMatchObject({
      isStationary: true,
      speedMps: null,
    });
  });
});

test.each([true, false])('the yaw rate is positive in a left curve (gyroscope: %j)', (hasGyroscope) => {
  const drive = driveToCruise({ hasGyroscope }).advance(3000, { yawRateRadps: 0.1 });
  expect(drive.state.yawRateRadps).toBeCloseTo(0.1, 1);
});

test('a gyroscope bias is learnt at rest', () => {
  const drive = new TestDrive();
  drive.mapSample = (sample) => ({ ...sample, gyroRadps: { x: 0.01, y: 0.02, z: -0.01 } });
  expect(drive.advance(15_000).state.yawRateRadps).toBeCloseTo(0, 2);
});

test('the longitudinal acceleration is free of the slope', () => {
  const drive = driveToCruise().advance(4000, { pitchRateRadps: 0.03 }).advance(1000, { accelMps2: -2 });
  expect(drive.state.longitudinalAccelMps2).toBeCloseTo(-2, 0);
});

test('the state falls back to the receiver when motion samples stop', () => {
  const drive = driveToCruise();
  drive.mapSample = () => null;
  expect(drive.advance(2000).state).toMatchObject({
    speedMps: expect.closeTo(13.9, 0),
    longitudinalAccelMps2: null,
    upDirection: null,
  });
});

test.each([0.6, 3])(
  'stillness overrules a receiver stuck at %d m/s within 6 s of a stop',
  (stuckSpeedMps) => {
    const drive = driveToCruise();
    drive.mapFix = (fix) => ({ ...fix, speedMps: Math.max(stuckSpeedMps, fix.speedMps ?? 0) });
    expect(drive.changeSpeed(0, 7000).advance(6000).state).toMatchObject({ isStationary: true, speedMps: 0 });
  },
);
