import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedTrip, type TripSeed } from '../../../dev/trips/seedTrip';
import { renderScreen } from '../../testing/renderScreen';
import { RecentTrips } from './RecentTrips';

const ONE_HARD_BRAKE: TripSeed['events'] = [{ type: 'hardBrake', at: 0.5 }];

/** The clock stands at 05:00 UTC on 10 January 2027. */
function renderRecentTrips(trips: TripSeed[]) {
  return renderScreen(<RecentTrips />, {
    arrange: ({ storage, devices }) =>
      trips.forEach((trip, index) => seedTrip(storage, devices.files, { id: `trip-${index}`, ...trip })),
  });
}

test('without trips, it says how to get a first score', async () => {
  await renderRecentTrips([]);
  expect(screen.getByText('Drive 1 km or more to get your first score.')).toBeTruthy();
});

test('it counts a trip just under 30 days old, and not one just over', async () => {
  await renderRecentTrips([
    { startedAt: '2026-12-11T05:01:00.000Z' },
    { startedAt: '2026-12-11T04:59:00.000Z' },
  ]);
  expect(screen.getByLabelText('trip, 1')).toBeTruthy();
});

test('the average leaves out trips without a score', async () => {
  await renderRecentTrips([{}, { events: ONE_HARD_BRAKE }, { distanceM: 800 }]);
  expect(screen.getByLabelText('average score, 99')).toBeTruthy();
});

test('the trend runs from the oldest score of the period to the newest', async () => {
  await renderRecentTrips([
    { startedAt: '2026-11-01T03:00:00.000Z' },
    { startedAt: '2027-01-08T03:00:00.000Z', events: ONE_HARD_BRAKE },
    { startedAt: '2027-01-09T03:00:00.000Z' },
  ]);
  expect(screen.getByLabelText('Recent scores, oldest first: 98, 100')).toBeTruthy();
});

test('a trip appears as soon as it is stored', async () => {
  const { storage, devices } = await renderRecentTrips([]);
  act(() => void seedTrip(storage, devices.files));
  expect(screen.getByLabelText('trip, 1')).toBeTruthy();
});

test('the period moves on when the app returns from the background', async () => {
  const { devices } = await renderRecentTrips([{}]);
  act(() => devices.status.isInForeground.set(false));
  await devices.clock.advanceBy(31 * 86_400_000);
  act(() => devices.status.isInForeground.set(true));
  expect(screen.getByLabelText('trips, 0')).toBeTruthy();
});

test('pressing a trip opens its details', async () => {
  const { navigation } = await renderRecentTrips([{}]);
  fireEvent.press(screen.getByLabelText(/5\.0 km/));
  expect(navigation.getState().stack).toEqual([{ name: 'tripDetail', tripId: 'trip-0' }]);
});
