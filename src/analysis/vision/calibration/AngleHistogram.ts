import { RADIANS_PER_DEGREE } from '../../units';

const BIN_WIDTH_RAD = 0.5 * RADIANS_PER_DEGREE;
/** Covers 35° to each side. */
const CENTRE_INDEX = 70;

function getBinAngleRad(index: number): number {
  return (index - CENTRE_INDEX) * BIN_WIDTH_RAD;
}

/**
 * The probability of each value of an angle, given votes of which many are wrong. Unlike a Kalman filter,
 * it is not captured by a wrong first vote, and it follows a change once most votes agree on it.
 */
export class AngleHistogram {
  meanRad = 0;
  sigmaRad = Infinity;
  private readonly logLikelihoods = new Float64Array(2 * CENTRE_INDEX + 1);

  /** Earlier votes keep `retention` (0 to 1) of their weight. */
  addVote(angleRad: number, sigmaRad: number, weight: number, retention: number): void {
    const { logLikelihoods } = this;
    logLikelihoods.forEach((logLikelihood, index) => {
      // Student's t with 3 degrees of freedom: its heavy tails bound the pull of a wrong vote.
      const deviation = (getBinAngleRad(index) - angleRad) / sigmaRad;
      logLikelihoods[index] = retention * logLikelihood - 2 * weight * Math.log(1 + deviation ** 2 / 3);
    });

    const peak = Math.max(...logLikelihoods);
    let total = 0;
    let sum = 0;
    let squaredSum = 0;
    logLikelihoods.forEach((logLikelihood, index) => {
      const probability = Math.exp(logLikelihood - peak);
      total += probability;
      sum += probability * getBinAngleRad(index);
      squaredSum += probability * getBinAngleRad(index) ** 2;
    });
    this.meanRad = sum / total;
    this.sigmaRad = Math.sqrt(Math.max(0, squaredSum / total - this.meanRad ** 2));
  }
}
