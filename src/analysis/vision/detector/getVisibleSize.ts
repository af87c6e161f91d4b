import type { CropWindow } from '../../../devices/Detection';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from './modelShape';

/** The part of the model's input that holds pixels. A scaled frame smaller than the input leaves padding. */
export function getVisibleSize(crop: CropWindow): { widthPx: number; heightPx: number } {
  'worklet';
  return {
    widthPx: Math.min(MODEL_INPUT_WIDTH_PX, crop.scaledWidthPx - crop.leftPx),
    heightPx: Math.min(MODEL_INPUT_HEIGHT_PX, crop.scaledHeightPx - crop.topPx),
  };
}
