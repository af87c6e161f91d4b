import { CsvError, parse, type Options } from 'csv-parse/sync';
import { CsvRow } from './CsvRow';
import { InputError } from './InputError';
import { readInputFile } from './readInputFile';

const DELIMITERS = [',', ';', '\t'];
/** Leaves room for a title and notes above the header. */
const MAX_HEADER_ROW_NUMBER = 20;
const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  bom: true,
};

interface Header {
  delimiter: string;
  rowNumber: number;
  names: string[];
}

/**
 * Maps each data row with `parseRow`, leaving out blank rows and those for which it returns null. Every one of
 * `columns` must be in the header, in any order and letter case; other columns are ignored. A row may end
 * before `optionalColumn` when that is the last one.
 */
export function readCsv<Column extends string, Value>(
  filePath: string,
  columns: readonly Column[],
  parseRow: (row: CsvRow<Column>) => Value | null,
  optionalColumn?: Column,
): Value[] {
  const bytes = readInputFile(filePath);
  const header = findHeader(filePath, bytes, columns);
  const layout = {
    filePath,
    columnIndices: findColumnIndices(filePath, header, columns),
    hasDecimalCommas: header.delimiter === ';' && bytes.includes(','),
  };
  const isLastColumnOptional = header.names.at(-1) === normalizeName(optionalColumn ?? '');
  const minCellCount = header.names.length - (isLastColumnOptional ? 1 : 0);
  const values: Value[] = [];
  let rowNumber = header.rowNumber;
  const addRow = (cells: string[]): null => {
    rowNumber += 1;
    const cellCount = countCells(cells);
    if (cellCount === 0) return null;
    if (cellCount > header.names.length || cells.length < minCellCount) {
      const cause = `has ${cells.length} cells, but the header has ${header.names.length}`;
      throw new InputError(filePath, cause, rowNumber);
    }
    const value = parseRow(new CsvRow(layout, cells, rowNumber));
    if (value !== null) values.push(value);
    return null;
  };
  try {
    parse(bytes, { ...PARSE_OPTIONS, delimiter: header.delimiter, from: rowNumber + 1, on_record: addRow });
  } catch (error) {
    throw error instanceof CsvError ? new InputError(filePath, error.message, rowNumber + 1) : error;
  }
  return values;
}

/** The header is the first row that names the most of `columns`, under whichever delimiter shows them. */
function findHeader(filePath: string, bytes: Buffer, columns: readonly string[]): Header {
  let header: Header | null = null;
  let bestMatchCount = 0;
  for (const delimiter of DELIMITERS) {
    const options = { ...PARSE_OPTIONS, delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    for (const [index, cells] of parse(bytes, options).entries()) {
      const names = cells.slice(0, countCells(cells)).map(normalizeName);
      const matchCount = columns.filter((column) => names.includes(normalizeName(column))).length;
      if (matchCount <= bestMatchCount) continue;
      bestMatchCount = matchCount;
      header = { delimiter, rowNumber: index + 1, names };
    }
  }
  if (!header) throw new InputError(filePath, `has no header; expected ${columns.join(',')}`, 1);
  return header;
}

function findColumnIndices<Column extends string>(
  filePath: string,
  header: Header,
  columns: readonly Column[],
): Record<Column, number> {
  const columnIndices = {} as Record<Column, number>;
  for (const column of columns) {
    const name = normalizeName(column);
    const index = header.names.indexOf(name);
    if (index === -1) throw new InputError(filePath, `the header has no ${column} column`, header.rowNumber);
    if (index !== header.names.lastIndexOf(name)) {
      throw new InputError(filePath, `the header has two ${column} columns`, header.rowNumber);
    }
    columnIndices[column] = index;
  }
  return columnIndices;
}

/** Trailing empty cells, which spreadsheets add, do not count. */
function countCells(cells: string[]): number {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function normalizeName(name: string): string {
  return name.replace(/[\s_]/g, '').toLowerCase();
}
