import { expect } from '@playwright/test';
import type { PreviewPage } from './PreviewPage';
import { test } from './test';

/** Leaves the summary open, with the car parked so that the speed lock has released. */
async function driveWithClip(preview: PreviewPage): Promise<void> {
  await preview.openDrive('shortTrip');
  await preview.skip(15);
  await preview.tap('Record');
  await preview.skip(12);
  await preview.stopDrive();
  await preview.skip(10);
}

test('acceptance check 6: a trip of 0.8 km is too short for diagnosis', async ({ preview }) => {
  await preview.openDrive('shortTrip');
  await preview.skip(92);

  await preview.stopDrive();

  await expect(preview.getScreen('tripSummary')).toContainText('Trip too short for diagnosis');
  expect(await preview.readTrips()).toMatchObject([
    { distanceM: expect.closeTo(800, -2), diagnosisId: null },
  ]);
});

test('acceptance check 7: 5 km with 2 hard brakes scores 80 for braking and pins both', async ({
  preview,
}) => {
  await preview.openDrive('hardBraking');
  await preview.skip(276);

  await preview.stopDrive();

  const summary = preview.getScreen('tripSummary');
  await expect(summary.getByLabel('Braking, 80')).toBeVisible();
  await expect(summary.getByTestId(/^map-pin-/).and(summary.getByLabel('Hard braking'))).toHaveCount(2);
});

test('acceptance check 9: a saved clip plays silently while the map marker moves', async ({ preview }) => {
  await driveWithClip(preview);

  await preview.tap('Manual clip');

  const player = preview.getScreen('clipPlayer');
  const video = player.locator('video');
  const marker = player.getByTestId('map-pin-vehicle');
  const getPositionS = (): Promise<number> =>
    video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(getPositionS).toBeGreaterThan(1);
  const earlierBox = await marker.boundingBox();
  await expect.poll(() => marker.boundingBox()).not.toEqual(earlierBox);
  await expect(video).toHaveJSProperty('muted', true);
});

test('acceptance check 12: deleting a trip removes it, its clips and their files', async ({ preview }) => {
  await driveWithClip(preview);
  const phone = await preview.getPhone();
  const listFilePaths = (): Promise<string[]> =>
    phone.evaluate(({ devices }) => devices.files.getFilePaths());
  expect(await listFilePaths()).toContainEqual(expect.stringMatching(/\.mp4$/));
  await preview.tap('View details');

  await preview.tap('Delete trip');
  await preview.app.getByRole('button', { name: 'Delete', exact: true }).click();

  await preview.selectTab('History');
  await expect(preview.app.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  expect(await preview.readClips()).toEqual([]);
  expect(await listFilePaths()).toEqual([]);
});
