import type { CameraGeometry } from '../../devices/Camera';
import type { DetectionFrame, DetectionRequest } from '../../devices/Detection';
import type { Calibration, FollowSensitivity } from '../../storage/settingsSchema';
import { getTimeGapS } from '../alerts/FollowingRule';
import { VehicleAlertRules } from '../alerts/VehicleAlertRules';
import type { EgoState } from '../motion/EgoState';
import { MountCalibrator } from './calibration/MountCalibrator';
import { CropSelector } from './CropSelector';
import { LeadSelector } from './LeadSelector';
import { PathPredictor } from './PathPredictor';
import type { RoadObservation } from './RoadObservation';
import { selectInterval } from './selectInterval';
import { isPlausibleVehicle } from './tracking/isPlausibleVehicle';
import { createSightings } from './tracking/createSightings';
import { VehicleTracker } from './tracking/VehicleTracker';
import { VisibilityMonitor } from './VisibilityMonitor';

/** After a longer pause, or a jump of the clock, nothing is known of the vehicles seen before. */
const MAX_FRAME_GAP_S = 1.5;

interface RoadAnalyserOptions {
  geometry: CameraGeometry;
  calibration: Calibration | null;
  sensitivity: FollowSensitivity;
}

/** Turns detections into the lead's distance and the vehicle alerts, and directs the detector. */
export class RoadAnalyser {
  private readonly geometry: CameraGeometry;
  private readonly sensitivity: FollowSensitivity;
  private readonly calibrator: MountCalibrator;
  private readonly cropSelector: CropSelector;
  private readonly path = new PathPredictor();
  private readonly leadSelector = new LeadSelector();
  private readonly visibilityMonitor = new VisibilityMonitor();
  private tracker = new VehicleTracker();
  private rules: VehicleAlertRules;
  private lastObservation: RoadObservation | null = null;
  private frameCount = 0;

  constructor({ geometry, calibration, sensitivity }: RoadAnalyserOptions) {
    this.geometry = geometry;
    this.calibrator = new MountCalibrator(geometry, calibration);
    this.cropSelector = new CropSelector(geometry);
    this.sensitivity = sensitivity;
    this.rules = new VehicleAlertRules(sensitivity);
  }

  /** A repeated or late frame changes nothing, and gives the previous observation again. */
  addFrame(frame: DetectionFrame, ego: EgoState): RoadObservation {
    const previous = this.lastObservation;
    const stepS = previous ? (frame.timestampMs - previous.timestampMs) / 1000 : Infinity;
    const isContinuous = Math.abs(stepS) <= MAX_FRAME_GAP_S;
    if (previous && isContinuous && stepS <= 0) return { ...previous, hasLeadDeparted: false };
    if (!isContinuous || ego.isMountDisturbed) {
      this.tracker = new VehicleTracker();
      this.rules = new VehicleAlertRules(this.sensitivity);
    }
    const elapsedS = isContinuous ? stepS : 0;

    this.frameCount++;
    this.calibrator.addEgoState(ego);
    this.path.update(ego, elapsedS);
    if (!ego.isMountDisturbed) this.trackVehicles(frame, ego, elapsedS);
    this.leadSelector.update(this.tracker.tracks, ego, this.path);
    this.visibilityMonitor.update(frame, elapsedS);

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
      ...this.rules.update(lead, this.tracker.tracks, ego, visibility, elapsedS),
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
    const { mount, bonnetY } = this.calibrator;
    const sightings = createSightings(frame, this.geometry, mount, bonnetY).filter(isPlausibleVehicle);
    this.tracker.predict(elapsedS, ego);
    this.tracker.update(sightings, frame.analysedArea, this.path);
    this.calibrator.addTracks(this.tracker.tracks, this.leadSelector.lead, ego, elapsedS);
  }
}
