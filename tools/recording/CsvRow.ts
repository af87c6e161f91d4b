import { InputError } from './InputError';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Beside decimal commas a point groups thousands, so it is refused rather than guessed at. */
const DECIMAL_COMMA_NUMBER = /^[+-]?(\d+,?\d*|,\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 40;

interface CsvLayout<Column extends string> {
  filePath: string;
  columnIndices: Record<Column, number>;
  /** Spreadsheets separate cells with semicolons where the comma is the decimal separator. */
  hasDecimalCommas: boolean;
}

export class CsvRow<Column extends string> {
  constructor(
    private readonly layout: CsvLayout<Column>,
    private readonly cells: string[],
    private readonly rowNumber: number,
  ) {}

  getText(column: Column): string {
    return this.cells[this.layout.columnIndices[column]]?.trim() ?? '';
  }

  /** Null when the cell is empty. */
  getNullableNumber(column: Column): number | null {
    const text = this.getText(column);
    if (text === '') return null;
    const { hasDecimalCommas } = this.layout;
    const isNumber = (hasDecimalCommas ? DECIMAL_COMMA_NUMBER : DECIMAL_NUMBER).test(text);
    const value = isNumber ? Number(text.replace(',', '.')) : NaN;
    if (!Number.isFinite(value)) {
      throw this.createCellError(column, `a plain number such as ${hasDecimalCommas ? '1234,5' : '1234.5'}`);
    }
    return value;
  }

  getNumber(column: Column): number {
    const value = this.getNullableNumber(column);
    if (value === null) throw this.createCellError(column, 'a number');
    return value;
  }

  getNumberInRange(column: Column, min: number, max: number): number {
    const value = this.getNumber(column);
    if (value < min || value > max) throw this.createCellError(column, `a number from ${min} to ${max}`);
    return value;
  }

  /** Ignores letter case. */
  getOption<Option extends string>(column: Column, options: readonly Option[]): Option {
    const text = this.getText(column).toLowerCase();
    const option = options.find((candidate) => candidate.toLowerCase() === text);
    if (option === undefined) throw this.createCellError(column, `one of ${options.join(', ')}`);
    return option;
  }

  createCellError(column: Column, expected: string): InputError {
    const text = this.getText(column);
    const actual = text === '' ? 'empty' : JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
    return new InputError(
      this.layout.filePath,
      `${column} is ${actual}; expected ${expected}`,
      this.rowNumber,
    );
  }
}
