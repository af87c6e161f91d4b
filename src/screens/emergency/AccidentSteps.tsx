import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { emergencyMessages } from '../../i18n/messages/emergencyMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** The duties after an accident, in the order of the Road Traffic Act, article 72. */
export function AccidentSteps(): ReactElement {
  const styles = useStyles();
  const { stepsTitle, steps } = useMessages(emergencyMessages);
  return (
    <View style={styles.steps}>
      <Text variant="callout" weight="600" color="textSecondary" role="heading">
        {stepsTitle}
      </Text>
      {steps.map(({ title, hint }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.disc}>
            <Text variant="callout" weight="600" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <View style={styles.labels}>
            <Text variant="headline">{title}</Text>
            <Text variant="callout" color="textSecondary">
              {hint}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  steps: {
    gap: SPACING.buttonGap,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  labels: { flex: 1 },
}));
