import { act, render, screen } from '@testing-library/react-native';
import { createFakeAppDevices, type FakeAppDevices } from '../dev/fakes/createFakeAppDevices';
import { App } from './App';
import { KEYS } from './storage/storageLayout';
import { freezeAnimations } from './testing/freezeAnimations';
import { renderApp } from './testing/renderApp';
import { TestWindow } from './testing/TestWindow';
import { press } from './testing/userActions';

beforeAll(freezeAnimations);

afterEach(() => jest.restoreAllMocks());

async function launchApp(devices: FakeAppDevices) {
  render(<App devices={devices} />, { wrapper: TestWindow });
  await act(() => devices.clock.advanceBy(0));
}

test('a fresh install opens on the safety notice in the device’s language', async () => {
  await launchApp(createFakeAppDevices({ language: 'ja' }));
  expect(screen.getByRole('button', { name: '理解しました' })).toBeOnTheScreen();
});

test('storage from a newer version is explained and left unchanged', async () => {
  const devices = createFakeAppDevices();
  devices.keyValues.set(KEYS.formatVersion, '99');
  await launchApp(devices);
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  expect(devices.keyValues.get(KEYS.formatVersion)).toBe('99');
});

test('Try again opens storage that has recovered', async () => {
  const devices = createFakeAppDevices();
  jest.spyOn(devices.keyValues, 'get').mockImplementationOnce(() => {
    throw new Error('EIO');
  });
  await launchApp(devices);
  await press('Try again');
  expect(screen.getByText('Before you drive')).toBeOnTheScreen();
});

describe('when a screen throws', () => {
  const BROKEN_ROUTE = { name: 'licenceText', licenceName: 'missing' } as const;

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  test('Try again returns to Home', async () => {
    const { navigation } = await renderApp();
    await act(async () => navigation.push(BROKEN_ROUTE));
    await press('Try again');
    expect(screen.getByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
  });

  test('a drive keeps running, and Try again returns to it', async () => {
    const { navigation } = await renderApp({ settings: { calibration: { horizonY: 0.5, bonnetY: 0.9 } } });
    await press('Start drive');
    await act(async () => navigation.push(BROKEN_ROUTE));
    await press('Try again');
    expect(screen.getByTestId('screen-drive')).toBeOnTheScreen();
  });
});
