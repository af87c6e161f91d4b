import type { EgoState } from '../motion/EgoState';
import { getSmoothingWeight } from '../statistics';

/** Averages out steering corrections, which come about once a second, and still follows a bend. */
const CURVATURE_TIME_CONSTANT_S = 0.6;
/** Below this speed, yaw rate divided by speed is mostly gyroscope noise. */
const MIN_SPEED_MPS = 5;
/** Town traffic; stands in when there is no speed. */
export const ASSUMED_SPEED_MPS = 12;
/** The steering of this moment says little about the road beyond this much travel. */
const ARC_DURATION_S = 3;

/** The path that the car is about to drive: an arc from its yaw rate, then straight. Right is positive. */
export class PathPredictor {
  private curvaturePerM = 0;
  private arcLengthM = 0;

  update(ego: EgoState, elapsedS: number): void {
    const speedMps = Math.max(ego.speedMps ?? ASSUMED_SPEED_MPS, MIN_SPEED_MPS);
    const curvaturePerM = -(ego.yawRateRadps ?? 0) / speedMps;
    const gain = getSmoothingWeight(elapsedS, CURVATURE_TIME_CONSTANT_S);
    this.curvaturePerM += gain * (curvaturePerM - this.curvaturePerM);
    this.arcLengthM = speedMps * ARC_DURATION_S;
  }

  getHeadingRad(distanceM: number): number {
    return this.curvaturePerM * Math.min(distanceM, this.arcLengthM);
  }

  getLateralM(distanceM: number): number {
    return this.getHeadingRad(distanceM) * (distanceM - Math.min(distanceM, this.arcLengthM) / 2);
  }
}
