import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';

/** Beside our lane on the left, where no traffic comes towards us, and near enough for a steady box. */
const OFFSET_RANGE_M = { min: -5, max: -1.5 };
const MAX_DISTANCE_M = 20;
/** The speeds of a car that moved off so recently that GPS still reads 0. */
const CLOSING_SPEED_RANGE_MPS = { min: 1, max: 5 };
const MIN_CLOSING_SIGMAS = 2;
/** A crossing or turning vehicle changes its outline, which looks like an approach. */
const MAX_OFFSET_RATE_MPS = 0.7;

/** True when a vehicle on our left gets nearer, which shows that we have moved off. */
export function isBeingPassed(vehicle: TrackedVehicle): boolean {
  const { offsetM, closingSpeedMps, closingSpeedSigmaMps } = vehicle;
  return (
    vehicle.isReliable &&
    !vehicle.isOccluded &&
    vehicle.distanceM < MAX_DISTANCE_M &&
    offsetM > OFFSET_RANGE_M.min &&
    offsetM < OFFSET_RANGE_M.max &&
    Math.abs(vehicle.offsetRateMps) < MAX_OFFSET_RATE_MPS &&
    closingSpeedMps > Math.max(CLOSING_SPEED_RANGE_MPS.min, MIN_CLOSING_SIGMAS * closingSpeedSigmaMps) &&
    closingSpeedMps < CLOSING_SPEED_RANGE_MPS.max
  );
}
