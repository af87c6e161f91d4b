import type { Unsubscribe } from './Subscription';

/** Phone axes, right-handed: X to the right of the screen, Y to its top, Z out of it. The camera looks along -Z. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  timestampMs: number;
  /** Includes gravity, so a still phone reads +9.8 upwards. */
  accelMps2: Vector3;
  /** Null when the phone has no gyroscope. */
  gyroRadps: Vector3 | null;
}

export interface MotionSensor {
  /** Delivers 5 to 200 samples a second. Samples can stop without an error; subscribe again to restart them. */
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}
