import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { getScoreBand } from '../../../components/trip/score/getScoreBand';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

interface SubScoreBarProps {
  name: string;
  /** Printed beside the name. */
  detail?: string;
  score: number;
}

export function SubScoreBar({ name, detail, score }: SubScoreBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const band = getScoreBand(score);
  return (
    <View accessible aria-label={[name, detail, score].filter((part) => part !== undefined).join(', ')}>
      <View style={styles.line}>
        <View style={styles.names}>
          <Text variant="callout">{name}</Text>
          {detail !== undefined && (
            <Text variant="micro" color="textSecondary" maxFontSizeMultiplier={2}>
              {detail}
            </Text>
          )}
        </View>
        <Text
          variant="callout"
          weight="600"
          color={band.name === 'smooth' ? 'text' : band.textColor}
          isTabular
        >
          {score}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${score}%`, backgroundColor: colors[band.markColor] }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  track: { marginTop: 2, borderRadius: RADIUS.round, backgroundColor: colors.fill },
  bar: { height: 4, borderRadius: RADIUS.round },
}));
