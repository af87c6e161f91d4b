import { expect } from '@playwright/test';
import { test } from './test';

test.beforeEach(async ({ preview }) => {
  await preview.open({ start: 'home' });
  await preview.selectTab('Advice');
});

test('acceptance check 11: searching for "battery" lists matching articles', async ({ preview }) => {
  await preview.app.getByPlaceholder('Search car troubles').fill('battery');

  await expect(preview.app.getByRole('button', { name: /tyre/ })).toHaveCount(0);
  await expect(preview.app.getByRole('button', { name: 'The battery is flat' })).toBeVisible();
  await expect(preview.app.getByRole('button', { name: 'Using jump leads' })).toBeVisible();
});

test('acceptance check 11: searching for nonsense shows "No advice found"', async ({ preview }) => {
  await preview.app.getByPlaceholder('Search car troubles').fill('qzxwvk');

  await expect(preview.app.getByText('No advice found')).toBeVisible();
});
