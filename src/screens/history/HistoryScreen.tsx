import RouteIcon from 'lucide-react-native/icons/route';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../app/ServicesContext';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { DeleteTripSheet } from '../../components/trip/DeleteTripSheet';
import { useStorageQuery } from '../../components/trip/useStorageQuery';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { historyMessages } from '../../i18n/messages/historyMessages';
import { useMessages } from '../../i18n/useMessages';
import type { Storage } from '../../storage/openStorage';
import { SPACING } from '../../theme/metrics';
import { HistoryPager, type TripItem } from './HistoryPager';
import { HistoryRow } from './HistoryRow';
import { MonthHeading } from './MonthHeading';

export function HistoryScreen(): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(historyMessages);
  const insets = useSafeAreaInsets();
  const [hasClips, setHasClips] = useState(false);
  const [pageCount, setPageCount] = useState(1);
  const [openTripId, setOpenTripId] = useState<string | null>(null);
  // The item outlasts `isVisible`, so that the sheet keeps its text while it slides away.
  const [deletion, setDeletion] = useState<{ item: TripItem; isVisible: boolean } | null>(null);
  const pager = useStorageQuery(
    useCallback(({ trips }: Storage) => new HistoryPager(trips, hasClips), [hasClips]),
  );
  const items = pager.getItems(pageCount);
  const requestDeletion = useCallback((item: TripItem) => setDeletion({ item, isVisible: true }), []);

  function toggleFilter(): void {
    setHasClips(!hasClips);
    setPageCount(1);
    setOpenTripId(null);
  }

  function endDeletion(): void {
    setDeletion(deletion && { ...deletion, isVisible: false });
    setOpenTripId(null);
  }

  const filter = <Chip label={messages.withClips} isSelected={hasClips} onPress={toggleFilter} />;
  return (
    <Screen background="surface" isScrollable={false}>
      <View style={styles.title}>
        <ScreenTitle title={common.tabs.history} trailing={(hasClips || items.length > 0) && filter} />
      </View>
      {items.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyState}>
          <EmptyHistory isFiltered={hasClips} onClearFilter={toggleFilter} />
        </ScrollView>
      ) : (
        <FlatList
          key={String(hasClips)}
          testID="history-list"
          data={items}
          extraData={openTripId}
          renderItem={({ item, index }) =>
            item.type === 'month' ? (
              <MonthHeading item={item} isFirst={index === 0} />
            ) : (
              <HistoryRow
                item={item}
                isOpen={item.key === openTripId}
                onOpen={setOpenTripId}
                onDelete={requestDeletion}
              />
            )
          }
          windowSize={7}
          onEndReached={() => pager.hasMore && setPageCount(pageCount + 1)}
          onScrollBeginDrag={() => setOpenTripId(null)}
          contentContainerStyle={{ paddingBottom: SPACING.xxl + insets.bottom }}
        />
      )}
      {deletion && (
        <DeleteTripSheet
          isVisible={deletion.isVisible}
          tripId={deletion.item.trip.id}
          startedAt={deletion.item.hasDate ? deletion.item.trip.startedAt : null}
          clipCount={deletion.item.trip.clipCount}
          onDeleted={endDeletion}
          onCancel={endDeletion}
        />
      )}
    </Screen>
  );
}

function EmptyHistory({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean;
  onClearFilter(): void;
}): ReactElement {
  const { drive } = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(historyMessages);
  return isFiltered ? (
    <EmptyState
      icon={Video}
      title={messages.noClipsTitle}
      message={messages.noClipsMessage}
      action={{ label: messages.showAllTrips, onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon={RouteIcon}
      title={messages.emptyTitle}
      message={messages.emptyMessage}
      action={{ label: common.startDrive, onPress: () => void drive.requestStart() }}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.screenMargin },
  emptyState: { flexGrow: 1, paddingHorizontal: SPACING.screenMargin },
});
