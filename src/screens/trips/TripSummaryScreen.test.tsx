import { fireEvent, screen } from '@testing-library/react-native';
import type { TripSeed } from '../../../dev/trips/seedTrip';
import { renderScreen } from '../../testing/renderScreen';
import { renderTrip } from './testing/renderTrip';
import { TripSummaryScreen } from './TripSummaryScreen';

const renderSummary = (trip: TripSeed) => renderTrip(<TripSummaryScreen tripId="trip" />, trip);

test('acceptance check 6: a trip of 0.8 km is too short for a diagnosis', async () => {
  const { storage } = await renderSummary({ distanceM: 800 });
  expect(screen.getByText('Trip too short for diagnosis')).toBeTruthy();
  expect(storage.trips.getRecord('trip')!.diagnosisId).toBeNull();
});

test('acceptance check 7: 5 km with 2 hard brakes shows 80 for braking and both pins', async () => {
  await renderSummary({
    distanceM: 5000,
    events: [
      { type: 'hardBrake', at: 0.3 },
      { type: 'hardBrake', at: 0.7 },
    ],
  });
  expect(screen.getByLabelText('Braking, 80')).toBeTruthy();
  expect(screen.getAllByLabelText(/^Hard braking, /)).toHaveLength(2);
});

test('the speed threshold stands beside the speed sub-score', async () => {
  await renderSummary({});
  expect(screen.getByLabelText('Speed, set 100 km/h, 100')).toBeTruthy();
});

test('a score comes with the rough guidance note', async () => {
  await renderSummary({});
  expect(screen.getByText(/^Rough guidance only/)).toBeTruthy();
});

test('it says when the camera saw little of the trip', async () => {
  await renderSummary({ cameraCoverage: 0.2 });
  expect(screen.getByText(/only 20% of this trip/)).toBeTruthy();
});

test('an interrupted trip says so and keeps its score', async () => {
  await renderSummary({ state: 'interrupted' });
  expect(screen.getByText(/ended unexpectedly/)).toBeTruthy();
  expect(screen.getByLabelText(/^Score 100/)).toBeTruthy();
});

test('a trip that ended during a heat interruption names the heat', async () => {
  await renderTrip(
    <TripSummaryScreen tripId="trip" />,
    {},
    {
      arrange({ storage }) {
        const record = storage.trips.getRecord('trip')!;
        const interruptions = [{ reason: 'heat' as const, startAt: record.startedAt, endAt: record.endedAt }];
        storage.trips.save({ ...record, state: 'interrupted', interruptions });
      },
    },
  );
  expect(screen.getByText(/too hot/)).toBeTruthy();
});

test('a trip whose end could not be stored says so', async () => {
  await renderSummary({ state: 'recording' });
  expect(screen.getByText(/end of this trip could not be saved/)).toBeTruthy();
});

test('a trip without a fix has neither a map nor a speed', async () => {
  await renderSummary({ hasFix: false });
  expect(screen.getByText('No location recorded')).toBeTruthy();
  expect(screen.getByLabelText('Average speed, -- km/h')).toBeTruthy();
});

test('a trip that does not exist is reported', async () => {
  await renderScreen(<TripSummaryScreen tripId="absent" />);
  expect(screen.getByText('Trip not found')).toBeTruthy();
});

test('pressing a pin names its event on the map', async () => {
  await renderSummary({ events: [{ type: 'hardBrake', at: 0.5 }] });
  fireEvent.press(screen.getByTestId('map-pin-trip-event-0'));
  expect(screen.getByText('Hard braking · 0.46 g')).toBeTruthy();
});

test('a clip opens from the summary', async () => {
  const { navigation } = await renderSummary({ clips: [{ at: 0.5, cause: 'impact' }] });
  fireEvent.press(screen.getByText('Impact clip'));
  expect(navigation.getState().stack).toEqual([{ name: 'clipPlayer', clipId: 'trip-clip-0' }]);
});

test('View details opens the trip detail', async () => {
  const { navigation } = await renderSummary({});
  fireEvent.press(screen.getByText('View details'));
  expect(navigation.getState().stack).toEqual([{ name: 'tripDetail', tripId: 'trip' }]);
});
