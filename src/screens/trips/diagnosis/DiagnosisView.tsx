import EyeOff from 'lucide-react-native/icons/eye-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EVENT_TYPE_BY_SUB_SCORE, type SubScore } from '../../../analysis/diagnosis/computeScores';
import { Text } from '../../../components/Text';
import { Note } from '../../../components/trip/Note';
import { diagnosisMessages } from '../../../i18n/messages/diagnosisMessages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useMessages } from '../../../i18n/useMessages';
import type { Diagnosis } from '../../../storage/recordSchemas';
import { SPACING } from '../../../theme/metrics';
import type { Trip } from '../readTrip';
import { describeCameraCoverage, describeDiagnosis } from './describeDiagnosis';
import { ScoreGauge } from './ScoreGauge';
import { SubScoreBar } from './SubScoreBar';

const SUB_SCORES = Object.keys(EVENT_TYPE_BY_SUB_SCORE) as SubScore[];
/** At the default text size. Larger text moves the bars under the gauge. */
const MIN_BARS_WIDTH_DP = 150;

/** The score and its explanation. */
export function DiagnosisView({
  trip: { record, events },
  diagnosis,
}: {
  trip: Trip;
  diagnosis: Diagnosis;
}): ReactElement {
  const language = useLanguage();
  const messages = useMessages(diagnosisMessages);
  const { fontScale } = useWindowDimensions();
  const { cost, tip } = describeDiagnosis(diagnosis, events, language);
  const coverageNote = record && describeCameraCoverage(record.cameraCoverage, language);
  const speedThreshold = record ? messages.getSpeedThreshold(record.speedThresholdKmh) : undefined;
  return (
    <View style={styles.diagnosis}>
      <View style={styles.scores}>
        <ScoreGauge score={diagnosis.total} />
        <View style={[styles.bars, { flexBasis: MIN_BARS_WIDTH_DP * fontScale }]}>
          {SUB_SCORES.map((subScore) => (
            <SubScoreBar
              key={subScore}
              name={messages.subScores[subScore]}
              detail={subScore === 'speed' ? speedThreshold : undefined}
              score={diagnosis[subScore]}
            />
          ))}
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {messages.disclaimer}
      </Text>
      <Text variant="callout" weight="600">
        {cost}
      </Text>
      {coverageNote && <Note icon={EyeOff} tone="caution" message={coverageNote} />}
      <Note icon={Lightbulb} tone="accent" title={messages.tipTitle} message={tip} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagnosis: { gap: SPACING.md },
  scores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  bars: { flexGrow: 1, flexShrink: 1, gap: 7 },
});
