import { clamp } from '../../statistics';
import { getBoxJitter } from './getBoxJitter';
import { isHeightCut, isWidthCut, type Sighting } from './Sighting';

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

/** In a picture, a vehicle's outline is drawn by its wheels and roof, which lie ahead of its bumper. */
const OUTLINE_INSET_M = 0.7;

/** A vehicle keeps its shape, so a box whose shape is off by more than this has a wrong edge. */
const SHAPE_TOLERANCE = 0.08;

export interface RearFace {
  /** The distance if the vehicle were an average car. */
  nominalDistanceM: number;
  /** The relative frame-to-frame error of `nominalDistanceM`. */
  jitter: number;
  /** The slope to the face's centre; right is positive. */
  bearing: number;
  /** Height over width; null when an edge is cut. */
  aspectRatio: number | null;
  /** The width of the visible side as a fraction of the face's width. */
  sideRatio: number;
}

/** What earlier frames lead us to expect of the face. */
interface ExpectedFace {
  aspectRatio: number;
  nominalDistanceM: number;
}

/**
 * Separates the rear face from the side that shows beside it, and sizes it by width and height. A dimension
 * that is cut, or plainly wrong, is restored from the other, so that the distance does not jump.
 */
export function measureRearFace(
  sighting: Sighting,
  headingRad: number,
  expected: ExpectedFace | null,
): RearFace {
  const { left, top, right, bottom } = sighting.slopes;
  const hasWidth = !isWidthCut(sighting);
  const hasHeight = !isHeightCut(sighting);
  const knownAspectRatio = expected?.aspectRatio ?? CAR_ASPECT_RATIO;

  const sideRatio = LENGTH_RATIO * Math.max(0, left - headingRad, headingRad - right);
  const seenWidth = (right - left) / (1 + sideRatio);
  const width = hasWidth ? seenWidth : Math.max(seenWidth, (bottom - top) / knownAspectRatio);
  const height = hasHeight ? bottom - top : width * knownAspectRatio;

  // The side shows towards the vanishing point, so the face starts at the outer edge unless that is cut.
  const isAnchoredRight = hasWidth ? left + right > 2 * headingRad : sighting.isLeftCut;
  const edgeToCentre = width * (hasWidth ? 0.5 : 0.5 + sideRatio);

  const shapeError = expected ? getShapeError(height / width, knownAspectRatio) : 0;
  const ifWidthIsRightM = getNominalDistanceM(width, height * Math.exp(-shapeError), sideRatio);
  const ifHeightIsRightM = ifWidthIsRightM * Math.exp(-shapeError);
  const insetM = sighting.pixelSlope > 0 ? OUTLINE_INSET_M : 0;
  const expectedM = (expected?.nominalDistanceM ?? 0) + insetM;
  const isWidthRight = Math.abs(ifWidthIsRightM - expectedM) <= Math.abs(ifHeightIsRightM - expectedM);
  const outlineDistanceM = isWidthRight ? ifWidthIsRightM : ifHeightIsRightM;
  const nominalDistanceM = Math.max(outlineDistanceM - insetM, outlineDistanceM / 2);

  return {
    nominalDistanceM,
    jitter: Math.hypot(getBoxJitter(sighting, nominalDistanceM), shapeError / 2),
    bearing: isAnchoredRight ? right - edgeToCentre : left + edgeToCentre,
    aspectRatio: hasWidth && hasHeight ? height / width : null,
    sideRatio,
  };
}

/** The logarithm of how much too tall the box is, beyond the tolerance. */
function getShapeError(aspectRatio: number, knownAspectRatio: number): number {
  const logRatio = Math.log(aspectRatio / knownAspectRatio);
  return logRatio - clamp(logRatio, -SHAPE_TOLERANCE, SHAPE_TOLERANCE);
}

/** The mean of the distances from width and from height, weighted by how much each varies among cars. */
function getNominalDistanceM(width: number, height: number, sideRatio: number): number {
  const widthVariance = WIDTH_SIGMA ** 2 + (SIDE_SIGMA * sideRatio) ** 2;
  const heightWeight = widthVariance / (widthVariance + HEIGHT_SIGMA ** 2);
  const faceWidth = Math.min(width, height / MIN_ASPECT_RATIO);
  return (CAR_WIDTH_M / faceWidth) ** (1 - heightWeight) * (CAR_HEIGHT_M / height) ** heightWeight;
}
