import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { driveMessages } from '../../i18n/messages/driveMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { CONTROL_FONT_SCALE, DriveControl } from './DriveControl';
import { useDriveSession, useDriveState } from './DriveSessionContext';
import { ProgressRing } from './ProgressRing';

const HOLD_DURATION_MS = 1_500;

export function StopButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const session = useDriveSession();
  const styles = useStyles();
  const messages = useMessages(driveMessages);
  const isEnding = useDriveState((state) => state.phase !== 'running');
  const [isHeld, setIsHeld] = useState(false);
  const progress = useHoldProgress(isHeld);
  const stop = (): void => void session.stop();
  return (
    <DriveControl
      aria-label={messages.stopDrive}
      aria-busy={isEnding}
      // A screen reader's double tap is deliberate, so it needs no hold. iOS reports it as a tap.
      accessibilityActions={[{ name: 'activate', label: messages.stopDrive }]}
      onAccessibilityAction={stop}
      onAccessibilityTap={stop}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={stop}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={style}
    >
      <ProgressRing size={30} strokeWidth={3} progress={isEnding ? 1 : progress} color="text">
        <View style={styles.square} />
      </ProgressRing>
      <View>
        <Text variant="headline" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
          {messages.stopDrive}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
          {isEnding ? messages.stopping : messages.hold}
        </Text>
      </View>
    </DriveControl>
  );
}

function useHoldProgress(isHeld: boolean): number {
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (!isHeld) return undefined;
    const value = new Animated.Value(0);
    value.addListener((state) => setProgress(state.value));
    const timing = { toValue: 1, duration: HOLD_DURATION_MS, easing: Easing.linear, useNativeDriver: false };
    Animated.timing(value, timing).start();
    return () => {
      value.stopAnimation();
      setProgress(0);
    };
  }, [isHeld]);
  return progress;
}

const useStyles = createStyles((colors) => ({
  square: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.text },
}));
