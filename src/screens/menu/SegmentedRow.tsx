import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl, type SegmentedControlProps } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

/** Two options fit beside the label at this width; with larger text they move under it. */
const INLINE_CONTROL_WIDTH_DP = 168;
const MAX_INLINE_FONT_SCALE = 1.1;

export interface SegmentedRowProps<Value> extends SegmentedControlProps<Value> {
  hint?: string;
}

export function SegmentedRow<Value>({ hint, ...control }: SegmentedRowProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isInline = control.options.length <= 2 && fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View style={isInline ? styles.inlineRow : styles.stackedRow}>
      <View style={[styles.texts, isInline && styles.inlineTexts]}>
        <Text>{control.label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={isInline && styles.inlineControl}>
        <SegmentedControl {...control} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedRow: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  inlineTexts: { flex: 1 },
  inlineControl: { width: INLINE_CONTROL_WIDTH_DP },
});
