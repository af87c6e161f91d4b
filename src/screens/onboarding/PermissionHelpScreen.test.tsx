import { act, screen } from '@testing-library/react-native';
import type { FakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import { freezeAnimations } from '../../testing/freezeAnimations';
import { renderApp } from '../../testing/renderApp';
import { press, visitSystemSettings } from '../../testing/userActions';

beforeAll(freezeAnimations);

const refuseLocation = (devices: FakeAppDevices) => (devices.permissions.states.location = 'denied');
const allowApproximateOnly = (devices: FakeAppDevices) =>
  (devices.permissions.states.location = 'approximate');
const switchLocationOff = (devices: FakeAppDevices) => (devices.location.serviceState = 'off');
const removeGps = (devices: FakeAppDevices) => (devices.location.serviceState = 'noGpsHardware');

async function pressStartDrive(configure: (devices: FakeAppDevices) => void) {
  const services = await renderApp({ arrange: ({ devices }) => configure(devices) });
  await press('Start drive');
  return services;
}

test.each([
  ['Location is needed to drive', refuseLocation],
  ['Precise location is needed', allowApproximateOnly],
  ['Location is switched off', switchLocationOff],
  ['This device has no GPS', removeGps],
])('Start drive explains "%s" and creates no trip', async (title, configure) => {
  const { storage } = await pressStartDrive(configure);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(storage.getUsage().tripCount).toBe(0);
});

test.each([
  ['app', refuseLocation],
  ['locationServices', switchLocationOff],
])('Open settings opens the %s page that fixes the problem', async (page, configure) => {
  const { devices } = await pressStartDrive(configure);
  await press('Open settings');
  expect(devices.permissions.openedSettingsPages).toEqual([page]);
});

test('a device without GPS is not sent to settings', async () => {
  await pressStartDrive(removeGps);
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('settings that cannot be opened are reported', async () => {
  const { devices } = await pressStartDrive(refuseLocation);
  jest.spyOn(devices.permissions, 'openSettings').mockRejectedValue(new Error('No activity'));
  await press('Open settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
});

test('the explanation closes when location is allowed in settings', async () => {
  const { devices, navigation } = await pressStartDrive(refuseLocation);
  await visitSystemSettings(devices, () => (devices.permissions.states.location = 'granted'));
  expect(navigation.getState().stack).toEqual([]);
});

test('the explanation changes when settings leave another problem', async () => {
  const { devices } = await pressStartDrive(refuseLocation);
  await visitSystemSettings(devices, () => allowApproximateOnly(devices));
  expect(screen.getByText('Precise location is needed')).toBeOnTheScreen();
});

test('the explanation closes when location is switched on without leaving the app', async () => {
  const { devices, navigation } = await pressStartDrive(switchLocationOff);
  devices.location.serviceState = 'on';
  await act(() => devices.clock.advanceBy(2_000));
  expect(navigation.getState().stack).toEqual([]);
});
