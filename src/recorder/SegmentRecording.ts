import type { Clock } from '../devices/Clock';
import type { Unsubscribe } from '../devices/Subscription';
import type { VideoRecorder, VideoRecording } from '../devices/VideoRecorder';

/** Starting and stopping each take under a second on a working camera. */
const START_TIMEOUT_MS = 5_000;
/** Generous, because a file that is given up on before it is final may be unreadable. */
const STOP_TIMEOUT_MS = 8_000;

interface SegmentRecordingListener {
  onStarted(startTimestampMs: number): void;
  /** Called exactly once, also when the recording never started or never reported its end. */
  onFinished(error: unknown): void;
}

/** One native recording, which can be stopped at any stage and always finishes. */
export class SegmentRecording {
  state: 'starting' | 'recording' | 'stopping' | 'finished' = 'starting';
  isStopRequested = false;
  /** Resolves after `onFinished`. */
  readonly finished: Promise<void>;
  private resolveFinished!: () => void;
  private recording: VideoRecording | null = null;
  private cancelTimeout: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly listener: SegmentRecordingListener,
  ) {
    this.finished = new Promise((resolve) => (this.resolveFinished = resolve));
  }

  async start(recorder: VideoRecorder, filePath: string): Promise<void> {
    this.setTimeout(START_TIMEOUT_MS, 'start');
    try {
      this.recording = await recorder.startRecording(filePath, (error) => this.finish(error));
      if (this.state === 'finished') {
        // A recording that starts after its timeout would block every later one.
        this.recording.stop();
        return;
      }
      this.cancelTimeout?.();
      this.state = 'recording';
      this.listener.onStarted(this.recording.startTimestampMs);
      if (this.isStopRequested) this.stop();
    } catch (error) {
      this.finish(error);
    }
  }

  stop(): void {
    this.isStopRequested = true;
    if (this.state !== 'recording') return;
    this.state = 'stopping';
    this.setTimeout(STOP_TIMEOUT_MS, 'finish');
    this.recording?.stop();
  }

  private setTimeout(timeoutMs: number, action: string): void {
    this.cancelTimeout = this.clock.setTimer(timeoutMs, () =>
      this.finish(new Error(`The recording did not ${action} within ${timeoutMs} ms.`)),
    );
  }

  private finish(error: unknown): void {
    if (this.state === 'finished') return;
    this.state = 'finished';
    this.cancelTimeout?.();
    this.listener.onFinished(error);
    this.resolveFinished();
  }
}
