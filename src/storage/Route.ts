import type { RoutePoint } from './recordSchemas';
import { decodeCell, encodeCell, type RowLayout, type Rows } from './RowFile';
import { formatIso } from './Timeline';

/** More points than this make a map or chart slow without looking different. */
const MAX_DISPLAY_POINT_COUNT = 2000;
const MS_PER_DAY = 86_400_000;
/** About 1 cm. */
const DEGREE_SCALE = 1e7;
const SPEED_SCALE = 100;
const ACCURACY_SCALE = 100;

const DAY_COLUMN = 0;
const TIME_OF_DAY_COLUMN = 1;
const LAT_COLUMN = 2;
const LON_COLUMN = 3;
const SPEED_COLUMN = 4;
const ACCURACY_COLUMN = 5;

export const ROUTE_LAYOUT: RowLayout = {
  columnCount: 6,
  getTime: (cells, offset) =>
    (cells[offset + DAY_COLUMN] as number) * MS_PER_DAY + (cells[offset + TIME_OF_DAY_COLUMN] as number),
};

export function encodeRoutePoint(point: RoutePoint): number[] {
  const epochMs = Date.parse(point.t);
  const isPosition = Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180;
  if (!isPosition || !Number.isFinite(epochMs + point.accuracyM)) {
    throw new Error(`The route point is invalid: ${JSON.stringify(point)}`);
  }
  const day = Math.floor(epochMs / MS_PER_DAY);
  return [
    day,
    epochMs - day * MS_PER_DAY,
    encodeCell(point.lat, DEGREE_SCALE),
    encodeCell(point.lon, DEGREE_SCALE),
    encodeCell(point.speedKmh, SPEED_SCALE),
    encodeCell(point.accuracyM, ACCURACY_SCALE),
  ];
}

/** A trip's points in time order. They stay packed, and only those asked for are decoded. */
export class Route {
  constructor(private readonly rows: Rows) {}

  get pointCount(): number {
    return this.rows.offsets.length;
  }

  /** Every point from `startAt` to `endAt`, both included. */
  getPointsBetween(startAt: string, endAt: string): RoutePoint[] {
    const startIndex = this.findFirstIndexFrom(Date.parse(startAt));
    const endIndex = this.findFirstIndexFrom(Date.parse(endAt) + 1);
    return Array.from({ length: endIndex - startIndex }, (_, index) => this.decodePoint(startIndex + index));
  }

  /** Every point of a short route; of a longer one, both ends and the sharpest corner of each equal span. */
  getDisplayPoints(maxCount = MAX_DISPLAY_POINT_COUNT): RoutePoint[] {
    if (this.pointCount <= maxCount) return this.rows.offsets.map((_, index) => this.decodePoint(index));
    const spanCount = maxCount - 2;
    const getSpanStart = (spanIndex: number): number =>
      1 + Math.floor((spanIndex * (this.pointCount - 2)) / spanCount);
    const points = [this.decodePoint(0)];
    let cornerIndex = 0;
    for (let spanIndex = 0; spanIndex < spanCount; spanIndex++) {
      cornerIndex = this.findCornerIndex(cornerIndex, getSpanStart(spanIndex), getSpanStart(spanIndex + 1));
      points.push(this.decodePoint(cornerIndex));
    }
    points.push(this.decodePoint(this.pointCount - 1));
    return points;
  }

  /** The point from `startIndex` and before `endIndex` that is farthest from the chord `anchorIndex`-`endIndex`. */
  private findCornerIndex(anchorIndex: number, startIndex: number, endIndex: number): number {
    const { cells, offsets } = this.rows;
    const anchorLat = this.getCell(anchorIndex, LAT_COLUMN);
    const anchorLon = this.getCell(anchorIndex, LON_COLUMN);
    const chordLat = this.getCell(endIndex, LAT_COLUMN) - anchorLat;
    const chordLon = this.getCell(endIndex, LON_COLUMN) - anchorLon;
    let cornerIndex = startIndex;
    let largestSquaredArea = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const offset = offsets[index] as number;
      const lat = (cells[offset + LAT_COLUMN] as number) - anchorLat;
      const lon = (cells[offset + LON_COLUMN] as number) - anchorLon;
      const area = lat * chordLon - lon * chordLat;
      if (area * area > largestSquaredArea) {
        largestSquaredArea = area * area;
        cornerIndex = index;
      }
    }
    return cornerIndex;
  }

  private findFirstIndexFrom(epochMs: number): number {
    let lowIndex = 0;
    let highIndex = this.pointCount;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      if (this.getEpochMs(middleIndex) < epochMs) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  private decodePoint(index: number): RoutePoint {
    return {
      t: formatIso(this.getEpochMs(index)),
      lat: this.getCell(index, LAT_COLUMN) / DEGREE_SCALE,
      lon: this.getCell(index, LON_COLUMN) / DEGREE_SCALE,
      speedKmh: decodeCell(this.getCell(index, SPEED_COLUMN), SPEED_SCALE),
      accuracyM: this.getCell(index, ACCURACY_COLUMN) / ACCURACY_SCALE,
    };
  }

  private getEpochMs(index: number): number {
    return ROUTE_LAYOUT.getTime(this.rows.cells, this.rows.offsets[index] as number);
  }

  private getCell(index: number, column: number): number {
    return this.rows.cells[(this.rows.offsets[index] as number) + column] as number;
  }
}
