export interface FileReader {
  readonly sizeBytes: number;
  read(offsetBytes: number, lengthBytes: number): Uint8Array;
  close(): void;
}

/**
 * The app's private files, excluded from cloud backup. Paths are relative and use `/`, because the iOS
 * container moves between launches. Operations are synchronous and throw on failure.
 */
export interface FileStore {
  /** Null when the file does not exist. */
  getSizeBytes(filePath: string): number | null;
  /** Names of the directory's entries; empty when it does not exist. */
  listNames(directoryPath: string): string[];
  /** Creates missing parents too; does nothing when the directory exists. */
  createDirectory(directoryPath: string): void;
  openReader(filePath: string): FileReader;
  /** Creates the file when it does not exist. Its directory must exist. */
  append(filePath: string, bytes: Uint8Array): void;
  /** Deletes a file, or a directory with its contents; does nothing when it does not exist. */
  delete(path: string): void;
  getFreeBytes(): number;
}
