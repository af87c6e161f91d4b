import type { Coordinates, LocationFix } from '../../devices/LocationProvider';
import { ErrorCovariance } from '../ErrorCovariance';
import { addOffset, getOffset } from './geodesy';

const POSITION = 0;
const VELOCITY = 1;
const POSITION_JACOBIAN = [1, 0];
/** Town speed; three deviations of it cover an expressway. */
const INITIAL_VELOCITY_DEVIATION_MPS = 15;
/** Ordinary driving changes velocity by about 1.5 m/s in a second. */
const VELOCITY_VARIANCE_RATE_M2PS3 = 1.5 ** 2;
/** A receiver's accuracy is mostly a slowly varying offset; about a quarter changes from fix to fix. */
const ACCURACY_NOISE_FRACTION = 0.25;
/**
 * A reflection lasts for several fixes, so the scatter between neighbours shows only about half of the error.
 */
const ERROR_PER_SCATTER = 2;
const MIN_NOISE_M = 1;
/** Beyond the filter's own uncertainty, no manoeuvre takes a car this far from its predicted position. */
const JUMP_MARGIN_M = 15;
const JUMP_DEVIATION_COUNT = 3;
/** The uncertainty grows during a jump, but a fix further away than this has not come back from it. */
const MAX_RETURN_OFFSET_M = 100;

/**
 * A constant-velocity Kalman filter. East and north have the same uncertainty, so they share a covariance.
 */
export class PositionFilter {
  position: Coordinates;
  private velocity = { eastMps: 0, northMps: 0 };
  private timestampMs: number;
  private isInJump = false;
  private readonly covariance: ErrorCovariance;

  constructor(fix: LocationFix, scatterM: number) {
    this.position = { lat: fix.lat, lon: fix.lon };
    this.timestampMs = fix.timestampMs;
    this.covariance = new ErrorCovariance([getNoiseM(fix, scatterM), INITIAL_VELOCITY_DEVIATION_MPS]);
  }

  get speedMps(): number {
    return Math.hypot(this.velocity.eastMps, this.velocity.northMps);
  }

  /**
   * Returns false if the fix is a jump, whatever accuracy it claims; the position is then a prediction.
   * @param speedChangeMps The change in the receiver's speed since its previous fix, which explains a
   * large residual.
   */
  addFix(fix: LocationFix, scatterM: number, speedChangeMps: number): boolean {
    this.covariance.addVariance(VELOCITY, speedChangeMps ** 2);
    this.predict(fix.timestampMs);

    const noiseM = getNoiseM(fix, scatterM);
    const { eastM, northM } = getOffset(this.position, fix);
    const deviationM = Math.hypot(this.covariance.getStandardDeviation(POSITION), noiseM);
    const limitM = JUMP_MARGIN_M + JUMP_DEVIATION_COUNT * deviationM;
    this.isInJump =
      Math.hypot(eastM, northM) > (this.isInJump ? Math.min(limitM, MAX_RETURN_OFFSET_M) : limitM);
    if (this.isInJump) return false;

    const [positionGain = 0, velocityGain = 0] = this.covariance.update(POSITION_JACOBIAN, noiseM ** 2);
    this.position = addOffset(this.position, { eastM: positionGain * eastM, northM: positionGain * northM });
    this.velocity.eastMps += velocityGain * eastM;
    this.velocity.northMps += velocityGain * northM;
    return true;
  }

  private predict(timestampMs: number): void {
    const elapsedS = (timestampMs - this.timestampMs) / 1000;
    const { eastMps, northMps } = this.velocity;
    this.timestampMs = timestampMs;
    this.position = addOffset(this.position, { eastM: eastMps * elapsedS, northM: northMps * elapsedS });
    // Half of the velocity's random walk acts before the displacement and half after it.
    const variance = (VELOCITY_VARIANCE_RATE_M2PS3 * elapsedS) / 2;
    this.covariance.addVariance(VELOCITY, variance);
    this.covariance.propagate(POSITION, VELOCITY, elapsedS);
    this.covariance.addVariance(VELOCITY, variance);
  }
}

function getNoiseM(fix: LocationFix, scatterM: number): number {
  return Math.max(MIN_NOISE_M, ERROR_PER_SCATTER * scatterM, ACCURACY_NOISE_FRACTION * fix.accuracyM);
}
