import type { EgoState } from '../motion/EgoState';
import type { Visibility } from '../vision/RoadObservation';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { Debouncer } from './Debouncer';
import { isDangerousApproach } from './isDangerousApproach';
import { isOnCourse } from './isOnCourse';

/** The threat must last beyond one frame, and the alert outlasts a missed one. */
const ONSET_DELAY_S = 0.05;
const RELEASE_DELAY_S = 0.4;
/** On a winding street, parked cars sweep across our predicted path in less time than this. */
const COURSE_ONSET_DELAY_S = 0.5;
const COURSE_RELEASE_DELAY_S = 0.15;

function getTimeToReachS({ distanceM, closingSpeedMps }: TrackedVehicle): number {
  return closingSpeedMps > 0 ? distanceM / closingSpeedMps : Infinity;
}

/** Detects an approach that only prompt, hard braking can end safely. It needs no GPS. */
export class CollisionRule {
  private readonly imminence = new Debouncer(ONSET_DELAY_S, RELEASE_DELAY_S);
  private readonly course = new Debouncer(COURSE_ONSET_DELAY_S, COURSE_RELEASE_DELAY_S);
  private leadId: number | undefined;

  /** Returns true on every frame on which a collision is imminent. */
  update(lead: TrackedVehicle | null, ego: EgoState, visibility: Visibility, elapsedS: number): boolean {
    if (lead?.id !== this.leadId) this.course.reset();
    this.leadId = lead?.id;
    const isOnCourseNow = lead !== null && isOnCourse(lead, ego, getTimeToReachS(lead));
    const isSteadilyOnCourse = this.course.update(isOnCourseNow, elapsedS) && isOnCourseNow;
    const isImminent = isSteadilyOnCourse && isDangerousApproach(lead, ego, visibility);
    return this.imminence.update(isImminent, elapsedS);
  }
}
