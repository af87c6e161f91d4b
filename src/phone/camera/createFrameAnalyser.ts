import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';
import { copyCropWindow } from '../../analysis/vision/detector/copyCropWindow';
import { createDetectionFrame } from '../../analysis/vision/detector/createDetectionFrame';
import { isFrameDue } from '../../analysis/vision/detector/isFrameDue';
import { MODEL_INPUT_LENGTH } from '../../analysis/vision/detector/modelShape';
import type { CropWindow, DetectionFrame, DetectionRequest } from '../../devices/Detection';

export interface AnalysisRequest extends DetectionRequest {
  /** Index of the resizer for the crop's scaled size. */
  resizerIndex: number;
  /** The model's input is 737 kB, so it crosses threads only for the diagnostics screen. */
  isInputRequested: boolean;
}

export interface AnalysisResult {
  /** Its timestamp is still on the camera's clock. */
  frame: DetectionFrame;
  inferenceMs: number;
  modelInput: Float32Array | null;
}

interface FrameAnalyserOptions {
  model: TfliteModel;
  resizers: Resizer[];
  request: Synchronizable<AnalysisRequest | null>;
  /** Milliseconds for each unit of `Frame.timestamp`. */
  timestampScale: number;
  onResult(result: AnalysisResult): void;
  onError(message: string): void;
}

function fillModelInput(frame: Frame, resizer: Resizer, crop: CropWindow, modelInput: Float32Array): void {
  'worklet';
  const scaledFrame = resizer.resize(frame);
  try {
    copyCropWindow(new Float32Array(scaledFrame.getPixelBuffer()), crop, modelInput);
  } finally {
    scaledFrame.dispose();
  }
}

/** Returns the worklet that runs the detector. It calls `onResult` and `onError` on the JavaScript thread. */
export function createFrameAnalyser(options: FrameAnalyserOptions): (frame: Frame) => void {
  const { model, resizers, request, timestampScale, onResult, onError } = options;
  // The frame thread receives its own copy of these two, and only that copy changes.
  const modelInput = new Float32Array(MODEL_INPUT_LENGTH);
  const lastAnalysed = { timestampMs: -Infinity };

  return (frame) => {
    'worklet';
    const current = request.getBlocking();
    const timestampMs = frame.timestamp * timestampScale;
    if (!current || !isFrameDue(timestampMs, lastAnalysed.timestampMs, current.intervalMs)) return;
    lastAnalysed.timestampMs = timestampMs;

    try {
      const { crop, resizerIndex, isInputRequested } = current;
      const resizer = resizers[resizerIndex];
      if (!resizer) throw new Error(`No resizer for ${crop.scaledWidthPx}x${crop.scaledHeightPx} px`);
      fillModelInput(frame, resizer, crop, modelInput);

      const startMs = performance.now();
      const [boxes, scores] = model.runSync([modelInput.buffer]).map((output) => new Float32Array(output));
      const inferenceMs = performance.now() - startMs;
      if (!boxes || !scores) throw new Error('The model has fewer than 2 outputs');

      scheduleOnRN(onResult, {
        frame: createDetectionFrame(timestampMs, crop, modelInput, boxes, scores),
        inferenceMs,
        modelInput: isInputRequested ? modelInput : null,
      });
    } catch (error) {
      scheduleOnRN(onError, String(error));
    }
  };
}
