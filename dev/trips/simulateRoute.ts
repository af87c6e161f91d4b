import { addOffset } from '../../src/analysis/location/geodesy';
import { clamp } from '../../src/analysis/statistics';
import { KMH_PER_MPS, RADIANS_PER_DEGREE } from '../../src/analysis/units';
import type { Coordinates } from '../../src/devices/LocationProvider';
import type { RoutePoint } from '../../src/storage/recordSchemas';
import { formatIso } from '../../src/storage/Timeline';
import { createRandom } from '../simulation/createRandom';

const ACCELERATION_MPS2 = 1.3;
const CORNER_SPEED_MPS = 4;
const HARD_BRAKING_MPS2 = 4.4;
const HARD_BRAKING_DURATION_S = 2;

interface RouteOptions {
  seed: number;
  start: Coordinates;
  startEpochMs: number;
  distanceM: number;
  /** Fractions of the distance. */
  hardBrakeFractions: number[];
}

export interface SimulatedPoint extends RoutePoint {
  travelledM: number;
}

/** One point a second of a drive along streets with corners and red lights; a long one takes expressways. */
export function simulateRoute({
  seed,
  start,
  startEpochMs,
  distanceM,
  hardBrakeFractions,
}: RouteOptions): SimulatedPoint[] {
  const random = createRandom(seed);
  const points: SimulatedPoint[] = [];
  const brakeDistancesM = hardBrakeFractions.map((fraction) => fraction * distanceM);
  const destinationDeg = random.drawUniform(50, 110) + (seed % 3 === 0 ? 180 : 0);
  let position = start;
  let headingDeg = destinationDeg - 20;
  let speedMps = 0;
  let travelledM = 0;
  let brakingS = 0;

  function addPoint(): void {
    const headingRad = headingDeg * RADIANS_PER_DEGREE;
    position = addOffset(position, {
      eastM: speedMps * Math.sin(headingRad),
      northM: speedMps * Math.cos(headingRad),
    });
    travelledM += speedMps;
    const t = formatIso(startEpochMs + points.length * 1000);
    points.push({ t, ...position, speedKmh: speedMps * KMH_PER_MPS, accuracyM: 5, travelledM });
  }

  addPoint();
  while (travelledM < distanceM) {
    const legM = clamp(distanceM * random.drawUniform(0.05, 0.19), 150, 25_000);
    const legEndM = Math.min(distanceM, travelledM + legM);
    const cruiseMps = (legM > 4000 ? random.drawUniform(72, 98) : random.drawUniform(32, 54)) / KMH_PER_MPS;
    const bendDegPerM = random.drawUniform() < 0.45 ? random.drawUniform(-55, 55) / legM : 0;
    while (travelledM < legEndM) {
      if (travelledM >= (brakeDistancesM[0] ?? Infinity)) {
        brakeDistancesM.shift();
        brakingS = HARD_BRAKING_DURATION_S;
      }
      const approachMps = Math.sqrt(CORNER_SPEED_MPS ** 2 + ACCELERATION_MPS2 * (legEndM - travelledM));
      const trafficMps = cruiseMps * (1 + 0.05 * Math.sin(points.length / 6));
      const freeMps = Math.min(speedMps + ACCELERATION_MPS2, trafficMps, approachMps);
      speedMps = brakingS-- > 0 ? Math.max(1, speedMps - HARD_BRAKING_MPS2) : freeMps;
      headingDeg += (bendDegPerM + (legM > 4000 ? 0.02 * Math.sin(travelledM / 900) : 0)) * speedMps;
      addPoint();
    }
    if (travelledM >= distanceM || random.drawUniform() < 0.55) {
      const waitS = travelledM >= distanceM ? 4 : random.drawUniform(15, 45);
      for (let index = 0; index < waitS; index++) {
        speedMps = Math.max(0, speedMps - ACCELERATION_MPS2);
        addPoint();
      }
    }
    headingDeg += (headingDeg > destinationDeg ? -1 : 1) * random.drawUniform(70, 100);
  }
  return points;
}
