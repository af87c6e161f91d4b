import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';

interface SeparatorProps {
  insetDp?: number;
  /** It keeps its height, so that nothing moves when it appears. */
  isHidden?: boolean;
}

export function Separator({ insetDp = 0, isHidden = false }: SeparatorProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isHidden ? undefined : colors.separator;
  return <View style={{ height: 1, marginLeft: insetDp, backgroundColor }} />;
}
