import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The track is drawn this much inside the touch area, above and below. */
const TRACK_INSET_DP = 5;

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="caption"
                weight="600"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: TRACK_INSET_DP,
    bottom: TRACK_INSET_DP,
    left: 0,
    right: 0,
    borderRadius: RADIUS.segment,
    backgroundColor: colors.fill,
  },
  // Widths follow the labels, so that a long one is not broken at a large text size.
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget, paddingVertical: TRACK_INSET_DP + 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.segment - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.outline },
}));
