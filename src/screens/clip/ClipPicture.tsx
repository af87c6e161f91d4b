import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { type ClipStatus, hasVideo } from '../../components/trip/getClipStatus';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Playback } from './usePlayback';

interface ClipPictureProps {
  status: ClipStatus;
  playback: Playback;
  isEnlarged: boolean;
  onToggleSize(): void;
  style: StyleProp<ViewStyle>;
}

/** The video, or in its place why there is none. */
export function ClipPicture({
  status,
  playback,
  isEnlarged,
  onToggleSize,
  style,
}: ClipPictureProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoPlayer } = useServices().devices.views;
  const messages = useMessages(clipMessages);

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
    <View style={[!isEnlarged && styles.picture, style]}>
      {/* Screen readers use the play button. */}
      <Pressable accessible={false} onPress={playback.togglePlayback} style={StyleSheet.absoluteFill}>
        {/* Uncropped, a clip from a portrait mount would be a narrow strip. */}
        <VideoPlayer {...playback.videoProps} contentFit={isEnlarged ? 'contain' : 'cover'} />
      </Pressable>
      {!isEnlarged && (
        <View style={styles.badges}>
          {status === 'partial' && <Badge tone="caution" label={messages.partial} />}
          <Badge tone="camera" icon={VolumeX} label={messages.noAudio} />
        </View>
      )}
      <View style={styles.sizeButton}>
        <IconButton
          icon={isEnlarged ? Minimize2 : Maximize2}
          label={isEnlarged ? messages.shrink : messages.enlarge}
          color="onCameraChip"
          background="cameraChip"
          onPress={onToggleSize}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picture: { overflow: 'hidden', backgroundColor: colors.surface },
  sizeButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
  problem: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.screenMargin,
  },
  problemTitle: { marginTop: SPACING.xs },
  badges: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    left: SPACING.md,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
    gap: SPACING.sm,
  },
}));
