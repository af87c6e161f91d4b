import path from 'node:path';
import type { Browser, CDPSession, Page } from '@playwright/test';
import { createUserActions } from './createUserActions';
import type { ScreenshotPage, StateDescription } from './page/ScreenshotPage';
import { getVariantName, SCREENS, type Launch } from './variants';

const ACTION_TIMEOUT_MS = 20_000;
/** The longest animation, a gauge or route being drawn, takes 600 ms. */
const SETTLE_DURATION_MS = 800;
const RESTYLE_DURATION_MS = 300;

export interface Screenshot {
  stateId: string;
  /** Such as `ja-dark-small`. */
  variant: string;
  filePath: string;
}

/** A browser page that is reloaded for each launch, which costs far less than opening a new one. */
export class PhonePage {
  private stateId = '';
  private errors: string[] = [];

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly pageUrl: string,
  ) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') console.warn(`${this.stateId}: ${message.text()}`);
    });
  }

  static async open(browser: Browser, pageUrl: string): Promise<PhonePage> {
    const page = await browser.newPage({ deviceScaleFactor: 2, timezoneId: 'Asia/Tokyo' });
    for (const [name, action] of Object.entries(createUserActions(page)))
      await page.exposeFunction(name, action);
    return new PhonePage(page, await page.context().newCDPSession(page), pageUrl);
  }

  async listStates(): Promise<StateDescription[]> {
    await this.page.goto(this.pageUrl);
    this.throwPageErrors();
    return this.page.evaluate(() => (window as unknown as ScreenshotPage).listStates());
  }

  /** Launches the app into a state and saves it in each colour scheme. Rejects when the page throws. */
  async capture(launch: Launch, outputDirectory: string): Promise<Screenshot[]> {
    const { page } = this;
    await this.launchApp(launch);
    const screenshots: Screenshot[] = [];
    for (const colorScheme of launch.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(screenshots.length === 0 ? SETTLE_DURATION_MS : RESTYLE_DURATION_MS);
      const variant = getVariantName(launch, colorScheme);
      const filePath = path.join(outputDirectory, `${launch.stateId}.${variant}.png`);
      await page.screenshot({ path: filePath });
      screenshots.push({ stateId: launch.stateId, variant, filePath });
    }
    this.throwPageErrors();
    return screenshots;
  }

  private async launchApp(launch: Launch): Promise<void> {
    const { page } = this;
    const { viewport, insets } = SCREENS[launch.size][launch.orientation];
    // The previous state may have left the button pressed.
    await page.mouse.up();
    this.stateId = launch.stateId;
    this.errors = [];
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: launch.colorSchemes[0] });
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(this.pageUrl);
    await page.evaluate(
      ({ stateId, language, orientation }) =>
        (window as unknown as ScreenshotPage).showState(stateId, language, orientation),
      launch,
    );
  }

  private throwPageErrors(): void {
    if (this.errors.length > 0) throw new Error(this.errors.join('\n'));
  }
}
