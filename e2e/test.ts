import { test as base, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Adds the preview to each test, and fails the test when the page throws. */
export const test = base.extend<{ preview: PreviewPage }>({
  preview: async ({ page }, runTest) => {
    const errorStacks: string[] = [];
    page.on('pageerror', (error) => errorStacks.push(error.stack ?? error.message));
    // Vite's socket would reload the page whenever a source file is saved.
    await page.routeWebSocket(/localhost/, () => {});
    await runTest(new PreviewPage(page));
    expect(errorStacks).toEqual([]);
  },
});
