import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';
import { useTheme } from './useTheme';

/** Returns a hook that gives the styles for the current colour scheme. Each scheme is built on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const { scheme } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS[scheme])));
  };
}
