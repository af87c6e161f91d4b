import { layoutTrend } from './layoutTrend';

const SIZE = { width: 112, height: 52 };

test('scores run from left to right, the highest at the top', () => {
  expect(layoutTrend([60, 100], 80, SIZE)).toEqual({
    points: [
      { x: 6, y: 46 },
      { x: 106, y: 6 },
    ],
    meanY: 26,
  });
});

test('a difference of one point takes a tenth of the height', () => {
  const [first, second] = layoutTrend([94, 95], 95, SIZE).points;
  expect(first!.y - second!.y).toBeCloseTo(4);
});
