import { countEvents, EVENT_TYPE_BY_SUB_SCORE, MAX_SCORE } from './computeScores';
import type { Scores, SubScore, TypedEvents } from './computeScores';

/** The more dangerous habit comes first, and so wins a tie. */
const SUB_SCORES_BY_RISK: readonly SubScore[] = ['distance', 'speed', 'brake', 'steer', 'accel'];

export interface Deduction {
  subScore: SubScore;
  eventType: (typeof EVENT_TYPE_BY_SUB_SCORE)[SubScore];
  eventCount: number;
  /** Off the sub-score; the total loses a fifth of this. It can round to 0 on a long trip. */
  pointsLost: number;
}

/** One deduction for each event type that occurred, the costliest first; empty for a clean trip. */
export function explainScores(scores: Scores, events: TypedEvents): Deduction[] {
  return SUB_SCORES_BY_RISK.map((subScore) => ({
    subScore,
    eventType: EVENT_TYPE_BY_SUB_SCORE[subScore],
    eventCount: countEvents(events, subScore),
    pointsLost: MAX_SCORE - scores[subScore],
  }))
    .filter(({ eventCount }) => eventCount > 0)
    .sort((first, second) => second.pointsLost - first.pointsLost || second.eventCount - first.eventCount);
}
