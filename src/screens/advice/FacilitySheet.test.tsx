import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import type { Facility } from '../../content/facilities/Facility';
import { renderScreen } from '../../testing/renderScreen';
import { FacilitySheet } from './FacilitySheet';

const FACILITY: Facility = {
  id: 'sample',
  name: '見本パーキングエリア',
  englishName: 'Sample Parking Area',
  type: 'restArea',
  lat: 35.1,
  lon: 138.9,
  sourceUrl: 'https://example.com',
};

const createSheet = (facility = FACILITY, onClose = jest.fn()) => (
  <FacilitySheet facility={facility} distanceM={317} onClose={onClose} />
);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test('shows the name, the type and the rounded distance', async () => {
  await renderScreen(createSheet());
  expect(screen.getByText('Sample Parking Area')).toBeOnTheScreen();
  expect(screen.getByText('Expressway rest area · 320 m away')).toBeOnTheScreen();
});

test('shows the Japanese name when there is no English one', async () => {
  await renderScreen(createSheet({ ...FACILITY, englishName: undefined }));
  expect(screen.getByLabelText('見本パーキングエリア')).toBeOnTheScreen();
});

test('shows the Japanese name on a Japanese phone', async () => {
  await renderScreen(createSheet(), { devices: { ...createFakeAppDevices(), language: 'ja' } });
  expect(screen.getByLabelText('見本パーキングエリア')).toBeOnTheScreen();
});

test('opens an article that suits the type', async () => {
  const { navigation } = await renderScreen(createSheet());
  fireEvent.press(screen.getByText('Check tyres before a fast road'));
  expect(navigation.getState().stack).toEqual([{ name: 'article', articleId: 'tyre-check' }]);
});

test('"Not now" closes the sheet', async () => {
  const onClose = jest.fn();
  await renderScreen(createSheet(FACILITY, onClose));
  fireEvent.press(screen.getByText('Not now'));
  expect(onClose).toHaveBeenCalledTimes(1);
});
