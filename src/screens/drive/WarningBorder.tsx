import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createTiming, DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/useTheme';
import { selectIsWarning, useDriveState } from './DriveSessionContext';

const BORDER_WIDTH = 8;
/** A phone with a home bar has rounded screen corners, which would hide a square border's corners. */
const ROUNDED_SCREEN_RADIUS = 48;

/** Appears at once and fades out; it never flashes. */
export function WarningBorder(): ReactElement {
  const isWarning = useDriveState(selectIsWarning);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isWarning) opacity.setValue(1);
    else createTiming(opacity, 0, DURATION_MS.fade).start();
  }, [isWarning, opacity]);

  // The border extends beyond the screen, so that it fills the corners whatever their true radius.
  const radius = insets.bottom > 0 ? ROUNDED_SCREEN_RADIUS : 0;
  const border = {
    margin: -radius,
    borderWidth: BORDER_WIDTH + radius,
    borderRadius: radius * 2,
    borderColor: colors.dangerFill,
  };
  return (
    <Animated.View testID={isWarning ? 'warning-border' : undefined} style={[styles.overlay, { opacity }]}>
      <View style={[styles.border, border]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  border: { flex: 1 },
});
