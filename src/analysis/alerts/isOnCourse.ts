import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';

/** Sideways motion is too noisy, and changes too soon, to extrapolate further. */
const MAX_LOOKAHEAD_S = 1.5;

/** True when the vehicle's centre is within `maxOffsetM` of our path, and still will be in `lookaheadS`. */
export function isOnCourse(vehicle: TrackedVehicle, maxOffsetM: number, lookaheadS: number): boolean {
  const laterOffsetM = vehicle.offsetM + vehicle.offsetRateMps * Math.min(lookaheadS, MAX_LOOKAHEAD_S);
  return Math.abs(vehicle.offsetM) < maxOffsetM && Math.abs(laterOffsetM) < maxOffsetM;
}
