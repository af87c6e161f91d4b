import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import type { PermissionProblem } from '../../navigation/Route';
import { useIsScreenActive } from '../../navigation/ScreenContext';
import { findPermissionProblem } from './findPermissionProblem';

/** Android's quick settings switch location on, and a phone cools down, without the app leaving the front. */
const RECHECK_INTERVAL_MS = 2_000;

/** Follows a problem while it is on screen: it can turn into another one, or be resolved. */
export function useProblemRecheck(
  initialProblem: PermissionProblem,
  onResolved: () => void,
): PermissionProblem {
  const { devices, locationMonitor } = useServices();
  const isActive = useIsScreenActive();
  const [problem, setProblem] = useState(initialProblem);
  const reportResolved = useEffectEvent(onResolved);

  useEffect(() => {
    // Only another attempt to write shows whether storage works.
    if (!isActive || initialProblem === 'storageFailed') return;
    let isFinished = false;

    async function recheckProblem(): Promise<void> {
      const name = initialProblem === 'cameraDenied' ? 'camera' : 'location';
      const currentProblem = await findPermissionProblem(name, devices);
      if (isFinished) return;
      if (currentProblem) return setProblem(currentProblem);
      isFinished = true;
      void locationMonitor.refresh();
      reportResolved();
    }

    function handleTimer(): void {
      cancelTimer = devices.clock.setTimer(RECHECK_INTERVAL_MS, handleTimer);
      void recheckProblem();
    }

    let cancelTimer = devices.clock.setTimer(RECHECK_INTERVAL_MS, handleTimer);
    const unsubscribe = devices.status.isInForeground.subscribe(() => void recheckProblem());
    return () => {
      isFinished = true;
      cancelTimer();
      unsubscribe();
    };
  }, [devices, initialProblem, isActive, locationMonitor]);

  return problem;
}
