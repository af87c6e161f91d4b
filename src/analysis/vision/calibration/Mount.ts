import type { CameraGeometry } from '../../../devices/Camera';
import type { Box } from '../../../devices/Detection';

/** Where the direction of travel lies from the optical axis (right and down are positive), and the height. */
export interface Mount {
  headingRad: number;
  headingSigmaRad: number;
  horizonRad: number;
  horizonSigmaRad: number;
  cameraHeightM: number;
}

export function convertXToAngle(x: number, geometry: CameraGeometry): number {
  return Math.atan((x * geometry.widthPx - geometry.principalPointXPx) / geometry.focalLengthPx);
}

export function convertYToAngle(y: number, geometry: CameraGeometry): number {
  return Math.atan((y * geometry.heightPx - geometry.principalPointYPx) / geometry.focalLengthPx);
}

export function convertAngleToX(angleRad: number, geometry: CameraGeometry): number {
  return (geometry.principalPointXPx + geometry.focalLengthPx * Math.tan(angleRad)) / geometry.widthPx;
}

export function convertAngleToY(angleRad: number, geometry: CameraGeometry): number {
  return (geometry.principalPointYPx + geometry.focalLengthPx * Math.tan(angleRad)) / geometry.heightPx;
}

/**
 * The box as a level camera facing the direction of travel would see it. Each edge is a slope: metres to
 * the right of, or below, the camera for each metre ahead.
 */
export function rectifyBox(box: Box, geometry: CameraGeometry, mount: Mount): Box {
  const bearingRad = convertXToAngle((box.left + box.right) / 2, geometry);
  const depressionRad = convertYToAngle((box.top + box.bottom) / 2, geometry);
  // Rotating about one axis changes a point's depth, which rescales the other axis.
  const verticalScale = Math.cos(bearingRad) / Math.cos(bearingRad - mount.headingRad);
  const horizontalScale = Math.cos(depressionRad) / Math.cos(depressionRad - mount.horizonRad);
  return {
    left: horizontalScale * Math.tan(convertXToAngle(box.left, geometry) - mount.headingRad),
    top: verticalScale * Math.tan(convertYToAngle(box.top, geometry) - mount.horizonRad),
    right: horizontalScale * Math.tan(convertXToAngle(box.right, geometry) - mount.headingRad),
    bottom: verticalScale * Math.tan(convertYToAngle(box.bottom, geometry) - mount.horizonRad),
  };
}
