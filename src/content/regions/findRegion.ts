import { addOffset } from '../../analysis/location/geodesy';
import type { Coordinates } from '../../devices/LocationProvider';
import regions from '../data/regions.json';
import type { Region } from './Region';
import {
  getSquaredDistanceToRing,
  GRID_UNITS_PER_DEGREE,
  type GridPoint,
  isInsideRing,
  type Ring,
} from './ringGeometry';

/** The outlines omit bridges, reclaimed land and small islands, so roads can lie this far outside them. */
const MAX_OFFSHORE_DISTANCE_M = 5000;

interface Candidate {
  region: Region;
  /** Only those near the position. */
  rings: Ring[];
}

function toGridPoint({ lat, lon }: Coordinates): GridPoint {
  return { x: lon * GRID_UNITS_PER_DEGREE, y: lat * GRID_UNITS_PER_DEGREE };
}

function isNearBounds({ x, y }: GridPoint, { bounds }: Ring, margin: GridPoint): boolean {
  return (
    x >= (bounds[0] as number) - margin.x &&
    y >= (bounds[1] as number) - margin.y &&
    x <= (bounds[2] as number) + margin.x &&
    y <= (bounds[3] as number) + margin.y
  );
}

/** A hole is a ring too, so a point in one is inside an even number of rings. */
function containsPoint({ rings }: Candidate, point: GridPoint): boolean {
  return rings.filter(({ vertices }) => isInsideRing(point, vertices)).length % 2 === 1;
}

function findNearestRegion(candidates: Candidate[], point: GridPoint, margin: GridPoint): Region | null {
  let nearest: Region | null = null;
  let minSquaredDistance = margin.y ** 2;
  for (const { region, rings } of candidates) {
    for (const { vertices } of rings) {
      const squaredDistance = getSquaredDistanceToRing(point, vertices, margin.y / margin.x);
      if (squaredDistance <= minSquaredDistance) {
        nearest = region;
        minSquaredDistance = squaredDistance;
      }
    }
  }
  return nearest;
}

/** The prefecture that contains `position`, or else the nearest one within 5 km. */
export function findRegion(position: Coordinates): Region | null {
  const point = toGridPoint(position);
  const corner = toGridPoint(
    addOffset(position, { eastM: MAX_OFFSHORE_DISTANCE_M, northM: MAX_OFFSHORE_DISTANCE_M }),
  );
  const margin = { x: corner.x - point.x, y: corner.y - point.y };
  const candidates: Candidate[] = [];
  for (const { code, name, rings } of regions) {
    const nearbyRings = rings.filter((ring) => isNearBounds(point, ring, margin));
    const candidate = { region: { code, name }, rings: nearbyRings };
    if (containsPoint(candidate, point)) return candidate.region;
    candidates.push(candidate);
  }
  return findNearestRegion(candidates, point, margin);
}
