import { useEffect, useState } from 'react';
import { useServices } from '../../../app/ServicesContext';
import { useIsScreenVisible } from '../../../components/useIsScreenVisible';
import type { Storage, StorageUsage } from '../../../storage/openStorage';

interface StorageReport {
  usage: StorageUsage;
  /** The keys and paths that failed validation since launch. */
  damagedLocations: string[];
}

function readReport(storage: Storage): StorageReport {
  const usage = storage.getUsage();
  const damages = storage.problems.list().filter(({ type }) => type === 'damaged');
  return { usage, damagedLocations: damages.map(({ location }) => location) };
}

/** Reads again on each return to the screen or the app, and never while covered, as during a drive. */
export function useStorageReport(): StorageReport {
  const { storage } = useServices();
  const isVisible = useIsScreenVisible();
  const [report, setReport] = useState(() => readReport(storage));
  useEffect(() => {
    if (!isVisible) return;
    const refreshReport = (): void => setReport(readReport(storage));
    refreshReport();
    return storage.revision.subscribe(refreshReport);
  }, [isVisible, storage]);
  return report;
}
