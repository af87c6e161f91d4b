import path from 'node:path';
import { runJobs } from '../common/processPool';
import { ProgressLine } from '../common/ProgressLine';
import { reportFailure, runCommand } from '../common/runCommand';
import { parseJobs } from './parseJobs';

async function main(): Promise<void> {
  const jobs = parseJobs(process.argv.slice(2));
  const progress = new ProgressLine(jobs.length);
  const outcomes = await runJobs(path.join(__dirname, 'worker.ts'), jobs, ({ name }, doneFraction) =>
    progress.update(name, doneFraction),
  );
  progress.clear();
  for (const [index, { outputDirectory }] of jobs.entries()) {
    const outcome = outcomes[index];
    if (outcome && 'errorMessage' in outcome) reportFailure(outcome.errorMessage);
    else console.log(path.join(outputDirectory, 'report.json'));
  }
}

runCommand(main);
