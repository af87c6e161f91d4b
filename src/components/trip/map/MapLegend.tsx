import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { memo } from 'react';
import { View } from 'react-native';
import { findRegion } from '../../../content/regions/findRegion';
import { mapMessages } from '../../../i18n/messages/mapMessages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useMessages } from '../../../i18n/useMessages';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/metrics';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { getScale } from './getScale';
import type { MapFrame } from './MapContent';

/** The scale bar, north, and the prefectures in which the route starts and ends. */
export const MapLegend = memo(function MapLegend({ frame }: { frame: MapFrame }) {
  const styles = useStyles();
  const language = useLanguage();
  const messages = useMessages(mapMessages);
  const { insets, fitTo, projection } = frame;
  const scale = getScale(projection.metresPerDp);
  const regionNames = [fitTo[0], fitTo.at(-1)].flatMap(
    (end) => (end && findRegion(end)?.name[language]) ?? [],
  );
  return (
    <View
      aria-hidden
      style={[
        styles.legend,
        { left: insets.left + SPACING.screenMargin, bottom: insets.bottom + SPACING.md },
      ]}
    >
      <View style={{ width: scale.lengthDp }}>
        <Text variant="micro" color="textSecondary" numberOfLines={1} style={styles.scaleLabel}>
          {scale.label}
        </Text>
        <View style={styles.bar} />
      </View>
      <View style={styles.north}>
        <Icon icon={Navigation2} color="textSecondary" size={10} isFilled />
        <Text variant="micro" color="textSecondary">
          {messages.north}
        </Text>
      </View>
      <Text variant="micro" weight="600" color="textSecondary" style={styles.regions}>
        {Array.from(new Set(regionNames)).join(' → ')}
      </Text>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  legend: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  scaleLabel: { width: 72 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
  north: { flexDirection: 'row', alignItems: 'center', gap: 2, marginBottom: -2 },
  regions: { marginBottom: -2 },
}));
