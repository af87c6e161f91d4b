/** About the last second of frames. */
const AVERAGED_SAMPLE_COUNT = 10;
/** One wild box raises the estimate only so far. */
const MAX_JITTER = 0.2;

/**
 * Measures how much a distance jumps from frame to frame, by how far each value lies from the line between
 * its neighbours. Glare, rain and odd shapes make some boxes several times less steady than the usual.
 */
export class JitterEstimator {
  private variance = 0;
  private sampleCount = 0;
  private lastLogDistance: number;
  private lastStep: { logChange: number; elapsedS: number } | null = null;

  constructor(distanceM: number) {
    this.lastLogDistance = Math.log(distanceM);
  }

  /** Relative to the distance. */
  get jitter(): number {
    return Math.sqrt(this.variance);
  }

  addDistance(distanceM: number, elapsedS: number): void {
    const logChange = Math.log(distanceM) - this.lastLogDistance;
    if (this.lastStep) {
      const fraction = this.lastStep.elapsedS / (this.lastStep.elapsedS + elapsedS);
      const residual = (1 - fraction) * this.lastStep.logChange - fraction * logChange;
      const variance = Math.min(MAX_JITTER ** 2, residual ** 2 / (1 + fraction ** 2 + (1 - fraction) ** 2));
      this.variance += (variance - this.variance) / Math.min(++this.sampleCount, AVERAGED_SAMPLE_COUNT);
    }
    this.lastLogDistance += logChange;
    this.lastStep = { logChange, elapsedS };
  }
}
