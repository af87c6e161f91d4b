import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme/metrics';
import { Text } from './Text';

/** The large title at the top of a tab. It has no side margins of its own. */
export function ScreenTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="title1" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    minHeight: SIZE.touchTarget,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
