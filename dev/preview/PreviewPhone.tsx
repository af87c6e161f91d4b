import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { KMH_PER_MPS } from '../../src/analysis/units';
import { loadClipCutter } from '../../src/recorder/loadClipCutter';
import { openStorage, type Storage } from '../../src/storage/openStorage';
import type { FakeAppDevices } from '../fakes/createFakeAppDevices';
import { SimulatedVideoRecorder } from '../recorder/SimulatedVideoRecorder';
import { SCENARIOS } from '../simulation/scenarios';
import type { Phase, SimulatedDrive } from '../simulation/SimulatedDrive';
import { BrowserSpeaker } from './BrowserSpeaker';
import { LiveFootage } from './camera/LiveFootage';
import type { PreviewCamera } from './camera/PreviewCamera';
import { ClockDriver } from './ClockDriver';
import { createSimulatedPhone } from './createSimulatedPhone';
import { POSITIONS, type PreviewOptions } from './previewOptions';
import { tapStartDrive } from './tapStartDrive';
import { VideoPicture } from './video/VideoPicture';

/** Under every harsh-event threshold. */
const GENTLE_ACCELERATION_MPS2 = 2.5;

export interface VideoInput {
  file: File;
  speedKmh: number;
  fieldOfViewDeg: number;
}

/** The app on a simulated phone that runs in real time. The panel and the browser tests act on its fields. */
export class PreviewPhone {
  readonly devices: FakeAppDevices;
  readonly drive: SimulatedDrive;
  readonly clockDriver: ClockDriver;
  private readonly camera: PreviewCamera;
  private readonly footage = new LiveFootage();
  private phases: Phase[];
  private isDriving = false;

  constructor(private readonly options: PreviewOptions) {
    const { start, scenario, language, orientation, position } = options;
    const isFirstLaunch = start === 'firstLaunch';
    const phone = createSimulatedPhone({
      language,
      orientation,
      isFirstLaunch,
      position: POSITIONS[position],
    });
    ({ devices: this.devices, drive: this.drive, camera: this.camera } = phone);
    this.devices.speaker = new BrowserSpeaker(this.devices.clock);
    this.clockDriver = new ClockDriver(this.devices.clock, () => this.footage.waitUntilIdle());
    this.phases = SCENARIOS[scenario].phases;
    this.restrictAccess();
  }

  /** With `video`, its picture and the real model replace the simulated road. */
  async launch(video: VideoInput | null): Promise<void> {
    const { devices } = this;
    if (video) await this.useVideo(video);
    await loadClipCutter();
    const { clock, files } = devices;
    devices.camera.createRecorder = () => new SimulatedVideoRecorder({ clock, files, source: this.footage });
    this.camera.frames.subscribe(() => {
      if (!devices.camera.isOpen) return;
      this.footage.addFrame(this.camera.picture, clock.getTimestampMs(), this.clockDriver.isSkipping);
    });
    devices.display.changes.subscribe(() => this.handleDisplayChange());

    createRoot(document.getElementById('root') as HTMLElement).render(<App devices={devices} />);
    void this.clockDriver.run();
    if (this.options.start === 'drive') await tapStartDrive(devices.language);
  }

  /** A copy of what the app has stored. */
  readStorage(): Storage {
    return openStorage(this.devices.keyValues.clone(), this.devices.files.clone());
  }

  private async useVideo({ file, speedKmh, fieldOfViewDeg }: VideoInput): Promise<void> {
    const picture = await VideoPicture.load(file, fieldOfViewDeg);
    this.camera.picture = picture;
    this.devices.camera.geometry = picture.geometry;
    this.drive.hasFrames = false;
    this.drive.steps.subscribe(() => void picture.analyseFrame(this.devices));
    this.phases = [createSpeedChange(0, speedKmh)];
  }

  private restrictAccess(): void {
    const { permissions, location } = this.devices;
    const { access, start } = this.options;
    const states = start === 'firstLaunch' ? permissions.answers : permissions.states;
    if (access === 'locationDenied') states.location = 'denied';
    if (access === 'locationApproximate') states.location = 'approximate';
    if (access === 'cameraDenied') states.camera = 'denied';
    if (access === 'motionDenied') states.motion = 'denied';
    if (access === 'locationOff') location.serviceState = 'off';
    if (access === 'noGpsHardware') location.serviceState = 'noGpsHardware';
  }

  /** The app keeps the screen awake for exactly the length of a drive; outside one the car is parked. */
  private handleDisplayChange(): void {
    const { isKeptAwake } = this.devices.display;
    if (isKeptAwake === this.isDriving) return;
    this.isDriving = isKeptAwake;
    const speedKmh = this.drive.vehicle.speedMps * KMH_PER_MPS;
    this.drive.play(isKeptAwake ? this.phases : [createSpeedChange(speedKmh, 0)]);
  }
}

function createSpeedChange(fromKmh: number, toKmh: number): Phase {
  return { durationS: Math.abs(toKmh - fromKmh) / KMH_PER_MPS / GENTLE_ACCELERATION_MPS2, speedKmh: toKmh };
}
