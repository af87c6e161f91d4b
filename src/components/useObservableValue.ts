import { useCallback, useSyncExternalStore } from 'react';
import type { ObservableValue } from '../devices/Subscription';

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  const subscribe = useCallback((onChange: () => void) => observable.subscribe(onChange), [observable]);
  return useSyncExternalStore(subscribe, () => observable.get());
}
