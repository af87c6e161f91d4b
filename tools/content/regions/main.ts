import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../../common/runCommand';
import { writeJsonRows } from '../writeJsonRows';
import { buildRegions } from './buildRegions';

const DEFAULT_OUTPUT_PATH = path.join(__dirname, '../../../src/content/data/regions.json');

runCommand(async () => {
  const { values } = parseArgs({ options: { output: { type: 'string', default: DEFAULT_OUTPUT_PATH } } });
  const regions = buildRegions();
  await writeJsonRows(values.output, regions);
  console.log(`Wrote ${regions.length} regions to ${values.output}.`);
});
