import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import { renderScreen } from '../../testing/renderScreen';
import { AdviceScreen } from './AdviceScreen';

const FLAT_BATTERY = 'The battery is flat';
const PUNCTURE = 'A tyre is punctured';

const typeQuery = (query: string) => fireEvent.changeText(screen.getByRole('searchbox'), query);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test('lists the common troubles before anything is typed', async () => {
  await renderScreen(<AdviceScreen />);
  expect(screen.getByText(FLAT_BATTERY)).toBeOnTheScreen();
  expect(screen.getByText(PUNCTURE)).toBeOnTheScreen();
});

test('searching "battery" lists the matching articles only', async () => {
  await renderScreen(<AdviceScreen />);
  typeQuery('battery');
  expect(screen.getByText(FLAT_BATTERY)).toBeOnTheScreen();
  expect(screen.getByText('Using jump leads')).toBeOnTheScreen();
  expect(screen.queryByText(PUNCTURE)).toBeNull();
});

test('searching nonsense shows "No advice found"', async () => {
  await renderScreen(<AdviceScreen />);
  typeQuery('xqzzy wvvk');
  expect(screen.getByText('No advice found')).toBeOnTheScreen();
});

test('an English query finds the Japanese article on a Japanese phone', async () => {
  await renderScreen(<AdviceScreen />, { devices: { ...createFakeAppDevices(), language: 'ja' } });
  typeQuery('batery');
  expect(screen.getByLabelText('バッテリーが上がった')).toBeOnTheScreen();
});

test('"Clear search" in the empty state restores the list', async () => {
  await renderScreen(<AdviceScreen />);
  typeQuery('xqzzy');
  fireEvent.press(screen.getByText('Clear search'));
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(screen.getByText(PUNCTURE)).toBeOnTheScreen();
});

test('a chip limits the list to its category', async () => {
  await renderScreen(<AdviceScreen />);
  pressButton('Tyres');
  expect(screen.getByText(PUNCTURE)).toBeOnTheScreen();
  expect(screen.queryByText(FLAT_BATTERY)).toBeNull();
});

test('pressing the selected chip selects All', async () => {
  await renderScreen(<AdviceScreen />);
  pressButton('Tyres');
  pressButton('Tyres');
  expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
});

test('offers the other categories when the chip hides every match', async () => {
  await renderScreen(<AdviceScreen />);
  pressButton('Tyres');
  typeQuery('tsunami');
  pressButton('Search all categories');
  expect(screen.getByText('A tsunami warning')).toBeOnTheScreen();
});

test('a query typed while the index is being built is answered once it is ready', async () => {
  const devices = createFakeAppDevices();
  let resumeBuild = () => {};
  jest
    .spyOn(devices.clock, 'yieldToEventLoop')
    .mockReturnValueOnce(new Promise((resolve) => (resumeBuild = resolve)));
  await renderScreen(<AdviceScreen />, { devices });
  typeQuery('tsunami');
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
  await act(() => {
    resumeBuild();
    return devices.clock.advanceBy(0);
  });
  expect(screen.getByText('A tsunami warning')).toBeOnTheScreen();
});

test('submitting a query announces the number of results', async () => {
  await renderScreen(<AdviceScreen />);
  typeQuery('jack');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 article');
});

test('pressing a row opens its article', async () => {
  const { navigation } = await renderScreen(<AdviceScreen />);
  fireEvent.press(screen.getByText(PUNCTURE));
  expect(navigation.getState().stack).toEqual([{ name: 'article', articleId: 'puncture' }]);
});
