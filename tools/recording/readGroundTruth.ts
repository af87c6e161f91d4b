import { existsSync } from 'node:fs';
import path from 'node:path';
import { readCsv } from './readCsv';

export interface LeadTruth {
  timestampMs: number;
  /** Camera to the lead's rear face; null with no lead. */
  distanceM: number | null;
}

export interface ReferenceSample {
  timestampMs: number;
  speedMps: number | null;
  /** Forward is positive. */
  longitudinalAccelMps2: number | null;
  /** Left is positive. */
  lateralAccelMps2: number | null;
  lat: number | null;
  lon: number | null;
}

export interface LabelledEvent {
  type: string;
  startMs: number;
  endMs: number;
}

/** A list is empty when its file is absent. */
export interface GroundTruth {
  lead: LeadTruth[];
  reference: ReferenceSample[];
  events: LabelledEvent[];
}

const REFERENCE_COLUMNS = [
  'timestampMs',
  'speedMps',
  'longitudinalAccelMps2',
  'lateralAccelMps2',
  'latitude',
  'longitude',
] as const;

export function readGroundTruth(recordingDirectory: string): GroundTruth {
  const readOptionalCsv: typeof readCsv = (fileName, columns, parseRow) => {
    const filePath = path.join(recordingDirectory, fileName);
    return existsSync(filePath) ? readCsv(filePath, columns, parseRow) : [];
  };
  return {
    lead: readOptionalCsv('lead.csv', ['timestampMs', 'distanceM'], (row) => ({
      timestampMs: row.getNumber('timestampMs'),
      distanceM: row.getNullableNumber('distanceM'),
    })),
    reference: readOptionalCsv('reference.csv', REFERENCE_COLUMNS, (row) => ({
      timestampMs: row.getNumber('timestampMs'),
      speedMps: row.getNullableNumber('speedMps'),
      longitudinalAccelMps2: row.getNullableNumber('longitudinalAccelMps2'),
      lateralAccelMps2: row.getNullableNumber('lateralAccelMps2'),
      lat: row.getNullableNumber('latitude'),
      lon: row.getNullableNumber('longitude'),
    })),
    events: readOptionalCsv('events.csv', ['type', 'startMs', 'endMs'], (row) => ({
      type: row.getText('type'),
      startMs: row.getNumber('startMs'),
      endMs: row.getNumber('endMs'),
    })),
  };
}
