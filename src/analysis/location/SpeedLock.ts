import type { EgoState } from '../motion/EgoState';
import { KMH_PER_MPS } from '../units';

const LOCK_SPEED_MPS = 5 / KMH_PER_MPS;
/** Hysteresis: speed noise in a crawling queue must not make the controls flicker. */
const RELEASE_SPEED_MPS = 4 / KMH_PER_MPS;
/** Without a fix, a smooth road can pass for rest for a moment, but not for this long. */
const INERTIAL_REST_MS = 5000;
/** Outside a drive no motion sensor runs, and a user who has walked indoors must get the app back. */
const IDLE_NO_FIX_TIMEOUT_MS = 30_000;

/** Decides whether the controls are locked because the car is, or may be, above 5 km/h. */
export class SpeedLock {
  private isLocked: boolean;
  private lastFixMs = -Infinity;
  private restStartMs: number | null = null;

  /** A drive starts locked, until a fix or the motion sensor shows rest. */
  constructor(private readonly mode: 'drive' | 'idle') {
    this.isLocked = mode === 'drive';
  }

  /** Takes over a lock from a drive that ended at `timestampMs`. */
  lock(timestampMs: number): void {
    this.isLocked = true;
    this.lastFixMs = timestampMs;
  }

  /** Returns true while the controls are locked. */
  update(ego: EgoState, timestampMs: number): boolean {
    this.restStartMs = ego.isStationary ? (this.restStartMs ?? timestampMs) : null;

    if (ego.hasFix && ego.speedMps !== null) {
      this.lastFixMs = timestampMs;
      this.isLocked = ego.speedMps > (this.isLocked ? RELEASE_SPEED_MPS : LOCK_SPEED_MPS);
    } else if (this.mode === 'idle') {
      this.isLocked &&= timestampMs - this.lastFixMs < IDLE_NO_FIX_TIMEOUT_MS;
    } else if (this.restStartMs === null) {
      this.isLocked = true;
    } else {
      this.isLocked &&= timestampMs - this.restStartMs < INERTIAL_REST_MS;
    }
    return this.isLocked;
  }
}
