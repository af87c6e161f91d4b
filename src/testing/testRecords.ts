import type { Storage } from '../storage/openStorage';
import type { Clip, TripRecord } from '../storage/recordSchemas';
import { getClipVideoPath } from '../storage/storageLayout';

/** An hour before the fake clock's start. */
const STARTED_AT = '2027-01-10T04:00:00.000Z';

export function saveTestTrip(storage: Storage, fields: Pick<TripRecord, 'id'> & Partial<TripRecord>): void {
  storage.trips.save({
    startedAt: STARTED_AT,
    endedAt: fields.startedAt ?? STARTED_AT,
    distanceM: 5_000,
    durationS: 660,
    state: 'finished',
    diagnosisId: null,
    interruptions: [],
    speedThresholdKmh: 100,
    cameraCoverage: 1,
    ...fields,
  });
}

export function saveTestClip(storage: Storage, fields: Pick<Clip, 'id' | 'tripId'> & Partial<Clip>): void {
  storage.clips.save({
    cause: 'manual',
    triggerAt: STARTED_AT,
    startAt: STARTED_AT,
    endAt: STARTED_AT,
    filePath: getClipVideoPath(fields.id),
    fileOffsetMs: 0,
    state: 'saved',
    lat: null,
    lon: null,
    ...fields,
  });
}
