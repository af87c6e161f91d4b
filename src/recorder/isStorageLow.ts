import type { FileStore } from '../devices/FileStore';

const MIN_FREE_BYTES = 500_000_000;

/** Below this limit new clips are refused, and none is deleted to make room. */
export function isStorageLow(files: FileStore): boolean {
  return files.getFreeBytes() < MIN_FREE_BYTES;
}
