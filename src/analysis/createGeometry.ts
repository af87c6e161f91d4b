import { RADIANS_PER_DEGREE } from './units';
import type { CameraGeometry } from '../devices/Camera';

/** An ideal centred camera. `fieldOfViewDeg` spans the frame's long side. */
export function createGeometry(widthPx: number, heightPx: number, fieldOfViewDeg: number): CameraGeometry {
  const focalLengthPx = Math.max(widthPx, heightPx) / 2 / Math.tan((fieldOfViewDeg / 2) * RADIANS_PER_DEGREE);
  return {
    widthPx,
    heightPx,
    focalLengthPx,
    principalPointXPx: widthPx / 2,
    principalPointYPx: heightPx / 2,
  };
}
