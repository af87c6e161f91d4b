import { type ClipStatus, getClipStatus } from '../../components/trip/getClipStatus';
import { type ClipTiming, getClipTiming } from '../../components/trip/getClipTiming';
import type { FileStore } from '../../devices/FileStore';
import type { Coordinates } from '../../devices/LocationProvider';
import type { Storage } from '../../storage/openStorage';
import type { Clip, TraceSample } from '../../storage/recordSchemas';
import { formatIso } from '../../storage/Timeline';

/** Fixes on both sides of the clip give the positions at its first and last frame. */
const ROUTE_CONTEXT_MS = 5_000;

/** `timeMs` counts from the clip's start, as the playhead does. */
export interface Reading {
  timeMs: number;
  forceG: number | null;
  speedKmh: number | null;
}

export interface TrackPoint extends Coordinates {
  timeMs: number;
}

export interface ClipRecording extends ClipTiming {
  clip: Clip;
  status: ClipStatus;
  /** In time order; they can extend beyond the video. */
  readings: Reading[];
  track: TrackPoint[];
}

/** Null when the clip's record is missing or damaged. */
export function readClipRecording(storage: Storage, files: FileStore, clipId: string): ClipRecording | null {
  const clip = storage.clips.get(clipId);
  if (!clip) return null;
  const trace = storage.clips.readTrace(clip);
  const timing = getClipTiming(clip.state === 'failed' ? extendToTrace(clip, trace) : clip);
  const { startEpochMs, durationMs, triggerMs } = timing;
  const readings = trace.map(({ offsetMs, forceG, speedKmh }) => ({
    timeMs: triggerMs + offsetMs,
    forceG,
    speedKmh,
  }));
  const track = storage.trips
    .readRoute(clip.tripId)
    .getPointsBetween(
      formatIso(startEpochMs - ROUTE_CONTEXT_MS),
      formatIso(startEpochMs + durationMs + ROUTE_CONTEXT_MS),
    )
    .map(({ t, lat, lon }) => ({ timeMs: Date.parse(t) - startEpochMs, lat, lon }));
  return { ...timing, clip, status: getClipStatus(clip, files), readings, track };
}

/** A failed clip has no length, but its trace still tells what happened. */
function extendToTrace(clip: Clip, trace: TraceSample[]): Clip {
  const getTime = (sample?: TraceSample): string =>
    formatIso(Date.parse(clip.triggerAt) + (sample?.offsetMs ?? 0));
  return { ...clip, startAt: getTime(trace[0]), endAt: getTime(trace.at(-1)) };
}
