import { RADIANS_PER_DEGREE } from '../../units';
import { CAR_WIDTH_M } from './measureRearFace';
import { isWidthCut, type Sighting } from './Sighting';

/** Hills and braking move the horizon at a vehicle by up to this. */
const MAX_SLOPE_RAD = 2.5 * RADIANS_PER_DEGREE;
const HORIZON_SIGMAS = 2.5;
/** No vehicle is lower than this, or taller than Japan's limit of 4.1 m by more than a box's error. */
const MIN_HEIGHT_M = 0.8;
const MAX_HEIGHT_M = 4.6;
/** A car seen from the side is about 3 times as long as it is high. */
const MAX_WIDTH_TO_HEIGHT = 4.5;
/** A car's roof is higher than this. The edge of our own bonnet, taken for a car, comes out lower. */
const MIN_ROOF_HEIGHT_M = 1;

/**
 * False for a box that cannot stand on the road: our own bonnet, a reflection, a sign or a vehicle on a
 * flyover. The horizon crosses every vehicle at the camera's height, which gives the vehicle's own height.
 */
export function isPlausibleVehicle(sighting: Sighting): boolean {
  const { cameraHeightM, horizonSigmaRad } = sighting.mount;
  const { left, top, right, bottom } = sighting.slopes;
  const tolerance = MAX_SLOPE_RAD + HORIZON_SIGMAS * horizonSigmaRad;
  const height = bottom - top;
  if (sighting.isLeftCut && sighting.isRightCut) return false;
  const roofHeightM = cameraHeightM - ((top - tolerance) * CAR_WIDTH_M) / (right - left);
  if (sighting.isBottomCut && !isWidthCut(sighting) && roofHeightM < MIN_ROOF_HEIGHT_M) return false;
  if (right - left > MAX_WIDTH_TO_HEIGHT * height) return false;
  const isTallEnough = sighting.isTopCut || height * cameraHeightM >= MIN_HEIGHT_M * (bottom - tolerance);
  const isLowEnough = sighting.isBottomCut || height * cameraHeightM <= MAX_HEIGHT_M * (bottom + tolerance);
  return isTallEnough && isLowEnough;
}
