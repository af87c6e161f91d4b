/**
 * The uncertainty of a small error-state Kalman filter. The caller keeps the states, in whatever form suits
 * them, and applies the corrections that `update` returns.
 */
export class ErrorCovariance {
  private readonly size: number;
  /** Row-major and symmetric. */
  private readonly matrix: Float64Array;

  constructor(standardDeviations: readonly number[]) {
    this.size = standardDeviations.length;
    this.matrix = new Float64Array(this.size * this.size);
    standardDeviations.forEach((standardDeviation, state) => this.resetState(state, standardDeviation));
  }

  getStandardDeviation(state: number): number {
    return Math.sqrt(this.matrix[state * this.size + state] ?? 0);
  }

  /** Forgets what was known of `state`, its correlations included. */
  resetState(state: number, standardDeviation: number): void {
    const { matrix, size } = this;
    for (let other = 0; other < size; other++)
      matrix[state * size + other] = matrix[other * size + state] = 0;
    this.addVariance(state, standardDeviation * standardDeviation);
  }

  addVariance(state: number, variance: number): void {
    const index = state * this.size + state;
    this.matrix[index] = (this.matrix[index] ?? 0) + variance;
  }

  /** The transition `target += factor * source`. */
  propagate(target: number, source: number, factor: number): void {
    const { matrix, size } = this;
    for (let column = 0; column < size; column++) {
      const index = target * size + column;
      matrix[index] = (matrix[index] ?? 0) + factor * (matrix[source * size + column] ?? 0);
    }
    for (let row = 0; row < size; row++) {
      const index = row * size + target;
      matrix[index] = (matrix[index] ?? 0) + factor * (matrix[row * size + source] ?? 0);
    }
  }

  /** The variance of a prediction whose derivatives by each state are `jacobian`. */
  getPredictionVariance(jacobian: readonly number[]): number {
    return multiplyVectors(jacobian, this.multiplyMatrix(jacobian));
  }

  /** Absorbs one measurement. Returns the correction of each state per unit of (measured - predicted). */
  update(jacobian: readonly number[], measurementVariance: number): number[] {
    const { matrix, size } = this;
    const covariances = this.multiplyMatrix(jacobian);
    const innovationVariance = multiplyVectors(jacobian, covariances) + measurementVariance;
    for (let row = 0; row < size; row++) {
      for (let column = 0; column < size; column++) {
        const index = row * size + column;
        const reduction = ((covariances[row] ?? 0) * (covariances[column] ?? 0)) / innovationVariance;
        matrix[index] = (matrix[index] ?? 0) - reduction;
      }
    }
    return covariances.map((covariance) => covariance / innovationVariance);
  }

  private multiplyMatrix(vector: readonly number[]): number[] {
    const { matrix, size } = this;
    const product: number[] = [];
    for (let row = 0; row < size; row++) product.push(multiplyVectors(vector, matrix, row * size));
    return product;
  }
}

function multiplyVectors(first: readonly number[], second: ArrayLike<number>, secondOffset = 0): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[secondOffset + index] ?? 0);
  }
  return sum;
}
