import type { Vector3 } from '../../devices/MotionSensor';
import { clamp } from '../statistics';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../units';
import { getLevelAxes, type Attitude, type LevelAxes } from './Attitude';
import { AxisSignal, MAX_WINDOW_MS } from './AxisSignal';
import type { Manoeuvre } from './EgoEvents';
import { HarshEpisode, type StepContext } from './HarshEpisode';
import type { MotionStep } from './MotionSampler';
import type { VectorHistory } from './VectorHistory';
import {
  addScaled,
  getDotProduct,
  getHorizontalPart,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './vectors';

const HARD_ACCEL = { type: 'hardAccel', thresholdG: 0.35, minSpeedKmh: null } as const;
const HARD_BRAKE = { type: 'hardBrake', thresholdG: 0.4, minSpeedKmh: null } as const;
const SHARP_TURN = { type: 'sharpTurn', thresholdG: 0.4, minSpeedKmh: 15 } as const;
/** A step is judged this late, when GPS has checked the tilt and a slipping mount has shown itself. */
const JUDGEMENT_DELAY_MS = 3000;
/** A step under this fraction of a threshold is no onset, and is skipped to save time. */
const CANDIDATE_FRACTION = 0.7;
/** Tyres cannot give more: it is a collision or a pothole. */
const MAX_TYRE_ACCEL_MPS2 = 1.5 * GRAVITY_MPS2;

/** The steps on each side of a shock hold its beginning and its end. */
const SHOCK_MARGIN_MS = 150;

interface StepRecord {
  step: MotionStep;
  context: StepContext;
  /** `Attitude.up` without the corrections made until then. */
  uncorrectedUp: Vector3;
}

/**
 * A turn's speed is its acceleration over its yaw rate. The fused speed can read high in a turn, whose
 * acceleration passes for a forward one until the mount's yaw is known.
 */
function isSlowTurn({ accelMps2, gyroRadps }: MotionStep, up: Vector3): boolean {
  if (!gyroRadps) return false;
  const maxAccelMps2 = (Math.abs(getDotProduct(gyroRadps, up)) * SHARP_TURN.minSpeedKmh) / KMH_PER_MPS;
  return getLength(getHorizontalPart(accelMps2, up)) <= maxAccelMps2;
}

/** Finds hard acceleration, hard braking and sharp turns in the car's own axes. */
export class HarshManoeuvreDetector {
  private readonly accelEpisode: HarshEpisode;
  private readonly brakeEpisode: HarshEpisode;
  private readonly turnEpisode: HarshEpisode;
  /** 1 for a left turn and -1 for a right one; fixed while an episode is open. */
  private turnSign = 1;
  private readonly pendingRecords: StepRecord[] = [];
  /** The pending steps, and the judged ones that are still within a window of them. */
  private readonly recentSteps: MotionStep[] = [];

  constructor(
    private readonly attitude: Attitude,
    private readonly history: VectorHistory,
    onManoeuvre: (manoeuvre: Manoeuvre) => void,
  ) {
    this.accelEpisode = new HarshEpisode(HARD_ACCEL, onManoeuvre);
    this.brakeEpisode = new HarshEpisode(HARD_BRAKE, onManoeuvre);
    this.turnEpisode = new HarshEpisode(SHARP_TURN, onManoeuvre);
  }

  addStep(step: MotionStep, context: StepContext): void {
    const { attitude, recentSteps } = this;
    this.pendingRecords.push({
      step,
      context,
      uncorrectedUp: subtractVectors(attitude.up, attitude.totalCorrection),
    });
    recentSteps.push(step);
    const judgedUntilMs = step.timestampMs - JUDGEMENT_DELAY_MS;
    this.judgeRecords(judgedUntilMs);
    while ((recentSteps[0] ?? step).timestampMs < judgedUntilMs - MAX_WINDOW_MS / 2) recentSteps.shift();
  }

  /** Reports what happened up to `endMs`, and disregards the steps after it. */
  finish(endMs: number): void {
    this.judgeRecords(endMs);
    this.accelEpisode.close();
    this.brakeEpisode.close();
    this.turnEpisode.close();
  }

  private judgeRecords(endMs: number): void {
    const { attitude, pendingRecords } = this;
    for (
      let record = pendingRecords[0];
      record && record.step.timestampMs <= endMs;
      record = pendingRecords[0]
    ) {
      pendingRecords.shift();
      const up = normalizeVector(addScaled(record.uncorrectedUp, attitude.totalCorrection, 1));
      const axes = getLevelAxes(up, attitude.mountYawRad);
      const { forward } = axes;

      this.judgeRecord(record, this.accelEpisode, forward, up);
      this.judgeRecord(record, this.brakeEpisode, scaleVector(forward, -1), up);
      if (!this.turnEpisode.isOpen && isSlowTurn(record.step, up)) continue;
      this.judgeRecord(record, this.turnEpisode, this.getTurnDirection(record.step.accelMps2, axes), up);
    }
  }

  /**
   * Only a change of speed reveals the mount's yaw. Until then a turn is measured along its own direction, as
   * far as the yaw's uncertainty allows.
   */
  private getTurnDirection(accelMps2: Vector3, { forward, left }: LevelAxes): Vector3 {
    const leftMps2 = getDotProduct(accelMps2, left);
    if (!this.turnEpisode.isOpen) this.turnSign = leftMps2 < 0 ? -1 : 1;
    const limitRad = this.attitude.mountYawDeviationRad;
    const angleRad = clamp(
      Math.atan2(getDotProduct(accelMps2, forward), Math.abs(leftMps2)),
      -limitRad,
      limitRad,
    );
    return addScaled(scaleVector(left, this.turnSign * Math.cos(angleRad)), forward, Math.sin(angleRad));
  }

  private judgeRecord(
    { step, context }: StepRecord,
    episode: HarshEpisode,
    direction: Vector3,
    up: Vector3,
  ): void {
    const stepG = getDotProduct(step.accelMps2, direction) / GRAVITY_MPS2;
    if (!episode.isOpen && stepG < CANDIDATE_FRACTION * episode.rule.thresholdG) return;

    const steps = this.listStepsAround(step.timestampMs, up);
    if (steps.includes(step))
      episode.addStep(step, context, new AxisSignal(this.history, direction, up, steps));
  }

  /** The steps within half a window of `centreMs`, stopping short of any shock. */
  private listStepsAround(centreMs: number, up: Vector3): MotionStep[] {
    let startMs = centreMs - MAX_WINDOW_MS / 2;
    let endMs = centreMs + MAX_WINDOW_MS / 2;
    for (const { timestampMs, accelMps2 } of this.recentSteps) {
      const horizontalSquared = getDotProduct(accelMps2, accelMps2) - getDotProduct(accelMps2, up) ** 2;
      if (horizontalSquared < MAX_TYRE_ACCEL_MPS2 ** 2) continue;
      if (timestampMs <= centreMs) startMs = Math.max(startMs, timestampMs + SHOCK_MARGIN_MS);
      else endMs = Math.min(endMs, timestampMs - SHOCK_MARGIN_MS);
    }
    return this.recentSteps.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs);
  }
}
