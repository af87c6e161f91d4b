import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { type Facility, FACILITY_TYPES } from '../../../src/content/facilities/Facility';
import { findRegion } from '../../../src/content/regions/findRegion';

export const WIKIDATA_ITEM_URL = 'https://www.wikidata.org/wiki/';
const SOURCE_PREFIX = 'wikidata:';
const REQUIRED_COLUMNS = ['name', 'type', 'latitude', 'longitude', 'source'];
/** About 1 m. */
const COORDINATE_DECIMALS = 5;
/** Some labels end in a note that tells namesakes apart, such as " (三重県)". */
const DISAMBIGUATION_SUFFIX = / \([^()]*\)$/;

const nameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.replace(DISAMBIGUATION_SUFFIX, '')),
);
const coordinateSchema = v.pipe(
  v.string(),
  v.nonEmpty('is empty'),
  v.transform((text) => Number(Number(text).toFixed(COORDINATE_DECIMALS))),
  v.number('is not a number'),
);
const rowSchema = v.pipe(
  v.object({
    name: v.pipe(nameSchema, v.nonEmpty('is empty')),
    englishName: v.optional(nameSchema),
    type: v.picklist(FACILITY_TYPES, `is not one of ${FACILITY_TYPES.join(', ')}`),
    latitude: coordinateSchema,
    longitude: coordinateSchema,
    source: v.pipe(v.string(), v.regex(/^wikidata:Q\d+$/, 'is not of the form wikidata:Q123')),
  }),
  v.check((row) => findRegion({ lat: row.latitude, lon: row.longitude }) !== null, 'is outside Japan'),
);

type Row = v.InferOutput<typeof rowSchema>;

export interface ParsedFacilities {
  /** Sorted by Wikidata item, so that a new run gives a small diff. */
  facilities: Facility[];
  /** One message for each row that was left out. */
  rejections: string[];
}

function checkHeader(columns: string[]): string[] {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) throw new Error(`The CSV header lacks ${missingColumns.join(', ')}.`);
  return columns;
}

/** An item with several coordinates gives several sites: Q1, Q1-2 and so on. Repeated rows give one. */
function createFacilities(rows: Row[]): Facility[] {
  const uniqueRows = new Map(rows.map((row) => [`${row.source} ${row.latitude} ${row.longitude}`, row]));
  const sortedEntries = [...uniqueRows].sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
  const siteCounts = new Map<string, number>();
  return sortedEntries.map(([, row]) => {
    const itemId = row.source.slice(SOURCE_PREFIX.length);
    const siteNumber = (siteCounts.get(itemId) ?? 0) + 1;
    siteCounts.set(itemId, siteNumber);
    return {
      id: siteNumber === 1 ? itemId : `${itemId}-${siteNumber}`,
      name: row.name,
      englishName: row.englishName || undefined,
      type: row.type,
      lat: row.latitude,
      lon: row.longitude,
      sourceUrl: WIKIDATA_ITEM_URL + itemId,
    };
  });
}

/** Throws on malformed CSV, which includes a response that the service cut short with an error text. */
export function parseFacilitiesCsv(csv: string): ParsedFacilities {
  const records = parse(csv, { bom: true, columns: checkHeader, skip_empty_lines: true, trim: true });
  const rows: Row[] = [];
  const rejections: string[] = [];
  for (const [index, record] of records.entries()) {
    const result = v.safeParse(rowSchema, record);
    if (result.success) {
      rows.push(result.output);
    } else {
      const [issue] = result.issues;
      rejections.push(`Data row ${index + 1}: ${v.getDotPath(issue) ?? 'the position'} ${issue.message}.`);
    }
  }
  return { facilities: createFacilities(rows), rejections };
}
