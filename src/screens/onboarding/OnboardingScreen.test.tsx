import { screen } from '@testing-library/react-native';
import { createFakeAppDevices, type FakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import { renderApp } from '../../testing/renderApp';
import { press, visitSystemSettings } from '../../testing/userActions';

function launchFreshInstall(configure?: (devices: FakeAppDevices) => void) {
  const devices = createFakeAppDevices();
  devices.permissions.setAllUndetermined();
  configure?.(devices);
  return renderApp({ devices, settings: { safetyAccepted: false } });
}

async function passSteps(permissionCount: number) {
  await press('I understand');
  for (let index = 0; index < permissionCount; index += 1) await press('Continue');
}

test('no permission is requested before the safety notice is accepted', async () => {
  const { devices } = await launchFreshInstall();
  expect(screen.getByText('Before you drive')).toBeOnTheScreen();
  expect(devices.permissions.requestedNames).toEqual([]);
});

test.each([
  /does not prevent accidents/,
  /Never operate or watch/,
  /airbags/,
  /shape and colour/,
  /approximate/,
  /silent/,
  /long continuous recording/,
  /impact may not be recorded/,
  /phone call/,
  /navigation included/,
  /needs a phone with GPS/,
  /Without a fix/,
  /shut down/,
  /screen dim/,
  /close other apps/,
  /not an official rating/,
  /not backed up to the cloud/,
])('the safety notice says %s', async (warning) => {
  await launchFreshInstall();
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('accepting the notice is saved', async () => {
  const { storage } = await launchFreshInstall();
  await press('I understand');
  expect(storage.settings.getState().safetyAccepted).toBe(true);
});

test('a failed save keeps the notice and says why', async () => {
  const { devices } = await launchFreshInstall();
  devices.keyValues.writeError = new Error('ENOSPC');
  await press('I understand');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('location, camera and motion are requested in turn and lead to Home', async () => {
  const { devices } = await launchFreshInstall();
  await passSteps(3);
  expect(devices.permissions.requestedNames).toEqual(['location', 'camera', 'motion']);
  expect(screen.getByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
});

test('Home follows the position as soon as the first launch is over', async () => {
  await launchFreshInstall();
  await passSteps(3);
  expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
});

test('refused location is explained, and Not now continues with the camera', async () => {
  await launchFreshInstall(({ permissions }) => (permissions.answers.location = 'denied'));
  await passSteps(1);
  expect(screen.getByText('Location is needed to drive')).toBeOnTheScreen();
  await press('Not now');
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('allowing the camera in the system settings continues with motion', async () => {
  const { devices } = await launchFreshInstall(({ permissions }) => (permissions.answers.camera = 'denied'));
  await passSteps(2);
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await visitSystemSettings(devices, () => (devices.permissions.states.camera = 'granted'));
  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

test('refused motion access blocks nothing', async () => {
  await launchFreshInstall(({ permissions }) => (permissions.answers.motion = 'denied'));
  await passSteps(3);
  expect(screen.getByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
});

test('a prompt that fails can be skipped', async () => {
  await launchFreshInstall(({ permissions }) =>
    jest.spyOn(permissions, 'request').mockRejectedValue(new Error('No activity')),
  );
  await passSteps(1);
  await press('Skip');
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});
