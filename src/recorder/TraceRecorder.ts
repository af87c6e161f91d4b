import type { Storage } from '../storage/openStorage';
import type { TraceSample } from '../storage/recordSchemas';
import { getClipTracePath } from '../storage/storageLayout';
import { AFTER_TRIGGER_MS, BEFORE_TRIGGER_MS, RETENTION_MS } from './clipWindow';

type TimedSample = Omit<TraceSample, 'offsetMs'> & { timestampMs: number };

interface OpenTrace {
  clipId: string;
  triggerMs: number;
  unsavedSamples: TraceSample[];
}

/** Keeps the latest speed and force samples, and stores those within each clip's window. */
export class TraceRecorder {
  private readonly recentSamples: TimedSample[] = [];
  private openTraces: OpenTrace[] = [];
  private latestMs = -Infinity;

  constructor(private readonly storage: Storage) {}

  addSample(sample: TimedSample): void {
    if (!Number.isFinite(sample.timestampMs) || sample.timestampMs <= this.latestMs) return;
    this.latestMs = sample.timestampMs;
    this.recentSamples.push(sample);
    while ((this.recentSamples[0]?.timestampMs ?? Infinity) < this.latestMs - RETENTION_MS) {
      this.recentSamples.shift();
    }
    for (const trace of this.openTraces) addToTrace(trace, sample);
  }

  openTrace(clipId: string, triggerMs: number): void {
    const trace = { clipId, triggerMs, unsavedSamples: [] };
    for (const sample of this.recentSamples) addToTrace(trace, sample);
    this.openTraces.push(trace);
    this.flush();
  }

  /** Samples that cannot be written are kept for the next call. */
  flush(): void {
    const { clips, problems } = this.storage;
    for (const trace of this.openTraces) {
      // Without a record, nothing would ever delete the file.
      if (!clips.get(trace.clipId)) continue;
      problems.attempt(getClipTracePath(trace.clipId), () => {
        clips.appendTrace(trace.clipId, trace.unsavedSamples);
        trace.unsavedSamples = [];
      });
    }
    this.openTraces = this.openTraces.filter(
      (trace) => trace.unsavedSamples.length > 0 || this.latestMs < trace.triggerMs + AFTER_TRIGGER_MS,
    );
  }
}

function addToTrace(trace: OpenTrace, { timestampMs, forceG, speedKmh }: TimedSample): void {
  const offsetMs = timestampMs - trace.triggerMs;
  if (offsetMs >= -BEFORE_TRIGGER_MS && offsetMs <= AFTER_TRIGGER_MS) {
    trace.unsavedSamples.push({ offsetMs, forceG, speedKmh });
  }
}
