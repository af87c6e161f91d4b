import type { VehicleClass } from '../../../devices/Detection';
import { clamp } from '../../statistics';
import { CAR_ASPECT_RATIO, type RearFace } from './measureRearFace';
import type { Sighting } from './Sighting';

/** The detector has no class for a lorry with a box body: it calls one a truck or a car. */
type SizeClass = VehicleClass | 'boxLorry';

/** The natural logarithm of each class's size relative to an average car, and its standard deviation. */
const CLASS_SIZES: Record<SizeClass, { logScale: number; sigma: number }> = {
  car: { logScale: 0, sigma: 0.035 },
  // From a kei truck or a van (1.5 by 1.8 m) to a lorry (2.5 by 3.7 m).
  truck: { logScale: 0.22, sigma: 0.22 },
  // From a 2-tonne delivery lorry (1.9 by 3 m) to the largest (2.5 by 3.8 m).
  boxLorry: { logScale: 0.4, sigma: 0.14 },
  // From a minibus (2.1 by 2.6 m) to a coach (2.5 by 3.5 m).
  bus: { logScale: 0.42, sigma: 0.14 },
  // About 0.8 by 1.4 m, with or without the rider's head in the box.
  motorcycle: { logScale: -0.57, sigma: 0.2 },
};
/** Saloons and hatchbacks are flatter than this. Taller outlines are kei cars, vans, lorries or riders. */
const ORDINARY_ASPECT_RATIO = 0.93;
const SIGMA_PER_ASPECT_RATIO = 0.8;
/** In Japan most outlines of this shape are kei cars, 6% smaller than their box suggests on average. */
const KEI_SHAPE = { aspectRatio: 1.15, halfRange: 0.17, logScale: -0.06 };
const MAX_SIGMA = 0.35;
/** Hills and bends change a box's shape over seconds; a vehicle's class does not change. */
const ASPECT_RATIO_SIGHTING_COUNT = 30;
const MAX_DEVIATION_SIGMAS = 3;
/** Off to the side, a narrow box is a half-hidden car, so its shape tells nothing. */
const MAX_CLASSIFIED_SIDE_RATIO = 0.1;
/** The tallest lorries are 1.5 times as high as wide. */
const TWO_WHEELER_MIN_ASPECT_RATIO = 1.65;
/** The tallest kei vans are 1.48 by 1.9 m. */
const BOX_LORRY_MIN_ASPECT_RATIO = 1.3;
/** From a car, 60% of a lorry's box is above the horizon, a third of a kei van's and less of a motorcycle's. */
const BOX_LORRY_MIN_FRACTION_ABOVE_HORIZON = 0.45;

/** The detector's class, refined by the outline. A lorry needs two cues, since either alone can be a kei van's. */
function getSizeClass(sighting: Sighting, face: RearFace, meanAspectRatio: number): SizeClass {
  const { vehicleClass, isOccluded, slopes } = sighting;
  if (isOccluded || face.sideRatio >= MAX_CLASSIFIED_SIDE_RATIO) return vehicleClass;
  if (vehicleClass === 'car' && (face.aspectRatio ?? 0) > TWO_WHEELER_MIN_ASPECT_RATIO) return 'motorcycle';
  const isBoxLorry =
    (vehicleClass === 'car' || vehicleClass === 'truck') &&
    meanAspectRatio > BOX_LORRY_MIN_ASPECT_RATIO &&
    -slopes.top > BOX_LORRY_MIN_FRACTION_ABOVE_HORIZON * (slopes.bottom - slopes.top);
  return isBoxLorry ? 'boxLorry' : vehicleClass;
}

/** What has been learnt of one vehicle's true size, from its class, its shape and where it meets the road. */
export class VehicleSize {
  aspectRatio = CAR_ASPECT_RATIO;
  /** How far the size lies from the class's mean, in units of `sigma`. The ground plane estimator sets it. */
  deviation = 0;
  private classLogScale = 0;
  private classSigma = 0;
  private classCount = 0;
  private aspectRatioCount = 0;

  addSighting(sighting: Sighting, face: RearFace): void {
    if (face.aspectRatio !== null) {
      const aspectRatioGain = 1 / Math.min(++this.aspectRatioCount, ASPECT_RATIO_SIGHTING_COUNT);
      this.aspectRatio += aspectRatioGain * (face.aspectRatio - this.aspectRatio);
    }
    const { logScale, sigma } = CLASS_SIZES[getSizeClass(sighting, face, this.aspectRatio)];
    const classGain = 1 / ++this.classCount;
    this.classLogScale += classGain * (logScale - this.classLogScale);
    this.classSigma += classGain * (sigma - this.classSigma);
  }

  /** The relative spread of sizes among vehicles of this class and shape. */
  get sigma(): number {
    const excess = this.aspectRatio - ORDINARY_ASPECT_RATIO;
    return clamp(CLASS_SIZES.car.sigma + SIGMA_PER_ASPECT_RATIO * excess, this.classSigma, MAX_SIGMA);
  }

  /** The true distance over the nominal distance. */
  get scale(): number {
    const deviation = clamp(this.deviation, -MAX_DEVIATION_SIGMAS, MAX_DEVIATION_SIGMAS);
    const keiFraction = Math.max(
      0,
      1 - Math.abs(this.aspectRatio - KEI_SHAPE.aspectRatio) / KEI_SHAPE.halfRange,
    );
    return Math.exp(this.classLogScale + keiFraction * KEI_SHAPE.logScale + this.sigma * deviation);
  }
}
