import { expect, type FrameLocator, type JSHandle, type Locator, type Page } from '@playwright/test';
import type { PreviewOptions } from '../dev/preview/previewOptions';
import type { PreviewPhone } from '../dev/preview/PreviewPhone';
import type { Route } from '../src/navigation/Route';
import type { Clip, TripRecord } from '../src/storage/recordSchemas';

/** The browser preview: the app in its frame, and the panel beside it. */
export class PreviewPage {
  readonly app: FrameLocator;
  /** One item for each utterance, newest first. */
  readonly captions: Locator;

  constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe');
    this.captions = page.getByRole('log').getByRole('listitem');
  }

  async open(options: Partial<PreviewOptions> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams(options)}`);
  }

  async openDrive(scenario: PreviewOptions['scenario']): Promise<void> {
    await this.open({ scenario });
    await expect(this.getScreen('drive')).toBeVisible();
  }

  getScreen(name: Route['name']): Locator {
    return this.app.getByTestId(`screen-${name}`);
  }

  getCaptions(text: string | RegExp): Locator {
    return this.captions.filter({ hasText: text });
  }

  async tap(name: string): Promise<void> {
    await this.app.getByRole('button', { name }).last().click();
  }

  async selectTab(name: string): Promise<void> {
    await this.app.getByRole('tab', { name }).click();
  }

  /** Holds Stop drive until the summary opens. */
  async stopDrive(): Promise<void> {
    await this.app.getByRole('button', { name: 'Stop drive' }).hover();
    await this.page.mouse.down();
    await expect(this.getScreen('tripSummary')).toBeVisible();
    await this.page.mouse.up();
  }

  /** Plays simulated time as fast as possible. */
  async skip(durationS: number): Promise<void> {
    await (
      await this.getPhone()
    ).evaluate((phone, seconds) => phone.clockDriver.skip(seconds * 1000), durationS);
  }

  async readTrips(): Promise<(TripRecord | null)[]> {
    return (await this.getPhone()).evaluate((phone) => {
      const { trips } = phone.readStorage();
      return trips.listSummaries({ limit: Infinity }).map(({ id }) => trips.getRecord(id));
    });
  }

  async readClips(): Promise<Clip[]> {
    return (await this.getPhone()).evaluate((phone) => phone.readStorage().clips.listAll());
  }

  getPhone(): Promise<JSHandle<PreviewPhone>> {
    return this.app.locator('html').evaluateHandle(() => window.phone);
  }
}
