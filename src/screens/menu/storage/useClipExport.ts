import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../app/ServicesContext';
import { hasVideo } from '../../../components/trip/getClipStatus';
import type { Storage } from '../../../storage/openStorage';

export interface ExportProgress {
  status: 'running' | 'finished' | 'permissionDenied';
  totalCount: number;
  savedCount: number;
  failedCount: number;
}

interface ClipExport {
  /** Null until the first export. */
  progress: ExportProgress | null;
  startExport(): Promise<void>;
  /** Stops after the clip that is being copied. */
  stopExport(): void;
}

/** Clips that were kept as a whole segment can share one file, which is exported once. */
function listVideoPaths(storage: Storage): string[] {
  const clips = storage.clips.listAll().filter(({ state }) => hasVideo(state));
  return [...new Set(clips.map(({ filePath }) => filePath))];
}

/** Copies every clip to the photo library in turn. One that fails does not stop the others. */
export function useClipExport(): ClipExport {
  const { devices, storage } = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const isStopped = useRef(false);

  function stopExport(): void {
    isStopped.current = true;
  }
  useEffect(() => stopExport, []);

  async function startExport(): Promise<void> {
    isStopped.current = false;
    const filePaths = listVideoPaths(storage);
    const counts = { totalCount: filePaths.length, savedCount: 0, failedCount: 0 };
    for (const filePath of filePaths) {
      if (isStopped.current) break;
      setProgress({ ...counts, status: 'running' });
      const result = await devices.externalApps
        .saveVideoToPhotoLibrary(filePath)
        .catch(() => 'failed' as const);
      if (result === 'permissionDenied') return setProgress({ ...counts, status: result });
      if (result === 'saved') counts.savedCount += 1;
      else counts.failedCount += 1;
    }
    setProgress({ ...counts, status: 'finished' });
  }

  return { progress, startExport, stopExport };
}
