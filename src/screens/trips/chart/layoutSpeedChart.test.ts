import { formatIso } from '../../../storage/Timeline';
import { layoutSpeedChart } from './layoutSpeedChart';

const SIZE = { width: 300, height: 80 };

function layOut(durationS: number, samples: [timeS: number, speedKmh: number | null][]) {
  const points = samples.map(([timeS, speedKmh]) => ({
    t: formatIso(timeS * 1000),
    lat: 35,
    lon: 138,
    speedKmh,
    accuracyM: 5,
  }));
  return layoutSpeedChart(points, { startEpochMs: 0, endEpochMs: durationS * 1000 }, SIZE);
}

test('time runs to the right and speed upwards', () => {
  expect(
    layOut(10, [
      [0, 0],
      [5, 40],
    ])!.lines,
  ).toEqual([
    [
      { x: 0, y: 80 },
      { x: 150, y: 0 },
    ],
  ]);
});

test.each([
  [0, 20],
  [53, 60],
  [60, 60],
  [61, 80],
])('a top speed of %i km/h gives an axis up to %i', (speedKmh, axisMaxKmh) => {
  expect(layOut(10, [[0, speedKmh]])!.axisMaxKmh).toBe(axisMaxKmh);
});

test.each([
  [10, 1],
  [11, 2],
])('%i s without a speed give %i lines', (intervalS, lineCount) => {
  expect(
    layOut(60, [
      [0, 40],
      [1, null],
      [intervalS, 40],
    ])!.lines,
  ).toHaveLength(lineCount);
});

test('the sparse points of a 10 h trip give one line with at most one vertex for each column', () => {
  const { lines } = layOut(
    36_000,
    Array.from({ length: 2000 }, (_, index) => [index * 18, 80]),
  )!;
  expect(lines).toHaveLength(1);
  expect(lines[0]!.length).toBeLessThanOrEqual(200);
});

test('there is no chart without a speed', () => {
  expect(layOut(10, [[0, null]])).toBeNull();
});
