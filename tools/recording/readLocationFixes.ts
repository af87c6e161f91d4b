import type { LocationFix } from '../../src/devices/LocationProvider';
import { readCsv } from './readCsv';
import { getRowTimestampMs, sortByTimestamp } from './timestamps';

const COLUMNS = ['timestampMs', 'latitude', 'longitude', 'speedMps', 'headingDeg', 'accuracyM'] as const;
const UNKNOWN_ACCURACY_M = 10;

/** Reads `location.csv`. A row without a position is no fix. */
export function readLocationFixes(filePath: string): LocationFix[] {
  const fixes = readCsv(filePath, COLUMNS, (row) => {
    const timestampMs = getRowTimestampMs(row);
    if (row.getText('latitude') === '' || row.getText('longitude') === '') return null;
    const speedMps = row.getNullableNumber('speedMps');
    return {
      timestampMs,
      lat: row.getNumberInRange('latitude', -90, 90),
      lon: row.getNumberInRange('longitude', -180, 180),
      // iOS logs an unknown speed as -1.
      speedMps: speedMps !== null && speedMps < 0 ? null : speedMps,
      headingDeg: row.getNullableNumber('headingDeg'),
      accuracyM: row.getNullableNumber('accuracyM') ?? UNKNOWN_ACCURACY_M,
    };
  });
  return sortByTimestamp(fixes);
}
