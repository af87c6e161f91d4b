import type { Shock } from '../analysis/motion/EgoEvents';
import type { CameraSession } from '../devices/Camera';
import type { DetectionFrame } from '../devices/Detection';
import type { DriveDevices } from '../devices/Devices';
import type { Storage } from '../storage/openStorage';
import type { ClipCause } from '../storage/recordSchemas';
import type { Announcer } from './Announcer';
import { CameraSupervisor } from './CameraSupervisor';
import { ClipCoordinator } from './ClipCoordinator';
import { ConditionReporter } from './ConditionReporter';
import type { DriveListener } from './DriveListener';
import type { DriveReadouts, PauseReason } from './DriveState';
import { EgoMonitor } from './EgoMonitor';
import { getDriveConditions } from './getDriveConditions';
import { InactivityTimer } from './InactivityTimer';
import { isHazardous } from './isHazardous';
import { PauseController } from './PauseController';
import { RoadMonitor } from './RoadMonitor';
import { TripWriter, type TripEndState, type TripProgress } from './TripWriter';
import { VehicleAlerts } from './VehicleAlerts';

interface DrivePipelineOptions {
  devices: DriveDevices;
  storage: Storage;
  isCameraPermitted: boolean;
  announcer: Announcer;
  listener: DriveListener;
  /** Called after the frame's alerts have been raised. */
  onFrameAnalysed(timestampMs: number): void;
}

/** Routes a drive's inputs: from the sensors and the camera, through analysis, to alerts, clips and the trip. */
export class DrivePipeline {
  readonly trip: TripWriter;
  readonly egoMonitor: EgoMonitor;
  readonly clips: ClipCoordinator;
  readonly inactivity: InactivityTimer;
  private readonly devices: DriveDevices;
  private readonly areAlertsOn: boolean;
  private readonly conditions: ConditionReporter;
  private readonly road: RoadMonitor;
  private readonly vehicleAlerts: VehicleAlerts;
  private readonly camera: CameraSupervisor | null;
  private readonly pause: PauseController;
  private updatedMs: number;

  /** Stores the new trip; throws when it cannot. */
  constructor(private readonly options: DrivePipelineOptions) {
    const { devices, storage, isCameraPermitted, announcer, listener } = options;
    const settings = storage.settings.getState();
    this.devices = devices;
    this.areAlertsOn = settings.alertsOn;
    this.updatedMs = devices.clock.getTimestampMs();
    const trip = (this.trip = new TripWriter(storage, devices.clock));
    this.conditions = new ConditionReporter(announcer);
    this.egoMonitor = new EgoMonitor(devices, settings, {
      onRouteFix: (fix) => trip.addRouteFix(fix),
      onManoeuvre: (manoeuvre) => trip.addEvent(manoeuvre),
      onShock: (shock) => this.handleShock(shock),
    });
    this.road = new RoadMonitor(settings);
    this.vehicleAlerts = new VehicleAlerts(this.areAlertsOn, announcer, trip);
    const onRecorderStalled = (): void => this.camera?.restart();
    this.clips = new ClipCoordinator({ devices, storage, trip, announcer, listener, onRecorderStalled });
    this.camera = isCameraPermitted ? this.createCameraSupervisor() : null;
    this.pause = new PauseController(devices.status, this.camera, (reason, previousReason) =>
      this.handlePauseChange(reason, previousReason),
    );
    this.inactivity = new InactivityTimer(this.updatedMs);
  }

