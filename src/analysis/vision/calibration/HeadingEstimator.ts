import type { EgoState } from '../../motion/EgoState';
import { RADIANS_PER_DEGREE } from '../../units';
import { type Jacobian, KalmanFilter } from '../KalmanFilter';
import { clamp } from '../../statistics';
import type { Track } from '../tracking/Track';

const HEADING = 0;
const HEADING_JACOBIAN: Jacobian = [[HEADING, 1]];
const MAX_HEADING_RAD = 35 * RADIANS_PER_DEGREE;
/** A mount creeps by about 0.3° in a kilometre at most. */
const HEADING_VARIANCE_PER_M = (0.3 * RADIANS_PER_DEGREE) ** 2 / 1000;

/** Faster turning than this is a bend, where vehicles do not line up with the direction of travel. */
const MAX_YAW_RATE_RADPS = 0.03;
/** Even a straight road wanders by about this much. */
const ROAD_SIGMA_RAD = 1 * RADIANS_PER_DEGREE;
/** A vehicle that keeps its lane still drifts sideways by this much, and by this much more each second. */
const DRIFT_SIGMA_M = 0.3;
const DRIFT_SIGMA_MPS = 0.15;
/** Its distance must change by this much, and by this share, to give a direction. */
const MIN_BASELINE_M = 6;
const MIN_BASELINE_RATIO = 0.25;
/** A vehicle that stays ahead for this much travel is being followed, about this far off our centre line. */
const FOLLOWED_TRAVEL_M = 60;
const FOLLOWED_SIGMA_M = 1;
const MAX_DISTANCE_M = 70;
const OUTLIER_SIGMAS = 2.5;
/** Each outlier loosens the heading by this share of its size, so that a phone that moved is followed. */
const OUTLIER_LOOSENING = 0.05;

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
  private readonly filter = new KalmanFilter(1);
  private anchors = new Map<Track, Anchor>();

  get headingRad(): number {
    return clamp(this.filter.getValue(HEADING), -MAX_HEADING_RAD, MAX_HEADING_RAD);
  }

  get sigmaRad(): number {
    return this.filter.getSigma(HEADING);
  }

  reset(headingRad: number, sigmaRad: number): void {
    this.filter.reset(HEADING, headingRad, sigmaRad);
  }

  /** The sightings of `tracks` must have been rectified with the current `headingRad`. */
  update(tracks: Track[], ego: EgoState, elapsedS: number, travelledM: number): void {
    this.filter.addVariance(HEADING, HEADING_VARIANCE_PER_M * travelledM);
    if (travelledM === 0 || Math.abs(ego.yawRateRadps ?? 0) > MAX_YAW_RATE_RADPS) {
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
      if (!anchor || this.measure(track, bearingRad, anchor)) {
        const { nominalDistanceM } = track;
        this.anchors.set(track, { bearingRad, nominalDistanceM, elapsedS: 0, travelledM: 0 });
      }
    }
  }

  /** Returns true when the stretch since `anchor` has been used. */
  private measure(track: Track, bearingRad: number, anchor: Anchor): boolean {
    const baselineM = track.nominalDistanceM - anchor.nominalDistanceM;
    const minBaselineM = Math.max(MIN_BASELINE_M, MIN_BASELINE_RATIO * anchor.nominalDistanceM);
    if (Math.abs(baselineM) >= minBaselineM) {
      const lateralM =
        track.nominalDistanceM * Math.tan(bearingRad - this.headingRad) -
        anchor.nominalDistanceM * Math.tan(anchor.bearingRad - this.headingRad);
      const driftM = DRIFT_SIGMA_M + DRIFT_SIGMA_MPS * anchor.elapsedS;
      const innovationRad = Math.atan(lateralM / baselineM);
      if (!this.apply(innovationRad, driftM / baselineM)) {
        this.filter.addVariance(HEADING, (OUTLIER_LOOSENING * innovationRad) ** 2);
      }
      return true;
    }
    if (anchor.travelledM < FOLLOWED_TRAVEL_M) return false;
    this.apply(bearingRad - this.headingRad, FOLLOWED_SIGMA_M / track.distanceM);
    anchor.travelledM = 0;
    return false;
  }

  private apply(innovationRad: number, sigmaRad: number): boolean {
    return this.filter.update(
      HEADING_JACOBIAN,
      innovationRad,
      Math.hypot(sigmaRad, ROAD_SIGMA_RAD),
      OUTLIER_SIGMAS,
    );
  }
}

function isMeasurable(track: Track): boolean {
  const isWhole = !track.sighting.isLeftCut && !track.sighting.isRightCut;
  return track.unseenS === 0 && track.isReliable && isWhole && track.distanceM < MAX_DISTANCE_M;
}
