import type { FileStore } from '../devices/FileStore';
import { getClipIdSet } from './getClipIdSet';
import { IdSet } from './IdSet';
import { clipSchema, type Clip, type TraceSample } from './recordSchemas';
import { serializeRecord, type RecordStore } from './RecordStore';
import { decodeCell, encodeCell, RowFile, type RowLayout } from './RowFile';
import {
  CLIP_KEY_PREFIX,
  getClipIdsKey,
  getClipKey,
  getClipTracePath,
  getClipVideoPath,
  KEYS,
} from './storageLayout';
import type { TripIndex } from './TripIndex';

/** The offset from the trigger, the force and the speed. */
const TRACE_LAYOUT: RowLayout = { columnCount: 3, getTime: (cells, offset) => cells[offset] as number };
const FORCE_SCALE = 1000;
const SPEED_SCALE = 100;

/** Clip records and their files. Every write throws on failure. */
export class ClipRepository {
  private readonly savingIds: IdSet;
  private readonly deletingIds: IdSet;
  private readonly unfinishedTripIds: IdSet;
  private readonly traces: RowFile;

  constructor(
    private readonly records: RecordStore,
    private readonly files: FileStore,
    private readonly index: TripIndex,
  ) {
    this.savingIds = new IdSet(records, KEYS.savingClipIds, () =>
      this.listAll()
        .filter((clip) => clip.state === 'saving')
        .map((clip) => clip.id),
    );
    this.deletingIds = new IdSet(records, KEYS.deletingClipIds);
    this.unfinishedTripIds = new IdSet(records, KEYS.unfinishedTripIds);
    this.traces = new RowFile(files, records.problems, TRACE_LAYOUT);
  }

  save(clip: Clip): void {
    const text = serializeRecord(clipSchema, clip);
    this.writeAndIndex(clip.tripId, () => {
      getClipIdSet(this.records, clip.tripId).add(clip.id);
      if (clip.state === 'saving') this.savingIds.add(clip.id);
      this.records.keyValues.set(getClipKey(clip.id), text);
      if (clip.state !== 'saving') this.savingIds.remove(clip.id);
    });
  }

  /** Null when the record is missing or damaged. */
  get(clipId: string): Clip | null {
    return this.records.read(getClipKey(clipId), clipSchema);
  }

  /** Oldest first. */
  listForTrip(tripId: string): Clip[] {
    return this.getAll(getClipIdSet(this.records, tripId).list());
  }

  /** Oldest first. Scans every key. */
  listAll(): Clip[] {
    return this.getAll(this.records.scanIds(CLIP_KEY_PREFIX));
  }

  listSaving(): Clip[] {
    return this.getAll(this.savingIds.list()).filter((clip) => clip.state === 'saving');
  }

  hasDamagedClip(tripId: string): boolean {
    const clipIds = getClipIdSet(this.records, tripId).list();
    return clipIds.some((clipId) => this.records.has(getClipKey(clipId)) && !this.get(clipId));
  }

  appendTrace(clipId: string, samples: TraceSample[]): void {
    const rows = samples.map(({ offsetMs, forceG, speedKmh }) => [
      Math.round(offsetMs),
      encodeCell(forceG, FORCE_SCALE),
      encodeCell(speedKmh, SPEED_SCALE),
    ]);
    this.traces.append(getClipTracePath(clipId), rows);
  }

  /** In time order; it can extend beyond the clip's video. */
  readTrace(clip: Pick<Clip, 'id'>): TraceSample[] {
    const { cells, offsets } = this.traces.read(getClipTracePath(clip.id));
    return offsets.map((offset) => ({
      offsetMs: cells[offset] as number,
      forceG: decodeCell(cells[offset + 1], FORCE_SCALE),
      speedKmh: decodeCell(cells[offset + 2], SPEED_SCALE),
    }));
  }

  /** Deletes the record, video and trace. Once begun, it is completed at the next launch at the latest. */
  delete(clipId: string): void {
    this.deletingIds.add(clipId);
    const clip = this.get(clipId);
    if (clip) {
      // Clips that were kept as a whole segment can share their file.
      const isShared = this.listForTrip(clip.tripId).some(
        (other) => other.id !== clipId && other.filePath === clip.filePath,
      );
      this.writeAndIndex(clip.tripId, () => {
        getClipIdSet(this.records, clip.tripId).remove(clipId);
        this.deleteData(clipId, isShared ? null : clip.filePath);
      });
    } else {
      this.deleteData(clipId, null);
    }
    this.deletingIds.remove(clipId);
  }

  /** A step of deleting the trip, which repeats it after a kill. */
  deleteForTrip(tripId: string): void {
    for (const clipId of getClipIdSet(this.records, tripId).list())
      this.deleteData(clipId, this.get(clipId)?.filePath ?? null);
    this.records.keyValues.delete(getClipIdsKey(tripId));
  }

  /** Completes the deletions and saves that a kill interrupted. */
  repair(): void {
    for (const clipId of this.deletingIds.list()) this.delete(clipId);
    for (const clipId of this.savingIds.list()) {
      if (this.get(clipId)?.state !== 'saving') this.savingIds.remove(clipId);
    }
  }

  private deleteData(clipId: string, filePath: string | null): void {
    if (filePath) this.files.delete(filePath);
    this.files.delete(getClipVideoPath(clipId));
    this.files.delete(getClipTracePath(clipId));
    this.savingIds.remove(clipId);
    this.records.keyValues.delete(getClipKey(clipId));
  }

  /** An unfinished trip is indexed when it ends, so that a clip costs the same in its tenth hour. */
  private writeAndIndex(tripId: string, writeRecords: () => void): void {
    if (this.unfinishedTripIds.has(tripId)) {
      writeRecords();
      this.index.publishChange();
    } else {
      this.index.update(tripId, writeRecords);
    }
  }

  private getAll(clipIds: string[]): Clip[] {
    return clipIds
      .flatMap((clipId) => this.get(clipId) ?? [])
      .sort((a, b) => Date.parse(a.triggerAt) - Date.parse(b.triggerAt));
  }
}
