import { getMean } from '../../src/analysis/statistics';
import { createRandom } from './createRandom';

function listDraws(draw: () => number): number[] {
  return Array.from({ length: 5000 }, () => draw());
}

test('a seed repeats its draws', () => {
  expect(listDraws(createRandom(1).drawUniform)).toEqual(listDraws(createRandom(1).drawUniform));
});

test('uniform draws fill their range', () => {
  const random = createRandom(1);
  const draws = listDraws(() => random.drawUniform(2, 5));
  expect([Math.min(...draws), Math.max(...draws)]).toEqual([expect.closeTo(2), expect.closeTo(5)]);
});

test('Gaussian draws have the given deviation', () => {
  const random = createRandom(1);
  expect(Math.sqrt(getMean(listDraws(() => random.drawGaussian(3) ** 2)))).toBeCloseTo(3, 0.7);
});
