import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Stands in for the native window: `SafeAreaProvider` renders nothing until it knows the insets. */
export function TestWindow({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}
