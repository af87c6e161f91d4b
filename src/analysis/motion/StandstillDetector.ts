import type { GpsReading } from '../location/GpsReading';
import { MAX_DRIFT_SPEED_MPS } from '../location/GpsSpeedResolver';
import { MAX_GYRO_BIAS_RADPS, type Attitude } from './Attitude';
import type { MotionStep } from './MotionSampler';
import { PullAwayDetector } from './PullAwayDetector';
import type { SpeedFilter } from './SpeedFilter';
import type { VectorHistory } from './VectorHistory';
import { getDotProduct } from './vectors';
import { VibrationMeter } from './VibrationMeter';

/**
 * For this long after a stop a lagging receiver still reports motion, and after a start it still reports 0.
 */
const MAX_RECEIVER_LAG_MS = 3000;
/** A speed that no noise at rest reaches: one fix of it is enough. */
const CERTAIN_MOTION_SPEED_MPS = 1.4;
/** An inertial speed under this is rest by itself; under the second value, when the receiver agrees. */
const STOP_SPEED_MPS = 0.25;
const CONFIRMED_STOP_SPEED_MPS = 0.7;
const STOP_DEVIATION_COUNT = 3;
/** A steady push, as in a smooth start or stop, is quiet too. */
const MAX_REST_ACCEL_MPS2 = 0.4;
/** The last metres of a smooth stop can be quiet for this long. */
const MAX_QUIET_BRAKING_MS = 4000;
/** An unnoticed slope of 20%. */
const MAX_TILT_ERROR_MPS2 = 2;
const ACCEL_WINDOW_MS = 500;
/** A closing door shakes a parked car for less than this. */
const MAX_REST_VIBRATION_MS = 3000;

/** Decides when the car is at rest, from vibration, inertial speed and the receiver's speed together. */
export class StandstillDetector {
  private readonly vibration = new VibrationMeter();
  private changedAtMs = -Infinity;
  private lastRestEvidenceMs = -Infinity;
  /** Exists while the car is at rest. */
  private pullAwayDetector: PullAwayDetector | null = null;
  private previousReading: GpsReading | null = null;
  private receiverRestStartMs: number | null = null;

  constructor(
    private readonly speedFilter: SpeedFilter,
    private readonly accelHistory: VectorHistory,
  ) {}

  get isStationary(): boolean {
    return this.pullAwayDetector !== null;
  }

  get isQuiet(): boolean {
    return this.vibration.isQuiet;
  }

  /** @param reading Null unless fixes are fresh. */
  addStep(step: MotionStep, attitude: Attitude, reading: GpsReading | null): void {
    const { speedFilter, vibration } = this;
    const { timestampMs } = step;
    vibration.addStep(step, speedFilter.isTrusted ? Math.abs(speedFilter.speedMps) : null);
    if (vibration.isQuiet || reading?.isAtRest) this.lastRestEvidenceMs = timestampMs;

    const velocityMps = this.pullAwayDetector?.addStep(step, attitude.axes);
    if (!this.isStationary) {
      if (this.hasReachedRest(timestampMs, reading) && !this.isCornering(attitude))
        this.setStationary(true, timestampMs);
    } else if (typeof velocityMps === 'number') {
      speedFilter.pullAway(velocityMps);
      this.setStationary(false, timestampMs);
    } else if (timestampMs - this.lastRestEvidenceMs > MAX_REST_VIBRATION_MS) {
      speedFilter.resetSpeed();
      this.setStationary(false, timestampMs);
    }
  }

  /**
   * Returns false if the reading must be ignored, because it only repeats what the motion sensor has
   * overtaken.
   */
  addReading(reading: GpsReading): boolean {
    const { previousReading } = this;
    this.previousReading = reading;
    // A receiver's speed can stick above 0, which neither the phone's stillness nor the positions then bear
    // out.
    const isStuck =
      this.vibration.isRestProven && (reading.positionSpeedMps ?? Infinity) < MAX_DRIFT_SPEED_MPS;
    const isAtRest = reading.isAtRest || isStuck;
    this.receiverRestStartMs = isAtRest ? (this.receiverRestStartMs ?? reading.timestampMs) : null;
    const isWithinLag = reading.timestampMs - this.changedAtMs < MAX_RECEIVER_LAG_MS;
    if (!this.isStationary) return !(isAtRest && isWithinLag);

    const speedMps = reading.speed?.speedMps ?? 0;
    const isStillFalling = isWithinLag && speedMps < (previousReading?.speed?.speedMps ?? 0);
    const isSustained = previousReading?.isAtRest === false || speedMps >= CERTAIN_MOTION_SPEED_MPS;
    if (isAtRest || isStillFalling || !isSustained) return false;
    this.speedFilter.resetAfterMissedStart();
    this.setStationary(false, reading.timestampMs);
    return true;
  }

  /** A smooth bend is quiet too, and leaves the forward acceleration at 0. */
  private isCornering({ axes, yawRateRadps }: Attitude): boolean {
    if (yawRateRadps !== null) return Math.abs(yawRateRadps) > MAX_GYRO_BIAS_RADPS;
    const lateralMps2 = getDotProduct(this.accelHistory.getRecentMean(ACCEL_WINDOW_MS), axes.left);
    return Math.abs(lateralMps2) > MAX_TILT_ERROR_MPS2;
  }

  private hasReachedRest(timestampMs: number, reading: GpsReading | null): boolean {
    const { speedFilter, vibration } = this;
    const { speedMps } = speedFilter;
    const hasJustStarted = timestampMs - this.changedAtMs < MAX_RECEIVER_LAG_MS;
    if (hasJustStarted || !(vibration.isQuiet || reading?.isAtRest)) return false;

    const accelMps2 = Math.abs(speedFilter.getAccelMps2(ACCEL_WINDOW_MS));
    if (this.isInertialOverruled(reading)) return accelMps2 < MAX_TILT_ERROR_MPS2;
    if (accelMps2 > MAX_REST_ACCEL_MPS2) return false;
    if (reading?.speed) return speedMps < (reading.isAtRest ? CONFIRMED_STOP_SPEED_MPS : STOP_SPEED_MPS);
    const toleranceMps = vibration.isQuietConclusive ? STOP_DEVIATION_COUNT * speedFilter.deviationMps : 0;
    return speedMps < CONFIRMED_STOP_SPEED_MPS + toleranceMps;
  }

  /**
   * Other evidence can outweigh the inertial speed, which may have gone wrong and needs the rest to recover.
   */
  private isInertialOverruled(reading: GpsReading | null): boolean {
    const { isQuiet, isQuietConclusive, quietMs } = this.vibration;
    if (!reading?.speed)
      return quietMs > MAX_QUIET_BRAKING_MS && isQuietConclusive && !this.speedFilter.isTrusted;
    if (this.receiverRestStartMs === null) return false;
    const restMs = reading.timestampMs - this.receiverRestStartMs;
    return isQuiet ? isQuietConclusive || restMs > 0 : restMs >= MAX_RECEIVER_LAG_MS;
  }

  private setStationary(isStationary: boolean, timestampMs: number): void {
    this.changedAtMs = timestampMs;
    this.pullAwayDetector = isStationary
      ? new PullAwayDetector(this.accelHistory.getRecentMean(ACCEL_WINDOW_MS))
      : null;
  }
}
