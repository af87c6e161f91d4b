import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../app/ServicesContext';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { DeleteTripSheet } from '../../components/trip/DeleteTripSheet';
import { RecordNotFound } from '../../components/trip/RecordNotFound';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useMessages } from '../../i18n/useMessages';
import { SIZE, SPACING } from '../../theme/metrics';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { useTheme } from '../../theme/useTheme';
import { TripMap } from './map/TripMap';
import { MapSheet } from './MapSheet';
import { MarkRow, useMarkRowLayout } from './marks/MarkRow';
import type { TripMark } from './marks/TripMark';
import { useMarkSelection } from './marks/useMarkSelection';
import { TripOverview } from './TripOverview';
import { useMapSheetLayout } from './useMapSheetLayout';
import { useTrip } from './useTrip';

/** Down to the lower edge of the buttons over the map. */
const HEADER_HEIGHT_DP = SPACING.sm + SIZE.touchTarget;

export function TripDetailScreen({ tripId }: { tripId: string }): ReactElement {
  const { navigation } = useServices();
  const messages = useMessages(tripMessages);
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const layout = useMapSheetLayout({ headerHeightDp: HEADER_HEIGHT_DP });
  const rowHeightDp = useMarkRowLayout().heightDp;
  const { selectedId, onMarkPress } = useMarkSelection();
  const list = useRef<FlatList<TripMark>>(null);
  const [overviewHeightDp, setOverviewHeightDp] = useState(0);
  const [isDeleting, setIsDeleting] = useState(false);
  const trip = useTrip(tripId);
  if (!trip) return <RecordNotFound title={messages.notFoundTitle} message={messages.notFoundMessage} />;
  const { marks, clips, timeRange } = trip;

  function pressPin(mark: TripMark): void {
    onMarkPress(mark);
    list.current?.scrollToIndex({
      index: marks.indexOf(mark),
      viewPosition: 0.8,
      animated: !isMotionReduced,
    });
  }

  const buttonBackground = scheme === 'dark' ? 'fill' : 'surface';
  const deleteButton = (
    <IconButton
      icon={Trash}
      label={messages.deleteTrip}
      background={buttonBackground}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <MapSheet
      layout={layout}
      map={<TripMap trip={trip} layout={layout} selectedId={selectedId} onMarkPress={pressPin} />}
      header={<ScreenHeader buttonBackground={buttonBackground} trailing={deleteButton} />}
    >
      <FlatList
        ref={list}
        data={marks}
        extraData={selectedId}
        renderItem={({ item, index }) => (
          <MarkRow
            mark={item}
            isSelected={item.id === selectedId}
            hasSeparator={index > 0}
            onPress={onMarkPress}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeightDp,
          offset: overviewHeightDp + index * rowHeightDp,
        })}
        initialNumToRender={6}
        windowSize={7}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setOverviewHeightDp(nativeEvent.layout.height)}>
            <TripOverview
              trip={trip}
              widthDp={layout.contentWidthDp}
              selectedId={selectedId}
              onMarkPress={onMarkPress}
            />
          </View>
        }
        ListEmptyComponent={
          <Text variant="callout" color="textSecondary" style={styles.emptyList}>
            {messages.noEvents}
          </Text>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      />
      <DeleteTripSheet
        isVisible={isDeleting}
        tripId={tripId}
        startedAt={timeRange?.startEpochMs ?? null}
        clipCount={clips.filter(({ state }) => state !== 'failed').length}
        // The summary of the deleted trip may lie underneath.
        onDeleted={navigation.popToTabs}
        onCancel={() => setIsDeleting(false)}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({ emptyList: { paddingHorizontal: SPACING.screenMargin } });
