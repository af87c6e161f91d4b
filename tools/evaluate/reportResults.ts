import type { Result } from './Evaluation';
import { formatResults, getVerdict } from './formatResults';

/** Prints the table. A missed target makes the exit code 1. */
export function reportResults(results: Result[]): void {
  console.log(formatResults(results));
  if (results.some((result) => getVerdict(result) === 'MISSED')) process.exitCode = 1;
}

/** Prints why `subject` failed to run, and returns its row of the table. */
export function reportRunFailure(subject: string, errorMessage: string): Result {
  console.error(`${subject}: ${errorMessage}`);
  return { subject, metric: 'Runs', measured: 'error', target: { description: 'no error', isMet: false } };
}
