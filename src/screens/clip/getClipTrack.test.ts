import { getClipTrack } from './getClipTrack';
import type { ClipRecording, TrackPoint } from './readClipRecording';

const getTrack = (track: TrackPoint[], lat: number | null = 35) =>
  getClipTrack({ clip: { lat, lon: 138 }, track, triggerMs: 1000, durationMs: 2000 } as ClipRecording);

test('the track is cut at both ends of the clip', () => {
  const track = [-1000, 1000, 3000].map((timeMs, index) => ({ timeMs, lat: 34 + index, lon: 138 }));
  expect(getTrack(track).map(({ timeMs, lat }) => [timeMs, lat])).toEqual([
    [0, 34.5],
    [1000, 35],
    [2000, 35.5],
  ]);
});

test('without a route, the track is the position of the clip', () => {
  expect(getTrack([])).toEqual([{ timeMs: 1000, lat: 35, lon: 138 }]);
});

test('without any position, the track is empty', () => {
  expect(getTrack([], null)).toEqual([]);
});
