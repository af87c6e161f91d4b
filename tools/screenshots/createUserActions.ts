import type { Locator, Page } from '@playwright/test';
import type { UserActions } from './ScreenshotState';

const SWIPE_STEP_COUNT = 10;

export function createUserActions(page: Page): UserActions {
  // Screens lower in the stack and the other tabs stay in the document; the topmost comes last.
  const find = (label: string): Locator =>
    page
      .getByText(label, { exact: true })
      .or(page.getByLabel(label, { exact: true }))
      .or(page.getByPlaceholder(label, { exact: true }))
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();

  const press = async (label: string): Promise<void> => {
    await find(label).hover();
    await page.mouse.down();
  };

  return {
    tap: (label) => find(label).click(),
    press,
    type: (label, text) => find(label).and(page.locator('input, textarea')).fill(text),
    async swipe(label, distanceDp) {
      await press(label);
      const box = await find(label).boundingBox();
      if (!box) throw new Error(`The element labelled "${label}" disappeared.`);
      const targetX = box.x + box.width / 2 + distanceDp;
      await page.mouse.move(targetX, box.y + box.height / 2, { steps: SWIPE_STEP_COUNT });
      await page.mouse.up();
    },
    async scroll(distanceDp) {
      const [centreX, centreY] = await page.evaluate(() => [innerWidth / 2, innerHeight / 2] as const);
      await page.mouse.move(centreX, centreY);
      await page.mouse.wheel(0, distanceDp);
    },
  };
}
