import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** A filter. For a status that cannot be pressed, use `Badge`. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="callout" weight="500" color={isSelected ? 'surface' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchArea: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.text },
}));
