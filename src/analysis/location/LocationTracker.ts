import type { LocationFix } from '../../devices/LocationProvider';
import { KMH_PER_MPS, RADIANS_PER_DEGREE } from '../units';
import { FixValidator } from './FixValidator';
import { FixWindow } from './FixWindow';
import { getDistanceM, wrapDegrees } from './geodesy';
import { GpsSpeedResolver, type GpsSpeed } from './GpsSpeedResolver';
import { Odometer } from './Odometer';
import { RouteTracker } from './RouteTracker';

/** Two missed fixes at 1 Hz. */
const FIX_TIMEOUT_MS = 3000;
/** A receiver's heading is noise below this speed. */
const MIN_HEADING_SPEED_MPS = 2;
/** Tyres grip up to about 1 g; a heading change that would need more is a glitch. */
const MAX_LATERAL_ACCEL_MPS2 = 10;
/** Rest begins under 1 km/h, and ends above the speed that a receiver's noise reaches at rest. */
const MAX_REST_SPEED_MPS = 1 / KMH_PER_MPS;
const MIN_MOVING_SPEED_MPS = 0.5;
/** Drift beyond this is the receiver correcting itself, or a creeping queue. */
const MAX_HELD_DRIFT_M = 50;

/** What one valid fix says of the car's motion. */
export interface GpsReading {
  timestampMs: number;
  speed: GpsSpeed | null;
  isAtRest: boolean;
  /** Left is positive. Null without two consecutive headings. */
  yawRateRadps: number | null;
}

/** Cleans the fixes into a route, a distance and a speed. It needs no motion sensor. */
export class LocationTracker {
  private readonly validator = new FixValidator();
  private readonly fixWindow = new FixWindow();
  private readonly speedResolver = new GpsSpeedResolver(this.fixWindow);
  private readonly routeTracker = new RouteTracker();
  private readonly odometer = new Odometer();
  private previousFix: LocationFix | null = null;
  private lastRouteFix: LocationFix | null = null;
  private reading: GpsReading | null = null;
  private receivedTimestampMs = -Infinity;

  constructor(private readonly onRouteFix: (fix: LocationFix) => void) {}

  get distanceM(): number {
    return this.odometer.distanceM;
  }

  /** Returns null if the fix was dropped. */
  addFix(rawFix: LocationFix, receivedTimestampMs: number): GpsReading | null {
    const fix = this.validator.validateFix(rawFix, receivedTimestampMs);
    if (!fix) return null;
    const { routeTracker, odometer, fixWindow } = this;
    const { relocationCount } = routeTracker;
    fixWindow.addFix(fix);
    const confirmedFixes = routeTracker.addFix(fix, fixWindow.scatterM);
    if (routeTracker.relocationCount > relocationCount) odometer.leg.isChordValid = false;

    const speed = this.speedResolver.resolveSpeed(fix, routeTracker.speedMps);
    if (routeTracker.lastFix?.timestampMs === fix.timestampMs)
      routeTracker.lastFix.speedMps = speed?.speedMps ?? null;
    odometer.addSpeed(fix.timestampMs, speed);
    this.addRouteFixes(confirmedFixes);

    const restLimitMps = this.reading?.isAtRest ? MIN_MOVING_SPEED_MPS : MAX_REST_SPEED_MPS;
    const isAtRest = speed !== null && speed.speedMps < restLimitMps;
    this.reading = {
      timestampMs: fix.timestampMs,
      speed,
      isAtRest,
      yawRateRadps: getYawRateRadps(this.previousFix, fix, speed),
    };
    this.previousFix = fix;
    this.receivedTimestampMs = receivedTimestampMs;
    return this.reading;
  }

  /** Lets the distance follow the bends of a tunnel. */
  addInertialStep(durationS: number, speedMps: number, yawRateRadps: number): void {
    this.odometer.leg.addInertialStep(durationS, speedMps, yawRateRadps);
  }

  /** Null unless fixes are fresh. */
  getReading(timestampMs: number): GpsReading | null {
    return timestampMs - this.receivedTimestampMs <= FIX_TIMEOUT_MS ? this.reading : null;
  }

  /** The last accepted fix, which is some seconds old while jumps are being rejected; null unless fixes are fresh. */
  getPosition(timestampMs: number): LocationFix | null {
    return this.getReading(timestampMs) && this.routeTracker.lastFix;
  }

  finish(): void {
    const unconfirmedFixes = this.routeTracker.takeUnconfirmedFixes();
    this.addRouteFixes(unconfirmedFixes);
    this.odometer.finish();
  }

  private addRouteFixes(fixes: LocationFix[]): void {
    for (const fix of fixes) {
      if (!this.lastRouteFix || fix === fixes.at(-1)) this.odometer.addPosition(fix, this.fixWindow.scatterM);
      this.lastRouteFix = holdPositionAtRest(fix, this.lastRouteFix ?? fix);
      this.onRouteFix(this.lastRouteFix);
    }
  }
}

/** Keeps the route from drawing the drift. */
function holdPositionAtRest(fix: LocationFix, previousFix: LocationFix): LocationFix {
  const isAtRest =
    Math.max(fix.speedMps ?? Infinity, previousFix.speedMps ?? Infinity) < MIN_MOVING_SPEED_MPS;
  const isHeld = isAtRest && getDistanceM(previousFix, fix) < MAX_HELD_DRIFT_M;
  return isHeld ? { ...fix, lat: previousFix.lat, lon: previousFix.lon } : fix;
}

function getYawRateRadps(
  previousFix: LocationFix | null,
  fix: LocationFix,
  speed: GpsSpeed | null,
): number | null {
  if (!previousFix || previousFix.headingDeg === null || fix.headingDeg === null) return null;
  const elapsedMs = fix.timestampMs - previousFix.timestampMs;
  if (!speed || speed.speedMps < MIN_HEADING_SPEED_MPS || elapsedMs > FIX_TIMEOUT_MS) return null;
  const yawRateRadps =
    (wrapDegrees(previousFix.headingDeg - fix.headingDeg) * RADIANS_PER_DEGREE * 1000) / elapsedMs;
  return Math.abs(yawRateRadps) * speed.speedMps <= MAX_LATERAL_ACCEL_MPS2 ? yawRateRadps : null;
}
