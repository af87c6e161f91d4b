import { drivingEventSchema, type DrivingEvent } from './recordSchemas';
import { serializeRecord, type RecordStore } from './RecordStore';
import { getEventsKey } from './storageLayout';

/** About 25 events. Adding one rewrites only the last chunk, so its cost does not grow with the trip. */
const MAX_CHUNK_LENGTH = 4096;

/** A trip's events in consecutively numbered chunks, one JSON record a line. */
export class EventLog {
  private lastChunk = { tripId: '', index: 0 };

  constructor(private readonly records: RecordStore) {}

  add(event: DrivingEvent): void {
    const { keyValues } = this.records;
    const line = serializeRecord(drivingEventSchema, event);
    const { tripId } = event;
    let index = this.lastChunk.tripId === tripId ? this.lastChunk.index : 0;
    while ((keyValues.get(getEventsKey(tripId, index))?.length ?? 0) >= MAX_CHUNK_LENGTH) index += 1;
    const chunk = keyValues.get(getEventsKey(tripId, index));
    keyValues.set(getEventsKey(tripId, index), chunk === null ? line : `${chunk}\n${line}`);
    this.lastChunk = { tripId, index };
  }

  /** In time order. */
  list(tripId: string): DrivingEvent[] {
    const events: DrivingEvent[] = [];
    for (const key of this.getKeys(tripId)) {
      for (const line of this.records.keyValues.get(key)?.split('\n') ?? []) {
        const event = this.records.parse(key, drivingEventSchema, line);
        if (event) events.push(event);
      }
    }
    return events
      .map((event) => ({ event, epochMs: Date.parse(event.t) }))
      .sort((a, b) => a.epochMs - b.epochMs)
      .map(({ event }) => event);
  }

  getKeys(tripId: string): string[] {
    const keys: string[] = [];
    while (this.records.has(getEventsKey(tripId, keys.length))) keys.push(getEventsKey(tripId, keys.length));
    return keys;
  }

  delete(tripId: string): void {
    this.lastChunk = { tripId: '', index: 0 };
    // Last first: after a kill, the remaining chunks are still numbered from 0.
    for (const key of this.getKeys(tripId).reverse()) this.records.keyValues.delete(key);
  }
}
