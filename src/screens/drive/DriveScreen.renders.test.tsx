import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { type Phase, SimulatedDrive } from '../../../dev/simulation/SimulatedDrive';
import { renderScreen } from '../../testing/renderScreen';
import { DriveScreen } from './DriveScreen';

/** `act` merges the renders inside it, so each step holds either a tick or the car's samples, never both. */
const STEP_MS = 25;

/** An element gets a new props object exactly when the component that returns it renders. */
const getRenderedProps = () => ({
  screen: screen.getByTestId('drive-background').props,
  speed: screen.getByLabelText(/^Speed/).props,
  distance: screen.getByLabelText(/^Distance/).props,
  cameraView: screen.getByTestId('camera-view').props,
  cameraPreview: screen.getByTestId('camera-preview', { includeHiddenElements: true }).props,
});

/** The Drive screen at rest, after the buffer has filled. */
async function renderProfiledDrive() {
  const onRender = jest.fn();
  const { devices, drive } = await renderScreen(
    <Profiler id="drive" onRender={onRender}>
      <DriveScreen />
    </Profiler>,
    { settings: { calibration: { horizonY: 0.5, bonnetY: 1 } } },
  );
  await act(() => drive.requestStart());
  await act(() => devices.clock.advanceBy(STEP_MS));
  const car = new SimulatedDrive(devices, { motionRateHz: 200 });
  fireEvent(screen.getByTestId('camera-view'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 330 } },
  });
  await act(() => devices.clock.advanceBy(12_000));

  /** Plays one phase, and returns the commit count and the names of the parts that rendered. */
  async function profilePhase(phase: Phase) {
    const before = getRenderedProps();
    onRender.mockClear();
    car.play([phase]);
    for (let elapsedMs = 0; elapsedMs < phase.durationS * 1000; elapsedMs += STEP_MS) {
      await act(() => devices.clock.advanceBy(STEP_MS));
    }
    const after = getRenderedProps();
    const names = Object.keys(before) as (keyof typeof before)[];
    return {
      commitCount: onRender.mock.calls.length,
      renderedParts: names.filter((name) => before[name] !== after[name]),
    };
  }

  return { session: drive.store.getState().session!, profilePhase };
}

test('nothing renders while no readout changes', async () => {
  const { profilePhase } = await renderProfiledDrive();
  expect((await profilePhase({ durationS: 3 })).commitCount).toBe(0);
});

test('a change of speed renders only the speed', async () => {
  const { profilePhase } = await renderProfiledDrive();
  expect((await profilePhase({ durationS: 4, speedKmh: 30 })).renderedParts).toEqual(['speed']);
});

test('a change of distance renders only the distance', async () => {
  const { profilePhase } = await renderProfiledDrive();
  expect((await profilePhase({ durationS: 3, leadDistanceM: 12 })).renderedParts).toEqual(['distance']);
});

test('with every readout changing, it renders 10 times a second', async () => {
  const { session, profilePhase } = await renderProfiledDrive();
  act(() => session.record());
  await profilePhase({ durationS: 3, speedKmh: 15, leadDistanceM: 20 });
  expect((await profilePhase({ durationS: 4, speedKmh: 45, leadDistanceM: 45 })).commitCount).toBe(40);
});

test('the camera view does not render for a warning or a clip', async () => {
  const { session, profilePhase } = await renderProfiledDrive();
  const before = getRenderedProps();
  act(() => session.record());
  await profilePhase({ durationS: 6, speedKmh: 45, leadDistanceM: 8 });

  expect(screen.getByTestId('warning-border')).toBeTruthy();
  expect(getRenderedProps().cameraView).toBe(before.cameraView);
  expect(getRenderedProps().cameraPreview).toBe(before.cameraPreview);
});
