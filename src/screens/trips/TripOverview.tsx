import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Text } from '../../components/Text';
import { joinFigures } from '../../components/trip/joinFigures';
import { Note } from '../../components/trip/Note';
import { formatDate, formatLongDay } from '../../i18n/dateFormatters';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { formatDuration, formatKilometres } from '../../i18n/quantityFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { SpeedChart } from './chart/SpeedChart';
import { describeMissingDiagnosis } from './diagnosis/describeDiagnosis';
import { ScoreButton } from './diagnosis/ScoreButton';
import { formatTimeRange } from './formatTimeRange';
import type { MarkSelection } from './marks/TripMark';
import type { Trip } from './readTrip';
import { TripNotices } from './TripNotices';

interface TripOverviewProps extends MarkSelection {
  trip: Trip;
  widthDp: number;
}

/** What Trip detail shows above its list. */
export function TripOverview({ trip, widthDp, ...selection }: TripOverviewProps): ReactElement {
  const { clock } = useServices().devices;
  const language = useLanguage();
  const messages = useMessages(tripMessages);
  const { record, diagnosis, points, timeRange } = trip;
  const figures = [
    timeRange && formatTimeRange(timeRange),
    record && points.length > 0 && `${formatKilometres(record.distanceM)} km`,
    record && formatDuration(record.durationS, language),
  ];

  function formatTitle(epochMs: number): string {
    const isThisYear = new Date(epochMs).getFullYear() === new Date(clock.getEpochMs()).getFullYear();
    return isThisYear ? formatLongDay(epochMs, language) : formatDate(epochMs, language);
  }

  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="title2" role="heading">
            {timeRange ? formatTitle(timeRange.startEpochMs) : messages.damagedTitle}
          </Text>
          <Text variant="callout" color="textSecondary">
            {joinFigures(figures)}
          </Text>
        </View>
        {diagnosis && <ScoreButton trip={trip} diagnosis={diagnosis} />}
      </View>
      <TripNotices trip={trip} />
      {!diagnosis && <Note icon={Gauge} tone="neutral" {...describeMissingDiagnosis(trip, language)} />}
      {timeRange && <SpeedChart trip={trip} timeRange={timeRange} widthDp={widthDp} {...selection} />}
      <Text variant="headline" role="heading">
        {messages.eventsAndClips}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg, padding: SPACING.screenMargin, paddingBottom: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, gap: 2 },
});
