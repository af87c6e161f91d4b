import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { createMapFrame } from '../../components/trip/map/createMapFrame';
import type { CoordinateRow, MapLine, MapPin } from '../../components/trip/map/MapContent';
import { NoFixMap } from '../../components/trip/map/NoFixMap';
import { RouteMap } from '../../components/trip/map/RouteMap';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/metrics';
import { getClipTrack } from './getClipTrack';
import { locateVehicle } from './locateVehicle';
import type { ClipRecording } from './readClipRecording';
import { VEHICLE_MARKER_SIZE_DP, VehicleMarker } from './VehicleMarker';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TRIGGER_SIZE_DP = 14;

interface ClipMapProps {
  recording: ClipRecording;
  positionMs: number;
  widthDp: number;
  heightDp: number;
}

/** The road driven in the clip, coloured up to the car's position at the playhead. */
export function ClipMap({ recording, positionMs, widthDp, heightDp }: ClipMapProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(clipMessages);
  const { clip, startEpochMs, triggerMs, nearestTriggerMs } = recording;
  const track = useMemo(() => getClipTrack(recording), [recording]);
  const frame = useMemo(
    () => createMapFrame(track, { width: widthDp, height: heightDp }, NO_INSETS),
    [heightDp, track, widthDp],
  );
  const vehicle = locateVehicle(track, positionMs);
  const trigger = triggerMs === nearestTriggerMs ? locateVehicle(track, triggerMs) : null;

  function renderMap(): ReactElement {
    if (!frame || !vehicle) return <NoFixMap insets={NO_INSETS} />;
    const { position, headingDeg, passedPointCount } = vehicle;
    const lines: MapLine[] = [
      { id: 'track', points: track, color: 'outline' },
      { id: 'played', points: [...track.slice(0, passedPointCount), position], color: 'accent' },
    ];
    const pins: MapPin[] = [
      {
        id: 'vehicle',
        position,
        sizeDp: VEHICLE_MARKER_SIZE_DP,
        content: <VehicleMarker headingDeg={headingDeg} />,
      },
    ];
    const rows: CoordinateRow[] = [
      { id: 'vehicle', label: messages.position, epochMs: startEpochMs + positionMs, position },
    ];
    if (trigger) {
      const label = clip.cause === 'manual' ? messages.trigger : messages.impact;
      pins.unshift({
        id: 'trigger',
        position: trigger.position,
        sizeDp: TRIGGER_SIZE_DP,
        content: <View style={styles.trigger} />,
      });
      rows.push({ id: 'trigger', label, epochMs: startEpochMs + triggerMs, position: trigger.position });
    }
    return <RouteMap frame={frame} lines={lines} pins={pins} coordinateRows={rows} />;
  }

  return <View style={[styles.map, { height: heightDp }]}>{renderMap()}</View>;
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
