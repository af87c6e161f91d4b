import type { Result } from './Evaluation';
import { formatResults, getVerdict } from './formatResults';

function createResult(target?: Partial<Result['target']>): Result {
  return {
    subject: 'nagoya',
    metric: 'Distance error',
    measured: '4%',
    baseline: '63%',
    target: target && { description: 'within 3%', isMet: false, ...target },
  };
}

test('a figure without a target has no verdict', () => {
  expect(getVerdict(createResult())).toBe('');
});

test('a missed target without a reason is a miss', () => {
  expect(getVerdict(createResult({ isMet: false }))).toBe('MISSED');
});

test('a met target is met even when a shortfall is on record', () => {
  expect(getVerdict(createResult({ isMet: true, knownShortfall: 'Multipath.' }))).toBe('met');
});

test('a known shortfall is printed with its reason', () => {
  const text = formatResults([createResult({ isMet: false, knownShortfall: 'Multipath.' })]);

  expect(text).toContain('Known shortfall: nagoya, Distance error. Multipath.');
});

test('the measured value stands beside the baseline', () => {
  expect(formatResults([createResult()])).toMatch(/\| 4% +\| 63% +\|/);
});

test('a column that is empty in every row is left out', () => {
  expect(formatResults([createResult()])).not.toContain('| Target');
});
