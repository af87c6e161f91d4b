import type { Mount } from '../../../dev/simulation/vehicle/rotateToPhoneAxes';
import { RADIANS_PER_DEGREE } from '../units';
import { TestDrive, type TestDriveOptions } from './testing/TestDrive';
import { addScaled } from './vectors';

const SAMPLE_INTERVAL_MS = 10;
/** The phone axis about which each angle of an upright mount turns. */
const ROTATION_AXES = {
  pitchDeg: { x: 1, y: 0, z: 0 },
  yawDeg: { x: 0, y: 1, z: 0 },
  rollDeg: { x: 0, y: 0, z: 1 },
};

function startCruise(options?: TestDriveOptions): TestDrive {
  return new TestDrive({ speedKmh: 50, ...options }).advance(15_000);
}

function rotatePhone(drive: TestDrive, angle: keyof Mount, changeDeg: number, durationMs: number): TestDrive {
  const rateRadps = (changeDeg * RADIANS_PER_DEGREE * 1000) / durationMs;
  drive.mapSample = (sample) => ({
    ...sample,
    gyroRadps: sample.gyroRadps && addScaled(sample.gyroRadps, ROTATION_AXES[angle], rateRadps),
  });
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    const { mount } = drive.vehicle;
    drive.vehicle.mount = { ...mount, [angle]: mount[angle] + (changeDeg * SAMPLE_INTERVAL_MS) / durationMs };
    drive.advance(SAMPLE_INTERVAL_MS);
  }
  drive.mapSample = (sample) => sample;
  return drive;
}

test.each([
  ['pitchDeg', -20],
  ['rollDeg', 90],
  ['yawDeg', 25],
] as const)('a quick change of %s by %d disturbs the mount at once', (angle, changeDeg) => {
  expect(rotatePhone(startCruise(), angle, changeDeg, 400).advance(300).state.isMountDisturbed).toBe(true);
});

test('without a gyroscope a tilt is noticed within 2 s', () => {
  const drive = rotatePhone(startCruise({ hasGyroscope: false }), 'pitchDeg', -28, 300);
  expect(drive.advance(1700).state.isMountDisturbed).toBe(true);
});

test('a mount that sags slowly is noticed', () => {
  expect(rotatePhone(startCruise().advance(60_000), 'pitchDeg', -28, 10_000).state.isMountDisturbed).toBe(
    true,
  );
});

test.each([true, false])('a slip is no manoeuvre and no shock (gyroscope: %j)', (hasGyroscope) => {
  const drive = rotatePhone(startCruise({ hasGyroscope }), 'pitchDeg', -50, 300).advance(20_000).finish();
  expect([...drive.manoeuvres, ...drive.shocks]).toEqual([]);
});

test.each([
  [-28, false],
  [-34, true],
])('6 s after a slip to %d degrees, isMountDisturbed is %j', (pitchDeg, expected) => {
  expect(rotatePhone(startCruise(), 'pitchDeg', pitchDeg, 300).advance(6000).state.isMountDisturbed).toBe(
    expected,
  );
});

test('no manoeuvre counts while the phone points at the floor', () => {
  const drive = rotatePhone(startCruise(), 'pitchDeg', -60, 300).advance(5000);
  expect(drive.accelerate(-0.6, 1500).finish().manoeuvres).toEqual([]);
});

test('manoeuvres count again in the new position', () => {
  const drive = rotatePhone(startCruise(), 'rollDeg', 90, 500).advance(15_000);
  expect(drive.accelerate(-0.5, 1500).finish().manoeuvreTypes).toEqual(['hardBrake']);
});

test('a brake that ended before the slip still counts', () => {
  const drive = startCruise().accelerate(-0.5, 1000).advance(1500);
  expect(rotatePhone(drive, 'pitchDeg', -50, 300).finish().manoeuvreTypes).toEqual(['hardBrake']);
});

test('the speed comes from the receiver while the mount is disturbed', () => {
  const drive = rotatePhone(startCruise(), 'pitchDeg', -60, 300).advance(3000);
  expect(Math.abs(drive.speedErrorKmh)).toBeLessThan(1.5);
});

test.each([true, false])('an emergency stop does not disturb the mount (gyroscope: %j)', (hasGyroscope) => {
  const drive = startCruise({ hasGyroscope, speedKmh: 100 }).accelerate(-0.9, 2500);
  expect(drive.state.isMountDisturbed).toBe(false);
});

test('without a gyroscope, a phone that wobbles in a hand is no manoeuvre', () => {
  const drive = startCruise({ hasGyroscope: false });
  for (const pitchDeg of [-70, -80, -60, -85, -65, -75]) {
    drive.vehicle.mount = { yawDeg: 0, pitchDeg, rollDeg: 0 };
    drive.advance(800);
  }
  expect(drive.finish().manoeuvres).toEqual([]);
});
