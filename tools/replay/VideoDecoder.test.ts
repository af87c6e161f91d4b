import path from 'node:path';
import { createTestVideo } from '../../dev/recorder/testing/testVideo';
import { readVideo } from '../recording/readVideo';
import { writeRecording } from '../recording/testing/writeRecording';
import { VideoDecoder } from './VideoDecoder';

const bytes = createTestVideo({ durationS: 2, frameRateHz: 10 });

async function decodeFrames(frameIndices: number[]) {
  const video = await readVideo(path.join(writeRecording({ 'video.mp4': bytes }), 'video.mp4'));
  const decoder = new VideoDecoder(video);
  const frames: Buffer[] = [];
  try {
    for (const frameIndex of frameIndices)
      frames.push(Buffer.from((await decoder.readFrame(frameIndex)).pixels));
  } finally {
    decoder.close();
  }
  return frames;
}

test('a frame is the same whether or not earlier ones were skipped', async () => {
  const [, , third] = await decodeFrames([0, 1, 2]);

  expect(await decodeFrames([2])).toEqual([third]);
});

test('the last frame differs from the one before it', async () => {
  const [secondLast, last] = await decodeFrames([18, 19]);

  expect(last).not.toEqual(secondLast);
});

test('a frame past the end is an error that names the file', async () => {
  await expect(decodeFrames([40])).rejects.toThrow(/video.mp4: frame \d+ cannot be decoded/);
});
