import type { Clock } from '../../src/devices/Clock';
import type { FileStore } from '../../src/devices/FileStore';
import type { RecordingFinishedListener, VideoRecording } from '../../src/devices/VideoRecorder';
import type { SessionRecorder } from './FakeCamera';

const WRITE_INTERVAL_MS = 1000;

/** Its file grows, so it counts as a working recorder, but holds no video: every clip ends as `failed`. */
export class FakeVideoRecorder implements SessionRecorder {
  private stopRecording: (() => void) | null = null;
  private isClosed = false;

  constructor(
    private readonly clock: Clock,
    private readonly files: FileStore,
  ) {}

  async startRecording(filePath: string, onFinished: RecordingFinishedListener): Promise<VideoRecording> {
    if (this.isClosed) throw new Error('The camera is closed.');
    if (this.stopRecording) throw new Error('A recording is already in progress.');
    const finish = (error: Error | null): void => {
      if (this.stopRecording !== stop) return;
      this.stopRecording = null;
      cancelWrite();
      void Promise.resolve(error).then(onFinished);
    };
    const write = (): void => {
      cancelWrite = this.clock.setTimer(WRITE_INTERVAL_MS, write);
      try {
        this.files.append(filePath, new Uint8Array(1));
      } catch (error) {
        finish(error as Error);
      }
    };
    const stop = (): void => finish(null);
    let cancelWrite = this.clock.setTimer(WRITE_INTERVAL_MS, write);
    this.stopRecording = stop;
    return { startTimestampMs: this.clock.getTimestampMs(), stop };
  }

  close(): void {
    this.isClosed = true;
    this.stopRecording?.();
  }
}
