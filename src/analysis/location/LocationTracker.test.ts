import { createRandom } from '../../../dev/simulation/createRandom';
import type { LocationFix } from '../../devices/LocationProvider';
import { TestDrive, type TestDriveOptions } from '../motion/testing/TestDrive';
import { addOffset, getDistanceM, getOffset } from './geodesy';

const START = { lat: 35, lon: 138 };
const MINUTE_MS = 60_000;

/** Northward from `START`, with fixes only. */
function createDrive(options?: TestDriveOptions): TestDrive {
  return new TestDrive({ speedKmh: 54, position: START, hasMotion: false, motionRateHz: 5, ...options });
}

/** Applies `mapFix` for `durationMs`, after 30 s of good fixes. */
function injectFault(drive: TestDrive, durationMs: number, mapFix: TestDrive['mapFix']): TestDrive {
  drive.advance(30_000).mapFix = mapFix;
  drive.advance(durationMs).mapFix = (fix) => fix;
  return drive;
}

function finishAfterMinute(drive: TestDrive): TestDrive {
  return drive.advance(MINUTE_MS + 1).finish();
}

function shiftEast(fix: LocationFix, eastM: number): LocationFix {
  return { ...fix, ...addOffset(fix, { eastM, northM: 0 }) };
}

function getMaxSidewaysErrorM({ route }: TestDrive): number {
  return Math.max(...route.map((fix) => Math.abs(getOffset(START, fix).eastM)));
}

/** A wander of some metres over half a minute, and jitter from fix to fix. */
function createDrift(): (fix: LocationFix) => LocationFix {
  const random = createRandom(7);
  const wander = { eastM: 0, northM: 0 };
  return (fix) => {
    wander.eastM = 0.97 * wander.eastM + random.drawGaussian(1.2);
    wander.northM = 0.97 * wander.northM + random.drawGaussian(1.2);
    const jitter = { eastM: random.drawGaussian(2), northM: random.drawGaussian(2) };
    return { ...fix, ...addOffset(addOffset(fix, wander), jitter) };
  };
}

describe.each<[string, (fix: LocationFix) => LocationFix]>([
  ['with its speed', (fix) => fix],
  ['without a speed', (fix) => ({ ...fix, speedMps: null, headingDeg: null })],
  ['whose speed is always 0', (fix) => ({ ...fix, speedMps: 0 })],
])('a receiver %s', (_, mapFix) => {
  test('gives the distance round a block within 2%', () => {
    const drive = createDrive({ speedKmh: 36 });
    drive.mapFix = mapFix;
    for (let side = 0; side < 4; side++) drive.advance(30_000).advance(5000, { yawRateRadps: Math.PI / 10 });
    expect(Math.abs(drive.advance(1).finish().distanceErrorFraction)).toBeLessThan(0.02);
  });

  test('gives the speed within 5 s', () => {
    const drive = createDrive();
    drive.mapFix = mapFix;
    expect(Math.abs(drive.advance(5000).speedErrorKmh)).toBeLessThan(4);
  });

  test('shows standstill within 4 s of a stop', () => {
    const drive = createDrive();
    drive.mapFix = mapFix;
    expect(drive.advance(20_000).changeSpeed(0, 8000).advance(4001).state.isStationary).toBe(true);
  });

  test('adds under 20 m in 15 minutes parked', () => {
    const drive = createDrive({ speedKmh: 0 });
    const addDrift = createDrift();
    drive.mapFix = (fix) => mapFix(addDrift(fix));
    expect(drive.advance(15 * MINUTE_MS).finish().estimator.distanceM).toBeLessThan(20);
  });

  test.each([3000, 20_000])('adds no distance for a jump of 300 m that lasts %d ms', (durationMs) => {
    const drive = injectFault(createDrive(), durationMs, (fix) => mapFix(shiftEast(fix, 300)));
    drive.mapFix = mapFix;
    expect(Math.abs(finishAfterMinute(drive).distanceErrorFraction)).toBeLessThan(0.03);
  });
});

describe('route', () => {
  test('holds every good fix, each as soon as it arrives', () => {
    expect(createDrive().advance(10_000).route).toHaveLength(10);
  });

  test('leaves out a jump that claims good accuracy', () => {
    const drive = injectFault(createDrive(), 5000, (fix) => shiftEast(fix, 150));
    expect(getMaxSidewaysErrorM(finishAfterMinute(drive))).toBeLessThan(5);
  });

  test('leaves out a stale first fix whose timestamp is fresh', () => {
    const drive = createDrive();
    drive.mapFix = (fix) => (fix.timestampMs === 0 ? shiftEast(fix, 2000) : fix);
    expect(getMaxSidewaysErrorM(finishAfterMinute(drive))).toBeLessThan(5);
  });

  test('leaves out a stale first fix that the next follows only after half a minute', () => {
    const drive = createDrive();
    drive.mapFix = (fix) =>
      fix.timestampMs === 0 ? shiftEast(fix, 900) : fix.timestampMs < 30_000 ? null : fix;
    expect(getMaxSidewaysErrorM(finishAfterMinute(drive))).toBeLessThan(5);
  });

  test('keeps the only fix of a trip', () => {
    expect(createDrive().advance(500).finish().route).toHaveLength(1);
  });

  test('stays at one point while the car is parked', () => {
    const drive = createDrive({ speedKmh: 0 });
    drive.mapFix = createDrift();
    const { route } = drive.advance(MINUTE_MS);
    expect(getDistanceM(route[0]!, route.at(-1)!)).toBe(0);
  });
});

