import type { FileStore } from '../devices/FileStore';
import type { Storage } from '../storage/openStorage';
import type { Clip, ClipCause } from '../storage/recordSchemas';
import { getBufferDirectory, getClipVideoPath } from '../storage/storageLayout';
import { createSavingClip, type TimeRange } from './clipWindow';

const SEGMENT_NAME = /^(\d+)\.mp4$/;
const TRIGGER_MARKER_NAME = /^(\d+)\.(impact|minorImpact|manual)\.trigger$/;

/** One recording of the rolling buffer. `endEpochMs` is Infinity until it finishes, and after a kill. */
export interface Segment extends TimeRange {
  filePath: string;
}

/**
 * A trip's segments, and the markers from which recovery works. A marker is an empty file whose name holds
 * the data, so it takes one atomic step and almost no space:
 *
 *     <requestEpochMs>.mp4                       a segment
 *     <requestEpochMs>.mp4.<startEpochMs>.start  the time of its first frame
 *     <triggerEpochMs>.<cause>.trigger           a clip that is not final yet
 */
export class BufferDirectory {
  readonly path: string;

  constructor(
    private readonly tripId: string,
    private readonly files: FileStore,
    private readonly storage: Storage,
  ) {
    this.path = getBufferDirectory(tripId);
  }

  /** Throws when the directory cannot be created. */
  createSegmentPath(requestEpochMs: number): string {
    this.files.createDirectory(this.path);
    return `${this.path}/${requestEpochMs}.mp4`;
  }

  markStart(segment: Segment): void {
    this.writeMarker(getStartMarkerPath(segment));
  }

  markTrigger(clip: Clip): void {
    this.writeMarker(this.getTriggerMarkerPath(clip.triggerAt, clip.cause));
  }

  unmarkTrigger({ triggerAt, cause }: Clip): void {
    // An impact clip may have begun as a minor impact.
    if (cause === 'impact') this.deletePath(this.getTriggerMarkerPath(triggerAt, 'minorImpact'));
    this.deletePath(this.getTriggerMarkerPath(triggerAt, cause));
  }

  /** Returns whether it succeeded. */
  deleteSegment(segment: Segment, isFileKept: boolean): boolean {
    return (isFileKept || this.deletePath(segment.filePath)) && this.deletePath(getStartMarkerPath(segment));
  }

  /** Oldest first. Without its marker, a segment is taken to start when it was requested. */
  listSegments(): Segment[] {
    const names = this.files.listNames(this.path);
    return names
      .filter((name) => SEGMENT_NAME.test(name))
      .map((name) => {
        const markerName = names.find((other) => other.startsWith(`${name}.`));
        const startEpochMs = parseInt(markerName?.slice(name.length + 1) ?? name, 10);
        return { filePath: `${this.path}/${name}`, startEpochMs, endEpochMs: Infinity };
      })
      .sort((a, b) => a.startEpochMs - b.startEpochMs);
  }

  listMarkedClips(): Clip[] {
    return this.files.listNames(this.path).flatMap((name) => {
      const match = TRIGGER_MARKER_NAME.exec(name);
      return match ? createSavingClip(this.tripId, match[2] as ClipCause, Number(match[1]), null) : [];
    });
  }

  /** False once the directory holds only segments that clips have kept as their video. */
  hasTemporaryFiles(): boolean {
    return this.listTemporaryPaths().length > 0;
  }

  /** Call once every clip of the trip is final. */
  deleteTemporaryFiles(): void {
    // A damaged record may be the only reference to a kept segment.
    if (this.storage.clips.hasDamagedClip(this.tripId)) return;
    // When this fails the directory stays, so that the next launch tries again.
    if (!this.listAbandonedVideoPaths().every((path) => this.deletePath(path))) return;
    for (const path of this.listTemporaryPaths()) this.deletePath(path);
    if (this.files.listNames(this.path).length === 0) this.deletePath(this.path);
  }

  /** Where a clip that was not cut in the end may have left part of a file. */
  private listAbandonedVideoPaths(): string[] {
    return this.storage.clips
      .listForTrip(this.tripId)
      .filter((clip) => clip.state === 'failed' || clip.filePath !== getClipVideoPath(clip.id))
      .map((clip) => getClipVideoPath(clip.id));
  }

  private listTemporaryPaths(): string[] {
    const keptPaths = this.storage.clips.listForTrip(this.tripId).map((clip) => clip.filePath);
    return this.files
      .listNames(this.path)
      .map((name) => `${this.path}/${name}`)
      .filter((path) => !keptPaths.includes(path));
  }

  private getTriggerMarkerPath(triggerAt: string, cause: ClipCause): string {
    return `${this.path}/${Date.parse(triggerAt)}.${cause}.trigger`;
  }

  private writeMarker(path: string): void {
    this.storage.problems.attempt(path, () => this.files.append(path, new Uint8Array()));
  }

  private deletePath(path: string): boolean {
    return this.storage.problems.attempt(path, () => this.files.delete(path));
  }
}

function getStartMarkerPath({ filePath, startEpochMs }: Segment): string {
  return `${filePath}.${startEpochMs}.start`;
}
