import { test as base, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Adds the preview to each test, and fails the test when the page throws. */
export const test = base.extend<{ preview: PreviewPage }>({
  preview: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    // Vite's socket would reload the page whenever a source file is saved.
    await page.routeWebSocket(/localhost/, () => {});
    await runTest(new PreviewPage(page));
    expect(errors).toEqual([]);
  },
});
