import { useEffect, useState } from 'react';
import { useServices } from '../../../app/ServicesContext';
import { useObservableValue } from '../../useObservableValue';

/** The map reports no errors, and is ready before it has fetched a tile; it needs far less time than this. */
export const LOAD_TIMEOUT_MS = 10_000;

type LoadStatus = 'loading' | 'ready' | 'failed';

interface BasemapStatus {
  status: LoadStatus | 'offline' | 'unavailable';
  setLoadStatus(status: LoadStatus): void;
}

export function useBasemapStatus(): BasemapStatus {
  const { clock, status: systemStatus, views } = useServices().devices;
  const isOnline = useObservableValue(systemStatus.isOnline);
  const isInForeground = useObservableValue(systemStatus.isInForeground);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  // Going offline unmounts the map, so it loads again afterwards.
  if (!isOnline && loadStatus !== 'loading') setLoadStatus('loading');
  const onlineStatus = views.Basemap ? loadStatus : 'unavailable';
  const status = isOnline ? onlineStatus : 'offline';

  useEffect(() => {
    if (status === 'loading' && isInForeground)
      return clock.setTimer(LOAD_TIMEOUT_MS, () => setLoadStatus('failed'));
  }, [clock, isInForeground, status]);

  return { status, setLoadStatus };
}
