import type { Coordinates } from '../devices/LocationProvider';
import type { Clip, ClipCause } from '../storage/recordSchemas';
import { getClipVideoPath } from '../storage/storageLayout';
import { formatIso } from '../storage/Timeline';

export const BEFORE_TRIGGER_MS = 10_000;
export const AFTER_TRIGGER_MS = 10_000;
/** A shock is reported a moment after its onset, and its clip reaches back from the onset. */
export const RETENTION_MS = BEFORE_TRIGGER_MS + 1_000;

export interface TimeRange {
  startEpochMs: number;
  endEpochMs: number;
}

export interface ClipWindow extends TimeRange {
  triggerEpochMs: number;
}

export interface ClipVideo extends TimeRange {
  filePath: string;
  /** The position of `startEpochMs` in the file. */
  fileOffsetMs: number;
  /** It holds all that was recorded in the window, up to the window's end. */
  isComplete: boolean;
}

export function getClipWindow(clip: Pick<Clip, 'triggerAt'>): ClipWindow {
  const triggerEpochMs = Date.parse(clip.triggerAt);
  return {
    triggerEpochMs,
    startEpochMs: triggerEpochMs - BEFORE_TRIGGER_MS,
    endEpochMs: triggerEpochMs + AFTER_TRIGGER_MS,
  };
}

export function isOverlapping(a: TimeRange, b: TimeRange): boolean {
  return a.startEpochMs < b.endEpochMs && b.startEpochMs < a.endEpochMs;
}

/** The id follows from the trip and the time, so that recovery recreates the same clip from its marker. */
export function createSavingClip(
  tripId: string,
  cause: ClipCause,
  triggerEpochMs: number,
  position: Coordinates | null,
): Clip {
  const id = `${tripId}-${triggerEpochMs.toString(36)}`;
  const isPosition = position !== null && Number.isFinite(position.lat + position.lon);
  return {
    id,
    tripId,
    cause,
    triggerAt: formatIso(triggerEpochMs),
    startAt: formatIso(triggerEpochMs - BEFORE_TRIGGER_MS),
    endAt: formatIso(triggerEpochMs + AFTER_TRIGGER_MS),
    filePath: getClipVideoPath(id),
    fileOffsetMs: 0,
    state: 'saving',
    lat: isPosition ? position.lat : null,
    lon: isPosition ? position.lon : null,
  };
}
