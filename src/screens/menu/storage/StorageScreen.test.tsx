import { act, screen } from '@testing-library/react-native';
import type { Clip } from '../../../storage/recordSchemas';
import type { TestServices } from '../../../testing/createTestServices';
import { freezeAnimations } from '../../../testing/freezeAnimations';
import { renderScreen } from '../../../testing/renderScreen';
import { saveTestClip, saveTestTrip } from '../../../testing/testRecords';
import { press } from '../../../testing/userActions';
import { StorageScreen } from './StorageScreen';

beforeAll(freezeAnimations);

const MS_PER_DAY = 86_400_000;

function renderStorage(arrange: (services: TestServices) => void) {
  return renderScreen(<StorageScreen />, { arrange });
}

function renderWithClips(clips: Partial<Clip>[]) {
  return renderStorage(({ storage }) => {
    saveTestTrip(storage, { id: 'trip' });
    clips.forEach((clip, index) => saveTestClip(storage, { id: `clip${index}`, tripId: 'trip', ...clip }));
  });
}

test('the size of the clips is shown', async () => {
  await renderStorage(({ devices, storage }) => {
    devices.files.writeFile('clips/clip.mp4', new Uint8Array(2_500_000));
    saveTestTrip(storage, { id: 'trip' });
    saveTestClip(storage, { id: 'clip', tripId: 'trip' });
  });
  expect(screen.getByText('1 clip')).toBeOnTheScreen();
  expect(screen.getAllByText('2.5 MB')).toHaveLength(2);
});

test.each([
  [499_999_999, 1],
  [500_000_000, 0],
])('with %d bytes free there are %d low-storage warnings', async (freeBytes, expectedCount) => {
  await renderStorage(({ devices }) => (devices.files.freeBytes = freeBytes));
  expect(screen.queryAllByText(/no new clips can be saved/)).toHaveLength(expectedCount);
});

describe('Export all clips', () => {
  test('is disabled without clips', async () => {
    await renderWithClips([]);
    expect(screen.getByRole('button', { name: 'Export all clips' })).toBeDisabled();
  });

  test('copies saved and partial clips, but not failed ones', async () => {
    const { devices } = await renderWithClips([
      { state: 'saved' },
      { state: 'partial' },
      { state: 'failed' },
    ]);
    await press('Export all clips');
    expect(devices.externalApps.savedVideoPaths).toEqual(['clips/clip0.mp4', 'clips/clip1.mp4']);
    expect(screen.getByText('2 clips saved to your photo library.')).toBeOnTheScreen();
  });

  test('copies a shared file once', async () => {
    const { devices } = await renderWithClips([
      { filePath: 'clips/segment.mp4' },
      { filePath: 'clips/segment.mp4' },
    ]);
    await press('Export all clips');
    expect(devices.externalApps.savedVideoPaths).toEqual(['clips/segment.mp4']);
  });

  test('continues after a clip that fails, and reports it', async () => {
    const { devices } = await renderWithClips([{}, {}]);
    jest
      .spyOn(devices.externalApps, 'saveVideoToPhotoLibrary')
      .mockRejectedValueOnce(new Error('Unreadable'));
    await press('Export all clips');
    expect(devices.externalApps.savedVideoPaths).toEqual(['clips/clip1.mp4']);
    expect(screen.getByRole('alert')).toHaveTextContent(/1 clip could not be exported/);
  });

  test('leads to settings when the photo library is refused', async () => {
    const { devices } = await renderWithClips([{}]);
    devices.externalApps.isPhotoLibraryPermitted = false;
    await press('Export all clips');
    await press('Open settings');
    expect(devices.permissions.openedSettingsPages).toEqual(['app']);
  });

  test('stops after the clip that is being copied', async () => {
    const { devices } = await renderWithClips([{}, {}]);
    const saveVideo = jest
      .spyOn(devices.externalApps, 'saveVideoToPhotoLibrary')
      .mockImplementation(
        () => new Promise((resolve) => devices.clock.setTimer(1_000, () => resolve('saved'))),
      );
    await press('Export all clips');
    await press(/Exporting 1 of 2/);
    await act(() => devices.clock.advanceBy(5_000));
    expect(saveVideo).toHaveBeenCalledTimes(1);
  });
});

describe('Delete old trips', () => {
  async function askToDeleteMonthOldTrips() {
    const services = await renderStorage(({ devices, storage }) => {
      const getStartedAt = (ageDays: number) =>
        new Date(devices.clock.getEpochMs() - ageDays * MS_PER_DAY).toISOString();
      saveTestTrip(storage, { id: 'recent', startedAt: getStartedAt(30) });
      saveTestTrip(storage, { id: 'old', startedAt: getStartedAt(31) });
      saveTestTrip(storage, { id: 'oldWithClip', startedAt: getStartedAt(31) });
      saveTestClip(storage, { id: 'clip', tripId: 'oldWithClip' });
    });
    await press('30 days', 'radio');
    await press(/^Delete old trips/);
    return services;
  }

  function listRemainingIds({ storage }: TestServices) {
    return ['recent', 'old', 'oldWithClip'].filter((id) => storage.trips.getRecord(id));
  }

  test('keeps recent trips and trips with clips', async () => {
    const services = await askToDeleteMonthOldTrips();
    await press('Delete');
    expect(listRemainingIds(services)).toEqual(['recent', 'oldWithClip']);
    expect(screen.getByText('1 trip deleted.')).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    const services = await askToDeleteMonthOldTrips();
    await press('Cancel');
    expect(listRemainingIds(services)).toHaveLength(3);
  });

  test('reports a failure', async () => {
    const { devices } = await askToDeleteMonthOldTrips();
    devices.keyValues.writeError = new Error('EIO');
    await press('Delete');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be deleted/);
  });
});
