import { spreadPositions } from './spreadPositions';

test('positions that are far enough apart stay', () => {
  expect(spreadPositions([10, 50], 20, 0, 100)).toEqual([10, 50]);
});

test('a position too close to the previous one moves to the right', () => {
  expect(spreadPositions([10, 12], 20, 0, 100)).toEqual([10, 30]);
});

test('positions at the right end move to the left', () => {
  expect(spreadPositions([98, 99], 20, 0, 100)).toEqual([80, 100]);
});
