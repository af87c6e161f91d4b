import type { EgoState } from '../motion/EgoState';
import { ASSUMED_SPEED_MPS, MIN_BEND_RADIUS_M } from '../vision/PathPredictor';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';

/** Sideways motion is too noisy, and changes too soon, to extrapolate further. */
const MAX_LOOKAHEAD_S = 1.5;
/** Two cars overlap when their centres are under 1.7 m apart. This leaves room for error. */
const MAX_OFFSET_M = 1.4;
/** Parked cars are passed with little to spare, so one that may be parked must overlap us by half. */
const MAX_PARKED_OFFSET_M = 0.9;
/** The limit narrows by this fraction of the offset's uncertainty, down to the limit for parked cars. */
const OFFSET_SIGMA_FRACTION = 0.3;
/** A vehicle that we close on at this fraction of our own speed may be parked. */
const PARKED_CLOSING_RATIO = 0.6;

/** True when the vehicle is on our path, and still will be in `lookaheadS`. */
export function isOnCourse(vehicle: TrackedVehicle, ego: EgoState, lookaheadS: number): boolean {
  const speedMps = ego.speedMps ?? ASSUMED_SPEED_MPS;
  if (Math.abs(ego.yawRateRadps ?? 0) * MIN_BEND_RADIUS_M > speedMps) return false;

  const mayBeParked =
    vehicle.closingSpeedMps + vehicle.closingSpeedSigmaMps > PARKED_CLOSING_RATIO * (ego.speedMps ?? 0);
  // A vehicle beside our path cannot hide one on it, so this one stands in a row along a bend.
  if (mayBeParked && vehicle.isOccluded) return false;
  const laterOffsetM = vehicle.offsetM + vehicle.offsetRateMps * Math.min(lookaheadS, MAX_LOOKAHEAD_S);
  const largestOffsetM = Math.max(Math.abs(vehicle.offsetM), Math.abs(laterOffsetM));
  if (largestOffsetM < MAX_PARKED_OFFSET_M) return true;
  return !mayBeParked && largestOffsetM < MAX_OFFSET_M - OFFSET_SIGMA_FRACTION * vehicle.offsetSigmaM;
}
