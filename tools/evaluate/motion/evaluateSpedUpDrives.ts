import path from 'node:path';
import type { Result } from '../Evaluation';
import { formatPercent } from '../formatPercent';
import { EVALUATION_MOUNTS } from './evaluationMounts';
import { readDrive } from './readDrive';
import { runEstimator } from './runEstimator';
import { scoreManoeuvres, type ManoeuvreScore } from './scoreManoeuvres';
import { speedUpDrive } from './speedUpDrive';

const RECORDINGS = ['nagoya-2024', 'austin-iphone'];
const SPEED_FACTORS = [1.4, 1.5, 1.6, 1.7, 1.8];
const MIN_PRECISION = 0.97;
const MIN_RECALL = 0.96;

/** Calm real drives, played faster, contain harsh manoeuvres whose truth is known. */
export function evaluateSpedUpDrives(recordingsDirectory: string): Result[] {
  const scoresByRecording = RECORDINGS.map((name) => ({
    name,
    scores: scoreVariants(path.join(recordingsDirectory, name)),
  }));
  const { precision, recall } = summarizeScores(scoresByRecording.flatMap(({ scores }) => scores));
  const createResult = (metric: string, fraction: number, minFraction: number): Result => ({
    subject: 'sped-up-drives',
    metric,
    measured: formatPercent(fraction),
    target: { description: `at least ${formatPercent(minFraction)}`, isMet: fraction >= minFraction },
  });
  return [
    createResult('harsh event precision', precision, MIN_PRECISION),
    createResult('harsh event recall', recall, MIN_RECALL),
    ...scoresByRecording.map(({ name, scores }) => {
      const summary = summarizeScores(scores);
      return {
        subject: 'sped-up-drives',
        metric: `precision and recall on ${name}`,
        measured: `${formatPercent(summary.precision)}, ${formatPercent(summary.recall)} of ${summary.expectedCount}`,
      };
    }),
  ];
}

function scoreVariants(directory: string): ManoeuvreScore[] {
  const drive = readDrive(directory);
  return SPEED_FACTORS.flatMap((factor) =>
    EVALUATION_MOUNTS.map((mount) => {
      const variant = speedUpDrive(drive, factor, mount);
      return scoreManoeuvres(runEstimator(variant).manoeuvres, variant.reference);
    }),
  );
}

function summarizeScores(scores: ManoeuvreScore[]): {
  precision: number;
  recall: number;
  expectedCount: number;
} {
  const truePositiveCount = scores.reduce((sum, score) => sum + score.truePositiveCount, 0);
  const reportedCount = truePositiveCount + scores.flatMap(({ falsePositives }) => falsePositives).length;
  const expectedCount = truePositiveCount + scores.flatMap(({ misses }) => misses).length;
  return {
    precision: truePositiveCount / reportedCount,
    recall: truePositiveCount / expectedCount,
    expectedCount,
  };
}
