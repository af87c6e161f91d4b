import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface TestVideoOptions {
  durationS?: number;
  frameRateHz?: number;
  size?: string;
  keyFrameIntervalS?: number;
  /** ffmpeg's codec arguments. */
  codecArguments?: string[];
}

export interface DecodedFrame {
  positionMs: number;
  /** Of the decoded pixels. */
  hash: string;
}

interface VideoProbe {
  format: { duration: string; tags: { creation_time?: string } };
  streams: { codec_type: string; codec_name: string; side_data_list?: { rotation?: number }[] }[];
}

/** Starting ffmpeg takes longer than decoding a test video, but many inputs at once slow it down too. */
const DECODE_BATCH_SIZE = 15;
const H264_WITH_B_FRAMES = ['-c:v', 'libx264', '-bf', '2', '-b_strategy', '0', '-sc_threshold', '0'];

/** An MP4 from ffmpeg in which every frame differs; by default H.264 with B-frames and 1 s GOPs. */
export function createTestVideo({
  durationS = 30,
  frameRateHz = 10,
  size = '64x48',
  keyFrameIntervalS = 1,
  codecArguments = H264_WITH_B_FRAMES,
}: TestVideoOptions = {}): Uint8Array {
  const pattern = `testsrc2=size=${size}:rate=${frameRateHz}:duration=${durationS},noise=alls=20:allf=t`;
  const encoding = [...codecArguments, '-g', String(keyFrameIntervalS * frameRateHz), '-pix_fmt', 'yuv420p'];
  return withTemporaryDirectory([], (directoryPath) => {
    run('ffmpeg', ['-f', 'lavfi', '-i', pattern, ...encoding, 'video.mp4'], directoryPath);
    return new Uint8Array(readFileSync(join(directoryPath, 'video.mp4')));
  });
}

/** Every frame as ffmpeg decodes it, in presentation order. Throws at a decoding error. */
export function decodeFrames(mp4Bytes: Uint8Array): DecodedFrame[] {
  return decodeVideos([mp4Bytes]).flat();
}

/** `decodeFrames` for each video. */
export function decodeVideos(videos: Uint8Array[]): DecodedFrame[][] {
  const batchCount = Math.ceil(videos.length / DECODE_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) =>
    decodeBatch(videos.slice(index * DECODE_BATCH_SIZE, (index + 1) * DECODE_BATCH_SIZE)),
  ).flat();
}

function decodeBatch(videos: Uint8Array[]): DecodedFrame[][] {
  const inputs = videos.flatMap((_, index) => [
    '-err_detect',
    'explode',
    '-threads',
    '1',
    '-i',
    `${index}.mp4`,
  ]);
  const maps = videos.flatMap((_, index) => ['-map', String(index)]);
  const output = [
    '-filter_threads',
    '1',
    '-fps_mode',
    'passthrough',
    '-enc_time_base',
    '1/1000',
    '-f',
    'framemd5',
    '-',
  ];
  const frames = videos.map((): DecodedFrame[] => []);
  const text = withTemporaryDirectory(videos, (path) =>
    run('ffmpeg', ['-xerror', ...inputs, ...maps, ...output], path),
  );
  for (const line of text.split('\n')) {
    const [videoIndex, , presentationTime, , , hash] = line.split(/,\s*/);
    if (hash) frames[Number(videoIndex)]?.push({ positionMs: Number(presentationTime), hash });
  }
  return frames;
}

export function probeVideo(mp4Bytes: Uint8Array): VideoProbe {
  const probeArguments = ['-show_format', '-show_streams', '-of', 'json', '0.mp4'];
  return JSON.parse(
    withTemporaryDirectory([mp4Bytes], (path) => run('ffprobe', probeArguments, path)),
  ) as VideoProbe;
}

function run(command: string, commandArguments: string[], cwd: string): string {
  return execFileSync(command, ['-v', 'error', ...commandArguments], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

/** The temporary directory holds the `videos` as 0.mp4, 1.mp4 and so on. */
function withTemporaryDirectory<Result>(
  videos: Uint8Array[],
  action: (directoryPath: string) => Result,
): Result {
  const directoryPath = mkdtempSync(join(tmpdir(), 'test-video-'));
  try {
    videos.forEach((bytes, index) => writeFileSync(join(directoryPath, `${index}.mp4`), bytes));
    return action(directoryPath);
  } finally {
    rmSync(directoryPath, { recursive: true });
  }
}
