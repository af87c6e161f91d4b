import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../app/ServicesContext';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { storageMessages } from '../../../i18n/messages/storageMessages';
import { formatBytes } from '../../../i18n/quantityFormatters';
import { useMessages } from '../../../i18n/useMessages';
import { isStorageLow } from '../../../recorder/isStorageLow';
import type { StorageUsage } from '../../../storage/openStorage';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export function UsageSummary({ usage }: { usage: StorageUsage }): ReactElement {
  const styles = useStyles();
  const { devices } = useServices();
  const { colors } = useTheme();
  const messages = useMessages(storageMessages);
  const parts = [
    { label: messages.getClipCount(usage.clipCount), sizeBytes: usage.clipBytes, color: colors.accent },
    { label: messages.getTripCount(usage.tripCount), sizeBytes: usage.routeBytes, color: colors.outline },
  ];
  const usedBytes = usage.clipBytes + usage.routeBytes;
  return (
    <View style={styles.card}>
      <View accessible>
        <Text variant="caption" weight="600" color="textSecondary">
          {messages.used}
        </Text>
        <Text variant="title1" weight="600" isTabular>
          {formatBytes(usedBytes)}
        </Text>
        <Text variant="callout" color="textSecondary">
          {messages.getFreeSpaceLabel(formatBytes(usage.freeBytes))}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, color }) => (
            <View key={label} style={[styles.barPart, { flex: sizeBytes, backgroundColor: color }]} />
          ))}
        <View style={{ flex: usage.freeBytes }} />
      </View>
      {parts.map(({ label, sizeBytes, color }) => (
        <View key={label} accessible style={styles.legendLine}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="callout" style={styles.legendLabel}>
            {label}
          </Text>
          <Text variant="callout" color="textSecondary" isTabular>
            {formatBytes(sizeBytes)}
          </Text>
        </View>
      ))}
      {isStorageLow(devices.files) && <InlineError message={messages.lowStorage} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  barPart: { minWidth: 6 },
  legendLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  legendLabel: { flex: 1 },
}));
