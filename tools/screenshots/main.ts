import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { findChromium } from '../common/findChromium';
import { mapConcurrently } from '../common/mapConcurrently';
import type { StateDescription } from './page/ScreenshotPage';
import { PhonePage, type Screenshot } from './PhonePage';
import { servePage } from './servePage';
import { COLOR_SCHEMES, LANGUAGES, ORIENTATIONS, PHONE_SIZES, type Launch } from './variants';
import { writeContactSheets } from './writeContactSheets';
import { README_LAUNCHES, writeReadmeImage } from './writeReadmeImage';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const README_IMAGE_PATH = path.resolve(__dirname, '../../docs/images/screens.png');
/** Each page keeps a renderer and the compositor busy. */
const PAGE_COUNT = Math.ceil(availableParallelism() / 2);

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    scheme: { type: 'string' },
    size: { type: 'string' },
    orientation: { type: 'string' },
    'large-text': { type: 'boolean', default: false },
    readme: { type: 'boolean', default: false },
  },
});

function selectValues<Value extends string>(name: keyof typeof options, values: readonly Value[]): Value[] {
  const selected = values.filter((value) => (options[name] ?? value) === value);
  if (selected.length === 0) throw new Error(`--${name} must be one of ${values.join(', ')}.`);
  return selected;
}

function listLaunches({ id, orientations, isAlwaysDark }: StateDescription): Launch[] {
  const colorSchemes = isAlwaysDark ? ['dark' as const] : selectValues('scheme', COLOR_SCHEMES);
  return selectValues('orientation', ORIENTATIONS)
    .filter((orientation) => orientations.includes(orientation))
    .flatMap((orientation) =>
      selectValues('size', PHONE_SIZES).flatMap((size) =>
        selectValues('language', LANGUAGES).map((language) => ({
          stateId: id,
          language,
          size,
          orientation,
          colorSchemes,
          hasLargeText: options['large-text'],
        })),
      ),
    );
}

function selectStates(states: StateDescription[]): StateDescription[] {
  const matches = states.filter(
    ({ id }) => filters.length === 0 || filters.some((filter) => id.includes(filter)),
  );
  if (matches.length > 0) return matches;
  throw new Error(
    `No state matches ${filters.join(' or ')}. The states are ${states.map(({ id }) => id).join(', ')}.`,
  );
}

async function captureLaunches(
  launches: Launch[],
  openPage: () => Promise<PhonePage>,
): Promise<Screenshot[]> {
  const idlePages: PhonePage[] = [];
  const results = await mapConcurrently(launches, PAGE_COUNT, async (launch) => {
    const page = idlePages.pop() ?? (await openPage());
    try {
      return await page.capture(launch, OUTPUT_DIRECTORY);
    } catch (error) {
      console.error(`${launch.stateId} (${launch.language}, ${launch.size}) failed: ${String(error)}`);
      process.exitCode = 1;
      return [];
    } finally {
      idlePages.push(page);
    }
  });
  return results.flat();
}

async function updateContactSheets(openPage: () => Promise<PhonePage>): Promise<void> {
  const states = selectStates(await (await openPage()).listStates());
  const screenshots = await captureLaunches(states.flatMap(listLaunches), openPage);
  console.log(`Saved ${screenshots.length} screenshots in ${OUTPUT_DIRECTORY}`);
  for (const area of new Set(screenshots.map(({ stateId }) => path.dirname(stateId)))) {
    const areaScreenshots = screenshots.filter(({ stateId }) => path.dirname(stateId) === area);
    const sheetPaths = await writeContactSheets(areaScreenshots, path.join(OUTPUT_DIRECTORY, 'sheets', area));
    console.log(sheetPaths.join('\n'));
  }
}

async function updateReadmeImage(openPage: () => Promise<PhonePage>): Promise<void> {
  const screenshots = await captureLaunches(README_LAUNCHES, openPage);
  if (screenshots.length < README_LAUNCHES.length) throw new Error(`${README_IMAGE_PATH} was not changed.`);
  await writeReadmeImage(screenshots, README_IMAGE_PATH);
  console.log(README_IMAGE_PATH);
}

async function main(): Promise<void> {
  const executablePath = findChromium();
  const server = await servePage(options['large-text']);
  const browser = await chromium.launch({ executablePath });
  try {
    const update = options.readme ? updateReadmeImage : updateContactSheets;
    await update(() => PhonePage.open(browser, server.url));
  } finally {
    await browser.close();
    await server.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
