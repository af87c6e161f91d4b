/** The non-zero derivatives of a measurement, as pairs of state index and derivative. */
export type Jacobian = readonly (readonly [stateIndex: number, derivative: number])[];

/**
 * A Kalman filter with scalar measurements. A prediction is composed of `integrate` and `decay` steps,
 * which cost a row and a column each instead of a matrix product.
 */
export class KalmanFilter {
  private readonly values: Float64Array;
  private readonly covariance: Float64Array;
  private readonly crossCovariance: Float64Array;

  constructor(private readonly stateCount: number) {
    this.values = new Float64Array(stateCount);
    this.covariance = new Float64Array(stateCount * stateCount);
    this.crossCovariance = new Float64Array(stateCount);
  }

  getValue(index: number): number {
    return this.values[index] ?? 0;
  }

  getSigma(index: number): number {
    return Math.sqrt(this.getCovariance(index, index));
  }

  /** Makes the state independent of the others, with this value and standard deviation. */
  reset(index: number, value: number, sigma: number): void {
    this.decay(index, 0, sigma);
    this.values[index] = value;
  }

  /** Adds a known input to the state. */
  shift(index: number, amount: number): void {
    this.values[index] = this.getValue(index) + amount;
  }

  addVariance(index: number, variance: number): void {
    this.addCovariance(index, index, variance);
  }

  /** state[index] += factor * state[rateIndex] */
  integrate(index: number, rateIndex: number, factor: number): void {
    this.shift(index, factor * this.getValue(rateIndex));
    for (let other = 0; other < this.stateCount; other++) {
      this.addCovariance(index, other, factor * this.getCovariance(rateIndex, other));
    }
    for (let other = 0; other < this.stateCount; other++) {
      this.addCovariance(other, index, factor * this.getCovariance(other, rateIndex));
    }
  }

  /** A Gauss-Markov step: the state keeps `correlation` of its value, and its spread tends to `sigma`. */
  decay(index: number, correlation: number, sigma: number): void {
    this.values[index] = correlation * this.getValue(index);
    for (let other = 0; other < this.stateCount; other++) {
      this.covariance[index * this.stateCount + other] = correlation * this.getCovariance(index, other);
      this.covariance[other * this.stateCount + index] = correlation * this.getCovariance(other, index);
    }
    this.addVariance(index, (1 - correlation ** 2) * sigma ** 2);
  }

  /**
   * Applies a measurement that differs from its prediction by `innovation`. Returns false, and changes
   * nothing, when that is more than `gateSigmas` standard deviations or is not a number.
   */
  update(jacobian: Jacobian, innovation: number, sigma: number, gateSigmas = Infinity): boolean {
    const { crossCovariance, covariance, stateCount } = this;
    crossCovariance.fill(0);
    for (const [index, derivative] of jacobian) {
      for (let row = 0; row < stateCount; row++) {
        crossCovariance[row] = (crossCovariance[row] ?? 0) + derivative * this.getCovariance(row, index);
      }
    }
    let variance = sigma ** 2;
    for (const [index, derivative] of jacobian) variance += derivative * (crossCovariance[index] ?? 0);
    if (!(innovation ** 2 < gateSigmas ** 2 * variance)) return false;

    for (let row = 0; row < stateCount; row++) {
      const gain = (crossCovariance[row] ?? 0) / variance;
      this.shift(row, gain * innovation);
      for (let column = 0; column < stateCount; column++) {
        const cell = row * stateCount + column;
        covariance[cell] = (covariance[cell] ?? 0) - gain * (crossCovariance[column] ?? 0);
      }
    }
    return true;
  }

  private getCovariance(row: number, column: number): number {
    return this.covariance[row * this.stateCount + column] ?? 0;
  }

  private addCovariance(row: number, column: number, amount: number): void {
    const cell = row * this.stateCount + column;
    this.covariance[cell] = (this.covariance[cell] ?? 0) + amount;
  }
}
