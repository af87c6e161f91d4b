import { createContext, use } from 'react';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Set inside the tabs, whose safe-area insets allow for the tab bar. */
export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The insets of the whole window, for views that are drawn over the tab bar. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? insets;
}
