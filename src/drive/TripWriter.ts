import { clamp } from '../analysis/statistics';
import { KMH_PER_MPS } from '../analysis/units';
import type { Clock } from '../devices/Clock';
import type { Coordinates, LocationFix } from '../devices/LocationProvider';
import { createRecordId } from '../storage/createRecordId';
import type { Storage } from '../storage/openStorage';
import type { DrivingEvent, DrivingEventType, RoutePoint, TripRecord } from '../storage/recordSchemas';
import { getTripKey } from '../storage/storageLayout';
import { Timeline } from '../storage/Timeline';
import type { PauseReason } from './DriveState';
import { saveEndedTrip } from './saveEndedTrip';

/** Route points trail real time by up to 3 s, and a kill may lose at most 5 s. */
const FLUSH_INTERVAL_MS = 2_000;
/** One cause reaches the app as several signals in quick succession, such as a lost camera and then a call. */
const SAME_INTERRUPTION_MS = 1_000;

export type TripEndState = 'finished' | 'interrupted';

interface DetectedEvent {
  type: DrivingEventType;
  timestampMs: number;
  magnitude: number;
  speedMps: number | null;
  position: Coordinates | null;
}

export interface TripProgress {
  distanceM: number;
  cameraCoverage: number;
}

/** Writes one trip to storage as it happens. What fails to be written is kept, and retried at the next flush. */
export class TripWriter {
  readonly tripId: string;
  readonly timeline: Timeline;
  hasWriteFailed = false;
  private record: TripRecord;
  private readonly startMs: number;
  private flushedMs: number;
  private interruptionStartMs = -Infinity;
  private unsavedPoints: RoutePoint[] = [];
  private readonly unsavedEvents: DrivingEvent[] = [];

  /** Stores the new trip; throws when it cannot. */
  constructor(
    private readonly storage: Storage,
    private readonly clock: Clock,
  ) {
    this.startMs = this.flushedMs = clock.getTimestampMs();
    this.timeline = new Timeline(this.startMs, clock.getEpochMs());
    this.tripId = createRecordId();
    this.record = {
      id: this.tripId,
      startedAt: this.timeline.toIso(this.startMs),
      endedAt: null,
      distanceM: 0,
      durationS: 0,
      state: 'recording',
      diagnosisId: null,
      interruptions: [],
      speedThresholdKmh: storage.settings.getState().speedThresholdKmh,
      cameraCoverage: 0,
    };
    storage.trips.save(this.record);
  }

  /** A sensor's time can lie a little before the trip's start, or ahead of the clock. */
  clampToTrip(timestampMs: number): number {
    return clamp(timestampMs, this.startMs, this.clock.getTimestampMs());
  }

  addRouteFix({ timestampMs, lat, lon, speedMps, accuracyM }: LocationFix): void {
    const t = this.timeline.toIso(this.clampToTrip(timestampMs));
    this.unsavedPoints.push({ t, lat, lon, speedKmh: convertToKmh(speedMps), accuracyM });
  }

  addEvent({ type, timestampMs, magnitude, speedMps, position }: DetectedEvent): void {
    const t = this.timeline.toIso(this.clampToTrip(timestampMs));
    this.unsavedEvents.push({
      id: createRecordId(),
      tripId: this.tripId,
      type,
      t,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      magnitude,
      speedKmh: position && convertToKmh(speedMps),
    });
    this.attemptWrite(() => this.writeEvents());
  }

  /** Ends the interruption in progress, and starts another unless `reason` is null. */
  setInterruption(reason: PauseReason | null, timestampMs: number): void {
    const at = this.timeline.toIso(timestampMs);
    const last = this.record.interruptions.at(-1);
    if (last?.endAt === null) {
      if (reason && timestampMs - this.interruptionStartMs < SAME_INTERRUPTION_MS) {
        last.reason = reason;
        return;
      }
      last.endAt = at;
    }
    if (reason) this.record.interruptions.push({ reason, startAt: at, endAt: null });
    this.interruptionStartMs = timestampMs;
  }

  flushWhenDue(progress: TripProgress, timestampMs: number): void {
    if (timestampMs - this.flushedMs >= FLUSH_INTERVAL_MS) this.flush(progress, timestampMs);
  }

  flush(progress: TripProgress, timestampMs: number): void {
    this.flushedMs = timestampMs;
    this.setProgress(progress, timestampMs);
    this.hasWriteFailed = false;
    this.writeUnsaved();
    this.attemptWrite(() => this.storage.trips.save(this.record));
  }

  /** When this write fails, the trip stays unfinished and recovery completes it at the next launch. */
  finish(state: TripEndState, progress: TripProgress, endMs: number): void {
    this.setProgress(progress, endMs);
    const endedAt = this.timeline.toIso(endMs);
    const interruptions = this.record.interruptions.filter(({ startAt }) => startAt <= endedAt);
    this.writeUnsaved();
    this.attemptWrite(() => saveEndedTrip(this.storage, { ...this.record, state, endedAt, interruptions }));
  }

  private setProgress(progress: TripProgress, timestampMs: number): void {
    this.record = { ...this.record, ...progress, durationS: Math.round((timestampMs - this.startMs) / 1000) };
  }

  private writeUnsaved(): void {
    this.attemptWrite(() => this.writeEvents());
    if (this.unsavedPoints.length === 0) return;
    this.attemptWrite(() => {
      this.storage.trips.appendRoute(this.tripId, this.unsavedPoints);
      this.unsavedPoints = [];
    });
  }

  private writeEvents(): void {
    for (const event of [...this.unsavedEvents]) {
      this.storage.trips.addEvent(event);
      this.unsavedEvents.shift();
    }
  }

  private attemptWrite(write: () => void): void {
    if (!this.storage.problems.attempt(getTripKey(this.tripId), write)) this.hasWriteFailed = true;
  }
}

function convertToKmh(speedMps: number | null): number | null {
  return speedMps === null ? null : speedMps * KMH_PER_MPS;
}
