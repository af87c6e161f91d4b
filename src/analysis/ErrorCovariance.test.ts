import { ErrorCovariance } from './ErrorCovariance';

test('a measurement as good as the state moves it halfway and halves its variance', () => {
  const covariance = new ErrorCovariance([2]);
  expect(covariance.update([1], 4)).toEqual([0.5]);
  expect(covariance.getStandardDeviation(0)).toBeCloseTo(Math.SQRT2);
});

test('measuring a position also corrects the velocity that produced it', () => {
  const covariance = new ErrorCovariance([0, 1]);
  covariance.propagate(0, 1, 2);
  expect(covariance.update([1, 0], 0)).toEqual([1, 0.5]);
});

test('resetting a state removes its correlations', () => {
  const covariance = new ErrorCovariance([0, 1]);
  covariance.propagate(0, 1, 2);
  covariance.resetState(0, 3);
  expect(covariance.update([1, 0], 9)).toEqual([0.5, 0]);
});
