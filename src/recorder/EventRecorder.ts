import type { Coordinates } from '../devices/LocationProvider';
import type { Unsubscribe } from '../devices/Subscription';
import type { VideoRecorder } from '../devices/VideoRecorder';
import type { Clip, ClipCause } from '../storage/recordSchemas';
import { BufferDirectory } from './BufferDirectory';
import { AFTER_TRIGGER_MS, createSavingClip, getClipWindow, isOverlapping } from './clipWindow';
import { isStorageLow } from './isStorageLow';
import { loadClipCutter } from './loadClipCutter';
import { PendingClip } from './PendingClip';
import type { TripRecorderContext } from './RecorderContext';
import { SegmentBuffer, type BufferState } from './SegmentBuffer';
import { TraceRecorder } from './TraceRecorder';
import { writeClipVideo } from './writeClipVideo';

const TICK_INTERVAL_MS = 1_000;

export type TriggerResult = 'started' | 'upgraded' | 'ignored' | 'lowStorage' | 'noFootage';

interface EventRecorderListener {
  /** Called exactly once for each started clip, in the order of their triggers, even when storage fails. */
  onClipFinished(clip: Clip): void;
  /** Restarting the recording has not helped: reopen the camera. */
  onRecorderStalled(): void;
}

interface RecorderStatus {
  buffer: BufferState;
  /** When the open clip ends; null without one. */
  savingUntilMs: number | null;
}

/** One trip's event recorder: buffers video, and saves the 10 s before and after each trigger as a clip. */
export class EventRecorder {
  private readonly directory: BufferDirectory;
  private readonly buffer: SegmentBuffer;
  private readonly traces: TraceRecorder;
  private openClip: { pending: PendingClip; cancelTimer: Unsubscribe } | null = null;
  private savingUntilMs = -Infinity;
  private pendingClips: PendingClip[] = [];
  private clipsWritten = Promise.resolve();
  private isRolloverDeferred = false;
  private isFinished = false;
  private cancelTick: Unsubscribe | null = null;

  constructor(
    private readonly context: TripRecorderContext,
    private readonly listener: EventRecorderListener,
  ) {
    this.directory = new BufferDirectory(context.tripId, context.files, context.storage);
    this.buffer = new SegmentBuffer(context, this.directory, () => {
      // Reopening the camera cannot cure a full disk.
      if (!this.isStorageLow()) listener.onRecorderStalled();
    });
    this.traces = new TraceRecorder(context.storage);
  }

  /** The camera has opened: starts buffering. */
  attach(recorder: VideoRecorder): void {
    if (this.isFinished) return;
    this.buffer.attach(recorder);
    if (this.cancelTick) return;
    this.scheduleTick();
    // Evaluated now, so that it does not delay the first clip.
    loadClipCutter().catch((error: unknown) => this.reportFailure(error));
  }

  /** The camera is going or gone: an open clip ends as `partial`. Resolves when the camera can be closed. */
  detach(): Promise<void> {
    const segmentEnded = this.buffer.detach();
    this.closeClip(segmentEnded);
    return segmentEnded;
  }

  trigger(cause: ClipCause, timestampMs: number, position: Coordinates | null): TriggerResult {
    const { tripId, timeline, clock, storage } = this.context;
    const isWithinLastClip = timestampMs <= this.savingUntilMs;
    if (this.openClip && isWithinLastClip) return this.upgradeClip(this.openClip.pending, cause);
    if (this.isStorageLow()) return 'lowStorage';
    const clip = createSavingClip(tripId, cause, timeline.toEpochMs(timestampMs), position);
    if (!this.buffer.isAttached) {
      // With the camera off, the last clip already holds all the footage; only an impact justifies another.
      const hasFootage = this.buffer.segments.some((segment) => isOverlapping(segment, getClipWindow(clip)));
      if (this.isFinished || !hasFootage || (isWithinLastClip && cause !== 'impact')) return 'noFootage';
    }

    // The last clip's timer may be overdue. It then waits for this clip's rollover, since one now would
    // lose the moment itself.
    this.closeClip(this.buffer.waitForSegmentEnd());
    const pending = new PendingClip(clip, storage, this.directory);
    pending.store();
    this.pendingClips.push(pending);
    this.traces.openTrace(clip.id, timestampMs);
    this.savingUntilMs = timestampMs + AFTER_TRIGGER_MS;
    const cancelTimer = clock.setTimer(this.savingUntilMs - clock.getTimestampMs(), () =>
      this.completeClip(),
    );
    this.openClip = { pending, cancelTimer };
    if (!this.buffer.isAttached) this.closeClip(this.buffer.waitForSegmentEnd());
    return 'started';
  }

