import { type CloseFollowEpisode, CloseFollowEpisodes } from './CloseFollowEpisodes';

function collectEpisodes(frames: { timestampMs: number; timeGapS: number }[]) {
  const found: CloseFollowEpisode[] = [];
  const episodes = new CloseFollowEpisodes((episode) => found.push(episode));
  for (const { timestampMs, timeGapS } of frames) {
    episodes.update(timestampMs);
    episodes.addCloseFrame(timestampMs, timeGapS, 10, null);
  }
  episodes.finish();
  return found;
}

test.each([
  [2999, 1],
  [3000, 2],
])('a break of %i ms gives %i events', (breakMs, expectedCount) => {
  const frames = [0, breakMs].map((timestampMs) => ({ timestampMs, timeGapS: 0.8 }));
  expect(collectEpisodes(frames)).toHaveLength(expectedCount);
});

test('an event has the time of its onset and its shortest gap', () => {
  const frames = [0.9, 0.6, 0.8].map((timeGapS, index) => ({ timestampMs: 500 + index * 100, timeGapS }));
  expect(collectEpisodes(frames)).toMatchObject([{ timestampMs: 500, magnitude: 0.6 }]);
});
