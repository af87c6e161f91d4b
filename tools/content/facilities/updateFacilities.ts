import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { type Facility, FACILITY_TYPES } from '../../../src/content/facilities/Facility';
import { findNearbyFacility } from '../../../src/content/facilities/findNearbyFacility';
import { writeJsonRows } from '../writeJsonRows';
import { fetchFacilitiesCsv } from './fetchFacilitiesCsv';
import { type ParsedFacilities, parseFacilitiesCsv, WIKIDATA_ITEM_URL } from './parseFacilitiesCsv';

/** A few items have wrong coordinates. More than this means that the format or the query has changed. */
const MAX_REJECTED_FRACTION = 0.05;
/** About half the length of a large service area: a point this near is on the same site or across the road. */
const SAME_SITE_DISTANCE_M = 200;

const facilitiesSchema = v.array(
  v.object({
    id: v.string(),
    name: v.string(),
    englishName: v.optional(v.string()),
    type: v.picklist(FACILITY_TYPES),
    lat: v.number(),
    lon: v.number(),
    sourceUrl: v.string(),
  }),
);

export interface UpdateOptions {
  source: { csvPath: string } | { endpoint: string };
  outputPath: string;
  minFacilityCount: number;
}

interface UpdateSummary {
  importedCount: number;
  keptCount: number;
  rejections: string[];
}

async function readFacilities(filePath: string): Promise<Facility[]> {
  try {
    return v.parse(facilitiesSchema, JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new Error(`${filePath} exists and is not a facility list: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

function checkPlausibility({ facilities, rejections }: ParsedFacilities, minFacilityCount: number): void {
  const rowCount = facilities.length + rejections.length;
  if (rejections.length > rowCount * MAX_REJECTED_FRACTION) {
    throw new Error(`${rejections.length} of ${rowCount} rows are invalid. ${rejections[0]}`);
  }
  if (facilities.length < minFacilityCount) {
    throw new Error(
      `The source has ${facilities.length} facilities, but --min-count is ${minFacilityCount}.`,
    );
  }
}

/** Wikidata often has one point for two carriageways, so other sources' sites stay unless it covers them. */
function selectKeptSites(previous: Facility[], imported: Facility[]): Facility[] {
  return previous.filter((site) => {
    const importedOfType = imported.filter(({ type }) => type === site.type);
    const distanceM = findNearbyFacility(site, importedOfType)?.distanceM ?? Infinity;
    return !site.sourceUrl.startsWith(WIKIDATA_ITEM_URL) && distanceM > SAME_SITE_DISTANCE_M;
  });
}

/** Leaves the output file as it was on any error. */
export async function updateFacilities(options: UpdateOptions): Promise<UpdateSummary> {
  const { source, outputPath } = options;
  const previous = existsSync(outputPath) ? await readFacilities(outputPath) : [];
  const csv =
    'csvPath' in source ? await readFile(source.csvPath, 'utf8') : await fetchFacilitiesCsv(source.endpoint);
  const parsed = parseFacilitiesCsv(csv);
  checkPlausibility(parsed, options.minFacilityCount);
  const keptSites = selectKeptSites(previous, parsed.facilities);
  await writeJsonRows(outputPath, [...parsed.facilities, ...keptSites]);
  return {
    importedCount: parsed.facilities.length,
    keptCount: keptSites.length,
    rejections: parsed.rejections,
  };
}
