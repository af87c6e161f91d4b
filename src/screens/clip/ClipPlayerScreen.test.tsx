import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import type { TripSeed } from '../../../dev/trips/seedTrip';
import type { VideoPlayerProps } from '../../devices/NativeViews';
import { getClipVideoPath } from '../../storage/storageLayout';
import type { TestOptions } from '../../testing/createTestServices';
import { renderTrip } from '../trips/testing/renderTrip';
import { ClipPlayerScreen } from './ClipPlayerScreen';

const CLIP_ID = 'trip-clip-0';
const VIDEO_PATH = getClipVideoPath(CLIP_ID);

type ClipOverrides = Partial<NonNullable<TripSeed['clips']>[number]>;

async function renderPlayer(clip: ClipOverrides = {}, trip: TripSeed = {}, arrange?: TestOptions['arrange']) {
  const seek = jest.fn();
  function VideoPlayer({ ref, ...props }: VideoPlayerProps) {
    useImperativeHandle(ref, () => ({ seek }));
    return <View testID="video-player" {...props} />;
  }
  const devices = createFakeAppDevices();
  devices.views = { ...devices.views, VideoPlayer };
  const seed = { ...trip, clips: [{ at: 0.5, ...clip }] };
  return { ...(await renderTrip(<ClipPlayerScreen clipId={CLIP_ID} />, seed, { devices, arrange })), seek };
}

const getVideo = () => screen.getByTestId('video-player').props as VideoPlayerProps;
const getSlider = () => screen.getByLabelText('Playback position');
const playTo = (filePositionMs: number) => act(() => getVideo().onProgress(filePositionMs));
const press = (label: string) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const getMarkerPosition = () => {
  const { left, top } = StyleSheet.flatten(screen.getByTestId('map-pin-vehicle').props.style);
  return { left, top };
};

describe('playback', () => {
  test('acceptance check 9: a saved clip plays silently while the map marker moves', async () => {
    await renderPlayer();
    expect(getVideo()).toMatchObject({ filePath: VIDEO_PATH, isPlaying: true });
    expect(screen.getByText('No audio')).toBeTruthy();
    const startPosition = getMarkerPosition();
    playTo(8000);
    expect(getMarkerPosition()).not.toEqual(startPosition);
  });

  test('the readouts follow the video', async () => {
    await renderPlayer({ cause: 'impact' });
    playTo(10_000);
    expect(screen.getByLabelText('of 0:20, 0:10')).toBeTruthy();
    expect(screen.getByLabelText('Force, 3.20 g')).toBeTruthy();
  });

  test('Pause stops the video', async () => {
    await renderPlayer();
    await press('Pause');
    expect(getVideo().isPlaying).toBe(false);
  });

  test('the video stops in the background', async () => {
    const { devices } = await renderPlayer();
    act(() => devices.status.isInForeground.set(false));
    expect(getVideo().isPlaying).toBe(false);
  });

  test('after the end, it plays again from the start', async () => {
    const { seek } = await renderPlayer();
    act(() => getVideo().onEnd());
    await press('Play again');
    expect(seek).toHaveBeenLastCalledWith(0);
    expect(getVideo().isPlaying).toBe(true);
  });

  test('enlarging the video shows the whole picture', async () => {
    await renderPlayer();
    expect(getVideo().contentFit).toBe('cover');
    await press('Enlarge video');
    expect(getVideo().contentFit).toBe('contain');
  });

  test('enlarging the video keeps the playhead', async () => {
    await renderPlayer();
    playTo(8000);
    await press('Enlarge video');
    expect(getSlider()).toHaveAccessibilityValue({ now: 8 });
  });
});

describe('scrubbing', () => {
  const touch = (name: string, x: number) =>
    fireEvent(getSlider(), name, { nativeEvent: { pageX: x, locationX: x } });

  test('dragging past the end seeks to the end', async () => {
    const { seek } = await renderPlayer();
    touch('responderGrant', 50);
    touch('responderMove', 5000);
    expect(seek).toHaveBeenLastCalledWith(20_000);
  });

  test('the video pauses for the length of a drag', async () => {
    await renderPlayer();
    touch('responderGrant', 50);
    expect(getVideo().isPlaying).toBe(false);
    touch('responderRelease', 50);
    expect(getVideo().isPlaying).toBe(true);
  });

  test.each([
    ['increment', 6000],
    ['decrement', 4000],
  ])('a screen reader’s %s moves from 5 s to %i ms', async (actionName, expectedMs) => {
    const { seek } = await renderPlayer();
    playTo(5000);
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(seek).toHaveBeenLastCalledWith(expectedMs);
  });
});

