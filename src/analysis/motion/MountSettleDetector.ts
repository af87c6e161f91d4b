import type { Vector3 } from '../../devices/MotionSensor';
import { RADIANS_PER_DEGREE } from '../units';
import { getCameraElevationRad } from './MountMonitor';
import { getAngleRad } from './vectors';

/** Longer than a hand pauses while it adjusts the phone. */
const SETTLE_MS = 3000;
/** Ordinary changes of speed and steering lean the reading by up to this. */
const MAX_WANDER_RAD = 8 * RADIANS_PER_DEGREE;
/** 30 degrees, and one more for noise. */
const MAX_ELEVATION_RAD = 31 * RADIANS_PER_DEGREE;

/** Waits for a phone that has moved to be stable and near level again. */
export class MountSettleDetector {
  private stable: { startMs: number; up: Vector3 } | null = null;

  /** Returns true once it is. */
  addDirection(timestampMs: number, up: Vector3): boolean {
    if (!this.stable || getAngleRad(up, this.stable.up) > MAX_WANDER_RAD)
      this.stable = { startMs: timestampMs, up };
    return timestampMs - this.stable.startMs >= SETTLE_MS && getCameraElevationRad(up) <= MAX_ELEVATION_RAD;
  }
}
