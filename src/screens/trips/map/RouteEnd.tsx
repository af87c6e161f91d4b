import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

export const ROUTE_END_SIZE_DP = 20;
const CENTRE = ROUTE_END_SIZE_DP / 2;

/** A ring marks the start, and a square the end. */
export function RouteEnd({ type }: { type: 'start' | 'end' }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={ROUTE_END_SIZE_DP} height={ROUTE_END_SIZE_DP}>
      <Circle cx={CENTRE} cy={CENTRE} r={CENTRE} fill={colors.surface} />
      {type === 'start' ? (
        <Circle cx={CENTRE} cy={CENTRE} r={6} fill="none" stroke={colors.accent} strokeWidth={3.5} />
      ) : (
        <>
          <Circle cx={CENTRE} cy={CENTRE} r={8.25} fill={colors.accent} />
          <Rect x={CENTRE - 3.25} y={CENTRE - 3.25} width={6.5} height={6.5} rx={1} fill={colors.surface} />
        </>
      )}
    </Svg>
  );
}
