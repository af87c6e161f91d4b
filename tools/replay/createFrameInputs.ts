import type { LiteRtDetector } from '../../dev/detector/LiteRtDetector';
import type { FakeCamera } from '../../dev/fakes/FakeCamera';
import { isFrameDue } from '../../src/analysis/vision/detector/isFrameDue';
import type { DetectionFrame } from '../../src/devices/Detection';
import { fillEmptyFrames } from '../recording/readDetectionFrames';
import type { Recording } from '../recording/readRecording';
import type { Video } from '../recording/readVideo';
import { toInputs, type Input } from './Input';
import { VideoDecoder } from './VideoDecoder';

/** Imported and compiled on first use, once for each process. */
let detector: LiteRtDetector | undefined;

/** The camera's frames: the recording's own detections when it has them, else the detector's on its video. */
export function* createFrameInputs(
  recording: Recording,
  camera: FakeCamera,
  onFrame?: (frame: DetectionFrame) => void,
): Generator<Input> {
  const emitFrame = (frame: DetectionFrame): void => {
    if (camera.detectionRequest) onFrame?.(frame);
    camera.emitFrame(frame);
  };
  if (recording.detectionFrames && recording.camera) {
    const frames = fillEmptyFrames(
      recording.detectionFrames,
      recording.camera.frameRateHz,
      recording.durationMs,
    );
    yield* toInputs(frames, emitFrame);
  } else if (recording.video) {
    yield* detectInVideo(recording.video, camera, emitFrame);
  }
}

function* detectInVideo(
  video: Video,
  camera: FakeCamera,
  emitFrame: (frame: DetectionFrame) => void,
): Generator<Input> {
  const decoder = new VideoDecoder(video);
  const frameCount = Math.round((video.durationMs / 1000) * video.frameRateHz);
  let lastAnalysedMs = -Infinity;
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      // Whole microseconds, so that rounding in the rate cannot move a frame across an interval's edge.
      const timestampMs = Math.round((frameIndex * 1e6) / video.frameRateHz) / 1000;
      const deliver = async (): Promise<void> => {
        const request = camera.detectionRequest;
        if (!request || !isFrameDue(timestampMs, lastAnalysedMs, request.intervalMs)) return;
        lastAnalysedMs = timestampMs;
        detector ??= await (await import('../detector/loadDetector')).loadDetector();
        emitFrame(await detector.detect(await decoder.readFrame(frameIndex), request.crop, timestampMs));
      };
      yield { timestampMs, deliver };
    }
  } finally {
    decoder.close();
  }
}
