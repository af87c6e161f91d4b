import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { adviceMessages } from '../../i18n/messages/adviceMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** Paragraphs, above all Japanese ones, need more leading than the one-line rows that `body` is set for. */
export const PARAGRAPH_LINE_HEIGHT_DP = 26;

interface ArticleListItemProps {
  text: string;
  /** Absent for a warning, which is marked with a cross. */
  stepNumber?: number;
}

export function ArticleListItem({ text, stepNumber }: ArticleListItemProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(adviceMessages);
  const isWarning = stepNumber === undefined;
  return (
    <View
      accessible
      aria-label={isWarning ? text : messages.getStepLabel(stepNumber, text)}
      style={styles.item}
    >
      <View style={[styles.marker, isWarning && styles.warningMarker]}>
        {isWarning ? (
          <Icon icon={X} color="danger" size={16} strokeWidth={3} />
        ) : (
          <Text variant="callout" weight="600" color="surface" maxFontSizeMultiplier={1.3} isTabular>
            {stepNumber}
          </Text>
        )}
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: {
    width: PARAGRAPH_LINE_HEIGHT_DP,
    height: PARAGRAPH_LINE_HEIGHT_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
  warningMarker: { backgroundColor: colors.dangerSoft },
  text: { flex: 1, lineHeight: PARAGRAPH_LINE_HEIGHT_DP },
}));
