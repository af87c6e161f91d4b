import {
  Animated,
  type GestureResponderEvent,
  PanResponder,
  type PanResponderGestureState,
} from 'react-native';
import { createBackSwipe } from './createBackSwipe';

const WIDTH_DP = 400;
const EVENT = {} as GestureResponderEvent;

function createSwipe() {
  const create = jest.spyOn(PanResponder, 'create');
  const goBack = jest.fn();
  createBackSwipe(new Animated.Value(1), WIDTH_DP, goBack);
  return { callbacks: create.mock.lastCall![0], goBack };
}

test.each([
  ['from the edge', { moveX: 34, dx: 10, dy: 2 }, true],
  ['from inside the screen', { moveX: 35, dx: 10, dy: 2 }, false],
  ['that is mostly vertical', { moveX: 20, dx: 10, dy: 12 }, false],
])('a drag %s is taken: %j', (_, gesture, expected) => {
  const { callbacks } = createSwipe();
  expect(callbacks.onMoveShouldSetPanResponderCapture!(EVENT, gesture as PanResponderGestureState)).toBe(
    expected,
  );
});

test.each([
  [{ dx: 139, vx: 0 }, 0],
  [{ dx: 141, vx: 0 }, 1],
  [{ dx: 40, vx: 0.6 }, 1],
])('a release at %j goes back %d times', (gesture, expectedCount) => {
  const { callbacks, goBack } = createSwipe();
  callbacks.onPanResponderRelease!(EVENT, gesture as PanResponderGestureState);
  expect(goBack).toHaveBeenCalledTimes(expectedCount);
});
