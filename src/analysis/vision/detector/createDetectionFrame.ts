import type { Box, CropWindow, DetectionFrame } from '../../../devices/Detection';
import { clipBox } from '../boxGeometry';
import { decodeDetections } from './decodeDetections';
import { getAnalysedArea } from './getAnalysedArea';
import { measureImage } from './measureImage';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from './modelShape';

/**
 * The model draws small boxes too large. Measured by detecting the same vehicles
 * at two zoom levels, and against KITTI's labels: true size = gain * (detected size - padding).
 */
const WIDTH_BIAS = { paddingPx: 3, gain: 1.04 };
const HEIGHT_BIAS = { paddingPx: 2, gain: 1.03 };

function convertToFrameBox({ left, top, right, bottom }: Box, crop: CropWindow): Box {
  'worklet';
  const centreXPx = crop.leftPx + ((left + right) / 2) * MODEL_INPUT_WIDTH_PX;
  const centreYPx = crop.topPx + ((top + bottom) / 2) * MODEL_INPUT_HEIGHT_PX;
  const widthPx = WIDTH_BIAS.gain * ((right - left) * MODEL_INPUT_WIDTH_PX - WIDTH_BIAS.paddingPx);
  const heightPx = HEIGHT_BIAS.gain * ((bottom - top) * MODEL_INPUT_HEIGHT_PX - HEIGHT_BIAS.paddingPx);
  return {
    left: (centreXPx - widthPx / 2) / crop.scaledWidthPx,
    top: (centreYPx - heightPx / 2) / crop.scaledHeightPx,
    right: (centreXPx + widthPx / 2) / crop.scaledWidthPx,
    bottom: (centreYPx + heightPx / 2) / crop.scaledHeightPx,
  };
}

/** Turns the model's `boxes` and `scores` outputs for `modelInput` into vehicles in full-frame coordinates. */
export function createDetectionFrame(
  timestampMs: number,
  crop: CropWindow,
  modelInput: Float32Array,
  boxes: Float32Array,
  scores: Float32Array,
): DetectionFrame {
  'worklet';
  const analysedArea = getAnalysedArea(crop);
  const detections = decodeDetections(boxes, scores)
    .map(({ box, vehicleClass, confidence }) => ({
      box: clipBox(convertToFrameBox(box, crop), analysedArea),
      vehicleClass,
      confidence,
    }))
    .filter(({ box }) => box.right > box.left && box.bottom > box.top);
  return { timestampMs, detections, analysedArea, image: measureImage(modelInput, crop) };
}
