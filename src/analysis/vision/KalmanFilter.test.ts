import { KalmanFilter } from './KalmanFilter';

function createFilter() {
  const filter = new KalmanFilter(2);
  filter.reset(0, 10, 2);
  filter.reset(1, 0, 100);
  return filter;
}

test('averages a state and a measurement of equal uncertainty', () => {
  const filter = createFilter();
  filter.update([[0, 1]], 4, 2);
  expect([filter.getValue(0), filter.getSigma(0)]).toEqual([12, expect.closeTo(Math.SQRT2)]);
});

test('learns a rate from the state that integrates it', () => {
  const filter = createFilter();
  filter.integrate(0, 1, 2);
  filter.update([[0, 1]], 6, 0.1);
  expect(filter.getValue(1)).toBeCloseTo(3);
});

test.each([9, NaN])('ignores an innovation of %d, outside the gate', (innovation) => {
  const filter = createFilter();
  expect([filter.update([[0, 1]], innovation, 2, 3), filter.getValue(0)]).toEqual([false, 10]);
});
