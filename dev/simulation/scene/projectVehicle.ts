import type { CameraGeometry } from '../../../src/devices/Camera';
import type { Box } from '../../../src/devices/Detection';
import type { SceneVehicle } from './SceneVehicle';

const DEFAULT_CAMERA_HEIGHT_M = 1.3;
const MIN_DEPTH_M = 0.5;

export interface SceneCamera {
  geometry: CameraGeometry;
  /** 1.3 m by default. */
  cameraHeightM?: number;
  /** The direction of travel as fractions of the frame; the principal point by default. */
  horizonY?: number;
  headingX?: number;
}

/** The exact box around the vehicle, not clipped to the frame; null when it is beside or behind the camera. */
export function projectVehicle(vehicle: SceneVehicle, camera: SceneCamera): Box | null {
  const { widthPx, heightPx, focalLengthPx, principalPointXPx, principalPointYPx } = camera.geometry;
  const { cameraHeightM = DEFAULT_CAMERA_HEIGHT_M, horizonY, headingX } = camera;
  const pitchRad =
    horizonY === undefined ? 0 : Math.atan((horizonY * heightPx - principalPointYPx) / focalLengthPx);
  const yawRad =
    headingX === undefined ? 0 : Math.atan((headingX * widthPx - principalPointXPx) / focalLengthPx);
  const { size, headingRad = 0 } = vehicle;

  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const alongM of [0, size.lengthM]) {
    for (const acrossM of [-size.widthM / 2, size.widthM / 2]) {
      const forwardM = vehicle.distanceM + alongM * Math.cos(headingRad) - acrossM * Math.sin(headingRad);
      const rightM = -(vehicle.leftM + alongM * Math.sin(headingRad) + acrossM * Math.cos(headingRad));
      const [xM, levelDepthM] = rotate(rightM, forwardM, yawRad);
      for (const downM of [cameraHeightM, cameraHeightM - size.heightM]) {
        const [yM, depthM] = rotate(downM, levelDepthM, pitchRad);
        if (depthM < MIN_DEPTH_M) return null;
        const x = (principalPointXPx + (focalLengthPx * xM) / depthM) / widthPx;
        const y = (principalPointYPx + (focalLengthPx * yM) / depthM) / heightPx;
        box.left = Math.min(box.left, x);
        box.top = Math.min(box.top, y);
        box.right = Math.max(box.right, x);
        box.bottom = Math.max(box.bottom, y);
      }
    }
  }
  return box;
}

function rotate(
  sidewaysM: number,
  forwardM: number,
  angleRad: number,
): [sidewaysM: number, forwardM: number] {
  const [sine, cosine] = [Math.sin(angleRad), Math.cos(angleRad)];
  return [sidewaysM * cosine + forwardM * sine, forwardM * cosine - sidewaysM * sine];
}
