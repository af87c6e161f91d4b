import type { LocationFix } from '../../devices/LocationProvider';
import { FixValidator } from './FixValidator';
import { FixWindow } from './FixWindow';
import { createGpsReading, FIX_TIMEOUT_MS, type GpsReading } from './GpsReading';
import { GpsSpeedResolver } from './GpsSpeedResolver';
import { Odometer } from './Odometer';
import { RouteBuilder } from './RouteBuilder';
import { FixTrack } from './FixTrack';

/** Cleans the fixes into a route, a distance and a speed. It needs no motion sensor. */
export class LocationTracker {
  readonly odometer = new Odometer();

  private readonly validator = new FixValidator();
  private readonly fixWindow = new FixWindow();
  private readonly speedResolver = new GpsSpeedResolver(this.fixWindow);
  private readonly track = new FixTrack();
  private readonly routeBuilder: RouteBuilder;
  private reading: GpsReading | null = null;
  private smoothedFix: LocationFix | null = null;
  private receivedTimestampMs = -Infinity;

  constructor(onRouteFix: (fix: LocationFix) => void) {
    this.routeBuilder = new RouteBuilder(onRouteFix);
  }

  /** Returns null if the fix was dropped. A jump is not dropped: its speed is still good. */
  addFix(rawFix: LocationFix, receivedTimestampMs: number): GpsReading | null {
    const fix = this.validator.validateFix(rawFix, receivedTimestampMs);
    if (!fix) return null;
    this.fixWindow.addFix(fix);
    const update = this.track.addFix(fix, this.fixWindow.scatterM);
    const speed = this.speedResolver.resolveSpeed(fix, this.track.speedMps);
    this.reading = createGpsReading(fix, speed, this.fixWindow.getMeanSpeedMps(), this.reading);
    this.receivedTimestampMs = receivedTimestampMs;
    this.odometer.addSpeed(fix.timestampMs, speed);

    if (update) {
      if (update.outcome !== 'continued') this.routeBuilder.discardPendingFixes();
      if (update.outcome === 'relocated') this.odometer.addRelocation();
      this.smoothedFix = { ...fix, ...update.position, speedMps: speed?.speedMps ?? null };
      this.routeBuilder.addPendingFix(this.smoothedFix);
      if (this.track.isConfirmed) this.confirmPendingFixes();
    }
    return this.reading;
  }

  /** Null unless fixes are fresh. */
  getReading(timestampMs: number): GpsReading | null {
    return timestampMs - this.receivedTimestampMs <= FIX_TIMEOUT_MS ? this.reading : null;
  }

  /**
   * The last accepted fix, which is some seconds old while jumps are being rejected; null unless fixes are
   * fresh.
   */
  getPosition(timestampMs: number): LocationFix | null {
    return this.getReading(timestampMs) && this.smoothedFix;
  }

  finish(): void {
    this.confirmPendingFixes();
    this.odometer.finish();
  }

  private confirmPendingFixes(): void {
    const { scatterM } = this.fixWindow;
    this.odometer.addPositions(this.routeBuilder.confirmPendingFixes(scatterM), scatterM);
  }
}
