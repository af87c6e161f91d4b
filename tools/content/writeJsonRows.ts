import { rename, rm, writeFile } from 'node:fs/promises';

/** Writes a JSON array with one row a line, for readable diffs. A failed write leaves the old file intact. */
export async function writeJsonRows(outputPath: string, rows: readonly object[]): Promise<void> {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    await writeFile(temporaryPath, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
