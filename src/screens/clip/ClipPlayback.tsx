import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { ClipMap } from './ClipMap';
import { ClipPicture } from './ClipPicture';
import { ClipReadouts } from './ClipReadouts';
import { getPlayerLayout } from './getPlayerLayout';
import type { ClipRecording } from './readClipRecording';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

interface ClipPlaybackProps {
  recording: ClipRecording;
  /** Stays under the map. */
  footer: ReactNode;
}

/**
 * Everything that follows the playhead, and so renders ten times a second. Enlarging gives the video the room
 * of the map and the footer, which a clip from a portrait mount needs to show a number plate.
 */
export function ClipPlayback({ recording, footer }: ClipPlaybackProps): ReactElement {
  const insets = useSafeAreaInsets();
  const playback = usePlayback(recording);
  const [isEnlargingRequested, setIsEnlargingRequested] = useState(false);
  const isEnlarged = isEnlargingRequested && playback.videoProps !== null;

  const layout = getPlayerLayout(useWindowDimensions(), insets);
  const { isLandscape, videoHeightDp, contentWidthDp, plotHeightDp } = layout;
  const portraitPictureSize = isEnlarged ? styles.fill : { height: videoHeightDp };
  const homeBarMargin = { marginBottom: insets.bottom };
  const panelSize = { width: contentWidthDp + 2 * SPACING.screenMargin };

  const controls = recording.durationMs > 0 && (
    <>
      <ClipReadouts recording={recording} playback={playback} />
      <Scrubber
        recording={recording}
        playback={playback}
        widthDp={contentWidthDp}
        plotHeightDp={plotHeightDp}
      />
    </>
  );
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <ClipPicture
        status={recording.status}
        playback={playback}
        isEnlarged={isEnlarged}
        onToggleSize={() => setIsEnlargingRequested(!isEnlarged)}
        style={isLandscape ? [styles.fill, homeBarMargin] : portraitPictureSize}
      />
      {isEnlarged && !isLandscape && (
        <View style={[styles.content, styles.centred, panelSize, homeBarMargin]}>{controls}</View>
      )}
      {!isEnlarged && (
        <View style={[panelSize, !isLandscape && [styles.fill, styles.centred]]}>
          <ScrollView contentContainerStyle={styles.content}>
            {controls}

            <ClipMap
              recording={recording}
              positionMs={playback.positionMs}
              widthDp={contentWidthDp}
              heightDp={layout.mapHeightDp}
            />
          </ScrollView>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centred: { alignSelf: 'center' },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
