import type { LocationFix } from '../../devices/LocationProvider';
import { KMH_PER_MPS, RADIANS_PER_DEGREE } from '../units';
import { wrapDegrees } from './geodesy';
import type { GpsSpeed } from './GpsSpeedResolver';

/** Two missed fixes at 1 Hz. */
export const FIX_TIMEOUT_MS = 3000;
/** Rest begins under 1 km/h, and ends above the speed that a receiver's noise reaches at rest. */
const MAX_REST_SPEED_MPS = 1 / KMH_PER_MPS;
export const MIN_MOVING_SPEED_MPS = 0.5;
/** A receiver's heading is noise below this speed. */
export const MIN_HEADING_SPEED_MPS = 2;
/** Tyres grip up to about 1 g; a heading change that would need more is a glitch. */
const MAX_LATERAL_ACCEL_MPS2 = 10;
/** Less is coasting or a receiver's noise; more is a faulty speed, since tyres cannot give it. */
const BRAKING_RANGE_MPS2 = { min: 1, max: 10 };
/** Over a shorter interval, a change of speed is mostly noise. */
const MIN_BRAKING_INTERVAL_MS = 500;
/** A phone's receiver reports the speed of at least this long ago. */
const MIN_SPEED_LAG_MS = 1000;

/** What one valid fix says of the car's motion. */
export interface GpsReading {
  timestampMs: number;
  speed: GpsSpeed | null;
  /** What the positions alone show, which is slow and rough; null until there are enough of them. */
  positionSpeedMps: number | null;
  isAtRest: boolean;
  headingDeg: number | null;
  /** Left is positive. Null without two consecutive headings. */
  yawRateRadps: number | null;
  /** Since the previous reading; 0 unless the receiver shows clear braking. */
  decelerationMps2: number;
}

export function createGpsReading(
  fix: LocationFix,
  speed: GpsSpeed | null,
  positionSpeedMps: number | null,
  previous: GpsReading | null,
): GpsReading {
  const { timestampMs } = fix;
  const isAtRest =
    speed !== null && speed.speedMps < (previous?.isAtRest ? MIN_MOVING_SPEED_MPS : MAX_REST_SPEED_MPS);
  const headingDeg = speed && speed.speedMps >= MIN_HEADING_SPEED_MPS ? fix.headingDeg : null;
  const reading = {
    timestampMs,
    speed,
    positionSpeedMps,
    isAtRest,
    headingDeg,
    yawRateRadps: null,
    decelerationMps2: 0,
  };
  if (!previous) return reading;
  return {
    ...reading,
    yawRateRadps: getYawRateRadps(previous, reading),
    decelerationMps2: getDecelerationMps2(previous, reading),
  };
}

/**
 * The speed at `timestampMs`, for when no motion sensor gives it. Braking is carried forward over the lag:
 * the stale speed would make the gap look too short at the end of every ordinary stop.
 */
export function predictSpeedMps(reading: GpsReading, timestampMs: number): number | null {
  if (!reading.speed) return null;
  const ageS = (timestampMs - reading.timestampMs + MIN_SPEED_LAG_MS) / 1000;
  return Math.max(0, reading.speed.speedMps - reading.decelerationMps2 * ageS);
}

function getDecelerationMps2(previous: GpsReading, { timestampMs, speed }: GpsReading): number {
  const elapsedMs = timestampMs - previous.timestampMs;
  if (previous.speed?.source !== 'receiver' || speed?.source !== 'receiver') return 0;
  if (elapsedMs < MIN_BRAKING_INTERVAL_MS || elapsedMs > FIX_TIMEOUT_MS) return 0;
  const decelerationMps2 = ((previous.speed.speedMps - speed.speedMps) * 1000) / elapsedMs;
  const { min, max } = BRAKING_RANGE_MPS2;
  return decelerationMps2 >= min && decelerationMps2 <= max ? decelerationMps2 : 0;
}

function getYawRateRadps(
  previous: GpsReading,
  { timestampMs, speed, headingDeg }: GpsReading,
): number | null {
  const elapsedMs = timestampMs - previous.timestampMs;
  if (!speed || headingDeg === null || previous.headingDeg === null || elapsedMs > FIX_TIMEOUT_MS)
    return null;
  const yawRateRadps =
    (wrapDegrees(previous.headingDeg - headingDeg) * RADIANS_PER_DEGREE * 1000) / elapsedMs;
  return Math.abs(yawRateRadps) * speed.speedMps <= MAX_LATERAL_ACCEL_MPS2 ? yawRateRadps : null;
}
