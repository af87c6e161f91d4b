import { getVisibleSize } from '../../src/analysis/vision/detector/getVisibleSize';
import { CHANNEL_COUNT, MODEL_INPUT_WIDTH_PX } from '../../src/analysis/vision/detector/modelShape';
import type { CropWindow } from '../../src/devices/Detection';

/** An upright frame of interleaved 8-bit pixels: RGB from ffmpeg, or RGBA from a canvas. */
export interface RgbFrame {
  widthPx: number;
  heightPx: number;
  pixels: Uint8Array | Uint8ClampedArray;
}

interface Tap {
  lowIndex: number;
  highIndex: number;
  highWeight: number;
}

function getTaps(offsetPx: number, tapCount: number, scaledSizePx: number, sourceSizePx: number): Tap[] {
  return Array.from({ length: tapCount }, (_, index) => {
    const position = Math.max(0, ((offsetPx + index + 0.5) * sourceSizePx) / scaledSizePx - 0.5);
    const lowIndex = Math.floor(position);
    return { lowIndex, highIndex: Math.min(lowIndex + 1, sourceSizePx - 1), highWeight: position - lowIndex };
  });
}

/**
 * Fills `modelInput` as the phone's GPU resizer followed by `copyCropWindow` does: one bilinear sample at
 * each output pixel's centre, clamped at the edges, with no anti-aliasing.
 */
export function sampleCropWindow(frame: RgbFrame, crop: CropWindow, modelInput: Float32Array): void {
  const { pixels } = frame;
  const bytesPerPixel = pixels.length / (frame.widthPx * frame.heightPx);
  const { widthPx, heightPx } = getVisibleSize(crop);
  const columns = getTaps(crop.leftPx, widthPx, crop.scaledWidthPx, frame.widthPx);
  const rows = getTaps(crop.topPx, heightPx, crop.scaledHeightPx, frame.heightPx);

  const sampleRow = (rowIndex: number, column: Tap, channel: number): number => {
    const low = pixels[(rowIndex * frame.widthPx + column.lowIndex) * bytesPerPixel + channel] ?? 0;
    const high = pixels[(rowIndex * frame.widthPx + column.highIndex) * bytesPerPixel + channel] ?? 0;
    return low + (high - low) * column.highWeight;
  };

  modelInput.fill(0);
  rows.forEach((row, y) => {
    let inputIndex = y * MODEL_INPUT_WIDTH_PX * CHANNEL_COUNT;
    for (const column of columns) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upper = sampleRow(row.lowIndex, column, channel);
        const lower = sampleRow(row.highIndex, column, channel);
        modelInput[inputIndex++] = (upper + (lower - upper) * row.highWeight) / 255;
      }
    }
  });
}
