import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { getPosition } from '../../components/trip/getPosition';
import { createMapFrame } from '../../components/trip/map/createMapFrame';
import type { CoordinateRow, MapLine, MapPin } from '../../components/trip/map/MapContent';
import { NoFixMap } from '../../components/trip/map/NoFixMap';
import { RouteMap } from '../../components/trip/map/RouteMap';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/metrics';
import { locateVehicle } from './locateVehicle';
import type { ClipRecording, TrackPoint } from './readClipRecording';
import { VEHICLE_MARKER_SIZE_DP, VehicleMarker } from './VehicleMarker';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TRIGGER_SIZE_DP = 14;

interface ClipMapProps {
  recording: ClipRecording;
  positionMs: number;
  widthDp: number;
  heightDp: number;
}

/** The road around the clip, coloured up to the car's position at the playhead. */
export function ClipMap({ recording, positionMs, widthDp, heightDp }: ClipMapProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(clipMessages);
  const { clip, startEpochMs, triggerMs, durationMs } = recording;
  const track = useMemo(() => getTrack(recording), [recording]);
  const frame = useMemo(() => {
    const fitTo = [0, durationMs].flatMap((timeMs) => locateVehicle(track, timeMs)?.position ?? []);
    const inClip = track.filter(({ timeMs }) => timeMs >= 0 && timeMs <= durationMs);
    return createMapFrame([...fitTo, ...inClip], { width: widthDp, height: heightDp }, NO_INSETS);
  }, [durationMs, heightDp, track, widthDp]);
  const vehicle = locateVehicle(track, positionMs);
  const trigger = locateVehicle(track, triggerMs);

  function renderMap(): ReactElement {
    if (!frame || !vehicle || !trigger) return <NoFixMap insets={NO_INSETS} />;
    const { position, headingDeg, passedPointCount } = vehicle;
    const lines: MapLine[] = [
      { id: 'track', points: track, color: 'outline' },
      { id: 'played', points: [...track.slice(0, passedPointCount), position], color: 'accent' },
    ];
    const pins: MapPin[] = [
      {
        id: 'trigger',
        position: trigger.position,
        sizeDp: TRIGGER_SIZE_DP,
        content: <View style={styles.trigger} />,
      },
      {
        id: 'vehicle',
        position,
        sizeDp: VEHICLE_MARKER_SIZE_DP,
        content: <VehicleMarker headingDeg={headingDeg} />,
      },
    ];
    const triggerLabel = clip.cause === 'manual' ? messages.trigger : messages.impact;
    const rows: CoordinateRow[] = [
      { id: 'vehicle', label: messages.position, epochMs: startEpochMs + positionMs, position },
      {
        id: 'trigger',
        label: triggerLabel,
        epochMs: startEpochMs + triggerMs,
        position: getPosition(clip) ?? trigger.position,
      },
    ];
    return <RouteMap frame={frame} lines={lines} pins={pins} coordinateRows={rows} />;
  }

  return <View style={[styles.map, { height: heightDp }]}>{renderMap()}</View>;
}

/** The clip's own position stands in for a route that was lost. */
function getTrack({ clip, track, triggerMs }: ClipRecording): TrackPoint[] {
  const position = getPosition(clip);
  return track.length === 0 && position ? [{ ...position, timeMs: triggerMs }] : track;
}

const useStyles = createStyles((colors) => ({
  map: { overflow: 'hidden', borderRadius: RADIUS.button, backgroundColor: colors.mapLand },
  trigger: {
    width: TRIGGER_SIZE_DP,
    height: TRIGGER_SIZE_DP,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
