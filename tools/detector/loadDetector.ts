import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LiteRtDetector } from '../../dev/detector/LiteRtDetector';
import { compileModel } from './compileModel';

export const MODEL_PATH = path.resolve(__dirname, '../../assets/model/vehicle-detector.tflite');

/** Loads the app's model in Node. One detector serves any number of recordings. */
export async function loadDetector(): Promise<LiteRtDetector> {
  return new LiteRtDetector(await compileModel(await readFile(MODEL_PATH)));
}
