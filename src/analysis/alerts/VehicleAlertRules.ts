import type { FollowSensitivity } from '../../storage/settingsSchema';
import type { EgoState } from '../motion/EgoState';
import type { RoadObservation, Visibility } from '../vision/RoadObservation';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { CollisionRule } from './CollisionRule';
import { DepartureRule } from './DepartureRule';
import { FollowingRule } from './FollowingRule';
import { SCORED_GAP_S, WARNING_GAPS_S } from './warningGaps';

type VehicleAlertFlags = Omit<RoadObservation, 'timestampMs' | 'lead' | 'visibility'>;

/** Every rule about the lead, over one unbroken run of frames. */
export class VehicleAlertRules {
  private readonly following: FollowingRule;
  private readonly scoredFollowing = new FollowingRule(SCORED_GAP_S);
  private readonly collision = new CollisionRule();
  private readonly departure = new DepartureRule();

  constructor(sensitivity: FollowSensitivity) {
    this.following = new FollowingRule(WARNING_GAPS_S[sensitivity]);
  }

  update(
    lead: TrackedVehicle | null,
    vehicles: TrackedVehicle[],
    ego: EgoState,
    visibility: Visibility,
    elapsedS: number,
  ): VehicleAlertFlags {
    return {
      isFollowingTooClose: this.following.update(lead, ego, elapsedS),
      isScoredCloseFollow: this.scoredFollowing.update(lead, ego, elapsedS),
      isCollisionImminent: this.collision.update(lead, ego, visibility, elapsedS),
      hasLeadDeparted: this.departure.update(lead, vehicles, ego, elapsedS),
    };
  }
}
