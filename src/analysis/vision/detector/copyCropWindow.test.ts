import { copyCropWindow } from './copyCropWindow';
import { MODEL_INPUT_LENGTH } from './modelShape';

function copyIndices(crop) {
  const pixels = Float32Array.from(
    { length: crop.scaledWidthPx * crop.scaledHeightPx * 3 },
    (_, index) => index + 1,
  );
  const modelInput = new Float32Array(MODEL_INPUT_LENGTH).fill(-1);
  copyCropWindow(pixels, crop, modelInput);
  return (x: number, y: number) => modelInput[(y * 320 + x) * 3];
}

test('copies the window from its corner to its opposite corner', () => {
  const getRed = copyIndices({ scaledWidthPx: 400, scaledHeightPx: 300, leftPx: 10, topPx: 20 });
  expect([getRed(0, 0), getRed(319, 191)]).toEqual([(20 * 400 + 10) * 3 + 1, (211 * 400 + 329) * 3 + 1]);
});

test('pads a smaller frame with black', () => {
  const getRed = copyIndices({ scaledWidthPx: 100, scaledHeightPx: 50, leftPx: 0, topPx: 0 });
  expect([getRed(99, 49), getRed(100, 49), getRed(99, 50)]).toEqual([(49 * 100 + 99) * 3 + 1, 0, 0]);
});
