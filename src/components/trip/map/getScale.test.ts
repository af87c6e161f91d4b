import { getScale } from './getScale';

test.each([
  [0.6, '50 m', 50],
  [2, '100 m', 100],
  [3, '200 m', 200],
  [12, '1 km', 1000],
  [2500, '200 km', 200_000],
])('at %f m per dp, the scale bar shows %s', (metresPerDp, label, distanceM) => {
  expect(getScale(metresPerDp)).toEqual({ label, lengthDp: distanceM / metresPerDp });
});
