import { DriveSession } from '../../src/drive/DriveSession';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeDevices } from '../fakes/createFakeDevices';
import { SCENARIOS, type ScenarioName } from './scenarios';
import { SimulatedDrive } from './SimulatedDrive';

const VEHICLE_ALERTS = ['closeFollow', 'collision', 'leadDeparture'];

/** Plays the scenario through the real session, as the preview does. */
async function playScenario(name: ScenarioName, durationS: number) {
  const devices = createFakeDevices();
  const storage = openStorage(devices.keyValues, devices.files);
  const alerts: string[] = [];
  const onAlert = (type: string) => VEHICLE_ALERTS.includes(type) && alerts.push(type);
  const session = new DriveSession({ devices, storage, isCameraPermitted: true }, { onAlert });
  const drive = new SimulatedDrive(devices);
  session.start();
  drive.play(SCENARIOS[name].phases);
  await devices.clock.advanceBy(durationS * 1000);
  await Promise.all([session.stop(), devices.clock.advanceBy(1000)]);
  const eventTypes = storage.trips.getEvents(session.tripId).map(({ type }) => type);
  return { alerts, eventTypes, distanceM: storage.trips.getRecord(session.tripId)!.distanceM };
}

test('following gives a following warning within 20 s', async () => {
  expect((await playScenario('following', 20)).alerts).toEqual(['closeFollow']);
});

test('departure gives one departure notice', async () => {
  expect((await playScenario('departure', 30)).alerts).toEqual(['leadDeparture']);
});

test('collision gives a collision alert', async () => {
  expect((await playScenario('collision', 25)).alerts).toContain('collision');
});

test('hardBraking has two hard brakes and no other event', async () => {
  expect((await playScenario('hardBraking', 280)).eventTypes).toEqual(['hardBrake', 'hardBrake']);
});

test.each([
  ['hardBraking', 280, 5000],
  ['shortTrip', 95, 800],
] as const)('%s ends within %i s after %i m', async (name, durationS, expectedDistanceM) => {
  expect((await playScenario(name, durationS)).distanceM).toBeCloseTo(expectedDistanceM, -2);
});
