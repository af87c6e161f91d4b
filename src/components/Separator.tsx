import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';

export function Separator({ insetDp = 0 }: { insetDp?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: insetDp, backgroundColor: colors.separator }} />;
}
