import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type IsobmffOutputFormatOptions,
  type Target,
} from 'mediabunny';
import type { VideoFormat } from './openVideoTrack';

/** Muxes encoded video packets, unchanged, into a silent MP4. */
export class Mp4Muxer {
  private readonly output: Output;
  private readonly source: EncodedVideoPacketSource;
  private pendingMetadata: EncodedVideoChunkMetadata | undefined;

  constructor(
    { codec, decoderConfig, rotation }: VideoFormat,
    target: Target,
    options: IsobmffOutputFormatOptions,
  ) {
    this.output = new Output({ format: new Mp4OutputFormat(options), target });
    this.source = new EncodedVideoPacketSource(codec);
    this.output.addVideoTrack(this.source, { rotation });
    this.pendingMetadata = { decoderConfig };
  }

  start(): Promise<void> {
    return this.output.start();
  }

  /** Call in decode order, starting with a key packet. `positionMs` is its presentation time in the file. */
  addPacket(packet: EncodedPacket, positionMs: number): Promise<void> {
    const metadata = this.pendingMetadata;
    this.pendingMetadata = undefined;
    return this.source.add(
      new EncodedPacket(packet.data, packet.type, positionMs / 1000, packet.duration),
      metadata,
    );
  }

  finalize(): Promise<void> {
    return this.output.finalize();
  }
}
