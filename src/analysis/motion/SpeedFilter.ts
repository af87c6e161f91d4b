import { ErrorCovariance } from '../ErrorCovariance';
import type { GpsSpeed } from '../location/GpsSpeedResolver';
import { clamp } from '../statistics';
import type { Attitude } from './Attitude';
import type { MotionStep } from './MotionSampler';
import {
  AT_REST,
  inflateTiltVariance,
  getStepVariance,
  INITIAL_DRIFT_MPS3,
  INITIAL_LEAK_MPS2,
  LEAK,
  ORDINARY_DRIVING,
  propagateTilt,
  type AccelPrior,
} from './tiltModel';
import { VectorHistory } from './VectorHistory';
import { getDotProduct } from './vectors';

const SPEED = 2;
const LAG = 3;
const LEAK_JACOBIAN = [1, 0, 0, 0];
/** A receiver's speed lags the car by 0 to 2 s, depending on its smoothing. */
const INITIAL_LAG_S = 1;
const INITIAL_LAG_DEVIATION_S = 0.6;
const MAX_LAG_S = 2.5;
const LAG_VARIANCE_RATE = 0.03 ** 2;
/** 6 s of steps: the longest lag plus the age of a late fix. */
const HISTORY_CAPACITY = 64;
/** About twice the error of one reading, because consecutive readings share their errors. */
const SPEED_DEVIATION_MPS = { receiver: 0.6, positions: 2 };
/** The receiver's smoothing is not quite a pure delay, and a value that it repeats may be a second older. */
const LAG_SPREAD_S = { fresh: 0.3, repeated: 1 };
const ACCEL_NOISE_MPS2 = 0.1;
/**
 * The fraction of an acceleration that the body's pitch and the mount's flex can misplace. It is large in a
 * hard manoeuvre, which also keeps the receiver, at its worst just then, from moving the tilt.
 */
const ACCEL_ERROR_FRACTION = { ordinary: 0.15, hard: 0.5 };
const MIN_HARD_ACCEL_MPS2 = 2.5;
/** The speed is trusted for this long after a reading, whatever its deviation. */
const READING_TIMEOUT_MS = 2500;
const OUTLIER_DEVIATION_COUNT = 3;
/**
 * A tilt error is a steady false acceleration: over these seconds it varies by less than a manoeuvre does.
 */
const STEADY_SECOND_COUNT = 5;
const MAX_STEADY_RANGE_MPS2 = 2;
/** An outlier is the error that has built up over about this many seconds. */
const OUTLIER_AGE_S = 6;
/** At town speed, a larger error changes a time gap by over 15%. */
const MAX_TRUSTED_DEVIATION_MPS = 2;
/** So large that the next reading sets the speed and nothing else. */
const UNKNOWN_SPEED_DEVIATION_MPS = 100;
const REST_SPEED_DEVIATION_MPS = 0.1;
/** Long enough to average vibration out of an acceleration. */
const SMOOTHING_MS = 500;
/** Nobody reverses faster. */
const MAX_REVERSE_SPEED_MPS = 4;

interface PredictedReading {
  predictedMps: number;
  jacobian: number[];
  variance: number;
}

/**
 * Integrates the forward acceleration into a speed that does not lag, and compares its past values with the
 * receiver's. The differences correct the speed, the forward tilt, and the estimate of the receiver's lag.
 */
export class SpeedFilter {
  /** Forward is positive. */
  velocityMps = 0;

  /** States: leak, drift, speed, lag. */
  private readonly covariance = new ErrorCovariance([
    INITIAL_LEAK_MPS2,
    INITIAL_DRIFT_MPS3,
    UNKNOWN_SPEED_DEVIATION_MPS,
    INITIAL_LAG_DEVIATION_S,
  ]);
  /**
   * In x: each step's acceleration plus `totalLeakMps2` at the time, so that later corrections apply to it
   * too.
   */
  private readonly accelHistory = new VectorHistory(HISTORY_CAPACITY);
  private totalLeakMps2 = 0;
  private lagS = INITIAL_LAG_S;
  /** -1 while reversing. */
  private direction = 1;
  private wasOutlier = false;
  private lastReadingMs = -Infinity;
  private lastReadingMps: number | null = null;

  constructor(private readonly attitude: Attitude) {}

  /** In the direction of travel; below 0 when the estimate has overshot a stop. */
  get speedMps(): number {
    return this.direction * this.velocityMps;
  }

  get deviationMps(): number {
    return this.covariance.getStandardDeviation(SPEED);
  }

  get isTrusted(): boolean {
    const isReadingRecent = this.accelHistory.endMs - this.lastReadingMs < READING_TIMEOUT_MS;
    return isReadingRecent || this.deviationMps <= MAX_TRUSTED_DEVIATION_MPS;
  }

  /** The mean forward acceleration over the last `durationMs`. */
  getAccelMps2(durationMs: number): number {
    return this.accelHistory.getRecentMean(durationMs).x - this.totalLeakMps2;
  }

  addStep({ timestampMs, durationS, accelMps2 }: MotionStep): void {
    const { attitude, covariance } = this;
    const forwardMps2 = getDotProduct(accelMps2, attitude.axes.forward);
    this.accelHistory.addSample(timestampMs, { x: forwardMps2 + this.totalLeakMps2, y: 0, z: 0 });
    this.velocityMps += forwardMps2 * durationS;
    propagateTilt(covariance, attitude, durationS);
    covariance.propagate(SPEED, LEAK, -durationS);
    const errorFraction =
      ACCEL_ERROR_FRACTION[Math.abs(forwardMps2) > MIN_HARD_ACCEL_MPS2 ? 'hard' : 'ordinary'];
    const crosstalkMps2 = attitude.mountYawDeviationRad * getDotProduct(accelMps2, attitude.axes.left);
    covariance.addVariance(
      SPEED,
      (ACCEL_NOISE_MPS2 ** 2 + (errorFraction * forwardMps2) ** 2 + crosstalkMps2 ** 2) * durationS,
    );
    covariance.addVariance(LAG, LAG_VARIANCE_RATE * durationS);
    if (!this.isTrusted) this.applyAccelPrior(ORDINARY_DRIVING, durationS, forwardMps2);
  }

