import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { TripSeed } from '../../../dev/trips/seedTrip';
import { getClipVideoPath, getTripKey } from '../../storage/storageLayout';
import type { TestOptions } from '../../testing/createTestServices';
import { renderTrip } from './testing/renderTrip';
import { TripDetailScreen } from './TripDetailScreen';

const TWO_EVENTS: TripSeed = {
  events: [
    { type: 'sharpTurn', at: 0.2 },
    { type: 'hardBrake', at: 0.7 },
  ],
};

const renderDetail = (trip: TripSeed, arrange?: TestOptions['arrange']) =>
  renderTrip(<TripDetailScreen tripId="trip" />, trip, { arrange });
const getSelectedRow = () => screen.queryByRole('button', { selected: true });

test('events, clips and interruptions are listed in time order', async () => {
  await renderDetail({
    ...TWO_EVENTS,
    clips: [{ at: 0.5 }],
    interruptions: [{ reason: 'call', at: 0.3, durationS: 30 }],
  });
  const titles = screen.getAllByText(/^(Sharp steering|Paused for a call|Manual clip|Hard braking)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Sharp steering',
    'Paused for a call',
    'Manual clip',
    'Hard braking',
  ]);
});

test.each(['map-pin', 'chart-mark'])('pressing a %s selects its row', async (prefix) => {
  await renderDetail(TWO_EVENTS);
  fireEvent.press(screen.getByTestId(`${prefix}-trip-event-1`));
  expect(getSelectedRow()).toHaveTextContent(/Hard braking/);
});

test('pressing a pin scrolls to its row', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  await renderDetail(TWO_EVENTS);
  fireEvent.press(screen.getByTestId('map-pin-trip-event-1'));
  expect(scrollToIndex).toHaveBeenLastCalledWith(expect.objectContaining({ index: 1 }));
});

test('pressing a row names its event on the map', async () => {
  await renderDetail(TWO_EVENTS);
  fireEvent.press(screen.getByText('Sharp steering'));
  expect(screen.getByText('Sharp steering · 0.43 g')).toBeTruthy();
});

test('pressing the selected row deselects it', async () => {
  await renderDetail(TWO_EVENTS);
  fireEvent.press(screen.getByText('Sharp steering'));
  fireEvent.press(screen.getByText('Sharp steering'));
  expect(getSelectedRow()).toBeNull();
});

test('pressing a clip opens the player', async () => {
  const { navigation } = await renderDetail({ clips: [{ at: 0.5 }] });
  fireEvent.press(screen.getByText('Manual clip'));
  expect(navigation.getState().stack).toEqual([{ name: 'clipPlayer', clipId: 'trip-clip-0' }]);
});

test.each([
  ['partial', 'Partial'],
  ['failed', 'Not saved'],
  ['saving', 'Saving…'],
] as const)('a %s clip keeps its row, labelled "%s"', async (state, label) => {
  await renderDetail({ clips: [{ at: 0.5, state }] });
  expect(screen.getByText(label)).toBeTruthy();
});

test('a clip whose file is gone is labelled', async () => {
  await renderDetail({ clips: [{ at: 0.5 }] }, ({ devices }) =>
    devices.files.delete(getClipVideoPath('trip-clip-0')),
  );
  expect(screen.getByText('File missing')).toBeTruthy();
});

test('a trip with a damaged record still shows its route and clips', async () => {
  await renderDetail({ clips: [{ at: 0.5 }] }, ({ devices }) =>
    devices.keyValues.set(getTripKey('trip'), '{'),
  );
  expect(screen.getByText(/could not be read/)).toBeTruthy();
  expect(screen.getByLabelText('Map of the route')).toBeTruthy();
  expect(screen.getByText('Manual clip')).toBeTruthy();
});

test('the score opens the diagnosis', async () => {
  await renderDetail(TWO_EVENTS);
  fireEvent.press(screen.getByText('Score'));
  expect(screen.getByLabelText('Braking, 90')).toBeTruthy();
});

test('deleting the trip also closes its summary', async () => {
  const { storage, navigation } = await renderDetail({}, (services) => {
    services.navigation.push({ name: 'tripSummary', tripId: 'trip' });
    services.navigation.push({ name: 'tripDetail', tripId: 'trip' });
  });
  fireEvent.press(screen.getByLabelText('Delete trip'));
  fireEvent.press(screen.getByText('Delete'));
  expect(storage.trips.getRecord('trip')).toBeNull();
  expect(navigation.getState().stack).toEqual([]);
});
