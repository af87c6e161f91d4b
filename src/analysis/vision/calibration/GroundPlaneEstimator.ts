import { RADIANS_PER_DEGREE } from '../../units';
import { type Jacobian, KalmanFilter } from '../KalmanFilter';
import { clamp } from '../../statistics';
import type { Track } from '../tracking/Track';

const HORIZON = 0;
const LOG_CAMERA_HEIGHT = 1;
const ROAD_CURVATURE = 2;
const FIRST_VEHICLE = 3;
const MAX_VEHICLE_COUNT = 5;

/** A road that bends up or down with a radius of 1.7 km moves the horizon by this slope per metre ahead. */
const ROAD_CURVATURE_SIGMA_PER_M = 0.0003;
const HILL_LENGTH_M = 100;
/** Load, fuel and a creeping mount: in each kilometre, about 0.1° of pitch and 1% of height. */
const HORIZON_VARIANCE_PER_M = (0.1 * RADIANS_PER_DEGREE) ** 2 / 1000;
const LOG_CAMERA_HEIGHT_VARIANCE_PER_M = 0.01 ** 2 / 1000;
/** The suspension pitches by about this much, and a box's lower edge is off by this fraction of its height. */
const PITCH_SIGMA_RAD = 0.5 * RADIANS_PER_DEGREE;
const BOTTOM_EDGE_SIGMA = 0.05;
/** The road's camber and the phone's roll tilt the ground by about this much. */
const ROLL_SIGMA_RAD = 2.5 * RADIANS_PER_DEGREE;
/** The fraction of a visible side that ends up as an error in the distance. */
const SIDE_SIGMA = 0.3;
/** Those errors persist, so a vehicle is measured again only after this much travel. */
const SAMPLE_SPACING_M = 15;

/** Beyond these, a vehicle may stand on another surface, and too little of its rear face shows. */
const MAX_DISTANCE_M = 60;
const MAX_OFFSET_M = 6;
const MAX_SIDE_RATIO = 0.6;
const OUTLIER_SIGMAS = 3;
/** Each outlier loosens the horizon by this fraction of its size, so that a phone that moved is followed. */
const OUTLIER_INFLATION = 0.2;

/** From a sports car's dashboard to a lorry's. */
const MIN_CAMERA_HEIGHT_M = 0.8;
const MAX_CAMERA_HEIGHT_M = 3;
const MAX_HORIZON_RAD = 35 * RADIANS_PER_DEGREE;

interface Slot {
  stateIndex: number;
  travelledM: number;
}

/**
 * Where a vehicle meets the road ties together the horizon, the camera's height, the hill ahead and the
 * vehicle's true size. One filter holds them all, so each is learnt only as far as the others are known:
 * many vehicles calibrate the mount, and a calibrated mount tells a kei car from a saloon.
 */
export class GroundPlaneEstimator {
  private readonly filter = new KalmanFilter(FIRST_VEHICLE + MAX_VEHICLE_COUNT);
  private readonly slots = new Map<Track, Slot>();

  constructor(cameraHeightM: number, cameraHeightSigma: number) {
    this.filter.reset(LOG_CAMERA_HEIGHT, Math.log(cameraHeightM), cameraHeightSigma);
    this.filter.reset(ROAD_CURVATURE, 0, ROAD_CURVATURE_SIGMA_PER_M);
  }

  get horizonRad(): number {
    return clamp(this.filter.getValue(HORIZON), -MAX_HORIZON_RAD, MAX_HORIZON_RAD);
  }

  get horizonSigmaRad(): number {
    return this.filter.getSigma(HORIZON);
  }

  get cameraHeightM(): number {
    return clamp(Math.exp(this.filter.getValue(LOG_CAMERA_HEIGHT)), MIN_CAMERA_HEIGHT_M, MAX_CAMERA_HEIGHT_M);
  }

