import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/metrics';
import { createTiming, DURATION_MS } from '../theme/motion';
import { useReducedMotion } from '../theme/useReducedMotion';
import { Row } from './Row';

const THUMB_TRAVEL_DP = 20;
const THUMB_OFF_SCALE = 0.68;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch area. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(Number(isOn)));
  useEffect(() => {
    const animation = createTiming(progress, Number(isOn), isMotionReduced ? 0 : DURATION_MS.fade);
    animation.start();
    return () => animation.stop();
  }, [isOn, isMotionReduced, progress]);

  const transform = [
    { translateX: progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL_DP] }) },
    { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [THUMB_OFF_SCALE, 1] }) },
  ];
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, { transform }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
