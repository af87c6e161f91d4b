import type { Coordinates } from '../../../devices/LocationProvider';
import type { ClipCause, DrivingEvent, DrivingEventType } from '../../../storage/recordSchemas';
import { formatIso } from '../../../storage/Timeline';
import type { TripMark } from '../marks/TripMark';

const POSITION = { lat: 35, lon: 138 };

export function createEventMark(
  type: DrivingEventType,
  epochMs = 0,
  position: Coordinates | null = POSITION,
  overrides: Partial<DrivingEvent> = {},
): TripMark {
  const id = `${type}-${epochMs}`;
  const event = {
    id,
    tripId: 'trip',
    type,
    t: formatIso(epochMs),
    lat: null,
    lon: null,
    magnitude: 1,
    speedKmh: null,
    ...overrides,
  };
  return { type: 'event', id, epochMs, position, event };
}

export function createClipMark(cause: ClipCause, epochMs = 0): TripMark {
  const id = `${cause}-clip-${epochMs}`;
  const times = {
    triggerAt: formatIso(epochMs),
    startAt: formatIso(epochMs - 10_000),
    endAt: formatIso(epochMs + 10_000),
  };
  const clip = {
    id,
    tripId: 'trip',
    cause,
    ...times,
    filePath: '',
    fileOffsetMs: 0,
    state: 'saved' as const,
    ...POSITION,
  };
  return { type: 'clip', id, epochMs, position: POSITION, clip };
}
