import type { Coordinates } from '../../devices/LocationProvider';
import type { Manoeuvre } from '../motion/EgoEvents';
import { KMH_PER_MPS } from '../units';
import { FIX_TIMEOUT_MS } from './GpsReading';

const MARGIN_KMH = 5;
const MIN_DURATION_MS = 5000;
/** Absorbs the rounding of a speed that was converted to m/s and back. */
const ROUNDING_KMH = 0.01;

/** Reports one manoeuvre for each episode of driving 5 km/h or more over the driver's threshold for 5 s. */
export class SpeedingDetector {
  private episode: Manoeuvre | null = null;
  private isConfirmed = false;
  private lastTimestampMs = -Infinity;

  constructor(
    private readonly thresholdKmh: number,
    private readonly onManoeuvre: (manoeuvre: Manoeuvre) => void,
  ) {}

  addSpeed(timestampMs: number, speedMps: number, position: Coordinates | null): void {
    const speedKmh = speedMps * KMH_PER_MPS;
    // A confirmed episode lasts, through tunnels too, until the speed is back at the threshold itself.
    const isSpeeding = this.isConfirmed
      ? speedKmh > this.thresholdKmh + ROUNDING_KMH
      : speedKmh >= this.thresholdKmh + MARGIN_KMH - ROUNDING_KMH;
    // In a gap in the fixes the car may have slowed, so the time before it does not count towards 5 s.
    const isInterrupted = !this.isConfirmed && timestampMs - this.lastTimestampMs > FIX_TIMEOUT_MS;
    this.lastTimestampMs = timestampMs;
    if (!isSpeeding || isInterrupted) this.finish();
    if (!isSpeeding) return;

    this.episode ??= { type: 'speeding', timestampMs, magnitude: speedKmh, speedMps, position };
    this.episode.magnitude = Math.max(this.episode.magnitude, speedKmh);
    this.isConfirmed = timestampMs - this.episode.timestampMs >= MIN_DURATION_MS;
  }

  finish(): void {
    const manoeuvre = this.isConfirmed ? this.episode : null;
    this.episode = null;
    this.isConfirmed = false;
    if (manoeuvre) this.onManoeuvre(manoeuvre);
  }
}
