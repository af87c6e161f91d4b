import { clamp } from '../../statistics';
import { isHeightCut, isWidthCut, type Sighting } from './Sighting';

/** Repeatability of a car's box: 0.6% under 8 m and 2.3% beyond 25 m, plus most of an input pixel. */
const JITTER_PER_M = 0.001;
const MIN_JITTER = 0.012;
const MAX_JITTER = 0.023;
const JITTER_PX = 0.7;
/** Under the score of a clear vehicle, the model is as unsure of the edges as of the class. */
const STEADY_CONFIDENCE = 0.55;
const JITTER_PER_CONFIDENCE_DEFICIT = 0.6;
/** A load or a rider lies this far in front of or behind the rear face, and is in the box only at times. */
const LOOSE_PARTS_M = 0.7;
const MAX_LOOSE_PARTS_JITTER = 0.12;
/** A box cut in both directions only bounds the size. */
const CUT_BOX_JITTER = 0.15;

/** The error to expect in the size of a box, relative to that size. */
export function getBoxJitter(sighting: Sighting, distanceM: number): number {
  if (isWidthCut(sighting) && isHeightCut(sighting)) return CUT_BOX_JITTER;
  return Math.hypot(
    clamp(JITTER_PER_M * distanceM, MIN_JITTER, MAX_JITTER),
    (JITTER_PX * sighting.pixelSlope) / (sighting.slopes.right - sighting.slopes.left),
    JITTER_PER_CONFIDENCE_DEFICIT * Math.max(0, STEADY_CONFIDENCE - sighting.confidence),
    sighting.vehicleClass === 'car' ? 0 : Math.min(MAX_LOOSE_PARTS_JITTER, LOOSE_PARTS_M / distanceM),
  );
}
