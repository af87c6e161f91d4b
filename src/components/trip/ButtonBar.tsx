import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../../theme/metrics';
import { Button } from '../Button';

/** Without the safe area under it. */
export const BUTTON_BAR_HEIGHT_DP = SPACING.md + SIZE.button;

/** Equally wide buttons along the bottom of a screen, clear of the home bar. */
export function ButtonBar({ buttons }: { buttons: ComponentProps<typeof Button>[] }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.buttonGap,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.md,
  },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
