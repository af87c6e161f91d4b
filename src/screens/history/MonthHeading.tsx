import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatMonth } from '../../i18n/dateFormatters';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { formatKilometres } from '../../i18n/quantityFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import type { MonthItem } from './HistoryPager';

export const MonthHeading = memo(function MonthHeading({
  item,
  isFirst,
}: {
  item: MonthItem;
  isFirst: boolean;
}) {
  const language = useLanguage();
  const { getTripCount } = useMessages(historyMessages);
  const { unknownDate } = useMessages(tripMessages);
  const { startEpochMs, totals } = item;
  return (
    <View accessible role="heading" style={[styles.heading, !isFirst && styles.laterHeading]}>
      <Text variant="title3">
        {startEpochMs === null ? unknownDate : formatMonth(startEpochMs, language)}
      </Text>
      <Text variant="callout" color="textSecondary">
        {`${getTripCount(totals.tripCount)} · ${formatKilometres(totals.distanceM)} km`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  laterHeading: { paddingTop: SPACING.xxl },
});
