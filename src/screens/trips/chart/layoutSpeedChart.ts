import { clamp } from '../../../analysis/statistics';
import type { Point, Size } from '../../../components/trip/geometry';
import type { RoutePoint } from '../../../storage/recordSchemas';
import type { TimeRange } from '../readTrip';

/** The speeds within one column are averaged, which keeps hours of stop-and-go readable. */
const COLUMN_WIDTH_DP = 1.5;
/** A longer silence, such as a tunnel, is drawn as a gap and not as a made-up line. */
const MAX_FIX_INTERVAL_MS = 10_000;
/** On a long trip, shorter gaps than this cannot be told from the spacing of the points. */
const MIN_GAP_DP = 3 * COLUMN_WIDTH_DP;
/** Its half, the middle grid line, is a round number too. */
const AXIS_STEP_KMH = 20;

export interface SpeedChartLayout {
  /** One line for each stretch with a known speed. */
  lines: Point[][];
  topSpeedKmh: number;
  axisMaxKmh: number;
}

export function getChartX(epochMs: number, { startEpochMs, endEpochMs }: TimeRange, widthDp: number): number {
  return clamp((epochMs - startEpochMs) / Math.max(1, endEpochMs - startEpochMs), 0, 1) * widthDp;
}

/** Null when no point has a speed. */
export function layoutSpeedChart(
  points: RoutePoint[],
  timeRange: TimeRange,
  size: Size,
): SpeedChartLayout | null {
  const topSpeedKmh = points.reduce((top, { speedKmh }) => Math.max(top, speedKmh ?? -1), -1);
  if (topSpeedKmh < 0) return null;
  const axisMaxKmh = Math.max(1, Math.ceil(topSpeedKmh / AXIS_STEP_KMH)) * AXIS_STEP_KMH;

  const lines: Point[][] = [];
  let previous = { epochMs: -Infinity, x: -Infinity };
  let column = { x: -Infinity, y: 0 };
  let columnPointCount = 0;
  for (const { t, speedKmh } of points) {
    if (speedKmh === null) continue;
    const epochMs = Date.parse(t);
    const x = getChartX(epochMs, timeRange, size.width);
    const y = size.height * (1 - speedKmh / axisMaxKmh);
    if (epochMs - previous.epochMs > MAX_FIX_INTERVAL_MS && x - previous.x > MIN_GAP_DP) lines.push([]);
    if (x - column.x >= COLUMN_WIDTH_DP) {
      column = { x, y };
      columnPointCount = 0;
      lines.at(-1)?.push(column);
    }
    columnPointCount += 1;
    column.y += (y - column.y) / columnPointCount;
    previous = { epochMs, x };
  }
  return { lines, topSpeedKmh: Math.round(topSpeedKmh), axisMaxKmh };
}
