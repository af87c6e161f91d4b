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

function formatTable(rows: string[][]): string[] {
  const widths = HEADINGS.map((heading, index) =>
    Math.max(heading.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  return [HEADINGS, widths.map((width) => '-'.repeat(width)), ...rows].map(
    (cells) => `| ${cells.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join(' | ')} |`,
  );
}
