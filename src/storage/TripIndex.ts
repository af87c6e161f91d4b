import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { IdSet } from './IdSet';
import type { RecordStore } from './RecordStore';
import { getIndexKey, KEYS, TRIP_KEY_PREFIX } from './storageLayout';
import { formatIso } from './Timeline';
import { indexEntriesSchema, type TripIndexEntry } from './TripIndexEntry';

const monthsSchema = v.array(v.pipe(v.string(), v.regex(/^\d{4}-\d{2}$/)));

/**
 * All trips, newest first, under one key for each UTC month, so that a list reads only the months it shows.
 * It is derived from the records, and rebuilt from them when it is damaged.
 */
export class TripIndex {
  /** Changes after each write that screens should show. */
  readonly revision = createStore(() => 0);
  private readonly staleTripIds: IdSet;
  /** A month's entries are null until they are read. */
  private months: Map<string, TripIndexEntry[] | null> | null = null;

  /** `createEntry` returns null for a trip without a record. */
  constructor(
    private readonly records: RecordStore,
    private readonly createEntry: (tripId: string) => TripIndexEntry | null,
  ) {
    this.staleTripIds = new IdSet(records, KEYS.staleIndexTripIds);
  }

  /** The newest `count` included trips that started at or after `startEpochMs` and before `endEpochMs`. */
  list(
    isIncluded: (entry: TripIndexEntry) => boolean,
    count: number,
    startEpochMs = 0,
    endEpochMs = Infinity,
  ): TripIndexEntry[] {
    const firstMonth = getMonth(startEpochMs);
    const lastMonth = endEpochMs === Infinity ? null : getMonth(endEpochMs);
    const entries: TripIndexEntry[] = [];
    for (const month of this.getMonths()) {
      if (month < firstMonth || (lastMonth !== null && month > lastMonth)) continue;
      for (const entry of this.getEntries(month)) {
        const isInRange = entry.startEpochMs >= startEpochMs && entry.startEpochMs < endEpochMs;
        if (isInRange && isIncluded(entry)) entries.push(entry);
        if (entries.length >= count) return entries.slice(0, count);
      }
    }
    return entries;
  }

  /** Runs `writeRecords`, then updates the trip's entry; after a kill in between, `repair` does. */
  update(tripId: string, writeRecords: () => void): void {
    this.staleTripIds.add(tripId);
    try {
      writeRecords();
      this.refreshEntry(tripId);
    } finally {
      this.publishChange();
    }
  }

  repair(): void {
    for (const tripId of this.staleTripIds.list()) this.refreshEntry(tripId);
  }

  publishChange(): void {
    this.revision.setState((revision) => revision + 1);
  }

  private refreshEntry(tripId: string): void {
    const entry = this.createEntry(tripId);
    const hasTrip = (month: string): boolean => this.getEntries(month).some(({ id }) => id === tripId);
    // A damaged record has no start time, and keeps the entry that it had.
    const month = entry?.startEpochMs ? getMonth(entry.startEpochMs) : this.getMonths().find(hasTrip);
    if (month && entry?.startEpochMs !== 0) {
      const otherEntries = this.getEntries(month).filter(({ id }) => id !== tripId);
      this.writeMonth(month, entry ? [entry, ...otherEntries].sort(compareNewestFirst) : otherEntries);
    }
    this.staleTripIds.remove(tripId);
  }

  private getMonths(): string[] {
    return Array.from(this.loadMonths().keys()).sort().reverse();
  }

  private getEntries(month: string): TripIndexEntry[] {
    const months = this.loadMonths();
    if (!months.has(month)) return [];
    const entries = months.get(month) ?? this.records.read(getIndexKey(month), indexEntriesSchema);
    if (!entries) return this.rebuild().get(month) ?? [];
    months.set(month, entries);
    return entries;
  }

  private loadMonths(): Map<string, TripIndexEntry[] | null> {
    if (this.months) return this.months;
    const months = this.records.read(KEYS.indexMonths, monthsSchema);
    this.months = months ? new Map(months.map((month) => [month, null])) : this.rebuild();
    return this.months;
  }

  /** A month is listed before its key exists and until that is deleted; a missing key causes a rebuild. */
  private writeMonth(month: string, entries: TripIndexEntry[]): void {
    const months = this.loadMonths();
    if (entries.length === 0) {
      this.records.keyValues.delete(getIndexKey(month));
      this.writeMonthList(this.getMonths().filter((other) => other !== month));
      months.delete(month);
      return;
    }
    if (!months.has(month)) this.writeMonthList([month, ...this.getMonths()]);
    this.records.keyValues.set(getIndexKey(month), JSON.stringify(entries));
    months.set(month, entries);
  }

  private writeMonthList(months: string[]): void {
    if (months.length === 0) this.records.keyValues.delete(KEYS.indexMonths);
    else this.records.keyValues.set(KEYS.indexMonths, JSON.stringify(months));
  }

  private rebuild(): Map<string, TripIndexEntry[]> {
    const months = new Map<string, TripIndexEntry[]>();
    const entries = this.records.scanIds(TRIP_KEY_PREFIX).flatMap((tripId) => this.createEntry(tripId) ?? []);
    for (const entry of entries.sort(compareNewestFirst)) {
      const month = getMonth(entry.startEpochMs);
      if (!months.has(month)) months.set(month, []);
      months.get(month)?.push(entry);
    }
    this.months = months;
    this.records.problems.attempt(KEYS.indexMonths, () => this.replaceStoredIndex(months));
    return months;
  }

  private replaceStoredIndex(months: Map<string, TripIndexEntry[]>): void {
    const { keyValues } = this.records;
    // The list is deleted first and written last, so that a rebuild which is killed runs again.
    if (this.records.has(KEYS.indexMonths)) keyValues.delete(KEYS.indexMonths);
    for (const month of this.records.scanIds(getIndexKey(''))) keyValues.delete(getIndexKey(month));
    for (const [month, entries] of months) keyValues.set(getIndexKey(month), JSON.stringify(entries));
    if (months.size > 0) this.writeMonthList(Array.from(months.keys()));
  }
}

function getMonth(epochMs: number): string {
  return formatIso(epochMs).slice(0, 'YYYY-MM'.length);
}

function compareNewestFirst(a: TripIndexEntry, b: TripIndexEntry): number {
  return b.startEpochMs - a.startEpochMs || (a.id < b.id ? 1 : -1);
}
