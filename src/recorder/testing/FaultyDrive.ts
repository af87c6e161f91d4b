import { createFakeDevices, type FakeDevices } from '../../../dev/fakes/createFakeDevices';
import type { PacketSource } from '../../../dev/recorder/PacketSource';
import { SimulatedVideoRecorder } from '../../../dev/recorder/SimulatedVideoRecorder';
import { GRAVITY_MPS2 } from '../../analysis/units';
import { DriveSession } from '../../drive/DriveSession';
import { openStorage } from '../../storage/openStorage';
import { cloneDisk, type Disk } from '../../storage/testing/Disk';
import { isStorageLow } from '../isStorageLow';
import type { FaultPlan, PlannedFault, PlannedTrigger } from './createFaultPlan';

const STEP_MS = 100;
const MOTION_INTERVAL_MS = 20;
const IMPACT_FORCE_G = 4;
/** Long enough for the last clip to be written, and for Emergency contacts to open without it. */
const RUN_OUT_MS = 13_500;
const STOP_DURATION_MS = 2_000;

interface ObservedTrigger extends PlannedTrigger {
  /** The camera was on and there was enough space. */
  isClipExpected: boolean;
  /** An impact is detected a moment after it happens; the app then tries to store its event. */
  isDetected: boolean;
  /** Of the writes that succeeded from the detection to the end of the process. */
  writeCount: number;
  keyValueWriteCount: number;
}

/** Runs the real `DriveSession` through a `FaultPlan`, and observes it only from the outside. */
export class FaultyDrive {
  readonly devices: FakeDevices;
  readonly session: DriveSession;
  readonly triggers: ObservedTrigger[] = [];
  readonly emergencyTimestampsMs: number[] = [];
  readonly struckFaults: PlannedFault[] = [];
  /** By path: when each recording started, and the file that it had become when it finished. */
  readonly recordings = new Map<string, { startMs: number; bytes: Uint8Array | null }>();
  private videoRecorder: SimulatedVideoRecorder | null = null;
  private killed: { disk: Disk; written: Promise<void> | undefined } | null = null;
  private armedFaults: { fault: PlannedFault; remainingWriteCount: number }[] = [];
  private failingStore: { name: keyof Disk; untilMs: number } | null = null;

  constructor(
    readonly plan: FaultPlan,
    disk: Disk,
    source: PacketSource,
  ) {
    const devices = (this.devices = createFakeDevices(disk));
    devices.camera.createRecorder = () => this.createRecorder(source);
    this.session = new DriveSession(
      { devices, storage: openStorage(disk.keyValues, disk.files), isCameraPermitted: true },
      { onEmergencyContacts: (timestampMs) => this.killed || this.emergencyTimestampsMs.push(timestampMs) },
    );
    disk.files.beforeWrite = (path) => this.handleWrite('files', path);
    disk.keyValues.beforeWrite = (key) => this.handleWrite('keyValues', key);
  }

  get isKilled(): boolean {
    return this.killed !== null;
  }

  /** Returns what the process leaves on disk. */
  async run(): Promise<Disk> {
    const { clock } = this.devices;
    const endMs = this.plan.triggers.at(-1)!.timestampMs + RUN_OUT_MS;
    this.session.start();
    for (let timestampMs = 0; timestampMs <= endMs && !this.killed; timestampMs += STEP_MS) {
      await clock.advanceTo(timestampMs);
      this.step(timestampMs);
    }
    if (!this.killed) {
      // Not awaited: it never resolves when the kill strikes during the stop.
      void this.session.stop();
      await clock.advanceBy(STOP_DURATION_MS);
    }
    await this.killed?.written;
    const disk = this.killed?.disk ?? cloneDisk(this.devices);
    for (const [filePath, recording] of this.recordings) recording.bytes ??= readIfPresent(disk, filePath);
    return disk;
  }

  private step(timestampMs: number): void {
    for (const fault of this.plan.faults.filter((planned) => planned.timestampMs === timestampMs)) {
      if (fault.writeIndex === null) this.strike(fault);
      else this.armedFaults.push({ fault, remainingWriteCount: fault.writeIndex });
    }
    if (this.killed || this.session.store.getState().phase !== 'running') return;

    const trigger = this.plan.triggers.find((planned) => planned.timestampMs === timestampMs);
    if (trigger) {
      const isClipExpected = this.session.store.getState().recorder !== 'off' && this.isRecordingPossible();
      this.triggers.push({
        ...trigger,
        isClipExpected,
        isDetected: trigger.cause === 'manual',
        writeCount: 0,
        keyValueWriteCount: 0,
      });
    }
    if (trigger?.cause === 'manual') this.session.record();
    const z = trigger?.cause === 'impact' ? IMPACT_FORCE_G * GRAVITY_MPS2 : 0;
    // Sensors deliver in batches, so an impact's onset is already a step old.
    for (let ageMs = STEP_MS - MOTION_INTERVAL_MS; ageMs >= 0; ageMs -= MOTION_INTERVAL_MS) {
      const accelMps2 = { x: 0, y: GRAVITY_MPS2, z };
      this.devices.motion.emit({
        timestampMs: timestampMs - ageMs,
        accelMps2,
        gyroRadps: { x: 0, y: 0, z: 0 },
      });
    }
  }

