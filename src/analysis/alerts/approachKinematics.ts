/** Our car closing on a lead. Decelerations are positive. */
export interface Approach {
  /** From our front bumper to the lead. */
  gapM: number;
  closingSpeedMps: number;
  /** Infinity when unknown: a braking lead is then assumed to keep slowing. */
  leadSpeedMps: number;
  leadDecelerationMps2: number;
}

/** The approach after `durationS` at our present speed. */
export function advanceApproach(approach: Approach, durationS: number): Approach {
  const { gapM, closingSpeedMps, leadSpeedMps, leadDecelerationMps2 } = approach;
  const speedLossMps = Math.min(leadDecelerationMps2 * durationS, leadSpeedMps);
  const brakingS = speedLossMps > 0 ? speedLossMps / leadDecelerationMps2 : 0;
  return {
    gapM: gapM - closingSpeedMps * durationS - speedLossMps * (durationS - brakingS / 2),
    closingSpeedMps: closingSpeedMps + speedLossMps,
    leadSpeedMps: leadSpeedMps - speedLossMps,
    leadDecelerationMps2,
  };
}

/** The least steady deceleration, starting now, that keeps us off the lead. */
export function getRequiredDecelerationMps2(approach: Approach): number {
  const { gapM, closingSpeedMps, leadSpeedMps, leadDecelerationMps2 } = approach;
  if (gapM <= 0) return Infinity;
  const matchSpeedsS = (2 * gapM) / closingSpeedMps;
  const stopsFirst = leadDecelerationMps2 * matchSpeedsS > leadSpeedMps;
  if (!stopsFirst) return leadDecelerationMps2 + closingSpeedMps / matchSpeedsS;
  const leadStoppingDistanceM = leadSpeedMps ** 2 / (2 * leadDecelerationMps2);
  return (leadSpeedMps + closingSpeedMps) ** 2 / (2 * (gapM + leadStoppingDistanceM));
}
