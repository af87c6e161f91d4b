import path from 'node:path';
import type { Browser } from '@playwright/test';
import { createUserActions } from './createUserActions';
import type { ScreenshotPage } from './page/ScreenshotPage';
import { SCREENS, type Launch } from './variants';

const ACTION_TIMEOUT_MS = 10_000;
/** The longest animation, a gauge or route being drawn, takes 600 ms. */
const SETTLE_DURATION_MS = 800;
const RESTYLE_DURATION_MS = 300;

export interface Screenshot {
  stateId: string;
  /** Such as `ja-dark-small`. */
  variant: string;
  filePath: string;
}

/** Launches the app into a state and saves it in each colour scheme. Rejects when the page throws. */
export async function captureLaunch(
  browser: Browser,
  pageUrl: string,
  launch: Launch,
  outputDirectory: string,
): Promise<Screenshot[]> {
  const { stateId, language, size, orientation, colorSchemes } = launch;
  const { viewport, insets } = SCREENS[size][orientation];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    colorScheme: colorSchemes[0],
    timezoneId: 'Asia/Tokyo',
  });
  try {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && console.warn(`${stateId}: ${message.text()}`),
    );
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const [name, action] of Object.entries(createUserActions(page)))
      await page.exposeFunction(name, action);

    await page.goto(pageUrl);
    await page.evaluate(
      (options) =>
        (window as unknown as ScreenshotPage).showState(
          options.stateId,
          options.language,
          options.orientation,
        ),
      launch,
    );
    const screenshots: Screenshot[] = [];
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(screenshots.length === 0 ? SETTLE_DURATION_MS : RESTYLE_DURATION_MS);
      const variant = `${language}-${colorScheme}-${size}${orientation === 'landscape' ? '-landscape' : ''}`;
      const filePath = path.join(outputDirectory, `${stateId}.${variant}.png`);
      await page.screenshot({ path: filePath });
      screenshots.push({ stateId, variant, filePath });
    }
    if (errors.length > 0) throw new Error(errors.join('\n'));
    return screenshots;
  } finally {
    await page.context().close();
  }
}
