import { getPosition } from '../../storage/getPosition';
import { locateVehicle } from './locateVehicle';
import type { ClipRecording, TrackPoint } from './readClipRecording';

/** The track from the clip's first frame to its last. The clip's own position stands in for a lost route. */
export function getClipTrack({ clip, track, triggerMs, durationMs }: ClipRecording): TrackPoint[] {
  const start = locateVehicle(track, 0);
  const end = locateVehicle(track, durationMs);
  if (!start || !end) {
    const position = getPosition(clip);
    return position ? [{ ...position, timeMs: triggerMs }] : [];
  }
  const inside = track.filter(({ timeMs }) => timeMs > 0 && timeMs < durationMs);
  return [{ ...start.position, timeMs: 0 }, ...inside, { ...end.position, timeMs: durationMs }];
}
