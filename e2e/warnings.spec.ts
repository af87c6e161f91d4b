import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { test } from './test';

const REAL_VIDEO_PATH = path.join(__dirname, '../../shared/recordings/modified-queue-at-40kmh/video.mp4');
const FOLLOWING_SPEECH = 'Too close. Keep your distance.';

test('a fresh preview shows a labelled simulated drive that warns within a minute', async ({ preview }) => {
  await preview.page.goto('/');

  await expect(preview.page.getByRole('heading', { name: 'Simulated drive' })).toBeVisible();
  await expect(preview.app.getByTestId('warning-border')).toBeVisible({ timeout: 60_000 });
});

test('acceptance check 2: 8 m behind a car at 40 km/h gives a spoken warning and a red border', async ({
  preview,
}) => {
  await preview.openDrive('following');
  const phone = await preview.getPhone();
  const phases = [
    { durationS: 6, speedKmh: 40, leadDistanceM: 26 },
    { durationS: 8, leadDistanceM: 8 },
  ];

  await phone.evaluate(({ drive }, closingPhases) => drive.play(closingPhases), phases);
  await preview.skip(15);

  await expect(preview.getCaptions(FOLLOWING_SPEECH).first()).toBeVisible();
  await expect(preview.app.getByTestId('warning-border')).toBeVisible();
});

test('acceptance check 3: the departure notice plays once', async ({ preview }) => {
  await preview.openDrive('departure');

  await preview.skip(40);

  await expect(preview.getCaptions('The vehicle ahead has moved off.')).toHaveCount(1);
});

test('the real model on a real video gives a spoken warning and a red border', async ({ preview }) => {
  test.skip(!existsSync(REAL_VIDEO_PATH), `${REAL_VIDEO_PATH} is absent.`);
  await preview.open({ start: 'home' });

  await preview.page.getByLabel('Speed (km/h)').fill('40');
  await preview.page.getByLabel('Dashcam MP4').setInputFiles(REAL_VIDEO_PATH);

  await expect(preview.page.getByRole('heading', { name: 'Real model on video.mp4' })).toBeVisible();
  await expect(preview.getCaptions(FOLLOWING_SPEECH).first()).toBeVisible({ timeout: 60_000 });
  await expect(preview.app.getByTestId('warning-border')).toBeVisible();
});

test('a file that is no video gets an explanation', async ({ preview }) => {
  await preview.open({ start: 'home' });

  const file = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('text') };
  await preview.page.getByLabel('Dashcam MP4').setInputFiles(file);

  await expect(preview.page.getByRole('alert')).toContainText('cannot play notes.mp4');
});
