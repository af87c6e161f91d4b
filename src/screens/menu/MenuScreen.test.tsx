import { act, screen } from '@testing-library/react-native';
import { createFakeAppDevices } from '../../../dev/fakes/createFakeAppDevices';
import { getInsurers } from '../../content/insurers/getInsurers';
import { openStorage } from '../../storage/openStorage';
import { KEYS } from '../../storage/storageLayout';
import type { TestOptions } from '../../testing/createTestServices';
import { freezeAnimations } from '../../testing/freezeAnimations';
import { renderApp } from '../../testing/renderApp';
import { press } from '../../testing/userActions';

beforeAll(freezeAnimations);

const INSURER = getInsurers().find(({ accountUrl }) => accountUrl)!;

function renderMenu(options: TestOptions = {}) {
  return renderApp({ ...options, arrange: ({ navigation }) => navigation.selectTab('menu') });
}

test.each([
  ['Alerts', 'switch', { alertsOn: false }],
  ['High', 'radio', { followSensitivity: 'high' }],
  ['Never', 'radio', { dimAfterMin: null }],
  ['Tap anywhere to record', 'switch', { tapToRecord: true }],
  ['Check mount every trip', 'switch', { checkEveryTrip: true }],
  ['80', 'radio', { speedThresholdKmh: 80 }],
  ['3.0 g', 'radio', { impactThresholdG: 3 }],
])('pressing %s survives a relaunch', async (name, role, expectedSettings) => {
  const { devices } = await renderMenu();
  await press(name, role);
  expect(openStorage(devices.keyValues, devices.files).settings.getState()).toMatchObject(expectedSettings);
});

test.each([
  ['low', '0.7'],
  ['mid', '1.0'],
  ['high', '1.5'],
] as const)('%s sensitivity is described as a %s s gap', async (followSensitivity, gapS) => {
  await renderMenu({ settings: { followSensitivity } });
  expect(screen.getByText(`Warns under a ${gapS} s gap`)).toBeOnTheScreen();
});

test('a failed save is shown and leaves the switch as it was', async () => {
  const { devices } = await renderMenu();
  devices.keyValues.writeError = new Error('ENOSPC');
  await press('Alerts', 'switch');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('switch', { name: 'Alerts' })).toBeChecked();
});

test('the failure goes once the setting is saved', async () => {
  const { devices } = await renderMenu();
  devices.keyValues.writeError = new Error('ENOSPC');
  await press('High', 'radio');
  devices.keyValues.writeError = null;
  await press('High', 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['Emergency contacts', 'emergency'],
  [/^Mount check/, 'mountCheck'],
  ['Safety notice', 'safetyNotice'],
  [/^Storage/, 'storage'],
  ['Licences and credits', 'licences'],
  ['Diagnostics', 'diagnostics'],
])('%s opens %s', async (label, routeName) => {
  await renderMenu();
  await press(label);
  expect(screen.getByTestId(`screen-${routeName}`)).toBeOnTheScreen();
});

test('a licence opens with its full text', async () => {
  await renderMenu();
  await press('Licences and credits');
  await press(/^zustand/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('damaged settings are reported', async () => {
  const devices = createFakeAppDevices();
  devices.keyValues.set(KEYS.settings, '{"alertsOn":');
  await renderMenu({ devices });
  expect(screen.getByText(/Some settings are back at their defaults/)).toBeOnTheScreen();
});

describe('policyholder links', () => {
  test('appear once an insurer is chosen', async () => {
    await renderMenu();
    expect(screen.queryByRole('link')).toBeNull();
    await press(/^Your insurer/);
    await press(new RegExp(`^${INSURER.name.en}`), 'radio');
    expect(screen.getAllByRole('link')).toHaveLength(2);
  });

  test('open in the browser', async () => {
    const { devices } = await renderMenu({ settings: { insurerId: INSURER.id } });
    await press('Insurer website', 'link');
    await press('My account', 'link');
    expect(devices.externalApps.openedUrls).toEqual([INSURER.websiteUrl, INSURER.accountUrl]);
  });

  test('are disabled and marked while offline', async () => {
    const { devices } = await renderMenu({ settings: { insurerId: INSURER.id } });
    act(() => devices.status.isOnline.set(false));
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Insurer website' })).toBeDisabled();
  });

  test('report a missing browser', async () => {
    const { devices } = await renderMenu({ settings: { insurerId: INSURER.id } });
    devices.externalApps.error = new Error('No activity');
    await press('Insurer website', 'link');
    expect(screen.getByRole('alert')).toHaveTextContent(/No browser/);
  });
});
