import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';

/** Below this height a portrait screen uses its smaller sizes. */
const COMPACT_HEIGHT = 740;

interface ControlLayout {
  isLandscape: boolean;
  isCompact: boolean;
  windowHeight: number;
  /** Keeps the content clear of the system bars and the warning border. */
  padding: ViewStyle;
}

/** The layout of the screens that are used in the mount, in either orientation. */
export function useControlLayout(): ControlLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const margin = SPACING.controlMargin;
  return {
    isLandscape,
    isCompact: height < COMPACT_HEIGHT,
    windowHeight: height,
    padding: {
      paddingTop: Math.max(insets.top + (isLandscape ? 0 : SPACING.sm), margin),
      paddingBottom: Math.max(insets.bottom, margin),
      paddingLeft: Math.max(insets.left, margin),
      paddingRight: Math.max(insets.right, margin),
    },
  };
}
