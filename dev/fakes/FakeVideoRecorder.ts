import type { Clock } from '../../src/devices/Clock';
import type { RecordingFinishedListener, VideoRecording } from '../../src/devices/VideoRecorder';
import type { SessionRecorder } from './FakeCamera';

/** Starts and stops like a recorder but writes no footage, so every clip ends as `failed`. */
export class FakeVideoRecorder implements SessionRecorder {
  private onFinished: RecordingFinishedListener | null = null;
  private isClosed = false;

  constructor(private readonly clock: Clock) {}

  async startRecording(_filePath: string, onFinished: RecordingFinishedListener): Promise<VideoRecording> {
    if (this.isClosed) throw new Error('The camera is closed.');
    if (this.onFinished) throw new Error('A recording is already in progress.');
    this.onFinished = onFinished;
    return {
      startTimestampMs: this.clock.getTimestampMs(),
      stop: () => {
        if (this.onFinished === onFinished) this.finishRecording();
      },
    };
  }

  close(): void {
    this.isClosed = true;
    this.finishRecording();
  }

  private finishRecording(): void {
    const { onFinished } = this;
    this.onFinished = null;
    void Promise.resolve().then(() => onFinished?.(null));
  }
}
