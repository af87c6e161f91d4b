import * as v from 'valibot';
import type { FileStore } from '../devices/FileStore';
import { getClipIdSet } from './getClipIdSet';
import { clipSchema, diagnosisSchema, tripRecordSchema } from './recordSchemas';
import type { RecordStore } from './RecordStore';
import { getClipKey, getDiagnosisKey, getRoutePath, getTripKey } from './storageLayout';

export interface TripIndexEntry {
  id: string;
  /** 0 when the trip's record was already damaged when the entry was made. */
  startEpochMs: number;
  distanceM: number;
  durationS: number;
  score: number | null;
  /** Failed clips have no video, and are not counted. */
  clipCount: number;
  clipBytes: number;
  routeBytes: number;
}

/** One predicate and no object schema, which would be too slow on Hermes for thousands of entries. */
export const indexEntriesSchema = v.custom<TripIndexEntry[]>(
  (value) => Array.isArray(value) && value.every(isIndexEntry),
  'The value is not a list of index entries.',
);

function isIndexEntry(entry: Partial<TripIndexEntry> | null): boolean {
  return (
    typeof entry?.id === 'string' &&
    typeof entry.startEpochMs === 'number' &&
    typeof entry.distanceM === 'number' &&
    typeof entry.durationS === 'number' &&
    (entry.score === null || typeof entry.score === 'number') &&
    typeof entry.clipCount === 'number' &&
    typeof entry.clipBytes === 'number' &&
    typeof entry.routeBytes === 'number'
  );
}

/** Null when the trip has no record. */
export function createIndexEntry(
  records: RecordStore,
  files: FileStore,
  tripId: string,
): TripIndexEntry | null {
  if (!records.has(getTripKey(tripId))) return null;
  const trip = records.read(getTripKey(tripId), tripRecordSchema);
  // A damaged clip record is counted, since its video may be intact.
  const clips = getClipIdSet(records, tripId)
    .list()
    .filter((clipId) => records.has(getClipKey(clipId)))
    .map((clipId) => records.read(getClipKey(clipId), clipSchema))
    .filter((clip) => clip?.state !== 'failed');
  const videoPaths = Array.from(new Set(clips.flatMap((clip) => clip?.filePath || [])));
  return {
    id: tripId,
    startEpochMs: trip ? Date.parse(trip.startedAt) : 0,
    distanceM: trip?.distanceM ?? 0,
    durationS: trip?.durationS ?? 0,
    score: records.read(getDiagnosisKey(tripId), diagnosisSchema)?.total ?? null,
    clipCount: clips.length,
    clipBytes: videoPaths.reduce((sum, path) => sum + (files.getSizeBytes(path) ?? 0), 0),
    routeBytes: files.getSizeBytes(getRoutePath(tripId)) ?? 0,
  };
}
