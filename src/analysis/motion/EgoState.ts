import type { Vector3 } from '../../devices/MotionSensor';

/** What is known of the driver's own vehicle at one moment. Forward and left are positive. */
export interface EgoState {
  /** Fused from GPS and motion, so it does not lag as GPS does; null when it cannot be trusted. */
  speedMps: number | null;
  /** True while fixes are fresh. Without them `speedMps` is inertial or null. */
  hasFix: boolean;
  /** True only on evidence of rest. False as soon as motion shows the car pulling away, whatever GPS says. */
  isStationary: boolean;
  /** Null without motion data or before the mount's orientation is known. */
  longitudinalAccelMps2: number | null;
  yawRateRadps: number | null;
  /** Unit vector in phone axes that points up from the road; null without motion data. */
  upDirection: Vector3 | null;
  /** True from the moment the phone shifts in its mount until it is stable and near level again. */
  isMountDisturbed: boolean;
}
