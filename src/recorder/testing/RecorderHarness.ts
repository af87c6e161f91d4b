import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import type { PacketSource } from '../../../dev/recorder/PacketSource';
import type { KillMode } from '../../../dev/recorder/SimulatedRecording';
import { SimulatedVideoRecorder } from '../../../dev/recorder/SimulatedVideoRecorder';
import type { Coordinates } from '../../devices/LocationProvider';
import { openStorage, type Storage } from '../../storage/openStorage';
import type { Clip, ClipCause } from '../../storage/recordSchemas';
import { cloneDisk, type Disk } from '../../storage/testing/Disk';
import { Timeline } from '../../storage/Timeline';
import { EventRecorder, type TriggerResult } from '../EventRecorder';
import { recoverClips } from '../recoverClips';

export const TRIP_ID = 'trip-1';

/** An `EventRecorder` on stand-in devices, attached at time 0. */
export class RecorderHarness {
  readonly clock = new VirtualClock();
  readonly files = new MemoryFileStore();
  readonly keyValues = new MemoryKeyValueStore();
  readonly storage = openStorage(this.keyValues, this.files);
  readonly timeline = new Timeline(0, this.clock.getEpochMs());
  readonly finishedClips: Clip[] = [];
  readonly recorder: EventRecorder;
  stallCount = 0;
  videoRecorder: SimulatedVideoRecorder;

  constructor(private readonly source: PacketSource | null) {
    const { clock, files, storage, timeline } = this;
    this.recorder = new EventRecorder(
      { tripId: TRIP_ID, timeline, clock, files, storage },
      {
        onClipFinished: (clip) => this.finishedClips.push(clip),
        onRecorderStalled: () => (this.stallCount += 1),
      },
    );
    this.videoRecorder = this.openCamera();
  }

  openCamera(source = this.source): SimulatedVideoRecorder {
    this.videoRecorder = new SimulatedVideoRecorder({ clock: this.clock, files: this.files, source });
    this.recorder.attach(this.videoRecorder);
    return this.videoRecorder;
  }

  async triggerAt(
    timestampMs: number,
    cause: ClipCause = 'manual',
    position: Coordinates | null = null,
  ): Promise<TriggerResult> {
    await this.clock.advanceTo(timestampMs);
    return this.recorder.trigger(cause, timestampMs, position);
  }

  /** Triggers, and returns the clip as it is 1 s after its last frame. */
  async recordClipAt(timestampMs: number): Promise<Clip> {
    await this.triggerAt(timestampMs);
    await this.clock.advanceTo(timestampMs + 11_000);
    return this.finishedClips.at(-1)!;
  }

  async detachAt(timestampMs: number): Promise<void> {
    await this.clock.advanceTo(timestampMs);
    await Promise.all([this.recorder.detach(), this.clock.advanceBy(200)]);
  }

  async finish(): Promise<void> {
    await Promise.all([this.recorder.finish(), this.clock.advanceBy(2_000)]);
  }

  /** What the process leaves on disk when it dies now. */
  async kill(mode: KillMode): Promise<Disk> {
    const disk = cloneDisk(this);
    await this.videoRecorder.kill(mode, disk.files);
    return disk;
  }

  getRangeMs(clip: Clip): [number, number] {
    return [this.timeline.toTimestampMs(clip.startAt), this.timeline.toTimestampMs(clip.endAt)];
  }

  hasRolledOver(): boolean {
    const firstSegmentName = `${this.timeline.toEpochMs(0)}.mp4`;
    return this.getSegmentPaths().some((path) => !path.endsWith(firstSegmentName));
  }

  getSegmentPaths(): string[] {
    return this.files.getFilePaths().filter((path) => /^buffer\/.*\.mp4$/.test(path));
  }
}

export async function relaunch(disk: Disk): Promise<Disk & { storage: Storage; clips: Clip[] }> {
  const storage = openStorage(disk.keyValues, disk.files);
  return {
    ...disk,
    storage,
    clips: await recoverClips({ files: disk.files, storage, clock: new VirtualClock() }),
  };
}
