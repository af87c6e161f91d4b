import type { Coordinates } from '../../devices/LocationProvider';

export type HarshType = 'hardAccel' | 'hardBrake' | 'sharpTurn';

/** One continuous episode of harsh driving or speeding. */
export interface Manoeuvre {
  type: HarshType | 'speeding';
  /** The onset. The manoeuvre is reported later, when it has ended. */
  timestampMs: number;
  /** The peak: km/h for `speeding`, otherwise g. Always positive. */
  magnitude: number;
  /** At the onset; null when unknown. */
  speedMps: number | null;
  /** At the onset; null without a fix. */
  position: Coordinates | null;
}

export interface Shock {
  /** A dropped phone is a `minorImpact`. */
  type: 'impact' | 'minorImpact';
  /** The onset. */
  timestampMs: number;
  /** The peak in g, gravity removed. */
  magnitude: number;
}
