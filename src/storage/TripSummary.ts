import * as v from 'valibot';
import type { Coordinates } from '../devices/LocationProvider';
import { tripRecordSchema, type TripRecord } from './recordSchemas';
import type { RecordStore } from './RecordStore';
import type { Route } from './Route';
import { getOutlineKey, getTripKey } from './storageLayout';
import { formatIso } from './Timeline';
import type { TripIndexEntry } from './TripIndexEntry';

/** Enough for a recognisable shape in a list row's thumbnail. */
const OUTLINE_POINT_COUNT = 24;
/** About 1 m. */
const OUTLINE_DECIMAL_COUNT = 5;

/** Latitudes and longitudes alternate. */
const outlineSchema = v.custom<number[]>(
  (value) => Array.isArray(value) && value.length % 2 === 0 && value.every(Number.isFinite),
  'The value is not a list of coordinates.',
);

export interface TripSummary extends Pick<
  TripRecord,
  'id' | 'startedAt' | 'endedAt' | 'distanceM' | 'durationS' | 'state'
> {
  score: number | null;
  /** Without failed clips. */
  clipCount: number;
  /** Empty for a trip without a fix, and until the trip ends. */
  outline: Coordinates[];
  /** The trip's record cannot be read; the other fields come from the index. */
  isDamaged: boolean;
}

export interface TripTotals {
  tripCount: number;
  distanceM: number;
  durationS: number;
  /** Rounded; null when no trip has a diagnosis. */
  meanScore: number | null;
  clipCount: number;
  clipBytes: number;
  routeBytes: number;
}

export function serializeOutline(route: Route): string {
  const coordinates = route.getDisplayPoints(OUTLINE_POINT_COUNT).flatMap(({ lat, lon }) => [lat, lon]);
  return JSON.stringify(coordinates.map((degrees) => Number(degrees.toFixed(OUTLINE_DECIMAL_COUNT))));
}

export function createSummary(records: RecordStore, entry: TripIndexEntry): TripSummary {
  const record = records.read(getTripKey(entry.id), tripRecordSchema);
  const coordinates = records.read(getOutlineKey(entry.id), outlineSchema) ?? [];
  const outline: Coordinates[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    outline.push({ lat: coordinates[index] as number, lon: coordinates[index + 1] as number });
  }
  return {
    id: entry.id,
    startedAt: record?.startedAt ?? formatIso(entry.startEpochMs),
    endedAt: record?.endedAt ?? null,
    distanceM: (record ?? entry).distanceM,
    durationS: (record ?? entry).durationS,
    state: record?.state ?? 'interrupted',
    score: entry.score,
    clipCount: entry.clipCount,
    outline,
    isDamaged: record === null,
  };
}

export function sumTotals(entries: TripIndexEntry[]): TripTotals {
  const totals = { distanceM: 0, durationS: 0, clipCount: 0, clipBytes: 0, routeBytes: 0 };
  let scoreSum = 0;
  let scoreCount = 0;
  for (const entry of entries) {
    totals.distanceM += entry.distanceM;
    totals.durationS += entry.durationS;
    totals.clipCount += entry.clipCount;
    totals.clipBytes += entry.clipBytes;
    totals.routeBytes += entry.routeBytes;
    if (entry.score === null) continue;
    scoreSum += entry.score;
    scoreCount += 1;
  }
  const meanScore = scoreCount === 0 ? null : Math.round(scoreSum / scoreCount);
  return { ...totals, tripCount: entries.length, meanScore };
}
