import { createGeometry } from '../../../src/analysis/createGeometry';
import { isFrameDue } from '../../../src/analysis/vision/detector/isFrameDue';
import type { CameraGeometry } from '../../../src/devices/Camera';
import type { DetectionFrame } from '../../../src/devices/Detection';
import type { FakeDevices } from '../../fakes/createFakeDevices';
import type { Canvas2d, Picture } from '../camera/Picture';
import type { DetectorRequest, DetectorResponse } from './detectorWorker';

/** A dashcam video that plays in a loop as the camera's picture, through the real model in a worker. */
export class VideoPicture implements Picture {
  readonly geometry: CameraGeometry;
  private isBusy = false;
  private lastAnalysedMs = -Infinity;

  private constructor(
    private readonly video: HTMLVideoElement,
    private readonly worker: Worker,
    fieldOfViewDeg: number,
  ) {
    this.geometry = createGeometry(video.videoWidth, video.videoHeight, fieldOfViewDeg);
  }

  /** Resolves once the video plays and the model has loaded. */
  static async load(file: File, fieldOfViewDeg: number): Promise<VideoPicture> {
    const video = Object.assign(document.createElement('video'), { muted: true, loop: true });
    video.src = URL.createObjectURL(file);
    await new Promise((resolve, reject) => {
      video.onloadeddata = resolve;
      video.onerror = () => reject(new Error(`This browser cannot play ${file.name}. Use an H.264 MP4.`));
    });
    if (video.videoWidth === 0) throw new Error(`${file.name} has no picture that this browser can play.`);
    const worker = new Worker(new URL('./detectorWorker.ts', import.meta.url), { type: 'module' });
    await receiveFrame(worker);
    await video.play();
    return new VideoPicture(video, worker, fieldOfViewDeg);
  }

  paint(context: Canvas2d): void {
    context.drawImage(this.video, 0, 0);
  }

  /** Analyses the current frame if the app wants one. As on a phone, frames are dropped while busy. */
  async analyseFrame({ camera, clock }: FakeDevices): Promise<void> {
    const request = camera.detectionRequest;
    const timestampMs = clock.getTimestampMs();
    if (this.isBusy || !request || !isFrameDue(timestampMs, this.lastAnalysedMs, request.intervalMs)) return;
    // There is no picture while the loop returns to the start.
    if (this.video.readyState < HTMLMediaElement.HAVE_CURRENT_DATA) return;
    this.isBusy = true;
    this.lastAnalysedMs = timestampMs;
    try {
      const bitmap = await createImageBitmap(this.video);
      this.worker.postMessage({ bitmap, crop: request.crop, timestampMs } satisfies DetectorRequest, [
        bitmap,
      ]);
      const frame = await receiveFrame(this.worker);
      if (frame) camera.emitFrame(frame);
    } finally {
      this.isBusy = false;
    }
  }
}

function receiveFrame(worker: Worker): Promise<DetectionFrame | null> {
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('The detector worker failed; see the console.'));
    worker.onmessage = ({ data }: MessageEvent<DetectorResponse>) =>
      'frame' in data ? resolve(data.frame) : reject(new Error(`The detector failed: ${data.errorMessage}`));
  });
}
