import type { Box } from '../../../devices/Detection';
import type { PathPredictor } from '../PathPredictor';
import { measureRearFace, type RearFace } from './measureRearFace';
import { OffsetFilter } from './OffsetFilter';
import { RangeFilter } from './RangeFilter';
import { isWidthCut, type Sighting } from './Sighting';
import type { TrackedVehicle } from './TrackedVehicle';
import { VehicleSize } from './VehicleSize';

/** A wiper blade or a reflection is gone within two frames. */
const CONFIRMED_SIGHTING_COUNT = 3;
/** False boxes (wipers, lights at night) score up to 0.42; a clear vehicle by day scores 0.5 to 0.7. */
const RELIABLE_CONFIDENCE = 0.45;
const CONFIDENCE_SIGHTING_COUNT = 5;
/** Bridges two missed frames, but no alert rests on an older sighting. */
const RELIABLE_UNSEEN_S = 0.45;
/** The detector often misses the covering vehicle in a frame or two. */
const OCCLUSION_MEMORY_S = 0.4;
/** The fraction of the latest movement in the box's velocity, which only guides matching. */
const BOX_VELOCITY_GAIN = 0.5;

/** One vehicle followed from frame to frame. */
export class Track implements TrackedVehicle {
  readonly size = new VehicleSize();
  sighting: Sighting;
  face: RearFace;
  confidence: number;
  unseenS = 0;
  private sightingCount = 1;
  private sinceOcclusionS = Infinity;
  private readonly range: RangeFilter;
  private readonly offset: OffsetFilter;
  private sightedDistanceM: number;
  private boxVelocityXPerS = 0;

  constructor(
    readonly id: number,
    sighting: Sighting,
    path: PathPredictor,
  ) {
    const roughDistanceM = measureRearFace(sighting, 0, null).nominalDistanceM;
    this.sighting = sighting;
    this.face = measureRearFace(sighting, path.getHeadingRad(roughDistanceM), null);
    this.confidence = sighting.confidence;
    this.size.addSighting(sighting, this.face);
    this.range = new RangeFilter(this.face.nominalDistanceM, this.face.jitter);
    this.sightedDistanceM = this.range.distanceM;
    this.offset = new OffsetFilter(this.measureOffsetM(path), this.distanceM);
  }

  get nominalDistanceM(): number {
    return this.range.distanceM;
  }

  get distanceM(): number {
    return this.range.distanceM * this.size.scale;
  }

  get closingSpeedMps(): number {
    return -this.range.rateMps * this.size.scale;
  }

  get closingSpeedSigmaMps(): number {
    return this.range.rateSigmaMps * this.size.scale;
  }

  get jitter(): number {
    return this.range.jitter;
  }

  get accelerationMps2(): number {
    return this.range.accelerationMps2 * this.size.scale;
  }

  get offsetM(): number {
    return this.offset.offsetM;
  }

  get offsetSigmaM(): number {
    return this.sighting.mount.headingSigmaRad * this.distanceM;
  }

  get offsetRateMps(): number {
    return this.offset.rateMps;
  }

  get isConfirmed(): boolean {
    return this.sightingCount >= CONFIRMED_SIGHTING_COUNT;
  }

  get isReliable(): boolean {
    return (
      this.isConfirmed &&
      this.confidence >= RELIABLE_CONFIDENCE &&
      this.unseenS <= RELIABLE_UNSEEN_S &&
      this.range.isConsistent
    );
  }

  get isOccluded(): boolean {
    return this.sinceOcclusionS <= OCCLUSION_MEMORY_S;
  }

  /** True when the present frame shows its whole width, so that it can calibrate the mount. */
  get isInFullView(): boolean {
    return this.unseenS === 0 && this.isReliable && !this.isOccluded && !isWidthCut(this.sighting);
  }

  /** The last box, moved and scaled to the present. */
  getPredictedBox(): Box {
    const { left, top, right, bottom } = this.sighting.box;
    // A doubtful track's rate is mostly noise, and would lead it to ever less likely boxes.
    const growth = this.confidence >= RELIABLE_CONFIDENCE ? this.sightedDistanceM / this.range.distanceM : 1;
    const centreX = (left + right) / 2 + this.boxVelocityXPerS * Math.min(this.unseenS, RELIABLE_UNSEEN_S);
    const centreY = (top + bottom) / 2;
    const halfWidth = (growth * (right - left)) / 2;
    const halfHeight = (growth * (bottom - top)) / 2;
    return {
      left: centreX - halfWidth,
      top: centreY - halfHeight,
      right: centreX + halfWidth,
      bottom: centreY + halfHeight,
    };
  }

  predict(elapsedS: number, egoAccelerationMps2: number): void {
    // Extrapolating for longer would only amplify the noise in the rates, so a hidden vehicle stays put.
    if (this.unseenS <= RELIABLE_UNSEEN_S) {
      this.range.predict(elapsedS, egoAccelerationMps2 / this.size.scale);
      this.offset.predict(elapsedS);
    }
    this.unseenS += elapsedS;
    this.sinceOcclusionS += elapsedS;
  }

  update(sighting: Sighting, path: PathPredictor): void {
    const previous = this.sighting.box;
    const movementX = (sighting.box.left + sighting.box.right - previous.left - previous.right) / 2;
    this.boxVelocityXPerS += BOX_VELOCITY_GAIN * (movementX / this.unseenS - this.boxVelocityXPerS);
    // A better estimate of the heading moves the offset, but is no motion of the vehicle.
    this.offset.shift((this.sighting.mount.headingRad - sighting.mount.headingRad) * this.distanceM);
    this.sighting = sighting;
    this.sightingCount++;
    if (sighting.isOccluded) this.sinceOcclusionS = 0;
    this.confidence +=
      (sighting.confidence - this.confidence) / Math.min(this.sightingCount, CONFIDENCE_SIGHTING_COUNT);

    const expected = { aspectRatio: this.size.aspectRatio, nominalDistanceM: this.nominalDistanceM };
    this.face = measureRearFace(sighting, path.getHeadingRad(this.distanceM), expected);
    this.size.addSighting(sighting, this.face);
    this.range.update(this.face.nominalDistanceM, this.face.jitter, this.unseenS);
    this.sightedDistanceM = this.range.distanceM;
    this.offset.update(this.measureOffsetM(path), this.distanceM);
    this.unseenS = 0;
  }

  private measureOffsetM(path: PathPredictor): number {
    // The box's own distance, not the filter's, which trails a vehicle that we are passing.
    return (
      this.face.bearing * this.face.nominalDistanceM * this.size.scale - path.getLateralM(this.distanceM)
    );
  }
}
