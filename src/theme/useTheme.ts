import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

/** Forces a scheme on everything inside it; null follows the system. */
export const ForcedSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = use(ForcedSchemeContext) ?? systemScheme;
  return { scheme, colors: COLORS[scheme] };
}
