import { createAreaPath, createLinePath } from './geometry';

const createPoints = (...pairs: [number, number][]) => pairs.map(([x, y]) => ({ x, y }));

test('a line omits vertices that are too close to be seen, but keeps its end', () => {
  expect(createLinePath(createPoints([0, 0], [0.3, 0], [10, 0], [10.2, 0]))).toBe('M0 0L10 0L10.2 0');
});

test('a single point gives a line of no length', () => {
  expect(createLinePath(createPoints([3, 4]))).toBe('M3 4h0');
});

test('no points give empty paths', () => {
  expect([createLinePath([]), createAreaPath([], 10)]).toEqual(['', '']);
});

test('an area closes along the baseline', () => {
  expect(createAreaPath(createPoints([2, 1], [8, 3]), 10)).toBe('M2 1L8 3V10H2Z');
});
