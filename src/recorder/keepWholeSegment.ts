import type { Segment } from './BufferDirectory';
import type { ClipVideo, ClipWindow } from './clipWindow';

/** The segment that shows `epochMs`, or comes nearest to it; the later one of two that are as near. */
export function findNearestSegment<Item extends Segment>(
  segments: Item[],
  epochMs: number,
): Item | undefined {
  const getDistanceMs = (segment: Item): number =>
    Math.max(0, segment.startEpochMs - epochMs, epochMs - segment.endEpochMs);
  return [...segments].sort(
    (a, b) => getDistanceMs(a) - getDistanceMs(b) || b.startEpochMs - a.startEpochMs,
  )[0];
}

/** The last resort, which takes no space and no write: the clip plays its range of the segment's own file. */
export function keepWholeSegment(segment: Segment, window: ClipWindow): ClipVideo {
  const startEpochMs = Math.max(segment.startEpochMs, window.startEpochMs);
  return {
    filePath: segment.filePath,
    fileOffsetMs: startEpochMs - segment.startEpochMs,
    startEpochMs,
    endEpochMs: Math.min(segment.endEpochMs, window.endEpochMs),
    isComplete: false,
  };
}
