import { fork, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { mapConcurrently } from './mapConcurrently';

type Outcome<Value> = { value: Value } | { errorMessage: string };

type WorkerMessage<Value> = Outcome<Value> | { doneFraction: number };

/** Runs `jobs` in order on one process for each core. `workerPath` is a module that calls `serveJobs`. */
export async function runJobs<Job extends object, Value>(
  workerPath: string,
  jobs: Job[],
  onProgress: (job: Job, doneFraction: number) => void,
): Promise<Outcome<Value>[]> {
  const workers = new Map<number, ChildProcess>();
  const outcomes = await mapConcurrently(jobs, availableParallelism(), async (job, workerIndex) => {
    const worker =
      workers.get(workerIndex) ?? fork(workerPath).once('exit', () => workers.delete(workerIndex));
    workers.set(workerIndex, worker);
    const outcome = await runJob<Value>(worker, job, (doneFraction) => onProgress(job, doneFraction));
    onProgress(job, 1);
    return outcome;
  });
  for (const worker of workers.values()) worker.disconnect();
  return outcomes;
}

function runJob<Value>(
  worker: ChildProcess,
  job: object,
  onProgress: (doneFraction: number) => void,
): Promise<Outcome<Value>> {
  return new Promise((resolve) => {
    const finish = (outcome: Outcome<Value>): void => {
      worker.off('message', handleMessage).off('exit', handleExit);
      resolve(outcome);
    };
    const handleMessage = (message: WorkerMessage<Value>): void =>
      'doneFraction' in message ? onProgress(message.doneFraction) : finish(message);
    const handleExit = (exitCode: number | null, signal: string | null): void =>
      finish({
        errorMessage: `The worker process ended with ${signal ?? exitCode} on ${JSON.stringify(job)}.`,
      });
    worker.on('message', handleMessage).on('exit', handleExit).send(job);
  });
}

/** Handles the parent's jobs one at a time. Jobs and values travel as JSON. */
export function serveJobs<Job, Value>(
  handleJob: (job: Job, reportProgress: (doneFraction: number) => void) => Promise<Value>,
): void {
  const send = (message: WorkerMessage<Value>): void => void process.send?.(message);
  process.on('disconnect', () => process.exit());
  process.on('message', (job: Job) => {
    handleJob(job, (doneFraction) => send({ doneFraction })).then(
      (value) => send({ value }),
      (error: Error) => send({ errorMessage: error.message }),
    );
  });
}
