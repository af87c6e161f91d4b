import type { LocationFix } from '../../devices/LocationProvider';
import { PLATFORMS, type PlatformName } from '../testing/Hardware';
import { startPhone } from '../testing/startPhone';

function subscribe(platform: PlatformName) {
  const started = startPhone(platform, ({ hardware }) => hardware.drive.stop());
  const { phone, devices } = started;
  const fixes: LocationFix[] = [];
  const unsubscribe = devices.location.subscribe((fix) => fixes.push(fix));
  const emit = (ageMs: number, fields: Partial<LocationFix> = {}) => {
    const timestampMs = devices.clock.getTimestampMs() - ageMs;
    const fix = { timestampMs, lat: 35, lon: 137, speedMps: 11, headingDeg: 90, accuracyM: 5, ...fields };
    phone.hardware.location.emit(fix);
    return fix;
  };
  return { ...started, fixes, unsubscribe, emit };
}

test.each(PLATFORMS)('on %s a fix arrives with its values and measurement time', (platform) => {
  const { fixes, emit } = subscribe(platform);
  const fix = emit(200);
  expect(fixes).toEqual([fix]);
});

test('a cached first fix keeps its age', () => {
  const { fixes, emit } = subscribe('ios');
  const fix = emit(60_000);
  expect(fixes[0]?.timestampMs).toBe(fix.timestampMs);
});

test.each([120_000, -120_000])('live fixes stay fresh when the wall clock is %i ms off', async (errorMs) => {
  const { phone, devices, fixes, emit, advanceBy } = subscribe('android');
  phone.sensors.wallClockErrorMs = errorMs;
  emit(0);
  await advanceBy(1_000);
  emit(0);
  const ageMs = devices.clock.getTimestampMs() - fixes[1]!.timestampMs;
  expect(ageMs).toBe(errorMs > 0 ? 1_000 : 0);
});

test.each([
  ['ios', null],
  ['android', 0],
] as const)('on %s an unknown heading is null and an unknown speed is %s', (platform, speedMps) => {
  const { fixes, emit } = subscribe(platform);
  emit(0, { speedMps: null, headingDeg: null });
  expect(fixes[0]).toMatchObject({ speedMps, headingDeg: null });
});

test('an invalid iOS fix has no accuracy', () => {
  const { fixes, emit } = subscribe('ios');
  emit(0, { accuracyM: -1 });
  expect(fixes[0]?.accuracyM).toBe(Infinity);
});

test('unsubscribing before the watch has started delivers nothing and ends it', async () => {
  const { phone, fixes, unsubscribe, emit, advanceBy } = subscribe('android');
  unsubscribe();
  emit(0);
  await advanceBy(0);
  expect(fixes).toEqual([]);
  expect(phone.hardware.location.listenerCount).toBe(0);
});

test('a watch that cannot start is logged', async () => {
  const { phone, devices, advanceBy } = startPhone('android');
  phone.sensors.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
  devices.location.subscribe(jest.fn());
  await advanceBy(0);
  expect(devices.diagnostics.getRecentErrors()).toEqual(['Location: Not authorized']);
});

test.each([
  ['on', true, true],
  ['off', true, false],
  ['noGpsHardware', false, true],
])('the service state is %s with GPS %s and the switch %s', async (state, hasGps, isSwitchedOn) => {
  const { phone, devices } = startPhone('android');
  phone.system.deviceStatus.hasGps.mockReturnValue(hasGps);
  phone.sensors.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);
  expect(await devices.location.getServiceState()).toBe(state);
});
