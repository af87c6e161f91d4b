import type { FileReader } from '../devices/FileStore';
import type { Segment } from './BufferDirectory';
import { findBox, listBoxes, readView, type ByteSource } from './mp4/mp4Boxes';
import { openVideoTrack, type VideoTrack } from './mp4/openVideoTrack';
import type { RecorderContext } from './RecorderContext';

/** In an `stsz` box, after the version, flags and default sample size. */
const SAMPLE_COUNT_OFFSET_BYTES = 8;

/** The video that a segment really holds. */
export interface Footage extends Segment {
  /** Null when a player may be able to show the file, but it cannot be cut. */
  track: VideoTrack | null;
}

/** Null when the segment holds no video. Adds the reader that the footage uses to `openReaders`. */
export async function openFootage(
  { files, storage }: RecorderContext,
  segment: Segment,
  openReaders: FileReader[],
): Promise<Footage | null> {
  try {
    if (!files.getSizeBytes(segment.filePath)) return null;
    const reader = files.openReader(segment.filePath);
    openReaders.push(reader);
    const track = findBox(reader, 'moov') && (await openVideoTrack(reader));
    if (!track) return null;
    // QuickTime writes fragments at a fixed interval, so each is about as long as the first.
    const unreadFragmentCount = countUnreadFragments(reader);
    const endEpochMs = segment.startEpochMs + track.durationMs * (1 + unreadFragmentCount);
    return { ...segment, endEpochMs, track: unreadFragmentCount > 0 ? null : track };
  } catch (error) {
    // Nothing shows that the file is beyond a player, so it must not be discarded.
    storage.problems.reportFailure(segment.filePath, error);
    return { ...segment, track: null };
  }
}

/**
 * A killed iOS recording has its first fragment's samples in `moov` and the others in `moof` boxes, which
 * mediabunny then ignores.
 */
function countUnreadFragments(file: ByteSource): number {
  const sizes = findBox(file, 'moov/trak/mdia/minf/stbl/stsz');
  const sampleCount = sizes
    ? readView(file, sizes.contentOffsetBytes + SAMPLE_COUNT_OFFSET_BYTES, 4).getUint32(0)
    : 0;
  return sampleCount === 0 ? 0 : listBoxes(file).filter((box) => box.type === 'moof').length;
}
