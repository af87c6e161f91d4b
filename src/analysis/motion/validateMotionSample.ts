import type { MotionSample } from '../../devices/MotionSensor';
import { GRAVITY_MPS2 } from '../units';
import { getDotProduct } from './vectors';

/** Phone accelerometers saturate at 8 to 32 g, and the crash detectors of some at 256 g. */
const MAX_ACCEL_SQUARED = (500 * GRAVITY_MPS2) ** 2;
/** Phone gyroscopes saturate at 35 to 70 rad/s on each axis. */
const MAX_GYRO_SQUARED = 150 ** 2;
/** 300 years. Beyond it a number no longer resolves the interval between samples. */
const MAX_TIMESTAMP_MS = 1e13;

/**
 * Returns null for a sample that no sensor can have measured. An impossible rotation alone is set to null.
 */
export function validateMotionSample(sample: MotionSample): MotionSample | null {
  const { timestampMs, accelMps2, gyroRadps } = sample;
  // Each comparison is false for NaN.
  const accelSquared = getDotProduct(accelMps2, accelMps2);
  const isValid = Math.abs(timestampMs) < MAX_TIMESTAMP_MS && accelSquared < MAX_ACCEL_SQUARED;
  if (!isValid) return null;
  const isGyroValid = !gyroRadps || getDotProduct(gyroRadps, gyroRadps) < MAX_GYRO_SQUARED;
  return isGyroValid ? sample : { ...sample, gyroRadps: null };
}
