import { createStore } from 'zustand/vanilla';
import type { DriveDevices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import type { Storage } from '../storage/openStorage';
import { Announcer } from './Announcer';
import type { DriveListener } from './DriveListener';
import { DrivePipeline } from './DrivePipeline';
import { INITIAL_DRIVE_STATE, type DriveState } from './DriveState';
import { ScreenDimmer } from './ScreenDimmer';
import type { TripEndState } from './TripWriter';

/** The rate of the readouts and of a clip's trace. Alerts do not wait for it. */
const TICK_INTERVAL_MS = 100;

interface DriveSessionOptions {
  devices: DriveDevices;
  storage: Storage;
  isCameraPermitted: boolean;
}

/** One trip's life cycle, from ready through running and ending to ended, and the state that its screen shows. */
export class DriveSession {
  readonly store = createStore<DriveState>(() => INITIAL_DRIVE_STATE);
  private readonly devices: DriveDevices;
  private readonly announcer: Announcer;
  private readonly pipeline: DrivePipeline;
  private readonly dimmer: ScreenDimmer;
  private subscriptions: Unsubscribe[] = [];
  private cancelTick: Unsubscribe | null = null;
  private ending: Promise<void> | null = null;

  /** Stores the new trip; throws when it cannot. */
  constructor(
    options: DriveSessionOptions,
    private readonly listener: DriveListener = {},
  ) {
    const { devices, storage } = options;
    this.devices = devices;
    this.announcer = new Announcer(devices, listener.onAlert);
    this.pipeline = new DrivePipeline({
      ...options,
      announcer: this.announcer,
      listener,
      onFrameAnalysed: (timestampMs) => this.showChangedAlert(timestampMs),
    });
    const { dimAfterMin } = storage.settings.getState();
    this.dimmer = new ScreenDimmer(devices.display, dimAfterMin, devices.clock.getTimestampMs());
  }

  get tripId(): string {
    return this.pipeline.trip.tripId;
  }

  start(): void {
    const { status, display } = this.devices;
    this.store.setState({ phase: 'running' });
    display.setKeepAwake(true);
    this.announcer.raise('driveStarted');
    this.pipeline.egoMonitor.start();
    // Timers may be suspended when these change, so each one updates the session at once.
    this.subscriptions = [
      status.isInCall.subscribe(() => this.update()),
      status.thermalState.subscribe(() => this.update()),
      status.isInForeground.subscribe(() => this.handleForegroundChange()),
    ];
    this.tick();
  }

  record(): void {
    if (this.store.getState().phase !== 'running') return;
    this.pipeline.triggerClip('manual', this.devices.clock.getTimestampMs());
  }

  /** Restores the brightness for a while. */
  wakeScreen(): void {
    this.dimmer.wake(this.devices.clock.getTimestampMs());
  }

  /** Call when the driver opens Emergency contacts, so that it closes by itself once the car has left. */
  noteEmergencyContactsOpened(): void {
    this.pipeline.clips.emergencyContacts.restartAutoClose(this.devices.clock.getTimestampMs());
  }

  /** Resolves when the trip and its clips are stored. */
  stop(): Promise<void> {
    return (this.ending ??= this.end('finished', this.devices.clock.getTimestampMs()));
  }

  private tick(): void {
    this.cancelTick = this.devices.clock.setTimer(TICK_INTERVAL_MS, () => this.tick());
    this.update();
  }

  private update(): void {
    const { clock, status } = this.devices;
    const { inactivity } = this.pipeline;
    const timestampMs = clock.getTimestampMs();
    if (status.thermalState.get() === 'critical') {
      this.announcer.raise('heatCritical');
      this.ending ??= this.end('interrupted', timestampMs);
    } else if (inactivity.hasExpired(timestampMs)) {
      this.announcer.raise('driveForgotten');
      this.ending ??= this.end('finished', inactivity.lastActivityMs);
    } else {
      this.updateRunning(timestampMs);
    }
  }

  private updateRunning(timestampMs: number): void {
    const isInForeground = this.devices.status.isInForeground.get();
    const readouts = this.pipeline.update(isInForeground, timestampMs);
    const alert = this.announcer.getDisplayedAlert();
    if (alert || !isInForeground) this.dimmer.wake(timestampMs);
    else this.dimmer.update(timestampMs);
    this.store.setState({ ...readouts, alert });
  }

  private showChangedAlert(timestampMs: number): void {
    const alert = this.announcer.getDisplayedAlert();
    if (alert === this.store.getState().alert) return;
    this.dimmer.wake(timestampMs);
    this.store.setState({ alert });
  }

  private handleForegroundChange(): void {
    this.pipeline.egoMonitor.extendSensorDeadlines();
    this.update();
  }

  private async end(state: TripEndState, endMs: number): Promise<void> {
    this.cancelTick?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.pipeline.stopAnalysis();
    this.store.setState({ phase: 'ending', alert: null });
    this.wakeScreen();
    this.pipeline.finishTrip(state, endMs);
    try {
      await this.pipeline.finishClips();
    } finally {
      this.devices.display.setKeepAwake(false);
      this.store.setState({ phase: 'ended' });
      this.listener.onEnded?.(this.tripId);
    }
  }
}
