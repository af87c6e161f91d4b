import type { Result } from '../Evaluation';

/** A row of the table before it is given its subject. */
export type MetricResult = Omit<Result, 'subject'>;

export function createCountResult(
  metric: string,
  count: number,
  expectedCount: number,
  totalCount?: number,
): MetricResult {
  return {
    metric,
    measured: totalCount === undefined ? String(count) : `${count} of ${totalCount}`,
    target: { description: String(expectedCount), isMet: count === expectedCount },
  };
}
