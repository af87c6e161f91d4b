import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { useControlLayout } from '../../components/camera/useControlLayout';
import { Text } from '../../components/Text';
import { findRegion } from '../../content/regions/findRegion';
import type { LocationFix } from '../../devices/LocationProvider';
import type { DriveSession } from '../../drive/DriveSession';
import { formatTime } from '../../i18n/dateFormatters';
import { emergencyMessages } from '../../i18n/messages/emergencyMessages';
import { useLanguage } from '../../i18n/useLanguage';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';

type PositionStore = DriveSession['store'] | ReturnType<typeof useServices>['locationMonitor']['store'];

/** The prefecture and coordinates to read out; the last known ones, with their time, when there is no fix. */
export function DispatcherLocation({ session }: { session: DriveSession | null }): ReactElement {
  const { locationMonitor } = useServices();
  const messages = useMessages(emergencyMessages);
  const store: PositionStore = session?.store ?? locationMonitor.store;
  const position = useStore(store, (state) => state.position);
  const hasFix = useStore(store, (state) => state.hasFix);
  if (position) return <KnownLocation position={position} isFresh={hasFix} />;
  return (
    <View style={styles.block}>
      <Text variant="callout" weight="600" color="textSecondary">
        {messages.readToDispatcher}
      </Text>
      <Text variant="title3">{messages.noLocation}</Text>
      <Text variant="callout" color="textSecondary">
        {messages.noLocationHint}
      </Text>
    </View>
  );
}

function KnownLocation({ position, isFresh }: { position: LocationFix; isFresh: boolean }): ReactElement {
  const { clock } = useServices().devices;
  const language = useLanguage();
  const { isCompact } = useControlLayout();
  const messages = useMessages(emergencyMessages);
  const region = useMemo(() => findRegion(position), [position]);
  const fixEpochMs = clock.getEpochMs() - (clock.getTimestampMs() - position.timestampMs);
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <Text
          variant="callout"
          weight="600"
          color={isFresh ? 'textSecondary' : 'caution'}
          style={styles.label}
        >
          {isFresh ? messages.readToDispatcher : messages.getLastKnownLabel(formatTime(fixEpochMs))}
        </Text>
        <Text variant="callout" color="textSecondary" isTabular>
          ±{Math.round(position.accuracyM)} m
        </Text>
      </View>
      {region && (
        <Text variant="title2" selectable>
          {messages.getRegionName(region.name[language])}
          {language === 'en' && (
            <Text variant="title2" weight="400" color="textSecondary">{` ${region.name.ja}`}</Text>
          )}
        </Text>
      )}
      <Text variant={isCompact ? 'title3' : 'title2'} weight="500" selectable isTabular>
        {messages.formatCoordinates(position.lat, position.lon)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