  update(isInForeground: boolean, timestampMs: number): DriveReadouts {
    const { egoMonitor, road, clips, pause, trip, camera } = this;
    const ego = egoMonitor.estimator.getState(timestampMs);
    const elapsedMs = timestampMs - this.updatedMs;
    this.updatedMs = timestampMs;

    const isSavingClip = clips.recorder.getStatus(timestampMs).savingUntilMs !== null;
    pause.update(isSavingClip, timestampMs);
    road.update(ego, timestampMs, elapsedMs);
    if (isInForeground) egoMonitor.checkSensors();
    if (!isSavingClip && road.takeRestartRequest(timestampMs)) camera?.restart();

    const egoReadouts = egoMonitor.getReadouts(ego, timestampMs);
    clips.recorder.addTraceSample(timestampMs, egoMonitor.estimator.takePeakForceG(), egoReadouts.speedKmh);
    clips.recorder.setRolloverDeferred(isHazardous(ego, road.getObservation(timestampMs)));
    clips.update(ego, timestampMs, elapsedMs);
    this.vehicleAlerts.episodes.update(timestampMs);
    this.inactivity.update(ego, isInForeground, timestampMs);
    trip.flushWhenDue(this.getProgress(), timestampMs);

    const clipState = clips.getState(timestampMs);
    const { announcer, isCameraPermitted } = this.options;
    const sources = {
      egoMonitor,
      road,
      pause,
      trip,
      announcer,
      isCameraPermitted,
      areAlertsOn: this.areAlertsOn,
    };
    this.conditions.update(getDriveConditions(sources, ego, clipState.recorder, timestampMs));
    return { ...egoReadouts, ...clipState, ...road.getReadouts(timestampMs), notice: this.conditions.notice };
  }

  triggerClip(cause: ClipCause, triggerMs: number): void {
    const timestampMs = this.devices.clock.getTimestampMs();
    this.inactivity.lastActivityMs = timestampMs;
    this.clips.trigger(cause, triggerMs, this.egoMonitor.estimator.getPosition(timestampMs));
  }

  /** Completes the events in progress. The camera keeps recording until `finishClips`. */
  stopAnalysis(): void {
    this.egoMonitor.stop();
    this.vehicleAlerts.episodes.finish();
    this.road.detach();
  }

  finishTrip(state: TripEndState, endMs: number): void {
    this.clips.openEmergencyContacts();
    this.trip.finish(state, this.getProgress(), endMs);
  }

  /** Closes the camera, and resolves when the clips are stored. */
  finishClips(): Promise<void> {
    const clipsWritten = this.clips.recorder.finish();
    this.camera?.update(false);
    return clipsWritten;
  }

  private createCameraSupervisor(): CameraSupervisor {
    return new CameraSupervisor(this.devices.camera, this.devices.clock, {
      onOpened: (session) => this.handleCameraOpened(session),
      onFrame: (frame) => this.handleFrame(frame),
      onClosing: () => {
        this.road.detach();
        return this.clips.recorder.detach();
      },
    });
  }

  private getProgress(): TripProgress {
    return { distanceM: this.egoMonitor.estimator.distanceM, cameraCoverage: this.road.cameraCoverage };
  }

  private handleCameraOpened(session: CameraSession): void {
    const timestampMs = this.devices.clock.getTimestampMs();
    this.clips.recorder.attach(session.recorder);
    this.road.attach(
      session,
      this.egoMonitor.estimator.getState(timestampMs),
      this.pause.heat.isWarm,
      timestampMs,
    );
  }

  private handleFrame(frame: DetectionFrame): void {
    const { estimator } = this.egoMonitor;
    const timestampMs = this.devices.clock.getTimestampMs();
    const ego = estimator.getState(timestampMs);
    const observation = this.road.addFrame(frame, ego, this.pause.heat.isWarm, timestampMs);
    if (!observation) return;
    this.vehicleAlerts.addObservation(observation, ego, estimator.getPosition(timestampMs));
    this.options.listener.onObservation?.(observation);
    this.options.onFrameAnalysed(timestampMs);
  }

  private handleShock(shock: Shock): void {
    const { estimator } = this.egoMonitor;
    const timestampMs = this.devices.clock.getTimestampMs();
    if (shock.type === 'impact') {
      const { speedMps } = estimator.getState(timestampMs);
      this.trip.addEvent({
        ...shock,
        type: 'impact',
        speedMps,
        position: estimator.getPosition(timestampMs),
      });
    }
    this.triggerClip(shock.type, this.trip.clampToTrip(shock.timestampMs));
    // The phone may not survive much longer.
    this.trip.flush(this.getProgress(), timestampMs);
  }

  private handlePauseChange(reason: PauseReason | null, previousReason: PauseReason | null): void {
    const timestampMs = this.devices.clock.getTimestampMs();
    this.trip.setInterruption(reason, timestampMs);
    this.trip.flush(this.getProgress(), timestampMs);
    this.conditions.reportPause(reason, previousReason);
  }
}
