import type { Point, Size } from '../../components/trip/geometry';
import { findPeakForceG } from './findReading';
import type { Reading } from './readClipRecording';

/** Just above hard braking, so that the vibration of an uneventful clip stays flat. */
const MIN_AXIS_MAX_G = 0.5;

/** The force during the clip, with its peak at the top of `size` unless that is slight. */
export function layoutTrace(readings: Reading[], durationMs: number, size: Size): Point[] {
  const clipReadings = readings.filter(({ timeMs }) => timeMs >= 0 && timeMs <= durationMs);
  const axisMaxG = Math.max(MIN_AXIS_MAX_G, findPeakForceG(clipReadings) ?? 0);
  return clipReadings.flatMap(({ timeMs, forceG }) =>
    forceG === null
      ? []
      : { x: getTraceX(timeMs, durationMs, size.width), y: size.height * (1 - forceG / axisMaxG) },
  );
}

export function getTraceX(timeMs: number, durationMs: number, widthDp: number): number {
  return (timeMs / Math.max(1, durationMs)) * widthDp;
}
