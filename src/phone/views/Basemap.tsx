import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import type { Coordinates } from '../../devices/LocationProvider';
import type { BasemapProps, MapPolyline } from '../../devices/NativeViews';

/** About 200 m. Framing a single point would zoom in past every street name. */
const MIN_SPAN_DEG = 0.002;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function getRange(values: number[]): { centre: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { centre: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEG) };
}

function RouteLine({ polyline, zIndex }: { polyline: MapPolyline; zIndex: number }): ReactElement {
  // The clip player moves a marker ten times a second; an unchanged array is not sent to the map again.
  const coordinates = useMemo(() => polyline.points.map(convertToLatLng), [polyline.points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={polyline.color}
      strokeWidth={polyline.widthDp}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}

function ThemedMap(props: BasemapProps): ReactElement {
  const { fitTo, paddingDp, coveredBottomDp, polylines, markers, colorScheme, onReady } = props;
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [heightDp, setHeightDp] = useState(0);

  const { centre: latitude, span: latitudeDelta } = getRange(fitTo.map(({ lat }) => lat));
  const { centre: longitude, span: longitudeDelta } = getRange(fitTo.map(({ lon }) => lon));
  const hasRegion = fitTo.length > 0;
  const { top, right, left } = paddingDp;
  // The map adds `mapPadding` to the padding of a fit.
  const bottom = paddingDp.bottom - coveredBottomDp;
  useEffect(() => {
    // Google Maps throws when asked to frame points before it has a size.
    if (!isReady || heightDp === 0 || !hasRegion) return;
    const corners = [-0.5, 0.5].map((side) => ({
      latitude: latitude + side * latitudeDelta,
      longitude: longitude + side * longitudeDelta,
    }));
    map.current?.fitToCoordinates(corners, { edgePadding: { top, right, bottom, left }, animated: false });
  }, [
    isReady,
    heightDp,
    hasRegion,
    latitude,
    longitude,
    latitudeDelta,
    longitudeDelta,
    top,
    right,
    bottom,
    left,
  ]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={hasRegion ? { latitude, longitude, latitudeDelta, longitudeDelta } : undefined}
      mapPadding={{ top: 0, right: 0, bottom: coveredBottomDp, left: 0 }}
      userInterfaceStyle={colorScheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={(event) => setHeightDp(event.nativeEvent.layout.height)}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
    >
      {polylines.map((polyline, index) => (
        <RouteLine key={polyline.id} polyline={polyline} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker.position)}
          anchor={CENTRE_ANCHOR}
          zIndex={index}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

export function Basemap(props: BasemapProps): ReactElement {
  // Google Maps reads its colour scheme only when it is created.
  return <ThemedMap key={props.colorScheme} {...props} />;
}
