import type { ReactElement } from 'react';
import { View } from 'react-native';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

const TITLE_WIDTHS = ['62%', '48%', '70%'] as const;

/** Stands in for the results of a query that was typed before the index was ready. */
export function ArticlePlaceholders(): ReactElement {
  const styles = useStyles();
  const messages = useMessages(adviceMessages);
  return (
    <View accessible aria-busy aria-label={messages.loading}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.block, styles.icon]} />
          <View style={[styles.block, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
  block: { height: SIZE.icon, borderRadius: RADIUS.segment, backgroundColor: colors.fill },
  icon: { width: SIZE.icon },
}));
