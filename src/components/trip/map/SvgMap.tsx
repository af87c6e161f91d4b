import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Coordinates } from '../../../devices/LocationProvider';
import { mapMessages } from '../../../i18n/messages/mapMessages';
import { useMessages } from '../../../i18n/useMessages';
import { useTheme } from '../../../theme/useTheme';
import { Touchable } from '../../Touchable';
import { createLinePath } from '../geometry';
import type { Projection } from './createProjection';
import { CASING_WIDTH_DP, type MapContent, type MapPin, ROUTE_WIDTH_DP } from './MapContent';
import { MapGrid } from './MapGrid';
import { MapLegend } from './MapLegend';

const PIN_HIT_SLOP_DP = 6;

/** The route and its pins on a plain ground, for wherever there is no basemap. */
export function SvgMap({ frame, lines, pins }: MapContent): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(mapMessages);
  const { size, projection } = frame;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}>
      <MapGrid frame={frame} />
      <View accessible role="img" aria-label={messages.routeLabel} style={StyleSheet.absoluteFill}>
        <Svg {...size}>
          {lines.map(({ id, points, color }) => (
            <CasedLine key={id} points={points} projection={projection} color={colors[color]} />
          ))}
          {pins.map(({ id, position, offset }) => {
            if (!offset || (offset.x === 0 && offset.y === 0)) return null;
            const { x, y } = projection.project(position);
            return (
              <G key={id}>
                <Path
                  d={`M${x} ${y}l${offset.x} ${offset.y}`}
                  stroke={colors.textSecondary}
                  strokeWidth={1.5}
                />
                <Circle cx={x} cy={y} r={2.5} fill={colors.textSecondary} />
              </G>
            );
          })}
        </Svg>
      </View>
      <MapLegend frame={frame} />
      {pins.map((pin) => (
        <PositionedPin key={pin.id} pin={pin} projection={projection} />
      ))}
    </View>
  );
}

interface CasedLineProps {
  points: Coordinates[];
  projection: Projection;
  color: string;
}

const CasedLine = memo(function CasedLine({ points, projection, color }: CasedLineProps) {
  const { colors } = useTheme();
  const path = createLinePath(points.map(projection.project));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={colors.surface} strokeWidth={CASING_WIDTH_DP} />
      <Path d={path} stroke={color} strokeWidth={ROUTE_WIDTH_DP} />
    </G>
  );
});

function PositionedPin({ pin, projection }: { pin: MapPin; projection: Projection }): ReactElement {
  const { position, offset, sizeDp, label, content, onPress } = pin;
  const { x, y } = projection.project(position);
  const style = {
    position: 'absolute',
    left: x + (offset?.x ?? 0) - sizeDp / 2,
    top: y + (offset?.y ?? 0) - sizeDp / 2,
  } as const;
  return onPress ? (
    <Touchable
      testID={`map-pin-${pin.id}`}
      aria-label={label}
      hitSlop={PIN_HIT_SLOP_DP}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={`map-pin-${pin.id}`} style={[style, { pointerEvents: 'none' }]}>
      {content}
    </View>
  );
}
