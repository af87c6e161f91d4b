import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KMH_PER_MPS } from '../../analysis/units';
import { Stat, UNKNOWN_VALUE } from '../../components/trip/Stat';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { formatDuration, formatKilometres } from '../../i18n/quantityFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import type { TripRecord } from '../../storage/recordSchemas';
import { SPACING } from '../../theme/metrics';

/** Hours and minutes, and a distance of three digits, need smaller type to share one line. */
const MIN_LONG_TRIP_S = 3600;

export function TripStats({ record, hasFix }: { record: TripRecord; hasFix: boolean }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(tripMessages);
  const { distanceM, durationS } = record;
  const variant = durationS >= MIN_LONG_TRIP_S ? 'title2' : 'title1';
  const distanceKm = hasFix || distanceM > 0 ? formatKilometres(distanceM) : UNKNOWN_VALUE;
  const speedKmh =
    hasFix && durationS > 0 ? Math.round((distanceM / durationS) * KMH_PER_MPS) : UNKNOWN_VALUE;
  return (
    <View style={styles.stats}>
      <Stat variant={variant} value={`${distanceKm} km`} label={messages.distance} />
      <Stat variant={variant} value={formatDuration(durationS, language)} label={messages.duration} />
      <Stat variant={variant} value={`${speedKmh} km/h`} label={messages.averageSpeed} />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
