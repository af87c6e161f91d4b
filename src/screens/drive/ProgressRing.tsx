import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** 0 to 1, clockwise from the top. */
  progress: number;
  color: ColorToken;
  children: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, stroke: colors[color], fill: 'none' };
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} opacity={0.35} />
        {progress > 0 && (
          <Circle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
