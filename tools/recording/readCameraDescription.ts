import * as v from 'valibot';
import type { CameraGeometry } from '../../src/devices/Camera';
import type { Calibration } from '../../src/storage/settingsSchema';
import { readJson } from './readJson';

const MAX_FRAME_RATE_HZ = 240;

const positiveNumber = v.pipe(v.number(), v.finite(), v.gtValue(0));
const nullableNumber = v.nullish(v.pipe(v.number(), v.finite()), null);

const cameraSchema = v.object({
  widthPx: positiveNumber,
  heightPx: positiveNumber,
  focalLengthPx: positiveNumber,
  principalPointXPx: nullableNumber,
  principalPointYPx: nullableNumber,
  frameRateHz: v.pipe(positiveNumber, v.maxValue(MAX_FRAME_RATE_HZ)),
  travelDirectionXPx: nullableNumber,
  travelDirectionYPx: nullableNumber,
  cameraHeightM: v.nullish(positiveNumber, null),
});

export interface CameraDescription {
  geometry: CameraGeometry;
  frameRateHz: number;
  /** What a mount check would have saved; null when nothing about the mount is known. */
  calibration: Calibration | null;
}

/** Reads `camera.json`. */
export function readCameraDescription(filePath: string): CameraDescription {
  const camera = readJson(filePath, cameraSchema);
  const { widthPx, heightPx, focalLengthPx, travelDirectionXPx, travelDirectionYPx, cameraHeightM } = camera;
  const principalPointXPx = camera.principalPointXPx ?? widthPx / 2;
  const principalPointYPx = camera.principalPointYPx ?? heightPx / 2;
  const calibration: Calibration = {
    horizonY: (travelDirectionYPx ?? principalPointYPx) / heightPx,
    bonnetY: 1,
    ...(travelDirectionXPx !== null && { headingX: travelDirectionXPx / widthPx }),
    ...(cameraHeightM !== null && { cameraHeightM }),
  };
  const isMountKnown = travelDirectionXPx !== null || travelDirectionYPx !== null || cameraHeightM !== null;
  return {
    geometry: { widthPx, heightPx, focalLengthPx, principalPointXPx, principalPointYPx },
    frameRateHz: camera.frameRateHz,
    calibration: isMountKnown ? calibration : null,
  };
}
