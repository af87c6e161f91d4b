import { expect } from '@playwright/test';
import { test } from './test';

test('acceptance check 1: with location refused, Start drive explains and creates no trip', async ({
  preview,
}) => {
  await preview.open({ start: 'firstLaunch', access: 'locationDenied' });
  await preview.tap('I understand');
  await preview.tap('Continue');
  await preview.tap('Not now');
  await preview.tap('Continue');
  await preview.tap('Continue');

  await preview.tap('Start drive');

  await expect(preview.getScreen('permissionHelp')).toContainText('Location is needed to drive');
  expect(await preview.readTrips()).toEqual([]);
});

test('acceptance check 8: in a covered region the slogan shows and plays once', async ({ preview }) => {
  await preview.open({ start: 'home', position: 'nagoya' });

  await expect(preview.app.getByText('Traffic safety slogan')).toBeVisible();
  await preview.skip(30);

  await expect(preview.captions).toHaveText([/\p{Script=Hiragana}/u]);
});

test('acceptance check 8: in an uncovered region no slogan shows or plays', async ({ preview }) => {
  await preview.open({ start: 'home', position: 'abroad' });

  await expect(preview.app.getByText('GPS ready')).toBeVisible();
  await preview.skip(30);

  await expect(preview.app.getByText('Traffic safety slogan')).toBeHidden();
  await expect(preview.captions).toHaveCount(0);
});
