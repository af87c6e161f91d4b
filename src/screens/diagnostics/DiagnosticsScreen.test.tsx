import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeAppDevices, type FakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import { loadMp4Source } from '../../../dev/recorder/PacketSource';
import { SimulatedVideoRecorder } from '../../../dev/recorder/SimulatedVideoRecorder';
import { createTestVideo } from '../../../dev/recorder/testing/testVideo';
import { MODEL_INPUT_LENGTH } from '../../analysis/vision/detector/modelShape';
import { renderScreen } from '../../testing/renderScreen';
import { DiagnosticsScreen } from './DiagnosticsScreen';

let devices: FakeAppDevices;

beforeEach(() => {
  devices = createFakeAppDevices();
});

const openScreen = () => renderScreen(<DiagnosticsScreen />, { devices });
const advanceBy = (durationMs: number) => act(() => devices.clock.advanceBy(durationMs));

async function emitMotion(rateHz: number) {
  for (let index = 0; index < rateHz; index++) {
    const accelMps2 = { x: -0.2, y: 9.8, z: 0.4 };
    devices.motion.emit({ timestampMs: (index * 1000) / rateHz, accelMps2, gyroRadps: { x: 0, y: 0, z: 0 } });
  }
  await advanceBy(1_000);
}

async function recordTestClip() {
  const source = await loadMp4Source(createTestVideo({ durationS: 10, keyFrameIntervalS: 0.5 }));
  devices.camera.createRecorder = () => new SimulatedVideoRecorder({ ...devices, source });
  await openScreen();
  fireEvent.press(screen.getByText('Test clip'));
  await advanceBy(8_000);
}

test('shows the camera’s frame size and field of view', async () => {
  await openScreen();
  expect(screen.getByText('1080 × 1920')).toBeTruthy();
  expect(screen.getByText('65.9°')).toBeTruthy();
});

test('shows the detector’s input, delegate and inference time', async () => {
  await openScreen();
  const modelInput = new Float32Array(MODEL_INPUT_LENGTH);
  act(() => devices.diagnostics.detectorReports.emit({ delegateName: 'CPU', inferenceMs: 12.3, modelInput }));
  expect(screen.getByTestId('detector-input')).toBeTruthy();
  expect(screen.getByText('CPU')).toBeTruthy();
  expect(screen.getByText('12 ms')).toBeTruthy();
});

test('shows the accelerometer’s rate and reading', async () => {
  await openScreen();
  await emitMotion(100);
  expect(screen.getByText('100 Hz')).toBeTruthy();
  expect(screen.getByText('−0.2, +9.8, +0.4')).toBeTruthy();
});

test.each([
  [49, 2],
  [50, 1],
])('at %i Hz without GPS, %i readings need attention', async (rateHz, flaggedCount) => {
  await openScreen();
  await emitMotion(rateHz);
  expect(screen.getAllByLabelText('Needs attention')).toHaveLength(flaggedCount);
});

test('a sensor that stops loses its rate', async () => {
  await openScreen();
  await emitMotion(100);
  await advanceBy(5_000);
  expect(screen.queryByText('100 Hz')).toBeNull();
});

test('says when no Japanese voice is installed', async () => {
  devices.diagnostics.voiceNames.ja = [];
  await openScreen();
  expect(screen.getByText('None installed')).toBeTruthy();
});

test('lists device errors', async () => {
  devices.diagnostics.recentErrors = ['Focus: cancelled'];
  await openScreen();
  expect(screen.getByText('Focus: cancelled')).toBeTruthy();
});

test('offers the settings when the camera is not allowed', async () => {
  devices.permissions.states.camera = 'denied';
  await openScreen();
  fireEvent.press(screen.getByText('Open settings'));
  expect(devices.permissions.openedSettingsPages).toEqual(['app']);
});

test('says when the camera cannot start', async () => {
  devices.camera.openError = new Error('In use');
  await openScreen();
  await advanceBy(1_000);
  expect(screen.getByText(/could not be started/)).toBeTruthy();
});

test('the test alert speaks the following warning', async () => {
  await openScreen();
  const speak = jest.spyOn(devices.speaker, 'speak');
  fireEvent.press(screen.getByText('Test alert'));
  await advanceBy(2_000);
  expect(speak).toHaveBeenCalledWith('Too close. Keep your distance.', 'en');
});

test('the test clip plays, with its frame rate and the gap between its segments', async () => {
  await recordTestClip();
  expect(screen.getByTestId('video-player')).toBeTruthy();
  expect(screen.getByText('10.0 fps')).toBeTruthy();
  expect(screen.getByText('500 ms')).toBeTruthy();
});

test('closing the test clip deletes its files', async () => {
  await recordTestClip();
  fireEvent.press(screen.getByText('Done'));
  expect(devices.files.getFilePaths()).toEqual([]);
});

test('a test clip without video says that it failed', async () => {
  devices.camera.createRecorder = () => new SimulatedVideoRecorder({ ...devices, source: null });
  await openScreen();
  fireEvent.press(screen.getByText('Test clip'));
  await advanceBy(8_000);
  expect(screen.getByText(/could not be recorded/)).toBeTruthy();
});

test('leaving during a test clip releases the camera, the sensors and the files', async () => {
  await openScreen();
  fireEvent.press(screen.getByText('Test clip'));
  await advanceBy(1_000);
  screen.unmount();
  await devices.clock.advanceBy(5_000);
  expect(devices.camera.isOpen).toBe(false);
  expect(devices.motion.listenerCount).toBe(0);
  expect(devices.files.getFilePaths()).toEqual([]);
});
