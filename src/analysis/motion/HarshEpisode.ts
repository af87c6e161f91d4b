import type { Manoeuvre } from './EgoEvents';

/** A manoeuvre lasts until it has eased to this share of its threshold, so a wavering one counts once. */
const RELEASE_SHARE = 0.7;
const HOLD_OFF_MS = 3000;

/** Turns the level of one kind of harsh driving into one report for each continuous manoeuvre. */
export class HarshEpisode {
  private manoeuvre: Manoeuvre | null = null;
  private holdOffEndMs = -Infinity;

  constructor(
    private readonly thresholdG: number,
    private readonly onManoeuvre: (manoeuvre: Manoeuvre) => void,
  ) {}

  get isOpen(): boolean {
    return this.manoeuvre !== null;
  }

  open(manoeuvre: Manoeuvre): void {
    this.manoeuvre = manoeuvre;
  }

  addLevel(levelG: number): void {
    if (!this.manoeuvre) return;
    this.manoeuvre.magnitude = Math.max(this.manoeuvre.magnitude, levelG);
    if (levelG < RELEASE_SHARE * this.thresholdG) this.close();
  }

  close(): void {
    const { manoeuvre } = this;
    this.manoeuvre = null;
    if (!manoeuvre || manoeuvre.timestampMs < this.holdOffEndMs) return;
    this.holdOffEndMs = manoeuvre.timestampMs + HOLD_OFF_MS;
    this.onManoeuvre(manoeuvre);
  }
}
