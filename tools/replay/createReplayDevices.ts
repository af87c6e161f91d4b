import { createFakeDevices, type FakeDevices } from '../../dev/fakes/createFakeDevices';
import { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { SimulatedVideoRecorder } from '../../dev/recorder/SimulatedVideoRecorder';
import type { Recording } from '../recording/readRecording';

/** The free space is whatever the recording last said, however much the app writes. */
class ReplayFileStore extends MemoryFileStore {
  reportedFreeBytes = this.freeBytes;

  override getFreeBytes(): number {
    return this.reportedFreeBytes;
  }
}

export interface ReplayDevices extends FakeDevices {
  files: ReplayFileStore;
}

export function createReplayDevices({ camera, video, detectionFrames }: Recording): ReplayDevices {
  const files = new ReplayFileStore();
  const devices = { ...createFakeDevices({ files }), files };
  devices.camera.isDetectorAvailable = video !== null || detectionFrames !== null;
  if (camera) devices.camera.geometry = camera.geometry;
  // Any start latency would lose the video's first key frame, and with it every frame up to the second.
  const recorderOptions = { clock: devices.clock, files, source: video?.packets ?? null, startLatencyMs: 0 };
  devices.camera.createRecorder = () => new SimulatedVideoRecorder(recorderOptions);
  return devices;
}
