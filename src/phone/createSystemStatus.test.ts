import { startPhone } from './testing/startPhone';

test.each([
  ['android', ['nominal', 'nominal', 'fair', 'serious', 'critical', 'critical', 'critical']],
  ['ios', ['nominal', 'fair', 'serious', 'critical']],
] as const)('the thermal levels of %s are %j', (platform, expectedStates) => {
  const { phone, devices } = startPhone(platform);
  const states = expectedStates.map((_, level) => {
    phone.system.thermalLevel = level;
    return devices.status.thermalState.get();
  });
  expect(states).toEqual(expectedStates);
});

test('a call is reported once, within half a second', async () => {
  const { phone, devices, advanceBy } = startPhone('android');
  const listener = jest.fn();
  devices.status.isInCall.subscribe(listener);
  phone.system.isInCall = true;
  await advanceBy(500);
  expect(listener.mock.calls).toEqual([[true]]);
  await advanceBy(2_000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a call that sends the app to the background is reported without a timer', () => {
  const { phone, devices } = startPhone('android');
  const listener = jest.fn();
  devices.status.isInCall.subscribe(listener);
  phone.system.isInCall = true;
  phone.system.setAppState('background');
  expect(listener).toHaveBeenCalledWith(true);
});

test('unsubscribing stops the polling', () => {
  const { devices } = startPhone('android', ({ hardware }) => hardware.drive.stop());
  devices.status.thermalState.subscribe(jest.fn())();
  expect(jest.getTimerCount()).toBe(0);
});

test('the app leaves the foreground in the background, not when it is inactive', () => {
  const { phone, devices } = startPhone('ios');
  const listener = jest.fn();
  devices.status.isInForeground.subscribe(listener);
  for (const state of ['inactive', 'active', 'inactive', 'background'] as const)
    phone.system.setAppState(state);
  expect(listener.mock.calls).toEqual([[false]]);
});

test('a launch without a network is offline until one appears', async () => {
  const { phone, devices, advanceBy } = startPhone('android', ({ system }) => {
    system.network = { isInternetReachable: false };
  });
  await advanceBy(0);
  expect(devices.status.isOnline.get()).toBe(false);
  phone.system.networkChanges.emit({ isInternetReachable: true });
  expect(devices.status.isOnline.get()).toBe(true);
});
