import type { Clock } from '../../src/devices/Clock';
import type { FileStore } from '../../src/devices/FileStore';
import type {
  RecordingFinishedListener,
  VideoRecorder,
  VideoRecording,
} from '../../src/devices/VideoRecorder';
import type { PacketSource } from './PacketSource';
import { SimulatedRecording, type KillMode } from './SimulatedRecording';

const DEFAULT_START_LATENCY_MS = 100;
const DEFAULT_STOP_LATENCY_MS = 150;
/** A phone starts within this time, even when the source's next key frame is further away. */
const MAX_START_LATENCY_MS = 1_000;

interface SimulatedRecorderOptions {
  clock: Clock;
  /** Where the recorder writes. */
  files: FileStore;
  /** Null records files that hold no frame. */
  source: PacketSource | null;
  startLatencyMs?: number;
  stopLatencyMs?: number;
}

interface ActiveRecording {
  file: SimulatedRecording;
  onFinished: RecordingFinishedListener;
  /** Null until the recording is asked to end. */
  finished: Promise<void> | null;
}

/**
 * One camera session's recorder. A real encoder begins each recording with a key frame; packets that are
 * already encoded cannot, so a recording begins at the source's next one and the frames before it are lost.
 */
export class SimulatedVideoRecorder implements VideoRecorder {
  private isStalled = false;
  private isClosed = false;
  private isStarting = false;
  private active: ActiveRecording | null = null;

  constructor(private readonly options: SimulatedRecorderOptions) {}

  async startRecording(filePath: string, onFinished: RecordingFinishedListener): Promise<VideoRecording> {
    const { clock, files, source, startLatencyMs = DEFAULT_START_LATENCY_MS } = this.options;
    this.requireOpenCamera();
    if (this.isStarting || this.active) throw new Error('A recording is already in progress.');
    const requestMs = clock.getTimestampMs();
    const startMs = source?.getNextKeyFrameMs(requestMs + startLatencyMs) ?? requestMs + startLatencyMs;
    this.isStarting = true;
    await this.waitForDelay(Math.min(startMs - requestMs, Math.max(startLatencyMs, MAX_START_LATENCY_MS)));
    this.isStarting = false;
    this.requireOpenCamera();
    files.append(filePath, new Uint8Array());

    const file = new SimulatedRecording(
      this.options,
      filePath,
      startMs,
      (error) => void this.finish(active, error),
    );
    const active: ActiveRecording = { file, onFinished, finished: null };
    this.active = active;
    if (this.isStalled) file.stopCapture();
    return { startTimestampMs: startMs, stop: () => void this.finish(active, null) };
  }

  /** Finishes a recording in progress, and rejects later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    if (this.active) await this.finish(this.active, null);
  }

  /** The encoder stops delivering frames without an error, until the camera is reopened. */
  stall(): void {
    this.isStalled = true;
    this.active?.file.stopCapture();
  }

  /**
   * Imitates the death of the process: no callback follows. Leaves the recording in progress in `files`,
   * which can be a clone of the recorder's store.
   */
  async kill(mode: KillMode, files = this.options.files): Promise<void> {
    const file = this.active?.file;
    this.isClosed = true;
    this.active = null;
    file?.stopCapture();
    const bytes = await file?.muxKilledFile(mode);
    if (file && bytes) replaceFile(files, file.filePath, bytes);
  }

  private finish(active: ActiveRecording, error: Error | null): Promise<void> {
    return (active.finished ??= this.finalizeFile(active, error));
  }

  private async finalizeFile(active: ActiveRecording, error: Error | null): Promise<void> {
    const { files, stopLatencyMs = DEFAULT_STOP_LATENCY_MS } = this.options;
    active.file.stopCapture();
    await this.waitForDelay(stopLatencyMs);
    const bytes = await active.file.muxFinalFile();
    if (this.active !== active) return;
    const writeError = bytes && replaceFile(files, active.file.filePath, bytes);
    // The process can be killed during that write.
    if (this.active !== active) return;
    this.active = null;
    active.onFinished(error ?? writeError);
  }

  private requireOpenCamera(): void {
    if (this.isClosed) throw new Error('The camera is closed.');
  }

  private waitForDelay(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.options.clock.setTimer(durationMs, resolve));
  }
}

/** Returns the error when the file could not be written, and is therefore unreadable. */
function replaceFile(files: FileStore, filePath: string, bytes: Uint8Array): Error | null {
  try {
    files.delete(filePath);
    files.append(filePath, bytes);
    return null;
  } catch (error) {
    return error as Error;
  }
}
