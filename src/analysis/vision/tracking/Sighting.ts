import type { CameraGeometry } from '../../../devices/Camera';
import type { Box, Detection, DetectionFrame } from '../../../devices/Detection';
import { type Mount, rectifyBox } from '../calibration/Mount';
import { MODEL_INPUT_WIDTH_PX } from '../detector/modelShape';

/** A box that runs out of the picture ends within about this share of the picture from its edge. */
const EDGE_MARGIN = 0.01;
/** A car's bonnet hides the road nearer than about this, whether or not its line was set. */
const BONNET_SHADOW_M = 5.5;

/** A detection with what is needed to measure it. */
export interface Sighting extends Detection {
  /** The box as slopes from the direction of travel; see `rectifyBox`. */
  slopes: Box;
  isLeftCut: boolean;
  isRightCut: boolean;
  isTopCut: boolean;
  isBottomCut: boolean;
  /** The slope that one pixel of the detector's input spans; 0 when the boxes did not come from an image. */
  pixelSlope: number;
}

function hasArea({ box, confidence }: Detection): boolean {
  const isFinite = Number.isFinite(box.left + box.top + box.right + box.bottom + confidence);
  return isFinite && box.right > box.left && box.bottom > box.top;
}

export function createSightings(
  frame: DetectionFrame,
  geometry: CameraGeometry,
  mount: Mount,
  bonnetY: number,
): Sighting[] {
  const area = frame.analysedArea;
  const marginX = EDGE_MARGIN * (area.right - area.left);
  const marginY = EDGE_MARGIN * (area.bottom - area.top);
  const areaSlope = ((area.right - area.left) * geometry.widthPx) / geometry.focalLengthPx;
  return frame.detections
    .filter(hasArea)
    .map(({ box, vehicleClass, confidence }) => {
      const slopes = rectifyBox(box, geometry, mount);
      return {
        box,
        vehicleClass,
        confidence,
        slopes,
        isLeftCut: box.left <= area.left + marginX,
        isRightCut: box.right >= area.right - marginX,
        isTopCut: box.top <= area.top + marginY,
        isBottomCut:
          box.bottom >= Math.min(area.bottom, bonnetY) - marginY ||
          slopes.bottom >= mount.cameraHeightM / BONNET_SHADOW_M,
        pixelSlope: frame.image ? areaSlope / MODEL_INPUT_WIDTH_PX : 0,
      };
    })
    .filter(({ slopes }) => slopes.right > slopes.left && slopes.bottom > slopes.top);
}
