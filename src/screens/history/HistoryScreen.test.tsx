import { fireEvent, screen } from '@testing-library/react-native';
import { seedTrip, type TripSeed } from '../../../dev/trips/seedTrip';
import { getTripKey } from '../../storage/storageLayout';
import type { TestServices } from '../../testing/createTestServices';
import { renderScreen } from '../../testing/renderScreen';
import { PAGE_SIZE } from './HistoryPager';
import { HistoryScreen } from './HistoryScreen';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

function renderHistory(trips: TripSeed[], arrange?: (services: TestServices) => void) {
  return renderScreen(<HistoryScreen />, {
    arrange(services) {
      trips.forEach((trip, index) =>
        seedTrip(services.storage, services.devices.files, { id: `trip-${index}`, ...trip }),
      );
      arrange?.(services);
    },
  });
}

function requestDeletion() {
  fireEvent(screen.getByLabelText(/5\.0 km/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('without trips, it says "No trips yet"', async () => {
  await renderHistory([]);
  expect(screen.getByText('No trips yet')).toBeTruthy();
});

test('a month shows its trip count and distance', async () => {
  await renderHistory([{ distanceM: 5000 }, { distanceM: 1200 }]);
  expect(screen.getByText('2 trips · 6.2 km')).toBeTruthy();
});

test('a row tells a screen reader its distance, clips and score', async () => {
  await renderHistory([{ clips: [{ at: 0.5 }] }]);
  expect(screen.getByLabelText(/5\.0 km.*1 clip, Score 100 out of 100, Smooth$/)).toBeTruthy();
});

test('a trip under 1 km reads "Too short"', async () => {
  await renderHistory([{ distanceM: 999 }]);
  expect(screen.getByText('Too short')).toBeTruthy();
});

test('a damaged record is listed beside the others', async () => {
  await renderHistory([{}, { distanceM: 1200 }], ({ devices }) =>
    devices.keyValues.set(getTripKey('trip-0'), '{'),
  );
  expect(screen.getByLabelText(/5\.0 km.*Damaged record/)).toBeTruthy();
  expect(screen.getByLabelText(/1\.2 km/)).toBeTruthy();
});

test('the filter leaves the trips with clips', async () => {
  await renderHistory([{}, { distanceM: 1200, clips: [{ at: 0.5 }] }]);
  fireEvent.press(screen.getByText('With clips'));
  expect(screen.getByText('1 trip · 1.2 km')).toBeTruthy();
  expect(screen.queryByLabelText(/5\.0 km/)).toBeNull();
});

test('a filter without matches offers all trips again', async () => {
  await renderHistory([{}]);
  fireEvent.press(screen.getByText('With clips'));
  fireEvent.press(screen.getByText('Show all trips'));
  expect(screen.getByLabelText(/5\.0 km/)).toBeTruthy();
});

test('reaching the end of the list loads the next page', async () => {
  await renderHistory(Array(PAGE_SIZE + 3).fill({ distanceM: 200 }));
  const getItemCount = () => screen.getByTestId('history-list').props.data.length;
  const firstItemCount = getItemCount();
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  expect(getItemCount()).toBe(firstItemCount + 3);
});

test('acceptance check 12: a confirmed deletion leaves no record or file', async () => {
  const { storage, devices } = await renderHistory([{ clips: [{ at: 0.3 }, { at: 0.6 }] }]);
  requestDeletion();
  fireEvent.press(screen.getByText('Delete'));
  expect(screen.getByText('No trips yet')).toBeTruthy();
  expect(storage.clips.listAll()).toEqual([]);
  expect(devices.files.getFilePaths()).toEqual([]);
  expect(devices.keyValues.getKeys().filter((key) => key.includes('trip-0'))).toEqual([]);
});

test('the confirmation names the clips that will be deleted', async () => {
  await renderHistory([{ clips: [{ at: 0.3 }, { at: 0.6 }] }]);
  requestDeletion();
  expect(screen.getByText(/route, score and 2 clips/)).toBeTruthy();
});

test('cancelling keeps the trip', async () => {
  const { storage } = await renderHistory([{}]);
  requestDeletion();
  fireEvent.press(screen.getByText('Cancel'));
  expect(storage.trips.getRecord('trip-0')).not.toBeNull();
});

test('a deletion that storage refuses is reported', async () => {
  const { devices } = await renderHistory([{}]);
  devices.keyValues.writeError = new Error('The disk is full.');
  requestDeletion();
  fireEvent.press(screen.getByText('Delete'));
  expect(screen.getByText(/could not be deleted/)).toBeTruthy();
});
