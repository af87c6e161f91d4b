import { clipBox, getArea, getIntersectionArea, WHOLE_FRAME } from '../../../src/analysis/vision/boxGeometry';
import { getAnalysedArea } from '../../../src/analysis/vision/detector/getAnalysedArea';
import { clamp } from '../../../src/analysis/statistics';
import type { Box, CropWindow, Detection, DetectionFrame } from '../../../src/devices/Detection';
import { createRandom, type Random } from '../createRandom';
import { projectVehicle, type SceneCamera } from './projectVehicle';
import type { SceneVehicle } from './SceneVehicle';

/** The real detector's measured behaviour. */
const DEFAULT_MISS_RATE = 0.04;
const DAYLIGHT_CONFIDENCE = 0.65;
const CONFIDENCE_SIGMA = 0.03;
const NEAR_JITTER = { distanceM: 8, sizeSigma: 0.006 };
const FAR_JITTER = { distanceM: 25, sizeSigma: 0.023 };
const MIN_BOX_SIZE_PX = 13;
const MIN_VISIBLE_FRACTION = 0.4;

export interface SceneOptions extends SceneCamera {
  seed: number;
  /** The fraction of frames in which a visible vehicle is not detected; 4% by default. */
  missRate?: number;
}

/** Stands in for the camera and the detector: projects vehicles into boxes with the detector's errors. */
export class SimulatedScene {
  private readonly random: Random;

  constructor(private readonly options: SceneOptions) {
    this.random = createRandom(options.seed);
  }

  /** With a null `crop` the whole frame is analysed, at any box size. */
  render(timestampMs: number, vehicles: SceneVehicle[], crop: CropWindow | null): DetectionFrame {
    const analysedArea = crop ? getAnalysedArea(crop) : WHOLE_FRAME;
    const detections: Detection[] = [];
    const nearerBoxes: Box[] = [];
    for (const vehicle of [...vehicles].sort((a, b) => a.distanceM - b.distanceM)) {
      const box = projectVehicle(vehicle, this.options);
      if (!box) continue;
      const isMissed = this.random.drawUniform() < (this.options.missRate ?? DEFAULT_MISS_RATE);
      if (!isMissed && isLargeEnough(box, crop) && isVisible(box, analysedArea, nearerBoxes)) {
        detections.push({
          box: clipBox(this.addJitter(box, vehicle.distanceM), analysedArea),
          vehicleClass: vehicle.size.vehicleClass,
          confidence:
            (vehicle.confidence ?? DAYLIGHT_CONFIDENCE) + this.random.drawGaussian(CONFIDENCE_SIGMA),
        });
      }
      nearerBoxes.push(box);
    }
    return { timestampMs, detections, analysedArea, image: null };
  }

  private addJitter({ left, top, right, bottom }: Box, distanceM: number): Box {
    const farFraction = clamp(
      (distanceM - NEAR_JITTER.distanceM) / (FAR_JITTER.distanceM - NEAR_JITTER.distanceM),
      0,
      1,
    );
    const sizeSigma = NEAR_JITTER.sizeSigma + farFraction * (FAR_JITTER.sizeSigma - NEAR_JITTER.sizeSigma);
    // Two independent edges make up each dimension's error.
    const drawError = (size: number): number => this.random.drawGaussian((size * sizeSigma) / Math.SQRT2);
    return {
      left: left + drawError(right - left),
      top: top + drawError(bottom - top),
      right: right + drawError(right - left),
      bottom: bottom + drawError(bottom - top),
    };
  }
}

function isLargeEnough(box: Box, crop: CropWindow | null): boolean {
  return !crop || Math.sqrt(getArea(box) * crop.scaledWidthPx * crop.scaledHeightPx) >= MIN_BOX_SIZE_PX;
}

function isVisible(box: Box, analysedArea: Box, nearerBoxes: Box[]): boolean {
  const hiddenArea = Math.max(0, ...nearerBoxes.map((nearer) => getIntersectionArea(box, nearer)));
  return getIntersectionArea(box, analysedArea) - hiddenArea >= MIN_VISIBLE_FRACTION * getArea(box);
}
