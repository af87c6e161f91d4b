import { WHOLE_FRAME } from '../../src/analysis/vision/boxGeometry';
import type { DetectionFrame } from '../../src/devices/Detection';
import type { CameraDescription } from './readCameraDescription';
import { readCsv } from './readCsv';
import { getRowTimestampMs, sortByTimestamp } from './timestamps';

const BOX_COLUMNS = ['leftPx', 'topPx', 'rightPx', 'bottomPx', 'confidence'] as const;

/** Reads `detections.csv`: the frames that have a row, in time order. */
export function readDetectionFrames(filePath: string, camera: CameraDescription): DetectionFrame[] {
  const { widthPx, heightPx } = camera.geometry;
  const framesByIndex = new Map<number, DetectionFrame>();
  readCsv(filePath, ['frameIndex', 'timestampMs', ...BOX_COLUMNS], (row) => {
    const frameIndex = row.getNumber('frameIndex');
    const timestampMs = getRowTimestampMs(row);
    const frame = framesByIndex.get(frameIndex) ?? createEmptyFrame(timestampMs);
    framesByIndex.set(frameIndex, frame);
    if (BOX_COLUMNS.some((column) => row.getText(column) === '')) return null;
    const box = {
      left: row.getNumber('leftPx') / widthPx,
      top: row.getNumber('topPx') / heightPx,
      right: row.getNumber('rightPx') / widthPx,
      bottom: row.getNumber('bottomPx') / heightPx,
    };
    if (box.right < box.left) throw row.createCellError('rightPx', 'at least leftPx');
    if (box.bottom < box.top) throw row.createCellError('bottomPx', 'at least topPx');
    frame.detections.push({ box, vehicleClass: 'car', confidence: row.getNumberInRange('confidence', 0, 1) });
    return null;
  });
  return sortByTimestamp([...framesByIndex.values()]);
}

/** Yields a frame at each tick of the camera up to `endMs`: one of `frames`, or an empty one. */
export function* fillEmptyFrames(
  frames: DetectionFrame[],
  frameRateHz: number,
  endMs: number,
): Generator<DetectionFrame> {
  const intervalMs = 1000 / frameRateHz;
  let tickMs = 0;
  for (const frame of frames) {
    for (; tickMs < frame.timestampMs - intervalMs / 2; tickMs += intervalMs) yield createEmptyFrame(tickMs);
    yield frame;
    tickMs = frame.timestampMs + intervalMs;
  }
  for (; tickMs <= endMs; tickMs += intervalMs) yield createEmptyFrame(tickMs);
}

function createEmptyFrame(timestampMs: number): DetectionFrame {
  return { timestampMs, detections: [], analysedArea: WHOLE_FRAME, image: null };
}
