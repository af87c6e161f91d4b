import type { LocationFix } from '../../devices/LocationProvider';
import { clamp } from '../statistics';
import type { FixWindow } from './FixWindow';
import { getDistanceM } from './geodesy';

/** Positions drift at up to this speed at rest. It is under the 5 km/h of the lock. */
export const MAX_DRIFT_SPEED_MPS = 1.2;
/** Clearly beyond drift, so that the positions may overrule a reported speed of 0. */
const CLEAR_MOTION_SPEED_MPS = 3;
/** Tyres cannot brake harder than about 1 g, and a receiver's smoothing shows half of that at most. */
const MAX_REPORTED_DECELERATION_MPS2 = 5;
/** A moving car's positions advance at more than this fraction of its speed, even through a U-turn. */
const MIN_ADVANCE_FRACTION = 0.5;
/** A car that is stopping covers clearly less than this fraction of its mean speed in its last step. */
const MIN_STEADY_FRACTION = 0.9;
/** With more scatter than this, a single step says nothing of the speed. */
const MAX_STEP_SCATTER_M = 3;
/**
 * A speed is stuck once the positions are this far short of it: a fixed part and a multiple of the scatter.
 */
const STUCK_SHORTFALL_M = 8;
const STUCK_SHORTFALL_PER_SCATTER = 6;
/**
 * Hysteresis: the shortfall is kept up to this multiple of its limit, so that one noisy fix does not clear
 * it.
 */
const MAX_SHORTFALL_RATIO = 1.5;

export interface GpsSpeed {
  speedMps: number;
  /** The receiver's Doppler speed is about ten times more accurate than one derived from positions. */
  source: 'receiver' | 'positions';
}

/** Chooses between the speed that the receiver reports and the speed that its positions show. */
export class GpsSpeedResolver {
  private previousFix: LocationFix | null = null;
  private previousSpeedMps = 0;
  private isZeroFalse = false;
  private shortfallM = 0;
  /** A position that has never changed is a placeholder, and no evidence against a speed. */
  private hasPositionChanged = false;

  constructor(private readonly fixWindow: FixWindow) {}

  /** @param filteredSpeedMps The position filter's speed; null while the fixes do not form a track. */
  resolveSpeed(fix: LocationFix, filteredSpeedMps: number | null): GpsSpeed | null {
    const previousFix = this.previousFix ?? fix;
    const elapsedS = (fix.timestampMs - previousFix.timestampMs) / 1000;
    const meanSpeedMps = this.fixWindow.getMeanSpeedMps();
    this.hasPositionChanged ||= getDistanceM(previousFix, fix) > 0;
    this.previousFix = fix;

    this.isZeroFalse = fix.speedMps === 0 && this.isMotionContinuing(meanSpeedMps ?? 0, elapsedS);
    // After a start the mean is slow to rise, and the filter already shows the motion.
    const isFilterClear =
      meanSpeedMps !== null && filteredSpeedMps !== null && filteredSpeedMps > CLEAR_MOTION_SPEED_MPS;
    const advanceMps = isFilterClear ? Math.max(meanSpeedMps, filteredSpeedMps) : meanSpeedMps;
    const isStuck = this.updateShortfall(fix.speedMps ?? 0, advanceMps, elapsedS);
    const speed =
      fix.speedMps === null || this.isZeroFalse || isStuck
        ? derivePositionSpeed(meanSpeedMps, filteredSpeedMps)
        : ({ speedMps: fix.speedMps, source: 'receiver' } as const);
    this.previousSpeedMps = speed?.speedMps ?? this.previousSpeedMps;
    return speed;
  }

  /** At a real stop the mean speed stays high for some seconds, so it alone does not refute a reported 0. */
  private isMotionContinuing(meanSpeedMps: number, elapsedS: number): boolean {
    if (meanSpeedMps < CLEAR_MOTION_SPEED_MPS) return false;
    if (this.isZeroFalse && this.fixWindow.scatterM > MAX_STEP_SCATTER_M) return true;
    const stepSpeedMps = this.fixWindow.getStepSpeedMps() ?? 0;
    const isAbruptDrop = this.previousSpeedMps > MAX_REPORTED_DECELERATION_MPS2 * elapsedS;
    return isAbruptDrop || this.isZeroFalse
      ? stepSpeedMps > MIN_ADVANCE_FRACTION * this.previousSpeedMps
      : stepSpeedMps > MIN_STEADY_FRACTION * meanSpeedMps;
  }

  /** Returns true while `reportedMps` is stuck above what the positions show. */
  private updateShortfall(reportedMps: number, advanceMps: number | null, elapsedS: number): boolean {
    const limitM = STUCK_SHORTFALL_M + STUCK_SHORTFALL_PER_SCATTER * this.fixWindow.scatterM;
    if (reportedMps === 0 || advanceMps === null || !this.hasPositionChanged) {
      this.shortfallM = 0;
    } else {
      const changeM = (MIN_ADVANCE_FRACTION * reportedMps - advanceMps) * elapsedS;
      this.shortfallM = clamp(this.shortfallM + changeM, 0, MAX_SHORTFALL_RATIO * limitM);
    }
    return this.shortfallM > limitM;
  }
}

function derivePositionSpeed(meanSpeedMps: number | null, filteredSpeedMps: number | null): GpsSpeed | null {
  if (meanSpeedMps === null || filteredSpeedMps === null) return null;
  if (meanSpeedMps < MAX_DRIFT_SPEED_MPS) {
    // The slow mean says rest and the quick filter says motion: either a start or a reflection.
    return filteredSpeedMps < CLEAR_MOTION_SPEED_MPS ? { speedMps: 0, source: 'positions' } : null;
  }
  // The filter lags less than the mean, but at low speed it is mostly noise.
  return {
    speedMps: meanSpeedMps < CLEAR_MOTION_SPEED_MPS ? meanSpeedMps : filteredSpeedMps,
    source: 'positions',
  };
}
