import type { Directory } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../../devices/KeyValueStore';
import { convertUriToPath } from './convertUriToPath';

export function createKeyValueStore(directory: Directory): KeyValueStore {
  const mmkv = createMMKV({
    id: 'records',
    path: convertUriToPath(directory.uri),
    // By default MMKV discards every record when its checksum fails, as it can after a power cut.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: (key) => mmkv.getString(key) ?? null,
    set: (key, value) => mmkv.set(key, value),
    delete: (key) => void mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
  };
}
