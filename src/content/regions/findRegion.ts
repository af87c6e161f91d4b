import { RADIANS_PER_DEGREE } from '../../analysis/units';
import type { Coordinates } from '../../devices/LocationProvider';
import regions from '../data/regions.json';
import { METRES_PER_DEGREE_LATITUDE } from '../metresPerDegree';
import { decodePolyline, GRID_UNITS_PER_DEGREE, type Ring } from './outline';
import type { Region } from './Region';
import { getSquaredDistanceToRing, type GridPoint, isInsideRing } from './ringGeometry';

/** The outlines omit bridges, reclaimed land and small islands, so roads can lie this far outside them. */
const MAX_OFFSHORE_DISTANCE_M = 5000;
const MAX_OFFSHORE_GRID_UNITS =
  (MAX_OFFSHORE_DISTANCE_M / METRES_PER_DEGREE_LATITUDE) * GRID_UNITS_PER_DEGREE;

interface Candidate {
  region: Region;
  /** The decoded rings near the position. */
  rings: number[][];
}

function isNearBounds({ x, y }: GridPoint, { bounds }: Ring, margin: number): boolean {
  return (
    x >= (bounds[0] as number) - margin &&
    y >= (bounds[1] as number) - margin &&
    x <= (bounds[2] as number) + margin &&
    y <= (bounds[3] as number) + margin
  );
}

/** A hole is a ring too, so a point in one is inside an even number of rings. */
function containsPoint({ rings }: Candidate, point: GridPoint): boolean {
  return rings.filter((vertices) => isInsideRing(point, vertices)).length % 2 === 1;
}

function findNearestRegion(candidates: Candidate[], point: GridPoint, xScale: number): Region | null {
  let nearest: Region | null = null;
  let minSquaredDistance = MAX_OFFSHORE_GRID_UNITS ** 2;
  for (const { region, rings } of candidates) {
    for (const vertices of rings) {
      const squaredDistance = getSquaredDistanceToRing(point, vertices, xScale);
      if (squaredDistance <= minSquaredDistance) {
        nearest = region;
        minSquaredDistance = squaredDistance;
      }
    }
  }
  return nearest;
}

/**
 * The prefecture that contains `position`, or else the nearest one within 5 km. Only the rings around the
 * position are decoded, so there is nothing to prepare at launch and nothing to keep in memory.
 */
export function findRegion(position: Coordinates): Region | null {
  const point = { x: position.lon * GRID_UNITS_PER_DEGREE, y: position.lat * GRID_UNITS_PER_DEGREE };
  const xScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const margin = MAX_OFFSHORE_GRID_UNITS / xScale;
  const candidates: Candidate[] = [];
  for (const { code, name, rings } of regions) {
    const nearbyRings = rings.filter((ring) => isNearBounds(point, ring, margin));
    const candidate = {
      region: { code, name },
      rings: nearbyRings.map((ring) => decodePolyline(ring.polyline)),
    };
    if (containsPoint(candidate, point)) return candidate.region;
    candidates.push(candidate);
  }
  return findNearestRegion(candidates, point, xScale);
}
