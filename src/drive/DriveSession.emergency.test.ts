import { startTestDrive } from './testing/startTestDrive';

const LOW_FREE_BYTES = 499e6;

async function crashAfter12S(options: Parameters<typeof startTestDrive>[0] = {}) {
  const drive = await startTestDrive(options);
  await drive.advanceS(12);
  drive.car.injectImpact();
  await drive.advanceS(1);
  return drive;
}

test('an impact is stored as an event', async () => {
  const { storage, session } = await crashAfter12S();
  expect(storage.trips.getEvents(session.tripId)).toMatchObject([{ type: 'impact' }]);
});

test('Emergency contacts waits for the impact clip', async () => {
  const { emergencyTimestampsMs, advanceS } = await crashAfter12S();
  await advanceS(20);
  expect(emergencyTimestampsMs).toHaveLength(1);
  expect(emergencyTimestampsMs[0]).toBeGreaterThanOrEqual(22_000);
  expect(emergencyTimestampsMs[0]).toBeLessThan(23_000);
});

test('a second impact during the save opens Emergency contacts only once', async () => {
  const { car, emergencyTimestampsMs, advanceS } = await crashAfter12S();
  await advanceS(4);
  car.injectImpact();
  await advanceS(20);
  expect(emergencyTimestampsMs).toHaveLength(1);
});

test('an impact during a manual clip opens Emergency contacts', async () => {
  const { car, session, emergencyTimestampsMs, advanceS } = await startTestDrive();
  await advanceS(12);
  session.record();
  await advanceS(5);
  car.injectImpact();
  await advanceS(7);
  expect(emergencyTimestampsMs).toHaveLength(1);
});

test('an impact with low storage opens Emergency contacts at once', async () => {
  const { emergencyTimestampsMs } = await crashAfter12S({
    arrange: ({ files }) => (files.freeBytes = LOW_FREE_BYTES),
  });
  expect(emergencyTimestampsMs).toHaveLength(1);
});

test('an impact without a camera opens Emergency contacts at once', async () => {
  const { emergencyTimestampsMs } = await crashAfter12S({ isCameraPermitted: false });
  expect(emergencyTimestampsMs).toHaveLength(1);
});

test('stopping during the save opens Emergency contacts', async () => {
  const { emergencyTimestampsMs, stop } = await crashAfter12S();
  await stop();
  expect(emergencyTimestampsMs).toHaveLength(1);
});

test('low storage is announced at the start and at a trigger', async () => {
  const { session, alerts, advanceS } = await startTestDrive({
    arrange: ({ files }) => (files.freeBytes = LOW_FREE_BYTES),
  });
  await advanceS(12);
  session.record();
  expect(alerts).toEqual(['driveStarted', 'lowStorage', 'clipRefusedLowStorage']);
});

test('a manual clip is acknowledged by a sound', async () => {
  const { devices, session, advanceS } = await startTestDrive();
  await advanceS(12);
  session.record();
  expect(devices.speaker.tones.at(-1)).toEqual({ tone: 'record', timestampMs: 12_000 });
});

test.each([
  { speedKmh: 60, durationS: 29, expectedCount: 0 },
  { speedKmh: 60, durationS: 31, expectedCount: 1 },
  { speedKmh: 18, durationS: 38, expectedCount: 0 },
  { speedKmh: 18, durationS: 42, expectedCount: 1 },
])('$durationS s at $speedKmh km/h closes Emergency contacts $expectedCount times', async (scenario) => {
  const { session, emergencyExpiryTimestampsMs, advanceS } = await startTestDrive({
    speedKmh: scenario.speedKmh,
  });
  await advanceS(5);
  session.noteEmergencyContactsOpened();
  await advanceS(scenario.durationS);
  expect(emergencyExpiryTimestampsMs).toHaveLength(scenario.expectedCount);
});

test('Emergency contacts stays open without fixes', async () => {
  const { session, car, emergencyExpiryTimestampsMs, advanceS } = await startTestDrive({ speedKmh: 60 });
  await advanceS(5);
  session.noteEmergencyContactsOpened();
  car.hasFixes = false;
  await advanceS(60);
  expect(emergencyExpiryTimestampsMs).toEqual([]);
});
