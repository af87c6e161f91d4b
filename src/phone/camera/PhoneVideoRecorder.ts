import type { CameraVideoOutput } from 'react-native-vision-camera';
import type { RecordingFinishedListener, VideoRecorder, VideoRecording } from '../../devices/VideoRecorder';
import type { ErrorLog } from '../ErrorLog';
import { phoneClock } from '../phoneClock';
import { convertUriToPath } from '../storage/convertUriToPath';
import type { PhoneFileStore } from '../storage/PhoneFileStore';
import { waitWithTimeout } from '../timers';

/** A file is final well within this time; a recorder that hangs must not keep the camera open. */
const FINISH_TIMEOUT_MS = 3_000;

interface ActiveRecording {
  recording: VideoRecording;
  finished: Promise<Error | null>;
}

export class PhoneVideoRecorder implements VideoRecorder {
  /** Set from the request to start until the file is final. */
  private active: Promise<ActiveRecording> | null = null;
  private isDisabled = false;

  constructor(
    private readonly output: CameraVideoOutput,
    private readonly files: PhoneFileStore,
    private readonly errorLog: ErrorLog,
  ) {}

  async startRecording(filePath: string, onFinished: RecordingFinishedListener): Promise<VideoRecording> {
    if (this.isDisabled) throw new Error(`Cannot record ${filePath}: the camera is closed or interrupted`);
    if (this.active) throw new Error(`Cannot record ${filePath}: the previous recording has not finished`);
    this.active = this.start(filePath);
    try {
      const { recording, finished } = await this.active;
      void finished.then((error) => {
        this.active = null;
        if (error) this.errorLog.add('Recording', error);
        onFinished(error);
      });
      return recording;
    } catch (error) {
      this.active = null;
      this.errorLog.add('Starting a recording', error);
      throw error;
    }
  }

  /** Refuses further recordings. On iOS, starting one without an active connection crashes the app. */
  disable(): void {
    this.isDisabled = true;
  }

  /** Resolves when the recording in progress, if any, is final. */
  async close(): Promise<void> {
    this.disable();
    const finished = this.active?.then((active) => {
      active.recording.stop();
      return active.finished;
    });
    if (finished) await waitWithTimeout(finished, FINISH_TIMEOUT_MS, 'the recording to finish');
  }

  private async start(filePath: string): Promise<ActiveRecording> {
    const recorder = await this.output.createRecorder({
      filePath: convertUriToPath(this.files.getUri(filePath)),
    });
    let isStoppable = true;
    let reportFinished!: RecordingFinishedListener;
    const finished = new Promise<Error | null>((resolve) => {
      reportFinished = (error) => {
        isStoppable = false;
        resolve(error);
      };
    });
    // On Android a recorder owns a thread and retains the callbacks that refer to it, so it is never collected.
    void finished.then(() => recorder.dispose());

    // Android never settles the start of a recording whose camera stops before its first frame.
    const started = recorder.startRecording(() => reportFinished(null), reportFinished);
    const hasStarted = await Promise.race([started.then(() => true), finished.then(() => false)]);
    if (!hasStarted) throw new Error(`The recording of ${filePath} ended before it started`);

    const stop = (): void => {
      // On iOS a stop applies to the output, so a late one would end the next recording.
      if (!isStoppable) return;
      isStoppable = false;
      recorder.stopRecording().catch((error) => this.errorLog.add('Stopping a recording', error));
    };
    return { recording: { startTimestampMs: phoneClock.getTimestampMs(), stop }, finished };
  }
}
