import type { MemoryFileStore } from '../../../../dev/fakes/MemoryFileStore';

type PathPart = string | { uri: string };

/** The path in the memory store of an absolute path. */
export function getStorePath(absolutePath: string): string {
  return absolutePath.replace(/^\/|\/$/g, '');
}

function joinUri(...parts: PathPart[]): string {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
}

function getUriPath(uri: string): string {
  return getStorePath(decodeURIComponent(new URL(uri).pathname));
}

/** expo-file-system, over `disk`. Like the library, it throws on a path of the wrong kind or a missing one. */
export function createMockFileSystem(disk: MemoryFileStore): object {
  const isFile = (path: string): boolean => disk.getSizeBytes(path) !== null;
  const isPresent = (path: string): boolean => {
    const index = path.lastIndexOf('/');
    return disk.listNames(path.slice(0, Math.max(0, index))).includes(path.slice(index + 1));
  };

  abstract class Entry {
    readonly uri: string;
    readonly path: string;
    abstract get exists(): boolean;

    constructor(...parts: PathPart[]) {
      this.uri = joinUri(...parts);
      this.path = getUriPath(this.uri);
    }

    delete(): void {
      if (!this.exists) throw new Error(`${this.uri} does not exist, or is of the other kind`);
      disk.delete(this.path);
    }
  }

  class Directory extends Entry {
    get exists(): boolean {
      return isPresent(this.path) && !isFile(this.path);
    }

    create({ idempotent = false }): void {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      disk.createDirectory(this.path);
    }

    list(): { name: string }[] {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return disk.listNames(this.path).map((name) => ({ name }));
    }
  }

  class File extends Entry {
    get exists(): boolean {
      return isFile(this.path);
    }

    get size(): number {
      return disk.getSizeBytes(this.path) ?? 0;
    }

    create(): void {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      disk.append(this.path, new Uint8Array());
    }

    open(): object {
      const reader = disk.openReader(this.path);
      const handle = {
        offset: 0,
        readBytes: (lengthBytes: number) => reader.read(handle.offset, lengthBytes),
        writeBytes: (bytes: Uint8Array) => disk.append(this.path, bytes),
        close: () => reader.close(),
      };
      return handle;
    }
  }

  const Paths = {
    // The space shows whether a URI is decoded before it is used as a path.
    document: new Directory('file:///App%20Data/'),
    join: joinUri,
    info: (uri: string) => ({ exists: isPresent(getUriPath(uri)), isDirectory: !isFile(getUriPath(uri)) }),
  };
  return { Directory, File, FileMode: { ReadOnly: 'r', Append: 'wa' }, Paths };
}
