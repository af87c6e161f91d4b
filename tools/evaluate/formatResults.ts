import type { Result } from './Evaluation';

const HEADINGS = ['Subject', 'Metric', 'Measured', 'Literal baseline', 'Target', 'Result'];

type Verdict = '' | 'met' | 'known shortfall' | 'MISSED';

export function getVerdict({ target }: Result): Verdict {
  if (!target) return '';
  if (target.isMet) return 'met';
  return target.knownShortfall ? 'known shortfall' : 'MISSED';
}

/** One Markdown table, then the reason for each known shortfall and the totals. */
export function formatResults(results: Result[]): string {
  const rows = results.map((result, index) => [
    result.subject === results[index - 1]?.subject ? '' : result.subject,
    result.metric,
    result.measured,
    result.baseline ?? '',
    result.target?.description ?? '',
    getVerdict(result),
  ]);
  const selectResults = (verdict: Verdict): Result[] =>
    results.filter((result) => getVerdict(result) === verdict);
  const shortfalls = selectResults('known shortfall').map(
    ({ subject, metric, target }) => `Known shortfall: ${subject}, ${metric}. ${target?.knownShortfall}`,
  );
  const totals = `Targets met: ${selectResults('met').length}. Known shortfalls: ${shortfalls.length}. Missed: ${selectResults('MISSED').length}.`;
  return [...formatTable(rows), '', ...shortfalls, totals].join('\n');
}

/** Leaves out a column that is empty in every row. */
function formatTable(rows: string[][]): string[] {
  const columns = HEADINGS.map((heading, index) => ({ heading, cells: rows.map((row) => row[index] ?? '') }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''))
    .map(({ heading, cells }) => {
      const width = Math.max(heading.length, ...cells.map((cell) => cell.length));
      return [heading, '-'.repeat(width), ...cells].map((cell) => cell.padEnd(width));
    });
  return Array.from(
    { length: rows.length + 2 },
    (_, index) => `| ${columns.map((lines) => lines[index]).join(' | ')} |`,
  );
}
