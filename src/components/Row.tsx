import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { SIZE, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  subtitle?: string;
  /** The current value, at the end of the row. It moves under the title when both do not fit. */
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  titleColor?: ColorToken;
  /** Replaces the chevron of a pressable row; null leaves the end empty. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

/** One line of a `Group`. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'accent',
  titleColor = 'text',
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="outline" size={18} />,
  isDisabled = false,
  ...accessibilityProps
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDisabled ? 'textSecondary' : iconColor} size={22} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={isDisabled ? 'textSecondary' : titleColor} style={styles.shrinkable}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="callout" color="textSecondary" style={styles.shrinkable}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
      pressedStyle={styles.pressed}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.settingsRow,
    paddingHorizontal: SPACING.lg,
  },
  pressed: { backgroundColor: colors.fill },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
}));
