import type { Coordinates } from '../../devices/LocationProvider';

/** Events of one type are at least 3 s apart, so a shorter break does not end the episode. */
const HOLD_OFF_MS = 3_000;

export interface CloseFollowEpisode {
  type: 'closeFollow';
  /** Time, speed and position are those of the onset. */
  timestampMs: number;
  speedMps: number | null;
  position: Coordinates | null;
  /** The shortest gap of the episode, in seconds. */
  magnitude: number;
}

/** Merges the frames of one close-following episode into one event, reported when the episode is over. */
export class CloseFollowEpisodes {
  private episode: CloseFollowEpisode | null = null;
  private lastCloseMs = 0;

  constructor(private readonly onEpisode: (episode: CloseFollowEpisode) => void) {}

  addCloseFrame(
    timestampMs: number,
    timeGapS: number,
    speedMps: number | null,
    position: Coordinates | null,
  ): void {
    this.episode ??= { type: 'closeFollow', timestampMs, speedMps, position, magnitude: timeGapS };
    this.episode.magnitude = Math.min(this.episode.magnitude, timeGapS);
    this.lastCloseMs = timestampMs;
  }

  update(timestampMs: number): void {
    if (timestampMs - this.lastCloseMs >= HOLD_OFF_MS) this.finish();
  }

  finish(): void {
    if (this.episode) this.onEpisode(this.episode);
    this.episode = null;
  }
}
