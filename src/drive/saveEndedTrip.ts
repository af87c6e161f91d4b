import { computeScores } from '../analysis/diagnosis/computeScores';
import type { Storage } from '../storage/openStorage';
import type { TripRecord } from '../storage/recordSchemas';

/** Scores the trip and stores its final record. The record is written last, so a kill leaves it to recovery. */
export function saveEndedTrip(storage: Storage, record: TripRecord): void {
  const scores = computeScores(record.distanceM, storage.trips.getEvents(record.id));
  const diagnosis = scores && { id: `${record.id}-diagnosis`, tripId: record.id, ...scores };
  if (diagnosis) storage.trips.saveDiagnosis(diagnosis);
  storage.trips.save({
    ...record,
    diagnosisId: diagnosis?.id ?? null,
    interruptions: record.interruptions.map((interruption) => ({
      ...interruption,
      endAt: interruption.endAt ?? record.endedAt,
    })),
  });
}
