import type { EncodedPacket } from 'mediabunny';
import type { FileReader } from '../../devices/FileStore';
import { openVideoTrack } from '../../recorder/mp4/openVideoTrack';

export interface VideoMeasurement {
  widthPx: number;
  heightPx: number;
  codec: string;
  frameRateHz: number;
  /** The longest time without a frame, beyond the usual time between two. */
  longestGapMs: number;
}

export async function measureVideo(reader: FileReader): Promise<VideoMeasurement> {
  const track = await openVideoTrack(reader);
  if (!track) throw new Error('The file holds no video.');
  const timestampsS: number[] = [];
  let packet: EncodedPacket | null = track.firstKeyPacket;
  for (; packet; packet = await track.packets.getNextPacket(packet)) timestampsS.push(packet.timestamp);

  timestampsS.sort((a, b) => a - b);
  const intervalsS = timestampsS.slice(1).map((timestampS, index) => timestampS - (timestampsS[index] ?? 0));
  const medianS = intervalsS.sort((a, b) => a - b)[Math.floor(intervalsS.length / 2)];
  if (!medianS) throw new Error(`The video has only ${timestampsS.length} frames.`);
  const { codec, decoderConfig } = track.format;
  return {
    widthPx: decoderConfig.codedWidth ?? 0,
    heightPx: decoderConfig.codedHeight ?? 0,
    codec,
    frameRateHz: 1 / medianS,
    longestGapMs: (Math.max(...intervalsS) - medianS) * 1000,
  };
}
