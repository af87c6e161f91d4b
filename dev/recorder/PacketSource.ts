import { EncodedPacket } from 'mediabunny';
import { createByteSource } from '../../src/recorder/mp4/mp4Boxes';
import { openVideoTrack, type VideoFormat } from '../../src/recorder/mp4/openVideoTrack';

/** Absorbs the floating-point error of converting between seconds and milliseconds. */
const TOLERANCE_MS = 0.001;

/** The camera's picture, already encoded. Packet timestamps are the clock's time, in seconds. */
export interface PacketSource {
  readonly format: VideoFormat;
  /** The time of the first key frame at or after `timestampMs`; null when no more frames will come. */
  getNextKeyFrameMs(timestampMs: number): number | null;
  /** In decode order: the key frame at `keyFrameMs`, up to the first packet captured at or after `endMs`. */
  getPackets(keyFrameMs: number, endMs: number): EncodedPacket[];
}

/** The video of an MP4, whose first frame is at time 0. */
export async function loadMp4Source(bytes: Uint8Array, { isLooped = false } = {}): Promise<PacketSource> {
  const track = await openVideoTrack(createByteSource(bytes));
  if (!track) throw new Error('bytes hold no video.');
  const packets: EncodedPacket[] = [];
  let packet: EncodedPacket | null = track.firstKeyPacket;
  for (; packet; packet = await track.packets.getNextPacket(packet)) {
    packets.push(packet.clone({ timestamp: packet.timestamp - track.firstKeyPacket.timestamp }));
  }
  return createPacketSource(track.format, packets, isLooped ? track.durationMs : null);
}

/** `packets` are in decode order from a key frame at time 0, and repeat every `loopDurationMs`. */
function createPacketSource(
  format: VideoFormat,
  packets: EncodedPacket[],
  loopDurationMs: number | null,
): PacketSource {
  const keyIndices = packets.flatMap((packet, index) => (packet.type === 'key' ? index : []));

  /** `index` counts on through the repetitions. */
  function getPacket(index: number): EncodedPacket | undefined {
    if (loopDurationMs === null) return packets[index];
    const packet = packets[index % packets.length] as EncodedPacket;
    const timestampS = packet.timestamp + (Math.floor(index / packets.length) * loopDurationMs) / 1000;
    return new EncodedPacket(packet.data, packet.type, timestampS, packet.duration);
  }

  function findKeyIndex(timestampMs: number): number {
    const loopIndex = loopDurationMs === null ? 0 : Math.floor(timestampMs / loopDurationMs);
    const offsetMs = timestampMs - loopIndex * (loopDurationMs ?? 0) - TOLERANCE_MS;
    const keyIndex = keyIndices.find(
      (index) => (packets[index] as EncodedPacket).timestamp * 1000 >= offsetMs,
    );
    return loopIndex * packets.length + (keyIndex ?? packets.length);
  }

  return {
    format,
    getNextKeyFrameMs(timestampMs) {
      const packet = getPacket(findKeyIndex(timestampMs));
      return packet ? packet.timestamp * 1000 : null;
    },
    getPackets(keyFrameMs, endMs) {
      const selectedPackets: EncodedPacket[] = [];
      for (let index = findKeyIndex(keyFrameMs); ; index++) {
        const packet = getPacket(index);
        if (!packet || packet.timestamp * 1000 >= endMs - TOLERANCE_MS) return selectedPackets;
        selectedPackets.push(packet);
      }
    },
  };
}
