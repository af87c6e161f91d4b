import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import type { Screenshot } from './PhonePage';

const SHEET_WIDTH_PX = 2000;
const MAX_SHEET_HEIGHT_PX = 2000;
const GAP_PX = 20;
const CAPTION_HEIGHT_PX = 44;
const BACKGROUND = '#B9C1BF';

/** Lays the screenshots out in rows at one pixel per dp, on as many sheets as they need. Returns their paths. */
export async function writeContactSheets(screenshots: Screenshot[], pathPrefix: string): Promise<string[]> {
  const sheets: { overlays: OverlayOptions[]; heightPx: number }[] = [];
  let sheet = { overlays: [] as OverlayOptions[], heightPx: 0 };
  let left = GAP_PX;
  let top = GAP_PX;
  for (const screenshot of screenshots) {
    const image = sharp(screenshot.filePath);
    const metadata = await image.metadata();
    const [widthPx, heightPx] = [metadata.width / 2, metadata.height / 2];
    if (left + widthPx + GAP_PX > SHEET_WIDTH_PX) [left, top] = [GAP_PX, sheet.heightPx];
    if (top + heightPx + CAPTION_HEIGHT_PX > MAX_SHEET_HEIGHT_PX) {
      sheets.push(sheet);
      sheet = { overlays: [], heightPx: 0 };
      [left, top] = [GAP_PX, GAP_PX];
    }
    sheet.overlays.push(
      { input: await image.resize(widthPx).toBuffer(), left, top },
      { input: createCaption(screenshot, widthPx), left, top: top + heightPx },
    );
    sheet.heightPx = Math.max(sheet.heightPx, top + heightPx + CAPTION_HEIGHT_PX);
    left += widthPx + GAP_PX;
  }
  sheets.push(sheet);

  await mkdir(path.dirname(pathPrefix), { recursive: true });
  return Promise.all(
    sheets.map(async ({ overlays, heightPx }, index) => {
      const filePath = `${pathPrefix}-${index + 1}.png`;
      const create = {
        width: SHEET_WIDTH_PX,
        height: heightPx,
        channels: 3,
        background: BACKGROUND,
      } as const;
      await sharp({ create }).composite(overlays).toFile(filePath);
      return filePath;
    }),
  );
}

function createCaption({ stateId, variant }: Screenshot, widthPx: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${CAPTION_HEIGHT_PX}" font-family="sans-serif">
      <text y="17" font-size="15" font-weight="bold">${stateId}</text><text y="33" font-size="12">${variant}</text>
    </svg>`,
  );
}
