import type { MotionSample, Vector3 } from '../../devices/MotionSensor';
import { getSmoothingWeight } from '../statistics';
import { VectorHistory } from './VectorHistory';
import { getDotProduct, subtractVectors } from './vectors';

/**
 * A car's body moves at under 2 Hz, so 10 steps a second are enough. A little under 100 ms allows for jitter.
 */
const MIN_STEP_MS = 90;
/** 8 s at 500 Hz, the fastest that Android delivers when another app asks for it. */
const HISTORY_CAPACITY = 4096;
/** A gyroscope that has delivered nothing for this long counts as absent. */
const GYROSCOPE_TIMEOUT_MS = 500;
/** The length of a rough patch of road. */
const GYRO_NOISE_TIME_CONSTANT_S = 2;

/** The mean of the samples over about 100 ms, or one sample at a lower rate. */
export interface MotionStep {
  /** The end of the step. */
  timestampMs: number;
  durationS: number;
  accelMps2: Vector3;
  gyroRadps: Vector3 | null;
  /**
   * How fast an angle integrated from the gyroscope gains variance, from vibration faster than the sampling.
   */
  gyroNoiseRad2ps: number;
}

/** Keeps the last seconds of an unbroken run of samples, and decimates them into steps. */
export class MotionSampler {
  readonly accelHistory = new VectorHistory(HISTORY_CAPACITY);
  readonly gyroHistory = new VectorHistory(HISTORY_CAPACITY);

  private previousGyroRadps: Vector3 | null = null;
  private gyroNoiseRad2ps = 0;

  constructor(private stepStartMs: number) {}

  /** Returns the step that `sample` completes, if any. Timestamps must increase. */
  addSample({ timestampMs, accelMps2, gyroRadps }: MotionSample): MotionStep | null {
    const { accelHistory, gyroHistory } = this;
    const { previousGyroRadps } = this;
    const intervalS = (timestampMs - accelHistory.endMs) / 1000;
    this.previousGyroRadps = gyroRadps;
    accelHistory.addSample(timestampMs, accelMps2);
    if (gyroRadps) gyroHistory.addSample(timestampMs, gyroRadps);

    const durationMs = timestampMs - this.stepStartMs;
    if (durationMs < MIN_STEP_MS) return null;
    this.stepStartMs = timestampMs;
    if (gyroRadps && previousGyroRadps) {
      const change = subtractVectors(gyroRadps, previousGyroRadps);
      // The difference of two samples has twice their variance, and a mount shakes mostly about one axis.
      const noiseRad2ps = (getDotProduct(change, change) / 2) * intervalS;
      const weight = getSmoothingWeight(durationMs / 1000, GYRO_NOISE_TIME_CONSTANT_S);
      this.gyroNoiseRad2ps += weight * (noiseRad2ps - this.gyroNoiseRad2ps);
    }
    const hasGyroscope = timestampMs - gyroHistory.endMs < GYROSCOPE_TIMEOUT_MS;
    return {
      timestampMs,
      durationS: durationMs / 1000,
      accelMps2: accelHistory.getRecentMean(durationMs),
      gyroRadps: hasGyroscope ? gyroHistory.getRecentMean(durationMs) : null,
      gyroNoiseRad2ps: this.gyroNoiseRad2ps,
    };
  }
}
