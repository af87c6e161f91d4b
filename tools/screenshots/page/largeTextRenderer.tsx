import type { ReactElement } from 'react';
import * as Renderer from 'react-native-web';

// react-native-web ignores the system's text size. This renderer applies 200% as a phone does.
export * from 'react-native-web';

const FONT_SCALE = 2;

function scaleStyle({
  style,
  maxFontSizeMultiplier,
}: Renderer.TextProps | Renderer.TextInputProps): Renderer.StyleProp<Renderer.TextStyle> {
  const scale = Math.min(FONT_SCALE, maxFontSizeMultiplier ?? FONT_SCALE);
  const { fontSize, lineHeight } = Renderer.StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

export function Text(props: Renderer.TextProps): ReactElement {
  return <Renderer.Text {...props} style={scaleStyle(props)} />;
}

export function TextInput(props: Renderer.TextInputProps): ReactElement {
  return <Renderer.TextInput {...props} style={scaleStyle(props)} />;
}

export function useWindowDimensions(): Renderer.ScaledSize {
  return { ...Renderer.useWindowDimensions(), fontScale: FONT_SCALE };
}
