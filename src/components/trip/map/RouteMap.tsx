import List from 'lucide-react-native/icons/list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../app/ServicesContext';
import { commonMessages } from '../../../i18n/messages/commonMessages';
import { mapMessages } from '../../../i18n/messages/mapMessages';
import { useMessages } from '../../../i18n/useMessages';
import { SPACING } from '../../../theme/metrics';
import { Badge } from '../../Badge';
import { BottomSheet } from '../../BottomSheet';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { CoordinateList } from './CoordinateList';
import type { CoordinateRow, MapContent } from './MapContent';
import { MapFailure } from './MapFailure';
import { NativeMap } from './NativeMap';
import { SvgMap } from './SvgMap';
import { useBasemapStatus } from './useBasemapStatus';

interface RouteMapProps extends MapContent {
  coordinateRows: CoordinateRow[];
}

/** Fills its parent with the basemap; with the SVG view while there is none; with coordinates when it fails. */
export function RouteMap({ coordinateRows, ...content }: RouteMapProps): ReactElement {
  const { Basemap } = useServices().devices.views;
  const messages = useMessages(mapMessages);
  const common = useMessages(commonMessages);
  const { status, setLoadStatus } = useBasemapStatus();
  const [isListVisible, setIsListVisible] = useState(false);
  const { insets } = content.frame;

  if (status === 'failed') {
    return <MapFailure rows={coordinateRows} insets={insets} onRetry={() => setLoadStatus('loading')} />;
  }
  return (
    <>
      {Basemap && status !== 'offline' && (
        <NativeMap Basemap={Basemap} onReady={() => setLoadStatus('ready')} {...content} />
      )}
      {status !== 'ready' && <SvgMap {...content} />}
      {(status === 'offline' || status === 'unavailable') && (
        <View style={[styles.controls, { right: insets.right + SPACING.sm, bottom: insets.bottom }]}>
          {status === 'offline' && (
            <Badge tone="surface" icon={WifiOff} iconColor="caution" label={common.offline} />
          )}
          <IconButton
            icon={List}
            label={messages.showCoordinates}
            color="textSecondary"
            background={null}
            onPress={() => setIsListVisible(true)}
          />
        </View>
      )}
      <BottomSheet isVisible={isListVisible} onClose={() => setIsListVisible(false)}>
        <Text variant="title2" role="heading" style={styles.listTitle}>
          {messages.coordinates}
        </Text>
        <CoordinateList rows={coordinateRows} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  listTitle: { marginBottom: SPACING.sm },
});
