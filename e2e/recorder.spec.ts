import { expect } from '@playwright/test';
import type { Clip } from '../src/storage/recordSchemas';
import { test } from './test';

function getSpansS(clip: Clip | undefined): { beforeS: number; afterS: number } {
  const toSeconds = (isoTime = ''): number => Date.parse(isoTime) / 1000;
  return {
    beforeS: toSeconds(clip?.triggerAt) - toSeconds(clip?.startAt),
    afterS: toSeconds(clip?.endAt) - toSeconds(clip?.triggerAt),
  };
}

test.beforeEach(async ({ preview }) => {
  await preview.openDrive('shortTrip');
  await preview.skip(12);
});

test('acceptance check 4: a 3 g impact saves a clip and opens Emergency contacts', async ({ preview }) => {
  await preview.page.getByRole('button', { name: '3 g impact' }).click();
  await preview.skip(12);

  await expect(preview.getScreen('emergency')).toContainText('110');
  const clips = await preview.readClips();
  expect(clips).toMatchObject([{ cause: 'impact', state: 'saved' }]);
  const { beforeS, afterS } = getSpansS(clips[0]);
  expect(beforeS + afterS).toBeLessThanOrEqual(20);
});

test('acceptance check 5: Record saves a manual clip with its trigger near the middle', async ({
  preview,
}) => {
  await preview.tap('Record');
  await preview.skip(12);

  const clips = await preview.readClips();
  expect(clips).toMatchObject([{ cause: 'manual', state: 'saved' }]);
  const { beforeS, afterS } = getSpansS(clips[0]);
  expect(Math.min(beforeS, afterS)).toBeGreaterThan(8);
  expect(Math.max(beforeS, afterS)).toBeLessThan(12);
});

test('acceptance check 10: a call during a save gives a partial clip, and the trip continues', async ({
  preview,
}) => {
  await preview.tap('Record');

  await preview.page.getByLabel('Phone call').check();
  await preview.skip(3);
  await preview.page.getByLabel('Phone call').uncheck();
  await preview.skip(12);

  expect(await preview.readClips()).toMatchObject([{ state: 'partial' }]);
  expect(await preview.readTrips()).toMatchObject([
    { state: 'recording', interruptions: [{ reason: 'call', endAt: expect.any(String) }] },
  ]);
  await expect(preview.getScreen('drive')).toContainText('Last 10 s ready');
});
