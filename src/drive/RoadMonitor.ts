import type { EgoState } from '../analysis/motion/EgoState';
import { RoadAnalyser } from '../analysis/vision/RoadAnalyser';
import type { RoadObservation } from '../analysis/vision/RoadObservation';
import type { CameraSession } from '../devices/Camera';
import type { DetectionFrame } from '../devices/Detection';
import type { Settings } from '../storage/settingsSchema';
import { CALIBRATION_KEYS, getOrientation } from './calibrationSettings';
import { correctTimestamp } from './correctTimestamp';
import type { DriveState } from './DriveState';

/** Several times the longest interval between analysed frames, and longer than the model takes to warm up. */
const FRAME_TIMEOUT_MS = 4_000;
/** A restart interrupts the recorder, so restarts that do not help become rare. */
const MAX_RESTART_INTERVAL_MS = 5 * 60_000;
/** An older observation no longer describes the road. */
const MAX_OBSERVATION_AGE_MS = 1_500;

/** Runs vision on the open camera: steers the detector, and notices when its frames stop. */
export class RoadMonitor {
  /** True from a frame timeout until the next frame. */
  isStalled = false;
  private session: CameraSession | null = null;
  private analyser: RoadAnalyser | null = null;
  private frameWidthPx: number | null = null;
  private observation: RoadObservation | null = null;
  private lastFrameMs = 0;
  private restartIntervalMs = FRAME_TIMEOUT_MS;
  private movingMs = 0;
  private observedMs = 0;

  constructor(private readonly settings: Settings) {}

  get isDetectorUnavailable(): boolean {
    return this.session?.isDetectorAvailable === false;
  }

  /** The fraction of the time in motion during which the road was visible. */
  get cameraCoverage(): number {
    return this.movingMs === 0 ? 0 : this.observedMs / this.movingMs;
  }

  attach(session: CameraSession, ego: EgoState, isWarm: boolean, timestampMs: number): void {
    const { geometry } = session;
    this.session = session;
    this.lastFrameMs = timestampMs;
    // What was learnt about the mount outlasts a camera restart, unless the screen has turned in between.
    if (geometry.widthPx !== this.frameWidthPx) this.analyser = null;
    this.frameWidthPx = geometry.widthPx;
    this.analyser ??= new RoadAnalyser({
      geometry,
      calibration: this.settings[CALIBRATION_KEYS[getOrientation(geometry)]],
      sensitivity: this.settings.followSensitivity,
    });
    session.setDetectionRequest(this.analyser.getDetectionRequest(ego, isWarm));
  }

  detach(): void {
    this.session = null;
    this.observation = null;
  }

  addFrame(
    frame: DetectionFrame,
    ego: EgoState,
    isWarm: boolean,
    timestampMs: number,
  ): RoadObservation | null {
    if (!this.session || !this.analyser) return null;
    this.isStalled = false;
    this.lastFrameMs = timestampMs;
    this.restartIntervalMs = FRAME_TIMEOUT_MS;
    this.observation = this.analyser.addFrame(correctTimestamp(frame, timestampMs), ego);
    this.session.setDetectionRequest(this.analyser.getDetectionRequest(ego, isWarm));
    return this.observation;
  }

  getObservation(timestampMs: number): RoadObservation | null {
    return timestampMs - this.lastFrameMs <= MAX_OBSERVATION_AGE_MS ? this.observation : null;
  }

  getReadouts(
    timestampMs: number,
  ): Pick<DriveState, 'cameraGeometry' | 'leadBox' | 'leadDistanceM' | 'timeGapS'> {
    const lead = this.getObservation(timestampMs)?.lead;
    const timeGapS = lead?.timeGapS ?? null;
    return {
      cameraGeometry: this.session?.geometry ?? null,
      leadBox: lead?.box ?? null,
      leadDistanceM: lead ? Math.round(lead.distanceM) : null,
      // Rounded down, so that a warning under 1.0 s never shows "1.0 s".
      timeGapS: timeGapS === null ? null : Math.floor(timeGapS * 10) / 10,
    };
  }

  update(ego: EgoState, timestampMs: number, elapsedMs: number): void {
    if (this.session?.isDetectorAvailable && timestampMs - this.lastFrameMs >= FRAME_TIMEOUT_MS) {
      this.isStalled = true;
    }
    if (ego.isStationary) return;
    this.movingMs += elapsedMs;
    if (this.getObservation(timestampMs)?.visibility === 'clear') this.observedMs += elapsedMs;
  }

  /** True once for each restart that is due; the interval doubles until frames return. */
  takeRestartRequest(timestampMs: number): boolean {
    if (!this.isStalled || !this.session || timestampMs - this.lastFrameMs < this.restartIntervalMs)
      return false;
    this.restartIntervalMs = Math.min(this.restartIntervalMs * 2, MAX_RESTART_INTERVAL_MS);
    return true;
  }
}
