import type { Box } from '../../devices/Detection';

export interface Lead {
  box: Box;
  /** From the camera to the lead's rear face. */
  distanceM: number;
  /** Distance divided by own speed; null when the speed is unknown or too low for a gap to mean anything. */
  timeGapS: number | null;
}

export type Visibility = 'clear' | 'dark' | 'blocked';

/** The conclusions from one analysed frame. */
export interface RoadObservation {
  timestampMs: number;
  lead: Lead | null;
  visibility: Visibility;
  /** True on every frame of an episode under the driver's chosen gap. */
  isFollowingTooClose: boolean;
  /** True on every frame on which a collision is imminent. */
  isCollisionImminent: boolean;
  /** True on one frame for each departure that the driver has not reacted to. */
  hasLeadDeparted: boolean;
  /** True on every frame of an episode under the scored gap of 1.0 s, whatever the sensitivity. */
  isScoredCloseFollow: boolean;
}
