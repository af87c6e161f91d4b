import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDistanceM } from '../../../src/analysis/location/geodesy';
import bundledFacilities from '../../../src/content/data/facilities.json';
import type { Facility } from '../../../src/content/facilities/Facility';
import { findNearbyFacility } from '../../../src/content/facilities/findNearbyFacility';
import { updateFacilities } from '../../content/facilities/updateFacilities';
import { readCsv } from '../../recording/readCsv';
import type { EvaluationContext, Result } from '../Evaluation';
import { createPassCountResult } from './createPassCountResult';

/** The reference often has one point midway between two carriageways' sites, which can be over 1 km apart. */
const MAX_DISAGREEMENT_M = 750;

async function importFacilities(csvPath: string): Promise<Facility[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'facilities-'));
  try {
    const outputPath = path.join(directory, 'facilities.json');
    await updateFacilities({ source: { csvPath }, outputPath, minFacilityCount: 1 });
    return JSON.parse(await readFile(outputPath, 'utf8'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

function filterByName<Site extends { name: string }>(sites: Site[], name: string): Site[] {
  return sites.filter((site) => site.name.replace(/\s/g, '') === name.replace(/\s/g, ''));
}

/** One outcome for each bundled facility that the reference lists under the same name. */
function compareBundledPositions(reference: Facility[]): boolean[] {
  const names = [...new Set(bundledFacilities.map(({ name }) => name))];
  return names.flatMap((name) => {
    const distancesM = filterByName(reference, name).flatMap((expected) =>
      filterByName(bundledFacilities, name).map((site) => getDistanceM(site, expected)),
    );
    return distancesM.length === 0 ? [] : [Math.min(...distancesM) <= MAX_DISAGREEMENT_M];
  });
}

export async function evaluateFacilities({ dataDirectory }: EvaluationContext): Promise<Result[]> {
  const csvPath = path.join(dataDirectory, 'content/facilities-reference.csv');
  const imported = await importFacilities(csvPath);
  const importOutcomes = readCsv(csvPath, ['type', 'latitude', 'longitude'], (row) => {
    const position = { lat: row.getNumber('latitude'), lon: row.getNumber('longitude') };
    const facilitiesOfType = imported.filter(({ type }) => type === row.getText('type'));
    return findNearbyFacility(position, facilitiesOfType)?.distanceM === 0;
  });
  return [
    createPassCountResult('facilities', 'reference rows imported and found again', importOutcomes),
    createPassCountResult(
      'facilities',
      `bundled within ${MAX_DISAGREEMENT_M} m of the reference's namesake`,
      compareBundledPositions(imported),
    ),
  ];
}
