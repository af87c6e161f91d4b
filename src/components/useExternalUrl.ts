import { useState } from 'react';
import { useServices } from '../app/ServicesContext';

/** Opens a URL in the browser or the dialler. `hasFailed` describes the last attempt. */
export function useExternalUrl(): { openUrl(url: string): void; hasFailed: boolean } {
  const { externalApps } = useServices().devices;
  const [hasFailed, setHasFailed] = useState(false);

  function openUrl(url: string): void {
    setHasFailed(false);
    externalApps.openUrl(url).catch(() => setHasFailed(true));
  }

  return { openUrl, hasFailed };
}
