import { existsSync } from 'node:fs';
import path from 'node:path';

/** `CHROMIUM_PATH` when it is set, otherwise the `chromium` on `PATH`. */
export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}
