import type { CoordinateRow } from '../../../components/trip/map/MapContent';
import type { Language } from '../../../devices/Speaker';
import { mapMessages } from '../../../i18n/messages/mapMessages';
import type { RoutePoint } from '../../../storage/recordSchemas';
import { getMarkTitle } from '../marks/describeMark';
import type { PlacedMark } from './layoutMapMarks';

/** Enough to tell which way the trip went. */
const ROUTE_SECTION_COUNT = 8;

/** The route's ends, evenly spaced points between them, and the pins, in time order. */
export function listCoordinateRows(
  points: RoutePoint[],
  pins: PlacedMark[],
  language: Language,
): CoordinateRow[] {
  const messages = mapMessages[language];
  const lastIndex = points.length - 1;
  const indexStep = Math.max(1, Math.ceil(lastIndex / ROUTE_SECTION_COUNT));
  const getLabel = (index: number): string => {
    if (index === 0) return messages.start;
    return index === lastIndex ? messages.end : messages.waypoint;
  };
  const rows: CoordinateRow[] = [];
  points.forEach((position, index) => {
    if (index % indexStep !== 0 && index !== lastIndex) return;
    rows.push({ id: `point-${index}`, label: getLabel(index), epochMs: Date.parse(position.t), position });
  });
  for (const { mark, position } of pins) {
    rows.push({ id: mark.id, label: getMarkTitle(mark, language), epochMs: mark.epochMs, position });
  }
  return rows.sort((first, second) => first.epochMs - second.epochMs);
}
