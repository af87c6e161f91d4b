import type { Camera, CameraGeometry, CameraListener, CameraSession } from '../../src/devices/Camera';
import type { DetectionFrame, DetectionRequest } from '../../src/devices/Detection';
import type { VideoRecorder } from '../../src/devices/VideoRecorder';

/** A phone's main camera held upright: 1080p with a 66° field of view along the long side. */
export const PORTRAIT_GEOMETRY: CameraGeometry = {
  widthPx: 1080,
  heightPx: 1920,
  focalLengthPx: 1480,
  principalPointXPx: 540,
  principalPointYPx: 960,
};

export const LANDSCAPE_GEOMETRY: CameraGeometry = {
  widthPx: 1920,
  heightPx: 1080,
  focalLengthPx: 1480,
  principalPointXPx: 960,
  principalPointYPx: 540,
};

/** The recorder of one camera session. */
export interface SessionRecorder extends VideoRecorder {
  /** Finishes a recording in progress and rejects later ones. */
  close(): void | Promise<void>;
}

/** A camera whose frames the caller emits. */
export class FakeCamera implements Camera {
  /** These three apply to the sessions that are opened afterwards. */
  geometry = PORTRAIT_GEOMETRY;
  isDetectorAvailable = true;
  openError: Error | null = null;

  /** Counts every successful `open`, which shows whether the camera was restarted. */
  openCount = 0;
  /** Null until the open session has made a request. */
  detectionRequest: DetectionRequest | null = null;
  private listener: CameraListener | null = null;
  private recorder: SessionRecorder | null = null;

  /** `createRecorder` is called once for each session. */
  constructor(public createRecorder: () => SessionRecorder) {}

  get isOpen(): boolean {
    return this.recorder !== null;
  }

  async open(listener: CameraListener): Promise<CameraSession> {
    if (this.openError) throw this.openError;
    if (this.isOpen) throw new Error('A camera session is already open.');
    const recorder = this.createRecorder();
    this.recorder = recorder;
    this.listener = listener;
    this.openCount += 1;
    return {
      geometry: this.geometry,
      isDetectorAvailable: this.isDetectorAvailable,
      recorder,
      setDetectionRequest: (request) => {
        if (this.listener === listener) this.detectionRequest = request;
      },
      close: async () => {
        if (this.recorder !== recorder) return;
        this.stopFrames();
        this.recorder = null;
        await recorder.close();
      },
    };
  }

  /** Dropped unless a session is open and has made a detection request. */
  emitFrame(frame: DetectionFrame): void {
    if (this.detectionRequest) this.listener?.onFrame(frame);
  }

  /** Imitates another app taking the camera: frames and the recording stop. */
  interrupt(error = new Error('Another app took the camera.')): void {
    const { listener } = this;
    this.stopFrames();
    void this.recorder?.close();
    listener?.onInterrupted(error);
  }

  private stopFrames(): void {
    this.listener = null;
    this.detectionRequest = null;
  }
}
