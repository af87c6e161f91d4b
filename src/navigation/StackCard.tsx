import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../app/ServicesContext';
import { COLORS } from '../theme/colors';
import { createTiming, DURATION_MS } from '../theme/motion';
import { useReducedMotion } from '../theme/useReducedMotion';
import { ForcedSchemeContext, useTheme } from '../theme/useTheme';
import { createBackSwipe } from './createBackSwipe';
import { getRouteDefinition } from './routeDefinitions';
import { type ScreenControls, ScreenControlsContext, useIsScreenActive } from './ScreenContext';
import { useAndroidBack } from './useAndroidBack';
import type { StackEntry } from './useStackEntries';

interface StackCardProps {
  entry: StackEntry;
  onClosed(): void;
}

/** One screen of the stack, with its transition and its ways back. */
export function StackCard({ entry, onClosed }: StackCardProps): ReactElement {
  const { route, isReplacement, isClosing } = entry;
  const definition = getRouteDefinition(route);
  const { navigation } = useServices();
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const isActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const backGuard = useRef<(() => void) | null>(null);

  useEffect(() => {
    const animation = createTiming(progress, isClosing ? 0 : 1, DURATION_MS.screen);
    animation.start(({ finished }) => finished && isClosing && onClosed());
    return () => animation.stop();
  }, [isClosing, onClosed, progress]);

  const controls = useMemo<ScreenControls>(
    () => ({
      goBack() {
        if (backGuard.current) backGuard.current();
        else if (!definition.isBackRefused) navigation.pop();
      },
      setBackGuard(guard) {
        backGuard.current = guard;
      },
    }),
    [definition, navigation],
  );
  useAndroidBack(isActive ? controls.goBack : null);
  const backSwipe = useMemo(
    () => createBackSwipe(progress, width, controls.goBack),
    [controls, progress, width],
  );
  const content = useMemo(() => definition.render(route), [definition, route]);

  const isOverlay = definition.presentation === 'overlay';
  const hasBackSwipe = Platform.OS === 'ios' && !isOverlay && !definition.isBackRefused;
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [width, 0] });
  const transition =
    isOverlay || isReplacement || isMotionReduced ? { opacity: progress } : { transform: [{ translateX }] };
  const backgroundColor = (definition.isDark ? COLORS.dark : theme.colors).background;
  const backdrop =
    isReplacement && !isClosing
      ? { backgroundColor }
      : { backgroundColor: theme.colors.scrim, opacity: progress };

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdrop]} />
      <Animated.View
        testID={`screen-${route.name}`}
        onAccessibilityEscape={controls.goBack}
        style={[StyleSheet.absoluteFill, { backgroundColor }, transition]}
        {...(hasBackSwipe && backSwipe.panHandlers)}
      >
        <ForcedSchemeContext value={definition.isDark ? 'dark' : null}>
          <ScreenControlsContext value={controls}>{content}</ScreenControlsContext>
        </ForcedSchemeContext>
      </Animated.View>
    </>
  );
}
