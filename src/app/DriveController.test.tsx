import { createFakeAppDevices, type FakeAppDevices } from '../../dev/fakes/createFakeAppDevices';
import { SimulatedDrive } from '../../dev/simulation/SimulatedDrive';
import { createTestServices, type TestOptions } from '../testing/createTestServices';

const CALIBRATION = { horizonY: 0.5, bonnetY: 1 };

async function requestStart(options: TestOptions = {}) {
  const services = createTestServices(options);
  await services.drive.requestStart();
  return {
    ...services,
    getRouteNames: () => services.navigation.getState().stack.map((route) => route.name),
  };
}

test.each<[string, (devices: FakeAppDevices) => unknown]>([
  ['locationDenied', ({ permissions }) => (permissions.states.location = 'denied')],
  ['locationApproximate', ({ permissions }) => (permissions.states.location = 'approximate')],
  ['locationOff', ({ location }) => (location.serviceState = 'off')],
  ['noGpsHardware', ({ location }) => (location.serviceState = 'noGpsHardware')],
  ['tooHot', ({ status }) => status.thermalState.set('critical')],
  ['storageFailed', ({ keyValues }) => (keyValues.writeError = new Error('No space left on the device.'))],
])('%s is explained, and no trip is created', async (problem, arrangeDevices) => {
  const { navigation, storage } = await requestStart({
    settings: { calibration: CALIBRATION },
    arrange: ({ devices }) => arrangeDevices(devices),
  });
  expect(navigation.getState().stack).toEqual([{ name: 'permissionHelp', problem }]);
  expect(storage.trips.getUnfinishedIds()).toEqual([]);
});

test.each([
  [{ calibration: null }, 'mountCheck'],
  [{ calibration: CALIBRATION }, 'drive'],
  [{ calibration: CALIBRATION, checkEveryTrip: true }, 'mountCheck'],
])('with the settings %j, Start drive opens %s', async (settings, expected) => {
  expect((await requestStart({ settings })).getRouteNames()).toEqual([expected]);
});

test('a portrait calibration does not cover a landscape mount', async () => {
  const devices = createFakeAppDevices();
  devices.display.phoneOrientation = 'landscape';
  const { getRouteNames } = await requestStart({ devices, settings: { calibration: CALIBRATION } });
  expect(getRouteNames()).toEqual(['mountCheck']);
});

test('without the camera permission the drive starts with no mount check', async () => {
  const { getRouteNames } = await requestStart({
    arrange: ({ devices }) => (devices.permissions.states.camera = 'denied'),
  });
  expect(getRouteNames()).toEqual(['drive']);
});

test('a refused motion permission does not block the drive', async () => {
  const { getRouteNames } = await requestStart({
    settings: { calibration: CALIBRATION },
    arrange: ({ devices }) => (devices.permissions.states.motion = 'denied'),
  });
  expect(getRouteNames()).toEqual(['drive']);
});

test('a double tap on Start drive creates one trip', async () => {
  const { drive, storage } = createTestServices({ settings: { calibration: CALIBRATION } });
  await Promise.all([drive.requestStart(), drive.requestStart()]);
  expect(storage.trips.getUnfinishedIds()).toHaveLength(1);
});

test('Emergency contacts stays open over the summary when the drive ends', async () => {
  const { devices, drive, getRouteNames } = await requestStart({ settings: { calibration: CALIBRATION } });
  drive.openEmergencyContacts();
  devices.status.thermalState.set('critical');
  await devices.clock.advanceBy(2000);
  expect(getRouteNames()).toEqual(['tripSummary', 'emergency']);
});

test('a relaunch after a kill during an impact clip opens Emergency contacts', async () => {
  const { devices } = await requestStart({ settings: { calibration: CALIBRATION } });
  const car = new SimulatedDrive(devices);
  await devices.clock.advanceBy(12_000);
  car.injectImpact();
  await devices.clock.advanceBy(1000);
  const { recovery, navigation } = createTestServices({
    devices: createFakeAppDevices({ files: devices.files.clone(), keyValues: devices.keyValues.clone() }),
  });
  await recovery.run();
  expect(navigation.getState().stack).toMatchObject([{ name: 'emergency' }]);
});
