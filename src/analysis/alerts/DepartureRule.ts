import type { EgoState } from '../motion/EgoState';
import { KMH_PER_MPS } from '../units';
import { isStopped } from '../vision/isStopped';
import type { TrackedVehicle } from '../vision/tracking/TrackedVehicle';
import { isBeingPassed } from './isBeingPassed';

const MAX_SPEED_MPS = 1 / KMH_PER_MPS;
/** The lead has departed when its box shrinks by this fraction within this time. */
const MIN_SHRINKAGE = 0.2;
const SHRINKAGE_WINDOW_S = 2;
/** The driver has this long to follow. */
const RESPONSE_TIME_S = 2;

/** A vehicle counts as the one we queue behind once it has stood this long, this slowly and this near. */
const MIN_STANDING_S = 0.7;
const MAX_STANDING_SPEED_MPS = 0.7;
const MAX_QUEUE_DISTANCE_M = 20;
/** A lead that has stopped again within this distance of where it stood only closed up the queue. */
const MAX_CREEP_M = 1.2;

interface Sample {
  ageS: number;
  nominalDistanceM: number;
}

function isStanding(lead: TrackedVehicle): boolean {
  return Math.hypot(lead.closingSpeedMps, lead.offsetRateMps) < MAX_STANDING_SPEED_MPS;
}

/** Detects a lead that has moved off while the driver stays stopped. */
export class DepartureRule {
  private leadId: number | null = null;
  private standingS = 0;
  private standingDistanceM = 0;
  private samples: Sample[] = [];
  /** Null until the lead departs. */
  private sinceDepartureS: number | null = null;

  /** Returns true on one frame for each departure that the driver has not followed. */
  update(lead: TrackedVehicle | null, vehicles: TrackedVehicle[], ego: EgoState, elapsedS: number): boolean {
    if (!isStopped(ego) || (ego.speedMps ?? 0) >= MAX_SPEED_MPS) {
      this.watchLead(null);
      return false;
    }
    if (this.sinceDepartureS === null) {
      if (lead && this.hasDeparted(lead, elapsedS)) this.sinceDepartureS = 0;
      return false;
    }
    this.sinceDepartureS += elapsedS;
    // Without motion data, only a lagging GPS speed can confirm that we follow, so it is given more time.
    if (ego.longitudinalAccelMps2 === null && vehicles.some(isBeingPassed)) this.sinceDepartureS = 0;
    if (this.sinceDepartureS < RESPONSE_TIME_S) return false;
    const isBlocked =
      lead !== null && isStanding(lead) && lead.distanceM < this.standingDistanceM + MAX_CREEP_M;
    this.watchLead(null);
    return !isBlocked;
  }

  private watchLead(leadId: number | null): void {
    this.leadId = leadId;
    this.standingS = 0;
    this.samples = [];
    this.sinceDepartureS = null;
  }

  private hasDeparted(lead: TrackedVehicle, elapsedS: number): boolean {
    if (lead.id !== this.leadId) this.watchLead(lead.id);
    for (const sample of this.samples) sample.ageS += elapsedS;
    this.samples = this.samples.filter((sample) => sample.ageS <= SHRINKAGE_WINDOW_S);
    if (!lead.isReliable) return false;

    const { nominalDistanceM } = lead;
    const hasShrunk = this.samples.some(
      (sample) => sample.nominalDistanceM <= (1 - MIN_SHRINKAGE) * nominalDistanceM,
    );
    if (hasShrunk && this.standingS >= MIN_STANDING_S) return true;
    this.samples.push({ ageS: 0, nominalDistanceM });
    if (isStanding(lead) && lead.distanceM < MAX_QUEUE_DISTANCE_M) {
      this.standingS += elapsedS;
      this.standingDistanceM = lead.distanceM;
    }
    return false;
  }
}
