import type { EgoState } from '../motion/EgoState';
import { KMH_PER_MPS } from '../units';
import { SpeedLock } from './SpeedLock';

const NO_FIX: EgoState = {
  speedMps: null,
  hasFix: false,
  isStationary: false,
  longitudinalAccelMps2: null,
  yawRateRadps: null,
  upDirection: null,
  isMountDisturbed: false,
};
const INERTIAL_REST: EgoState = { ...NO_FIX, speedMps: 0, isStationary: true };

function createState(speedKmh: number): EgoState {
  return { ...NO_FIX, hasFix: true, speedMps: speedKmh / KMH_PER_MPS, isStationary: speedKmh === 0 };
}

function createLock(mode: 'drive' | 'idle', speedKmh: number): SpeedLock {
  const lock = new SpeedLock(mode);
  lock.update(createState(speedKmh), 0);
  return lock;
}

describe.each(['drive', 'idle'] as const)('in %s mode', (mode) => {
  test.each([
    [5, false],
    [5.1, true],
  ])('reaching %d km/h gives %j', (speedKmh, expected) => {
    expect(createLock(mode, 0).update(createState(speedKmh), 1000)).toBe(expected);
  });

  test.each([
    [4.1, true],
    [4, false],
  ])('slowing to %d km/h gives %j', (speedKmh, expected) => {
    expect(createLock(mode, 40).update(createState(speedKmh), 1000)).toBe(expected);
  });
});

describe('in a drive without a fix', () => {
  test('the controls start locked', () => {
    expect(new SpeedLock('drive').update(NO_FIX, 0)).toBe(true);
  });

  test('time alone does not release them', () => {
    expect(createLock('drive', 40).update(NO_FIX, 600_000)).toBe(true);
  });

  test.each([
    [4999, true],
    [5000, false],
  ])('%d ms of inertial rest gives %j', (restMs, expected) => {
    const lock = createLock('drive', 40);
    lock.update(INERTIAL_REST, 10_000);
    expect(lock.update(INERTIAL_REST, 10_000 + restMs)).toBe(expected);
  });

  test('a car that was already at rest stays unlocked', () => {
    expect(createLock('drive', 0).update(INERTIAL_REST, 4000)).toBe(false);
  });

  test('pulling away locks them again', () => {
    expect(createLock('drive', 0).update({ ...NO_FIX, speedMps: 0.4 }, 4000)).toBe(true);
  });
});

describe('outside a drive without a fix', () => {
  test('the controls start unlocked', () => {
    expect(new SpeedLock('idle').update(NO_FIX, 0)).toBe(false);
  });

  test.each([
    [29_999, true],
    [30_000, false],
  ])('%d ms after the last fix gives %j', (ageMs, expected) => {
    expect(createLock('idle', 40).update(NO_FIX, ageMs)).toBe(expected);
  });
});
