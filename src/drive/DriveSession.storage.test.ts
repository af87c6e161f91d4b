import { createFakeDevices } from '../../dev/fakes/createFakeDevices';
import { openStorage } from '../storage/openStorage';
import { recoverTrips } from './recoverTrips';
import { startTestDrive, type TestDrive } from './testing/startTestDrive';

async function killAndRelaunch(drive: TestDrive) {
  const devices = createFakeDevices({
    files: drive.devices.files.clone(),
    keyValues: drive.devices.keyValues.clone(),
  });
  const storage = openStorage(devices.keyValues, devices.files);
  const report = await recoverTrips(devices, storage);
  return { report, record: storage.trips.getRecord(drive.session.tripId)! };
}

test('a killed trip is recovered as interrupted, with its diagnosis', async () => {
  const drive = await startTestDrive({ speedKmh: 72 });
  await drive.advanceS(60);
  const { record } = await killAndRelaunch(drive);
  expect(record).toMatchObject({ state: 'interrupted', diagnosisId: expect.any(String) });
});

test('a kill loses at most 5 s of the trip', async () => {
  const drive = await startTestDrive({ speedKmh: 72 });
  await drive.advanceS(61.9);
  const { record } = await killAndRelaunch(drive);
  expect(record.distanceM).toBeGreaterThan(20 * (61.9 - 5));
});

test('recovery reports an impact that a kill kept from Emergency contacts', async () => {
  const drive = await startTestDrive();
  await drive.advanceS(12);
  drive.car.injectImpact();
  await drive.advanceS(1);
  const { report } = await killAndRelaunch(drive);
  expect(report.impact).toMatchObject({ tripId: drive.session.tripId });
});

test('recovery closes an interruption that was in progress', async () => {
  const drive = await startTestDrive();
  drive.devices.status.isInCall.set(true);
  await drive.advanceS(10);
  const { record } = await killAndRelaunch(drive);
  expect(record.interruptions).toMatchObject([{ endAt: record.endedAt }]);
});

test('a write that fails is shown', async () => {
  const { devices, session, advanceS } = await startTestDrive({ speedKmh: 40 });
  devices.keyValues.writeError = new Error('No space left on the device.');
  await advanceS(5);
  expect(session.store.getState().notice).toBe('writeFailed');
});

test('an event whose write failed is stored once storage works again', async () => {
  const { devices, storage, session, car, advanceS } = await startTestDrive({ isCameraPermitted: false });
  await advanceS(5);
  devices.keyValues.writeError = devices.files.writeError = new Error('No space left on the device.');
  car.injectImpact();
  await advanceS(5);
  devices.keyValues.writeError = devices.files.writeError = null;
  await advanceS(5);
  expect(storage.trips.getEvents(session.tripId)).toMatchObject([{ type: 'impact' }]);
});

test('a wall clock that moves backwards does not change the duration', async () => {
  const { devices, storage, session, advanceS, stop } = await startTestDrive({ speedKmh: 40 });
  await advanceS(10);
  devices.clock.startEpochMs -= 3_600_000;
  await advanceS(10);
  await stop();
  const { startedAt, endedAt } = storage.trips.getRecord(session.tripId)!;
  expect(Date.parse(endedAt!) - Date.parse(startedAt)).toBe(20_000);
});

test('recovery reports an impact that only its finished clip records', async () => {
  const drive = await startTestDrive();
  drive.storage.trips.addEvent = () => {
    throw new Error('No space left on the device.');
  };
  await drive.advanceS(12);
  drive.car.injectImpact();
  await drive.advanceS(12);
  const { report } = await killAndRelaunch(drive);
  expect(report.impact).toMatchObject({ tripId: drive.session.tripId });
});
