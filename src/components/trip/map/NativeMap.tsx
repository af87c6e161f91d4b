import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { BasemapProps, MapMarker } from '../../../devices/NativeViews';
import { useTheme } from '../../../theme/useTheme';
import { CASING_WIDTH_DP, type MapContent, type MapPin, ROUTE_WIDTH_DP } from './MapContent';

interface NativeMapProps extends MapContent {
  Basemap: ComponentType<BasemapProps>;
  onReady(): void;
}

export function NativeMap({ Basemap, frame, lines, pins, onReady }: NativeMapProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <Basemap
      fitTo={frame.fitTo}
      paddingDp={frame.padding}
      coveredBottomDp={frame.insets.bottom}
      polylines={lines.flatMap(({ id, points, color }) => [
        { id: `${id}-casing`, points, color: colors.surface, widthDp: CASING_WIDTH_DP },
        { id, points, color: colors[color], widthDp: ROUTE_WIDTH_DP },
      ])}
      markers={pins.map(convertToMarker)}
      colorScheme={scheme}
      onReady={onReady}
    />
  );
}

/** A marker is centred on its position, so padding on one side offsets the pin by half as much at any zoom. */
function convertToMarker({ id, position, offset, content, label, onPress }: MapPin): MapMarker {
  const { x, y } = offset ?? { x: 0, y: 0 };
  const padding = {
    paddingLeft: Math.max(0, 2 * x),
    paddingRight: Math.max(0, -2 * x),
    paddingTop: Math.max(0, 2 * y),
    paddingBottom: Math.max(0, -2 * y),
  };
  return {
    id,
    position,
    accessibilityLabel: label,
    onPress,
    content: (
      <View collapsable={false} style={padding}>
        {content}
      </View>
    ),
  };
}
