import type { MotionSample, Vector3 } from '../../devices/MotionSensor';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../units';
import type { Shock } from './EgoEvents';
import { FreeFallDetector } from './FreeFallDetector';
import type { VectorHistory } from './VectorHistory';
import { getDotProduct, getHorizontalPart, getLength, subtractVectors } from './vectors';

const MIN_IMPACT_DURATION_MS = 50;
/** Five samples of a 100 Hz sensor that runs a few per cent fast still count as 50 ms. */
const DURATION_TOLERANCE_MS = 2.5;
/**
 * A slow sensor's sample is an instant, not a mean: it is evidence for no longer than a pothole's spike
 * lasts.
 */
const MAX_SAMPLE_DURATION_MS = 30;
const IMPACT_VELOCITY_CHANGE_MPS = 8 / KMH_PER_MPS;
const IMPACT_WINDOW_MS = 150;
const MINOR_THRESHOLD_SQUARED = GRAVITY_MPS2 ** 2;
const MINOR_VELOCITY_CHANGE_MPS = 3 / KMH_PER_MPS;
const MINOR_WINDOW_MS = 200;
/** The acceleration in this period before the onset, such as braking, is not part of the shock. */
const BASELINE_START_MS = 300;
const BASELINE_END_MS = 100;
/**
 * A horizontal 1 g reads 1.41 g with gravity, whereas a phone that is only turned over never reads above 1 g.
 */
const MIN_SHOCK_READING_MPS2 = 1.25 * GRAVITY_MPS2;
/** Secondary collisions within this time belong to the same crash. */
const HOLD_OFF_MS = 3000;
/** Absorbs the rounding of a reading that is exactly at the threshold. */
const ROUNDING_MPS2 = 0.01;

/** A shock that is being judged. */
interface Candidate {
  type: Shock['type'] | null;
  onsetMs: number;
  peakMps2: number;
  baselineMps2: Vector3;
  isOverThreshold: boolean;
  isOverMinorThreshold: boolean;
}

/** What the detector needs to know of the phone's orientation. */
interface ShockReference {
  /** The unit vector against gravity. */
  up: Vector3;

  /** While the phone is loose or in a hand, a light shock says nothing of the car. */
  isDisturbed: boolean;
}

/**
 * Finds impacts, minor impacts and dropped phones. It sees every sample, so its usual path allocates nothing.
 */
export class ShockDetector {
  readonly freeFall = new FreeFallDetector();

  private readonly thresholdMps2: number;
  private peakForceMps2: number | null = null;
  private candidate: Candidate | null = null;
  private overThresholdMs = 0;
  private readonly holdOffEndMs = { impact: -Infinity, minorImpact: -Infinity };

  constructor(
    thresholdG: number,
    private readonly onShock: (shock: Shock) => void,
  ) {
    this.thresholdMps2 = thresholdG * GRAVITY_MPS2 - ROUNDING_MPS2;
  }

