import { getPosition } from '../../../storage/getPosition';
import type { Clip, DrivingEvent, Interruption } from '../../../storage/recordSchemas';
import type { TripMark } from './TripMark';

/** In time order. */
export function createTripMarks(
  events: DrivingEvent[],
  clips: Clip[],
  interruptions: Interruption[],
): TripMark[] {
  const marks: TripMark[] = [];
  for (const event of events) {
    marks.push({
      type: 'event',
      id: event.id,
      epochMs: Date.parse(event.t),
      position: getPosition(event),
      event,
    });
  }
  for (const clip of clips) {
    marks.push({
      type: 'clip',
      id: clip.id,
      epochMs: Date.parse(clip.triggerAt),
      position: getPosition(clip),
      clip,
    });
  }
  interruptions.forEach((interruption, index) => {
    const epochMs = Date.parse(interruption.startAt);
    marks.push({ type: 'interruption', id: `interruption-${index}`, epochMs, position: null, interruption });
  });
  return marks.sort((first, second) => first.epochMs - second.epochMs);
}
