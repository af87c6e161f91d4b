import type { Coordinates } from '../../../devices/LocationProvider';
import type { Clip, DrivingEvent, Interruption } from '../../../storage/recordSchemas';

interface MarkBase {
  id: string;
  epochMs: number;
  position: Coordinates | null;
}

/** A moment of a trip. The map, the chart and the list show the same marks. */
export type TripMark =
  | (MarkBase & { type: 'event'; event: DrivingEvent })
  | (MarkBase & { type: 'clip'; clip: Clip })
  | (MarkBase & { type: 'interruption'; interruption: Interruption });

export interface MarkSelection {
  selectedId: string | null;
  onMarkPress(mark: TripMark): void;
}
