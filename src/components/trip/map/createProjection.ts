import { getOffset } from '../../../analysis/location/geodesy';
import type { Coordinates } from '../../../devices/LocationProvider';
import type { Insets, Point, Size } from '../geometry';

/** Framing less than a city block would magnify the GPS noise of a parked car. */
const MIN_SPAN_M = 120;

export interface Projection {
  metresPerDp: number;
  project(position: Coordinates): Point;
}

/** An equirectangular projection, north up, that centres `positions` (at least one) inside `padding`. */
export function createProjection(positions: Coordinates[], size: Size, padding: Insets): Projection {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of positions) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const oneDegree = getOffset(
    { lat: centre.lat - 0.5, lon: centre.lon - 0.5 },
    { lat: centre.lat + 0.5, lon: centre.lon + 0.5 },
  );
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const metresPerDp = Math.max(
    ((east - west) * oneDegree.eastM) / width,
    ((north - south) * oneDegree.northM) / height,
    MIN_SPAN_M / Math.max(width, height),
  );
  return {
    metresPerDp,
    project: ({ lat, lon }) => ({
      x: padding.left + width / 2 + ((lon - centre.lon) * oneDegree.eastM) / metresPerDp,
      y: padding.top + height / 2 - ((lat - centre.lat) * oneDegree.northM) / metresPerDp,
    }),
  };
}
