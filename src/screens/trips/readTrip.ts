import type { Storage } from '../../storage/openStorage';
import type { Clip, Diagnosis, DrivingEvent, RoutePoint, TripRecord } from '../../storage/recordSchemas';
import { createTripMarks } from './marks/createTripMarks';
import type { TripMark } from './marks/TripMark';

export interface TimeRange {
  startEpochMs: number;
  endEpochMs: number;
}

export interface Trip {
  /** Null when it is damaged. The route, events and clips can still be shown. */
  record: TripRecord | null;
  diagnosis: Diagnosis | null;
  /** At most 2,000. */
  points: RoutePoint[];
  events: DrivingEvent[];
  clips: Clip[];
  marks: TripMark[];
  /** Null when neither the record nor the route tells. */
  timeRange: TimeRange | null;
  hasDamagedData: boolean;
}

/** Everything that the summary and the details show; null when the trip does not exist. */
export function readTrip(storage: Storage, tripId: string): Trip | null {
  const record = storage.trips.getRecord(tripId);
  const diagnosis = storage.trips.getDiagnosis(tripId);
  const points = storage.trips.readRoute(tripId).getDisplayPoints();
  const events = storage.trips.getEvents(tripId);
  const clips = storage.clips.listForTrip(tripId);
  const hasDamagedData = storage.trips.hasDamagedData(tripId);
  if (!record && !hasDamagedData) return null;
  const marks = createTripMarks(events, clips, record?.interruptions ?? []);
  return {
    record,
    diagnosis,
    points,
    events,
    clips,
    marks,
    timeRange: getTimeRange(record, points),
    hasDamagedData,
  };
}

function getTimeRange(record: TripRecord | null, points: RoutePoint[]): TimeRange | null {
  if (record) {
    const startEpochMs = Date.parse(record.startedAt);
    const endEpochMs = record.endedAt ? Date.parse(record.endedAt) : startEpochMs + record.durationS * 1000;
    return { startEpochMs, endEpochMs };
  }
  const first = points[0];
  const last = points.at(-1);
  return first && last ? { startEpochMs: Date.parse(first.t), endEpochMs: Date.parse(last.t) } : null;
}
