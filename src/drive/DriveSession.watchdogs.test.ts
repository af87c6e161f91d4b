import { startTestDrive } from './testing/startTestDrive';

test('frames that stop are reported, and the camera restarts', async () => {
  const { devices, car, alerts, advanceS } = await startTestDrive({ speedKmh: 40 });
  await advanceS(5);
  car.hasFrames = false;
  await advanceS(6);
  expect(alerts).toContain('framesStalled');
  expect(devices.camera.openCount).toBe(2);
});

test('restarts that do not bring frames back become rare', async () => {
  const { devices, car, advanceS } = await startTestDrive();
  car.hasFrames = false;
  await advanceS(100);
  expect(devices.camera.openCount).toBeLessThanOrEqual(6);
});

test('a frame stall does not restart the camera during a clip', async () => {
  const { devices, car, session, advanceS } = await startTestDrive();
  await advanceS(12);
  session.record();
  car.hasFrames = false;
  await advanceS(9);
  expect(devices.camera.openCount).toBe(1);
});

test('the distance readout clears when frames stop', async () => {
  const { car, session, advanceS } = await startTestDrive({ speedKmh: 40 });
  await car.run([{ durationS: 3, leadDistanceM: 30 }]);
  expect(session.store.getState().leadDistanceM).not.toBeNull();
  car.hasFrames = false;
  await advanceS(2);
  expect(session.store.getState().leadDistanceM).toBeNull();
});

test('motion samples that stop are reported, and the sensor restarts', async () => {
  const { devices, car, session, advanceS } = await startTestDrive();
  car.hasMotion = false;
  await advanceS(3);
  expect(session.store.getState().notice).toBe('motionStalled');
  expect(devices.motion.totalSubscriptionCount).toBe(2);
});

test('fixes that stop clear the speed, and the receiver restarts', async () => {
  const { devices, car, session, advanceS } = await startTestDrive({ speedKmh: 40 });
  await advanceS(5);
  car.hasFixes = false;
  await advanceS(16);
  expect(session.store.getState()).toMatchObject({ speedKmh: null, hasFix: false, isLocked: true });
  expect(devices.location.totalSubscriptionCount).toBe(2);
});

test('sensors that the system suspends in the background are no fault', async () => {
  const { devices, car, alerts, advanceS } = await startTestDrive();
  devices.status.isInForeground.set(false);
  car.hasMotion = false;
  await advanceS(60);
  expect(alerts).not.toContain('motionStalled');
});

test('a detector that cannot run is reported without restarting the camera', async () => {
  const { devices, car, session, advanceS } = await startTestDrive({
    arrange: ({ camera }) => (camera.isDetectorAvailable = false),
  });
  car.hasFrames = false;
  await advanceS(20);
  expect(session.store.getState().notice).toBe('detectorUnavailable');
  expect(devices.camera.openCount).toBe(1);
});

test('speech that fails is shown', async () => {
  const { session, advanceS } = await startTestDrive({
    arrange: ({ speaker }) => (speaker.error = new Error('No voice.')),
  });
  await advanceS(3);
  expect(session.store.getState().notice).toBe('speechFailed');
});

test('an ended drive leaves no timer, subscription or camera', async () => {
  const { devices, car, session, advanceS, stop } = await startTestDrive({ speedKmh: 40 });
  await advanceS(12);
  session.record();
  await stop();
  car.stop();
  await advanceS(20);
  expect(devices.clock.timerCount).toBe(0);
  expect(devices.motion.listenerCount + devices.location.listenerCount).toBe(0);
  expect(devices.camera.isOpen).toBe(false);
});
