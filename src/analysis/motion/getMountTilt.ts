import type { Orientation } from '../../devices/Camera';
import type { Vector3 } from '../../devices/MotionSensor';
import { RADIANS_PER_DEGREE } from '../units';

/** Beyond this pitch the road leaves the middle of the picture, where the lens distorts least. */
const MAX_LEVEL_PITCH_DEG = 10;
/** Roll widens a vehicle's box, which reads as a shorter distance. */
const MAX_LEVEL_ROLL_DEG = 5;

export interface MountTilt {
  /** Positive when the camera looks above the horizon. */
  pitchDeg: number;
  /** Null while the phone lies too flat to tell. */
  orientation: Orientation | null;
  advice: 'level' | 'tiltUp' | 'tiltDown' | 'straighten';
}

/** `up` is the accelerometer's reading at rest. Portrait and landscape are both level. */
export function getMountTilt(up: Vector3): MountTilt {
  const pitchDeg = Math.round(Math.atan2(-up.z, Math.hypot(up.x, up.y)) / RADIANS_PER_DEGREE);
  const rollDeg = Math.atan2(Math.abs(up.x), Math.abs(up.y)) / RADIANS_PER_DEGREE;
  const orientation = rollDeg > 45 ? 'landscape' : 'portrait';
  return {
    pitchDeg,
    orientation: Math.abs(pitchDeg) < 45 ? orientation : null,
    advice: getAdvice(pitchDeg, rollDeg),
  };
}

function getAdvice(pitchDeg: number, rollDeg: number): MountTilt['advice'] {
  if (Math.abs(pitchDeg) > MAX_LEVEL_PITCH_DEG) return pitchDeg > 0 ? 'tiltDown' : 'tiltUp';
  return Math.min(rollDeg, 90 - rollDeg) > MAX_LEVEL_ROLL_DEG ? 'straighten' : 'level';
}
