import { readFileSync, statSync } from 'node:fs';
import { InputError } from './InputError';

const BYTES_PER_MB = 1024 * 1024;
/** About 12 h of motion at 100 Hz, whose parsed samples still fit in Node's default heap. */
const MAX_TEXT_FILE_BYTES = 256 * BYTES_PER_MB;

export function readInputFile(filePath: string, maxSizeBytes = MAX_TEXT_FILE_BYTES): Buffer {
  try {
    const { size } = statSync(filePath);
    if (size <= maxSizeBytes) return readFileSync(filePath);
  } catch (error) {
    throw new InputError(filePath, `cannot be read (${(error as Error).message})`);
  }
  throw new InputError(filePath, `is larger than the limit of ${maxSizeBytes / BYTES_PER_MB} MB`);
}
