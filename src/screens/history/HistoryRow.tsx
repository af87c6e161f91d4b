import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separator } from '../../components/Separator';
import { TRIP_TEXT_INSET_DP, TripRow } from '../../components/trip/TripRow';
import { formatDay, formatTime } from '../../i18n/dateFormatters';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import type { TripItem } from './HistoryPager';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  item: TripItem;
  isOpen: boolean;
  /** Null closes the row. */
  onOpen(tripId: string | null): void;
  onDelete(item: TripItem): void;
}

export const HistoryRow = memo(function HistoryRow({ item, isOpen, onOpen, onDelete }: HistoryRowProps) {
  const language = useLanguage();
  const messages = useMessages(tripMessages);
  const { trip, hasDate, isFirstOfMonth } = item;
  const setIsOpen = useCallback(
    (isNowOpen: boolean) => onOpen(isNowOpen ? trip.id : null),
    [onOpen, trip.id],
  );
  const requestDeletion = useCallback(() => onDelete(item), [item, onDelete]);
  return (
    <>
      {!isFirstOfMonth && (
        <View style={styles.separator}>
          <Separator insetDp={TRIP_TEXT_INSET_DP} />
        </View>
      )}
      <SwipeToDelete isOpen={isOpen} onOpenChange={setIsOpen} onDelete={requestDeletion}>
        <TripRow
          trip={trip}
          title={hasDate ? formatDay(trip.startedAt, language) : messages.unknownDate}
          time={hasDate ? formatTime(trip.startedAt) : undefined}
          thumbnailBackground="background"
          accessibilityActions={[{ name: 'delete', label: messages.deleteTrip }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && requestDeletion()
          }
        />
      </SwipeToDelete>
    </>
  );
});

const styles = StyleSheet.create({ separator: { paddingHorizontal: SPACING.screenMargin } });
