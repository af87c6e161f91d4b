import { getDistanceM } from '../../analysis/location/geodesy';
import type { Coordinates } from '../../devices/LocationProvider';
import bundledFacilities from '../data/facilities.json';
import { METRES_PER_DEGREE_LATITUDE } from '../metresPerDegree';
import type { Facility } from './Facility';

const MAX_DISTANCE_M = 500;
/** Comparing latitudes first spares the trigonometry for all but a few facilities. 1% covers rounding. */
const MAX_LATITUDE_DIFFERENCE_DEG = (MAX_DISTANCE_M / METRES_PER_DEGREE_LATITUDE) * 1.01;

export interface NearbyFacility {
  facility: Facility;
  distanceM: number;
}

/** The nearest facility within 500 m of `position`. */
export function findNearbyFacility(
  position: Coordinates,
  facilities: readonly Facility[] = bundledFacilities as Facility[],
): NearbyFacility | null {
  const minLat = position.lat - MAX_LATITUDE_DIFFERENCE_DEG;
  const maxLat = position.lat + MAX_LATITUDE_DIFFERENCE_DEG;
  let nearest: NearbyFacility | null = null;
  for (const facility of facilities) {
    if (facility.lat < minLat || facility.lat > maxLat) continue;
    const distanceM = getDistanceM(position, facility);
    if (distanceM <= (nearest?.distanceM ?? MAX_DISTANCE_M)) nearest = { facility, distanceM };
  }
  return nearest;
}
