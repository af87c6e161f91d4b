import { Directory, Paths } from 'expo-file-system';
import { deviceStatus } from '../../../modules/device-status/deviceStatus';

/** Creates the directories of the file store and the key-value store, both excluded from cloud backup. */
export function createPrivateDirectories(): { files: Directory; records: Directory } {
  const root = new Directory(Paths.document, 'private');
  const files = new Directory(root, 'files');
  const records = new Directory(root, 'records');
  files.create({ intermediates: true, idempotent: true });
  records.create({ intermediates: true, idempotent: true });
  deviceStatus.excludeFromBackup(root.uri);
  return { files, records };
}
