import type { Vector3 } from '../../devices/MotionSensor';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

/** `base + factor * vector`. */
export function addScaled(base: Vector3, vector: Vector3, factor: number): Vector3 {
  return { x: base.x + factor * vector.x, y: base.y + factor * vector.y, z: base.z + factor * vector.z };
}

export function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: factor * x, y: factor * y, z: factor * z };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return addScaled(first, second, -1);
}

/** `from` at a weight of 0 and `to` at 1. */
export function interpolateVectors(from: Vector3, to: Vector3, weight: number): Vector3 {
  return addScaled(from, subtractVectors(to, from), weight);
}

/** The zero vector stays zero. */
export function normalizeVector(vector: Vector3): Vector3 {
  const length = getLength(vector);
  return length > 0 ? scaleVector(vector, 1 / length) : ZERO_VECTOR;
}

/** The part of `vector` that is perpendicular to the unit vector `up`. */
export function getHorizontalPart(vector: Vector3, up: Vector3): Vector3 {
  return addScaled(vector, up, -getDotProduct(vector, up));
}

export function getAngleRad(first: Vector3, second: Vector3): number {
  return Math.atan2(getLength(getCrossProduct(first, second)), getDotProduct(first, second));
}
