import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type IsobmffOutputFormatOptions,
} from 'mediabunny';
import type { VideoFormat } from './openVideoTrack';

/** Muxes encoded video packets, unchanged, into a silent MP4 in memory. */
export class Mp4Writer {
  private constructor(
    private readonly output: Output<Mp4OutputFormat, BufferTarget>,
    private readonly source: EncodedVideoPacketSource,
    private pendingMetadata: EncodedVideoChunkMetadata | undefined,
  ) {}

  /** By default the index comes last, so that packets are copied as they arrive, not all in `finalize`. */
  static async open(
    { codec, decoderConfig, rotation }: VideoFormat,
    options: IsobmffOutputFormatOptions = { fastStart: false },
  ): Promise<Mp4Writer> {
    const output = new Output({ format: new Mp4OutputFormat(options), target: new BufferTarget() });
    const source = new EncodedVideoPacketSource(codec);
    output.addVideoTrack(source, { rotation });
    await output.start();
    return new Mp4Writer(output, source, { decoderConfig });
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

  async finalize(): Promise<Uint8Array> {
    await this.output.finalize();
    const { buffer } = this.output.target;
    if (!buffer) throw new Error('The finalized output has no buffer.');
    return new Uint8Array(buffer);
  }
}
