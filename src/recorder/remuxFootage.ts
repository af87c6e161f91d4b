import type { EncodedPacket } from 'mediabunny';
import { AFTER_TRIGGER_MS, BEFORE_TRIGGER_MS, type ClipWindow, type TimeRange } from './clipWindow';
import type { Yielder } from './createYielder';
import { ClipMuxer } from './mp4/ClipMuxer';
import type { VideoTrack } from './mp4/openVideoTrack';
import type { Footage } from './openFootage';

const MAX_DURATION_MS = BEFORE_TRIGGER_MS + AFTER_TRIGGER_MS;
/** Phones write a key frame about every second. With a later one, the trigger would be far from the middle. */
const MAX_START_DELAY_MS = 2_000;
/** Absorbs the floating-point error of epoch times. */
const TOLERANCE_MS = 0.01;
/** Longer than a rollover's gap, and than the frames that a cut or a stop can drop. */
const MAX_MISSING_MS = 2_000;

export type CuttableFootage = Footage & { track: VideoTrack };

interface RemuxedVideo extends TimeRange {
  /** The file, in consecutive parts. */
  parts: Uint8Array[];
  /** It covers the trigger and the time after it, and has no gap but a rollover's. */
  isComplete: boolean;
}

/**
 * Copies the packets within `window` into one MP4, without decoding. `footages` are in time order and share a
 * format. The time between two of them stays in the timeline: players hold the frame before it.
 */
export async function remuxFootage(
  footages: [CuttableFootage, ...CuttableFootage[]],
  window: ClipWindow,
  yieldWhenDue: Yielder,
): Promise<RemuxedVideo> {
  const [first, second] = footages;
  const startPacket = await findStartPacket(first, window, second?.startEpochMs ?? Infinity);
  const startEpochMs = startPacket ? getEpochMs(first, startPacket) : (second ?? first).startEpochMs;
  const limitMs = Math.min(window.endEpochMs - startEpochMs, MAX_DURATION_MS);
  const muxer = new ClipMuxer(first.track.format);
  await muxer.start();
  let durationMs = 0;
  let longestGapMs = 0;

  for (const footage of footages) {
    const keyPacket = footage === first ? startPacket : footage.track.firstKeyPacket;
    if (!keyPacket) continue;
    // Start times are estimates, so two segments can appear to overlap.
    const keyPositionMs = Math.max(getEpochMs(footage, keyPacket) - startEpochMs, durationMs);
    longestGapMs = Math.max(longestGapMs, keyPositionMs - durationMs);
    let packet: EncodedPacket | null = keyPacket;
    while (packet) {
      const positionMs = keyPositionMs + (packet.timestamp - keyPacket.timestamp) * 1000;
      const endMs = positionMs + packet.duration * 1000;
      // Later packets in decode order may refer to this one, so none of them can be kept either.
      if (endMs > limitMs + TOLERANCE_MS) break;
      // The leading frames of an open GOP refer to packets before the key frame.
      if (packet.timestamp >= keyPacket.timestamp) {
        await muxer.addPacket(packet, positionMs);
        durationMs = Math.max(durationMs, endMs);
      }
      const pause = yieldWhenDue();
      if (pause) await pause;
      packet = await footage.track.packets.getNextPacket(packet);
    }
  }

  if (durationMs === 0) throw new Error('No frame lies within the clip window.');
  const parts = await muxer.finalize(startEpochMs);
  const longestMissingMs = Math.max(startEpochMs - window.triggerEpochMs, longestGapMs, limitMs - durationMs);
  const isComplete = longestMissingMs <= MAX_MISSING_MS;
  return { parts, startEpochMs, endEpochMs: startEpochMs + durationMs, isComplete };
}

/**
 * The first key packet within the window, or null when that is the one which starts the next footage. When it
 * is late and the one before the window is nearer, that one is used and the clip ends earlier.
 */
async function findStartPacket(
  footage: CuttableFootage,
  window: ClipWindow,
  nextFootageEpochMs: number,
): Promise<EncodedPacket | null> {
  const { packets, firstKeyPacket } = footage.track;
  const offsetS = (window.startEpochMs + TOLERANCE_MS - footage.startEpochMs) / 1000;
  const previous = await packets.getKeyPacket(firstKeyPacket.timestamp + offsetS);
  if (!previous) return firstKeyPacket;
  const advanceMs = window.startEpochMs - getEpochMs(footage, previous);
  if (advanceMs <= TOLERANCE_MS) return previous;
  const next = await packets.getNextKeyPacket(previous);
  const delayMs = (next ? getEpochMs(footage, next) : nextFootageEpochMs) - window.startEpochMs;
  return delayMs > Math.max(MAX_START_DELAY_MS, advanceMs) ? previous : next;
}

function getEpochMs(footage: CuttableFootage, packet: EncodedPacket): number {
  return footage.startEpochMs + (packet.timestamp - footage.track.firstKeyPacket.timestamp) * 1000;
}
