import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../tools/common/findChromium';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const BASE_URL = 'http://localhost:5183';

export default defineConfig({
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  // The preview runs in real time and encodes video, which takes most of two cores.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 1280, height: 820 },
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${new URL(BASE_URL).port} --strictPort`,
    cwd: PROJECT_DIRECTORY,
    url: BASE_URL,
  },
});
