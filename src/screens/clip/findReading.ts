import type { Reading } from './readClipRecording';

/** Readings come ten times a second; one from further away does not describe this moment. */
const MAX_DISTANCE_MS = 500;

/** The reading nearest to `timeMs`, or null in a gap of the trace. */
export function findReading(readings: Reading[], timeMs: number): Reading | null {
  let nearest: Reading | null = null;
  for (const reading of readings) {
    const maxDistanceMs = nearest ? Math.abs(nearest.timeMs - timeMs) : MAX_DISTANCE_MS;
    if (Math.abs(reading.timeMs - timeMs) <= maxDistanceMs) nearest = reading;
  }
  return nearest;
}

/** Null without motion data. */
export function findPeakForceG(readings: Reading[]): number | null {
  const forcesG = readings.flatMap(({ forceG }) => forceG ?? []);
  return forcesG.length === 0 ? null : Math.max(...forcesG);
}
