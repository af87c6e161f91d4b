import { getScoreBand } from './getScoreBand';

test.each([
  [90, 'smooth'],
  [89, 'fair'],
  [70, 'fair'],
  [69, 'needsCare'],
])('a score of %i is in the band %s', (score, name) => {
  expect(getScoreBand(score).name).toBe(name);
});
