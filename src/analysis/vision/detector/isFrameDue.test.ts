import { isFrameDue } from './isFrameDue';

function countAnalysedFrames(frameRateHz: number, intervalMs: number): number {
  const timestampsMs: number[] = [];
  for (let index = 0; index < 10 * frameRateHz; index++) {
    const timestampMs = (1000 * index) / frameRateHz;
    if (isFrameDue(timestampMs, timestampsMs.at(-1) ?? -Infinity, intervalMs)) timestampsMs.push(timestampMs);
  }
  return timestampsMs.length;
}

test.each([10, 20, 28, 30])('analyses 8 frames a second of a %d fps camera at 125 ms', (frameRateHz) => {
  expect(countAnalysedFrames(frameRateHz, 125)).toBe(80);
});

test('analyses every frame of a slower camera', () => {
  expect(countAnalysedFrames(5, 100)).toBe(50);
});
