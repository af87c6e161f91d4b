import { MODEL_INPUT_LENGTH } from '../../src/analysis/vision/detector/modelShape';
import { sampleCropWindow } from './sampleCropWindow';

function sampleRow(greys: number[], scaledWidthPx: number, bytesPerPixel = 3): number[] {
  const pixels = Uint8Array.from(greys.flatMap((grey) => Array(bytesPerPixel).fill(grey)));
  const modelInput = new Float32Array(MODEL_INPUT_LENGTH);
  const crop = { scaledWidthPx, scaledHeightPx: 1, leftPx: 0, topPx: 0 };
  sampleCropWindow({ widthPx: greys.length, heightPx: 1, pixels }, crop, modelInput);
  return Array.from({ length: scaledWidthPx }, (_, x) => Math.round(255 * modelInput[3 * x]!));
}

test('interpolates between pixel centres and clamps at the edges', () => {
  expect(sampleRow([0, 100], 4)).toEqual([0, 25, 75, 100]);
});

test("shrinks without anti-aliasing, as the phone's resizer does", () => {
  expect(sampleRow([255, 10, 30, 255], 1)).toEqual([20]);
});

test('reads RGBA as well as RGB', () => {
  expect(sampleRow([10, 200], 2, 4)).toEqual([10, 200]);
});
