import type { DriveDevices } from '../../src/devices/Devices';
import type { MotionSample } from '../../src/devices/MotionSensor';
import { FakeCamera } from './FakeCamera';
import { FakeDisplay } from './FakeDisplay';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeSpeaker } from './FakeSpeaker';
import { FakeStream } from './FakeStream';
import { FakeSystemStatus } from './FakeSystemStatus';
import { FakeVideoRecorder } from './FakeVideoRecorder';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { VirtualClock } from './VirtualClock';

export interface FakeDevices extends DriveDevices {
  clock: VirtualClock;
  camera: FakeCamera;
  motion: FakeStream<MotionSample>;
  location: FakeLocationProvider;
  speaker: FakeSpeaker;
  display: FakeDisplay;
  status: FakeSystemStatus;
  files: MemoryFileStore;
  keyValues: MemoryKeyValueStore;
}

/** A fresh install in English. Pass an earlier set's `files` and `keyValues` to imitate a relaunch. */
export function createFakeDevices(overrides: Partial<FakeDevices> = {}): FakeDevices {
  const clock = overrides.clock ?? new VirtualClock();
  const files = overrides.files ?? new MemoryFileStore();
  return {
    language: 'en',
    clock,
    camera: new FakeCamera(() => new FakeVideoRecorder(clock, files)),
    motion: new FakeStream(),
    location: new FakeLocationProvider(),
    speaker: new FakeSpeaker(clock),
    display: new FakeDisplay(),
    status: new FakeSystemStatus(),
    files,
    keyValues: new MemoryKeyValueStore(),
    ...overrides,
  };
}
