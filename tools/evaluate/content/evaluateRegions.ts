import path from 'node:path';
import { findRegion } from '../../../src/content/regions/findRegion';
import { readCsv } from '../../recording/readCsv';
import type { EvaluationContext, Result } from '../Evaluation';
import { createPassCountResult } from './createPassCountResult';

/** Three of the 2,198 points lie where the outlines are too coarse. */
const MIN_RESOLVED_COUNT = 2195;

export function evaluateRegions({ dataDirectory }: EvaluationContext): Result[] {
  const outcomes = readCsv(
    path.join(dataDirectory, 'content/prefecture-points.csv'),
    ['latitude', 'longitude', 'prefectureCode'],
    (row) =>
      findRegion({ lat: row.getNumber('latitude'), lon: row.getNumber('longitude') })?.code ===
      row.getText('prefectureCode'),
  );
  return [createPassCountResult('regions', 'points in the right prefecture', outcomes, MIN_RESOLVED_COUNT)];
}
