import { getDistanceDp, type Point } from '../../../components/trip/geometry';
import type { MapFrame } from '../../../components/trip/map/MapContent';
import { PIN_SPACING_DP, separatePins } from '../../../components/trip/map/separatePins';
import type { Coordinates } from '../../../devices/LocationProvider';
import { splitMarks } from '../marks/splitMarks';
import type { TripMark } from '../marks/TripMark';

/** More pins than this hide the route. */
export const MAX_PIN_COUNT = 12;
/** A closer dot would only cover its neighbour, and each one is a native marker on the basemap. */
const MIN_DOT_SPACING_DP = 18;

export interface PlacedMark {
  mark: TripMark;
  position: Coordinates;
  offset?: Point;
}

/** Pins that cover neither each other nor the route's `ends`, and dots for the marks that there is no room for. */
export function layoutMapMarks(
  marks: TripMark[],
  ends: Coordinates[],
  { projection, size, insets }: MapFrame,
): { pins: PlacedMark[]; dots: PlacedMark[] } {
  const split = splitMarks(
    marks.filter(({ position }) => position),
    MAX_PIN_COUNT,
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

  const dotCentres: Point[] = [];
  const dots = placeMarks(split.dots).filter(({ position }) => {
    const centre = projection.project(position);
    const isClear = dotCentres.every((other) => getDistanceDp(centre, other) >= MIN_DOT_SPACING_DP);
    if (isClear) dotCentres.push(centre);
    return isClear;
  });
  return { pins: pins.map((pin, index) => ({ ...pin, offset: offsets[index] })), dots };
}

export function placeMarks(marks: TripMark[]): PlacedMark[] {
  return marks.flatMap((mark) => (mark.position ? { mark, position: mark.position } : []));
}
