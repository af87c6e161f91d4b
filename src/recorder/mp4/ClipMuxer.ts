import { NullTarget, type EncodedPacket } from 'mediabunny';
import { BOX_HEADER_BYTES, concatenateBytes, countBytes, createBoxHeader } from './mp4Boxes';
import { Mp4Muxer } from './Mp4Muxer';
import type { VideoFormat } from './openVideoTrack';
import { setCreationTime } from './setCreationTime';

/**
 * Makes a regular MP4, index first, as a list of parts to append to a file. mediabunny writes the index, and
 * the packets follow it as they are: its `BufferTarget` would copy a 20 MB clip into 50 MB of new buffers,
 * in steps that block Hermes for over 50 ms.
 */
export class ClipMuxer {
  private readonly muxer: Mp4Muxer;
  private readonly headerBoxes: Uint8Array[] = [];
  private readonly payloads: Uint8Array[] = [];
  private muxedSizeBytes = 0;

  constructor(format: VideoFormat) {
    const target = new NullTarget();
    target.on('write', ({ end }) => (this.muxedSizeBytes = Math.max(this.muxedSizeBytes, end)));
    const addHeaderBox = (bytes: Uint8Array): number => this.headerBoxes.push(bytes.slice());
    this.muxer = new Mp4Muxer(format, target, {
      fastStart: 'in-memory',
      onFtyp: addHeaderBox,
      onMoov: addHeaderBox,
    });
  }

  start(): Promise<void> {
    return this.muxer.start();
  }

  addPacket(packet: EncodedPacket, positionMs: number): Promise<void> {
    this.payloads.push(packet.data);
    return this.muxer.addPacket(packet, positionMs);
  }

  async finalize(creationEpochMs: number): Promise<Uint8Array[]> {
    await this.muxer.finalize();
    const header = concatenateBytes(this.headerBoxes);
    setCreationTime(header, creationEpochMs);
    const parts = [
      header,
      createBoxHeader('mdat', BOX_HEADER_BYTES + countBytes(this.payloads)),
      ...this.payloads,
    ];
    if (countBytes(parts) !== this.muxedSizeBytes) {
      throw new Error(
        `The parts have ${countBytes(parts)} bytes, but the index is for ${this.muxedSizeBytes}.`,
      );
    }
    return parts;
  }
}
