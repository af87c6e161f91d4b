import type { FileStore } from '../devices/FileStore';
import type { ClipRepository } from './ClipRepository';
import { EventLog } from './EventLog';
import { IdSet } from './IdSet';
import {
  diagnosisSchema,
  tripRecordSchema,
  type Diagnosis,
  type DrivingEvent,
  type RoutePoint,
  type TripRecord,
} from './recordSchemas';
import { serializeRecord, type RecordStore } from './RecordStore';
import { encodeRoutePoint, Route, ROUTE_LAYOUT } from './Route';
import { RowFile } from './RowFile';
import {
  getBufferDirectory,
  getDiagnosisKey,
  getOutlineKey,
  getRoutePath,
  getTripKey,
  KEYS,
  TRIP_KEY_PREFIX,
} from './storageLayout';
import type { TripIndex } from './TripIndex';
import { createSummary, serializeOutline, sumTotals, type TripSummary, type TripTotals } from './TripSummary';

interface SummaryQuery {
  limit: number;
  offset?: number;
  /** True lists only the trips that have a clip. */
  hasClips?: boolean;
}

/** Trips with their routes, events and diagnoses. Every write throws on failure. */
export class TripRepository {
  private readonly unfinishedIds: IdSet;
  private readonly deletingIds: IdSet;
  private readonly events: EventLog;
  private readonly routes: RowFile;

  constructor(
    private readonly records: RecordStore,
    private readonly files: FileStore,
    private readonly index: TripIndex,
    private readonly clips: ClipRepository,
  ) {
    this.unfinishedIds = new IdSet(records, KEYS.unfinishedTripIds, () =>
      records.scanIds(TRIP_KEY_PREFIX).filter((tripId) => this.getRecord(tripId)?.state === 'recording'),
    );
    this.deletingIds = new IdSet(records, KEYS.deletingTripIds);
    this.events = new EventLog(records);
    this.routes = new RowFile(files, records.problems, ROUTE_LAYOUT);
  }

  /** `startedAt` must not change between saves. Append the route before the save that ends the trip. */
  save(record: TripRecord): void {
    const { keyValues, problems } = this.records;
    const text = serializeRecord(tripRecordSchema, record);
    const key = getTripKey(record.id);
    const isRecording = record.state === 'recording';
    if (isRecording && this.unfinishedIds.has(record.id) && this.records.has(key)) {
      keyValues.set(key, text);
      return;
    }
    this.index.update(record.id, () => {
      if (isRecording) this.unfinishedIds.add(record.id);
      else problems.attempt(getOutlineKey(record.id), () => this.saveOutline(record.id));
      keyValues.set(key, text);
      if (!isRecording) this.unfinishedIds.remove(record.id);
    });
  }

  appendRoute(tripId: string, points: RoutePoint[]): void {
    this.routes.append(getRoutePath(tripId), points.map(encodeRoutePoint));
  }

  addEvent(event: DrivingEvent): void {
    this.events.add(event);
  }

  saveDiagnosis(diagnosis: Diagnosis): void {
    const text = serializeRecord(diagnosisSchema, diagnosis);
    this.index.update(diagnosis.tripId, () =>
      this.records.keyValues.set(getDiagnosisKey(diagnosis.tripId), text),
    );
  }

  /** Null when the record is missing or damaged. */
  getRecord(tripId: string): TripRecord | null {
    return this.records.read(getTripKey(tripId), tripRecordSchema);
  }

  /** In time order, without damaged events. */
  getEvents(tripId: string): DrivingEvent[] {
    return this.events.list(tripId);
  }

  getDiagnosis(tripId: string): Diagnosis | null {
    return this.records.read(getDiagnosisKey(tripId), diagnosisSchema);
  }

  readRoute(tripId: string): Route {
    return new Route(this.routes.read(getRoutePath(tripId)));
  }

  /** Whether the reads since launch have left out damaged data of this trip. Call it after them. */
  hasDamagedData(tripId: string): boolean {
    const locations = [getTripKey(tripId), getDiagnosisKey(tripId), getRoutePath(tripId)];
    const isDamaged = (location: string): boolean => this.records.problems.isDamaged(location);
    return locations.concat(this.events.getKeys(tripId)).some(isDamaged) || this.clips.hasDamagedClip(tripId);
  }

  /** The trips whose state is `recording`. */
  getUnfinishedIds(): string[] {
    return this.unfinishedIds.list().filter((tripId) => this.getRecord(tripId)?.state === 'recording');
  }

  /** Newest first. Reads no route. */
  listSummaries({ limit, offset = 0, hasClips = false }: SummaryQuery): TripSummary[] {
    return this.index
      .list((entry) => !hasClips || entry.clipCount > 0, offset + limit)
      .slice(offset)
      .map((entry) => createSummary(this.records, entry));
  }

  /** Totals of the trips that started at or after `startAt` and before `endAt`; by default, of all trips. */
  getTotals(query: { startAt?: string; endAt?: string; hasClips?: boolean } = {}): TripTotals {
    const startEpochMs = query.startAt ? Date.parse(query.startAt) : 0;
    const endEpochMs = query.endAt ? Date.parse(query.endAt) : Infinity;
    const entries = this.index.list(
      (entry) => !query.hasClips || entry.clipCount > 0,
      Infinity,
      startEpochMs,
      endEpochMs,
    );
    return sumTotals(entries);
  }

  /** Deletes the trip with its clips and files. Once begun, it is completed at the next launch at the latest. */
  delete(tripId: string): void {
    const { keyValues } = this.records;
    this.deletingIds.add(tripId);
    this.index.update(tripId, () => {
      this.clips.deleteForTrip(tripId);
      this.files.delete(getBufferDirectory(tripId));
      this.files.delete(getRoutePath(tripId));
      this.events.delete(tripId);
      keyValues.delete(getOutlineKey(tripId));
      keyValues.delete(getDiagnosisKey(tripId));
      keyValues.delete(getTripKey(tripId));
      this.unfinishedIds.remove(tripId);
    });
    this.deletingIds.remove(tripId);
  }

  /** The trips that `deleteOlderThan` would delete: those that have ended, have no clip and are undamaged. */
  findDeletableIds(isoTime: string): string[] {
    const entries = this.index.list((entry) => entry.clipCount === 0, Infinity, 0, Date.parse(isoTime));
    return entries
      .map(({ id }) => id)
      .filter((id) => (this.getRecord(id)?.state ?? 'recording') !== 'recording');
  }

  /** Returns how many trips were deleted. */
  deleteOlderThan(isoTime: string): number {
    const tripIds = this.findDeletableIds(isoTime);
    for (const tripId of tripIds) this.delete(tripId);
    return tripIds.length;
  }

  /** Completes the deletions and saves that a kill interrupted. */
  repair(): void {
    for (const tripId of this.deletingIds.list()) this.delete(tripId);
    const recordingIds = this.getUnfinishedIds();
    for (const tripId of this.unfinishedIds.list()) {
      if (!recordingIds.includes(tripId)) this.index.update(tripId, () => this.unfinishedIds.remove(tripId));
    }
  }

  private saveOutline(tripId: string): void {
    const route = this.readRoute(tripId);
    if (route.pointCount > 0) this.records.keyValues.set(getOutlineKey(tripId), serializeOutline(route));
  }
}
