import type { Clip, Diagnosis, DrivingEventType, TripRecord } from '../../src/storage/recordSchemas';

/** The contents of `report.json`. Outside checks read it: add fields freely, rename none. */
export interface Report {
  trip: Pick<TripRecord, 'distanceM' | 'durationS' | 'state' | 'diagnosisId'> & {
    interruptions: { reason: string; startMs: number; endMs: number | null }[];
  };
  diagnosis: Omit<Diagnosis, 'id' | 'tripId'> | null;
  events: { type: DrivingEventType; timestampMs: number; magnitude: number }[];
  alerts: { type: string; timestampMs: number }[];
  clips: ReportedClip[];
  emergencyContactsTimestampsMs: number[];
  /** One for each analysed frame; `distanceM` is null with no lead. */
  leadSamples: { timestampMs: number; distanceM: number | null }[];
}

export interface ReportedClip extends Pick<Clip, 'cause' | 'state'> {
  triggerMs: number;
  startMs: number;
  endMs: number;
  /** Relative to the report; null for a failed clip. */
  filePath: string | null;
}
