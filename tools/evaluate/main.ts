import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runJobs } from '../common/processPool';
import { ProgressLine } from '../common/ProgressLine';
import { resolveDataDirectory } from '../common/resolveDataDirectory';
import { runCommand } from '../common/runCommand';
import type { EvaluationJob, Result } from './Evaluation';
import { listEvaluations } from './listEvaluations';
import { reportResults, reportRunFailure } from './reportResults';

const USAGE = 'Usage: npm run evaluate -- [<data_directory> [<name_filter>...]]';

function listJobs(): EvaluationJob[] {
  const [typedDirectory, ...filters] = parseArgs({ allowPositionals: true }).positionals;
  const dataDirectory = resolveDataDirectory(typedDirectory);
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
  const results = outcomes.flatMap((outcome, index) =>
    'value' in outcome ? outcome.value : reportRunFailure(jobs[index]?.name ?? '', outcome.errorMessage),
  );
  reportResults(results);
}

runCommand(main);
