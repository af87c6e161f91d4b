import type { TfliteModel } from 'react-native-fast-tflite';
import type { CameraPreviewOutput } from 'react-native-vision-camera';
import { createStore } from 'zustand/vanilla';
import type { Camera, CameraGeometry, CameraListener, CameraSession } from '../../devices/Camera';
import type { DetectorReport } from '../../devices/Diagnostics';
import type { Unsubscribe } from '../../devices/Subscription';
import type { ErrorLog } from '../ErrorLog';
import { convertSensorTimestamp } from '../phoneClock';
import type { PhoneFileStore } from '../storage/PhoneFileStore';
import { waitWithTimeout } from '../timers';
import { CleanupStack } from './CleanupStack';
import { FrameStream } from './FrameStream';
import { getCameraGeometry } from './getCameraGeometry';
import { loadModel } from './loadModel';
import { PhoneVideoRecorder } from './PhoneVideoRecorder';
import { lockFocusOnRoad, startCapture } from './startCapture';
import { startDetector, type SetAnalysisRequest } from './startDetector';

/** Lets the mount check's session finish closing while the drive's is being opened. */
const PREVIOUS_SESSION_TIMEOUT_MS = 5_000;
const FIRST_FRAME_TIMEOUT_MS = 8_000;

export interface PreviewState {
  output: CameraPreviewOutput | null;
  /** Of the latest session's frames; null before the first. */
  geometry: CameraGeometry | null;
}

export class PhoneCamera implements Camera {
  readonly previewStore = createStore<PreviewState>(() => ({ output: null, geometry: null }));
  private readonly detectorListeners = new Set<(report: DetectorReport) => void>();
  private frames: FrameStream | null = null;
  private model: TfliteModel | null = null;
  /** Resolves when every session opened so far has closed. */
  private allClosed = Promise.resolve();

  constructor(
    private readonly files: PhoneFileStore,
    private readonly errorLog: ErrorLog,
  ) {}

  subscribeToDetector(listener: (report: DetectorReport) => void): Unsubscribe {
    this.detectorListeners.add(listener);
    return () => void this.detectorListeners.delete(listener);
  }

  async open(listener: CameraListener): Promise<CameraSession> {
    const cleanups = new CleanupStack(this.errorLog);
    const previousClosed = this.allClosed;
    const closed = new Promise<void>((resolve) => cleanups.push(resolve));
    this.allClosed = previousClosed.then(() => closed);
    try {
      await waitWithTimeout(previousClosed, PREVIOUS_SESSION_TIMEOUT_MS, 'the previous session to close');
      return await this.startSession(listener, cleanups);
    } catch (error) {
      this.errorLog.add('Opening the camera', error);
      await cleanups.run();
      throw error;
    }
  }

  private async startSession(listener: CameraListener, cleanups: CleanupStack): Promise<CameraSession> {
    let onInterrupted!: (error: Error) => void;
    const interruption = new Promise<Error>((resolve) => (onInterrupted = resolve));

    const frames = (this.frames ??= new FrameStream());
    cleanups.push(() => this.previewStore.setState({ output: null }));
    const { controller, videoOutput } = await startCapture({
      frames,
      cleanups,
      onPreviewCreated: (output) => this.previewStore.setState({ output }),
      onInterrupted,
    });
    cleanups.push(() => frames.clearCallback());
    const firstFrame = Promise.race([
      interruption.then((error) => Promise.reject(error)),
      frames.readFrameSize(),
    ]);
    const frameSize = await waitWithTimeout(firstFrame, FIRST_FRAME_TIMEOUT_MS, 'the first frame');
    const geometry = getCameraGeometry(controller.device.id, frameSize);
    this.previewStore.setState({ geometry });
    lockFocusOnRoad(controller).catch((error) => this.errorLog.add('Focus', error));

    const setAnalysisRequest = await this.startAnalysis(frames, geometry, listener, cleanups);
    const recorder = new PhoneVideoRecorder(videoOutput, this.files, this.errorLog);
    cleanups.push(() => recorder.close());
    void interruption.then((error) => {
      recorder.disable();
      if (cleanups.hasStarted) return;
      this.errorLog.add('Camera', error);
      listener.onInterrupted(error);
    });
    return {
      geometry,
      isDetectorAvailable: setAnalysisRequest !== null,
      recorder,
      setDetectionRequest: (request) => setAnalysisRequest?.(request, this.detectorListeners.size > 0),
      close: () => cleanups.run(),
    };
  }

  /** Null when the detector cannot run, which must not prevent recording. */
  private async startAnalysis(
    frames: FrameStream,
    geometry: CameraGeometry,
    listener: CameraListener,
    cleanups: CleanupStack,
  ): Promise<SetAnalysisRequest | null> {
    try {
      const model = (this.model ??= await loadModel());
      const delegateName = model.delegates.join(', ') || 'CPU';
      return await startDetector({
        model,
        geometry,
        frames,
        cleanups,
        errorLog: this.errorLog,
        onResult: ({ frame, inferenceMs, modelInput }) => {
          if (cleanups.hasStarted) return;
          listener.onFrame({ ...frame, timestampMs: convertSensorTimestamp(frame.timestampMs) });
          if (!modelInput) return;
          for (const report of this.detectorListeners) report({ delegateName, inferenceMs, modelInput });
        },
      });
    } catch (error) {
      this.errorLog.add('Detector', error);
      frames.clearCallback();
      return null;
    }
  }
}
