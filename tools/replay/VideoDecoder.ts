import { spawn, type ChildProcessByStdio } from 'node:child_process';
import path from 'node:path';
import { PassThrough, type Readable } from 'node:stream';
import type { RgbFrame } from '../../dev/detector/sampleCropWindow';
import { InputError } from '../recording/InputError';
import type { Video } from '../recording/readVideo';

const BYTES_PER_PIXEL = 3;
/** The `fifo` muxer lets ffmpeg decode this many frames ahead while the detector blocks this process. */
const DECODE_AHEAD_FRAME_COUNT = 8;

/** Decodes a video with ffmpeg into upright frames at its mean frame rate. */
export class VideoDecoder {
  private readonly process: ChildProcessByStdio<null, Readable, Readable>;
  private readonly chunks: AsyncIterator<Buffer>;
  /** Resolves when ffmpeg has ended, to its first error message. */
  private readonly ending: Promise<string>;
  private readonly frame: RgbFrame;
  private chunk: Buffer = Buffer.alloc(0);
  private nextFrameIndex = 0;

  constructor(private readonly video: Video) {
    const { filePath, widthPx, heightPx, frameRateHz } = video;
    this.frame = { widthPx, heightPx, pixels: new Uint8Array(widthPx * heightPx * BYTES_PER_PIXEL) };
    // Repeating the last frame absorbs rounding in the frame count.
    const filters = `fps=${frameRateHz}:start_time=0,tpad=stop_mode=clone:stop=2,scale=${widthPx}:${heightPx}`;
    const args = [
      ['-v', 'error', '-nostdin', '-i', path.resolve(filePath), '-map', '0:v:0', '-vf', filters],
      ['-c:v', 'rawvideo', '-pix_fmt', 'rgb24', '-f', 'fifo', '-fifo_format', 'rawvideo'],
      ['-queue_size', String(DECODE_AHEAD_FRAME_COUNT), 'pipe:1'],
    ];
    this.process = spawn('ffmpeg', args.flat(), { stdio: ['ignore', 'pipe', 'pipe'] });
    // Piped at once: Node discards the output of a process that exits before anything reads it.
    this.chunks = this.process.stdout.pipe(new PassThrough())[Symbol.asyncIterator]();
    this.ending = new Promise((resolve) => {
      let firstMessage: string | undefined;
      this.process.stderr.on('data', (text: Buffer) => (firstMessage ??= String(text).split('\n')[0]));
      this.process.on('error', (error) => resolve(`ffmpeg must be installed and on PATH: ${error.message}`));
      this.process.on('close', () => resolve(firstMessage ?? 'the video ends early'));
    });
  }

  /** `frameIndex` must increase between calls. The next call overwrites the frame's pixels. */
  async readFrame(frameIndex: number): Promise<RgbFrame> {
    for (; this.nextFrameIndex <= frameIndex; this.nextFrameIndex++) {
      await this.readNextFrame(this.nextFrameIndex === frameIndex);
    }
    return this.frame;
  }

  close(): void {
    this.process.stdout.destroy();
    this.process.kill('SIGKILL');
  }

  private async readNextFrame(isKept: boolean): Promise<void> {
    const { pixels } = this.frame;
    for (let offsetBytes = 0; offsetBytes < pixels.length;) {
      if (this.chunk.length === 0) this.chunk = await this.readChunk();
      const part = this.chunk.subarray(0, pixels.length - offsetBytes);
      if (isKept) pixels.set(part, offsetBytes);
      offsetBytes += part.length;
      this.chunk = this.chunk.subarray(part.length);
    }
  }

  private async readChunk(): Promise<Buffer> {
    const { done, value } = await this.chunks.next();
    if (!done) return value;
    throw new InputError(
      this.video.filePath,
      `frame ${this.nextFrameIndex} cannot be decoded (${await this.ending})`,
    );
  }
}
