export function formatPercent(fraction: number): string {
  return Number.isNaN(fraction) ? '-' : `${(100 * fraction).toFixed(1)}%`;
}
