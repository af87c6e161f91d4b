import type { LocationFix } from '../../devices/LocationProvider';
import type { MotionSample } from '../../devices/MotionSensor';
import { getDistanceM } from '../location/geodesy';
import { GRAVITY_MPS2 } from '../units';
import type { Manoeuvre, Shock } from './EgoEvents';
import type { EgoState } from './EgoState';

const FIX_TIMEOUT_MS = 3000;

export interface EgoSettings {
  impactThresholdG: number;
  speedThresholdKmh: number;
}

export interface EgoListener {
  onRouteFix(fix: LocationFix): void;
  onManoeuvre(manoeuvre: Manoeuvre): void;
  onShock(shock: Shock): void;
}

export class EgoEstimator {
  distanceM = 0;
  private lastFix: LocationFix | null = null;
  private lastShockMs = -Infinity;
  private peakForceG: number | null = null;

  constructor(
    private readonly settings: EgoSettings,
    private readonly listener: EgoListener,
  ) {}

  addMotionSample({ timestampMs, accelMps2: { x, y, z } }: MotionSample): void {
    const forceG = Math.sqrt(Math.abs((x * x + y * y + z * z) / GRAVITY_MPS2 ** 2 - 1));
    this.peakForceG = Math.max(this.peakForceG ?? 0, forceG);
    if (forceG < this.settings.impactThresholdG || timestampMs - this.lastShockMs < FIX_TIMEOUT_MS) return;
    this.lastShockMs = timestampMs;
    this.listener.onShock({ type: 'impact', timestampMs, magnitude: forceG });
  }

  addFix(fix: LocationFix, receivedTimestampMs: number): void {
    if (receivedTimestampMs - fix.timestampMs > FIX_TIMEOUT_MS) return;
    if (this.lastFix) this.distanceM += getDistanceM(this.lastFix, fix);
    this.lastFix = fix;
    this.listener.onRouteFix(fix);
  }

  getState(timestampMs: number): EgoState {
    const fix = this.getPosition(timestampMs);
    return {
      speedMps: fix?.speedMps ?? null,
      hasFix: fix !== null,
      isStationary: fix?.speedMps === 0,
      longitudinalAccelMps2: null,
      yawRateRadps: null,
      upDirection: null,
      isMountDisturbed: false,
    };
  }

  getPosition(timestampMs: number): LocationFix | null {
    return this.lastFix && timestampMs - this.lastFix.timestampMs <= FIX_TIMEOUT_MS ? this.lastFix : null;
  }

  takePeakForceG(): number | null {
    const { peakForceG } = this;
    this.peakForceG = null;
    return peakForceG;
  }

  finish(): void {
    this.lastFix = null;
  }
}
