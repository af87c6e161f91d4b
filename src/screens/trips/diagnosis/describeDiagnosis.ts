import {
  MAX_SCORE,
  MIN_DIAGNOSIS_DISTANCE_M,
  type Scores,
  type TypedEvents,
} from '../../../analysis/diagnosis/computeScores';
import { explainScores } from '../../../analysis/diagnosis/explainScores';
import type { Language } from '../../../devices/Speaker';
import { diagnosisMessages } from '../../../i18n/messages/diagnosisMessages';
import type { Trip } from '../readTrip';

/** With less, most close following would have gone unseen. */
const MIN_CAMERA_COVERAGE = 0.5;

/** What cost the points, and a tip against the costliest habit. */
export function describeDiagnosis(
  scores: Scores,
  events: TypedEvents,
  language: Language,
): { cost: string; tip: string } {
  const messages = diagnosisMessages[language];
  const deductions = explainScores(scores, events);
  const [costliest] = deductions;
  if (!costliest) return { cost: messages.noDeductions, tip: messages.tips.none };
  const counts = deductions.map(({ eventType, eventCount }) => messages.eventCounts[eventType](eventCount));
  const pointsLost = MAX_SCORE - scores.total;
  return {
    cost: pointsLost > 0 ? messages.getCost(counts, pointsLost) : messages.getNegligibleCost(counts),
    tip: messages.tips[costliest.eventType],
  };
}

/** Why a trip has no diagnosis. */
export function describeMissingDiagnosis(
  { record, points }: Pick<Trip, 'record' | 'points'>,
  language: Language,
): { title: string; message: string } {
  const messages = diagnosisMessages[language];
  if (!record || record.distanceM >= MIN_DIAGNOSIS_DISTANCE_M) {
    return { title: messages.unavailableTitle, message: messages.unavailableMessage };
  }
  return {
    title: messages.tooShortTitle,
    message: points.length > 0 ? messages.tooShortMessage : messages.noFixMessage,
  };
}

/** Null when the camera saw enough of the trip for the distance score to be trusted. */
export function describeCameraCoverage(cameraCoverage: number, language: Language): string | null {
  if (cameraCoverage >= MIN_CAMERA_COVERAGE) return null;
  const percent = Math.floor(cameraCoverage * 100);
  const messages = diagnosisMessages[language];
  return percent === 0 ? messages.noCoverageNote : messages.getLowCoverageNote(percent);
}
