import { Platform } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';
import { createResizer, isResizerAvailable, type Resizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable } from 'react-native-worklets';
import { getScaledSizes, type ScaledSize } from '../../analysis/vision/getScaledSizes';
import type { CameraGeometry } from '../../devices/Camera';
import type { DetectionRequest } from '../../devices/Detection';
import type { ErrorLog } from '../ErrorLog';
import { waitWithTimeout } from '../timers';
import type { CleanupStack } from './CleanupStack';
import { createFrameAnalyser, type AnalysisRequest, type AnalysisResult } from './createFrameAnalyser';
import type { FrameStream } from './FrameStream';

/** The first inference also prepares the model's kernels. */
const TRIAL_TIMEOUT_MS = 5_000;
/** So long that only one frame is due. */
const TRIAL_INTERVAL_MS = Number.MAX_SAFE_INTEGER;

export type SetAnalysisRequest = (request: DetectionRequest, isInputRequested: boolean) => void;

interface DetectorOptions {
  model: TfliteModel;
  geometry: CameraGeometry;
  frames: FrameStream;
  cleanups: CleanupStack;
  errorLog: ErrorLog;
  onResult(result: AnalysisResult): void;
}

function createScaledResizer(size: ScaledSize): Promise<Resizer> {
  return createResizer({
    width: size.scaledWidthPx,
    height: size.scaledHeightPx,
    scaleMode: 'stretch',
    channelOrder: 'rgb',
    dataType: 'float32',
    pixelLayout: 'interleaved',
  });
}

/**
 * Installs the detector on `frames` and tries it on one of them, since a GPU driver can accept a resizer and
 * still refuse the camera's buffers. Rejects when the detector cannot run on this phone.
 */
export async function startDetector(options: DetectorOptions): Promise<SetAnalysisRequest> {
  const { model, geometry, frames, cleanups, errorLog, onResult } = options;
  if (!isResizerAvailable()) throw new Error('The frame resizer is not available on this GPU');

  const sizes = getScaledSizes(geometry);
  const resizers: Resizer[] = [];
  cleanups.push(() => frames.clearCallback(resizers));
  for (const size of sizes) resizers.push(await createScaledResizer(size));

  const request = createSynchronizable<AnalysisRequest | null>(null);
  const setRequest: SetAnalysisRequest = ({ crop, intervalMs }, isInputRequested) => {
    const resizerIndex = sizes.findIndex(
      (size) => size.scaledWidthPx === crop.scaledWidthPx && size.scaledHeightPx === crop.scaledHeightPx,
    );
    // The library caches and freezes each object that it serialises, so it must not get the caller's `crop`.
    request.setBlocking({ crop: { ...crop }, intervalMs, resizerIndex, isInputRequested });
  };

  let isTrialOver = false;
  const trial = new Promise<void>((resolve, reject) => {
    const analyseFrame = createFrameAnalyser({
      model,
      resizers,
      request,
      // `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android.
      timestampScale: Platform.OS === 'ios' ? 1e3 : 1e-6,
      onResult: (result) => (isTrialOver ? onResult(result) : resolve()),
      onError: (message) => (isTrialOver ? errorLog.add('Detector', message) : reject(new Error(message))),
    });
    frames.setCallback(analyseFrame);
  });
  const [trialSize] = sizes as [ScaledSize];
  setRequest({ crop: { ...trialSize, leftPx: 0, topPx: 0 }, intervalMs: TRIAL_INTERVAL_MS }, false);
  await waitWithTimeout(trial, TRIAL_TIMEOUT_MS, 'the first inference');
  isTrialOver = true;
  return setRequest;
}
