import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { findChromium } from '../common/findChromium';
import { mapConcurrently } from '../common/mapConcurrently';
import { captureLaunch } from './captureLaunch';
import type { ScreenshotPage, StateDescription } from './page/ScreenshotPage';
import { servePage } from './servePage';
import { COLOR_SCHEMES, LANGUAGES, PHONE_SIZES, type Launch } from './variants';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Each page keeps a renderer and the compositor busy. */
const CONCURRENT_PAGE_COUNT = Math.ceil(availableParallelism() / 2);

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' }, scheme: { type: 'string' }, size: { type: 'string' } },
});

function selectValues<Value extends string>(name: keyof typeof options, values: readonly Value[]): Value[] {
  const selected = values.filter((value) => (options[name] ?? value) === value);
  if (selected.length === 0) throw new Error(`--${name} must be one of ${values.join(', ')}.`);
  return selected;
}

function listLaunches({ id, orientations, isAlwaysDark }: StateDescription): Launch[] {
  const colorSchemes = isAlwaysDark ? ['dark' as const] : selectValues('scheme', COLOR_SCHEMES);
  return orientations.flatMap((orientation) =>
    selectValues('size', PHONE_SIZES).flatMap((size) =>
      selectValues('language', LANGUAGES).map((language) => ({
        stateId: id,
        language,
        size,
        orientation,
        colorSchemes,
      })),
    ),
  );
}

async function listMatchingStates(browser: Browser, pageUrl: string): Promise<StateDescription[]> {
  const page = await browser.newPage();
  page.on('pageerror', (error) => console.error(error));
  await page.goto(pageUrl);
  const states = await page.evaluate(() => (window as unknown as ScreenshotPage).listStates());
  await page.close();
  const matches = states.filter(
    ({ id }) => filters.length === 0 || filters.some((filter) => id.includes(filter)),
  );
  if (matches.length > 0) return matches;
  throw new Error(
    `No state matches ${filters.join(' or ')}. The states are ${states.map(({ id }) => id).join(', ')}.`,
  );
}

async function captureStates(browser: Browser, pageUrl: string): Promise<void> {
  const launches = (await listMatchingStates(browser, pageUrl)).flatMap(listLaunches);
  const results = await mapConcurrently(launches, CONCURRENT_PAGE_COUNT, (launch) =>
    captureLaunch(browser, pageUrl, launch, OUTPUT_DIRECTORY).catch((error: Error) => {
      console.error(`${launch.stateId} (${launch.language}, ${launch.size}) failed: ${error.message}`);
      process.exitCode = 1;
      return [];
    }),
  );
  const screenshots = results.flat();
  console.log(`Saved ${screenshots.length} screenshots in ${OUTPUT_DIRECTORY}`);
  for (const area of new Set(screenshots.map(({ stateId }) => path.dirname(stateId)))) {
    const areaScreenshots = screenshots.filter(({ stateId }) => path.dirname(stateId) === area);
    const sheetPaths = await writeContactSheets(areaScreenshots, path.join(OUTPUT_DIRECTORY, 'sheets', area));
    console.log(sheetPaths.join('\n'));
  }
}

async function main(): Promise<void> {
  const executablePath = findChromium();
  const server = await servePage();
  const browser = await chromium.launch({ executablePath });
  try {
    await captureStates(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
