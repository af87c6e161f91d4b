import type { Diagnosis, DrivingEvent } from '../../storage/recordSchemas';
import { getMean } from '../statistics';

export const MIN_DIAGNOSIS_DISTANCE_M = 1000;
export const MAX_SCORE = 100;
/** An event costs this much on a trip of `REFERENCE_DISTANCE_M`, and proportionally more on a shorter one. */
const POINTS_PER_EVENT = 5;
const REFERENCE_DISTANCE_M = 10_000;

/** The event type that lowers each sub-score. An impact lowers none: it may not be the driver's doing. */
export const EVENT_TYPE_BY_SUB_SCORE = {
  speed: 'speeding',
  accel: 'hardAccel',
  brake: 'hardBrake',
  steer: 'sharpTurn',
  distance: 'closeFollow',
} as const;

export type SubScore = keyof typeof EVENT_TYPE_BY_SUB_SCORE;
export type Scores = Omit<Diagnosis, 'id' | 'tripId'>;
export type TypedEvents = readonly Pick<DrivingEvent, 'type'>[];

/** Null for a trip that is too short for a diagnosis. */
export function computeScores(distanceM: number, events: TypedEvents): Scores | null {
  if (!(distanceM >= MIN_DIAGNOSIS_DISTANCE_M)) return null;

  function computeSubScore(subScore: SubScore): number {
    const pointsLost = (POINTS_PER_EVENT * countEvents(events, subScore) * REFERENCE_DISTANCE_M) / distanceM;
    return Math.round(Math.max(0, MAX_SCORE - pointsLost));
  }

  const subScores = {
    speed: computeSubScore('speed'),
    accel: computeSubScore('accel'),
    brake: computeSubScore('brake'),
    steer: computeSubScore('steer'),
    distance: computeSubScore('distance'),
  };
  return { total: Math.round(getMean(Object.values(subScores))), ...subScores };
}

export function countEvents(events: TypedEvents, subScore: SubScore): number {
  return events.filter(({ type }) => type === EVENT_TYPE_BY_SUB_SCORE[subScore]).length;
}
