import { type SceneVehicle, VEHICLE_SIZES } from '../../../../dev/simulation/scene/SceneVehicle';

export function placeCar(distanceM: number, overrides: Partial<SceneVehicle> = {}): SceneVehicle {
  return { distanceM, leftM: 0, size: VEHICLE_SIZES.car, ...overrides };
}

/** A car `arcM` along our own left-hand bend, `laneLeftM` to the left of our lane's centre. */
export function placeCarInBend(arcM: number, laneLeftM: number, radiusM: number): SceneVehicle {
  const headingRad = arcM / radiusM;
  const laneRadiusM = radiusM - laneLeftM;
  return placeCar(laneRadiusM * Math.sin(headingRad), {
    leftM: radiusM - laneRadiusM * Math.cos(headingRad),
    headingRad,
  });
}

/** An endless row of cars, `spacingM` apart, that has moved `passedM` towards us. */
export function placeRow(passedM: number, spacingM: number, leftM: number): SceneVehicle[] {
  return Array.from({ length: Math.ceil(80 / spacingM) }, (_, index) =>
    placeCar((index + 1) * spacingM - (passedM % spacingM), { leftM }),
  );
}

/** The distance covered from rest after accelerating from `startS` on. */
export function getPullAwayM(timeS: number, startS: number, accelMps2: number): number {
  return (accelMps2 * Math.max(0, timeS - startS) ** 2) / 2;
}