describe('a clip inside a longer file', () => {
  test('starts at its offset', async () => {
    const { seek } = await renderPlayer({ fileOffsetMs: 45_000 });
    expect(seek).toHaveBeenCalledWith(45_000);
  });

  test('counts its time from the offset', async () => {
    await renderPlayer({ fileOffsetMs: 45_000 });
    playTo(48_000);
    expect(getSlider()).toHaveAccessibilityValue({ now: 3 });
  });

  test('stops at its own end', async () => {
    await renderPlayer({ fileOffsetMs: 45_000 });
    playTo(65_000);
    expect(getVideo().isPlaying).toBe(false);
  });
});

describe('states', () => {
  test('a partial clip plays, with a label', async () => {
    await renderPlayer({ state: 'partial' });
    expect(screen.getByText('Partly recorded')).toBeTruthy();
    expect(getVideo().isPlaying).toBe(true);
  });

  test('a failed clip shows its trace at the trigger', async () => {
    await renderPlayer({ state: 'failed', cause: 'impact' });
    expect(screen.getByText('No video was saved')).toBeTruthy();
    expect(screen.getByLabelText('Force, 3.20 g')).toBeTruthy();
  });

  test('a clip that is being saved plays once it is saved', async () => {
    const { storage } = await renderPlayer({ state: 'saving' });
    expect(screen.getByText('Saving this clip…')).toBeTruthy();
    act(() => storage.clips.save({ ...storage.clips.get(CLIP_ID)!, state: 'saved' }));
    expect(getVideo().isPlaying).toBe(true);
  });

  test('a missing file is reported and cannot be exported', async () => {
    await renderPlayer({}, {}, ({ devices }) => devices.files.delete(VIDEO_PATH));
    expect(screen.getByText('The video file is missing')).toBeTruthy();
    expect(screen.getByLabelText('Export')).toBeDisabled();
  });

  test('a video that cannot be played can still be exported', async () => {
    await renderPlayer();
    act(() => getVideo().onError(new Error('The codec is unsupported.')));
    expect(screen.getByText('This video cannot be played')).toBeTruthy();
    expect(screen.getByLabelText('Export')).toBeEnabled();
  });

  test('a clip without a fix has neither a map nor a speed', async () => {
    await renderPlayer({}, { hasFix: false });
    expect(screen.getByText('No location recorded')).toBeTruthy();
    expect(screen.getByLabelText('Speed approx., -- km/h')).toBeTruthy();
  });
});

describe('actions', () => {
  test('Export saves the video to the photo library', async () => {
    const { devices } = await renderPlayer();
    await press('Export');
    expect(devices.externalApps.savedVideoPaths).toEqual([VIDEO_PATH]);
    expect(screen.getByText('Saved to your photo library.')).toBeTruthy();
  });

  test('a refused photo permission leads to the settings', async () => {
    const { devices } = await renderPlayer();
    devices.externalApps.isPhotoLibraryPermitted = false;
    await press('Export');
    await press('Open settings');
    expect(devices.permissions.openedSettingsPages).toEqual(['app']);
  });

  test('a failed export is reported', async () => {
    const { devices } = await renderPlayer();
    devices.externalApps.error = new Error('The disk is full.');
    await press('Export');
    expect(screen.getByText(/could not be exported/)).toBeTruthy();
  });

  test('the video and its details can be shared one after the other', async () => {
    const { devices } = await renderPlayer({ cause: 'impact' });
    for (const label of ['Share', 'Share video', 'Share details as text']) await press(label);
    expect(devices.externalApps.sharedVideoPaths).toEqual([VIDEO_PATH]);
    expect(devices.externalApps.sharedTexts).toEqual([expect.stringContaining('Peak force: 3.20 g')]);
  });

  test('a failure to share is reported', async () => {
    const { devices } = await renderPlayer();
    devices.externalApps.error = new Error('No app is installed.');
    for (const label of ['Share', 'Share video']) await press(label);
    expect(screen.getByText(/No app could take it/)).toBeTruthy();
  });

  test('Delete removes the clip and its file, and keeps the trip', async () => {
    const { devices, storage } = await renderPlayer();
    for (const label of ['Delete clip', 'Delete']) await press(label);
    expect([storage.clips.get(CLIP_ID), devices.files.getSizeBytes(VIDEO_PATH)]).toEqual([null, null]);
    expect(storage.trips.getRecord('trip')).not.toBeNull();
  });
});
