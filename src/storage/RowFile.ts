import type { FileStore } from '../devices/FileStore';
import type { ProblemLog } from './ProblemLog';

const BYTES_PER_CELL = Int32Array.BYTES_PER_ELEMENT;
/** Not 0, so that a row of zeros, which a power loss can leave behind, fails its checksum. */
const CHECKSUM_SEED = 0x5afed21e;
const CHECKSUM_MULTIPLIER = 31;
const NULL_CELL = -0x80000000;

export interface RowLayout {
  columnCount: number;
  /** The time of the row that starts at `offset`; it increases from row to row. */
  getTime(cells: Int32Array, offset: number): number;
}

export interface Rows {
  cells: Int32Array;
  /** The index in `cells` at which each intact row starts. */
  offsets: number[];
}

/**
 * Append-only files of fixed-size rows: `columnCount` little-endian 32-bit integers and a checksum. An append
 * costs the same at any file size, and a torn or damaged row affects no other.
 */
export class RowFile {
  constructor(
    private readonly files: FileStore,
    private readonly problems: ProblemLog,
    private readonly layout: RowLayout,
  ) {}

  append(filePath: string, rows: number[][]): void {
    if (rows.length === 0) return;
    const { columnCount } = this.layout;
    const rowLength = columnCount + 1;
    const cells = new Int32Array(rows.length * rowLength);
    rows.forEach((row, rowIndex) => {
      const offset = rowIndex * rowLength;
      cells.set(row, offset);
      cells[offset + columnCount] = computeChecksum(cells, offset, columnCount);
    });

    const sizeBytes = this.files.getSizeBytes(filePath);
    if (sizeBytes === null) this.files.createDirectory(filePath.slice(0, filePath.lastIndexOf('/')));
    const rowBytes = rowLength * BYTES_PER_CELL;
    const tornBytes = (sizeBytes ?? 0) % rowBytes;
    if (tornBytes > 0) this.files.append(filePath, new Uint8Array(rowBytes - tornBytes));
    this.files.append(filePath, new Uint8Array(cells.buffer));
  }

  /**
   * A missing file has no rows. A torn last row is what a kill leaves, and is not damage. Rows that repeat
   * earlier times, as retrying a failed append writes them, are skipped.
   */
  read(filePath: string): Rows {
    const cells = this.readCells(filePath);
    const { columnCount, getTime } = this.layout;
    const offsets: number[] = [];
    let damagedRowCount = 0;
    let latestTime = -Infinity;
    for (let offset = 0; offset + columnCount < cells.length; offset += columnCount + 1) {
      const time = getTime(cells, offset);
      if (cells[offset + columnCount] !== computeChecksum(cells, offset, columnCount)) {
        damagedRowCount += 1;
      } else if (time > latestTime) {
        latestTime = time;
        offsets.push(offset);
      }
    }
    if (damagedRowCount > 0) this.problems.reportDamage(filePath, `${damagedRowCount} rows are damaged.`);
    return { cells, offsets };
  }

  private readCells(filePath: string): Int32Array {
    const cells = new Int32Array(Math.floor((this.files.getSizeBytes(filePath) ?? 0) / BYTES_PER_CELL));
    if (cells.length === 0) return cells;
    const reader = this.files.openReader(filePath);
    try {
      new Uint8Array(cells.buffer).set(reader.read(0, cells.byteLength));
      return cells;
    } finally {
      reader.close();
    }
  }
}

/** Stores `value` in steps of 1 / `scale`. A value that is not finite is stored as null. */
export function encodeCell(value: number | null, scale: number): number {
  return value !== null && Number.isFinite(value) ? Math.round(value * scale) : NULL_CELL;
}

export function decodeCell(cell: number | undefined, scale: number): number | null {
  return cell === undefined || cell === NULL_CELL ? null : cell / scale;
}

function computeChecksum(cells: Int32Array, offset: number, columnCount: number): number {
  let checksum = CHECKSUM_SEED;
  for (let index = offset; index < offset + columnCount; index++) {
    checksum = (checksum * CHECKSUM_MULTIPLIER + (cells[index] as number)) | 0;
  }
  return checksum;
}
