import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'fill', content: 'text' },
  danger: { background: 'dangerFill', content: 'onDanger' },
  secondaryDanger: { background: 'fill', content: 'danger' },
} as const satisfies Record<string, { background: ColorToken; content: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** `drive` is for screens that are used at arm's length. */
  size?: 'compact' | 'regular' | 'drive';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = isDisabled
    ? ({ background: 'fill', content: 'textSecondary' } as const)
    : VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} size={size === 'drive' ? SIZE.icon : 20} />}
      <Text variant={LABEL_VARIANTS[size]} weight="600" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const LABEL_VARIANTS = { compact: 'callout', regular: 'headline', drive: 'title3' } as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.field },
  regular: { minHeight: SIZE.button, borderRadius: RADIUS.button },
  drive: { minHeight: SIZE.driveTouchTarget, borderRadius: RADIUS.driveControl },
  label: { flexShrink: 1 },
});
