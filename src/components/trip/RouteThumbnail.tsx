import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { TripSummary } from '../../storage/TripSummary';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { createLinePath } from './geometry';
import { createProjection } from './map/createProjection';

export const THUMBNAIL_SIZE_DP = 52;
const SIZE = { width: THUMBNAIL_SIZE_DP, height: THUMBNAIL_SIZE_DP };
const PADDING = { top: 11, right: 11, bottom: 11, left: 11 };

interface RouteThumbnailProps {
  trip: TripSummary;
  background: 'background' | 'surface';
}

export function RouteThumbnail({ trip, background }: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const points = trip.outline.map(createProjection(trip.outline, SIZE, PADDING).project);
  const start = points[0];
  const end = points.at(-1);

  function renderPicture(): ReactElement {
    if (trip.isDamaged) return <Icon icon={TriangleAlert} color="caution" size={22} />;
    if (!start || !end) return <Icon icon={LocateOff} color="outline" size={22} />;
    return (
      <Svg {...SIZE}>
        <Path
          d={createLinePath(points)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={start.x}
          cy={start.y}
          r={2.5}
          fill={colors[background]}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <Circle cx={end.x} cy={end.y} r={3.25} fill={colors.accent} />
      </Svg>
    );
  }

  return <View style={[styles.thumbnail, { backgroundColor: colors[background] }]}>{renderPicture()}</View>;
}

const styles = StyleSheet.create({
  thumbnail: { ...SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
});
