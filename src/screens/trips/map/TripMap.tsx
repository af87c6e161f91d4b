import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../../components/Badge';
import { createMapFrame } from '../../../components/trip/map/createMapFrame';
import type { MapFrame, MapPin } from '../../../components/trip/map/MapContent';
import { NoFixMap } from '../../../components/trip/map/NoFixMap';
import { RouteMap } from '../../../components/trip/map/RouteMap';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ColorToken } from '../../../theme/colors';
import { SIZE, SPACING } from '../../../theme/metrics';
import { describeMark, getMarkLabel } from '../marks/describeMark';
import { MarkDisc } from '../marks/MarkDisc';
import type { MarkSelection } from '../marks/TripMark';
import type { Trip } from '../readTrip';
import type { MapSheetLayout } from '../useMapSheetLayout';
import { layoutMapMarks, type PlacedMark, placeMarks } from './layoutMapMarks';
import { listCoordinateRows } from './listCoordinateRows';
import { ROUTE_END_SIZE_DP, RouteEnd } from './RouteEnd';

const SIZES_DP = { dot: 14, pin: 33, selected: 42 };

interface TripMapProps extends MarkSelection {
  trip: Trip;
  layout: MapSheetLayout;
}

export function TripMap({ trip, layout: { mapSize, mapInsets }, ...selection }: TripMapProps): ReactElement {
  const frame = useMemo(() => {
    const markPositions = trip.marks.flatMap(({ position }) => position ?? []);
    // The route's ends stay first and last, since the legend names their prefectures.
    return createMapFrame([...trip.points.slice(0, 1), ...markPositions, ...trip.points], mapSize, mapInsets);
  }, [mapInsets, mapSize, trip]);
  return frame ? <FramedTripMap trip={trip} frame={frame} {...selection} /> : <NoFixMap insets={mapInsets} />;
}

interface FramedTripMapProps extends MarkSelection {
  trip: Trip;
  frame: MapFrame;
}

function FramedTripMap({
  trip: { points, marks },
  frame,
  selectedId,
  onMarkPress,
}: FramedTripMapProps): ReactElement {
  const language = useLanguage();
  const { top } = useSafeAreaInsets();
  const { ends, pins, dots, coordinateRows } = useMemo(() => {
    const ends = [points[0], points.at(-1)].flatMap((point) => point ?? []);
    const { pins, dots } = layoutMapMarks(marks, ends, frame);
    return { ends, pins, dots, coordinateRows: listCoordinateRows(points, pins, language) };
  }, [frame, language, marks, points]);
  const selected = [...pins, ...placeMarks(marks)].find(({ mark }) => mark.id === selectedId);
  const isUnselected = ({ mark }: PlacedMark): boolean => mark.id !== selectedId;

  function createPin({ mark, position, offset }: PlacedMark, sizeDp: number, ringColor: ColorToken): MapPin {
    const content = <MarkDisc mark={mark} sizeDp={sizeDp} ringColor={ringColor} />;
    const pin = { id: mark.id, position, offset, sizeDp, content };
    // A dot is too small to press; the list and the chart select its mark.
    if (sizeDp === SIZES_DP.dot) return pin;
    return { ...pin, label: getMarkLabel(mark, language), onPress: () => onMarkPress(mark) };
  }

  const mapPins = [
    ...dots.filter(isUnselected).map((dot) => createPin(dot, SIZES_DP.dot, 'surface')),
    ...ends.map((position, index) => {
      const type = index === 0 ? 'start' : 'end';
      return { id: type, position, sizeDp: ROUTE_END_SIZE_DP, content: <RouteEnd type={type} /> };
    }),
    ...pins
      .filter(isUnselected)
      .reverse()
      .map((pin) => createPin(pin, SIZES_DP.pin, 'surface')),
    ...(selected ? [createPin(selected, SIZES_DP.selected, 'text')] : []),
  ];
  const description = selected && describeMark(selected.mark, language);
  const { left, right } = frame.insets;

  return (
    <>
      <RouteMap
        frame={frame}
        lines={[{ id: 'route', points, color: 'accent' }]}
        pins={mapPins}
        coordinateRows={coordinateRows}
      />
      {description && (
        <View style={[styles.callout, { top, left, right }]}>
          <Badge tone="camera" label={`${description.title} · ${description.value}`} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 14,
    // Clear of the header's buttons.
    paddingHorizontal: SPACING.controlMargin + SIZE.touchTarget + SPACING.xs,
    pointerEvents: 'none',
  },
});
