import { EncodedPacket } from 'mediabunny';
import type { VideoFormat } from '../../../src/recorder/mp4/openVideoTrack';
import type { PacketSource } from '../../recorder/PacketSource';
import { paintToCover, type Picture } from './Picture';

/** VP9, which every Chromium build encodes. */
const CODEC = 'vp09.00.31.08';
/** Small enough to encode in software beside the app. */
const LONG_SIDE_PX = 800;
const BITRATE_BPS = 1_500_000;
const FRAME_DURATION_MS = 50;
const KEY_FRAME_INTERVAL_MS = 1000;
const MAX_QUEUED_FRAME_COUNT = 2;
/** Longer than any of the recorder's segments. */
const RETENTION_MS = 10 * 60_000;

/** Encodes the camera's picture as it plays, as the footage of the simulated recorder. */
export class LiveFootage implements PacketSource {
  readonly format: VideoFormat = { codec: 'vp9', decoderConfig: { codec: CODEC }, rotation: 0 };
  private readonly canvas = new OffscreenCanvas(1, 1);
  private readonly packets: EncodedPacket[] = [];
  private readonly encoder = new VideoEncoder({
    output: (chunk, metadata) => this.addPacket(chunk, metadata),
    error: reportError,
  });

  /** Call at every step of the drive. Frames between key frames are dropped while the encoder is busy. */
  addFrame(picture: Picture, timestampMs: number, isKeyFrameOnly: boolean): void {
    const keyFrame = timestampMs % KEY_FRAME_INTERVAL_MS === 0;
    if (!keyFrame && (isKeyFrameOnly || this.encoder.encodeQueueSize > MAX_QUEUED_FRAME_COUNT)) return;
    if (this.encoder.state === 'unconfigured') this.configure(picture);
    paintToCover(picture, this.canvas);
    const frame = new VideoFrame(this.canvas, {
      timestamp: timestampMs * 1000,
      duration: FRAME_DURATION_MS * 1000,
    });
    this.encoder.encode(frame, { keyFrame });
    frame.close();
  }

  async waitUntilIdle(): Promise<void> {
    if (this.encoder.state === 'configured') await this.encoder.flush();
  }

  getNextKeyFrameMs(timestampMs: number): number {
    return Math.ceil(timestampMs / KEY_FRAME_INTERVAL_MS) * KEY_FRAME_INTERVAL_MS;
  }

  getPackets(keyFrameMs: number, endMs: number): EncodedPacket[] {
    return this.packets.filter(({ timestamp }) => timestamp >= keyFrameMs / 1000 && timestamp < endMs / 1000);
  }

  private configure({ geometry }: Picture): void {
    const scale = LONG_SIDE_PX / Math.max(geometry.widthPx, geometry.heightPx);
    // Chroma subsampling needs even sizes.
    const toEvenSize = (sizePx: number): number => 2 * Math.round((sizePx * scale) / 2);
    const size = { width: toEvenSize(geometry.widthPx), height: toEvenSize(geometry.heightPx) };
    Object.assign(this.canvas, size);
    const framerate = 1000 / FRAME_DURATION_MS;
    this.encoder.configure({
      codec: CODEC,
      ...size,
      framerate,
      bitrate: BITRATE_BPS,
      // `realtime` lets the encoder drop frames, which would leave gaps in a clip.
      latencyMode: 'quality',
    });
  }

  private addPacket(chunk: EncodedVideoChunk, metadata?: EncodedVideoChunkMetadata): void {
    if (metadata?.decoderConfig) this.format.decoderConfig = metadata.decoderConfig;
    const packet = EncodedPacket.fromEncodedChunk(chunk);
    this.packets.push(packet);
    const oldestTimestampS = packet.timestamp - RETENTION_MS / 1000;
    while ((this.packets[0]?.timestamp ?? Infinity) < oldestTimestampS) this.packets.shift();
  }
}
