import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { type ClipStatus, hasVideo } from '../../components/trip/getClipStatus';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { tripMessages } from '../../i18n/messages/tripMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Playback } from './usePlayback';

interface ClipPictureProps {
  status: ClipStatus;
  playback: Playback;
  style: StyleProp<ViewStyle>;
}

/** The video, or in its place why there is none. */
export function ClipPicture({ status, playback, style }: ClipPictureProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoPlayer } = useServices().devices.views;
  const messages = useMessages(clipMessages);
  const { clipStates } = useMessages(tripMessages);

  if (!playback.videoProps) {
    const { title, message } = messages.problems[hasVideo(status) ? 'unplayable' : status];
    return (
      <View accessible style={[styles.picture, styles.problem, style]}>
        {status === 'saving' ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Icon icon={TriangleAlert} color="caution" size={28} />
        )}
        <Text variant="title3" align="center" maxFontSizeMultiplier={1.3} style={styles.problemTitle}>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {message}
        </Text>
      </View>
    );
  }
  return (
    // Screen readers use the play button.
    <Pressable accessible={false} onPress={playback.togglePlayback} style={[styles.picture, style]}>
      <VideoPlayer {...playback.videoProps} />
      <View style={styles.badges}>
        {status === 'partial' && <Badge tone="caution" label={clipStates.partial} />}
        <Badge tone="camera" icon={VolumeX} label={messages.noAudio} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  picture: { overflow: 'hidden', backgroundColor: colors.surface },
  problem: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.screenMargin },
  problemTitle: { marginTop: SPACING.xs },
  badges: { position: 'absolute', top: SPACING.md, right: SPACING.md, flexDirection: 'row', gap: SPACING.sm },
}));
