import type { Clock } from '../../src/devices/Clock';
import type { FileStore } from '../../src/devices/FileStore';
import type { Unsubscribe } from '../../src/devices/Subscription';
import { muxFragmentedRecording, muxRecording } from './muxRecording';
import type { PacketSource } from './PacketSource';

const GROWTH_INTERVAL_MS = 1_000;
/** Stands in for frames without an index: the file grows, and no player can read it. */
const UNINDEXED_BYTES = new Uint8Array(256).fill(0xff);

/**
 * What a killed process leaves: Android's file is readable up to its last whole second, iOS's has its
 * complete 10 s fragments, and a plain MP4 has no index.
 */
export type KillMode = 'readableToLastSecond' | 'fragmented' | 'unreadable';

/** The file of one recording, which grows from `startMs` on and is readable only once it is finalized. */
export class SimulatedRecording {
  private endMs = Infinity;
  private cancelGrowth: Unsubscribe;

  constructor(
    private readonly devices: { clock: Clock; files: FileStore; source: PacketSource | null },
    readonly filePath: string,
    readonly startMs: number,
    private readonly onWriteError: (error: Error) => void,
  ) {
    this.cancelGrowth = this.scheduleGrowth();
  }

  /** No frame is recorded after the first call. */
  stopCapture(): void {
    this.endMs = Math.min(this.endMs, this.devices.clock.getTimestampMs());
    this.cancelGrowth();
  }

  /** Null when there is no frame. */
  async muxFinalFile(): Promise<Uint8Array | null> {
    const { source } = this.devices;
    return source && muxRecording(source, this.startMs, this.endMs);
  }

  /** The file as a kill leaves it; null when it is unreadable. */
  async muxKilledFile(mode: KillMode): Promise<Uint8Array | null> {
    const { source } = this.devices;
    if (!source || mode === 'unreadable') return null;
    const { startMs, endMs } = this;
    if (mode === 'fragmented') return muxFragmentedRecording(source, startMs, endMs);
    return muxRecording(source, startMs, endMs - ((endMs - startMs) % 1000));
  }

  private scheduleGrowth(): Unsubscribe {
    return this.devices.clock.setTimer(GROWTH_INTERVAL_MS, () => {
      this.cancelGrowth = this.scheduleGrowth();
      try {
        this.devices.files.append(this.filePath, UNINDEXED_BYTES);
      } catch (error) {
        this.onWriteError(error as Error);
      }
    });
  }
}
