import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { renderDrive } from '../drive/testing/renderDrive';
import { EmergencyScreen } from './EmergencyScreen';

test.each([
  ['Police 110', 'tel:110'],
  ['Ambulance 119', 'tel:119'],
  ['Insurer accident line #8139', 'tel:%238139'],
])('%s opens the dialler with %s', async (name, expectedUrl) => {
  const { devices } = await renderScreen(<EmergencyScreen />, { settings: { insurerPhone: '#8139' } });
  fireEvent.press(screen.getByRole('button', { name }));
  expect(devices.externalApps.openedUrls).toEqual([expectedUrl]);
});

test('the insurer line is hidden when it is empty', async () => {
  await renderScreen(<EmergencyScreen />);
  expect(screen.queryByText('Insurer accident line')).toBeNull();
});

test('without a dialler the number is shown to dial from another phone', async () => {
  const { devices } = await renderScreen(<EmergencyScreen />);
  devices.externalApps.error = new Error('No app handles tel: URLs.');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Police 110' })));
  expect(screen.getByText(/Dial 110 from another phone/)).toBeTruthy();
});

describe('during a drive', () => {
  async function openDuringDrive() {
    const drive = await renderDrive();
    await drive.runPhases({ durationS: 3 });
    fireEvent.press(screen.getByRole('button', { name: 'Emergency' }));
    return drive;
  }

  test('it shows the prefecture and coordinates', async () => {
    await openDuringDrive();
    expect(screen.getByText(/Aichi Prefecture/)).toBeTruthy();
    expect(screen.getByText('35.1709° N, 136.8815° E')).toBeTruthy();
  });

  test('it marks the location as last known once fixes stop', async () => {
    const { car, runPhases } = await openDuringDrive();
    car.hasFixes = false;
    await runPhases({ durationS: 10 });
    expect(screen.getByText(/Last known location/)).toBeTruthy();
  });

  test('it keeps a Record button', async () => {
    const { storage } = await openDuringDrive();
    fireEvent.press(screen.getByRole('button', { name: 'Record' }));
    expect(storage.clips.listAll()).toMatchObject([{ cause: 'manual' }]);
  });

  test('Dismiss returns to Drive', async () => {
    const { navigation } = await openDuringDrive();
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    expect(navigation.getState().stack).toEqual([{ name: 'drive' }]);
  });
});

test('it does not claim a clip for an impact that has none', async () => {
  await renderScreen(<EmergencyScreen impact={{ tripId: 'trip', at: '2027-01-10T05:00:00.000Z' }} />);
  expect(screen.getByText(/No clip could be saved/)).toBeTruthy();
});
