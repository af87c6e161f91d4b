import type { EgoState } from '../motion/EgoState';
import type { PathPredictor } from './PathPredictor';
import { isWidthCut } from './tracking/Sighting';
import type { Track } from './tracking/Track';

/** Two cars overlap when their centres are under 1.7 m apart; the next lane's centre is 3 m away or more. */
const ENTRY_OFFSET_M = 1.3;
const EXIT_OFFSET_M = 1.7;
/** The lead reaches each bend before we do, which takes it off our predicted path by about this slope. */
const EXIT_OFFSET_PER_M = 0.015;
/** A vehicle that is cutting in counts this much earlier. */
const CUT_IN_LOOKAHEAD_S = 0.3;
/** A car is under 15 px wide in the narrowest crop beyond this. */
const MAX_DISTANCE_M = 100;
/** A real lead comes this near only from further away. What appears here is our bonnet, or a lorry's flank. */
const MIN_ENTRY_DISTANCE_M = 2.5;
/** A box below this average is more often a false one than a vehicle. */
const MIN_CONFIDENCE = 0.35;
/** A weaker box neither displaces the lead nor draws the crop away from it. */
const MIN_REPLACEMENT_CONFIDENCE = 0.45;
/** A lead does not reverse at this speed. The margin grows with our speed, as a size error's effect does. */
const ONCOMING_SPEED_MPS = 3;
const ONCOMING_SPEED_RATIO = 1.25;
/** Faster sideways than any lane change. */
const CROSSING_SPEED_MPS = 3;

function isOncoming(track: Track, ego: EgoState): boolean {
  if (ego.speedMps === null) return false;
  const closingSpeedMps = track.closingSpeedMps - track.closingSpeedSigmaMps;
  return closingSpeedMps > ONCOMING_SPEED_RATIO * ego.speedMps + ONCOMING_SPEED_MPS;
}

function isEnteringPath({ offsetM, offsetRateMps, face }: Track): boolean {
  const nextOffsetM = offsetM + offsetRateMps * CUT_IN_LOOKAHEAD_S;
  return (
    face.nominalDistanceM > MIN_ENTRY_DISTANCE_M &&
    Math.abs(nextOffsetM) < ENTRY_OFFSET_M &&
    Math.abs(offsetM) < EXIT_OFFSET_M &&
    Math.abs(offsetRateMps) < CROSSING_SPEED_MPS
  );
}

/** Where a vehicle stands is only known once both of its sides are in view. */
function canBecomeLead(track: Track): boolean {
  return track.isConfirmed && track.confidence >= MIN_CONFIDENCE && !isWidthCut(track.sighting);
}

/** Picks the nearest vehicle on our predicted path, and keeps it until it has clearly left. */
export class LeadSelector {
  lead: Track | null = null;
  /** The nearest vehicle on the path, confirmed or not: where the detector should look next. */
  candidate: Track | null = null;

  update(tracks: Track[], ego: EgoState, path: PathPredictor): void {
    const inPath = tracks
      .filter((track) => this.isInPath(track, path) && !isOncoming(track, ego))
      .sort((a, b) => a.distanceM - b.distanceM);
    const hasLead = this.lead !== null && inPath.includes(this.lead);
    const eligibleTracks = inPath.filter(
      (track) => !hasLead || track === this.lead || track.confidence >= MIN_REPLACEMENT_CONFIDENCE,
    );
    this.candidate = eligibleTracks[0] ?? null;
    this.lead = eligibleTracks.find((track) => track === this.lead || canBecomeLead(track)) ?? null;
  }

  private isInPath(track: Track, path: PathPredictor): boolean {
    if (track.distanceM > MAX_DISTANCE_M) return false;
    if (track !== this.lead)
      return track.unseenS === 0 && track.distanceM < path.rangeM && isEnteringPath(track);
    return Math.abs(track.offsetM) < EXIT_OFFSET_M + EXIT_OFFSET_PER_M * track.distanceM;
  }
}
