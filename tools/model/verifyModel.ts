import { readFileSync } from 'node:fs';
import { type ModelOutputs, runModel } from '../../dev/detector/runModel';
import { createRandom } from '../../dev/simulation/createRandom';
import {
  CHANNEL_COUNT,
  MODEL_INPUT_HEIGHT_PX,
  MODEL_INPUT_WIDTH_PX,
} from '../../src/analysis/vision/detector/modelShape';
import { compileModel } from '../detector/compileModel';
import { MODEL_PATH } from '../detector/loadDetector';
import type { InputSize } from './InputSize';

/** Float32 rounding; a wrong weight or operator changes the outputs by far more. */
const MAX_DIFFERENCE = 1e-4;

export const APP_INPUT_SIZE: InputSize = { widthPx: MODEL_INPUT_WIDTH_PX, heightPx: MODEL_INPUT_HEIGHT_PX };

async function runOnNoise(modelBytes: Uint8Array, { widthPx, heightPx }: InputSize): Promise<ModelOutputs> {
  const random = createRandom(1);
  const input = Float32Array.from({ length: widthPx * heightPx * CHANNEL_COUNT }, () => random.drawUniform());
  return runModel(await compileModel(modelBytes), input);
}

/** Returns the largest difference between the outputs of `modelBytes` and of the app's model; throws above rounding. */
export async function compareWithAppModel(modelBytes: Uint8Array): Promise<number> {
  const actual = await runOnNoise(modelBytes, APP_INPUT_SIZE);
  const expected = await runOnNoise(readFileSync(MODEL_PATH), APP_INPUT_SIZE);
  const expectedValues = [...expected.boxes, ...expected.scores];
  const difference = [...actual.boxes, ...actual.scores].reduce(
    (largest, value, index) => Math.max(largest, Math.abs(value - (expectedValues[index] ?? NaN))),
    0,
  );
  if (!(difference <= MAX_DIFFERENCE)) {
    throw new Error(
      `The outputs differ from those of ${MODEL_PATH} by ${difference}, limit ${MAX_DIFFERENCE}.`,
    );
  }
  return difference;
}

/** Runs the model once and returns the number of boxes that it gives. */
export async function countModelBoxes(modelBytes: Uint8Array, size: InputSize): Promise<number> {
  const { boxes, scores } = await runOnNoise(modelBytes, size);
  if (!boxes.every(Number.isFinite) || !scores.every(Number.isFinite)) {
    throw new Error(
      `The model for widthPx=${size.widthPx}, heightPx=${size.heightPx} gave non-finite outputs.`,
    );
  }
  return boxes.length / 4;
}
