import { VectorHistory } from './VectorHistory';

/** One sample every 10 ms from time 0. */
function createHistory(values: number[], capacity = 16): VectorHistory {
  const history = new VectorHistory(capacity);
  values.forEach((x, index) => history.addSample(10 * index, { x, y: 0, z: 0 }));
  return history;
}

test('weights each sample by its time within the interval', () => {
  expect(createHistory([0, 2, 8]).getMean(5, 20).x).toBeCloseTo(6);
});

test('leaves out the part of an interval that has been overwritten', () => {
  expect(createHistory([9, 9, 9, 9, 2, 4], 3).getRecentMean(1000).x).toBeCloseTo(3);
});

test('gives the last value for an interval after the end', () => {
  expect(createHistory([1, 7]).getMean(50, 60).x).toBeCloseTo(7);
});
