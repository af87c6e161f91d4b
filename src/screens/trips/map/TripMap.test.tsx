import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakeAppDevices } from '../../../../dev/fakes/createFakeAppDevices';
import type { TripSeed } from '../../../../dev/trips/seedTrip';
import { LOAD_TIMEOUT_MS } from '../../../components/trip/map/useBasemapStatus';
import type { BasemapProps } from '../../../devices/NativeViews';
import { renderTrip } from '../testing/renderTrip';
import { TripSummaryScreen } from '../TripSummaryScreen';
import { SHEET_OVERLAP_DP } from '../useMapSheetLayout';

const ONE_BRAKE: TripSeed = { events: [{ type: 'hardBrake', at: 0.5 }] };

function renderWithBasemap(trip = ONE_BRAKE) {
  const devices = createFakeAppDevices();
  devices.views = { ...devices.views, Basemap: (props) => <View testID="basemap" {...props} /> };
  return renderTrip(<TripSummaryScreen tripId="trip" />, trip, { devices });
}

const getBasemapProps = () => screen.getByTestId('basemap').props as BasemapProps;
const querySvgMap = () => screen.queryByLabelText('Map of the route');

test('the SVG view shows the route until the basemap is ready', async () => {
  await renderWithBasemap();
  expect(querySvgMap()).toBeTruthy();
  act(() => getBasemapProps().onReady());
  expect(querySvgMap()).toBeNull();
});

test('the basemap gets the same pins', async () => {
  await renderWithBasemap();
  expect(getBasemapProps().markers.map(({ id }) => id)).toEqual(['start', 'end', 'trip-event-0']);
});

test('the basemap keeps its legal notice above the sheet', async () => {
  await renderWithBasemap();
  expect(getBasemapProps().coveredBottomDp).toBe(SHEET_OVERLAP_DP);
});

test('a long trip draws at most 2,000 points', async () => {
  await renderWithBasemap({ distanceM: 100_000 });
  expect(getBasemapProps().polylines.map(({ points }) => points.length)).toEqual([2000, 2000]);
});

test('offline, the route and pins stay, with an Offline chip', async () => {
  const { devices } = await renderWithBasemap();
  act(() => getBasemapProps().onReady());
  act(() => devices.status.isOnline.set(false));
  expect(screen.getByText('Offline')).toBeTruthy();
  expect(screen.getByTestId('map-pin-trip-event-0')).toBeTruthy();
});

test('a basemap that does not load is replaced by coordinates', async () => {
  const { devices } = await renderWithBasemap();
  await act(() => devices.clock.advanceBy(LOAD_TIMEOUT_MS));
  expect(screen.queryByTestId('basemap')).toBeNull();
  expect(screen.getByText('34.97190, 138.37120')).toBeTruthy();
});

test('a basemap that is ready in time stays', async () => {
  const { devices } = await renderWithBasemap();
  await act(() => devices.clock.advanceBy(LOAD_TIMEOUT_MS - 1));
  act(() => getBasemapProps().onReady());
  await act(() => devices.clock.advanceBy(LOAD_TIMEOUT_MS));
  expect(screen.getByTestId('basemap')).toBeTruthy();
});

test('Try again loads the basemap again', async () => {
  const { devices } = await renderWithBasemap();
  await act(() => devices.clock.advanceBy(LOAD_TIMEOUT_MS));
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(screen.getByTestId('basemap')).toBeTruthy();
});

test('without a basemap, the coordinates are one tap away', async () => {
  await renderTrip(<TripSummaryScreen tripId="trip" />, ONE_BRAKE);
  fireEvent.press(screen.getByLabelText('Show coordinates'));
  expect(screen.getByText('34.97190, 138.37120')).toBeTruthy();
});
