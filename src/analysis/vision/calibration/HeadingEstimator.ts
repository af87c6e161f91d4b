import type { EgoState } from '../../motion/EgoState';
import { RADIANS_PER_DEGREE } from '../../units';
import type { Track } from '../tracking/Track';
import { AngleHistogram } from './AngleHistogram';

/** Votes fade over this much travel, so that a creeping mount is followed. */
const MEMORY_M = 2000;
/** Slower than this, we may be manoeuvring, and the vehicles that move may be crossing. */
const MIN_SPEED_MPS = 4;
/** Without a yaw rate, bends cannot be left out, and all the votes cast in one are wrong together. */
const NO_YAW_RATE_WEIGHT = 0.3;
/** Faster turning than this is a bend, where vehicles do not line up with the direction of travel. */
const MAX_YAW_RATE_RADPS = 0.03;
/** Even a straight road wanders by about this much. */
const ROAD_SIGMA_RAD = 1 * RADIANS_PER_DEGREE;
/** Votes cast within this much travel share that error, so together they count as one. */
const VOTE_SPACING_M = 15;
/** A vehicle that keeps its lane still drifts sideways by this much, and by this much more each second. */
const DRIFT_SIGMA_M = 0.3;
const DRIFT_SIGMA_MPS = 0.15;
/** An error in its distance shifts it along the line of sight, by this fraction of its offset. */
const OFFSET_SIGMA = 0.2;
/** Its distance must change by this much, and by this fraction, to give a direction. */
const MIN_BASELINE_M = 6;
const MIN_BASELINE_RATIO = 0.25;
/** A lead that stays ahead for this much travel is being followed, about this far off our centre line. */
const FOLLOWED_TRAVEL_M = 60;
const FOLLOWED_SIGMA_M = 0.8;
/** Further away, an error of 3° in the heading makes the next lane's vehicle the lead. */
const MAX_FOLLOWED_DISTANCE_M = 40;
const MAX_FOLLOWED_CLOSING_SPEED_MPS = 2;
/** An overtaker that ends up nearer our path than this may have changed lane. */
const NEXT_LANE_OFFSET_M = 1.7;
const MAX_DISTANCE_M = 70;
/** A flatter box is a vehicle seen from the side, which is not lined up with the road. */
const MIN_ASPECT_RATIO = 0.7;

/** Where a vehicle was when its current straight stretch began. */
interface Anchor {
  bearingRad: number;
  nominalDistanceM: number;
  elapsedS: number;
  travelledM: number;
}

/**
 * Learns which way the car travels in the picture. Vehicles that we pass or that pass us move along lines
 * that point there, and a vehicle that we follow stays near it.
 */
export class HeadingEstimator {
  private readonly histogram = new AngleHistogram();
  private readonly anchors = new Map<Track, Anchor>();
  private travelSinceVoteM = 0;
  private voteWeight = 1;

  get headingRad(): number {
    return this.histogram.meanRad;
  }

  get sigmaRad(): number {
    return this.histogram.sigmaRad;
  }

  reset(headingRad: number, sigmaRad: number): void {
    this.histogram.addVote(headingRad, sigmaRad, 1, 0);
  }

  /** The sightings of `tracks` must have been rectified with the current `headingRad`. */
  update(tracks: Track[], lead: Track | null, ego: EgoState, elapsedS: number, travelledM: number): void {
    this.travelSinceVoteM += travelledM;
    this.voteWeight = ego.yawRateRadps === null ? NO_YAW_RATE_WEIGHT : 1;
    if (travelledM < MIN_SPEED_MPS * elapsedS || Math.abs(ego.yawRateRadps ?? 0) > MAX_YAW_RATE_RADPS) {
      this.anchors.clear();
      return;
    }
    this.anchors.forEach((anchor, track) => {
      anchor.elapsedS += elapsedS;
      anchor.travelledM += travelledM;
      // Turning left moves everything to the right.
      anchor.bearingRad += (ego.yawRateRadps ?? 0) * elapsedS;
      if (!tracks.includes(track)) this.anchors.delete(track);
    });

    const rectifiedHeadingRad = this.headingRad;
    for (const track of tracks.filter(isMeasurable)) {
      const bearingRad = rectifiedHeadingRad + Math.atan(track.face.bearing);
      const anchor = this.anchors.get(track);
      if (!anchor || this.voteOnPassing(track, bearingRad, anchor)) {
        const { nominalDistanceM } = track;
        this.anchors.set(track, { bearingRad, nominalDistanceM, elapsedS: 0, travelledM: 0 });
      } else if (anchor.travelledM >= FOLLOWED_TRAVEL_M) {
        if (track === lead && isFollowed(track)) this.addVote(bearingRad, FOLLOWED_SIGMA_M / track.distanceM);
        anchor.travelledM = 0;
      }
    }
  }

  /** Returns false while the vehicle's distance has not changed enough. */
  private voteOnPassing(track: Track, bearingRad: number, anchor: Anchor): boolean {
    const baselineM = anchor.nominalDistanceM - track.nominalDistanceM;
    if (Math.abs(baselineM) < Math.max(MIN_BASELINE_M, MIN_BASELINE_RATIO * anchor.nominalDistanceM))
      return false;
    const lateralM =
      anchor.nominalDistanceM * Math.tan(anchor.bearingRad - this.headingRad) -
      track.nominalDistanceM * Math.tan(bearingRad - this.headingRad);
    const driftM = DRIFT_SIGMA_M + DRIFT_SIGMA_MPS * anchor.elapsedS + OFFSET_SIGMA * Math.abs(track.offsetM);
    const isCuttingIn = baselineM < 0 && Math.abs(track.offsetM) < NEXT_LANE_OFFSET_M;
    if (!isCuttingIn) this.addVote(this.headingRad + Math.atan(lateralM / baselineM), driftM / baselineM);
    return true;
  }

  private addVote(headingRad: number, sigmaRad: number): void {
    const weight = this.voteWeight * Math.min(1, this.travelSinceVoteM / VOTE_SPACING_M);
    const retention = Math.exp(-this.travelSinceVoteM / MEMORY_M);
    this.histogram.addVote(headingRad, Math.hypot(sigmaRad, ROAD_SIGMA_RAD), weight, retention);
    this.travelSinceVoteM = 0;
  }
}

function isFollowed({ distanceM, closingSpeedMps }: Track): boolean {
  return distanceM < MAX_FOLLOWED_DISTANCE_M && Math.abs(closingSpeedMps) < MAX_FOLLOWED_CLOSING_SPEED_MPS;
}

function isMeasurable(track: Track): boolean {
  return track.isInFullView && track.size.aspectRatio > MIN_ASPECT_RATIO && track.distanceM < MAX_DISTANCE_M;
}
