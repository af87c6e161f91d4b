import { clamp } from '../../../analysis/statistics';
import { getDistanceDp, type Point } from '../../../components/trip/geometry';
import type { MapFrame } from '../../../components/trip/map/MapContent';
import { PIN_SPACING_DP, separatePins } from '../../../components/trip/map/separatePins';
import type { Coordinates } from '../../../devices/LocationProvider';
import { splitMarks } from '../marks/splitMarks';
import type { TripMark } from '../marks/TripMark';

/** More pins than one for each square of this side hide the route. */
const AREA_PER_PIN_SIDE_DP = 72;
const MIN_PIN_CAPACITY = 6;
const MAX_PIN_CAPACITY = 12;
/** A closer dot would hide the route between them, and each one is a native marker on the basemap. */
const MIN_DOT_SPACING_DP = 26;

export interface PlacedMark {
  mark: TripMark;
  position: Coordinates;
  offset?: Point;
}

/** Pins that cover neither each other nor the route's `ends`, and dots for the marks that there is no room for. */
export function layoutMapMarks(
  marks: TripMark[],
  ends: Coordinates[],
  { projection, size, insets, padding }: MapFrame,
): { pins: PlacedMark[]; dots: PlacedMark[] } {
  const routeArea =
    (size.width - padding.left - padding.right) * (size.height - padding.top - padding.bottom);
  const pinCapacity = clamp(
    Math.floor(routeArea / AREA_PER_PIN_SIDE_DP ** 2),
    MIN_PIN_CAPACITY,
    MAX_PIN_CAPACITY,
  );
  const split = splitMarks(
    marks.filter(({ position }) => position),
    pinCapacity,
  );
  const pins = placeMarks(split.discs);
  const marginDp = PIN_SPACING_DP / 2;
  const offsets = separatePins(
    pins.map(({ position }) => projection.project(position)),
    ends.map(projection.project),
    ({ x, y }) =>
      x >= insets.left + marginDp &&
      x <= size.width - insets.right - marginDp &&
      y >= insets.top + marginDp &&
      y <= size.height - insets.bottom - marginDp,
  );

  // A dot under a pin would show only its edge.
  const occupied = pins.map(({ position }) => projection.project(position));
  const dots = placeMarks(split.dots).filter(({ position }) => {
    const centre = projection.project(position);
    const isClear = occupied.every((other) => getDistanceDp(centre, other) >= MIN_DOT_SPACING_DP);
    if (isClear) occupied.push(centre);
    return isClear;
  });
  return { pins: pins.map((pin, index) => ({ ...pin, offset: offsets[index] })), dots };
}

export function placeMarks(marks: TripMark[]): PlacedMark[] {
  return marks.flatMap((mark) => (mark.position ? { mark, position: mark.position } : []));
}
