import { clamp } from '../../statistics';
import type { Sighting } from './Sighting';

/** Cars run from a kei car's 1.48 m to about 1.9 m in width, and from 1.3 to 2 m in height. */
export const CAR_WIDTH_M = 1.7;
const CAR_HEIGHT_M = 1.58;
const WIDTH_SIGMA = 0.07;
const HEIGHT_SIGMA = 0.11;
export const CAR_ASPECT_RATIO = CAR_HEIGHT_M / CAR_WIDTH_M;
/** A low saloon. A flatter box shows some of the vehicle's side. */
const MIN_ASPECT_RATIO = 0.75;
/** Length over width, less the taper of the nose, which does not widen the outline. */
const LENGTH_RATIO = 2;
/** How much of the predicted side can be wrong, since the vehicle's heading is only assumed. */
const SIDE_SIGMA = 0.5;

/** Repeatability of a box's size: 0.6% under 8 m and 2.3% beyond 25 m, plus about an input pixel. */
const JITTER_PER_M = 0.001;
const MIN_JITTER = 0.012;
const MAX_JITTER = 0.023;
const JITTER_PX = 0.7;
/** A box cut in both directions only bounds the size. */
const CUT_BOX_JITTER = 0.15;

export interface RearFace {
  /** The distance if the vehicle were an average car. */
  nominalDistanceM: number;
  /** The relative frame-to-frame error of `nominalDistanceM`. */
  jitter: number;
  /** The slope to the face's centre; right is positive. */
  bearing: number;
  /** Height over width; null when an edge is cut. */
  aspectRatio: number | null;
  /** The width of the visible side as a share of the face's width. */
  sideRatio: number;
}

/**
 * Separates the rear face from the side that shows beside it, and sizes it by width and height. A cut
 * dimension is restored from the other with `knownAspectRatio`, so that the distance does not jump.
 */
export function measureRearFace(sighting: Sighting, headingRad: number, knownAspectRatio: number): RearFace {
  const { left, top, right, bottom } = sighting.slopes;
  const isWidthCut = sighting.isLeftCut || sighting.isRightCut;
  const isHeightCut = sighting.isTopCut || sighting.isBottomCut;
  const isToTheRight = left + right > 2 * headingRad;

  const sideRatio = LENGTH_RATIO * Math.max(0, left - headingRad, headingRad - right);
  let width = (right - left) / (1 + sideRatio);
  let height = bottom - top;
  if (isWidthCut) width = Math.max(width, height / knownAspectRatio);
  if (isHeightCut)
    height = isWidthCut ? Math.max(height, width * knownAspectRatio) : width * knownAspectRatio;
  const aspectRatio = isWidthCut || isHeightCut ? null : height / width;

  // The side shows towards the vanishing point, so the face starts at the outer edge unless that is cut.
  const isAnchoredRight = sighting.isLeftCut === sighting.isRightCut ? isToTheRight : sighting.isLeftCut;
  const faceWidth = sighting.isLeftCut && sighting.isRightCut ? right - left : width;
  const inset = isWidthCut ? faceWidth * (0.5 + sideRatio) : faceWidth / 2;
  const bearing = isAnchoredRight ? right - inset : left + inset;

  width = Math.min(width, height / MIN_ASPECT_RATIO);
  const widthVariance = WIDTH_SIGMA ** 2 + (SIDE_SIGMA * sideRatio) ** 2;
  const heightWeight = widthVariance / (widthVariance + HEIGHT_SIGMA ** 2);
  const nominalDistanceM =
    (CAR_WIDTH_M / width) ** (1 - heightWeight) * (CAR_HEIGHT_M / height) ** heightWeight;

  const boxJitter = clamp(JITTER_PER_M * nominalDistanceM, MIN_JITTER, MAX_JITTER);
  const jitter =
    isWidthCut && isHeightCut
      ? CUT_BOX_JITTER
      : Math.hypot(boxJitter, (JITTER_PX * sighting.pixelSlope) / width);
  return { nominalDistanceM, jitter, bearing, aspectRatio, sideRatio };
}
