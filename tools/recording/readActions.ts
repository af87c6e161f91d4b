import type { ThermalState } from '../../src/devices/SystemStatus';
import type { CsvRow } from './CsvRow';
import { readCsv } from './readCsv';
import { getRowTimestampMs, sortByTimestamp } from './timestamps';

const COLUMNS = ['timestampMs', 'action', 'value'] as const;
const ACTION_NAMES = ['record', 'callStart', 'callEnd', 'thermalState', 'freeStorageMb'] as const;
const THERMAL_STATES: ThermalState[] = ['nominal', 'fair', 'serious', 'critical'];

export type Action = { timestampMs: number } & (
  | { name: 'record' | 'callStart' | 'callEnd' }
  | { name: 'thermalState'; thermalState: ThermalState }
  | { name: 'freeStorageMb'; freeStorageMb: number }
);

/** Reads `actions.csv`. */
export function readActions(filePath: string): Action[] {
  return sortByTimestamp(readCsv(filePath, COLUMNS, parseAction, 'value'));
}

function parseAction(row: CsvRow<(typeof COLUMNS)[number]>): Action {
  const timestampMs = getRowTimestampMs(row);
  const name = row.getOption('action', ACTION_NAMES);
  switch (name) {
    case 'thermalState':
      return { timestampMs, name, thermalState: row.getOption('value', THERMAL_STATES) };
    case 'freeStorageMb':
      return { timestampMs, name, freeStorageMb: row.getNumberInRange('value', 0, Infinity) };
    default:
      return { timestampMs, name };
  }
}
