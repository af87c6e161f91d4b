import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export const VEHICLE_MARKER_SIZE_DP = 48;

/** An arrow along `headingDeg`, or a dot when that is unknown. */
export function VehicleMarker({ headingDeg }: { headingDeg: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={VEHICLE_MARKER_SIZE_DP} height={VEHICLE_MARKER_SIZE_DP} viewBox="-24 -24 48 48">
      <Circle r={24} fill={colors.accent} opacity={0.22} />
      <Circle r={14} fill={colors.text} />
      {headingDeg === null ? (
        <Circle r={5} fill={colors.background} />
      ) : (
        <Path
          d="M0 -8L6 7L0 3.5L-6 7Z"
          fill={colors.background}
          transform={`rotate(${Math.round(headingDeg)})`}
        />
      )}
    </Svg>
  );
}
