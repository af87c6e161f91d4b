import path from 'node:path';
import { resolveUserPath } from './resolveUserPath';

/** The evaluation data belongs to third parties, so it lies beside the repository. */
const DEFAULT_DATA_DIRECTORY = path.resolve(__dirname, '../../../shared');

export function resolveDataDirectory(typedPath: string | undefined): string {
  return typedPath ? resolveUserPath(typedPath) : DEFAULT_DATA_DIRECTORY;
}
