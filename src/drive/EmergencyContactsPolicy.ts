import type { EgoState } from '../analysis/motion/EgoState';

/** A clip ends 10 s after its trigger and is written within 1 s. A stuck save must not hide the contacts. */
const CLIP_TIMEOUT_MS = 13_000;
/** A car that has been driven this far, for this long, has left the scene. */
const AUTO_CLOSE_DURATION_MS = 30_000;
const AUTO_CLOSE_DISTANCE_M = 200;

interface EmergencyContactsListener {
  onOpen(impactMs: number): void;
  onAutoClose(): void;
}

/**
 * Decides when Emergency contacts opens and closes. It waits for the clip that covers the impact, because
 * a call made from it would cut that clip short.
 */
export class EmergencyContactsPolicy {
  private pendingImpactMs: number | null = null;
  private opened: { timestampMs: number; distanceM: number } | null = null;

  constructor(private readonly listener: EmergencyContactsListener) {}

  addImpact(timestampMs: number): void {
    this.pendingImpactMs ??= timestampMs;
  }

  /** Opens the contacts for a pending impact that happened no later than `coveredUntilMs`. */
  openPending(timestampMs: number, coveredUntilMs = Infinity): void {
    const impactMs = this.pendingImpactMs;
    if (impactMs === null || impactMs > coveredUntilMs) return;
    this.pendingImpactMs = null;
    this.restartAutoClose(timestampMs);
    this.listener.onOpen(impactMs);
  }

  restartAutoClose(timestampMs: number): void {
    this.opened = { timestampMs, distanceM: 0 };
  }

  update(ego: EgoState, timestampMs: number, elapsedMs: number): void {
    this.openPending(timestampMs, timestampMs - CLIP_TIMEOUT_MS);
    if (!this.opened || !ego.hasFix) return;
    this.opened.distanceM += ((ego.speedMps ?? 0) * elapsedMs) / 1000;
    if (timestampMs - this.opened.timestampMs < AUTO_CLOSE_DURATION_MS) return;
    if (this.opened.distanceM < AUTO_CLOSE_DISTANCE_M) return;
    this.opened = null;
    this.listener.onAutoClose();
  }
}
