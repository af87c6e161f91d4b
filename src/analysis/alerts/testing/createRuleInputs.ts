import type { EgoState } from '../../motion/EgoState';
import type { TrackedVehicle } from '../../vision/tracking/TrackedVehicle';

export const FRAME_PERIOD_S = 0.1;

export function createEgo(overrides: Partial<EgoState> = {}): EgoState {
  return {
    speedMps: 20,
    hasFix: true,
    isStationary: false,
    longitudinalAccelMps2: 0,
    yawRateRadps: 0,
    upDirection: null,
    isMountDisturbed: false,
    ...overrides,
  };
}

export function createLead(distanceM: number, overrides: Partial<TrackedVehicle> = {}): TrackedVehicle {
  return {
    id: 1,
    distanceM,
    nominalDistanceM: distanceM,
    closingSpeedMps: 0,
    closingSpeedSigmaMps: 0.5,
    jitter: 0.02,
    accelerationMps2: 0,
    offsetM: 0,
    offsetSigmaM: 0,
    offsetRateMps: 0,
    isReliable: true,
    isOccluded: false,
    ...overrides,
  };
}

/** Calls `update` on each frame of `durationS`, and returns its last result. */
export function repeatFrames(durationS: number, update: () => boolean): boolean {
  return Array.from({ length: Math.round(durationS / FRAME_PERIOD_S) }, update).at(-1) ?? false;
}
