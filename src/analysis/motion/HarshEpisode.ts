import { KMH_PER_MPS } from '../units';
import type { AxisSignal } from './AxisSignal';
import type { HarshType, Manoeuvre } from './EgoEvents';
import type { MotionStep } from './MotionSampler';

/** A manoeuvre lasts until it has eased to this fraction of its threshold, so a wavering one counts once. */
const RELEASE_FRACTION = 0.6;
const HOLD_OFF_MS = 3000;
/** The resolution at which an onset is searched for. */
const SEARCH_INTERVAL_MS = 20;
/** Absorbs the rounding of a reading that is exactly at a threshold. */
const ROUNDING_G = 0.001;

interface HarshRule {
  type: HarshType;
  thresholdG: number;
  /** The rule applies above this speed; null for any speed. */
  minSpeedKmh: number | null;
}

/** Where the car was during a step. Both are null without a fix. */
export type StepContext = Pick<Manoeuvre, 'speedMps' | 'position'>;

/** Applies one rule to consecutive steps, and reports each continuous manoeuvre once, when it has ended. */
export class HarshEpisode {
  private manoeuvre: Manoeuvre | null = null;
  private holdOffEndMs = -Infinity;

  constructor(
    readonly rule: HarshRule,
    private readonly onManoeuvre: (manoeuvre: Manoeuvre) => void,
  ) {}

  get isOpen(): boolean {
    return this.manoeuvre !== null;
  }

  addStep(step: MotionStep, context: StepContext, signal: AxisSignal): void {
    if (!this.manoeuvre) {
      this.manoeuvre = this.findOnset(step, context, signal);
      return;
    }
    const levelG = signal.getLevelG(step.timestampMs);
    this.manoeuvre.magnitude = Math.max(this.manoeuvre.magnitude, levelG);
    if (levelG < RELEASE_FRACTION * this.rule.thresholdG) this.close();
  }

  close(): void {
    const { manoeuvre } = this;
    this.manoeuvre = null;
    if (!manoeuvre || manoeuvre.timestampMs < this.holdOffEndMs) return;
    this.holdOffEndMs = manoeuvre.timestampMs + HOLD_OFF_MS;
    this.onManoeuvre(manoeuvre);
  }

  private findOnset(step: MotionStep, context: StepContext, signal: AxisSignal): Manoeuvre | null {
    const { type, minSpeedKmh } = this.rule;
    // Without a fix the speed condition of a turn holds by itself: 0.4 g on a car's tightest circle takes 15
    // km/h.
    if (minSpeedKmh !== null && context.speedMps !== null && context.speedMps * KMH_PER_MPS <= minSpeedKmh)
      return null;
    const thresholdG = this.rule.thresholdG - ROUNDING_G;
    const endMs = step.timestampMs;
    for (
      let timestampMs = endMs - 1000 * step.durationS;
      timestampMs < endMs;
      timestampMs += SEARCH_INTERVAL_MS
    ) {
      const magnitude = signal.getLevelG(timestampMs);
      if (magnitude >= thresholdG && signal.isSustained(timestampMs, thresholdG)) {
        return { type, timestampMs, magnitude, ...context };
      }
    }
    return null;
  }
}
