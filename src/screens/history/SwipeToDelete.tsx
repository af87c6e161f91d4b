import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/metrics';
import { createTiming, DURATION_MS } from '../../theme/motion';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { BUTTON_WIDTH_DP, getSwipeOutcome, isHorizontalDrag } from './swipeRules';

interface SwipeToDeleteProps {
  children: ReactNode;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onDelete(): void;
}

/** A short swipe to the left uncovers Delete, and a long one presses it. */
export function SwipeToDelete({
  children,
  isOpen,
  onOpenChange,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  const durationMs = useReducedMotion() ? 0 : DURATION_MS.fade;
  const [translateX] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const [isDisplaced, setIsDisplaced] = useState(false);
  if ((isOpen || isDragging) && !isDisplaced) setIsDisplaced(true);
  const restX = isOpen ? -BUTTON_WIDTH_DP : 0;

  useEffect(() => {
    if (isDragging || !isDisplaced) return;
    const animation = createTiming(translateX, restX, durationMs);
    animation.start(({ finished }) => finished && restX === 0 && setIsDisplaced(false));
    return () => animation.stop();
  }, [durationMs, isDisplaced, isDragging, restX, translateX]);

  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          isHorizontalDrag(dx, dy) && (dx < 0 || restX < 0),
        onPanResponderTerminationRequest: () => false,
        onPanResponderGrant: () => setIsDragging(true),
        onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(0, restX + dx)),
        onPanResponderRelease: (_, { dx }) => {
          const outcome = getSwipeOutcome(restX + dx);
          setIsDragging(false);
          onOpenChange(outcome !== 'close');
          if (outcome === 'delete') onDelete();
        },
        onPanResponderTerminate: () => setIsDragging(false),
      }),
    [onDelete, onOpenChange, restX, translateX],
  );

  return (
    <View style={styles.container} {...swipe.panHandlers}>
      {isDisplaced && (
        <View style={styles.underlay}>
          <Touchable aria-label={messages.delete} onPress={onDelete} style={styles.button}>
            <Icon icon={Trash} color="onDanger" size={22} />
            <Text variant="caption" weight="600" color="onDanger" maxFontSizeMultiplier={1.4}>
              {messages.delete}
            </Text>
          </Touchable>
        </View>
      )}
      <Animated.View
        style={[styles.row, isDisplaced && styles.displacedRow, { transform: [{ translateX }] }]}
      >
        {children}
        {isDisplaced && (
          <Pressable aria-hidden onPress={() => onOpenChange(false)} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { overflow: 'hidden' },
  underlay: { position: 'absolute', inset: 0, alignItems: 'flex-end', backgroundColor: colors.dangerFill },
  button: {
    flex: 1,
    width: BUTTON_WIDTH_DP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  row: { paddingHorizontal: SPACING.screenMargin, userSelect: 'none' },
  displacedRow: { backgroundColor: colors.background },
}));
