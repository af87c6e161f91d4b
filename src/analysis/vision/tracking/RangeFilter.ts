import { type Jacobian, KalmanFilter } from '../KalmanFilter';
import { JitterEstimator } from './JitterEstimator';

const DISTANCE = 0;
const RATE = 1;
const ACCELERATION = 2;
const DISTANCE_JACOBIAN: Jacobian = [[DISTANCE, 1]];

/** A new vehicle may be anything from a lead at our speed to a parked or oncoming one. */
const INITIAL_RATE_SIGMA_MPS = 15;
const INITIAL_ACCELERATION_SIGMA_MPS2 = 1;
/** Drivers brake and accelerate at about this rate, for about this long. */
const ACCELERATION_SIGMA_MPS2 = 2;
const ACCELERATION_DURATION_S = 5;
/** No vehicle moves this abruptly: the box took in a neighbour, or lost a part. */
const OUTLIER_SIGMAS = 4;
/** After this many outliers in a row, the box is another vehicle's. */
const MAX_OUTLIER_COUNT = 3;
/** The first boxes are taken to be this many times less steady, until their jitter has been measured. */
const INITIAL_JITTER_FACTOR = 2;
const INITIAL_UPDATE_COUNT = 3;
/** Averages over about half a second of frames. */
const JITTER_GAIN = 0.2;
const MIN_DISTANCE_M = 0.5;

/** Distance to one vehicle, its rate of change, and the vehicle's acceleration. */
export class RangeFilter {
  /** The recent mean of the relative error assumed of each distance. */
  jitter: number;
  private readonly filter = new KalmanFilter(3);
  private readonly jitterEstimator: JitterEstimator;
  private outlierCount = 0;
  private updateCount = 0;

  constructor(distanceM: number, jitter: number) {
    this.jitter = jitter;
    this.jitterEstimator = new JitterEstimator(distanceM);
    this.restart(distanceM, jitter);
  }

  get distanceM(): number {
    return Math.max(MIN_DISTANCE_M, this.filter.getValue(DISTANCE));
  }

  get rateMps(): number {
    return this.filter.getValue(RATE);
  }

  get rateSigmaMps(): number {
    return this.filter.getSigma(RATE);
  }

  /** Over the road when `predict` is given our own acceleration; relative to us when it is given 0. */
  get accelerationMps2(): number {
    return this.filter.getValue(ACCELERATION);
  }

  /** False while the latest distance disagrees with the motion so far. */
  get isConsistent(): boolean {
    return this.outlierCount === 0;
  }

  predict(elapsedS: number, egoAccelerationMps2: number): void {
    const { filter } = this;
    filter.decay(ACCELERATION, Math.exp(-elapsedS / ACCELERATION_DURATION_S), ACCELERATION_SIGMA_MPS2);
    filter.integrate(DISTANCE, RATE, elapsedS);
    filter.integrate(DISTANCE, ACCELERATION, elapsedS ** 2 / 2);
    filter.integrate(RATE, ACCELERATION, elapsedS);
    filter.shift(DISTANCE, (-egoAccelerationMps2 * elapsedS ** 2) / 2);
    filter.shift(RATE, -egoAccelerationMps2 * elapsedS);
  }

  update(distanceM: number, usualJitter: number, sinceUpdateS: number): void {
    this.jitterEstimator.addDistance(distanceM, sinceUpdateS);
    const factor = ++this.updateCount < INITIAL_UPDATE_COUNT ? INITIAL_JITTER_FACTOR : 1;
    const jitter = factor * Math.max(usualJitter, this.jitterEstimator.jitter);
    this.jitter += JITTER_GAIN * (jitter - this.jitter);
    const innovationM = distanceM - this.filter.getValue(DISTANCE);
    if (this.filter.update(DISTANCE_JACOBIAN, innovationM, jitter * this.distanceM, OUTLIER_SIGMAS)) {
      this.outlierCount = 0;
    } else if (++this.outlierCount >= MAX_OUTLIER_COUNT) {
      this.restart(distanceM, jitter);
    }
  }

  private restart(distanceM: number, jitter: number): void {
    this.outlierCount = 0;
    this.updateCount = 0;
    this.filter.reset(DISTANCE, distanceM, INITIAL_JITTER_FACTOR * jitter * distanceM);
    this.filter.reset(RATE, 0, INITIAL_RATE_SIGMA_MPS);
    this.filter.reset(ACCELERATION, 0, INITIAL_ACCELERATION_SIGMA_MPS2);
  }
}
