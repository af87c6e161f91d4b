import type { Box } from '../../../devices/Detection';
import type { EgoState } from '../../motion/EgoState';
import { clipBox, getArea, getIntersectionArea, getIntersectionOverUnion } from '../boxGeometry';
import { isStopped } from '../isStopped';
import type { PathPredictor } from '../PathPredictor';
import type { Sighting } from './Sighting';
import { Track } from './Track';

/** Weaker boxes continue a track but start none. */
const NEW_TRACK_MIN_CONFIDENCE = 0.35;
/** A box that lies mostly inside a tracked one is a part of that vehicle, or is hidden behind it. */
const NEW_TRACK_MAX_OVERLAP = 0.7;
const SAME_OUTLINE_MAX_SHIFT = 0.3;
/** Bounds the work of a frame. The vehicles that matter are the few nearest our path. */
const MAX_SIGHTING_COUNT = 8;
const MAX_TRACK_COUNT = 12;

/** Long enough to span two frames of another zoom level. */
const UNCONFIRMED_TIMEOUT_S = 0.5;
/** A wiper stroke, a bridge's shadow or glare hides a vehicle for up to a second. */
const MOVING_TIMEOUT_S = 1;
/** At a red light, people and crossing traffic hide the lead for longer, and it does not move meanwhile. */
const STATIONARY_TIMEOUT_S = 2.5;

/** Between frames a box moves by less than this share of its size, and its size changes by under 40%. */
const MAX_SHIFT_X = 0.8;
const MAX_SHIFT_Y = 1;
const MAX_LOG_GROWTH = 0.35;
/** A lorry's load is in its box in one frame and not in the next, so height counts for less than width. */
const HEIGHT_WEIGHT = 0.25;
/** A weak box may well be false, so it must fit closely. */
const WEAK_BOX_MAX_COST = 0.6;
/** Confirmed tracks match first, so that a stray duplicate cannot take their sightings. */
const UNCONFIRMED_COST = 0.5;
/** Two boxes that overlap this much are the same vehicle. */
const DUPLICATE_MIN_IOU = 0.5;
/** A vehicle would hide a smaller one that fills this much of its box. */
const SEEN_THROUGH_MIN_SHARE = 0.3;

/** Under 1 when the two boxes can be the same vehicle. */
function getMatchCost(predicted: Box, seen: Box): number {
  const width = seen.right - seen.left;
  const height = seen.bottom - seen.top;
  const shiftX = (predicted.left + predicted.right - seen.left - seen.right) / 2 / width;
  if (Math.abs(shiftX) >= MAX_SHIFT_X) return Infinity;
  const shiftY = (predicted.top + predicted.bottom - seen.top - seen.bottom) / 2 / height;
  const logGrowth =
    (1 - HEIGHT_WEIGHT) * Math.abs(Math.log(width / (predicted.right - predicted.left))) +
    HEIGHT_WEIGHT * Math.abs(Math.log(height / (predicted.bottom - predicted.top)));
  return Math.hypot(shiftX / MAX_SHIFT_X, shiftY / MAX_SHIFT_Y, logGrowth / MAX_LOG_GROWTH);
}

/** The detector sometimes boxes the upper or lower half of a lorry as well as the whole. */
function isSameOutline(a: Box, b: Box): boolean {
  const edgeShift = Math.abs(a.left - b.left) + Math.abs(a.right - b.right);
  return edgeShift < SAME_OUTLINE_MAX_SHIFT * (a.right - a.left) && getIntersectionArea(a, b) > 0;
}

/** True when `seen` shows that no other vehicle is at `unseen`. A larger, nearer vehicle may only hide it. */
function isDisplacedBy(unseen: Box, seen: Box): boolean {
  const isSeenThrough =
    getArea(seen) < getArea(unseen) &&
    getIntersectionArea(seen, unseen) > SEEN_THROUGH_MIN_SHARE * getArea(unseen);
  return (
    isSeenThrough || isSameOutline(seen, unseen) || getIntersectionOverUnion(seen, unseen) > DUPLICATE_MIN_IOU
  );
}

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
      unmatched.forEach((sighting) => {
        const cost = getMatchCost(predicted, sighting.box);
        const maxCost = sighting.confidence < NEW_TRACK_MIN_CONFIDENCE ? WEAK_BOX_MAX_COST : 1;
        if (cost < maxCost)
          pairs.push({ track, sighting, cost: cost + (track.isConfirmed ? 0 : UNCONFIRMED_COST) });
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
