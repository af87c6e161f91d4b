import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_SCORE } from '../../../analysis/diagnosis/computeScores';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getScoreBand } from '../../../components/trip/score/getScoreBand';
import { diagnosisMessages } from '../../../i18n/messages/diagnosisMessages';
import { useMessages } from '../../../i18n/useMessages';
import { DURATION_MS } from '../../../theme/motion';
import { useReducedMotion } from '../../../theme/useReducedMotion';
import { useTheme } from '../../../theme/useTheme';
import { createGaugeArc, GAUGE_SIZE_DP, GAUGE_STROKE_DP } from './createGaugeArc';

export function ScoreGauge({ score }: { score: number }): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(diagnosisMessages);
  const progress = useDrawingProgress();
  const band = getScoreBand(score);
  const bandName = messages.bands[band.name];
  const arc = { fill: 'none', strokeWidth: GAUGE_STROKE_DP, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={messages.getScoreLabel(score, bandName)} style={styles.gauge}>
      <Svg width={GAUGE_SIZE_DP} height={GAUGE_SIZE_DP} style={StyleSheet.absoluteFill}>
        <Path d={createGaugeArc(1)} stroke={colors.fill} {...arc} />
        <Path d={createGaugeArc((progress * score) / MAX_SCORE)} stroke={colors[band.markColor]} {...arc} />
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={1} style={score === MAX_SCORE && styles.threeDigits}>
        {score}
      </Text>
      <View style={styles.band}>
        {band.name === 'needsCare' && <Icon icon={TriangleAlert} color="caution" size={16} />}
        <Text variant="callout" weight="600" color={band.textColor} maxFontSizeMultiplier={1.1}>
          {bandName}
        </Text>
      </View>
    </View>
  );
}

/** Rises from 0 to 1 once. The native driver cannot animate a path. */
function useDrawingProgress(): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (isMotionReduced) return;
    const value = new Animated.Value(0);
    value.addListener((state) => setProgress(state.value));
    const easing = Easing.out(Easing.cubic);
    const animation = Animated.timing(value, {
      toValue: 1,
      duration: DURATION_MS.drawing,
      easing,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced]);
  return isMotionReduced ? 1 : progress;
}

const styles = StyleSheet.create({
  gauge: { width: GAUGE_SIZE_DP, height: GAUGE_SIZE_DP, alignItems: 'center', justifyContent: 'center' },
  threeDigits: { fontSize: 48 },
  band: { position: 'absolute', top: 104, alignItems: 'center', gap: 2 },
});
