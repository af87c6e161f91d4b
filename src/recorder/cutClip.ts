import type { FileReader } from '../devices/FileStore';
import { CLIPS_DIRECTORY } from '../storage/storageLayout';
import type { Segment } from './BufferDirectory';
import { isOverlapping, type ClipVideo, type ClipWindow } from './clipWindow';
import { createYielder, type Yielder } from './createYielder';
import { findNearestSegment, keepWholeSegment } from './keepWholeSegment';
import { concatenateBytes } from './mp4/mp4Boxes';
import { isSameFormat } from './mp4/openVideoTrack';
import { openFootage, type Footage } from './openFootage';
import type { RecorderContext } from './RecorderContext';
import { remuxFootage, type CuttableFootage } from './remuxFootage';

/** About a second of frames, or 1 MB. File writes are synchronous, so each must be short. */
const PARTS_PER_WRITE = 30;
const WRITE_ATTEMPT_COUNT = 2;

/**
 * Writes the footage within `window` to `filePath`. Footage that cannot be cut or written is not lost: the
 * result then names its whole segment, which the caller must keep. Null when no footage is readable.
 */
export async function cutClip(
  context: RecorderContext,
  segments: Segment[],
  window: ClipWindow,
  filePath: string,
): Promise<ClipVideo | null> {
  const yieldWhenDue = createYielder(context.clock);
  const openReaders: FileReader[] = [];
  // A process that was killed here has left part of the file.
  deleteFile(context, filePath);
  try {
    const footages: Footage[] = [];
    let hasUnreadableSegment = false;
    for (const segment of segments) {
      const footage = await openFootage(context, segment, openReaders);
      if (!footage) hasUnreadableSegment = true;
      else if (isOverlapping(footage, window)) footages.push(footage);
      await yieldWhenDue();
    }

    const main = findNearestSegment(footages, window.triggerEpochMs);
    if (!main) return null;
    const [first, ...others] = footages.filter((footage) => canJoin(footage, main));
    const video = first && (await writeVideo(context, [first, ...others], window, filePath, yieldWhenDue));
    if (!video) return keepWholeSegment(main, window);
    const isAllUsed = !hasUnreadableSegment && 1 + others.length === footages.length;
    return { ...video, isComplete: video.isComplete && isAllUsed };
  } finally {
    for (const reader of openReaders) reader.close();
  }
}

/** A track has one format, and a reopened camera may record in another. */
function canJoin(footage: Footage, main: Footage): footage is CuttableFootage {
  return (
    footage.track !== null && main.track !== null && isSameFormat(footage.track.format, main.track.format)
  );
}

async function writeVideo(
  context: RecorderContext,
  footages: [CuttableFootage, ...CuttableFootage[]],
  window: ClipWindow,
  filePath: string,
  yieldWhenDue: Yielder,
): Promise<ClipVideo | null> {
  const { files, storage } = context;
  for (let attemptIndex = 0; attemptIndex < WRITE_ATTEMPT_COUNT; attemptIndex++) {
    try {
      const { parts, ...video } = await remuxFootage(footages, window, yieldWhenDue);
      files.createDirectory(CLIPS_DIRECTORY);
      files.delete(filePath);
      for (let index = 0; index < parts.length; index += PARTS_PER_WRITE) {
        await yieldWhenDue();
        files.append(filePath, concatenateBytes(parts.slice(index, index + PARTS_PER_WRITE)));
      }
      return { ...video, filePath, fileOffsetMs: 0 };
    } catch (error) {
      storage.problems.reportFailure(filePath, error);
    }
  }
  deleteFile(context, filePath);
  return null;
}

function deleteFile({ files, storage }: RecorderContext, filePath: string): void {
  storage.problems.attempt(filePath, () => files.delete(filePath));
}
