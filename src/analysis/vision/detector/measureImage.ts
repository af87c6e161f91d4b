import type { CropWindow, ImageStatistics } from '../../../devices/Detection';
import { getVisibleSize } from './getVisibleSize';
import { CHANNEL_COUNT, MODEL_INPUT_WIDTH_PX } from './modelShape';

/** About 400 samples, which give the mean to 5% of the contrast. */
const SAMPLE_STEP_PX = 12;
/** The fraction of the rows that lie above the horizon in any crop. */
const UPPER_FRACTION = 0.3;

export function measureImage(modelInput: Float32Array, crop: CropWindow): ImageStatistics {
  'worklet';
  const { widthPx, heightPx } = getVisibleSize(crop);
  let sampleCount = 0;
  let sum = 0;
  let squaredSum = 0;
  let upperMean = 0;
  for (let y = 0; y < heightPx; y += SAMPLE_STEP_PX) {
    for (let x = 0; x < widthPx; x += SAMPLE_STEP_PX) {
      const index = (y * MODEL_INPUT_WIDTH_PX + x) * CHANNEL_COUNT;
      // ITU-R BT.601 luma.
      const luminance =
        0.299 * (modelInput[index] ?? 0) +
        0.587 * (modelInput[index + 1] ?? 0) +
        0.114 * (modelInput[index + 2] ?? 0);
      sampleCount++;
      sum += luminance;
      squaredSum += luminance * luminance;
    }
    if (y <= UPPER_FRACTION * heightPx) upperMean = sum / sampleCount;
  }
  const variance = squaredSum / sampleCount - (sum / sampleCount) ** 2;
  return { meanLuminance: upperMean, contrast: Math.sqrt(Math.max(0, variance)) };
}
