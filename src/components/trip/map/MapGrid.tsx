import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import type { Point, Size } from '../geometry';
import { getScale } from './getScale';
import type { MapFrame } from './MapContent';

const SUBDIVISION_COUNT = 4;

/** Squares as wide as the scale bar and aligned with it, so that distances can be read anywhere on the map. */
export const MapGrid = memo(function MapGrid({ frame: { size, insets, projection } }: { frame: MapFrame }) {
  const { colors, scheme } = useTheme();
  const { lengthDp } = getScale(projection.metresPerDp);
  const origin = { x: insets.left + SPACING.screenMargin, y: size.height - insets.bottom - SPACING.md };
  const stroke = scheme === 'dark' ? colors.separator : colors.surface;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path
        d={createGridPath(size, origin, lengthDp / SUBDIVISION_COUNT)}
        stroke={stroke}
        strokeOpacity={0.35}
      />
      <Path
        d={createGridPath(size, origin, lengthDp)}
        stroke={stroke}
        strokeOpacity={0.8}
        strokeWidth={1.25}
      />
    </Svg>
  );
});

function createGridPath({ width, height }: Size, origin: Point, spacingDp: number): string {
  let path = '';
  for (let x = origin.x % spacingDp; x < width; x += spacingDp) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = origin.y % spacingDp; y < height; y += spacingDp) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}
