import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: Metro would bundle every icon of the package root. */
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZE.icon,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
