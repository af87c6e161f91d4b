import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  camera: { background: 'cameraChip', content: 'onCameraChip' },
  caution: { background: 'cautionFill', content: 'onCaution' },
  surface: { background: 'surface', content: 'text' },
} as const satisfies Record<string, { background: ColorToken; content: ColorToken }>;

interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
  icon?: LucideIcon;
  /** Defaults to the label's colour. */
  iconColor?: ColorToken;
}

/** A status pill over a camera picture or a map. */
export function Badge({ label, tone, icon, iconColor }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={iconColor ?? content} size={18} />}
      <Text variant="callout" weight="600" color={content} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
