import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { openStorage, type Storage } from '../openStorage';

/** Everything that outlives the process. */
export interface Disk {
  keyValues: MemoryKeyValueStore;
  files: MemoryFileStore;
}

export function createDisk(): Disk {
  return { keyValues: new MemoryKeyValueStore(), files: new MemoryFileStore() };
}

export function cloneDisk({ keyValues, files }: Disk): Disk {
  return { keyValues: keyValues.clone(), files: files.clone() };
}

export function openDisk({ keyValues, files }: Disk): Storage {
  return openStorage(keyValues, files);
}

/** Runs `action`, and returns the disk as a kill before each of its writes would leave it. */
export async function captureKills(disk: Disk, action: () => unknown): Promise<Disk[]> {
  const killedDisks: Disk[] = [];
  disk.keyValues.beforeWrite = disk.files.beforeWrite = () => killedDisks.push(cloneDisk(disk));
  await action();
  disk.keyValues.beforeWrite = disk.files.beforeWrite = null;
  return killedDisks;
}

/** Every key with its value, and every file with its bytes in Base64. */
export function dumpDisk({ keyValues, files }: Disk): DiskDump {
  const encodeFile = (path: string): string => Buffer.from(files.readFile(path)).toString('base64');
  return {
    keyValues: Object.fromEntries(keyValues.getKeys().map((key) => [key, keyValues.get(key)!])),
    files: Object.fromEntries(files.getFilePaths().map((path) => [path, encodeFile(path)])),
  };
}

export function restoreDisk(dump: DiskDump): Disk {
  const files = new MemoryFileStore();
  for (const [path, text] of Object.entries(dump.files)) files.writeFile(path, Buffer.from(text, 'base64'));
  return { keyValues: new MemoryKeyValueStore(Object.entries(dump.keyValues)), files };
}

interface DiskDump {
  keyValues: Record<string, string>;
  files: Record<string, string>;
}
