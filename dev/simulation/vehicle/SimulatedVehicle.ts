import { addOffset } from '../../../src/analysis/location/geodesy';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../../../src/analysis/units';
import type { Coordinates, LocationFix } from '../../../src/devices/LocationProvider';
import type { MotionSample, Vector3 } from '../../../src/devices/MotionSensor';
import { createRandom, type Random } from '../createRandom';
import { rotateToPhoneAxes, type Mount } from './rotateToPhoneAxes';

const FIX_INTERVAL_MS = 1000;
const FIX_ACCURACY_M = 5;
const POSITION_NOISE_M = 0.5;
const SPEED_NOISE_MPS = 0.1;
/** A receiver gives no heading below walking pace. */
const MIN_HEADING_SPEED_MPS = 0.5;
/**
 * Standard deviations on each axis with the engine idling, and what the road adds at town speed and above.
 */
const IDLE_VIBRATION = { accelMps2: 0.04, gyroRadps: 0.002 };
const ROAD_VIBRATION = { accelMps2: 0.4, gyroRadps: 0.015 };
const TOWN_SPEED_MPS = 10;
/** Absorbs rounding in the sample times at rates that do not divide 1000. */
const TIME_TOLERANCE_MS = 1e-6;

export interface VehicleOptions {
  seed: number;
  startTimestampMs: number;
  position: Coordinates;
  headingDeg: number;
  speedMps: number;
  mount: Mount;
  motionRateHz: number;
  hasGyroscope: boolean;
  /** 0 for perfect sensors, 1 for a typical phone. */
  noiseScale: number;
  /** How far the speed in a fix is behind the vehicle's. */
  speedLagMs: number;
}

export interface VehicleControls {
  /** Forward is positive. Braking ends at rest; the vehicle never reverses. */
  accelMps2?: number;
  /** Left is positive. */
  yawRateRadps?: number;
  /** Nose up is positive. It changes the slope, which starts level and persists. */
  pitchRateRadps?: number;
}

interface VehicleListener {
  onMotionSample(sample: MotionSample): void;
  onFix(fix: LocationFix): void;
}

const DEFAULT_OPTIONS: VehicleOptions = {
  seed: 1,
  startTimestampMs: 0,
  position: { lat: 35.1709, lon: 136.8815 },
  headingDeg: 0,
  speedMps: 0,
  mount: { yawDeg: 0, pitchDeg: 0, rollDeg: 0 },
  motionRateHz: 100,
  hasGyroscope: true,
  noiseScale: 1,
  speedLagMs: 1000,
};

/**
 * A point-mass vehicle and the sensors of the phone mounted in it. The public fields are the ground truth.
 */
export class SimulatedVehicle {
  timestampMs: number;
  position: Coordinates;
  headingDeg: number;
  speedMps: number;
  distanceM = 0;
  /** Assign to it to move the phone in its mount. */
  mount: Mount;

  private readonly options: VehicleOptions;
  private readonly random: Random;
  /** A ring buffer of the speed at each sample of the last `speedLagMs`. */
  private readonly recentSpeedsMps: Float64Array;
  private sampleCount = 0;
  private fixCount = 0;
  private slopeRad = 0;
  private pulse = { accelMps2: { x: 0, y: 0, z: 0 }, endMs: -Infinity };

  constructor(
    options: Partial<VehicleOptions>,
    private readonly listener: VehicleListener,
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.timestampMs = this.options.startTimestampMs;
    this.position = this.options.position;
    this.headingDeg = this.options.headingDeg;
    this.speedMps = this.options.speedMps;
    this.mount = this.options.mount;
    this.random = createRandom(this.options.seed);
    const lagSampleCount = Math.round((this.options.speedLagMs * this.options.motionRateHz) / 1000);
    this.recentSpeedsMps = new Float64Array(lagSampleCount + 1).fill(this.speedMps);
  }

  /** Emits every sample and fix from `timestampMs` up to, but not including, `durationMs` later. */
  advance(durationMs: number, controls: VehicleControls = {}): void {
    const endMs = this.timestampMs + durationMs;
    const { startTimestampMs, motionRateHz } = this.options;
    for (;;) {
      const sampleMs = startTimestampMs + (this.sampleCount * 1000) / motionRateHz;
      if (sampleMs >= endMs - TIME_TOLERANCE_MS) break;
      this.moveTo(sampleMs, controls);
      this.recentSpeedsMps[this.sampleCount++ % this.recentSpeedsMps.length] = this.speedMps;
      this.emitMotionSample(controls);
      if (sampleMs >= startTimestampMs + this.fixCount * FIX_INTERVAL_MS) this.emitFix();
    }
    this.moveTo(endMs, controls);
  }

