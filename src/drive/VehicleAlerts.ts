import { CloseFollowEpisodes } from '../analysis/alerts/CloseFollowEpisodes';
import type { EgoState } from '../analysis/motion/EgoState';
import type { RoadObservation } from '../analysis/vision/RoadObservation';
import type { Coordinates } from '../devices/LocationProvider';
import type { Announcer } from './Announcer';
import type { TripWriter } from './TripWriter';

/** Acts on what vision concluded: alerts the driver, and counts close following even with alerts off. */
export class VehicleAlerts {
  readonly episodes: CloseFollowEpisodes;

  constructor(
    private readonly areAlertsOn: boolean,
    private readonly announcer: Announcer,
    trip: TripWriter,
  ) {
    this.episodes = new CloseFollowEpisodes((episode) => trip.addEvent(episode));
  }

  addObservation(observation: RoadObservation, ego: EgoState, position: Coordinates | null): void {
    const timeGapS = observation.lead?.timeGapS ?? null;
    if (observation.isScoredCloseFollow && timeGapS !== null) {
      this.episodes.addCloseFrame(observation.timestampMs, timeGapS, ego.speedMps, position);
    }
    if (!this.areAlertsOn) return;
    if (observation.isCollisionImminent) this.announcer.raise('collision');
    if (observation.isFollowingTooClose) this.announcer.raise('closeFollow');
    else this.announcer.withdraw('closeFollow');
    if (observation.hasLeadDeparted) this.announcer.raise('leadDeparture');
  }
}
