import type { Box, CropWindow, DetectionFrame } from '../../../devices/Detection';
import { clipBox } from '../boxGeometry';
import { decodeDetections } from './decodeDetections';
import { getAnalysedArea } from './getAnalysedArea';
import { measureImage } from './measureImage';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from './modelShape';

function convertToFrameBox(inputBox: Box, crop: CropWindow): Box {
  'worklet';
  return {
    left: (crop.leftPx + inputBox.left * MODEL_INPUT_WIDTH_PX) / crop.scaledWidthPx,
    top: (crop.topPx + inputBox.top * MODEL_INPUT_HEIGHT_PX) / crop.scaledHeightPx,
    right: (crop.leftPx + inputBox.right * MODEL_INPUT_WIDTH_PX) / crop.scaledWidthPx,
    bottom: (crop.topPx + inputBox.bottom * MODEL_INPUT_HEIGHT_PX) / crop.scaledHeightPx,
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
