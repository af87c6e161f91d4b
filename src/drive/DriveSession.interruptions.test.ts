import { startTestDrive, type TestDrive } from './testing/startTestDrive';

const MINUTE_S = 60;

function getRecord({ storage, session }: TestDrive) {
  return storage.trips.getRecord(session.tripId)!;
}

const CAUSES = {
  call: ({ devices }: TestDrive, isActive: boolean) => devices.status.isInCall.set(isActive),
  background: ({ devices }: TestDrive, isActive: boolean) => devices.status.isInForeground.set(!isActive),
  cameraTaken: ({ devices }: TestDrive, isActive: boolean) => {
    devices.camera.openError = isActive ? new Error('The camera is in use.') : null;
    if (isActive) devices.camera.interrupt();
  },
};

describe.each(Object.entries(CAUSES))('an interruption by %s', (reason, setActive) => {
  async function interruptFor20S() {
    const drive = await startTestDrive({ speedKmh: 40 });
    await drive.advanceS(5);
    setActive(drive, true);
    await drive.advanceS(20);
    return drive;
  }

  async function interruptAndResume() {
    const drive = await interruptFor20S();
    setActive(drive, false);
    await drive.advanceS(10);
    return drive;
  }

  test('releases the camera and says why', async () => {
    const { devices, session } = await interruptFor20S();
    expect(devices.camera.isOpen).toBe(false);
    expect(session.store.getState()).toMatchObject({ notice: reason, recorder: 'off' });
  });

  test('is spoken when it begins and when it ends', async () => {
    const { alerts } = await interruptAndResume();
    expect(alerts).toEqual(['driveStarted', 'paused', 'resumed']);
  });

  test('is noted in a trip that still ends as finished', async () => {
    const drive = await interruptAndResume();
    await drive.stop();
    expect(getRecord(drive)).toMatchObject({
      state: 'finished',
      interruptions: [{ reason, startAt: expect.any(String), endAt: expect.any(String) }],
    });
  });
});

test('a camera that is lost just before a call is noted as the call', async () => {
  const drive = await startTestDrive();
  drive.devices.camera.interrupt();
  await drive.advanceS(0.3);
  drive.devices.status.isInCall.set(true);
  await drive.advanceS(5);
  expect(getRecord(drive).interruptions).toMatchObject([{ reason: 'call' }]);
});

describe('heat', () => {
  test('at fair lowers the rate of analysed frames', async () => {
    const { devices, car, advanceS } = await startTestDrive({ speedKmh: 40 });
    await car.run([{ durationS: 5, leadDistanceM: 40 }]);
    const coolIntervalMs = devices.camera.detectionRequest!.intervalMs;
    devices.status.thermalState.set('fair');
    await advanceS(1);
    expect(devices.camera.detectionRequest!.intervalMs).toBeGreaterThan(coolIntervalMs);
  });

  test('at serious stops the camera and says so', async () => {
    const { devices, alerts, advanceS } = await startTestDrive();
    devices.status.thermalState.set('serious');
    await advanceS(5);
    expect(devices.camera.isOpen).toBe(false);
    expect(alerts).toContain('heatSerious');
  });

  test.each([
    [9, true],
    [12, false],
  ])('at serious, %i s into a clip, leaves camera.isOpen %s', async (durationS, expected) => {
    const { devices, session, advanceS } = await startTestDrive();
    await advanceS(12);
    session.record();
    devices.status.thermalState.set('serious');
    await advanceS(durationS);
    expect(devices.camera.isOpen).toBe(expected);
  });

  test('that flaps does not cycle the camera', async () => {
    const { devices, advanceS } = await startTestDrive();
    for (let index = 0; index < 10; index++) {
      devices.status.thermalState.set(index % 2 === 0 ? 'serious' : 'fair');
      await advanceS(20);
    }
    expect(devices.camera.openCount).toBe(1);
  });

  test('that has been gone for a minute restarts the camera', async () => {
    const { devices, advanceS } = await startTestDrive();
    devices.status.thermalState.set('serious');
    await advanceS(5);
    devices.status.thermalState.set('fair');
    await advanceS(61);
    expect(devices.camera.isOpen).toBe(true);
  });

  test('at critical ends the trip and saves it with its diagnosis', async () => {
    const drive = await startTestDrive({ speedKmh: 80 });
    await drive.advanceS(60);
    drive.devices.status.thermalState.set('critical');
    await drive.advanceS(2);
    expect(getRecord(drive)).toMatchObject({ state: 'interrupted', diagnosisId: expect.any(String) });
  });
});

describe('a forgotten drive', () => {
  test.each([
    [29, 'recording'],
    [31, 'finished'],
  ])('after %i minutes at rest is %s', async (minuteCount, expected) => {
    const drive = await startTestDrive({ isCameraPermitted: false });
    await drive.advanceS(minuteCount * MINUTE_S);
    expect(getRecord(drive).state).toBe(expected);
  });

  test('in the background ends at its last movement', async () => {
    const drive = await startTestDrive({ speedKmh: 40 });
    await drive.advanceS(20);
    drive.devices.status.isInForeground.set(false);
    drive.car.stop();
    await drive.advanceS(31 * MINUTE_S);
    expect(getRecord(drive).state).toBe('finished');
    expect(getRecord(drive).durationS).toBeLessThan(MINUTE_S);
  });
});

test('a drive without the camera permission runs and says so', async () => {
  const { devices, session, alerts, advanceS } = await startTestDrive({ isCameraPermitted: false });
  await advanceS(5);
  expect(devices.camera.openCount).toBe(0);
  expect(alerts).toContain('cameraNotPermitted');
  expect(session.store.getState()).toMatchObject({ phase: 'running', notice: 'cameraNotPermitted' });
});
