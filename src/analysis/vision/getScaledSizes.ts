import type { CameraGeometry } from '../../devices/Camera';

export const MAX_SCALED_FOCAL_LENGTH_PX = 720;
/**
 * Focal lengths of the scaled frame, narrowest view first: the model's input then spans 25°, 37°, 53°, 74°
 * and 97°. The first makes a car at 80 m 15 px wide, about the least that the model finds; the last fits a
 * truck at 3 m. Fixing them makes the detector behave alike on every camera.
 */
const SCALED_FOCAL_LENGTHS_PX = [MAX_SCALED_FOCAL_LENGTH_PX, 480, 320, 212, 142];

export interface ScaledSize {
  scaledWidthPx: number;
  scaledHeightPx: number;
}

/** Every scaled size that a detection request for this camera can name, largest first. */
export function getScaledSizes(geometry: CameraGeometry): ScaledSize[] {
  return SCALED_FOCAL_LENGTHS_PX.map((focalLengthPx) => ({
    scaledWidthPx: Math.round((geometry.widthPx * focalLengthPx) / geometry.focalLengthPx),
    scaledHeightPx: Math.round((geometry.heightPx * focalLengthPx) / geometry.focalLengthPx),
  }));
}
