import {
  SimulatedVehicle,
  type VehicleControls,
  type VehicleOptions,
} from '../../../../dev/simulation/vehicle/SimulatedVehicle';
import type { LocationFix } from '../../../devices/LocationProvider';
import type { MotionSample } from '../../../devices/MotionSensor';
import { DEFAULT_SETTINGS } from '../../../storage/settingsSchema';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../units';
import { EgoEstimator, type EgoSettings } from '../EgoEstimator';
import type { Manoeuvre, Shock } from '../EgoEvents';
import type { EgoState } from '../EgoState';

export interface TestDriveOptions extends Partial<Omit<VehicleOptions, 'speedMps'>>, Partial<EgoSettings> {
  speedKmh?: number;
  hasFixes?: boolean;
  hasMotion?: boolean;
}

/** A simulated vehicle wired to an estimator, with everything that the estimator has reported. */
export class TestDrive {
  readonly vehicle: SimulatedVehicle;
  readonly estimator: EgoEstimator;
  readonly route: LocationFix[] = [];
  readonly manoeuvres: Manoeuvre[] = [];
  readonly shocks: Shock[] = [];

  /** Assign to these to inject a sensor fault; null drops the input. */
  mapFix: (fix: LocationFix) => LocationFix | null;
  mapSample: (sample: MotionSample) => MotionSample | null;

  constructor({ speedKmh = 0, hasFixes = true, hasMotion = true, ...options }: TestDriveOptions = {}) {
    this.mapFix = (fix) => (hasFixes ? fix : null);
    this.mapSample = (sample) => (hasMotion ? sample : null);
    this.estimator = new EgoEstimator(
      { ...DEFAULT_SETTINGS, ...options },
      {
        onRouteFix: (fix) => this.route.push(fix),
        onManoeuvre: (manoeuvre) => this.manoeuvres.push(manoeuvre),
        onShock: (shock) => this.shocks.push(shock),
      },
    );
    this.vehicle = new SimulatedVehicle(
      { ...options, speedMps: speedKmh / KMH_PER_MPS },
      {
        onFix: (fix) => {
          const mappedFix = this.mapFix(fix);
          if (mappedFix) this.estimator.addFix(mappedFix, fix.timestampMs);
        },
        onMotionSample: (sample) => {
          const mappedSample = this.mapSample(sample);
          if (mappedSample) this.estimator.addMotionSample(mappedSample);
        },
      },
    );
  }

  get state(): EgoState {
    return this.estimator.getState(this.vehicle.timestampMs);
  }

  /** The estimate minus the truth; NaN while the speed is unknown. */
  get speedErrorKmh(): number {
    return ((this.state.speedMps ?? NaN) - this.vehicle.speedMps) * KMH_PER_MPS;
  }

  get distanceErrorFraction(): number {
    return this.estimator.distanceM / this.vehicle.distanceM - 1;
  }

  get manoeuvreTypes(): Manoeuvre['type'][] {
    return this.manoeuvres.map(({ type }) => type);
  }

  get shockTypes(): Shock['type'][] {
    return this.shocks.map(({ type }) => type);
  }

  advance(durationMs: number, controls?: VehicleControls): this {
    this.vehicle.advance(durationMs, controls);
    return this;
  }

  /** Negative to brake. */
  accelerate(accelG: number, durationMs: number): this {
    return this.advance(durationMs, { accelMps2: accelG * GRAVITY_MPS2 });
  }

  changeSpeed(speedKmh: number, durationMs: number): this {
    return this.advance(durationMs, {
      accelMps2: ((speedKmh / KMH_PER_MPS - this.vehicle.speedMps) * 1000) / durationMs,
    });
  }

  /** Negative to turn right. */
  turn(lateralG: number, durationMs: number): this {
    return this.advance(durationMs, { yawRateRadps: (lateralG * GRAVITY_MPS2) / this.vehicle.speedMps });
  }

  finish(): this {
    this.estimator.finish();
    return this;
  }
}
