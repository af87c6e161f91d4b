import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { serveJobs } from '../common/processPool';
import { readRecording } from '../recording/readRecording';
import type { ReplayJob } from './parseJobs';
import { replayRecording } from './replayRecording';

const OUTPUT_FILE_NAME = /^(report\.json|clip-\d+\.mp4)$/;

serveJobs<ReplayJob, null>(async ({ recordingDirectory, outputDirectory }, onProgress) => {
  const recording = await readRecording(recordingDirectory);
  mkdirSync(outputDirectory, { recursive: true });
  // An earlier run's files must not pass for this one's.
  for (const name of readdirSync(outputDirectory)) {
    if (OUTPUT_FILE_NAME.test(name)) rmSync(path.join(outputDirectory, name));
  }
  const { report, clipFiles } = await replayRecording(recording, { onProgress });
  for (const [name, bytes] of clipFiles) writeFileSync(path.join(outputDirectory, name), bytes);
  writeFileSync(path.join(outputDirectory, 'report.json'), `${JSON.stringify(report, null, 2)}\n`);
  return null;
});