  resetHorizon(horizonRad: number, sigmaRad: number): void {
    this.filter.reset(HORIZON, horizonRad, sigmaRad);
  }

  addHorizon(horizonRad: number, sigmaRad: number): void {
    this.filter.update([[HORIZON, 1]], horizonRad - this.horizonRad, sigmaRad, OUTLIER_SIGMAS);
  }

  /** The sightings of `tracks` must have been rectified with the current `horizonRad`. */
  update(tracks: Track[], travelledM: number): void {
    const { filter, slots } = this;
    filter.decay(ROAD_CURVATURE, Math.exp(-travelledM / HILL_LENGTH_M), ROAD_CURVATURE_SIGMA_PER_M);
    filter.addVariance(HORIZON, HORIZON_VARIANCE_PER_M * travelledM);
    filter.addVariance(LOG_CAMERA_HEIGHT, LOG_CAMERA_HEIGHT_VARIANCE_PER_M * travelledM);
    slots.forEach((slot, track) => {
      slot.travelledM += travelledM;
      if (!tracks.includes(track)) slots.delete(track);
    });

    const rectifiedHorizonRad = this.horizonRad;
    for (const track of tracks.filter(isMeasurable)) {
      const slot = slots.get(track) ?? this.allocateSlot(track);
      if (!slot || slot.travelledM < SAMPLE_SPACING_M) continue;
      slot.travelledM = 0;
      this.measure(track, slot.stateIndex, this.horizonRad - rectifiedHorizonRad);
      slots.forEach(({ stateIndex }, { size }) => (size.deviation = filter.getValue(stateIndex)));
    }
  }

  private allocateSlot(track: Track): Slot | null {
    if (this.slots.size === MAX_VEHICLE_COUNT) {
      const offsetM = Math.abs(track.offsetM);
      const evicted = [...this.slots.keys()].find((other) => Math.abs(other.offsetM) > offsetM + 1);
      if (!evicted) return null;
      this.slots.delete(evicted);
    }
    const usedIndices = [...this.slots.values()].map((slot) => slot.stateIndex);
    let stateIndex = FIRST_VEHICLE;
    while (usedIndices.includes(stateIndex)) stateIndex++;
    this.filter.reset(stateIndex, track.size.deviation, 1);
    const slot = { stateIndex, travelledM: Infinity };
    this.slots.set(track, slot);
    return slot;
  }

  private measure(track: Track, stateIndex: number, horizonShiftRad: number): void {
    const { top, bottom } = track.sighting.slopes;
    const { distanceM } = track;
    const flatRoadSlope = this.cameraHeightM / distanceM;
    const expectedSlope = horizonShiftRad + this.filter.getValue(ROAD_CURVATURE) * distanceM + flatRoadSlope;
    const jacobian: Jacobian = [
      [HORIZON, 1],
      [LOG_CAMERA_HEIGHT, flatRoadSlope],
      [ROAD_CURVATURE, distanceM],
      [stateIndex, -flatRoadSlope * track.size.sigma],
    ];
    const innovation = bottom - expectedSlope;
    const sigma = Math.hypot(
      PITCH_SIGMA_RAD,
      BOTTOM_EDGE_SIGMA * (bottom - top),
      ROLL_SIGMA_RAD * track.face.bearing,
      SIDE_SIGMA * track.face.sideRatio * flatRoadSlope,
    );
    if (!this.filter.update(jacobian, innovation, sigma, OUTLIER_SIGMAS)) {
      this.filter.addVariance(HORIZON, (OUTLIER_INFLATION * innovation) ** 2);
    }
  }
}

function isMeasurable(track: Track): boolean {
  return (
    track.isInFullView &&
    !track.sighting.isBottomCut &&
    track.face.sideRatio < MAX_SIDE_RATIO &&
    track.distanceM < MAX_DISTANCE_M &&
    Math.abs(track.offsetM) < MAX_OFFSET_M
  );
}
