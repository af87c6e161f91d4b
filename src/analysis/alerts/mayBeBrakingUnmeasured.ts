import { type Approach, getRequiredDecelerationMps2 } from './approachKinematics';

/** With less time to contact than this, a driver who is not braking could no longer react. */
const MIN_TIME_TO_CONTACT_S = 1.6;

/** The range shows only a part of our braking at first, so this fraction of what is needed is enough. */
const MIN_RELIEF_FRACTION = 0.25;
/** Less than this is noise in the range. */
const MIN_RELIEF_MPS2 = 1;

/** Drivers slow for a moving lead at up to this rate. Without our own speed, any lead may be moving. */
const ORDINARY_BRAKING_MPS2 = 2.3;
/** They stop for a queue at up to 3 m/s², and the need seems to rise to this before the range shows it. */
const ORDINARY_STOP_MPS2 = 3.5;
/** An error in its size makes a stopped lead seem to move at up to this fraction of the closing speed. */
const STOPPED_LEAD_SPEED_FRACTION = 0.3;

/**
 * Without motion data, our braking shows only in the range, about a second late. True while there is time
 * to wait for it: the range shows a first sign of it in `reliefMps2`, or ordinary braking still suffices.
 */
export function mayBeBrakingUnmeasured(approach: Approach, reliefMps2: number): boolean {
  const { gapM, closingSpeedMps, leadSpeedMps, leadDecelerationMps2 } = approach;
  if (gapM <= MIN_TIME_TO_CONTACT_S * closingSpeedMps) return false;

  const requiredMps2 = getRequiredDecelerationMps2(approach);
  if (reliefMps2 >= Math.max(MIN_RELIEF_MPS2, MIN_RELIEF_FRACTION * requiredMps2)) return true;
  if (leadSpeedMps < STOPPED_LEAD_SPEED_FRACTION * closingSpeedMps) return requiredMps2 < ORDINARY_STOP_MPS2;
  return leadDecelerationMps2 === 0 && requiredMps2 < ORDINARY_BRAKING_MPS2;
}
