import { serveJobs } from '../common/processPool';
import { readRecording } from '../recording/readRecording';
import { replayRecording } from '../replay/replayRecording';
import type { EvaluationJob, Result } from './Evaluation';
import { listEvaluations } from './listEvaluations';

serveJobs<EvaluationJob, Result[]>(async ({ name, dataDirectory }, onProgress) => {
  const evaluation = listEvaluations(dataDirectory).find((candidate) => candidate.name === name);
  if (!evaluation) throw new Error(`There is no evaluation named ${name}.`);
  return evaluation.run({
    dataDirectory,
    async replay(recordingDirectory, onFrame) {
      const { report } = await replayRecording(await readRecording(recordingDirectory), {
        onFrame,
        onProgress,
      });
      return report;
    },
  });
});
