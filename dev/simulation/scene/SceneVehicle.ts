import type { VehicleClass } from '../../../src/devices/Detection';

export interface VehicleSize {
  vehicleClass: VehicleClass;
  widthM: number;
  heightM: number;
  lengthM: number;
}

export const VEHICLE_SIZES = {
  car: { vehicleClass: 'car', widthM: 1.75, heightM: 1.5, lengthM: 4.4 },
  kei: { vehicleClass: 'car', widthM: 1.48, heightM: 1.65, lengthM: 3.4 },
  truck: { vehicleClass: 'truck', widthM: 2.45, heightM: 3.3, lengthM: 9 },
  motorcycle: { vehicleClass: 'motorcycle', widthM: 0.8, heightM: 1.5, lengthM: 2.1 },
} satisfies Record<string, VehicleSize>;

/** A vehicle placed by the centre of its rear face, relative to the camera. Forward and left are positive. */
export interface SceneVehicle {
  distanceM: number;
  leftM: number;
  /** Relative to our own heading; 0 by default. */
  headingRad?: number;
  size: VehicleSize;
  /** The detector's mean score; that of a clear car by day by default. */
  confidence?: number;
}
