import type { EgoState } from '../analysis/motion/EgoState';
import { GRAVITY_MPS2 } from '../analysis/units';
import type { RoadObservation } from '../analysis/vision/RoadObservation';

/** Firmer than an everyday stop. */
const HAZARDOUS_DECELERATION_MPS2 = 0.25 * GRAVITY_MPS2;

/** True while a crash may follow, when the recorder should not be between segments. */
export function isHazardous(ego: EgoState, observation: RoadObservation | null): boolean {
  if (observation?.isScoredCloseFollow || observation?.isCollisionImminent) return true;
  return (ego.longitudinalAccelMps2 ?? 0) <= -HAZARDOUS_DECELERATION_MPS2;
}
