import { IdSet } from './IdSet';
import { clipSchema } from './recordSchemas';
import type { RecordStore } from './RecordStore';
import { CLIP_KEY_PREFIX, getClipIdsKey, getClipKey } from './storageLayout';

/** The ids of a trip's clips. An id is added before its record is written, so one may have no record. */
export function getClipIdSet(records: RecordStore, tripId: string): IdSet {
  return new IdSet(records, getClipIdsKey(tripId), () =>
    records
      .scanIds(CLIP_KEY_PREFIX)
      .filter((clipId) => records.read(getClipKey(clipId), clipSchema)?.tripId === tripId),
  );
}
