import path from 'node:path';
import { parseArgs } from 'node:util';
import { resolveUserPath } from '../common/resolveUserPath';

const USAGE = 'Usage: npm run replay -- <recording_directory>... --output <output_directory>';

export interface ReplayJob {
  name: string;
  recordingDirectory: string;
  outputDirectory: string;
}

/** Throws a one-line message when the command line is wrong. */
export function parseJobs(args: string[]): ReplayJob[] {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  const { output } = values;
  if (!output || positionals.length === 0) throw new Error(USAGE);

  const jobsByName = new Map<string, ReplayJob>();
  for (const recordingDirectory of new Set(positionals.map(resolveUserPath))) {
    const name = path.basename(recordingDirectory);
    const outputDirectory = path.join(resolveUserPath(output), name);
    const other = jobsByName.get(name);
    if (other)
      throw new Error(
        `${other.recordingDirectory} and ${recordingDirectory} would both write ${outputDirectory}.`,
      );
    jobsByName.set(name, { name, recordingDirectory, outputDirectory });
  }
  return [...jobsByName.values()];
}
