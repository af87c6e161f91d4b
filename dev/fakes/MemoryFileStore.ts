import type { FileReader, FileStore } from '../../src/devices/FileStore';
import { concatenateBytes } from '../../src/recorder/mp4/mp4Boxes';

const DEFAULT_FREE_BYTES = 32e9;

interface MemoryFile {
  /** One for each append, joined on the first read. */
  chunks: Uint8Array[];
  sizeBytes: number;
}

export class MemoryFileStore implements FileStore {
  /** Falls as files grow and rises as they are deleted. An append that exceeds it is torn, and throws. */
  freeBytes = DEFAULT_FREE_BYTES;
  /** While it is not null, every operation that changes the store throws it. */
  writeError: Error | null = null;
  /** Runs before each change. Throw to fail that change; call `clone` to imitate a kill there. */
  beforeWrite: ((path: string) => void) | null = null;
  openReaderCount = 0;
  private readonly files = new Map<string, MemoryFile>();
  private readonly directories = new Set<string>(['']);

  getSizeBytes(filePath: string): number | null {
    return this.files.get(filePath)?.sizeBytes ?? null;
  }

  listNames(directoryPath: string): string[] {
    return [...this.directories, ...this.files.keys()]
      .filter((path) => path !== '' && getParentPath(path) === directoryPath)
      .map((path) => path.slice(path.lastIndexOf('/') + 1));
  }

  createDirectory(directoryPath: string): void {
    if (this.directories.has(directoryPath)) return;
    this.injectFaults(directoryPath);
    for (let path = directoryPath; path !== ''; path = getParentPath(path)) this.directories.add(path);
  }

  openReader(filePath: string): FileReader {
    const bytes = this.readFile(filePath);
    let isOpen = true;
    this.openReaderCount += 1;
    return {
      sizeBytes: bytes.length,
      read: (offsetBytes, lengthBytes) => {
        if (!isOpen) throw new Error(`The reader of ${filePath} is closed.`);
        return bytes.slice(offsetBytes, offsetBytes + lengthBytes);
      },
      close: () => {
        if (isOpen) this.openReaderCount -= 1;
        isOpen = false;
      },
    };
  }

  append(filePath: string, bytes: Uint8Array): void {
    this.injectFaults(filePath);
    this.requireParentDirectory(filePath);
    const file = this.files.get(filePath) ?? { chunks: [], sizeBytes: 0 };
    const chunk = new Uint8Array(bytes.subarray(0, this.freeBytes));
    file.chunks.push(chunk);
    file.sizeBytes += chunk.length;
    this.files.set(filePath, file);
    this.freeBytes -= chunk.length;
    if (chunk.length < bytes.length) throw new Error(`No space left on the device for ${filePath}.`);
  }

  delete(path: string): void {
    if (!this.files.has(path) && !this.directories.has(path)) return;
    this.injectFaults(path);
    this.freeBytes += this.getSizeBytes(path) ?? 0;
    if (this.files.delete(path)) return;
    // Entry by entry, as on a real file system, so that a fault can interrupt it.
    for (const name of this.listNames(path)) this.delete(`${path}/${name}`);
    this.directories.delete(path);
  }

  getFreeBytes(): number {
    return this.freeBytes;
  }

  /** The paths of all files, sorted. */
  getFilePaths(): string[] {
    return Array.from(this.files.keys()).sort();
  }

  /** The file's own bytes, not a copy. */
  readFile(filePath: string): Uint8Array {
    const file = this.getFile(filePath);
    if (file.chunks.length === 1 && file.chunks[0]) return file.chunks[0];
    const bytes = concatenateBytes(file.chunks);
    file.chunks = [bytes];
    return bytes;
  }

  /** Creates or replaces the file, and its directory. */
  writeFile(filePath: string, bytes: Uint8Array): void {
    this.createDirectory(getParentPath(filePath));
    this.delete(filePath);
    this.append(filePath, bytes);
  }

  /** What a new process would find: the same contents and free space, without the other faults. */
  clone(): MemoryFileStore {
    const clone = new MemoryFileStore();
    clone.freeBytes = this.freeBytes;
    for (const path of this.directories) clone.directories.add(path);
    for (const [path, file] of this.files) clone.files.set(path, { ...file, chunks: [...file.chunks] });
    return clone;
  }

  private getFile(filePath: string): MemoryFile {
    const file = this.files.get(filePath);
    if (!file) throw new Error(`The file ${filePath} does not exist.`);
    return file;
  }

  private requireParentDirectory(filePath: string): void {
    if (!this.directories.has(getParentPath(filePath))) {
      throw new Error(`The directory of ${filePath} does not exist.`);
    }
  }

  private injectFaults(path: string): void {
    this.beforeWrite?.(path);
    if (this.writeError) throw this.writeError;
  }
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}
