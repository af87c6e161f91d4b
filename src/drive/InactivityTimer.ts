import type { EgoState } from '../analysis/motion/EgoState';

const INACTIVITY_TIMEOUT_MS = 30 * 60_000;
/** GPS speed wanders by less than this while parked. */
const MIN_MOVING_SPEED_MPS = 1;

/** Notices a drive that the driver forgot to stop: 30 minutes at rest, or in the background. */
export class InactivityTimer {
  /** The last movement or clip trigger, which is where a forgotten trip ends. */
  lastActivityMs: number;
  private lastForegroundMs: number;

  constructor(startMs: number) {
    this.lastActivityMs = startMs;
    this.lastForegroundMs = startMs;
  }

  /** Call before `update`, which would count the return to the foreground as activity. */
  hasExpired(timestampMs: number): boolean {
    return timestampMs - Math.min(this.lastActivityMs, this.lastForegroundMs) >= INACTIVITY_TIMEOUT_MS;
  }

  update(ego: EgoState, isInForeground: boolean, timestampMs: number): void {
    if (isInForeground) this.lastForegroundMs = timestampMs;
    // An unknown speed means a tunnel in the foreground, but only suspended sensors in the background.
    const hasSpeed = ego.speedMps === null ? isInForeground : ego.speedMps >= MIN_MOVING_SPEED_MPS;
    if (hasSpeed && !ego.isStationary) this.lastActivityMs = timestampMs;
  }
}
