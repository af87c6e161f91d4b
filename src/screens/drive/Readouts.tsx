import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { SPACING } from '../../theme/metrics';
import { selectIsWarning, useDriveState } from './DriveSessionContext';

/** Three digits are smaller, so that the unit still fits beside them. */
const SIZES = {
  regular: { lineHeight: 88, twoDigits: 88, threeDigits: 64 },
  compact: { lineHeight: 70, twoDigits: 68, threeDigits: 52 },
};
/** Text is centred in its line, so smaller digits must move down by half their loss in height. */
const BASELINE_SHIFT = 0.36;
/** A larger label would lose the word "approx." on a small phone. */
const MAX_FONT_SCALE = 1;

interface ReadoutProps {
  label: string;
  value: number | null;
  unit: string;
  isCompact: boolean;
  isWarning?: boolean;
}

function Readout({ label, value, unit, isCompact, isWarning = false }: ReadoutProps): ReactElement {
  const messages = useMessages(driveMessages);
  const { lineHeight, twoDigits, threeDigits } = SIZES[isCompact ? 'compact' : 'regular'];
  const fontSize = value !== null && value >= 100 ? threeDigits : twoDigits;
  const valueColor = isWarning ? 'danger' : 'text';
  const spokenValue = value === null ? messages.unknown : `${value} ${unit}`;
  return (
    <View accessible aria-label={`${label} ${messages.approximate} ${spokenValue}`} style={styles.readout}>
      <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}{' '}
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {messages.approximate}
        </Text>
      </Text>
      <View style={[styles.value, { top: (twoDigits - fontSize) * BASELINE_SHIFT }]}>
        <Text
          variant="readout"
          isTabular={value !== null}
          color={value === null ? 'textSecondary' : valueColor}
          style={{ fontSize, lineHeight }}
        >
          {value ?? '--'}
        </Text>
        <Text
          variant={isCompact ? 'headline' : 'title3'}
          weight="500"
          color="textSecondary"
          maxFontSizeMultiplier={1}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}

export function SpeedReadout({ isCompact }: { isCompact: boolean }): ReactElement {
  const speedKmh = useDriveState((state) => state.speedKmh);
  return (
    <Readout label={useMessages(driveMessages).speed} value={speedKmh} unit="km/h" isCompact={isCompact} />
  );
}

export function DistanceReadout({ isCompact }: { isCompact: boolean }): ReactElement {
  const label = useMessages(driveMessages).distance;
  const distanceM = useDriveState((state) => state.leadDistanceM);
  const isWarning = useDriveState(selectIsWarning);
  return <Readout label={label} value={distanceM} unit="m" isCompact={isCompact} isWarning={isWarning} />;
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
