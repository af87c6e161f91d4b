import type { ThermalState } from '../devices/SystemStatus';

/** A phone cools over minutes. Restarting the camera as soon as the state drops would reheat it at once. */
const COOLDOWN_MS = 60_000;

/** Turns the system's thermal state, which can flap, into steady decisions. */
export class HeatPolicy {
  /** Fewer frames should be analysed. */
  isWarm = false;
  /** The camera should be off. */
  isHot = false;
  private lastWarmMs = -Infinity;
  private lastHotMs = -Infinity;

  update(thermalState: ThermalState, timestampMs: number): void {
    if (thermalState !== 'nominal') this.lastWarmMs = timestampMs;
    if (thermalState === 'serious' || thermalState === 'critical') this.lastHotMs = timestampMs;
    this.isWarm = timestampMs - this.lastWarmMs < COOLDOWN_MS;
    this.isHot = timestampMs - this.lastHotMs < COOLDOWN_MS;
  }
}
