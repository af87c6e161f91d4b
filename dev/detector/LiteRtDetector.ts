import type { CompiledModel } from '@litertjs/core';
import { createDetectionFrame } from '../../src/analysis/vision/detector/createDetectionFrame';
import { MODEL_INPUT_LENGTH } from '../../src/analysis/vision/detector/modelShape';
import type { CropWindow, DetectionFrame } from '../../src/devices/Detection';
import { runModel } from './runModel';
import { type RgbFrame, sampleCropWindow } from './sampleCropWindow';

/** The phone's detector on LiteRT.js, for the browser and Node. Await each call before the next. */
export class LiteRtDetector {
  private readonly modelInput = new Float32Array(MODEL_INPUT_LENGTH);

  constructor(private readonly model: CompiledModel) {}

  async detect(frame: RgbFrame, crop: CropWindow, timestampMs: number): Promise<DetectionFrame> {
    sampleCropWindow(frame, crop, this.modelInput);
    const { boxes, scores } = await runModel(this.model, this.modelInput);
    return createDetectionFrame(timestampMs, crop, this.modelInput, boxes, scores);
  }
}
