import { createContext, use, useEffect } from 'react';

export interface ScreenControls {
  /** Does what Android's back button and iOS's back swipe do. */
  goBack(): void;
  setBackGuard(guard: (() => void) | null): void;
}

export const ScreenActiveContext = createContext(true);
export const ScreenControlsContext = createContext<ScreenControls | null>(null);

/** False while another screen, another tab or the speed lock is in front. Covered screens stay mounted. */
export function useIsScreenActive(): boolean {
  return use(ScreenActiveContext);
}

function useScreenControls(): ScreenControls {
  const controls = use(ScreenControlsContext);
  if (!controls) throw new Error('ScreenControlsContext is missing: only screens in the stack can go back.');
  return controls;
}

export function useGoBack(): () => void {
  return useScreenControls().goBack;
}

/** While `guard` is not null, every way of going back calls it instead of closing the screen. */
export function useBackGuard(guard: (() => void) | null): void {
  const { setBackGuard } = useScreenControls();
  useEffect(() => {
    setBackGuard(guard);
    return () => setBackGuard(null);
  }, [guard, setBackGuard]);
}
