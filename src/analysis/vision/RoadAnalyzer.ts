import type { CameraGeometry } from '../../devices/Camera';
import type { DetectionFrame, DetectionRequest } from '../../devices/Detection';
import type { Calibration, FollowSensitivity } from '../../storage/settingsSchema';
import { CollisionRule } from '../alerts/CollisionRule';
import { DepartureRule } from '../alerts/DepartureRule';
import { FollowingRule, getTimeGapS } from '../alerts/FollowingRule';
import { SCORED_GAP_S, WARNING_GAPS_S } from '../alerts/warningGaps';
import type { EgoState } from '../motion/EgoState';
import { MountCalibrator } from './calibration/MountCalibrator';
import { CropSelector } from './CropSelector';
import { LeadSelector } from './LeadSelector';
import { PathPredictor } from './PathPredictor';
import type { RoadObservation } from './RoadObservation';
import { selectInterval } from './selectInterval';
import { isPlausibleVehicle } from './tracking/isPlausibleVehicle';
import { createSightings } from './tracking/Sighting';
import { VehicleTracker } from './tracking/VehicleTracker';
import { VisibilityMonitor } from './VisibilityMonitor';

/** Every track has timed out after this long, so a longer pause, or a jump of the clock, counts as this. */
const MAX_ELAPSED_S = 3;

export interface RoadAnalyzerOptions {
  geometry: CameraGeometry;
  calibration: Calibration | null;
  sensitivity: FollowSensitivity;
}

/** Turns detections into the lead's distance and the vehicle alerts, and directs the detector. */
export class RoadAnalyzer {
  private readonly geometry: CameraGeometry;
  private readonly calibrator: MountCalibrator;
  private readonly cropSelector: CropSelector;
  private readonly path = new PathPredictor();
  private readonly tracker = new VehicleTracker();
  private readonly leadSelector = new LeadSelector();
  private readonly visibilityMonitor = new VisibilityMonitor();
  private readonly followingRule: FollowingRule;
  private readonly scoredFollowingRule = new FollowingRule(SCORED_GAP_S);
  private readonly collisionRule = new CollisionRule();
  private readonly departureRule = new DepartureRule();
  private lastObservation: RoadObservation | null = null;
  private frameCount = 0;

  constructor({ geometry, calibration, sensitivity }: RoadAnalyzerOptions) {
    this.geometry = geometry;
    this.calibrator = new MountCalibrator(geometry, calibration);
    this.cropSelector = new CropSelector(geometry);
    this.followingRule = new FollowingRule(WARNING_GAPS_S[sensitivity]);
  }

  /** A repeated or late frame changes nothing, and gives the previous observation again. */
  addFrame(frame: DetectionFrame, ego: EgoState): RoadObservation {
    const previous = this.lastObservation;
    const stepS = previous ? (frame.timestampMs - previous.timestampMs) / 1000 : Infinity;
    if (previous && stepS <= 0 && stepS > -MAX_ELAPSED_S) return { ...previous, hasLeadDeparted: false };
    const elapsedS = stepS > 0 ? Math.min(stepS, MAX_ELAPSED_S) : MAX_ELAPSED_S;

    this.frameCount++;
    this.trackVehicles(frame, ego, elapsedS);
    if (elapsedS < MAX_ELAPSED_S) this.visibilityMonitor.update(frame, elapsedS);

    const { lead } = this.leadSelector;
    const { visibility } = this.visibilityMonitor;
    this.lastObservation = {
      timestampMs: frame.timestampMs,
      lead: lead && {
        box: lead.getPredictedBox(),
        distanceM: lead.distanceM,
        timeGapS: getTimeGapS(lead, ego),
      },
      visibility,
      isFollowingTooClose: this.followingRule.update(lead, ego, elapsedS),
      isScoredCloseFollow: this.scoredFollowingRule.update(lead, ego, elapsedS),
      isCollisionImminent: this.collisionRule.update(lead, ego, visibility, elapsedS),
      hasLeadDeparted: this.departureRule.update(lead, ego, elapsedS),
    };
    return this.lastObservation;
  }

  getDetectionRequest(ego: EgoState, isWarm: boolean): DetectionRequest {
    this.calibrator.addEgoState(ego);
    const { candidate } = this.leadSelector;
    const crop = candidate
      ? this.cropSelector.followVehicle(candidate, ego, this.frameCount)
      : this.cropSelector.searchPath(this.calibrator.mount, this.path, ego, this.frameCount);
    return { crop, intervalMs: selectInterval(candidate, ego, isWarm) };
  }

  /** The mount as refined so far. */
  getCalibration(): Calibration {
    return this.calibrator.getCalibration();
  }

  private trackVehicles(frame: DetectionFrame, ego: EgoState, elapsedS: number): void {
    const { calibrator, tracker, path } = this;
    calibrator.addEgoState(ego);
    path.update(ego, elapsedS);
    if (ego.isMountDisturbed) {
      tracker.clear();
    } else {
      const { mount, bonnetY } = calibrator;
      const sightings = createSightings(frame, this.geometry, mount, bonnetY).filter((sighting) =>
        isPlausibleVehicle(sighting, mount),
      );
      tracker.predict(elapsedS, ego);
      tracker.update(sightings, frame.analysedArea, path);
      calibrator.addTracks(tracker.tracks, this.leadSelector.lead, ego, elapsedS);
    }
    this.leadSelector.update(tracker.tracks, ego, path);
  }
}
