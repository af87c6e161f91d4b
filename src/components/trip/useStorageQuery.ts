import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { useIsScreenActive } from '../../navigation/ScreenContext';
import type { Storage } from '../../storage/openStorage';

/**
 * The result of `query`, which must be memoised, read again after each write. A covered screen keeps its
 * result until it is active again: it costs a drive nothing, and a deleted record stays while its screen closes.
 */
export function useStorageQuery<Result>(query: (storage: Storage) => Result): Result {
  const { storage } = useServices();
  const revision = useStore(storage.revision);
  const isActive = useIsScreenActive();
  const [snapshot, setSnapshot] = useState(() => ({ query, revision, result: query(storage) }));
  if (snapshot.query === query && (snapshot.revision === revision || !isActive)) return snapshot.result;
  const result = query(storage);
  setSnapshot({ query, revision, result });
  return result;
}
