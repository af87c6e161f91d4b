import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface TestVideoOptions {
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

export interface VideoProbe {
  format: { duration: string; tags: { creation_time?: string } };
  streams: { codec_type: string; codec_name: string; side_data_list?: { rotation?: number }[] }[];
}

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
  return withTemporaryFile((filePath) => {
    run('ffmpeg', ['-f', 'lavfi', '-i', pattern, ...encoding, filePath]);
    return new Uint8Array(readFileSync(filePath));
  });
}

/** Every frame as ffmpeg decodes it, in presentation order. Throws at a decoding error. */
export function decodeFrames(mp4Bytes: Uint8Array): DecodedFrame[] {
  const output = ['-fps_mode', 'passthrough', '-enc_time_base', '1/1000', '-f', 'framemd5', '-'];
  return withTemporaryFile((filePath) => {
    writeFileSync(filePath, mp4Bytes);
    return run('ffmpeg', ['-xerror', '-err_detect', 'explode', '-threads', '1', '-i', filePath, ...output])
      .split('\n')
      .filter((line) => line !== '' && !line.startsWith('#'))
      .map((line) => line.split(/,\s*/))
      .map(([, , presentationTime, , , hash = '']) => ({ positionMs: Number(presentationTime), hash }));
  });
}

export function probeVideo(mp4Bytes: Uint8Array): VideoProbe {
  return withTemporaryFile((filePath) => {
    writeFileSync(filePath, mp4Bytes);
    return JSON.parse(
      run('ffprobe', ['-show_format', '-show_streams', '-of', 'json', filePath]),
    ) as VideoProbe;
  });
}

function run(command: string, commandArguments: string[]): string {
  return execFileSync(command, ['-v', 'error', ...commandArguments], { encoding: 'utf8', stdio: 'pipe' });
}

function withTemporaryFile<Result>(useFile: (filePath: string) => Result): Result {
  const directoryPath = mkdtempSync(join(tmpdir(), 'test-video-'));
  try {
    return useFile(join(directoryPath, 'video.mp4'));
  } finally {
    rmSync(directoryPath, { recursive: true });
  }
}
