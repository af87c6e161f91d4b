import type { Size } from 'react-native-vision-camera';
import { deviceStatus } from '../../../modules/device-status/deviceStatus';
import { createGeometry } from '../../analysis/createGeometry';
import type { CameraGeometry } from '../../devices/Camera';

/** A phone's main camera is equivalent to a lens of about 26 mm. */
const TYPICAL_FIELD_OF_VIEW_DEG = 68;
/** Main cameras range from 22 to 35 mm. A value far outside that describes another lens of the same module. */
const MIN_FIELD_OF_VIEW_DEG = 45;
const MAX_FIELD_OF_VIEW_DEG = 90;

function getFieldOfViewDeg(cameraId: string): number {
  const reportedDeg = deviceStatus.getFieldOfViewDeg(cameraId) ?? 0;
  const isPlausible = reportedDeg >= MIN_FIELD_OF_VIEW_DEG && reportedDeg <= MAX_FIELD_OF_VIEW_DEG;
  return isPlausible ? reportedDeg : TYPICAL_FIELD_OF_VIEW_DEG;
}

export function getCameraGeometry(cameraId: string, { width, height }: Size): CameraGeometry {
  return createGeometry(width, height, getFieldOfViewDeg(cameraId));
}
