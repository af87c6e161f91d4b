import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Stat, UNKNOWN_VALUE } from '../../components/trip/Stat';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { findReading } from './findReading';
import { formatPlaybackTime } from './formatPlaybackTime';
import type { ClipRecording } from './readClipRecording';
import type { Playback } from './usePlayback';

const BUTTON_ICONS = { play: Play, pause: Pause, replay: RotateCcw };

/** The play button, and the time, force and speed at the playhead. */
export function ClipReadouts({
  recording,
  playback,
}: {
  recording: ClipRecording;
  playback: Playback;
}): ReactElement {
  const styles = useStyles();
  const messages = useMessages(clipMessages);
  const { positionMs, isPlaying, hasEnded, videoProps, togglePlayback } = playback;
  const reading = findReading(recording.readings, positionMs);
  const pausedAction = hasEnded ? 'replay' : 'play';
  const action = isPlaying ? 'pause' : pausedAction;
  return (
    <View style={styles.readouts}>
      {videoProps && (
        <Touchable aria-label={messages[action]} onPress={togglePlayback} style={styles.button}>
          <Icon
            icon={BUTTON_ICONS[action]}
            color="background"
            isFilled={action !== 'replay'}
            strokeWidth={action === 'replay' ? 2.5 : 1}
          />
        </Touchable>
      )}
      <View style={styles.stats}>
        <Stat
          variant="title2"
          value={formatPlaybackTime(positionMs)}
          label={messages.getLengthLabel(formatPlaybackTime(recording.durationMs))}
        />
        <Stat
          variant="title2"
          value={`${reading?.forceG?.toFixed(2) ?? UNKNOWN_VALUE} g`}
          label={messages.force}
        />
        <View style={styles.speed}>
          <Stat
            variant="title2"
            value={`${reading?.speedKmh?.toFixed(0) ?? UNKNOWN_VALUE} km/h`}
            label={messages.speed}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  readouts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  button: {
    width: SIZE.button,
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
  stats: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // Three digits fit, so that the other readouts stay still as the speed changes.
  speed: { minWidth: 92 },
}));
