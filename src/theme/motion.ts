import { Animated, Easing } from 'react-native';

export const DURATION_MS = { fade: 180, screen: 280, drawing: 600 } as const;

export const PRESSED_OPACITY = 0.7;

/** Runs on the native driver, so `value` may drive only opacity and transforms. */
export function createTiming(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}
