import type { Clip } from '../storage/recordSchemas';
import { formatIso } from '../storage/Timeline';
import type { Segment } from './BufferDirectory';
import { getClipWindow, isOverlapping, type ClipVideo } from './clipWindow';
import { findNearestSegment, keepWholeSegment } from './keepWholeSegment';
import { loadClipCutter } from './loadClipCutter';
import type { RecorderContext } from './RecorderContext';

/**
 * Makes the video of a `saving` clip from finished `segments`, and returns its final record without storing
 * it. Never rejects. `hasReachedEnd` is false when the recording was cut short.
 */
export async function writeClipVideo(
  context: RecorderContext,
  clip: Clip,
  segments: Segment[],
  hasReachedEnd: boolean,
): Promise<Clip> {
  const video = await createVideo(context, clip, segments);
  if (!video) return { ...clip, state: 'failed', startAt: clip.triggerAt, endAt: clip.triggerAt };
  return {
    ...clip,
    state: hasReachedEnd && video.isComplete ? 'saved' : 'partial',
    startAt: formatIso(Math.round(video.startEpochMs)),
    endAt: formatIso(Math.round(video.endEpochMs)),
    filePath: video.filePath,
    fileOffsetMs: Math.round(video.fileOffsetMs),
  };
}

async function createVideo(
  context: RecorderContext,
  clip: Clip,
  segments: Segment[],
): Promise<ClipVideo | null> {
  const window = getClipWindow(clip);
  const overlappingSegments = segments.filter((segment) => isOverlapping(segment, window));
  const nearestSegment = findNearestSegment(overlappingSegments, window.triggerEpochMs);
  if (!nearestSegment) return null;
  try {
    const { cutClip } = await loadClipCutter();
    return await cutClip(context, overlappingSegments, window, clip.filePath);
  } catch (error) {
    context.storage.problems.reportFailure(clip.filePath, error);
    return keepWholeSegment(nearestSegment, window);
  }
}
