import type { MotionSample, Vector3 } from '../../src/devices/MotionSensor';
import type { CsvRow } from './CsvRow';
import { readCsv } from './readCsv';
import { getRowTimestampMs, sortByTimestamp } from './timestamps';

const ACCEL_COLUMNS = ['accelXMps2', 'accelYMps2', 'accelZMps2'] as const;
const GYRO_COLUMNS = ['gyroXRadps', 'gyroYRadps', 'gyroZRadps'] as const;

/** Reads `motion.csv`. A row without a complete acceleration is no sample. */
export function readMotionSamples(filePath: string): MotionSample[] {
  const samples = readCsv(filePath, ['timestampMs', ...ACCEL_COLUMNS, ...GYRO_COLUMNS], (row) => {
    const timestampMs = getRowTimestampMs(row);
    const accelMps2 = getVector(row, ACCEL_COLUMNS);
    const gyroRadps = getVector(row, GYRO_COLUMNS);
    return accelMps2 && { timestampMs, accelMps2, gyroRadps };
  });
  return sortByTimestamp(samples);
}

function getVector<Column extends string>(
  row: CsvRow<Column>,
  columns: readonly [Column, Column, Column],
): Vector3 | null {
  const x = row.getNullableNumber(columns[0]);
  const y = row.getNullableNumber(columns[1]);
  const z = row.getNullableNumber(columns[2]);
  return x === null || y === null || z === null ? null : { x, y, z };
}
