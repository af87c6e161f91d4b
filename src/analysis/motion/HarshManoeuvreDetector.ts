import type { Coordinates } from '../../devices/LocationProvider';
import type { Vector3 } from '../../devices/MotionSensor';
import { clamp } from '../statistics';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../units';
import { getLevelAxes, type Attitude, type LevelAxes } from './Attitude';
import type { HarshType, Manoeuvre } from './EgoEvents';
import { getVibrationMps2 } from './getVibrationMps2';
import { HarshEpisode } from './HarshEpisode';
import type { MotionStep } from './MotionSampler';
import type { VectorHistory } from './VectorHistory';
import {
  addScaled,
  getDotProduct,
  getHorizontalPart,
  getLength,
  normalizeVector,
  subtractVectors,
} from './vectors';

interface HarshRule {
  type: HarshType;
  thresholdG: number;
  axis: keyof LevelAxes;
  /** Along `axis`; null for either way. */
  sign: 1 | -1 | null;
  minSpeedKmh: number;
}

const RULES: readonly HarshRule[] = [
  { type: 'hardAccel', thresholdG: 0.35, axis: 'forward', sign: 1, minSpeedKmh: -Infinity },
  { type: 'hardBrake', thresholdG: 0.4, axis: 'forward', sign: -1, minSpeedKmh: -Infinity },
  { type: 'sharpTurn', thresholdG: 0.4, axis: 'left', sign: null, minSpeedKmh: 15 },
];
const MIN_DURATION_MS = 300;
/** The resolution at which a duration is measured. */
const SLOT_MS = 10;
/** A step is judged this late, when GPS has checked the tilt and a slipping mount has shown itself. */
const JUDGEMENT_DELAY_MS = 3000;
/** The mean is taken over as long as the vibration needs to cancel to this error, up to `MAX_WINDOW_MS`. */
const TARGET_ERROR_MPS2 = 0.02 * GRAVITY_MPS2;
const MAX_WINDOW_MS = 2000;
/** A slot that vibration of this many deviations has pulled under the threshold still counts. */
const SLOT_DEVIATION_COUNT = 2;
/** Steps under this share of a threshold cannot start a manoeuvre, and are skipped to save time. */
const CANDIDATE_SHARE = 0.6;
/** Tyres cannot give more: it is a collision or a pothole. */
const MAX_TYRE_ACCEL_MPS2 = 1.3 * GRAVITY_MPS2;
/** Absorbs the rounding of a reading that is exactly at a threshold. */
const ROUNDING_G = 0.001;

/** Where the car was during a step. Both are null without a fix. */
export interface StepContext {
  speedMps: number | null;
  position: Coordinates | null;
}

interface StepRecord {
  step: MotionStep;
  context: StepContext;
  /** `Attitude.up` without the corrections made so far. */
  uncorrectedUp: Vector3;
}

/** Finds hard acceleration, hard braking and sharp turns in the car's own axes. */
export class HarshManoeuvreDetector {
  private readonly trackers: { rule: HarshRule; episode: HarshEpisode }[];
  private readonly records: StepRecord[] = [];
  private judgedCount = 0;

  constructor(
    private readonly attitude: Attitude,
    private readonly history: VectorHistory,
    onManoeuvre: (manoeuvre: Manoeuvre) => void,
  ) {
    this.trackers = RULES.map((rule) => ({ rule, episode: new HarshEpisode(rule.thresholdG, onManoeuvre) }));
  }

  addStep(step: MotionStep, context: StepContext): void {
    const { up, totalCorrection } = this.attitude;
    this.records.push({ step, context, uncorrectedUp: subtractVectors(up, totalCorrection) });
    this.judgeSteps(step.timestampMs - JUDGEMENT_DELAY_MS);
    const oldestMs = step.timestampMs - JUDGEMENT_DELAY_MS - MAX_WINDOW_MS / 2;
    while ((this.records[0]?.step.timestampMs ?? Infinity) < oldestMs) {
      this.records.shift();
      this.judgedCount--;
    }
  }

