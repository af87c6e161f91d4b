import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runJobs } from '../common/processPool';
import { ProgressLine } from '../common/ProgressLine';
import { resolveUserPath } from '../common/resolveUserPath';
import type { EvaluationJob, Result } from './Evaluation';
import { formatResults, getVerdict } from './formatResults';
import { listEvaluations } from './listEvaluations';

const DEFAULT_DATA_DIRECTORY = path.resolve(__dirname, '../../../shared');
const USAGE = 'Usage: npm run evaluate -- [<data_directory> [<name_filter>...]]';

function listJobs(): EvaluationJob[] {
  const [typedDirectory, ...filters] = parseArgs({ allowPositionals: true }).positionals;
  const dataDirectory = typedDirectory ? resolveUserPath(typedDirectory) : DEFAULT_DATA_DIRECTORY;
  if (!existsSync(path.join(dataDirectory, 'recordings'))) {
    throw new Error(`${dataDirectory} has no recordings directory. ${USAGE}`);
  }
  const names = listEvaluations(dataDirectory).map(({ name }) => name);
  const matches = names.filter(
    (name) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  if (matches.length > 0) return matches.map((name) => ({ name, dataDirectory }));
  throw new Error(`No evaluation matches ${filters.join(' or ')}. The names are ${names.join('; ')}.`);
}

async function main(): Promise<void> {
  const jobs = listJobs();
  const progress = new ProgressLine(jobs.length);
  const outcomes = await runJobs<EvaluationJob, Result[]>(
    path.join(__dirname, 'worker.ts'),
    jobs,
    ({ name }, doneFraction) => progress.update(name, doneFraction),
  );
  progress.clear();
  const results = outcomes.flatMap((outcome, index): Result[] => {
    if ('value' in outcome) return outcome.value;
    const subject = jobs[index]?.name ?? '';
    console.error(`${subject}: ${outcome.errorMessage}`);
    return [
      { subject, metric: 'Runs', measured: 'error', target: { description: 'no error', isMet: false } },
    ];
  });
  console.log(formatResults(results));
  if (results.some((result) => getVerdict(result) === 'MISSED')) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
