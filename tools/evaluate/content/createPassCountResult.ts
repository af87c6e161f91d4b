import type { Result } from '../Evaluation';

/** A row that says how many of `outcomes` are true, and requires `minCount` of them. */
export function createPassCountResult(
  subject: string,
  metric: string,
  outcomes: boolean[],
  minCount = outcomes.length,
): Result {
  const count = outcomes.filter(Boolean).length;
  return {
    subject,
    metric,
    measured: `${count} of ${outcomes.length}`,
    target: { description: `at least ${minCount}`, isMet: count > 0 && count >= minCount },
  };
}
