import type { CameraGeometry, Orientation } from '../devices/Camera';

export function getOrientation(geometry: CameraGeometry): Orientation {
  return geometry.widthPx > geometry.heightPx ? 'landscape' : 'portrait';
}

/** The field of `Settings` that holds each orientation's calibration. */
export const CALIBRATION_KEYS = { portrait: 'calibration', landscape: 'landscapeCalibration' } as const;
