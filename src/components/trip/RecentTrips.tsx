import RouteIcon from 'lucide-react-native/icons/route';
import { Fragment, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { formatRelativeDay, formatTime } from '../../i18n/dateFormatters';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { formatCount } from '../../i18n/quantityFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import type { Storage } from '../../storage/openStorage';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Separator } from '../Separator';
import { Text } from '../Text';
import { useObservableValue } from '../useObservableValue';
import { readRecentTrips } from './readRecentTrips';
import { THUMBNAIL_SIZE_DP } from './RouteThumbnail';
import { ScoreTrend } from './score/ScoreTrend';
import { Stat, UNKNOWN_VALUE } from './Stat';
import { TRIP_TEXT_INSET_DP, TripRow } from './TripRow';
import { useStorageQuery } from './useStorageQuery';

const MS_PER_HOUR = 3_600_000;

/** Home's block: the last 30 days in figures, and the latest trips. */
export function RecentTrips(): ReactElement {
  const styles = useStyles();
  const { clock, status } = useServices().devices;
  const language = useLanguage();
  const messages = useMessages(historyMessages);
  // The app can return from the background days later, when "Today" and the 30 days have moved on.
  useObservableValue(status.isInForeground);
  const hourEpochMs = Math.floor(clock.getEpochMs() / MS_PER_HOUR) * MS_PER_HOUR;
  const { tripCount, meanScore, trendScores, latestTrips } = useStorageQuery(
    useCallback((storage: Storage) => readRecentTrips(storage, hourEpochMs), [hourEpochMs]),
  );

  return (
    <View>
      <Text variant="callout" weight="600" role="heading">
        {messages.recentTitle}
      </Text>
      <View style={styles.figures}>
        <View style={styles.stats}>
          <Stat value={formatCount(tripCount)} label={messages.getTripsLabel(tripCount)} />
          <Stat value={String(meanScore ?? UNKNOWN_VALUE)} label={messages.averageScore} />
        </View>
        {meanScore !== null && trendScores.length > 1 && (
          <ScoreTrend scores={trendScores} meanScore={meanScore} />
        )}
      </View>
      <Separator />
      <View style={styles.trips}>
        {latestTrips.map((trip, index) => (
          <Fragment key={trip.id}>
            {index > 0 && <Separator insetDp={TRIP_TEXT_INSET_DP} />}
            <TripRow
              trip={trip}
              title={messages.joinDayAndTime(
                formatRelativeDay(trip.startedAt, clock.getEpochMs(), language),
                formatTime(trip.startedAt),
              )}
              thumbnailBackground="surface"
            />
          </Fragment>
        ))}
        {latestTrips.length === 0 && (
          <View accessible style={styles.emptyRow}>
            <View style={styles.emptyThumbnail}>
              <Icon icon={RouteIcon} color="accent" />
            </View>
            <View style={styles.emptyTexts}>
              <Text variant="headline">{messages.emptyTitle}</Text>
              <Text variant="callout" color="textSecondary">
                {messages.firstTripHint}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
  },
  stats: { flexDirection: 'row', gap: SPACING.xxxl },
  trips: { marginTop: SPACING.sm },
  emptyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: TRIP_TEXT_INSET_DP - THUMBNAIL_SIZE_DP,
    paddingVertical: SPACING.md,
  },
  emptyThumbnail: {
    width: THUMBNAIL_SIZE_DP,
    height: THUMBNAIL_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  emptyTexts: { flex: 1, gap: 1 },
}));
