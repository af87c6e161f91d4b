import type { EgoState } from '../motion/EgoState';
import { KMH_PER_MPS } from '../units';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { Debouncer } from './Debouncer';
import { isOnCourse } from './isOnCourse';

const MIN_SPEED_MPS = 20 / KMH_PER_MPS;

/** Longer than one stray box, and short enough to warn within 0.7 s of a cut-in. */
const ONSET_DELAY_S = 0.15;
/** An episode ends when the gap has been this much larger for this long, so that noise does not split it. */
const RELEASE_GAP_RATIO = 1.1;
const RELEASE_DELAY_S = 0.6;
/** A vehicle that is off our path this soon is being passed, or is leaving the lane. */
const COURSE_LOOKAHEAD_S = 0.5;

/** Null when the speed is unknown or not above 20 km/h. */
export function getTimeGapS(lead: TrackedVehicle, ego: EgoState): number | null {
  return ego.speedMps !== null && ego.speedMps > MIN_SPEED_MPS ? lead.distanceM / ego.speedMps : null;
}

/** Detects episodes of following at less than a time gap. */
export class FollowingRule {
  private readonly episode = new Debouncer(ONSET_DELAY_S, RELEASE_DELAY_S);

  constructor(private readonly minTimeGapS: number) {}

  /** Returns true on every frame of an episode. */
  update(lead: TrackedVehicle | null, ego: EgoState, elapsedS: number): boolean {
    return this.episode.update(this.isTooClose(lead, ego), elapsedS);
  }

  private isTooClose(lead: TrackedVehicle | null, ego: EgoState): boolean {
    if (!lead?.isReliable) return false;
    const timeGapS = getTimeGapS(lead, ego) ?? Infinity;
    if (this.episode.isActive) return timeGapS < RELEASE_GAP_RATIO * this.minTimeGapS;
    return timeGapS < this.minTimeGapS && isOnCourse(lead, ego, COURSE_LOOKAHEAD_S);
  }
}