  /** @param history The accelerations up to and including `sample`. */
  addSample(
    sample: MotionSample,
    intervalMs: number,
    history: VectorHistory,
    reference: ShockReference,
  ): void {
    const { timestampMs, accelMps2 } = sample;
    const readingMps2 = getLength(accelMps2);
    const verticalMps2 = getDotProduct(accelMps2, reference.up);
    const horizontalSquared = Math.max(0, readingMps2 * readingMps2 - verticalMps2 * verticalMps2);
    const forceMps2 = Math.sqrt(
      horizontalSquared + (verticalMps2 - GRAVITY_MPS2) * (verticalMps2 - GRAVITY_MPS2),
    );
    if (this.peakForceMps2 === null || forceMps2 > this.peakForceMps2) this.peakForceMps2 = forceMps2;

    const isShockReading = readingMps2 > MIN_SHOCK_READING_MPS2;
    // A hand turns the phone faster than `up` follows, so gravity itself could then pass for 2 g of force.
    const judgedMps2 = reference.isDisturbed ? Math.min(forceMps2, readingMps2) : forceMps2;
    const isOverThreshold = isShockReading && judgedMps2 >= this.thresholdMps2;
    const isOverMinorThreshold = isShockReading && horizontalSquared > MINOR_THRESHOLD_SQUARED;
    this.overThresholdMs = isOverThreshold
      ? this.overThresholdMs + Math.min(intervalMs, MAX_SAMPLE_DURATION_MS)
      : 0;
    this.freeFall.addSample(timestampMs, intervalMs, readingMps2, isOverThreshold || isOverMinorThreshold);

    if (
      isOverThreshold ||
      isOverMinorThreshold ||
      (isShockReading && this.freeFall.isPhoneDropped(timestampMs))
    ) {
      this.candidate ??= createCandidate(timestampMs, history);
    }
    const { candidate } = this;
    if (!candidate) return;
    candidate.peakMps2 = Math.max(candidate.peakMps2, forceMps2);
    candidate.isOverThreshold ||= isOverThreshold;
    candidate.isOverMinorThreshold ||= isOverMinorThreshold && !reference.isDisturbed;
    if (candidate.type !== 'impact') {
      candidate.type = this.classifyShock(candidate, intervalMs, history, reference.up) ?? candidate.type;
    }

    // An impact waits only for its peak. Anything less waits until it can no longer become an impact.
    const isWindowOver = timestampMs - candidate.onsetMs >= MINOR_WINDOW_MS;
    const isImpact = candidate.type === 'impact';
    if (isImpact ? isWindowOver || !isOverThreshold : isWindowOver && !isOverThreshold) this.finish();
  }

  /** The peak since the previous call, gravity removed; null if no sample has arrived since. */
  takePeakForceG(): number | null {
    const { peakForceMps2 } = this;
    this.peakForceMps2 = null;
    return peakForceMps2 === null ? null : peakForceMps2 / GRAVITY_MPS2;
  }

  /** Reports the shock in progress, as far as it has been seen. */
  finish(): void {
    const { candidate, holdOffEndMs } = this;
    this.candidate = null;
    this.overThresholdMs = 0;
    if (!candidate?.type || candidate.onsetMs < holdOffEndMs[candidate.type]) return;
    holdOffEndMs[candidate.type] = holdOffEndMs.minorImpact = candidate.onsetMs + HOLD_OFF_MS;
    const magnitude = candidate.peakMps2 / GRAVITY_MPS2;
    this.onShock({ type: candidate.type, timestampMs: candidate.onsetMs, magnitude });
  }

  private classifyShock(
    candidate: Candidate,
    intervalMs: number,
    history: VectorHistory,
    up: Vector3,
  ): Candidate['type'] {
    if (this.freeFall.isPhoneDropped(history.endMs)) return 'minorImpact';
    if (this.overThresholdMs >= MIN_IMPACT_DURATION_MS - DURATION_TOLERANCE_MS) return 'impact';
    if (intervalMs > MAX_SAMPLE_DURATION_MS) return null;

    const impactMean = subtractVectors(history.getRecentMean(IMPACT_WINDOW_MS), candidate.baselineMps2);
    const impactChangeMps = (getLength(impactMean) * IMPACT_WINDOW_MS) / 1000;
    if (candidate.isOverThreshold && impactChangeMps >= IMPACT_VELOCITY_CHANGE_MPS) return 'impact';

    // Neither braking that continues through a jolt, nor braking that ends with one, is a velocity change of
    // its own.
    const minorMean = getHorizontalPart(history.getRecentMean(MINOR_WINDOW_MS), up);
    const baselineMean = getHorizontalPart(candidate.baselineMps2, up);
    const minorMps2 = Math.min(getLength(minorMean), getLength(subtractVectors(minorMean, baselineMean)));
    const minorChangeMps = (minorMps2 * MINOR_WINDOW_MS) / 1000;
    return candidate.isOverMinorThreshold && minorChangeMps >= MINOR_VELOCITY_CHANGE_MPS
      ? 'minorImpact'
      : null;
  }
}

function createCandidate(onsetMs: number, history: VectorHistory): Candidate {
  const baselineMps2 = history.getMean(onsetMs - BASELINE_START_MS, onsetMs - BASELINE_END_MS);
  return {
    type: null,
    onsetMs,
    peakMps2: 0,
    baselineMps2,
    isOverThreshold: false,
    isOverMinorThreshold: false,
  };
}
