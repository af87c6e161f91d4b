import type { LocationFix } from '../../devices/LocationProvider';

const MAX_ACCURACY_M = 50;
/** A live fix arrives within a second or so; an older one comes from the system's cache. */
const MAX_AGE_MS = 3000;
/** Live fixes on a shifted clock all appear equally old, to within the jitter of their delivery. */
const MAX_AGE_JITTER_MS = 400;
/** 300 km/h: beyond any road car in Japan. */
const MAX_SPEED_MPS = 83;

/**
 * Rejects the fixes that are unusable on their face, and puts the others in strictly increasing time order.
 */
export class FixValidator {
  private lastTimestampMs = -Infinity;
  private previous = { ageMs: 0, receivedTimestampMs: -Infinity };

  /** Returns the fix with each impossible value set to null, or null if it must be dropped. */
  validateFix(fix: LocationFix, receivedTimestampMs: number): LocationFix | null {
    const timestampMs = this.resolveTimestampMs(fix.timestampMs, receivedTimestampMs);
    if (timestampMs === null || timestampMs <= this.lastTimestampMs || !hasUsablePosition(fix)) return null;
    this.lastTimestampMs = timestampMs;
    const speedMps = keepInRange(fix.speedMps, MAX_SPEED_MPS);
    return { ...fix, timestampMs, speedMps, headingDeg: keepInRange(fix.headingDeg, 360) };
  }

  private resolveTimestampMs(timestampMs: number, receivedTimestampMs: number): number | null {
    const ageMs = receivedTimestampMs - timestampMs;
    if (!Number.isFinite(ageMs)) return null;
    const isClockShifted =
      Math.abs(ageMs - this.previous.ageMs) <= MAX_AGE_JITTER_MS &&
      receivedTimestampMs - this.previous.receivedTimestampMs > MAX_AGE_JITTER_MS;
    this.previous = { ageMs, receivedTimestampMs };
    if (Math.abs(ageMs) <= MAX_AGE_MS) return Math.min(timestampMs, receivedTimestampMs);
    return isClockShifted ? receivedTimestampMs : null;
  }
}

function hasUsablePosition({ lat, lon, accuracyM }: LocationFix): boolean {
  const isUnset = lat === 0 && lon === 0;
  return (
    !isUnset && Math.abs(lat) < 90 && Math.abs(lon) <= 180 && keepInRange(accuracyM, MAX_ACCURACY_M) !== null
  );
}

function keepInRange(value: number | null, max: number): number | null {
  return value !== null && value >= 0 && value <= max ? value : null;
}
