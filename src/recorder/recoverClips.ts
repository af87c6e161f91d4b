import { getPosition } from '../storage/getPosition';
import { RECORD_ID_PATTERN, type Clip } from '../storage/recordSchemas';
import { BUFFER_DIRECTORY } from '../storage/storageLayout';
import { BufferDirectory, type Segment } from './BufferDirectory';
import { createSavingClip, getClipWindow } from './clipWindow';
import { isStorageLow } from './isStorageLow';
import { PendingClip } from './PendingClip';
import type { RecorderContext } from './RecorderContext';
import { writeClipVideo } from './writeClipVideo';

/**
 * Call at launch, before a drive starts. Makes each clip that the last process left unfinished `partial` or
 * `failed`, deletes the buffers, and returns those clips. What cannot be stored stays for the next launch.
 */
export async function recoverClips(context: RecorderContext): Promise<Clip[]> {
  const { files, storage } = context;
  const tripIds = new Set([
    ...storage.clips.listSaving().map((clip) => clip.tripId),
    ...files.listNames(BUFFER_DIRECTORY).filter((name) => RECORD_ID_PATTERN.test(name)),
  ]);
  const clips: Clip[] = [];
  for (const tripId of tripIds) clips.push(...(await recoverTripClips(context, tripId)));
  return clips;
}

async function recoverTripClips(context: RecorderContext, tripId: string): Promise<Clip[]> {
  const { files, storage } = context;
  const directory = new BufferDirectory(tripId, files, storage);
  const segments = directory.listSegments();
  const clips = findStartedClips(context, tripId, directory);
  if (directory.hasTemporaryFiles()) clips.push(...findMissedImpacts(context, tripId, clips, segments));
  const pendingClips = clips
    .filter((clip) => clip.state === 'saving')
    .map((clip) => new PendingClip(clip, storage, directory));

  for (const pending of pendingClips) pending.store();
  for (const pending of pendingClips)
    pending.update(await writeClipVideo(context, pending.clip, segments, false));
  if (pendingClips.every((pending) => pending.isSettled)) directory.deleteTemporaryFiles();
  return pendingClips.map((pending) => pending.clip);
}

/** The trip's clips, including those of which only the marker was written. */
function findStartedClips({ storage }: RecorderContext, tripId: string, directory: BufferDirectory): Clip[] {
  const clips = new Map(storage.clips.listForTrip(tripId).map((clip) => [clip.id, clip]));
  for (const marked of directory.listMarkedClips()) {
    const clip = clips.get(marked.id) ?? marked;
    clips.set(clip.id, marked.cause === 'impact' ? { ...clip, cause: 'impact' } : clip);
  }
  return Array.from(clips.values()).sort((a, b) => Date.parse(a.triggerAt) - Date.parse(b.triggerAt));
}

/** New clips for the impacts whose event was stored, but whose clip was never started. */
function findMissedImpacts(
  { files, storage }: RecorderContext,
  tripId: string,
  clips: Clip[],
  segments: Segment[],
): Clip[] {
  if (isStorageLow(files) || storage.clips.hasDamagedClip(tripId)) return [];
  const bufferStartEpochMs = segments[0]?.startEpochMs ?? Infinity;
  const windows = clips.map(getClipWindow);
  return storage.trips.getEvents(tripId).flatMap((event) => {
    const epochMs = Date.parse(event.t);
    const hasClip = windows.some(
      (window) => window.triggerEpochMs <= epochMs && epochMs <= window.endEpochMs,
    );
    if (event.type !== 'impact' || hasClip || epochMs < bufferStartEpochMs) return [];
    return createSavingClip(tripId, 'impact', epochMs, getPosition(event));
  });
}
