import path from 'node:path';
import { parseArgs } from 'node:util';
import type { UpdateOptions } from './updateFacilities';

export const USAGE =
  'Usage: npm run content:facilities -- [saved.csv | --endpoint URL] [--output FILE] [--min-count N]';

const DEFAULT_ENDPOINT = 'https://query.wikidata.org/sparql';
const DEFAULT_OUTPUT_PATH = path.join(__dirname, '../../../src/content/data/facilities.json');
/** Wikidata holds about 1,700. Far fewer means a truncated response or a class that the query no longer finds. */
const DEFAULT_MIN_FACILITY_COUNT = '1500';

export function parseArguments(args: string[]): UpdateOptions | 'help' {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      endpoint: { type: 'string' },
      output: { type: 'string', default: DEFAULT_OUTPUT_PATH },
      'min-count': { type: 'string', default: DEFAULT_MIN_FACILITY_COUNT },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return 'help';

  const [csvPath] = positionals;
  if (positionals.length > 1 || (csvPath !== undefined && values.endpoint !== undefined)) {
    throw new Error(`Give either one CSV file or --endpoint.\n${USAGE}`);
  }
  if (!/^[1-9]\d*$/.test(values['min-count'])) {
    throw new Error(`--min-count must be a positive integer, but is "${values['min-count']}".`);
  }
  return {
    source: csvPath === undefined ? { endpoint: values.endpoint ?? DEFAULT_ENDPOINT } : { csvPath },
    outputPath: values.output,
    minFacilityCount: Number(values['min-count']),
  };
}
