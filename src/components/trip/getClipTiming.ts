import { clamp } from '../../analysis/statistics';
import type { Clip } from '../../storage/recordSchemas';

export interface ClipTiming {
  startEpochMs: number;
  durationMs: number;
  /** From the clip's start. It lies past the end of a clip whose camera had stopped before the trigger. */
  triggerMs: number;
  /** The moment of the video that is nearest to the trigger. */
  nearestTriggerMs: number;
}

export function getClipTiming({ startAt, endAt, triggerAt }: Clip): ClipTiming {
  const startEpochMs = Date.parse(startAt);
  const durationMs = Math.max(0, Date.parse(endAt) - startEpochMs);
  const triggerMs = Date.parse(triggerAt) - startEpochMs;
  return { startEpochMs, durationMs, triggerMs, nearestTriggerMs: clamp(triggerMs, 0, durationMs) };
}
