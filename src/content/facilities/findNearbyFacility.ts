import { addOffset, getDistanceM } from '../../analysis/location/geodesy';
import type { Coordinates } from '../../devices/LocationProvider';
import bundledFacilities from '../data/facilities.json';
import type { Facility } from './Facility';

const MAX_DISTANCE_M = 500;

interface NearbyFacility {
  facility: Facility;
  distanceM: number;
}

/** The nearest facility within 500 m of `position`. */
export function findNearbyFacility(
  position: Coordinates,
  facilities: readonly Facility[] = bundledFacilities as Facility[],
): NearbyFacility | null {
  // Comparing latitudes first spares the trigonometry for all but a few facilities.
  const minLat = addOffset(position, { eastM: 0, northM: -MAX_DISTANCE_M }).lat;
  const maxLat = addOffset(position, { eastM: 0, northM: MAX_DISTANCE_M }).lat;
  let nearest: NearbyFacility | null = null;
  for (const facility of facilities) {
    if (facility.lat < minLat || facility.lat > maxLat) continue;
    const distanceM = getDistanceM(position, facility);
    if (distanceM <= (nearest?.distanceM ?? MAX_DISTANCE_M)) nearest = { facility, distanceM };
  }
  return nearest;
}
