import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, StatusBar } from 'react-native';
import { parkCar } from '../testing/parkCar';
import { freezeAnimations } from '../testing/freezeAnimations';
import { renderApp } from '../testing/renderApp';
import { press } from '../testing/userActions';

beforeAll(freezeAnimations);

const CALIBRATED = { calibration: { horizonY: 0.5, bonnetY: 0.9 } };

afterEach(() => jest.restoreAllMocks());

async function startDrive() {
  const services = await renderApp({ settings: CALIBRATED });
  await press('Start drive');
  return services;
}

test('a covered screen stays mounted but is hidden from screen readers', async () => {
  const { navigation } = await renderApp();
  await act(async () => navigation.push({ name: 'storage' }));
  expect(screen.queryByText('Searching for GPS')).toBeNull();
  expect(screen.getByText('Searching for GPS', { includeHiddenElements: true })).toBeTruthy();
});

test('a popped screen is unmounted after its exit', async () => {
  await renderApp({ arrange: ({ navigation }) => navigation.push({ name: 'storage' }) });
  await press('Back');
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByTestId('screen-storage', { includeHiddenElements: true })).toBeNull();
});

test('a replaced screen is unmounted at once', async () => {
  const { navigation } = await renderApp({
    arrange: ({ navigation }) => navigation.push({ name: 'storage' }),
  });
  await act(async () => navigation.replace({ name: 'licences' }));
  expect(screen.queryByTestId('screen-storage', { includeHiddenElements: true })).toBeNull();
});

test('a tab is not rendered until it is selected', async () => {
  await renderApp();
  expect(screen.queryByText('Drive settings', { includeHiddenElements: true })).toBeNull();
  await press('Menu', 'tab');
  expect(screen.getByText('Drive settings')).toBeOnTheScreen();
});

test('the keyboard is dismissed before a form opens, so that the form can raise it', async () => {
  await renderApp();
  const fieldCounts: number[] = [];
  jest
    .spyOn(Keyboard, 'dismiss')
    .mockImplementation(() => void fieldCounts.push(screen.queryAllByLabelText('Phone number').length));
  await press('Add number');
  expect(fieldCounts).toEqual([0]);
});

test('a dark screen has a light status bar', async () => {
  const { drive } = await renderApp();
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
  await act(async () => drive.openEmergencyContacts());
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

describe('Emergency contacts over a drive', () => {
  test('leaves Drive mounted', async () => {
    const { drive } = await startDrive();
    const preview = screen.getByTestId('screen-drive');
    await act(async () => drive.openEmergencyContacts());
    expect(screen.getByTestId('screen-drive', { includeHiddenElements: true }) === preview).toBe(true);
  });

  test('keeps the orientation of the drive', async () => {
    const { devices, drive } = await startDrive();
    await act(async () => drive.openEmergencyContacts());
    expect(devices.display.orientationLock).toBe('current');
  });
});

describe('Android’s back button', () => {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  });

  /** Returns false when the press would leave the app. */
  async function pressBack() {
    let isHandled = false;
    await act(async () => (isHandled = [...handlers].reverse().some((handler) => handler())));
    return isHandled;
  }

  test('closes the top screen only', async () => {
    const { navigation } = await renderApp({
      arrange: ({ navigation }) =>
        navigation.setState({ stack: [{ name: 'storage' }, { name: 'licences' }] }),
    });
    await pressBack();
    expect(navigation.getState().stack).toEqual([{ name: 'storage' }]);
  });

  test('returns from another tab to Home', async () => {
    const { navigation } = await renderApp({ arrange: ({ navigation }) => navigation.selectTab('menu') });
    await pressBack();
    expect(navigation.getState().tab).toBe('home');
  });

  test('leaves the app from Home', async () => {
    await renderApp();
    expect(await pressBack()).toBe(false);
  });

  test('neither ends a drive nor leaves the app', async () => {
    const { navigation } = await startDrive();
    expect(await pressBack()).toBe(true);
    expect(navigation.getState().stack).toEqual([{ name: 'drive' }]);
  });
});

describe('outside a drive', () => {
  async function moveAt(speedKmh: number) {
    const services = await renderApp();
    const car = await parkCar(services.devices);
    await act(() => car.run([{ durationS: 4, speedKmh }, { durationS: 6 }]));
    return { ...services, car };
  }

  test('3 km/h locks nothing', async () => {
    await moveAt(3);
    expect(screen.getByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
  });

  test('8 km/h leaves only Emergency contacts', async () => {
    await moveAt(8);
    expect(screen.getByRole('button')).toHaveAccessibleName('Emergency contacts');
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('Emergency contacts opens over the lock', async () => {
    await moveAt(30);
    await press('Emergency contacts');
    expect(screen.getByText('110')).toBeOnTheScreen();
  });

  test('the lock covers a screen of the stack', async () => {
    const { navigation } = await moveAt(30);
    await act(async () => navigation.push({ name: 'storage' }));
    expect(screen.queryByTestId('screen-storage')).toBeNull();
  });

  test('the lock says that a summary is waiting under it', async () => {
    const { navigation } = await moveAt(30);
    await act(async () => navigation.push({ name: 'tripSummary', tripId: 'trip' }));
    expect(screen.getByText(/Park to see its summary/)).toBeOnTheScreen();
  });

  test('stopping releases the lock', async () => {
    const { car } = await moveAt(30);
    await act(() => car.run([{ durationS: 4, speedKmh: 0 }, { durationS: 6 }]));
    expect(screen.getByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
  });
});
