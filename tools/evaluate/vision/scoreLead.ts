import type { LeadTruth } from '../../recording/readGroundTruth';
import type { Report } from '../../replay/Report';

/** An older sample no longer describes the frame. */
const MAX_SAMPLE_AGE_MS = 300;

export interface LeadScore {
  /** The frames that have a true lead within range. */
  frameCount: number;
  /** The absolute relative error of each of those frames for which a distance was known. */
  errors: number[];
}

/** Compares each true lead within `maxDistanceM` with the latest sample at or before its frame. */
export function scoreLead(
  truth: LeadTruth[],
  samples: Report['leadSamples'],
  maxDistanceM: number,
): LeadScore {
  const score: LeadScore = { frameCount: 0, errors: [] };
  for (const { timestampMs, distanceM } of truth) {
    if (distanceM === null || distanceM > maxDistanceM) continue;
    score.frameCount++;
    const sample = samples.findLast((candidate) => candidate.timestampMs <= timestampMs);
    if (!sample || sample.distanceM === null || timestampMs - sample.timestampMs > MAX_SAMPLE_AGE_MS)
      continue;
    score.errors.push(Math.abs(sample.distanceM - distanceM) / distanceM);
  }
  return score;
}

export function mergeLeadScores(scores: LeadScore[]): LeadScore {
  return {
    frameCount: scores.reduce((sum, score) => sum + score.frameCount, 0),
    errors: scores.flatMap((score) => score.errors),
  };
}
