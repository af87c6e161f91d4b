import type { FileStore } from '../devices/FileStore';

const MINIMUM_FREE_BYTES = 500_000_000;

/** Below this limit new clips are refused, and none is deleted to make room. */
export function isStorageLow(files: FileStore): boolean {
  return files.getFreeBytes() < MINIMUM_FREE_BYTES;
}