  /** Reports what happened up to `endMs`, and disregards the steps after it. */
  finish(endMs: number): void {
    this.judgeSteps(endMs);
    for (const { episode } of this.trackers) episode.close();
  }

  private judgeSteps(endMs: number): void {
    for (
      let record;
      (record = this.records[this.judgedCount]) && record.step.timestampMs <= endMs;
      this.judgedCount++
    ) {
      const up = normalizeVector(addScaled(record.uncorrectedUp, this.attitude.totalCorrection, 1));
      const axes = getLevelAxes(up, this.attitude.mountYawRad);
      for (const { rule, episode } of this.trackers) {
        const stepG = getDotProduct(record.step.accelMps2, axes[rule.axis]) / GRAVITY_MPS2;
        const sign = rule.sign ?? Math.sign(stepG);
        if (episode.isOpen || sign * stepG >= CANDIDATE_SHARE * rule.thresholdG) {
          this.judgeStep(record, rule, episode, axes[rule.axis], up);
        }
      }
    }
  }

  private judgeStep(
    { step, context }: StepRecord,
    rule: HarshRule,
    episode: HarshEpisode,
    axis: Vector3,
    up: Vector3,
  ): void {
    const endMs = step.timestampMs;
    const isShock = (accelMps2: Vector3): boolean =>
      getLength(getHorizontalPart(accelMps2, up)) > MAX_TYRE_ACCEL_MPS2;
    if (this.getAccelsAround(endMs, 2 * MIN_DURATION_MS).some(isShock)) return;

    const vibrationMps2 = getVibrationMps2(this.getAccelsAround(endMs, MAX_WINDOW_MS), axis, up);
    const stepMs = 1000 * step.durationS;
    const windowMs = clamp(stepMs * (vibrationMps2 / TARGET_ERROR_MPS2) ** 2, MIN_DURATION_MS, MAX_WINDOW_MS);
    const getMeanG = (centreMs: number, durationMs: number): number =>
      getDotProduct(this.history.getMean(centreMs - durationMs / 2, centreMs + durationMs / 2), axis) /
      GRAVITY_MPS2;

    for (let centreMs = endMs - stepMs; centreMs < endMs; centreMs += episode.isOpen ? stepMs : 2 * SLOT_MS) {
      const meanG = getMeanG(centreMs, windowMs);
      const sign = rule.sign ?? Math.sign(meanG);
      const levelG = sign * meanG;
      episode.addLevel(levelG);
      const thresholdG = rule.thresholdG - ROUNDING_G;
      // Without a fix the speed rule holds by itself: 0.4 g on a car's tightest circle takes 15 km/h.
      const isFastEnough = context.speedMps === null || context.speedMps * KMH_PER_MPS > rule.minSpeedKmh;
      if (episode.isOpen || levelG < thresholdG || !isFastEnough) continue;

      // A short, strong jolt can lift the mean too, so the time over the threshold is counted as well.
      const slotThresholdG = thresholdG - (SLOT_DEVIATION_COUNT * vibrationMps2) / GRAVITY_MPS2;
      let overThresholdMs = 0;
      for (let offsetMs = -MIN_DURATION_MS; offsetMs < MIN_DURATION_MS; offsetMs += SLOT_MS) {
        if (sign * getMeanG(centreMs + offsetMs + SLOT_MS / 2, SLOT_MS) >= slotThresholdG)
          overThresholdMs += SLOT_MS;
      }
      if (overThresholdMs >= MIN_DURATION_MS)
        episode.open({ type: rule.type, timestampMs: centreMs, magnitude: levelG, ...context });
    }
  }

  private getAccelsAround(centreMs: number, durationMs: number): Vector3[] {
    return this.records
      .filter(({ step }) => Math.abs(step.timestampMs - centreMs) <= durationMs / 2)
      .map(({ step }) => step.accelMps2);
  }
}
