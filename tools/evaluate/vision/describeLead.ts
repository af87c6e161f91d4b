import { getMean, getMedian } from '../../../src/analysis/statistics';
import type { Result } from '../Evaluation';
import { formatPercent } from '../formatPercent';
import type { RecordingRun } from './runRecording';
import { type LeadScore, mergeLeadScores, scoreLead } from './scoreLead';

/** Limits as fractions. A figure without one is only reported. */
export interface LeadTargets {
  maxDistanceM: number;
  minRecall?: number;
  maxMedianError?: number;
  maxMeanError?: number;
  maxP90Error?: number;
}

function getP90(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.ceil(0.9 * values.length) - 1] ?? NaN;
}

/** Recall and distance error over all the frames of `runs`. */
export function describeLead(subject: string, runs: RecordingRun[], targets: LeadTargets): Result[] {
  const scoreRuns = (source: 'report' | 'baseline'): LeadScore =>
    mergeLeadScores(runs.map((run) => scoreLead(run.truth, run[source].leadSamples, targets.maxDistanceM)));
  const score = scoreRuns('report');
  const baselineScore = scoreRuns('baseline');

  const describeError = (name: string, summarize: (errors: number[]) => number, limit?: number): Result => ({
    subject,
    metric: `Distance error, ${name}`,
    measured: formatPercent(summarize(score.errors)),
    baseline: formatPercent(summarize(baselineScore.errors)),
    ...(limit && {
      target: { description: `at most ${formatPercent(limit)}`, isMet: summarize(score.errors) <= limit },
    }),
  });

  const { minRecall } = targets;
  const recall = score.errors.length / score.frameCount;
  return [
    {
      subject,
      metric: `Lead recall within ${targets.maxDistanceM} m`,
      measured: formatPercent(recall),
      baseline: formatPercent(baselineScore.errors.length / baselineScore.frameCount),
      ...(minRecall && {
        target: { description: `at least ${formatPercent(minRecall)}`, isMet: recall >= minRecall },
      }),
    },
    describeError('median', getMedian, targets.maxMedianError),
    describeError('mean', getMean, targets.maxMeanError),
    describeError('p90', getP90, targets.maxP90Error),
  ];
}
