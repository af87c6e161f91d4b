import type { LocationFix } from '../../devices/LocationProvider';
import type { MotionSample } from '../../devices/MotionSensor';
import { predictSpeedMps } from '../location/GpsReading';
import { LocationTracker } from '../location/LocationTracker';
import { SpeedingDetector } from '../location/SpeedingDetector';
import type { EgoState } from './EgoState';
import { MotionTracker, type MotionListener } from './MotionTracker';
import { validateMotionSample } from './validateMotionSample';

/**
 * Five samples at the slowest rate. After a longer gap the phone may be anywhere, so the estimators start
 * anew.
 */
const MOTION_TIMEOUT_MS = 1000;

export interface EgoSettings {
  impactThresholdG: number;
  speedThresholdKmh: number;
}

/**
 * `onManoeuvre` is called some seconds after an episode has ended. `onShock` is called within about 200 ms of
 * the onset; an `impact` can follow a `minorImpact`.
 */
export interface EgoListener extends MotionListener {
  /**
   * Accepted and smoothed, in time order. The first fixes, and those after an outage, come two fixes late.
   */
  onRouteFix(fix: LocationFix): void;
}

/** Estimates what the driver's own car is doing, from motion samples, location fixes or both. */
export class EgoEstimator {
  private readonly location: LocationTracker;
  private readonly speedingDetector: SpeedingDetector;
  private motion: MotionTracker | null = null;

  constructor(
    private readonly settings: EgoSettings,
    private readonly listener: EgoListener,
  ) {
    this.location = new LocationTracker((fix) => listener.onRouteFix(fix));
    this.speedingDetector = new SpeedingDetector(settings.speedThresholdKmh, (manoeuvre) =>
      listener.onManoeuvre(manoeuvre),
    );
  }

  /** It never decreases, and trails the car by some tens of metres until `finish`. */
  get distanceM(): number {
    return this.location.odometer.distanceM;
  }

  addMotionSample(rawSample: MotionSample): void {
    const sample = validateMotionSample(rawSample);
    if (!sample) return;
    if (this.motion) {
      const intervalMs = sample.timestampMs - this.motion.lastSampleMs;
      if (Math.abs(intervalMs) > MOTION_TIMEOUT_MS) this.finishMotion();
      else if (intervalMs <= 0) return;
    }
    this.motion ??= new MotionTracker(sample, this.settings.impactThresholdG, this.location, this.listener);
    this.motion.addSample(sample);
  }

  addFix(fix: LocationFix, receivedTimestampMs: number): void {
    const reading = this.location.addFix(fix, receivedTimestampMs);
    if (!reading?.speed) return;
    const position = this.location.getPosition(receivedTimestampMs);
    this.speedingDetector.addSpeed(
      reading.timestampMs,
      reading.speed.speedMps,
      position && { lat: position.lat, lon: position.lon },
    );
  }

  getState(timestampMs: number): EgoState {
    const reading = this.location.getReading(timestampMs);
    const motion =
      this.motion && timestampMs - this.motion.lastSampleMs <= MOTION_TIMEOUT_MS ? this.motion : null;
    const navigator = motion?.navigator;
    return {
      speedMps: navigator?.speedMps ?? (reading && predictSpeedMps(reading, timestampMs)),
      hasFix: reading !== null,
      isStationary: navigator?.isStationary ?? reading?.isAtRest ?? false,
      longitudinalAccelMps2: navigator?.longitudinalAccelMps2 ?? null,
      yawRateRadps: navigator?.yawRateRadps ?? reading?.yawRateRadps ?? null,
      upDirection: motion?.up ?? null,
      isMountDisturbed: motion?.isDisturbed ?? false,
    };
  }

  /** The last accepted fix; null unless fixes are fresh. */
  getPosition(timestampMs: number): LocationFix | null {
    return this.location.getPosition(timestampMs);
  }

  /** The peak since the previous call, gravity removed; null if no sample has arrived since. */
  takePeakForceG(): number | null {
    return this.motion?.shockDetector.takePeakForceG() ?? null;
  }

  /** Reports whatever is still open or unconfirmed, and completes `distanceM`. */
  finish(): void {
    this.finishMotion();
    this.speedingDetector.finish();
    this.location.finish();
  }

  private finishMotion(): void {
    const { motion } = this;
    this.motion = null;
    motion?.finish();
  }
}