  /**
   * Adds a rectangular pulse to the accelerometer from now on. The vehicle's speed does not change.
   * @param direction A unit vector in vehicle axes (x forward, y left, z up); a frontal crash by default.
   */
  injectPulse(magnitudeG: number, durationMs: number, direction: Vector3 = { x: -1, y: 0, z: 0 }): void {
    const scale = magnitudeG * GRAVITY_MPS2;
    this.pulse = {
      accelMps2: { x: direction.x * scale, y: direction.y * scale, z: direction.z * scale },
      endMs: this.timestampMs + durationMs - TIME_TOLERANCE_MS,
    };
  }

  private moveTo(timestampMs: number, controls: VehicleControls): void {
    const elapsedS = (timestampMs - this.timestampMs) / 1000;
    const speedMps = Math.max(0, this.speedMps + (controls.accelMps2 ?? 0) * elapsedS);
    const stepM = ((this.speedMps + speedMps) / 2) * elapsedS;
    const turnDeg = (-(controls.yawRateRadps ?? 0) * elapsedS) / RADIANS_PER_DEGREE;
    const headingRad = (this.headingDeg + turnDeg / 2) * RADIANS_PER_DEGREE;
    this.position = addOffset(this.position, {
      eastM: stepM * Math.sin(headingRad),
      northM: stepM * Math.cos(headingRad),
    });
    this.headingDeg = (this.headingDeg + turnDeg + 360) % 360;
    this.slopeRad += (controls.pitchRateRadps ?? 0) * elapsedS;
    this.distanceM += stepM;
    this.speedMps = speedMps;
    this.timestampMs = timestampMs;
  }

  private emitMotionSample({ accelMps2 = 0, yawRateRadps = 0, pitchRateRadps = 0 }: VehicleControls): void {
    const forwardMps2 = this.speedMps > 0 ? accelMps2 : Math.max(0, accelMps2);
    const pulse = this.timestampMs < this.pulse.endMs ? this.pulse.accelMps2 : { x: 0, y: 0, z: 0 };
    const sine = Math.sin(this.slopeRad);
    const cosine = Math.cos(this.slopeRad);
    const accel = {
      x: forwardMps2 + GRAVITY_MPS2 * sine + pulse.x,
      y: this.speedMps * yawRateRadps + pulse.y,
      z: this.speedMps * pitchRateRadps + GRAVITY_MPS2 * cosine + pulse.z,
    };
    const gyro = { x: yawRateRadps * sine, y: -pitchRateRadps, z: yawRateRadps * cosine };
    this.listener.onMotionSample({
      timestampMs: this.timestampMs,
      accelMps2: this.measureVector(accel, 'accelMps2'),
      gyroRadps: this.options.hasGyroscope ? this.measureVector(gyro, 'gyroRadps') : null,
    });
  }

  private measureVector(vector: Vector3, quantity: 'accelMps2' | 'gyroRadps'): Vector3 {
    const roadFraction = Math.min(1, this.speedMps / TOWN_SPEED_MPS);
    const noise = IDLE_VIBRATION[quantity] + roadFraction * ROAD_VIBRATION[quantity];
    const { x, y, z } = rotateToPhoneAxes(vector, this.mount);
    return { x: x + this.drawNoise(noise), y: y + this.drawNoise(noise), z: z + this.drawNoise(noise) };
  }

  private emitFix(): void {
    this.fixCount++;
    const laggedSpeedMps = this.recentSpeedsMps[this.sampleCount % this.recentSpeedsMps.length] ?? 0;
    const error = { eastM: this.drawNoise(POSITION_NOISE_M), northM: this.drawNoise(POSITION_NOISE_M) };
    this.listener.onFix({
      ...addOffset(this.position, error),
      timestampMs: this.timestampMs,
      speedMps: laggedSpeedMps > 0 ? Math.abs(laggedSpeedMps + this.drawNoise(SPEED_NOISE_MPS)) : 0,
      headingDeg: this.speedMps >= MIN_HEADING_SPEED_MPS ? this.headingDeg : null,
      accuracyM: FIX_ACCURACY_M,
    });
  }

  private drawNoise(standardDeviation: number): number {
    return this.random.drawGaussian(standardDeviation * this.options.noiseScale);
  }
}