describe('a speed that drops to 0 while the car moves', () => {
  const dropSpeed = (fix: LocationFix): LocationFix => ({ ...fix, speedMps: 0 });

  test.each([1000, 20_000])('is replaced from the positions after %d ms', (durationMs) => {
    expect(Math.abs(injectFault(createDrive(), durationMs, dropSpeed).speedErrorKmh)).toBeLessThan(5);
  });

  test('loses no distance', () => {
    const drive = finishAfterMinute(injectFault(createDrive(), 20_000, dropSpeed));
    expect(Math.abs(drive.distanceErrorFraction)).toBeLessThan(0.01);
  });

  test('is believed when the positions stop too', () => {
    const drive = createDrive().advance(20_000).changeSpeed(0, 200).advance(2000);
    expect(drive.state.isStationary).toBe(true);
  });
});

describe.each([1.5, 14])('a speed that sticks at %d m/s after a stop', (stuckSpeedMps) => {
  function parkWithStuckSpeed(durationMs: number): TestDrive {
    const drive = createDrive().advance(MINUTE_MS).changeSpeed(0, 8000);
    drive.mapFix = (fix) => ({ ...fix, speedMps: stuckSpeedMps });
    return drive.advance(durationMs);
  }

  test('gives way to standstill', () => {
    expect(parkWithStuckSpeed(30_000).state).toMatchObject({ isStationary: true, speedMps: 0 });
  });

  test('adds under 30 m', () => {
    const drive = parkWithStuckSpeed(5 * MINUTE_MS);
    drive.mapFix = (fix) => fix;
    finishAfterMinute(drive.changeSpeed(54, 8000));
    expect(Math.abs(drive.estimator.distanceM - drive.vehicle.distanceM)).toBeLessThan(30);
  });
});

test('a speed is believed while the position has never changed', () => {
  const drive = createDrive();
  drive.mapFix = (fix) => ({ ...fix, ...START });
  expect(Math.abs(drive.advance(20_000).speedErrorKmh)).toBeLessThan(1);
});

describe('a 90 s tunnel', () => {
  function driveTunnel(driveInside: (drive: TestDrive) => void, options?: TestDriveOptions): TestDrive {
    const drive = createDrive({ speedKmh: 80, ...options }).advance(20_000);
    drive.mapFix = () => null;
    driveInside(drive);
    drive.mapFix = (fix) => fix;
    return drive.advance(20_001).finish();
  }

  test.each<[string, (drive: TestDrive) => void]>([
    ['straight', (drive) => drive.advance(90_000)],
    ['with a queue inside', (drive) => drive.changeSpeed(20, 15_000).advance(60_000).changeSpeed(80, 15_000)],
    ['in a right-angle curve', (drive) => drive.advance(90_000, { yawRateRadps: Math.PI / 180 })],
    [
      'in an S-bend',
      (drive) => drive.advance(45_000, { yawRateRadps: 0.02 }).advance(45_000, { yawRateRadps: -0.02 }),
    ],
  ])('%s is measured within 2%%', (_, driveInside) => {
    expect(Math.abs(driveTunnel(driveInside).distanceErrorFraction)).toBeLessThan(0.02);
  });

  test('with bends that its ends do not show is measured within 2% by the gyroscope', () => {
    const drive = driveTunnel(
      (inside) => [1, -1, -1, 1].forEach((sign) => inside.advance(22_500, { yawRateRadps: sign * 0.04 })),
      { hasMotion: true, motionRateHz: 50 },
    );
    expect(Math.abs(drive.distanceErrorFraction)).toBeLessThan(0.02);
  });

  test('gives no manoeuvre at an exit with another speed', () => {
    const drive = driveTunnel((inside) => inside.changeSpeed(30, 90_000), {
      hasMotion: true,
      motionRateHz: 50,
    });
    expect(drive.manoeuvres).toEqual([]);
  });

  test('is measured within 2% when the first fix at its exit is 200 m off', () => {
    const drive = createDrive({ speedKmh: 80 });
    drive.mapFix = (fix) => {
      if (fix.timestampMs === 110_000)
        return { ...fix, ...addOffset(fix, { eastM: 0, northM: 200 }), speedMps: 0 };
      return fix.timestampMs > 20_000 && fix.timestampMs < 110_000 ? null : fix;
    };
    expect(Math.abs(drive.advance(130_001).finish().distanceErrorFraction)).toBeLessThan(0.02);
  });
});

test.each([
  [3000, true],
  [3100, false],
])('%d ms after the last fix, hasFix is %j', (ageMs, expected) => {
  const { estimator } = createDrive().advance(1);
  expect(estimator.getState(ageMs).hasFix).toBe(expected);
  expect(estimator.getPosition(ageMs) !== null).toBe(expected);
});

test('a queue that only creeps is counted', () => {
  const drive = createDrive({ speedKmh: 3 })
    .advance(10 * MINUTE_MS + 1)
    .finish();
  expect(Math.abs(drive.distanceErrorFraction)).toBeLessThan(0.03);
});

test('fixes that come only every 10 s still give a route and a distance', () => {
  const drive = createDrive();
  drive.mapFix = (fix) => (fix.timestampMs % 10_000 === 0 ? fix : null);
  expect(Math.abs(drive.advance(2 * MINUTE_MS + 1).finish().distanceErrorFraction)).toBeLessThan(0.01);
});
