import { getBearingDeg, getDistanceM } from '../../analysis/location/geodesy';
import { clamp } from '../../analysis/statistics';
import type { Coordinates } from '../../devices/LocationProvider';
import type { TrackPoint } from './readClipRecording';

/** Over a shorter distance, the bearing is GPS noise. */
const MIN_HEADING_BASELINE_M = 4;

interface VehiclePose {
  position: Coordinates;
  /** Clockwise from north; null when the car does not move in the whole track. */
  headingDeg: number | null;
  /** How many points of the track lie behind the car. */
  passedPointCount: number;
}

/** Interpolates between the track's points, and stays at its ends outside it. Null for an empty track. */
export function locateVehicle(track: TrackPoint[], timeMs: number): VehiclePose | null {
  const passedPointCount = track.filter((point) => point.timeMs <= timeMs).length;
  const from = track[Math.max(0, passedPointCount - 1)];
  if (!from) return null;
  const to = track[passedPointCount] ?? from;
  const fraction = clamp((timeMs - from.timeMs) / Math.max(1, to.timeMs - from.timeMs), 0, 1);
  const position = {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };

  // A stopped car keeps the heading with which it arrived.
  const isDistant = (point: Coordinates): boolean => getDistanceM(point, position) >= MIN_HEADING_BASELINE_M;
  const behind = track.slice(0, passedPointCount).reverse().find(isDistant);
  if (behind) return { position, headingDeg: getBearingDeg(behind, position), passedPointCount };
  const ahead = track.slice(passedPointCount).find(isDistant);
  return { position, headingDeg: ahead ? getBearingDeg(position, ahead) : null, passedPointCount };
}
