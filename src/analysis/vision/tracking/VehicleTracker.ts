import type { Box } from '../../../devices/Detection';
import type { EgoState } from '../../motion/EgoState';
import { clipBox, getArea, getIntersectionArea } from '../boxGeometry';
import { isStopped } from '../isStopped';
import type { PathPredictor } from '../PathPredictor';
import { getMatchCost, isDisplacedBy, isSameOutline } from './boxMatching';
import type { Sighting } from './Sighting';
import { Track } from './Track';

/** Weaker boxes continue a track but start none. */
const NEW_TRACK_MIN_CONFIDENCE = 0.35;
/** A box that lies mostly inside a tracked one is a part of that vehicle, or is hidden behind it. */
const NEW_TRACK_MAX_OVERLAP = 0.7;
/** Bounds the work of a frame. The vehicles that matter are the few nearest our path. */
const MAX_SIGHTING_COUNT = 8;
const MAX_TRACK_COUNT = 12;

/** Long enough to span two frames of another zoom level. */
const UNCONFIRMED_TIMEOUT_S = 0.5;
/** A wiper stroke, a bridge's shadow or glare hides a vehicle for up to a second. */
const MOVING_TIMEOUT_S = 1;
/** At a red light, people and crossing traffic hide the lead for longer, and it does not move meanwhile. */
const STATIONARY_TIMEOUT_S = 2.5;

/** A weak box may well be false, so it must fit closely. */
const WEAK_BOX_MAX_COST = 0.6;
/** Confirmed tracks match first, so that a stray duplicate cannot take their sightings. */
const UNCONFIRMED_COST = 0.5;

/** The sideways distance from straight ahead, in units of the vehicle's own height. */
function getLateralRank({ slopes }: Sighting): number {
  return Math.abs(slopes.left + slopes.right) / (slopes.bottom - slopes.top);
}

/** Matches each frame's sightings to the vehicles seen before. */
export class VehicleTracker {
  tracks: Track[] = [];
  private nextTrackId = 1;

  predict(elapsedS: number, ego: EgoState): void {
    const confirmedTimeoutS = isStopped(ego) ? STATIONARY_TIMEOUT_S : MOVING_TIMEOUT_S;
    this.tracks = this.tracks.filter(
      (track) => track.unseenS + elapsedS <= (track.isConfirmed ? confirmedTimeoutS : UNCONFIRMED_TIMEOUT_S),
    );
    for (const track of this.tracks) track.predict(elapsedS, ego.longitudinalAccelMps2 ?? 0);
  }

  update(sightings: Sighting[], analysedArea: Box, path: PathPredictor): void {
    const ranked = [...sightings].sort((a, b) => getLateralRank(a) - getLateralRank(b));
    const unmatched = new Set(ranked.slice(0, MAX_SIGHTING_COUNT));

    const pairs: { track: Track; sighting: Sighting; cost: number }[] = [];
    for (const track of this.tracks) {
      const predicted = clipBox(track.getPredictedBox(), analysedArea);
      if (predicted.right <= predicted.left || predicted.bottom <= predicted.top) continue;
      const penalty = track.isConfirmed ? 0 : UNCONFIRMED_COST;
      unmatched.forEach((sighting) => {
        const cost = getMatchCost(predicted, sighting.box);
        const maxCost = sighting.confidence < NEW_TRACK_MIN_CONFIDENCE ? WEAK_BOX_MAX_COST : 1;
        if (cost < maxCost) pairs.push({ track, sighting, cost: cost + penalty });
      });
    }
    for (const { track, sighting } of pairs.sort((a, b) => a.cost - b.cost)) {
      if (track.unseenS > 0 && unmatched.delete(sighting)) track.update(sighting, path);
    }

    unmatched.forEach((sighting) => {
      if (this.canStartTrack(sighting)) this.startTrack(sighting, path);
    });
    this.tracks = this.tracks.filter((track) => !this.isDuplicate(track));
  }

  private isDuplicate(track: Track): boolean {
    if (track.unseenS === 0) return false;
    const box = track.getPredictedBox();
    return this.tracks.some(
      (other) => other.unseenS === 0 && other.isConfirmed && isDisplacedBy(box, other.sighting.box),
    );
  }

  private canStartTrack({ box, confidence }: Sighting): boolean {
    const maxOverlapArea = NEW_TRACK_MAX_OVERLAP * getArea(box);
    const isCovered = (track: Track): boolean =>
      track.unseenS === 0 &&
      (isSameOutline(track.sighting.box, box) ||
        (track.sighting.confidence > confidence &&
          getIntersectionArea(track.sighting.box, box) > maxOverlapArea));
    return confidence >= NEW_TRACK_MIN_CONFIDENCE && !this.tracks.some(isCovered);
  }

  private startTrack(sighting: Sighting, path: PathPredictor): void {
    this.tracks.push(new Track(this.nextTrackId++, sighting, path));
    if (this.tracks.length > MAX_TRACK_COUNT) {
      this.tracks.sort((a, b) => Math.abs(a.offsetM) - Math.abs(b.offsetM)).pop();
    }
  }
}
