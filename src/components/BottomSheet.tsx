import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, Modal, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../analysis/statistics';
import { commonMessages } from '../i18n/messages/commonMessages';
import { useMessages } from '../i18n/useMessages';
import { useIsScreenActive } from '../navigation/ScreenContext';
import { useWindowInsets } from '../navigation/WindowInsetsContext';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { createTiming, DURATION_MS } from '../theme/motion';
import { useReducedMotion } from '../theme/useReducedMotion';

/** The sheet slides this far while it fades, whatever its height. */
const TRAVEL_DP = 320;
const DRAG_TO_CLOSE_DP = 80;

interface BottomSheetProps {
  children: ReactNode;
  /** Pass false, rather than unmounting, for the sheet to slide away. */
  isVisible?: boolean;
  /** The user tapped outside, dragged the handle down or pressed Android's back button. */
  onClose(): void;
}

/** It hides while its screen is covered, because a native modal would lie above Emergency and the speed lock. */
export function BottomSheet({ children, isVisible = true, onClose }: BottomSheetProps): ReactElement | null {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  const insets = useWindowInsets();
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted || !isScreenActive) return;
    const animation = createTiming(progress, Number(isVisible), DURATION_MS.screen);
    animation.start(({ finished }) => finished && !isVisible && setIsMounted(false));
    return () => animation.stop();
  }, [isMounted, isScreenActive, isVisible, progress]);

  const drag = useMemo(() => {
    const reopen = (): void => createTiming(progress, 1, DURATION_MS.fade).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => progress.setValue(clamp(1 - dy / TRAVEL_DP, 0, 1)),
      onPanResponderRelease: (_, { dy }) => {
        reopen();
        if (dy > DRAG_TO_CLOSE_DP) onClose();
      },
      onPanResponderTerminate: reopen,
    });
  }, [onClose, progress]);

  if (!isMounted || !isScreenActive) return null;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [TRAVEL_DP, 0] });
  const opacity = progress.interpolate({ inputRange: [0, 0.4, 1], outputRange: [0, 1, 1] });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
          <Pressable role="button" aria-label={messages.close} onPress={onClose} style={styles.scrim} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isMotionReduced ? { opacity: progress } : { opacity, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handleArea} {...drag.panHandlers}>
            <View style={styles.handle} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: colors.surface,
  },
  handleArea: { height: 30, alignItems: 'center', paddingTop: SPACING.sm },
  handle: { width: 36, height: 5, borderRadius: RADIUS.round, backgroundColor: colors.separator },
  content: { paddingHorizontal: SPACING.screenMargin },
}));
