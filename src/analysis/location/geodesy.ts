import type { Coordinates } from '../../devices/LocationProvider';
import { RADIANS_PER_DEGREE } from '../units';

/** The mean radius. A sphere is within 0.3% of the ellipsoid at Japan's latitudes. */
const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A displacement in the local tangent plane. */
export interface Offset {
  eastM: number;
  northM: number;
}

/** The great-circle distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latTerm * latTerm + cosines * lonTerm * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Clockwise from north, in [0, 360). Valid over tens of kilometres. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const { eastM, northM } = getOffset(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Valid over tens of kilometres. */
export function getOffset(from: Coordinates, to: Coordinates): Offset {
  const meanLatRad = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  return {
    eastM: wrapDegrees(to.lon - from.lon) * METRES_PER_DEGREE * Math.cos(meanLatRad),
    northM: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `getOffset`. */
export function addOffset(from: Coordinates, offset: Offset): Coordinates {
  const lat = from.lat + offset.northM / METRES_PER_DEGREE;
  const meanLatRad = ((from.lat + lat) / 2) * RADIANS_PER_DEGREE;
  return { lat, lon: wrapDegrees(from.lon + offset.eastM / (METRES_PER_DEGREE * Math.cos(meanLatRad))) };
}

/** The equivalent angle in [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}
