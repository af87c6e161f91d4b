import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { Separator } from '../../components/Separator';
import { Text } from '../../components/Text';
import { BUTTON_BAR_HEIGHT_DP, ButtonBar } from '../../components/trip/ButtonBar';
import { RecordNotFound } from '../../components/trip/RecordNotFound';
import { formatRelativeDay } from '../../i18n/dateFormatters';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { describeMissingDiagnosis } from './diagnosis/describeDiagnosis';
import { DiagnosisView } from './diagnosis/DiagnosisView';
import { formatTimeRange } from './formatTimeRange';
import { TripMap } from './map/TripMap';
import { MapSheet } from './MapSheet';
import { useMarkSelection } from './marks/useMarkSelection';
import { SummaryClips } from './SummaryClips';
import { TripNotices } from './TripNotices';
import { TripStats } from './TripStats';
import { useMapSheetLayout } from './useMapSheetLayout';
import { useTrip } from './useTrip';

export function TripSummaryScreen({ tripId }: { tripId: string }): ReactElement {
  const { devices, navigation } = useServices();
  const language = useLanguage();
  const messages = useMessages(tripMessages);
  const common = useMessages(commonMessages);
  const { joinDayAndTime } = useMessages(historyMessages);
  const layout = useMapSheetLayout({ footerHeightDp: BUTTON_BAR_HEIGHT_DP });
  const selection = useMarkSelection();
  const trip = useTrip(tripId);
  if (!trip) return <RecordNotFound title={messages.notFoundTitle} message={messages.notFoundMessage} />;

  const { record, diagnosis, timeRange, points, marks, clips } = trip;
  const clipList = <SummaryClips marks={marks} onMarkPress={selection.onMarkPress} />;
  // After a crash, the clip matters more than the score.
  const areClipsFirst = !diagnosis || clips.some(({ cause }) => cause === 'impact');
  const buttons = (
    <ButtonBar
      buttons={[
        {
          label: messages.viewDetails,
          variant: 'secondary',
          onPress: () => navigation.push({ name: 'tripDetail', tripId }),
        },
        { label: common.done, onPress: navigation.popToTabs },
      ]}
    />
  );
  return (
    <MapSheet layout={layout} footer={buttons} map={<TripMap trip={trip} layout={layout} {...selection} />}>
      <ScrollView contentContainerStyle={[styles.content, layout.isLandscape && styles.landscapeContent]}>
        <View style={styles.heading}>
          <Text variant="title2" role="heading">
            {messages.summaryTitle}
          </Text>
          {timeRange && (
            <Text variant="callout" color="textSecondary">
              {joinDayAndTime(
                formatRelativeDay(timeRange.startEpochMs, devices.clock.getEpochMs(), language),
                formatTimeRange(timeRange),
              )}
            </Text>
          )}
        </View>
        {record && <TripStats record={record} hasFix={points.length > 0} />}
        <TripNotices trip={trip} />
        <Separator />
        {areClipsFirst && clipList}
        {areClipsFirst && clips.length > 0 && <Separator />}
        {diagnosis ? (
          <DiagnosisView trip={trip} diagnosis={diagnosis} />
        ) : (
          <EmptyState icon={Gauge} {...describeMissingDiagnosis(trip, language)} />
        )}
        {!areClipsFirst && clipList}
      </ScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.screenMargin, paddingBottom: SPACING.lg },
  // The home bar lies over the end of the content.
  landscapeContent: { paddingTop: SPACING.md, paddingBottom: SPACING.xxxl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
