import type { Mount } from '../../../dev/simulation/vehicle/rotateToPhoneAxes';

/** Upright, landscape, askew and upside down, with the camera up to 30 degrees from forward. */
export const EVALUATION_MOUNTS: readonly Mount[] = [
  { yawDeg: 0, pitchDeg: 0, rollDeg: 0 },
  { yawDeg: 25, pitchDeg: -10, rollDeg: 90 },
  { yawDeg: -26, pitchDeg: 15, rollDeg: -30 },
  { yawDeg: 12, pitchDeg: 25, rollDeg: 180 },
];
