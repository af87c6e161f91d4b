import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deviceStatus } from '../../../modules/device-status/deviceStatus';
import type { FileReader, FileStore } from '../../devices/FileStore';

export class PhoneFileStore implements FileStore {
  constructor(private readonly root: Directory) {}

  /** For handing a file to another library. The URI is valid for this launch only. */
  getUri(filePath: string): string {
    return new File(this.root, filePath).uri;
  }

  getSizeBytes(filePath: string): number | null {
    const file = new File(this.root, filePath);
    return file.exists ? file.size : null;
  }

  listNames(directoryPath: string): string[] {
    const directory = new Directory(this.root, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  }

  createDirectory(directoryPath: string): void {
    new Directory(this.root, directoryPath).create({ intermediates: true, idempotent: true });
  }

  openReader(filePath: string): FileReader {
    const file = new File(this.root, filePath);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      read(offsetBytes, lengthBytes) {
        handle.offset = offsetBytes;
        return handle.readBytes(lengthBytes);
      },
      close: () => handle.close(),
    };
  }

  append(filePath: string, bytes: Uint8Array): void {
    const file = new File(this.root, filePath);
    if (!file.exists) file.create();
    // On a full disk, File.write with `append` raises an Objective-C exception on iOS; a handle throws.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  delete(path: string): void {
    const uri = Paths.join(this.root, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }

  getFreeBytes(): number {
    return deviceStatus.getFreeBytes();
  }
}