  private isRecordingPossible(): boolean {
    return this.devices.camera.isOpen && !isStorageLow(this.devices.files);
  }

  private handleWrite(storeName: keyof Disk, location: string): void {
    if (this.killed) return;
    const lastTrigger = this.triggers.at(-1);
    if (lastTrigger && location.startsWith('events/')) lastTrigger.isDetected = true;
    const dueFaults = this.armedFaults.filter((armed) => armed.remainingWriteCount-- === 0);
    this.armedFaults = this.armedFaults.filter((armed) => armed.remainingWriteCount >= 0);
    for (const { fault } of dueFaults) this.strike(fault);
    if (this.killed) return;
    if (this.failingStore?.name === storeName) {
      if (this.devices.clock.getTimestampMs() >= this.failingStore.untilMs) this.failingStore = null;
      throw new Error('Injected write error.');
    }
    for (const trigger of this.triggers.filter(({ isDetected }) => isDetected)) {
      trigger.writeCount += 1;
      if (storeName === 'keyValues') trigger.keyValueWriteCount += 1;
    }
  }

  private strike(fault: PlannedFault): void {
    const { clock, files } = this.devices;
    if (this.killed) return;
    this.struckFaults.push(fault);
    const lastTrigger = this.triggers.at(-1);
    // The app has not reached the recorder with this impact yet, and may now have to refuse its clip.
    if (fault.type === 'fullDisk' && lastTrigger?.cause === 'impact' && lastTrigger.writeCount === 0) {
      lastTrigger.isClipExpected = false;
    }
    if (fault.type === 'kill') {
      const disk = cloneDisk(this.devices);
      this.killed = { disk, written: this.videoRecorder?.kill(this.plan.killMode, disk.files) };
    } else if (fault.type === 'fileWriteError' || fault.type === 'keyValueWriteError') {
      const name = fault.type === 'fileWriteError' ? 'files' : 'keyValues';
      this.failingStore = { name, untilMs: clock.getTimestampMs() + fault.durationMs };
    } else if (fault.type === 'fullDisk') {
      const { freeBytes } = files;
      // Room for a part of the clip, so that its write is torn.
      files.freeBytes = 3_000;
      if (fault.durationMs > 0) clock.setTimer(fault.durationMs, () => (files.freeBytes = freeBytes));
    } else {
      // A device event cannot interrupt JavaScript; it arrives at the next await.
      queueMicrotask(() => this.setDeviceFault(fault, true));
      clock.setTimer(fault.durationMs, () => this.setDeviceFault(fault, false));
    }
  }

  private setDeviceFault({ type }: PlannedFault, isActive: boolean): void {
    const { status, camera } = this.devices;
    if (type === 'call') status.isInCall.set(isActive);
    if (type === 'background') status.isInForeground.set(!isActive);
    if (type === 'seriousHeat') status.thermalState.set(isActive ? 'serious' : 'nominal');
    if (type === 'criticalHeat' && isActive) status.thermalState.set('critical');
    if (type === 'cameraTaken' && isActive) camera.interrupt();
    if (type === 'stop' && isActive) void this.session.stop();
  }

  private createRecorder(source: PacketSource): SimulatedVideoRecorder {
    const { clock, files } = this.devices;
    const recorder = new SimulatedVideoRecorder({ clock, files, source });
    const startRecording = recorder.startRecording.bind(recorder);
    recorder.startRecording = async (filePath, onFinished) => {
      const recording = await startRecording(filePath, (error) => {
        this.recordings.get(filePath)!.bytes = readIfPresent(this.devices, filePath);
        onFinished(error);
      });
      this.recordings.set(filePath, { startMs: recording.startTimestampMs, bytes: null });
      return recording;
    };
    return (this.videoRecorder = recorder);
  }
}

function readIfPresent({ files }: Disk, filePath: string): Uint8Array | null {
  return files.getSizeBytes(filePath) ? files.readFile(filePath) : null;
}
