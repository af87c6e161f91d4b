import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Reading } from './Reading';
import type { TestClip } from './recordTestClip';

/** The longest rollover gap that the recorder is designed for. */
const MAX_SEGMENT_GAP_MS = 1_000;

export function TestClipSheet({ clip, onClose }: { clip: TestClip; onClose(): void }): ReactElement {
  const styles = useStyles();
  const messages = useMessages(diagnosticsMessages).clip;
  const { done } = useMessages(commonMessages);
  const { VideoPlayer } = useServices().devices.views;
  const [playbackError, setPlaybackError] = useState<Error | null>(null);
  return (
    <BottomSheet onClose={onClose}>
      <View style={styles.content}>
        <Text variant="title3" role="heading">
          {messages.title}
        </Text>
        {playbackError ? (
          <InlineError message={messages.getPlaybackError(playbackError.message)} />
        ) : (
          <View style={styles.player}>
            <VideoPlayer
              filePath={clip.filePath}
              isPlaying
              onProgress={() => undefined}
              onEnd={() => undefined}
              onError={setPlaybackError}
            />
          </View>
        )}
        <View style={styles.readings}>
          <Reading
            title={messages.format}
            value={`${clip.widthPx} × ${clip.heightPx}, ${clip.codec.toUpperCase()}`}
          />
          <Reading title={messages.frameRate} value={`${clip.frameRateHz.toFixed(1)} fps`} />
          <Reading
            title={messages.segmentGap}
            value={`${Math.round(clip.longestGapMs)} ms`}
            isAbnormal={clip.longestGapMs > MAX_SEGMENT_GAP_MS}
          />
        </View>
        <Text variant="caption" color="textSecondary">
          {messages.hint}
        </Text>
        <Button label={done} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: SPACING.md },
  player: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  // Rows bring the padding of a group, which the sheet already has.
  readings: { marginHorizontal: -SPACING.lg },
}));
