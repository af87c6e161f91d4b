import {
  CustomSource,
  EncodedPacketSink,
  Input,
  MP4,
  QTFF,
  type EncodedPacket,
  type Rotation,
  type VideoCodec,
} from 'mediabunny';
import type { ByteSource } from './mp4Boxes';

export interface VideoFormat {
  codec: VideoCodec;
  decoderConfig: VideoDecoderConfig;
  rotation: Rotation;
}

export interface VideoTrack {
  format: VideoFormat;
  packets: EncodedPacketSink;
  firstKeyPacket: EncodedPacket;
  /** From `firstKeyPacket` to the end of the last frame. */
  durationMs: number;
}

/** Null when the file has no video frame; rejects when it cannot be parsed. */
export async function openVideoTrack(file: ByteSource): Promise<VideoTrack | null> {
  const source = new CustomSource({
    getSize: () => file.sizeBytes,
    read: (startBytes, endBytes) => file.read(startBytes, endBytes - startBytes),
    // Packets are read once, in order.
    maxCacheSize: 0,
  });
  const track = await new Input({ source, formats: [MP4, QTFF] }).getPrimaryVideoTrack();
  if (!track) return null;
  const packets = new EncodedPacketSink(track);
  const firstKeyPacket = await packets.getFirstKeyPacket();
  if (!firstKeyPacket) return null;
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) throw new Error('The video track has an unknown codec.');
  return {
    format: { codec, decoderConfig, rotation: await track.getRotation() },
    packets,
    firstKeyPacket,
    durationMs: ((await track.computeDuration()) - firstKeyPacket.timestamp) * 1000,
  };
}

/** Whether packets of both formats can share one track. */
export function isSameFormat(a: VideoFormat, b: VideoFormat): boolean {
  return serializeFormat(a) === serializeFormat(b);
}

function serializeFormat({ decoderConfig, rotation }: VideoFormat): string {
  const { codec, codedWidth, codedHeight, description } = decoderConfig;
  // mediabunny's MP4 reader returns the description, which holds the parameter sets, as a Uint8Array.
  return [codec, codedWidth, codedHeight, rotation, (description as Uint8Array | undefined)?.join()].join(
    ' ',
  );
}
