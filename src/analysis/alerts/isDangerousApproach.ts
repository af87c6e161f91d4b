import type { EgoState } from '../motion/EgoState';
import { isStopped } from '../vision/isStopped';
import type { Visibility } from '../vision/RoadObservation';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { advanceApproach, type Approach, getRequiredDecelerationMps2 } from './approachKinematics';
import { mayBeBrakingUnmeasured } from './mayBeBrakingUnmeasured';

const CAMERA_TO_BUMPER_M = 1.5;
/** The alert sounds when a driver who takes this long to react would have to brake this hard (0.5 g). */
const REACTION_TIME_S = 1.2;
const HARD_BRAKING_MPS2 = 5;
/** With more time than this, drivers still brake or change lane by themselves. */
const MAX_TIME_TO_COLLISION_S = 2.45;
/** The estimate of a lead's braking trails it, so the true time is shorter than the computed one. */
const MAX_TIME_TO_BRAKING_LEAD_S = 3.6;
/** A lead that we were following has lost less speed than this by then. */
const MAX_BRAKING_LEAD_CLOSING_SPEED_MPS = 9;
/** An acceleration measured from the range trails the true one, which is about this many times larger. */
const RANGE_LAG_FACTOR = 1.5;
/** Growth that is less steady than this, frame to frame, cannot show a change of speed. */
const MAX_BRAKING_JITTER = 0.055;
/** Less than this is coasting, or noise in the estimate. */
const MIN_BRAKING_MPS2 = 1;
/** A driver who already brakes at this fraction of what is needed is stopping, and only has to press on. */
const SUFFICIENT_BRAKING_RATIO = 0.6;

/** Slower approaches are queueing and parking. */
const MIN_CLOSING_SPEED_MPS = 2.5;
/** Without our own speed, a crawl looks like a fast drive, so the limit is the whole speed of a crawl. */
const MIN_CLOSING_SPEED_WITHOUT_SPEED_MPS = 4;
/** The closing speed must exceed its own uncertainty this many times. */
const MIN_CLOSING_SIGMAS = 3;
/** Our speed reads low by up to this while we accelerate, as GPS lags. */
const SPEED_LAG_MPS = 1;

function describeApproach(lead: TrackedVehicle, ego: EgoState, visibility: Visibility): Approach {
  const decelerationMps2 = -RANGE_LAG_FACTOR * lead.accelerationMps2;
  // At night, brake lights flare and enlarge the box, which looks like harder braking than it is.
  const isMeasurable = visibility === 'clear' && lead.jitter < MAX_BRAKING_JITTER;
  return {
    gapM: lead.distanceM - CAMERA_TO_BUMPER_M,
    // A lead does not come towards us; a higher closing speed is an error in its size.
    closingSpeedMps: Math.min(lead.closingSpeedMps, (ego.speedMps ?? Infinity) + SPEED_LAG_MPS),
    leadSpeedMps: ego.speedMps === null ? Infinity : Math.max(0, ego.speedMps - lead.closingSpeedMps),
    leadDecelerationMps2: isMeasurable && decelerationMps2 >= MIN_BRAKING_MPS2 ? decelerationMps2 : 0,
  };
}

/** The motion sensor shows our braking. Without one, it shows in the range as the lead gaining on us. */
function isStoppingShort(lead: TrackedVehicle, ego: EgoState, approach: Approach): boolean {
  const reliefMps2 =
    -(ego.longitudinalAccelMps2 ?? 0) + RANGE_LAG_FACTOR * Math.max(0, lead.accelerationMps2);
  const leadDecelerationMps2 = approach.leadDecelerationMps2 / RANGE_LAG_FACTOR;
  const measuredApproach = { ...approach, leadDecelerationMps2 };
  if (ego.longitudinalAccelMps2 === null && mayBeBrakingUnmeasured(measuredApproach, reliefMps2)) return true;
  const requiredMps2 = getRequiredDecelerationMps2(measuredApproach);
  return reliefMps2 >= Math.max(MIN_BRAKING_MPS2, SUFFICIENT_BRAKING_RATIO * requiredMps2);
}

/** True when, if the lead stays on our path, only prompt and hard braking avoids it. */
export function isDangerousApproach(lead: TrackedVehicle, ego: EgoState, visibility: Visibility): boolean {
  if (!lead.isReliable || isStopped(ego)) return false;
  const { closingSpeedMps } = lead;
  const minSpeedMps = ego.speedMps === null ? MIN_CLOSING_SPEED_WITHOUT_SPEED_MPS : MIN_CLOSING_SPEED_MPS;
  if (closingSpeedMps < Math.max(minSpeedMps, MIN_CLOSING_SIGMAS * lead.closingSpeedSigmaMps)) {
    return false;
  }
  const approach = describeApproach(lead, ego, visibility);
  const isLeadBraking =
    approach.leadDecelerationMps2 > 0 &&
    closingSpeedMps < Math.min(approach.leadSpeedMps, MAX_BRAKING_LEAD_CLOSING_SPEED_MPS);
  const maxTimeS = isLeadBraking ? MAX_TIME_TO_BRAKING_LEAD_S : MAX_TIME_TO_COLLISION_S;
  return (
    advanceApproach(approach, maxTimeS).gapM <= 0 &&
    getRequiredDecelerationMps2(advanceApproach(approach, REACTION_TIME_S)) >= HARD_BRAKING_MPS2 &&
    !isStoppingShort(lead, ego, approach)
  );
}
