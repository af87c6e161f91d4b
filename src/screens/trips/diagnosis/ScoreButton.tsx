import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getScoreBand } from '../../../components/trip/score/getScoreBand';
import { diagnosisMessages } from '../../../i18n/messages/diagnosisMessages';
import { useMessages } from '../../../i18n/useMessages';
import type { Diagnosis } from '../../../storage/recordSchemas';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import type { Trip } from '../readTrip';
import { DiagnosisView } from './DiagnosisView';

/** The total, which opens the whole diagnosis in a sheet. */
export function ScoreButton({ trip, diagnosis }: { trip: Trip; diagnosis: Diagnosis }): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(diagnosisMessages);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const score = diagnosis.total;
  const { name, textColor } = getScoreBand(score);
  return (
    <>
      <Touchable
        aria-label={messages.getScoreLabel(score, messages.bands[name])}
        accessibilityHint={messages.showDiagnosis}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.button, { backgroundColor: name === 'smooth' ? colors.accentSoft : colors.fill }]}
      >
        <Text variant="title2" weight="600" color={textColor} isTabular>
          {score}
        </Text>
        <View style={styles.caption}>
          <Text variant="micro" weight="600" color={textColor}>
            {messages.score}
          </Text>
          <Icon icon={ChevronRight} color={textColor} size={11} strokeWidth={3} />
        </View>
      </Touchable>
      <BottomSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Text variant="title2" role="heading" style={styles.sheetTitle}>
          {messages.title}
        </Text>
        <DiagnosisView trip={trip} diagnosis={diagnosis} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
    borderRadius: RADIUS.field,
  },
  caption: { flexDirection: 'row', alignItems: 'center', marginRight: -3 },
  sheetTitle: { marginBottom: SPACING.lg },
});
