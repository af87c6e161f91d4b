import type { MotionSample } from '../../devices/MotionSensor';
import { GRAVITY_MPS2 } from '../units';
import { TestDrive, type TestDriveOptions } from './testing/TestDrive';

const BACKWARD = { x: -1, y: 0, z: 0 };
const UP = { x: 0, y: 0, z: 1 };

function startDrive(options?: TestDriveOptions): TestDrive {
  return new TestDrive({ noiseScale: 0, speedKmh: 40, motionRateHz: 200, ...options }).advance(2000);
}

function addPulse(drive: TestDrive, magnitudeG: number, durationMs: number, direction = BACKWARD): TestDrive {
  drive.vehicle.injectPulse(magnitudeG, durationMs, direction);
  return drive.advance(durationMs);
}

function addFreeFall(drive: TestDrive, durationMs: number): TestDrive {
  return addPulse(drive, -1, durationMs, UP);
}

describe('impact', () => {
  test.each([50, 100, 200])('3 g for 60 ms is one impact at %d Hz', (motionRateHz) => {
    const drive = addPulse(startDrive({ motionRateHz }), 3, 60).advance(5000);
    expect(drive.shocks).toEqual([{ type: 'impact', timestampMs: 2000, magnitude: expect.closeTo(3, 1) }]);
  });

  test.each([
    ['from behind', { x: 1, y: 0, z: 0 }],
    ['from the side', { x: 0, y: 1, z: 0 }],
    ['upward', UP],
    ['downward', { x: 0, y: 0, z: -1 }],
  ])('is found %s in a rotated mount', (_, direction) => {
    const drive = startDrive({ mount: { yawDeg: 25, pitchDeg: -20, rollDeg: 130 } });
    expect(addPulse(drive, 2.6, 60, direction).advance(500).shockTypes).toEqual(['impact']);
  });

  test.each([
    [2.5, 50, ['impact']],
    [2.45, 50, []],
    [2.5, 45, []],
  ])('%d g upward for %d ms gives %j', (magnitudeG, durationMs, expected) => {
    expect(addPulse(startDrive(), magnitudeG, durationMs, UP).advance(500).shockTypes).toEqual(expected);
  });

  test.each([
    [7.8, ['impact']],
    [7.3, []],
  ])('a 30 ms shock of %d g, either side of 8 km/h, gives %j', (magnitudeG, expected) => {
    expect(addPulse(startDrive(), magnitudeG, 30, UP).advance(500).shockTypes).toEqual(expected);
  });

  test('follows the threshold setting', () => {
    expect(addPulse(startDrive({ impactThresholdG: 4 }), 3, 60, UP).advance(500).shocks).toEqual([]);
  });

  test('is found at rest and without a fix', () => {
    const drive = startDrive({ speedKmh: 0, hasFixes: false });
    expect(addPulse(drive, 3, 60).advance(500).shockTypes).toEqual(['impact']);
  });

  test('is found on a phone that lies flat', () => {
    const drive = startDrive({ mount: { yawDeg: 0, pitchDeg: -90, rollDeg: 0 } });
    expect(addPulse(drive, 3, 60).advance(500).shockTypes).toEqual(['impact']);
  });

  test('is reported as soon as its peak has passed', () => {
    expect(addPulse(startDrive(), 3, 60).advance(10).shockTypes).toEqual(['impact']);
  });

  test('is reported by finish when the samples end in the middle of it', () => {
    expect(addPulse(startDrive(), 3, 60).finish().shockTypes).toEqual(['impact']);
  });

  test.each([
    [2900, ['impact']],
    [3100, ['impact', 'impact']],
  ])('a second collision after %d ms gives %j', (delayMs, expected) => {
    const drive = addPulse(startDrive(), 3, 60).advance(delayMs - 60);
    expect(addPulse(drive, 3, 60).advance(500).shockTypes).toEqual(expected);
  });

  test('one sample of a 5 Hz sensor is no evidence', () => {
    expect(addPulse(startDrive({ motionRateHz: 5 }), 3, 60).advance(2000).shocks).toEqual([]);
  });

  test('is not also a hard brake', () => {
    expect(addPulse(startDrive(), 10, 400).advance(8000).finish().manoeuvres).toEqual([]);
  });
});

describe('minor impact', () => {
  test.each([
    [1.05, 150, ['minorImpact']],
    [0.95, 150, []],
    [1.5, 60, ['minorImpact']],
    [1.5, 55, []],
  ])('%d g for %d ms gives %j', (magnitudeG, durationMs, expected) => {
    expect(addPulse(startDrive(), magnitudeG, durationMs).advance(500).shockTypes).toEqual(expected);
  });

  test('a vertical bump is none', () => {
    expect(addPulse(startDrive(), 1.8, 100, UP).advance(500).shocks).toEqual([]);
  });

  test('a short jolt during hard braking is none', () => {
    const drive = startDrive({ speedKmh: 80 }).accelerate(-0.6, 1000);
    drive.vehicle.injectPulse(1, 20);
    expect(drive.accelerate(-0.6, 1000).shocks).toEqual([]);
  });

  test('does not hold off an impact that follows it', () => {
    const drive = addPulse(startDrive(), 1.5, 100).advance(1000);
    expect(addPulse(drive, 3, 60).advance(500).shockTypes).toEqual(['minorImpact', 'impact']);
  });
});

describe('dropped phone', () => {
  test.each([
    [210, ['minorImpact']],
    [180, ['impact']],
  ])('a landing after %d ms of free fall gives %j', (fallMs, expected) => {
    const drive = addFreeFall(startDrive(), fallMs);
    expect(addPulse(drive, 15, 55, UP).advance(2000).shockTypes).toEqual(expected);
  });

  test('a fall that a shock caused ends in an impact', () => {
    const drive = addFreeFall(addPulse(startDrive(), 1.5, 20), 400);
    expect(addPulse(drive, 15, 55, UP).advance(2000).shockTypes).toEqual(['impact']);
  });

  test('disturbs the mount', () => {
    expect(addFreeFall(startDrive(), 400).state.isMountDisturbed).toBe(true);
  });
});

describe('peak force', () => {
  test('is the largest force since the previous call, without gravity', () => {
    const { estimator } = addPulse(startDrive(), 0.8, 20, UP).advance(100);
    expect(estimator.takePeakForceG()).toBeCloseTo(0.8, 1);
  });

  test('is null when no sample has arrived since the previous call', () => {
    const { estimator } = startDrive();
    estimator.takePeakForceG();
    expect(estimator.takePeakForceG()).toBeNull();
  });
});

test('a crash on a sensor that saturates at 4 g is one impact', () => {
  const drive = startDrive();
  drive.mapSample = (sample): MotionSample => ({
    ...sample,
    accelMps2: { ...sample.accelMps2, z: Math.min(sample.accelMps2.z, 4 * GRAVITY_MPS2) },
  });
  expect(addPulse(drive, 40, 70).advance(2000).shockTypes).toEqual(['impact']);
});
