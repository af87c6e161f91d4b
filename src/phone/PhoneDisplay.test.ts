import type { Vector3 } from '../devices/MotionSensor';
import type { PlatformName } from './testing/Hardware';
import { startPhone } from './testing/startPhone';

async function startDimmed(platform: PlatformName, userBrightness = 0.8) {
  const started = startPhone(platform, ({ screen }) => (screen.brightness = userBrightness));
  started.devices.display.setDimmed(true);
  await started.advanceBy(0);
  return started;
}

async function lockToMount(platform: PlatformName, accelMps2: Vector3 | null, canTurn = true) {
  const { phone, devices, advanceBy, waitFor } = startPhone(platform, ({ hardware }) =>
    hardware.drive.stop(),
  );
  phone.screen.canTurn = canTurn;
  const startMs = devices.clock.getTimestampMs();
  const locking = devices.display.lockToPhoneOrientation();
  await advanceBy(0);
  if (accelMps2) phone.hardware.motion.emit({ timestampMs: startMs, accelMps2, gyroRadps: null });
  const orientation = await waitFor(locking);
  return { phone, orientation, durationMs: devices.clock.getTimestampMs() - startMs };
}

test.each([
  [0.8, 0.1],
  [0.05, 0.05],
])('dimming takes a brightness of %d to %d', async (userBrightness, dimmedBrightness) => {
  const { phone } = await startDimmed('ios', userBrightness);
  expect(phone.screen.brightness).toBe(dimmedBrightness);
});

test('iOS gets the user’s brightness back, also after dimming twice', async () => {
  const { phone, devices, advanceBy } = await startDimmed('ios');
  devices.display.setDimmed(true);
  devices.display.setDimmed(false);
  await advanceBy(0);
  expect(phone.screen.brightness).toBe(0.8);
});

test('Android returns to the system’s brightness', async () => {
  const { phone, devices, advanceBy } = await startDimmed('android');
  devices.display.setDimmed(false);
  await advanceBy(0);
  expect(phone.screen.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('brightness is restored as soon as the app becomes inactive', async () => {
  const { phone, advanceBy } = await startDimmed('ios');
  phone.system.setAppState('inactive');
  await advanceBy(0);
  expect(phone.screen.brightness).toBe(0.8);
});

test.each([true, false])('keep-awake ends as last set, to %s', async (isKeptAwake) => {
  const { phone, devices, advanceBy } = startPhone('android');
  devices.display.setKeepAwake(!isKeptAwake);
  devices.display.setKeepAwake(isKeptAwake);
  await advanceBy(0);
  expect(phone.screen.isKeptAwake).toBe(isKeptAwake);
});

test.each([
  ['portrait', 'PORTRAIT_UP'],
  ['any', 'DEFAULT'],
  ['current', 'LANDSCAPE_LEFT'],
] as const)('on a landscape screen the lock %s is %s', async (lock, expectedLock) => {
  const { phone, devices, advanceBy } = startPhone(
    'ios',
    ({ screen }) => (screen.orientation = 'LANDSCAPE_LEFT'),
  );
  devices.display.setOrientationLock(lock);
  await advanceBy(0);
  expect(phone.screen.lock).toBe(expectedLock);
});

test.each([
  ['right edge up', 'ios', { x: 9.8, y: 0, z: 0 }, 'LANDSCAPE_RIGHT', 'landscape'],
  ['left edge up', 'android', { x: -9.8, y: 0, z: 0 }, 'LANDSCAPE_LEFT', 'landscape'],
  ['top edge up', 'ios', { x: 0, y: 9.8, z: 0 }, 'PORTRAIT_UP', 'portrait'],
  ['bottom edge up', 'android', { x: 0, y: -9.8, z: 0 }, 'PORTRAIT_DOWN', 'portrait'],
  ['bottom edge up', 'ios', { x: 0, y: -9.8, z: 0 }, 'PORTRAIT_UP', 'portrait'],
  ['nearly flat', 'android', { x: 4.8, y: 0, z: 8.5 }, 'PORTRAIT_UP', 'portrait'],
  ['without a sensor', 'android', null, 'PORTRAIT_UP', 'portrait'],
] as const)(
  'a phone mounted %s on %s',
  async (_, platform, accelMps2, screenOrientation, expectedOrientation) => {
    const { phone, orientation } = await lockToMount(platform, accelMps2);
    expect([phone.screen.orientation, orientation]).toEqual([screenOrientation, expectedOrientation]);
  },
);

test('a screen that does not turn is reported as it is, within a second', async () => {
  const { orientation, durationMs } = await lockToMount('android', { x: 9.8, y: 0, z: 0 }, false);
  expect(orientation).toBe('portrait');
  expect(durationMs).toBeLessThanOrEqual(1_000);
});
