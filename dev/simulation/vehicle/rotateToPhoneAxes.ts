import { RADIANS_PER_DEGREE } from '../../../src/analysis/units';
import type { Vector3 } from '../../../src/devices/MotionSensor';

/** All zero is an upright portrait phone whose camera looks straight ahead. */
export interface Mount {
  /** The camera turned to the left. */
  yawDeg: number;
  /** The camera raised. */
  pitchDeg: number;
  /** Anticlockwise as the driver sees the screen; 90 is landscape. */
  rollDeg: number;
}

/** @param vector In vehicle axes: x forward, y left, z up. */
export function rotateToPhoneAxes(vector: Vector3, mount: Mount): Vector3 {
  const [level, left] = rotateAxes(vector.x, vector.y, mount.yawDeg);
  const [ahead, up] = rotateAxes(level, vector.z, mount.pitchDeg);
  const [x, y] = rotateAxes(-left, up, mount.rollDeg);
  return { x, y, z: -ahead };
}

/** The components of a plane vector after the first axis has turned towards the second. */
function rotateAxes(first: number, second: number, angleDeg: number): [number, number] {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return [first * cosine + second * sine, second * cosine - first * sine];
}
