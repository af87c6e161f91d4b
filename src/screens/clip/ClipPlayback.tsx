import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ClipMap } from './ClipMap';
import { ClipPicture } from './ClipPicture';
import { ClipReadouts } from './ClipReadouts';
import { getPlayerLayout } from './getPlayerLayout';
import type { ClipRecording } from './readClipRecording';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

interface ClipPlaybackProps {
  recording: ClipRecording;
  /** Stays at the bottom of the screen. */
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
  const { isLandscape, isVideoInset, videoHeightDp, contentWidthDp, plotHeightDp, mapHeightDp } = layout;
  const isVideoFlexible = isLandscape || isEnlarged;
  const panelStyle = { width: contentWidthDp + 2 * SPACING.screenMargin };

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
  // The picture keeps its place in the tree, so that the video plays on through every change of layout.
  return (
    <View style={[styles.fill, isLandscape && styles.row, isEnlarged && { paddingBottom: insets.bottom }]}>
      <View style={isVideoFlexible ? styles.fill : { height: videoHeightDp }}>
        <ClipPicture
          status={recording.status}
          playback={playback}
          isEnlarged={isEnlarged}
          onToggleSize={() => setIsEnlargingRequested(!isEnlarged)}
          style={[styles.fill, isVideoInset && !isEnlarged && styles.insetVideo]}
        />
        {isLandscape && !isEnlarged && footer}
      </View>
      {isEnlarged && !isLandscape && (
        <View style={[styles.content, styles.centred, panelStyle]}>{controls}</View>
      )}
      {!isEnlarged && (
        <View style={[panelStyle, !isLandscape && [styles.fill, styles.centred]]}>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              isLandscape && { paddingTop: 0, paddingBottom: insets.bottom },
            ]}
          >
            {controls}
            <ClipMap
              recording={recording}
              positionMs={playback.positionMs}
              widthDp={contentWidthDp}
              heightDp={mapHeightDp}
            />
          </ScrollView>
          {!isLandscape && footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centred: { alignSelf: 'center' },
  insetVideo: { marginHorizontal: SPACING.screenMargin, borderRadius: RADIUS.button },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screenMargin, paddingTop: SPACING.lg },
});
