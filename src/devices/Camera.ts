import type { DetectionFrame, DetectionRequest } from './Detection';
import type { VideoRecorder } from './VideoRecorder';

export type Orientation = 'portrait' | 'landscape';

/** Pinhole model of the upright frame. */
export interface CameraGeometry {
  widthPx: number;
  heightPx: number;
  focalLengthPx: number;
  principalPointXPx: number;
  principalPointYPx: number;
}

export interface CameraListener {
  onFrame(frame: DetectionFrame): void;
  /** The system or another app took the camera, or it failed. It stays unusable until closed and reopened. */
  onInterrupted(error: Error): void;
}

export interface CameraSession {
  readonly geometry: CameraGeometry;
  /** False when the model or the frame resizer cannot run on this phone; preview and recording still work. */
  readonly isDetectorAvailable: boolean;
  readonly recorder: VideoRecorder;
  /** No frame is analysed before the first request. */
  setDetectionRequest(request: DetectionRequest): void;
  /** Releases the camera; a recording in progress finishes. Never rejects. */
  close(): Promise<void>;
}

export interface Camera {
  /**
   * Starts the back camera, upright for the screen's current orientation. One session can be open at a time.
   * Rejects when the camera is missing, not permitted or in use.
   */
  open(listener: CameraListener): Promise<CameraSession>;
}
