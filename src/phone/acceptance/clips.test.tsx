import { screen } from '@testing-library/react-native';
import { probeVideo } from '../../../dev/recorder/testing/testVideo';
import type { Clip } from '../../storage/recordSchemas';
import { PLATFORMS, type PlatformName } from '../testing/Hardware';
import { launchDrive, type LaunchedApp } from '../testing/launchApp';

/** Drives until the buffer holds more than the 10 s before a trigger. */
async function launchWithFullBuffer(platform: PlatformName) {
  const app = await launchDrive(platform);
  await app.drive([{ durationS: 8, speedKmh: 40 }, { durationS: 6 }]);
  return app;
}

function probeDurationS(app: LaunchedApp, clip: Clip) {
  const { files } = app.phone.hardware;
  const filePath = files.getFilePaths().find((path) => path.endsWith(clip.filePath))!;
  return Number(probeVideo(files.readFile(filePath)).format.duration);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('acceptance check 4: a 3 g impact saves a clip of at most 20 s and opens Emergency contacts', async () => {
    const app = await launchWithFullBuffer(platform);
    app.phone.hardware.drive.injectImpact(3);
    await app.advanceBy(25_000);

    const clips = app.readStorage().clips.listAll();
    expect(clips).toMatchObject([{ cause: 'impact', state: 'saved' }]);
    expect(probeDurationS(app, clips[0]!)).toBeGreaterThan(18);
    expect(probeDurationS(app, clips[0]!)).toBeLessThanOrEqual(20);
    expect(screen.getByRole('button', { name: /Ambulance/ })).toBeTruthy();
  });

  test('acceptance check 5: Record saves a manual clip with the trigger near its middle', async () => {
    const app = await launchWithFullBuffer(platform);
    await app.press(/^Record/);
    await app.advanceBy(11_000);

    const clips = app.readStorage().clips.listAll();
    expect(clips).toMatchObject([{ cause: 'manual', state: 'saved' }]);
    const { startAt, triggerAt, endAt } = clips[0]!;
    const middleEpochMs = (Date.parse(startAt) + Date.parse(endAt)) / 2;
    expect(Math.abs(Date.parse(triggerAt) - middleEpochMs)).toBeLessThan(1_000);
  });

  test('acceptance check 10: a call during a save leaves a partial clip, and the trip continues after it', async () => {
    const app = await launchWithFullBuffer(platform);
    await app.press(/^Record/);
    app.phone.system.isInCall = true;
    await app.advanceBy(5_000);
    expect(app.readStorage().clips.listAll()).toMatchObject([{ state: 'partial' }]);
    expect(app.phone.camera.isRunning).toBe(false);

    app.phone.system.isInCall = false;
    await app.advanceBy(3_000);
    expect(app.phone.camera.isRunning).toBe(true);
    await app.stopDrive();
    expect(app.readLatestTrip()).toMatchObject({ state: 'finished', interruptions: [{ reason: 'call' }] });
  });
});

test('a phone whose GPU cannot run the detector still saves clips', async () => {
  const app = await launchDrive(
    'android',
    ({ detector }) => (detector.resizeError = new Error('VkResult -13')),
  );
  await app.advanceBy(12_000);
  await app.press(/^Record/);
  await app.advanceBy(11_000);
  expect(app.readStorage().clips.listAll()).toMatchObject([{ state: 'saved' }]);
});

test('stopping a drive releases the camera and the screen', async () => {
  const app = await launchDrive('android');
  await app.stopDrive();
  expect([app.phone.camera.isRunning, app.phone.screen.isKeptAwake]).toEqual([false, false]);
});
