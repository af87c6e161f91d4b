import type { Storage } from '../openStorage';
import type { Clip, Diagnosis, DrivingEvent, RoutePoint, TripRecord } from '../recordSchemas';
import { getClipVideoPath } from '../storageLayout';
import { formatIso } from '../Timeline';
import { openDisk, type Disk } from './Disk';

const START_EPOCH_MS = Date.UTC(2027, 0, 10, 5);

export function getIsoAt(elapsedS: number): string {
  return formatIso(START_EPOCH_MS + elapsedS * 1000);
}

export function buildTrip(overrides: Partial<TripRecord> = {}): TripRecord {
  return {
    id: 'trip-1',
    startedAt: getIsoAt(0),
    endedAt: getIsoAt(600),
    distanceM: 5000,
    durationS: 600,
    state: 'finished',
    diagnosisId: null,
    interruptions: [],
    speedThresholdKmh: 100,
    cameraCoverage: 1,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<DrivingEvent> = {}): DrivingEvent {
  const position = { lat: 35.1, lon: 136.9 };
  return {
    id: 'event-1',
    tripId: 'trip-1',
    type: 'hardBrake',
    t: getIsoAt(60),
    ...position,
    magnitude: 0.5,
    speedKmh: 40,
    ...overrides,
  };
}

export function buildClip({ id = 'clip-1', ...overrides }: Partial<Clip> = {}): Clip {
  return {
    id,
    tripId: 'trip-1',
    cause: 'manual',
    triggerAt: getIsoAt(100),
    startAt: getIsoAt(90),
    endAt: getIsoAt(110),
    filePath: getClipVideoPath(id),
    fileOffsetMs: 0,
    state: 'saved',
    lat: null,
    lon: null,
    ...overrides,
  };
}

export function buildDiagnosis(tripId: string, total: number): Diagnosis {
  return {
    id: `${tripId}-diagnosis`,
    tripId,
    total,
    speed: 100,
    accel: 100,
    brake: 80,
    steer: 100,
    distance: 100,
  };
}

/** One point a second, heading north at 11 m/s. */
export function buildRoute(pointCount: number, firstIndex = 0): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, offset) => ({
    t: getIsoAt(firstIndex + offset),
    lat: (350_000 + firstIndex + offset) / 10_000,
    lon: 136.9,
    speedKmh: 40,
    accuracyM: 5,
  }));
}

/** A finished trip with a route, 60 events, a diagnosis and the clips `<tripId>-a` and `<tripId>-b`. */
export function storeCompleteTrip(disk: Disk, tripId: string, startedAt = getIsoAt(0)): Storage {
  const storage = openDisk(disk);
  storage.trips.save(buildTrip({ id: tripId, startedAt, state: 'recording', endedAt: null }));
  storage.trips.appendRoute(tripId, buildRoute(30));
  for (let index = 0; index < 60; index++)
    storage.trips.addEvent(buildEvent({ id: `event-${index}`, tripId }));
  for (const clip of [buildClip({ id: `${tripId}-a`, tripId }), buildClip({ id: `${tripId}-b`, tripId })]) {
    disk.files.writeFile(clip.filePath, new Uint8Array(100));
    storage.clips.appendTrace(clip.id, [{ offsetMs: 0, forceG: 3, speedKmh: 40 }]);
    storage.clips.save(clip);
  }
  storage.trips.saveDiagnosis(buildDiagnosis(tripId, 96));
  storage.trips.save(buildTrip({ id: tripId, startedAt }));
  return storage;
}
