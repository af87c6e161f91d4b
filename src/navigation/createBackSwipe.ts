import { type Animated, PanResponder, type PanResponderInstance } from 'react-native';
import { createTiming, DURATION_MS } from '../theme/motion';

/** Only a drag from the very edge goes back, so that sliders and maps keep their own drags. */
const EDGE_WIDTH_DP = 24;
const MIN_DRAG_DP = 6;
/** A drag goes back once it covers this share of the width, or ends as a flick. */
const COMPLETION_FRACTION = 0.35;
const FLICK_SPEED_DP_PER_MS = 0.5;

/** iOS's back swipe. It moves `progress` from 1 (in place) towards 0 (off screen) with the finger. */
export function createBackSwipe(
  progress: Animated.Value,
  widthDp: number,
  goBack: () => void,
): PanResponderInstance {
  const restorePosition = (): void => createTiming(progress, 1, DURATION_MS.fade).start();
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { moveX, dx, dy }) =>
      moveX - dx <= EDGE_WIDTH_DP && dx > Math.max(MIN_DRAG_DP, Math.abs(dy)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_, { dx }) => progress.setValue(1 - Math.max(0, dx) / widthDp),
    onPanResponderRelease: (_, { dx, vx }) => {
      // A back guard can keep the screen open. When it closes, its exit takes over from this animation.
      restorePosition();
      if (dx > widthDp * COMPLETION_FRACTION || vx > FLICK_SPEED_DP_PER_MS) goBack();
    },
    onPanResponderTerminate: restorePosition,
  });
}
