import type { Unsubscribe } from './Subscription';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  /** When the position was measured; a cached first fix is older than the current time. */
  timestampMs: number;
  /** Null when unknown. Android reports an unknown speed as 0. Lags the car by 1 to 2 s. */
  speedMps: number | null;
  /** Clockwise from north; null when unknown. */
  headingDeg: number | null;
  accuracyM: number;
}

export type LocationServiceState = 'on' | 'off' | 'noGpsHardware';

export interface LocationProvider {
  getServiceState(): Promise<LocationServiceState>;
  /** Delivers about one fix a second. Fixes can stop without an error; subscribe again to restart them. */
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
}
