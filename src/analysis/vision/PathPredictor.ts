import type { EgoState } from '../motion/EgoState';
import { getSmoothingWeight } from '../statistics';

/** Averages out steering corrections, which come about once a second, and still follows a bend. */
const YAW_RATE_TIME_CONSTANT_S = 0.6;
/** Keeping to a straight lane, and a gyroscope's drift, give about this much, so less counts for little. */
const STRAIGHT_YAW_RATE_RADPS = 0.01;
/** Below this speed, yaw rate divided by speed is mostly gyroscope noise. */
const MIN_SPEED_MPS = 3;
/** Town traffic; stands in when there is no speed. */
export const ASSUMED_SPEED_MPS = 12;
/** The steering of this moment says little about the road beyond this much travel. */
const ARC_DURATION_S = 3;
const MIN_ARC_LENGTH_M = 15;
/** A tighter turn is a junction or a swerve: it ends within seconds, and nothing says where the path leads then. */
export const MIN_BEND_RADIUS_M = 60;

/** The path that the car is about to drive: an arc from its yaw rate, then straight. Right is positive. */
export class PathPredictor {
  private yawRateRadps = 0;
  private curvaturePerM = 0;
  private arcLengthM = 0;

  update(ego: EgoState, elapsedS: number): void {
    const speedMps = Math.max(ego.speedMps ?? ASSUMED_SPEED_MPS, MIN_SPEED_MPS);
    const gain = getSmoothingWeight(elapsedS, YAW_RATE_TIME_CONSTANT_S);
    this.yawRateRadps += gain * ((ego.yawRateRadps ?? 0) - this.yawRateRadps);
    const bendFraction = this.yawRateRadps ** 2 / (this.yawRateRadps ** 2 + STRAIGHT_YAW_RATE_RADPS ** 2);
    this.curvaturePerM = (-bendFraction * this.yawRateRadps) / speedMps;
    this.arcLengthM = Math.max(MIN_ARC_LENGTH_M, speedMps * ARC_DURATION_S);
  }

  /** How far ahead the path is known. */
  get rangeM(): number {
    return Math.abs(this.curvaturePerM) * MIN_BEND_RADIUS_M > 1 ? this.arcLengthM : Infinity;
  }

  getHeadingRad(distanceM: number): number {
    return this.curvaturePerM * Math.min(distanceM, this.arcLengthM);
  }

  getLateralM(distanceM: number): number {
    return this.getHeadingRad(distanceM) * (distanceM - Math.min(distanceM, this.arcLengthM) / 2);
  }
}
