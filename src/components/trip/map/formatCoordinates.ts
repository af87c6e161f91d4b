import type { Coordinates } from '../../../devices/LocationProvider';

/** `35.17091, 136.88154`: to about 1 m, in the form that map apps accept as a search. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
