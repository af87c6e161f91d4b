import { useServices } from '../app/ServicesContext';
import { useIsScreenActive } from '../navigation/ScreenContext';
import { useObservableValue } from './useObservableValue';

/** True while nothing covers the screen and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isActive = useIsScreenActive();
  const isInForeground = useObservableValue(useServices().devices.status.isInForeground);
  return isActive && isInForeground;
}
