import type { EgoState } from '../motion/EgoState';
import { isStopped } from './isStopped';
import type { Track } from './tracking/Track';

/** Ten frames a second measure a lead's braking in time; five are enough to notice a new vehicle. */
const URGENT_INTERVAL_MS = 100;
const CRUISING_INTERVAL_MS = 200;
/** A departure is judged over 2 s, and the distance on screen is never older than this. */
const IDLE_INTERVAL_MS = 250;
/** A warm phone gives up a fifth of its frames, to stay short of the heat that stops the camera. */
const WARM_INTERVAL_FACTOR = 1.25;

/** Within the advised 2 s gap, or twice the time at which a collision alert can sound. */
const URGENT_TIME_GAP_S = 2;
const URGENT_TIME_TO_COLLISION_S = 6;
/** The 2 s gap in town traffic; stands in when there is no speed. */
const URGENT_DISTANCE_M = 20;

/** True when the vehicle is near enough, or closing fast enough, to need every frame. */
export function isUrgent({ distanceM, closingSpeedMps }: Track, ego: EgoState): boolean {
  const urgentDistanceM = ego.speedMps === null ? URGENT_DISTANCE_M : URGENT_TIME_GAP_S * ego.speedMps;
  return distanceM < Math.max(urgentDistanceM, URGENT_TIME_TO_COLLISION_S * closingSpeedMps);
}

/** The time between analysed frames, given the nearest vehicle on our path. */
export function selectInterval(vehicle: Track | null, ego: EgoState, isWarm: boolean): number {
  if (isStopped(ego) || ego.isMountDisturbed) return IDLE_INTERVAL_MS;
  const intervalMs = vehicle && isUrgent(vehicle, ego) ? URGENT_INTERVAL_MS : CRUISING_INTERVAL_MS;
  return isWarm ? WARM_INTERVAL_FACTOR * intervalMs : intervalMs;
}
