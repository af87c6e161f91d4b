import { LANDSCAPE_GEOMETRY } from '../../dev/fakes/FakeCamera';
import { startTestDrive } from './testing/startTestDrive';

const FOLLOW_AT_8_M = [{ durationS: 3, leadDistanceM: 8 }];

test('a drive starts with a spoken line', async () => {
  const { devices, advanceS } = await startTestDrive();
  await advanceS(1);
  expect(devices.speaker.spokenTexts).toEqual(['Drive started. Please drive safely.']);
});

test('a lead at 8 m at 40 km/h is warned of by voice', async () => {
  const { devices, car } = await startTestDrive({ speedKmh: 40 });
  await car.run(FOLLOW_AT_8_M);
  expect(devices.speaker.spokenTexts).toContain('Too close. Keep your distance.');
});

test('a 25 s episode of close following is spoken three times', async () => {
  const { car, alerts } = await startTestDrive({ speedKmh: 40 });
  await car.run([{ durationS: 25, leadDistanceM: 8 }]);
  expect(alerts.filter((type) => type === 'closeFollow')).toHaveLength(3);
});

test('a 25 s episode of close following is one event', async () => {
  const { car, storage, session, stop } = await startTestDrive({ speedKmh: 40 });
  await car.run([{ durationS: 25, leadDistanceM: 8 }]);
  await stop();
  expect(storage.trips.getEvents(session.tripId)).toMatchObject([{ type: 'closeFollow' }]);
});

describe('with alerts off', () => {
  test('close following is not announced', async () => {
    const { car, alerts } = await startTestDrive({ speedKmh: 40, settings: { alertsOn: false } });
    await car.run(FOLLOW_AT_8_M);
    expect(alerts).toEqual(['driveStarted']);
  });

  test('close following is still counted', async () => {
    const { car, storage, session, stop } = await startTestDrive({
      speedKmh: 40,
      settings: { alertsOn: false },
    });
    await car.run(FOLLOW_AT_8_M);
    await stop();
    expect(storage.trips.getEvents(session.tripId)).toMatchObject([{ type: 'closeFollow' }]);
  });

  test('an impact is still announced', async () => {
    const { car, alerts, advanceS } = await startTestDrive({ settings: { alertsOn: false } });
    await advanceS(5);
    car.injectImpact();
    await advanceS(1);
    expect(alerts).toContain('impact');
  });
});

describe('the screen', () => {
  test.each([
    [299, false],
    [301, true],
  ])('after %i s has isDimmed %s', async (durationS, expected) => {
    const { devices, advanceS } = await startTestDrive();
    await advanceS(durationS);
    expect(devices.display.isDimmed).toBe(expected);
  });

  test('never dims when dimAfterMin is null', async () => {
    const { devices, advanceS } = await startTestDrive({ settings: { dimAfterMin: null } });
    await advanceS(301);
    expect(devices.display.isDimmed).toBe(false);
  });

  test('brightens at a warning', async () => {
    const { devices, car, advanceS } = await startTestDrive({ speedKmh: 40 });
    await advanceS(301);
    await car.run([{ durationS: 1, leadDistanceM: 8 }]);
    expect(devices.display.isDimmed).toBe(false);
  });

  test('brightens when the app leaves the foreground', async () => {
    const { devices, advanceS } = await startTestDrive();
    await advanceS(301);
    devices.status.isInForeground.set(false);
    expect(devices.display.isDimmed).toBe(false);
  });

  test('is bright and may sleep after the drive', async () => {
    const { devices, advanceS, stop } = await startTestDrive();
    await advanceS(301);
    await stop();
    expect(devices.display).toMatchObject({ isDimmed: false, isKeptAwake: false });
  });
});

test('the crop fits the frame after the camera has reopened in the other orientation', async () => {
  const { devices, advanceS } = await startTestDrive();
  devices.camera.geometry = LANDSCAPE_GEOMETRY;
  devices.camera.interrupt();
  await advanceS(2);
  const { scaledWidthPx, scaledHeightPx } = devices.camera.detectionRequest!.crop;
  expect(scaledWidthPx / scaledHeightPx).toBeCloseTo(16 / 9, 1);
});
