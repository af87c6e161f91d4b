import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Screenshot } from './PhonePage';
import { SCREENS, type Launch } from './variants';

const STATE_IDS = [
  'home/with-trips',
  'drive/too-close',
  'emergency/after-impact',
  'summary/scored',
  'clip/impact',
];
export const README_LAUNCHES = STATE_IDS.map((stateId): Launch => ({
  stateId,
  language: 'en',
  size: 'large',
  orientation: 'portrait',
  colorSchemes: ['light'],
  hasLargeText: false,
}));

const { width: SCREEN_WIDTH_PX, height: SCREEN_HEIGHT_PX } = SCREENS.large.portrait.viewport;
const GAP_PX = 32;
const CORNER_RADIUS_PX = 44;
/** Sets off both light and dark screens, on a light or a dark page. */
const BACKGROUND = '#D5DCDA';

/** Lays the screenshots side by side, with a phone's rounded corners, in one 256-colour PNG. */
export async function writeReadmeImage(screenshots: Screenshot[], filePath: string): Promise<void> {
  const mask = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH_PX}" height="${SCREEN_HEIGHT_PX}">
      <rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}" />
    </svg>`,
  );
  const overlays = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot.filePath)
        .resize(SCREEN_WIDTH_PX)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP_PX + index * (SCREEN_WIDTH_PX + GAP_PX),
      top: GAP_PX,
    })),
  );
  const width = GAP_PX + screenshots.length * (SCREEN_WIDTH_PX + GAP_PX);
  const height = SCREEN_HEIGHT_PX + 2 * GAP_PX;
  await mkdir(path.dirname(filePath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(overlays)
    .png({ palette: true, effort: 10 })
    .toFile(filePath);
}
