import type { CropWindow } from '../../../devices/Detection';
import { getVisibleSize } from './getVisibleSize';
import { CHANNEL_COUNT, MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from './modelShape';

/**
 * Copies the window of `crop` from `scaledPixels` (interleaved RGB of the scaled frame) into `modelInput`.
 * Where the scaled frame is smaller than the input, the right and bottom are padded with black.
 */
export function copyCropWindow(scaledPixels: Float32Array, crop: CropWindow, modelInput: Float32Array): void {
  'worklet';
  const { widthPx, heightPx } = getVisibleSize(crop);
  if (widthPx < MODEL_INPUT_WIDTH_PX || heightPx < MODEL_INPUT_HEIGHT_PX) modelInput.fill(0);
  for (let row = 0; row < heightPx; row++) {
    const start = ((crop.topPx + row) * crop.scaledWidthPx + crop.leftPx) * CHANNEL_COUNT;
    const rowPixels = scaledPixels.subarray(start, start + widthPx * CHANNEL_COUNT);
    modelInput.set(rowPixels, row * MODEL_INPUT_WIDTH_PX * CHANNEL_COUNT);
  }
}
