import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../theme/motion';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default fade. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A `Pressable` that is a button by default and shows that it is pressed. */
export function Touchable({
  style,
  pressedStyle = { opacity: PRESSED_OPACITY },
  ...props
}: TouchableProps): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
