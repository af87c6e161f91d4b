import { ALL_FORMATS, BufferSource, Input, Logging, LogLevel } from 'mediabunny';
import { loadMp4Source, type PacketSource } from '../../dev/recorder/PacketSource';
import { InputError } from './InputError';
import { readInputFile } from './readInputFile';
import { MAX_RECORDING_DURATION_MS } from './timestamps';

/** The file is held in memory, and Node reads less than 2 GiB at once. */
const MAX_VIDEO_BYTES = 2000 * 1024 * 1024;

export interface Video {
  filePath: string;
  /** Upright, after the file's rotation. */
  widthPx: number;
  heightPx: number;
  frameRateHz: number;
  durationMs: number;
  packets: PacketSource;
}

/** Reads `video.mp4` without decoding it. */
export async function readVideo(filePath: string): Promise<Video> {
  const bytes = readInputFile(filePath, MAX_VIDEO_BYTES);
  // Its warnings would add lines to the one that reports the fault.
  Logging.level = LogLevel.Errors;
  const video = await parseVideo(filePath, bytes).catch((error: Error) => {
    throw new InputError(filePath, `is not a readable MP4 in H.264, HEVC, VP9 or AV1 (${error.message})`);
  });
  if (video.durationMs <= MAX_RECORDING_DURATION_MS) return video;
  throw new InputError(filePath, 'is longer than the limit of 24 h');
}

async function parseVideo(filePath: string, bytes: Uint8Array): Promise<Video> {
  const track = await new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  }).getPrimaryVideoTrack();
  if (!track) throw new Error('It has no video track.');
  const { packetCount, averagePacketRate } = await track.computePacketStats();
  if (packetCount === 0) throw new Error('It has no frames.');
  return {
    filePath,
    widthPx: await track.getDisplayWidth(),
    heightPx: await track.getDisplayHeight(),
    frameRateHz: averagePacketRate,
    durationMs: (await track.computeDuration()) * 1000,
    packets: await loadMp4Source(bytes),
  };
}
