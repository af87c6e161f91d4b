import type { CsvRow } from './CsvRow';

/** Also catches wall-clock timestamps, which would replay decades of waiting. */
export const MAX_RECORDING_DURATION_MS = 24 * 60 * 60 * 1000;

/** May be negative: a cached first fix is older than the trip. */
export function getRowTimestampMs(row: CsvRow<'timestampMs'>): number {
  const timestampMs = row.getNumber('timestampMs');
  if (timestampMs <= MAX_RECORDING_DURATION_MS) return timestampMs;
  const expected = `milliseconds since the start, up to the limit of ${MAX_RECORDING_DURATION_MS} (24 h)`;
  throw row.createCellError('timestampMs', expected);
}

/** Sorts in place; equal timestamps keep their order. */
export function sortByTimestamp<Sample extends { timestampMs: number }>(samples: Sample[]): Sample[] {
  return samples.sort((a, b) => a.timestampMs - b.timestampMs);
}
