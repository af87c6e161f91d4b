import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { clipMessages } from '../../i18n/messages/clipMessages';
import { useMessages } from '../../i18n/useMessages';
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

/** Everything that follows the playhead, and so renders ten times a second. */
export function ClipPlayback({ recording, footer }: ClipPlaybackProps): ReactElement {
  const messages = useMessages(clipMessages);
  const playback = usePlayback(recording);
  const layout = getPlayerLayout(useWindowDimensions(), useSafeAreaInsets());
  const { isLandscape, videoHeightDp, contentWidthDp, plotHeightDp, mapHeightDp } = layout;
  const panelSize = { width: contentWidthDp + 2 * SPACING.screenMargin };
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <ClipPicture
        status={recording.status}
        playback={playback}
        style={isLandscape ? styles.fill : { height: videoHeightDp }}
      />
      <View style={[panelSize, !isLandscape && styles.portraitPanel]}>
        <ScrollView contentContainerStyle={styles.content}>
          <ClipReadouts recording={recording} playback={playback} />
          <Scrubber
            recording={recording}
            playback={playback}
            widthDp={contentWidthDp}
            plotHeightDp={plotHeightDp}
          />
          {recording.status === 'partial' && (
            <Text variant="caption" color="caution">
              {messages.partialNote}
            </Text>
          )}
          <ClipMap
            recording={recording}
            positionMs={playback.positionMs}
            widthDp={contentWidthDp}
            heightDp={mapHeightDp}
          />
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  portraitPanel: { flex: 1, alignSelf: 'center' },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
