import type { EgoState } from '../motion/EgoState';
import { isStopped } from '../vision/isStopped';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { advanceApproach, type Approach, getRequiredDecelerationMps2 } from './approachKinematics';
import { Debouncer } from './Debouncer';
import { isOnCourse } from './isOnCourse';

const CAMERA_TO_BUMPER_M = 1.5;
/** The alert sounds when a driver who takes this long to react would have to brake this hard (0.5 g). */
const REACTION_TIME_S = 1.2;
const HARD_BRAKING_MPS2 = 5;
/** With more time than this, drivers still brake or change lane by themselves. */
const MAX_TIME_TO_COLLISION_S = 2.7;
/** The estimate of a lead's braking trails it, so the true time is shorter than the computed one. */
const MAX_TIME_TO_BRAKING_LEAD_S = 3.6;
/** Less than this is coasting, or noise in the estimate. */
const MIN_BRAKING_MPS2 = 1;
/** A driver who already brakes at this share of what is needed is stopping, and only has to press on. */
const SUFFICIENT_BRAKING_RATIO = 0.6;

/** Slower approaches are queueing and parking. */
const MIN_CLOSING_SPEED_MPS = 2.5;
/** The closing speed must exceed its own uncertainty this many times. */
const MIN_CLOSING_SIGMAS = 3;
/** Our speed reads low by up to this while we accelerate, as GPS lags. */
const SPEED_LAG_MPS = 1.5;
/** The threat must last beyond one frame, and the alert outlasts a missed one. */
const ONSET_DELAY_S = 0.05;
const RELEASE_DELAY_S = 0.4;

function describeApproach(lead: TrackedVehicle, ego: EgoState): Approach {
  const isLeadBraking = -lead.accelerationMps2 >= MIN_BRAKING_MPS2;
  return {
    gapM: lead.distanceM - CAMERA_TO_BUMPER_M,
    // A lead does not come towards us; a higher closing speed is an error in its size.
    closingSpeedMps: Math.min(lead.closingSpeedMps, (ego.speedMps ?? Infinity) + SPEED_LAG_MPS),
    leadSpeedMps: ego.speedMps === null ? Infinity : Math.max(0, ego.speedMps - lead.closingSpeedMps),
    leadDecelerationMps2: isLeadBraking ? -lead.accelerationMps2 : 0,
  };
}

/** The motion sensor shows our braking. Without one, it shows in the range as the lead gaining on us. */
function isStoppingShort(lead: TrackedVehicle, ego: EgoState, approach: Approach): boolean {
  const reliefMps2 = -(ego.longitudinalAccelMps2 ?? 0) + Math.max(0, lead.accelerationMps2);
  return (
    reliefMps2 >= MIN_BRAKING_MPS2 &&
    reliefMps2 >= SUFFICIENT_BRAKING_RATIO * getRequiredDecelerationMps2(approach)
  );
}

function isThreat(lead: TrackedVehicle | null, ego: EgoState): boolean {
  if (!lead?.isReliable || isStopped(ego)) return false;
  const { closingSpeedMps } = lead;
  if (closingSpeedMps < Math.max(MIN_CLOSING_SPEED_MPS, MIN_CLOSING_SIGMAS * lead.closingSpeedSigmaMps)) {
    return false;
  }
  const approach = describeApproach(lead, ego);
  const isLeadBraking = approach.leadDecelerationMps2 > 0 && approach.leadSpeedMps > closingSpeedMps;
  const maxTimeS = isLeadBraking ? MAX_TIME_TO_BRAKING_LEAD_S : MAX_TIME_TO_COLLISION_S;
  return (
    advanceApproach(approach, maxTimeS).gapM <= 0 &&
    getRequiredDecelerationMps2(advanceApproach(approach, REACTION_TIME_S)) >= HARD_BRAKING_MPS2 &&
    !isStoppingShort(lead, ego, approach) &&
    isOnCourse(lead, ego, approach.gapM / closingSpeedMps)
  );
}

/** Detects an approach that only prompt, hard braking can end safely. It needs no GPS. */
export class CollisionRule {
  private readonly imminence = new Debouncer(ONSET_DELAY_S, RELEASE_DELAY_S);

  /** Returns true on every frame on which a collision is imminent. */
  update(lead: TrackedVehicle | null, ego: EgoState, elapsedS: number): boolean {
    return this.imminence.update(isThreat(lead, ego), elapsedS) && !ego.isMountDisturbed;
  }
}
