import type { Vector3 } from '../../devices/MotionSensor';
import type { GpsReading } from '../location/GpsReading';
import { getSmoothingWeight } from '../statistics';
import { Attitude } from './Attitude';
import { LateralFilter } from './LateralFilter';
import type { MotionStep } from './MotionSampler';
import { SpeedFilter } from './SpeedFilter';
import { StandstillDetector } from './StandstillDetector';
import type { VectorHistory } from './VectorHistory';

/** Long enough to average out a bump, and short beside a driver's reaction. */
const ACCEL_WINDOW_MS = 300;
const YAW_RATE_TIME_CONSTANT_S = 0.15;

/** Fuses motion steps and GPS readings for as long as the phone stays fixed in one position. */
export class InertialNavigator {
  readonly attitude: Attitude;
  /** Smoothed; null without a gyroscope. */
  yawRateRadps: number | null = null;

  private readonly speedFilter: SpeedFilter;
  private readonly lateralFilter: LateralFilter;
  private readonly standstill: StandstillDetector;
  private lastReading: GpsReading | null = null;

  /** Reading any value needs one `addStep` first. */
  constructor(up: Vector3, accelHistory: VectorHistory) {
    this.attitude = new Attitude(up);
    this.speedFilter = new SpeedFilter(this.attitude);
    this.lateralFilter = new LateralFilter(this.attitude);
    this.standstill = new StandstillDetector(this.speedFilter, accelHistory);
  }

  get isStationary(): boolean {
    return this.standstill.isStationary;
  }

  /**
   * Null until GPS has given a speed, since a quiet phone may be cruising, and again once the error has
   * grown.
   */
  get speedMps(): number | null {
    return this.lastReading && this.speedFilter.isTrusted ? this.roughSpeedMps : null;
  }

  /** The estimate, however uncertain. */
  get roughSpeedMps(): number {
    return this.isStationary ? 0 : Math.max(0, this.speedFilter.speedMps);
  }

  get longitudinalAccelMps2(): number {
    return this.speedFilter.getAccelMps2(ACCEL_WINDOW_MS);
  }

  /** @param reading The latest one, which may be passed again; null unless fixes are fresh. */
  addStep(step: MotionStep, reading: GpsReading | null): void {
    const { attitude, speedFilter, standstill } = this;
    attitude.propagate(step);
    speedFilter.addStep(step);
    if (reading?.speed && reading !== this.lastReading) {
      this.lastReading = reading;
      if (standstill.addReading(reading)) speedFilter.addGpsSpeed(reading.timestampMs, reading.speed);
    }
    const wasStationary = standstill.isStationary;
    standstill.addStep(step, attitude, reading);
    if (standstill.isStationary && !wasStationary) {
      speedFilter.enterRest();
      this.lateralFilter.enterRest();
    }
    if (standstill.isStationary) {
      speedFilter.holdAtRest(step);
      if (standstill.isQuiet) attitude.estimateBiasAtRest(step);
    }
    this.lateralFilter.addStep(step, {
      isStationary: standstill.isStationary,
      velocityMps: speedFilter.isTrusted && this.lastReading ? speedFilter.velocityMps : null,
      gpsYawRateRadps: reading?.yawRateRadps ?? null,
    });

    const measuredRadps = attitude.yawRateRadps;
    const previousRadps = this.yawRateRadps ?? measuredRadps ?? 0;
    const weight = getSmoothingWeight(step.durationS, YAW_RATE_TIME_CONSTANT_S);
    this.yawRateRadps =
      measuredRadps === null ? null : previousRadps + weight * (measuredRadps - previousRadps);
  }
}
