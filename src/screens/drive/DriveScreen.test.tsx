import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import { renderDrive } from './testing/renderDrive';

const ACCELERATE_TO_40 = { durationS: 8, speedKmh: 40 };

function layOutCamera() {
  fireEvent(screen.getByTestId('camera-view'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 330 } },
  });
}

test('acceptance check 2: a lead at 8 m at 40 km/h gives a spoken warning and a red border', async () => {
  const { devices, runPhases } = await renderDrive();
  await runPhases(ACCELERATE_TO_40, { durationS: 2, leadDistanceM: 8 });
  expect(screen.getByTestId('warning-border')).toBeTruthy();
  expect(devices.speaker.spokenTexts).toContain('Too close. Keep your distance.');
});

test('the speed reads "--" without a fix', async () => {
  const { car, runPhases } = await renderDrive();
  car.hasFixes = false;
  await runPhases({ durationS: 2 });
  expect(screen.getByLabelText('Speed approx. unknown')).toHaveTextContent(/--/);
});

test.each([
  [18, 'cautionMark'],
  [27, 'accent'],
])('a lead at %i m at 40 km/h has a %s marker', async (leadDistanceM, color) => {
  const { runPhases } = await renderDrive();
  layOutCamera();
  await runPhases(ACCELERATE_TO_40, { durationS: 3, leadDistanceM });
  expect(screen.getByTestId(`lead-marker-${color}`)).toBeTruthy();
});

test('the camera preview does not render again while the readouts change', async () => {
  const devices = createFakeAppDevices();
  const CameraPreview = jest.fn(() => null);
  devices.views = { ...devices.views, CameraPreview };
  const { runPhases } = await renderDrive({ devices });
  layOutCamera();
  await runPhases(ACCELERATE_TO_40);
  await runPhases({ durationS: 2, leadDistanceM: 8 });
  expect(CameraPreview).toHaveBeenCalledTimes(1);
});

test('Record covers a quarter of the screen height', async () => {
  await renderDrive();
  expect(screen.getByRole('button', { name: 'Record' })).toHaveStyle({
    height: Math.ceil(Dimensions.get('window').height / 4),
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with tapToRecord %s a tap outside the controls starts %i clips', async (tapToRecord, expectedCount) => {
  const { storage, runPhases } = await renderDrive({ settings: { tapToRecord } });
  await runPhases({ durationS: 2 });
  fireEvent.press(screen.getByTestId('drive-background'));
  expect(storage.clips.listAll()).toHaveLength(expectedCount);
});

test('a short press does not stop the drive', async () => {
  const { drive } = await renderDrive();
  fireEvent.press(screen.getByRole('button', { name: 'Stop drive' }));
  expect(drive.store.getState().session?.store.getState().phase).toBe('running');
});

test.each(['longPress', 'accessibilityAction', 'accessibilityTap'])(
  'a %s on Stop drive opens the summary',
  async (eventName) => {
    const { devices, navigation } = await renderDrive();
    fireEvent(screen.getByRole('button', { name: 'Stop drive' }), eventName);
    await act(() => devices.clock.advanceBy(2000));
    expect(navigation.getState().stack).toMatchObject([{ name: 'tripSummary' }]);
  },
);
