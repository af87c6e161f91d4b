import type { VideoRecorder } from '../devices/VideoRecorder';
import type { BufferDirectory, Segment } from './BufferDirectory';
import { BEFORE_TRIGGER_MS, isOverlapping, RETENTION_MS, type TimeRange } from './clipWindow';
import type { TripRecorderContext } from './RecorderContext';
import { RecorderWatchdog } from './RecorderWatchdog';
import { SegmentRecording } from './SegmentRecording';

/** Each rollover loses a moment of video; a longer segment takes more space, about 1 MB a second. */
const SEGMENT_DURATION_MS = 120_000;
/** Close following can last for an hour. */
const MAX_DEFERRED_DURATION_MS = 240_000;

export type BufferState = 'off' | 'filling' | 'ready' | 'failed';
type RolloverPolicy = 'allowed' | 'deferred' | 'forbidden';

/** The rolling buffer: records one segment after another while a recorder is attached. */
export class SegmentBuffer {
  /** Oldest first, including the one being recorded. */
  segments: Segment[] = [];
  private recorder: VideoRecorder | null = null;
  private active: { recording: SegmentRecording; segment: Segment } | null = null;
  private readonly watchdog: RecorderWatchdog;
  private readonly keptPaths = new Set<string>();
  private continuousSinceMs: number | null = null;
  private lastRequestEpochMs = 0;

  constructor(
    private readonly context: TripRecorderContext,
    private readonly directory: BufferDirectory,
    onStalled: () => void,
  ) {
    this.watchdog = new RecorderWatchdog(onStalled);
  }

  get isAttached(): boolean {
    return this.recorder !== null;
  }

  attach(recorder: VideoRecorder): void {
    this.recorder = recorder;
    this.startSegment();
  }

  /** Resolves when the last segment has finished. */
  detach(): Promise<void> {
    this.recorder = null;
    this.continuousSinceMs = null;
    this.active?.recording.stop();
    return this.waitForSegmentEnd();
  }

  /** Ends the current segment, which makes it readable, and starts the next. */
  rollOver(): void {
    this.active?.recording.stop();
  }

  waitForSegmentEnd(): Promise<void> {
    return this.active?.recording.finished ?? Promise.resolve();
  }

  getState(timestampMs: number): BufferState {
    if (!this.recorder) return 'off';
    if (this.watchdog.hasFailed) return 'failed';
    return timestampMs - (this.continuousSinceMs ?? Infinity) >= BEFORE_TRIGGER_MS ? 'ready' : 'filling';
  }

  /** Call about once a second: retries a failed start, checks for a stall, and rolls over when due. */
  update(policy: RolloverPolicy): void {
    const { clock, files, storage, timeline } = this.context;
    if (this.active?.recording.state !== 'recording') {
      this.startSegment();
      return;
    }
    const { filePath, startEpochMs } = this.active.segment;
    const timestampMs = clock.getTimestampMs();
    const durationMs = timeline.toEpochMs(timestampMs) - startEpochMs;
    const maxDurationMs = policy === 'deferred' ? MAX_DEFERRED_DURATION_MS : SEGMENT_DURATION_MS;
    storage.problems.attempt(filePath, () =>
      this.watchdog.addSize(files.getSizeBytes(filePath) ?? 0, timestampMs),
    );
    if (this.watchdog.isFileStalled(timestampMs)) {
      this.active.recording.stop();
      this.handleFailure(new Error(`${filePath} has stopped growing.`));
    } else if (policy !== 'forbidden' && durationMs >= maxDurationMs) {
      this.rollOver();
    }
  }

  /** A segment at `filePath` has become a clip's video, and must outlive the buffer. */
  keepFile(filePath: string): void {
    if (this.segments.some((segment) => segment.filePath === filePath)) this.keptPaths.add(filePath);
  }

  /** Deletes the segments that neither `neededRanges` nor a future trigger can need. */
  deleteExpiredSegments(neededRanges: TimeRange[]): void {
    const { clock, timeline } = this.context;
    const oldestNeededEpochMs = timeline.toEpochMs(clock.getTimestampMs()) - RETENTION_MS;
    this.segments = this.segments.filter(
      (segment) =>
        segment.endEpochMs > oldestNeededEpochMs ||
        neededRanges.some((range) => isOverlapping(segment, range)) ||
        !this.directory.deleteSegment(segment, this.keptPaths.has(segment.filePath)),
    );
  }

  private startSegment(): void {
    const { clock, timeline } = this.context;
    if (!this.recorder || this.active) return;
    // Unique even when two segments are requested within a millisecond.
    const startEpochMs = Math.max(timeline.toEpochMs(clock.getTimestampMs()), this.lastRequestEpochMs + 1);
    this.lastRequestEpochMs = startEpochMs;
    try {
      const segment = {
        filePath: this.directory.createSegmentPath(startEpochMs),
        startEpochMs,
        endEpochMs: Infinity,
      };
      const recording: SegmentRecording = new SegmentRecording(clock, {
        onStarted: (startTimestampMs) => this.handleStarted(segment, startTimestampMs),
        onFinished: (error) => this.handleFinished(segment, recording.isStopRequested, error),
      });
      this.segments.push(segment);
      this.active = { recording, segment };
      void recording.start(this.recorder, segment.filePath);
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private handleStarted(segment: Segment, startTimestampMs: number): void {
    segment.startEpochMs = this.context.timeline.toEpochMs(startTimestampMs);
    this.directory.markStart(segment);
    this.watchdog.watchNewFile(startTimestampMs);
    if (this.recorder) this.continuousSinceMs ??= startTimestampMs;
  }

  private handleFinished(segment: Segment, wasStopRequested: boolean, error: unknown): void {
    const { clock, timeline } = this.context;
    segment.endEpochMs = timeline.toEpochMs(clock.getTimestampMs());
    this.active = null;
    if (error || !wasStopRequested) this.handleFailure(error ?? new Error('The recording ended by itself.'));
    // After a failure the next `update` retries, so that a broken recorder is not restarted in a tight loop.
    else this.startSegment();
  }

  private handleFailure(error: unknown): void {
    this.context.storage.problems.reportFailure(this.directory.path, error);
    this.continuousSinceMs = null;
    if (this.recorder) this.watchdog.addFailure();
  }
}
