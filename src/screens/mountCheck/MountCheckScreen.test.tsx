import { act, fireEvent, screen } from '@testing-library/react-native';
import { SimulatedDrive } from '../../../dev/simulation/SimulatedDrive';
import type { TestOptions } from '../../testing/createTestServices';
import { renderApp } from '../../testing/renderApp';
import { press } from '../../testing/userActions';

/** In this view the portrait frame is 640 dp high. */
const VIEW = { width: 360, height: 400 };

async function openMountCheck(options?: TestOptions) {
  const services = await renderApp(options);
  await act(() => services.drive.requestStart());
  fireEvent(screen.getByTestId('camera-view'), 'layout', { nativeEvent: { layout: VIEW } });
  return services;
}

function dragLine(name: string, distanceDp: number) {
  const line = screen.getByRole('adjustable', { name });
  fireEvent(line, 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(line, 'responderMove', { nativeEvent: { pageY: 300 + distanceDp } });
}

test('Done saves the dragged horizon as a fraction of the frame height', async () => {
  const { storage } = await openMountCheck();
  dragLine('Horizon', 64);
  await press('Done');
  expect(storage.settings.getState().calibration).toEqual({ horizonY: 0.6, bonnetY: 1 });
});

test('the bonnet stays below the horizon', async () => {
  const { storage } = await openMountCheck();
  dragLine('Bonnet not in view', -1000);
  await press('Done');
  const { horizonY, bonnetY } = storage.settings.getState().calibration!;
  expect(bonnetY).toBeGreaterThan(horizonY);
});

test('the horizon starts where gravity puts it', async () => {
  const { devices, storage } = await openMountCheck();
  const up = { x: 0, y: 9.8 * Math.cos(Math.PI / 36), z: -9.8 * Math.sin(Math.PI / 36) };
  await act(async () => {
    for (const timestampMs of [0, 500]) devices.motion.emit({ timestampMs, accelMps2: up, gyroRadps: null });
  });
  await press('Done');
  expect(storage.settings.getState().calibration?.horizonY).toBeCloseTo(0.567, 3);
});

test('Skip starts the drive and leaves the mount uncalibrated', async () => {
  const { storage, navigation } = await openMountCheck();
  await press('Skip');
  expect(navigation.getState().stack).toEqual([{ name: 'drive' }]);
  expect(storage.settings.getState().calibration).toBeNull();
});

test('the camera passes to the drive without an interruption', async () => {
  const { devices, drive } = await openMountCheck();
  new SimulatedDrive(devices);
  await press('Done');
  await act(() => devices.clock.advanceBy(200));
  expect(drive.store.getState().session?.store.getState().cameraGeometry).not.toBeNull();
});

test('a camera that fails to start can be retried', async () => {
  const { devices } = await openMountCheck({
    arrange: ({ devices }) => (devices.camera.openError = new Error('In use.')),
  });
  devices.camera.openError = null;
  await press('Try again');
  expect(devices.camera.isOpen).toBe(true);
});

test('a failed save is shown and does not start the drive', async () => {
  const { devices, drive } = await openMountCheck();
  devices.keyValues.writeError = new Error('No space left on the device.');
  await press('Done');
  expect(screen.getByText(/could not be saved/)).toBeTruthy();
  expect(drive.store.getState().session).toBeNull();
});