  /** At rest, whatever acceleration remains is a tilt error. */
  enterRest(): void {
    inflateTiltVariance(this.covariance, this.getAccelMps2(SMOOTHING_MS));
  }

  /** Call it after `addStep` for each step at rest. */
  holdAtRest({ durationS, accelMps2 }: MotionStep): void {
    this.setVelocity(0, REST_SPEED_DEVIATION_MPS);
    this.applyAccelPrior(AT_REST, durationS, getDotProduct(accelMps2, this.attitude.axes.forward));
  }

  /** @param velocityMps Negative when the car pulls away backwards. */
  pullAway(velocityMps: number): void {
    this.setVelocity(velocityMps, REST_SPEED_DEVIATION_MPS);
    this.direction = velocityMps < 0 ? -1 : 1;
  }

  /** The car has started unnoticed, so its acceleration may have been taken for gravity. */
  resetAfterMissedStart(): void {
    inflateTiltVariance(this.covariance, INITIAL_LEAK_MPS2);
    this.resetSpeed();
  }

  resetSpeed(): void {
    this.lastReadingMs = -Infinity;
    this.setVelocity(0, UNKNOWN_SPEED_DEVIATION_MPS);
  }

  /** Needs one earlier step. */
  addGpsSpeed(timestampMs: number, speed: GpsSpeed): void {
    const { covariance } = this;
    const { speedMps } = speed;
    const wasTrusted = this.isTrusted;
    const { predictedMps, jacobian, variance } = this.predictReading(timestampMs, speed);
    this.lastReadingMs = timestampMs;
    this.lastReadingMps = speedMps;
    if (speedMps > MAX_REVERSE_SPEED_MPS || this.velocityMps > 0) this.direction = 1;

    const errorMps = Math.abs(this.direction * speedMps - predictedMps);
    const deviationMps = Math.sqrt(covariance.getPredictionVariance(jacobian) + variance);
    const isOutlier = errorMps > OUTLIER_DEVIATION_COUNT * deviationMps;
    const isGlitch = isOutlier && wasTrusted && !this.wasOutlier;
    this.wasOutlier = isOutlier;
    if (isGlitch) return;

    // A second outlier is no glitch: the receiver's speed replaces ours, and its next readings may move the
    // tilt.
    if (isOutlier) {
      if (wasTrusted && this.isAccelSteady()) inflateTiltVariance(covariance, errorMps / OUTLIER_AGE_S);
      this.setVelocity(this.velocityMps, UNKNOWN_SPEED_DEVIATION_MPS);
    }
    this.applyCorrection(covariance.update(jacobian, variance), this.direction * speedMps - predictedMps);
  }

  /** The velocity at the earlier moment that a lagging reading describes. */
  private predictReading(timestampMs: number, { speedMps, source }: GpsSpeed): PredictedReading {
    const { accelHistory } = this;
    const measuredAtMs = timestampMs - 1000 * this.lagS;
    const delayS = Math.max(0, accelHistory.endMs - measuredAtMs) / 1000;
    const accelThenMps2 =
      accelHistory.getMean(measuredAtMs - SMOOTHING_MS, measuredAtMs + SMOOTHING_MS).x - this.totalLeakMps2;
    const lagSpreadS = LAG_SPREAD_S[speedMps === this.lastReadingMps ? 'repeated' : 'fresh'];
    return {
      predictedMps: this.velocityMps - this.getAccelMps2(1000 * delayS) * delayS,
      jacobian: [delayS, 0, 1, -accelThenMps2],
      variance: SPEED_DEVIATION_MPS[source] ** 2 + (lagSpreadS * accelThenMps2) ** 2,
    };
  }

  private isAccelSteady(): boolean {
    const { accelHistory } = this;
    const meansMps2 = Array.from({ length: STEADY_SECOND_COUNT }, (_, second) => {
      const endMs = accelHistory.endMs - 1000 * second;
      return accelHistory.getMean(endMs - 1000, endMs).x;
    });
    return Math.max(...meansMps2) - Math.min(...meansMps2) < MAX_STEADY_RANGE_MPS2;
  }

  private setVelocity(velocityMps: number, deviationMps: number): void {
    this.velocityMps = velocityMps;
    this.direction = 1;
    this.covariance.resetState(SPEED, deviationMps);
  }

  private applyAccelPrior(prior: AccelPrior, durationS: number, forwardMps2: number): void {
    const variance = getStepVariance(
      prior,
      durationS,
      forwardMps2,
      this.covariance.getStandardDeviation(LEAK) ** 2,
    );
    this.applyCorrection(this.covariance.update(LEAK_JACOBIAN, variance), forwardMps2);
  }

  private applyCorrection(gains: number[], innovation: number): void {
    const [leakGain = 0, driftGain = 0, speedGain = 0, lagGain = 0] = gains;
    this.attitude.correctTilt('forward', leakGain * innovation, driftGain * innovation);
    this.totalLeakMps2 += leakGain * innovation;
    this.velocityMps += speedGain * innovation;
    this.lagS = clamp(this.lagS + lagGain * innovation, 0, MAX_LAG_S);
  }
}
