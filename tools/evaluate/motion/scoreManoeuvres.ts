import type { HarshType, Manoeuvre } from '../../../src/analysis/motion/EgoEvents';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../../src/analysis/units';
import type { ReferenceSample } from '../../recording/readGroundTruth';

/** A manoeuvre this close to its threshold is not judged. */
const MARGIN_G = 0.06;
const MIN_DURATION_MS = 300;
const MATCH_TOLERANCE_MS = 1000;
const HOLD_OFF_MS = 3000;

/** The rules are restated here, so that a change to the detector's own cannot move the truth with it. */
const RULES: { type: HarshType; thresholdG: number; getLevelMps2(sample: ReferenceSample): number }[] = [
  { type: 'hardAccel', thresholdG: 0.35, getLevelMps2: (sample) => sample.longitudinalAccelMps2 ?? 0 },
  { type: 'hardBrake', thresholdG: 0.4, getLevelMps2: (sample) => -(sample.longitudinalAccelMps2 ?? 0) },
  {
    type: 'sharpTurn',
    thresholdG: 0.4,
    getLevelMps2: (sample) =>
      (sample.speedMps ?? 0) * KMH_PER_MPS > 15 ? Math.abs(sample.lateralAccelMps2 ?? 0) : 0,
  },
];

interface Span {
  startMs: number;
  endMs: number;
}

export interface ManoeuvreScore {
  truePositiveCount: number;
  /** A second report of one manoeuvre is false too. */
  falsePositives: Manoeuvre[];
  misses: (Span & { type: HarshType })[];
}

export function scoreManoeuvres(manoeuvres: Manoeuvre[], reference: ReferenceSample[]): ManoeuvreScore {
  const score: ManoeuvreScore = { truePositiveCount: 0, falsePositives: [], misses: [] };
  for (const { type, thresholdG, getLevelMps2 } of RULES) {
    const findSpansOver = (levelG: number, holdOffMs: number): Span[] =>
      findSpans(reference, (sample) => getLevelMps2(sample) >= levelG * GRAVITY_MPS2, holdOffMs);
    const clearSpans = findSpansOver(thresholdG + MARGIN_G, 0).filter(
      ({ startMs, endMs }) => endMs - startMs >= MIN_DURATION_MS,
    );
    const unmatched = manoeuvres.filter((manoeuvre) => manoeuvre.type === type);
    for (const span of findSpansOver(thresholdG - MARGIN_G, HOLD_OFF_MS)) {
      const matchIndex = unmatched.findIndex(({ timestampMs }) =>
        containsTimestamp(span, timestampMs, MATCH_TOLERANCE_MS),
      );
      const isMatched = matchIndex >= 0;
      if (isMatched) unmatched.splice(matchIndex, 1);
      if (!clearSpans.some(({ startMs }) => containsTimestamp(span, startMs, 0))) continue;
      if (isMatched) score.truePositiveCount++;
      else score.misses.push({ ...span, type });
    }
    score.falsePositives.push(...unmatched);
  }
  return score;
}

/**
 * Runs of samples that satisfy `isInside`. A run that closely follows another, or starts in its hold-off,
 * joins it.
 */
function findSpans(
  reference: ReferenceSample[],
  isInside: (sample: ReferenceSample) => boolean,
  holdOffMs: number,
): Span[] {
  const spans: Span[] = [];
  for (const { timestampMs } of reference.filter(isInside)) {
    const lastSpan = spans.at(-1);
    const isContinued =
      lastSpan && timestampMs <= Math.max(lastSpan.endMs + MATCH_TOLERANCE_MS, lastSpan.startMs + holdOffMs);
    if (isContinued) lastSpan.endMs = timestampMs;
    else spans.push({ startMs: timestampMs, endMs: timestampMs });
  }
  return spans;
}

function containsTimestamp({ startMs, endMs }: Span, timestampMs: number, toleranceMs: number): boolean {
  return timestampMs >= startMs - toleranceMs && timestampMs <= endMs + toleranceMs;
}
