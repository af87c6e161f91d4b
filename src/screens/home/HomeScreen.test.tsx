import { act, screen } from '@testing-library/react-native';
import { createFakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import facilities from '../../content/data/facilities.json';
import { getSlogan } from '../../content/slogans/getSlogan';
import { saveTestClip, saveTestTrip } from '../../testing/testRecords';
import { parkCar } from '../../testing/parkCar';
import { freezeAnimations } from '../../testing/freezeAnimations';
import { renderApp } from '../../testing/renderApp';
import { press, visitSystemSettings } from '../../testing/userActions';

beforeAll(freezeAnimations);

const SHIZUOKA = { lat: 34.9756, lon: 138.3828 };
const OSAKA = { lat: 34.6863, lon: 135.52 };
const SLOGAN = getSlogan('JP-22')!;

describe('the slogan', () => {
  test('is shown with its translation and issuer in a covered region', async () => {
    const { devices } = await renderApp();
    await parkCar(devices, SHIZUOKA);
    expect(screen.getByRole('heading', { name: SLOGAN.text })).toBeOnTheScreen();
    expect(screen.getByText(SLOGAN.translation)).toBeOnTheScreen();
    expect(screen.getByText(/slogan · Shizuoka Prefecture/)).toBeOnTheScreen();
  });

  test('has no translation in Japanese', async () => {
    const { devices } = await renderApp({ devices: createFakeAppDevices({ language: 'ja' }) });
    await parkCar(devices, SHIZUOKA);
    expect(screen.getByLabelText(/発表：静岡県/)).toBeOnTheScreen();
    expect(screen.queryByText(SLOGAN.translation)).toBeNull();
  });

  test('is spoken once, however often Home is shown', async () => {
    const { devices } = await renderApp();
    await parkCar(devices, SHIZUOKA);
    await press('Menu', 'tab');
    await press('Home', 'tab');
    expect(devices.speaker.spokenTexts).toEqual([SLOGAN.reading]);
  });

  test('is spoken again by its button', async () => {
    const { devices } = await renderApp();
    await parkCar(devices, SHIZUOKA);
    await press('Play the slogan');
    expect(devices.speaker.spokenTexts).toEqual([SLOGAN.reading, SLOGAN.reading]);
  });

  test('says what to do when the phone cannot speak it', async () => {
    const { devices } = await renderApp();
    await parkCar(devices, SHIZUOKA);
    devices.speaker.error = new Error('No Japanese voice');
    await press('Play the slogan');
    expect(screen.getByRole('alert')).toHaveTextContent(/Add a Japanese voice/);
  });

  test('is absent in an uncovered region', async () => {
    const { devices } = await renderApp();
    await parkCar(devices, OSAKA);
    expect(screen.getByText(/Osaka/)).toBeOnTheScreen();
    expect(screen.queryByText(/slogan/)).toBeNull();
    expect(devices.speaker.spokenTexts).toEqual([]);
  });
});

describe('Start drive', () => {
  test('says that GPS is ready once there is a fix', async () => {
    const { devices } = await renderApp();
    expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
    await parkCar(devices);
    expect(screen.getByText('GPS ready')).toBeOnTheScreen();
  });

  test('says that location is needed when it is refused', async () => {
    await renderApp({ arrange: ({ devices }) => (devices.permissions.states.location = 'denied') });
    expect(screen.getByText('Location needed')).toBeOnTheScreen();
  });
});

describe('the insurer prompt', () => {
  test('opens the form', async () => {
    await renderApp();
    await press('Add number');
    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('is dismissed for good', async () => {
    const { storage } = await renderApp();
    await press('Close');
    expect(screen.queryByText('Add number')).toBeNull();
    expect(storage.settings.getState().isInsurerPromptDismissed).toBe(true);
  });

  test('is absent once a number is saved', async () => {
    await renderApp({ settings: { insurerPhone: '0120-000-000' } });
    expect(screen.queryByText('Add number')).toBeNull();
  });
});

test('the camera notice appears when a refusal is reported as undetermined', async () => {
  await renderApp({ arrange: ({ devices }) => (devices.permissions.states.camera = 'undetermined') });
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('the camera notice lasts until the camera is allowed', async () => {
  const { devices } = await renderApp({
    arrange: ({ devices }) => (devices.permissions.states.camera = 'denied'),
  });
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await visitSystemSettings(devices, () => (devices.permissions.states.camera = 'granted'));
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

describe('after the process died during a drive', () => {
  function relaunchWithUnfinishedTrip() {
    return renderApp({
      arrange: ({ storage }) => {
        saveTestTrip(storage, { id: 'trip', state: 'recording', endedAt: null });
        saveTestClip(storage, { id: 'clip', tripId: 'trip', state: 'saving' });
      },
    });
  }

  test('Home says what was kept and what was lost', async () => {
    await relaunchWithUnfinishedTrip();
    expect(
      screen.getByText(/The trip was saved up to that point. 1 clip could not be recovered./),
    ).toBeOnTheScreen();
  });

  test('the notice leads to the trip', async () => {
    const { navigation } = await relaunchWithUnfinishedTrip();
    await press('View trip');
    expect(navigation.getState().stack).toEqual([{ name: 'tripDetail', tripId: 'trip' }]);
  });
});

describe('the facility prompt', () => {
  const facility = facilities[0]!;

  test('appears beside a facility and closes with Not now', async () => {
    const { devices, locationMonitor } = await renderApp();
    await parkCar(devices, facility);
    await press('Not now');
    expect(locationMonitor.store.getState().nearbyFacility).toBeNull();
  });

  test('waits while another screen is in front', async () => {
    const { devices, navigation } = await renderApp({
      arrange: ({ navigation }) => navigation.push({ name: 'storage' }),
    });
    await parkCar(devices, facility);
    expect(screen.queryByText('Not now', { includeHiddenElements: true })).toBeNull();
    await act(async () => navigation.pop());
    expect(screen.getByText('Not now')).toBeOnTheScreen();
  });
});