  /** Call about 10 times a second. */
  addTraceSample(timestampMs: number, forceG: number | null, speedKmh: number | null): void {
    this.traces.addSample({ timestampMs, forceG, speedKmh });
  }

  /** Postpones a routine rollover while a crash is more likely than usual. */
  setRolloverDeferred(isDeferred: boolean): void {
    this.isRolloverDeferred = isDeferred;
  }

  getStatus(timestampMs: number): RecorderStatus {
    return {
      buffer: this.buffer.getState(timestampMs),
      savingUntilMs: this.openClip ? this.savingUntilMs : null,
    };
  }

  /** False when the free space cannot be read: that must not cost a clip. */
  isStorageLow(): boolean {
    try {
      return isStorageLow(this.context.files);
    } catch (error) {
      this.reportFailure(error);
      return false;
    }
  }

  /** Ends the trip: writes its clips, then deletes the buffer unless recovery still needs it. */
  async finish(): Promise<void> {
    this.isFinished = true;
    this.cancelTick?.();
    await this.detach();
    await this.clipsWritten;
    this.storePending();
    if (this.pendingClips.length > 0) return;
    this.context.storage.problems.attempt(this.directory.path, () => this.directory.deleteTemporaryFiles());
  }

  private upgradeClip(pending: PendingClip, cause: ClipCause): TriggerResult {
    if (cause !== 'impact' || pending.clip.cause !== 'minorImpact') return 'ignored';
    pending.update({ ...pending.clip, cause });
    return 'upgraded';
  }

  private completeClip(): void {
    const segmentEnded = this.buffer.waitForSegmentEnd();
    this.buffer.rollOver();
    this.closeClip(segmentEnded, true);
  }

  /** Queues the open clip to be written once `segmentEnded`, since only a finished segment is readable. */
  private closeClip(segmentEnded: Promise<void>, isOnTime = false): void {
    if (!this.openClip) return;
    const { pending, cancelTimer } = this.openClip;
    const hasReachedEnd = isOnTime || this.context.clock.getTimestampMs() >= this.savingUntilMs;
    this.openClip = null;
    cancelTimer();
    this.clipsWritten = this.clipsWritten
      .then(() => segmentEnded)
      .then(() => this.writeClip(pending, hasReachedEnd))
      .catch((error: unknown) => this.reportFailure(error));
  }

  private async writeClip(pending: PendingClip, hasReachedEnd: boolean): Promise<void> {
    this.storePending();
    const segments = this.buffer.segments.filter((segment) => segment.endEpochMs !== Infinity);
    const clip = await writeClipVideo(this.context, pending.clip, segments, hasReachedEnd);
    this.buffer.keepFile(clip.filePath);
    pending.update(clip);
    this.listener.onClipFinished(clip);
  }

  private scheduleTick(): void {
    this.cancelTick = this.context.clock.setTimer(TICK_INTERVAL_MS, () => {
      this.scheduleTick();
      this.storePending();
      this.buffer.deleteExpiredSegments(this.pendingClips.map(({ clip }) => getClipWindow(clip)));
      this.buffer.update(this.openClip ? 'forbidden' : this.isRolloverDeferred ? 'deferred' : 'allowed');
    });
  }

  private storePending(): void {
    for (const pending of this.pendingClips) pending.store();
    this.pendingClips = this.pendingClips.filter((pending) => !pending.isSettled);
    this.traces.flush();
  }

  private reportFailure(error: unknown): void {
    this.context.storage.problems.reportFailure(this.directory.path, error);
  }
}
