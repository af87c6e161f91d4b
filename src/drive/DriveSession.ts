import { createStore } from 'zustand/vanilla';
import type { Shock } from '../analysis/motion/EgoEvents';
import type { EgoState } from '../analysis/motion/EgoState';
import { GRAVITY_MPS2 } from '../analysis/units';
import type { CameraSession } from '../devices/Camera';
import type { DetectionFrame } from '../devices/Detection';
import type { DriveDevices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import type { Storage } from '../storage/openStorage';
import type { ClipCause } from '../storage/recordSchemas';
import type { Settings } from '../storage/settingsSchema';
import { Announcer } from './Announcer';
import { CameraSupervisor } from './CameraSupervisor';
import { ClipCoordinator } from './ClipCoordinator';
import { ConditionReporter, type DriveConditions } from './ConditionReporter';
import type { DriveListener } from './DriveListener';
import { INITIAL_DRIVE_STATE, type DriveState, type PauseReason } from './DriveState';
import { EgoMonitor } from './EgoMonitor';
import { InactivityTimer } from './InactivityTimer';
import { PauseController } from './PauseController';
import { RoadMonitor } from './RoadMonitor';
import { ScreenDimmer } from './ScreenDimmer';
import { TripWriter, type TripProgress } from './TripWriter';
import { VehicleAlerts } from './VehicleAlerts';

/** The rate of the readouts and of a clip's trace. Alerts do not wait for it. */
const TICK_INTERVAL_MS = 100;
/** Firmer than an everyday stop: a crash may follow, so the recorder should not be between segments. */
const ROLLOVER_DEFERRAL_DECELERATION_MPS2 = 0.25 * GRAVITY_MPS2;

export interface DriveSessionOptions {
  devices: DriveDevices;
  storage: Storage;
  isCameraPermitted: boolean;
}

/** One trip, from ready through running and ending to ended. It wires the devices to analysis and storage. */
export class DriveSession {
  readonly store = createStore<DriveState>(() => INITIAL_DRIVE_STATE);
  private readonly devices: DriveDevices;
  private readonly settings: Settings;
  private readonly trip: TripWriter;
  private readonly announcer: Announcer;
  private readonly conditions: ConditionReporter;
  private readonly egoMonitor: EgoMonitor;
  private readonly road: RoadMonitor;
  private readonly vehicleAlerts: VehicleAlerts;
  private readonly clips: ClipCoordinator;
  private readonly camera: CameraSupervisor | null;
  private readonly pause: PauseController;
  private readonly dimmer: ScreenDimmer;
  private readonly inactivity: InactivityTimer;
  private subscriptions: Unsubscribe[] = [];
  private cancelTick: Unsubscribe | null = null;
  private updatedMs: number;
  private ending: Promise<void> | null = null;

  /** Stores the new trip; throws when it cannot. */
  constructor(
    { devices, storage, isCameraPermitted }: DriveSessionOptions,
    private readonly listener: DriveListener = {},
  ) {
    this.devices = devices;
    this.settings = storage.settings.getState();
    this.updatedMs = devices.clock.getTimestampMs();
    const trip = (this.trip = new TripWriter(storage, devices.clock));
    const announcer = (this.announcer = new Announcer(devices, listener.onAlert));
    this.conditions = new ConditionReporter(announcer);
    this.egoMonitor = new EgoMonitor(devices, this.settings, {
      onRouteFix: (fix) => trip.addRouteFix(fix),
      onManoeuvre: (manoeuvre) => trip.addEvent(manoeuvre),
      onShock: (shock) => this.handleShock(shock),
    });
    this.road = new RoadMonitor(this.settings);
    this.vehicleAlerts = new VehicleAlerts(this.settings.alertsOn, announcer, trip);
    const onRecorderStalled = (): void => this.camera?.restart();
    this.clips = new ClipCoordinator({ devices, storage, trip, announcer, listener, onRecorderStalled });
    this.camera = isCameraPermitted ? this.createCameraSupervisor() : null;
    this.pause = new PauseController(devices.status, this.camera, (reason, previousReason) =>
      this.handlePauseChange(reason, previousReason),
    );
    this.dimmer = new ScreenDimmer(devices.display, this.settings.dimAfterMin, this.updatedMs);
    this.inactivity = new InactivityTimer(this.updatedMs);
  }

  get tripId(): string {
    return this.trip.tripId;
  }

  start(): void {
    const { status, display } = this.devices;
    this.store.setState({ phase: 'running' });
    display.setKeepAwake(true);
    this.announcer.raise('driveStarted');
    this.egoMonitor.start();
    // Timers may be suspended when these change, so each one updates the session at once.
    this.subscriptions = [
      status.isInCall.subscribe(() => this.update()),
      status.thermalState.subscribe(() => this.update()),
      status.isInForeground.subscribe(() => this.handleForegroundChange()),
    ];
    this.tick();
  }

  record(): void {
    if (this.isRunning()) this.triggerClip('manual', this.devices.clock.getTimestampMs());
  }

  /** Restores the brightness for a while. */
  wakeScreen(): void {
    this.dimmer.wake(this.devices.clock.getTimestampMs());
  }

  /** Call when the driver opens Emergency contacts, so that it closes by itself once the car has left. */
  noteEmergencyContactsOpened(): void {
    this.clips.emergencyContacts.restartAutoClose(this.devices.clock.getTimestampMs());
  }

  /** Resolves when the trip and its clips are stored. */
  stop(): Promise<void> {
    return (this.ending ??= this.end('finished', this.devices.clock.getTimestampMs()));
  }

  private isRunning(): boolean {
    return this.store.getState().phase === 'running';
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

  private tick(): void {
    this.cancelTick = this.devices.clock.setTimer(TICK_INTERVAL_MS, () => this.tick());
    this.update();
  }

  private update(): void {
    const { clock, status } = this.devices;
    const timestampMs = clock.getTimestampMs();
    if (status.thermalState.get() === 'critical') {
      this.announcer.raise('heatCritical');
      this.ending ??= this.end('interrupted', timestampMs);
    } else if (this.inactivity.hasExpired(timestampMs)) {
      this.announcer.raise('driveForgotten');
      this.ending ??= this.end('finished', this.inactivity.lastActivityMs);
    } else {
      this.updateRunning(timestampMs);
    }
  }

  private updateRunning(timestampMs: number): void {
    const { estimator } = this.egoMonitor;
    const ego = estimator.getState(timestampMs);
    const isInForeground = this.devices.status.isInForeground.get();
    const elapsedMs = timestampMs - this.updatedMs;
    this.updatedMs = timestampMs;

    const isSavingClip = this.clips.recorder.getStatus(timestampMs).savingUntilMs !== null;
    this.pause.update(isSavingClip, timestampMs);
    this.road.update(ego, timestampMs, elapsedMs);
    if (isInForeground) this.egoMonitor.checkSensors();
    if (!isSavingClip && this.road.takeRestartRequest(timestampMs)) this.camera?.restart();

    const readouts = this.egoMonitor.getReadouts(ego, timestampMs);
    this.clips.recorder.addTraceSample(timestampMs, estimator.takePeakForceG(), readouts.speedKmh);
    this.clips.recorder.setRolloverDeferred(this.isHazardous(ego, timestampMs));
    this.clips.update(ego, timestampMs, elapsedMs);
    this.vehicleAlerts.episodes.update(timestampMs);
    this.inactivity.update(ego, isInForeground, timestampMs);
    this.trip.flushWhenDue(this.getProgress(), timestampMs);

    const clipState = this.clips.getState(timestampMs);
    this.conditions.update(this.getConditions(ego, clipState.recorder === 'failed', timestampMs));
    const alert = this.announcer.getDisplayedAlert();
    if (alert || !isInForeground) this.dimmer.wake(timestampMs);
    else this.dimmer.update(timestampMs);
    this.store.setState({
      ...readouts,
      ...clipState,
      ...this.road.getReadouts(timestampMs),
      alert,
      notice: this.conditions.notice,
      isDimmed: this.dimmer.isDimmed,
    });
  }

  private getConditions(ego: EgoState, isRecorderStalled: boolean, timestampMs: number): DriveConditions {
    const { reason } = this.pause;
    const visibility = this.road.getObservation(timestampMs)?.visibility;
    return {
      call: reason === 'call',
      background: reason === 'background',
      heat: this.pause.heat.isHot,
      cameraTaken: reason === 'cameraTaken',
      writeFailed: this.trip.hasWriteFailed,
      recorderStalled: isRecorderStalled,
      framesStalled: this.road.isStalled,
      mountMoved: ego.isMountDisturbed,
      motionStalled: this.egoMonitor.isMotionStalled,
      cameraNotPermitted: this.camera === null,
      detectorUnavailable: this.road.isDetectorUnavailable,
      blocked: visibility === 'blocked',
      alertsOff: !this.settings.alertsOn,
      speedUnknown: this.settings.alertsOn && visibility !== undefined && ego.speedMps === null,
      dark: visibility === 'dark',
      speechFailed: this.announcer.hasSpeechFailed,
    };
  }

  private isHazardous(ego: EgoState, timestampMs: number): boolean {
    const observation = this.road.getObservation(timestampMs);
    if (observation?.isScoredCloseFollow || observation?.isCollisionImminent) return true;
    return (ego.longitudinalAccelMps2 ?? 0) <= -ROLLOVER_DEFERRAL_DECELERATION_MPS2;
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
    this.listener.onObservation?.(observation);

    const alert = this.announcer.getDisplayedAlert();
    if (alert === this.store.getState().alert) return;
    this.dimmer.wake(timestampMs);
    this.store.setState({ alert, isDimmed: false });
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

  private triggerClip(cause: ClipCause, triggerMs: number): void {
    const timestampMs = this.devices.clock.getTimestampMs();
    this.inactivity.lastActivityMs = timestampMs;
    this.clips.trigger(cause, triggerMs, this.egoMonitor.estimator.getPosition(timestampMs));
  }

  private handleForegroundChange(): void {
    this.egoMonitor.extendSensorDeadlines();
    this.update();
  }

  private handlePauseChange(reason: PauseReason | null, previousReason: PauseReason | null): void {
    const timestampMs = this.devices.clock.getTimestampMs();
    this.trip.setInterruption(reason, timestampMs);
    this.trip.flush(this.getProgress(), timestampMs);
    this.announcer.withdraw(reason === null ? 'paused' : 'resumed');
    if (reason === null) this.announcer.raise('resumed');
    else if (previousReason === null && reason !== 'heat') this.announcer.raise('paused');
  }

  private async end(state: 'finished' | 'interrupted', endMs: number): Promise<void> {
    this.cancelTick?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.egoMonitor.stop();
    this.vehicleAlerts.episodes.finish();
    this.road.detach();
    this.store.setState({ phase: 'ending', alert: null, isDimmed: false });
    this.wakeScreen();
    this.clips.openEmergencyContacts();
    this.trip.finish(state, this.getProgress(), endMs);
    try {
      const clipsWritten = this.clips.recorder.finish();
      this.camera?.update(false);
      await clipsWritten;
    } finally {
      this.devices.display.setKeepAwake(false);
      this.store.setState({ phase: 'ended' });
      this.listener.onEnded?.(this.tripId);
    }
  }
}
