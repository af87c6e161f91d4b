import { layoutTrace } from './layoutTrace';

const layOut = (...samples: [number, number | null][]) =>
  layoutTrace(
    samples.map(([timeMs, forceG]) => ({ timeMs, forceG, speedKmh: null })),
    1000,
    { width: 100, height: 50 },
  );

test('the peak of a shock reaches the top', () => {
  expect(layOut([0, 0], [500, 3])).toEqual([
    { x: 0, y: 50 },
    { x: 50, y: 0 },
  ]);
});

test('road vibration stays near the baseline', () => {
  expect(layOut([0, 0.05])).toEqual([{ x: 0, y: 45 }]);
});

test('readings outside the clip or without a force are left out', () => {
  expect(layOut([-100, 1], [500, null], [1100, 1])).toEqual([]);
});
