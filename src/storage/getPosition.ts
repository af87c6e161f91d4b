import type { Coordinates } from '../devices/LocationProvider';

/** Null for an event or clip that was recorded without a fix. */
export function getPosition({ lat, lon }: { lat: number | null; lon: number | null }): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}
