import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from '../../devices/NativeViews';

const PROGRESS_INTERVAL_S = 0.1;

export function VideoPlayer(props: Omit<VideoPlayerProps, 'filePath'> & { uri: string }): ReactElement {
  const { ref, uri, isPlaying, contentFit = 'contain', onProgress, onEnd, onError } = props;
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
    // A silent clip must not stop the user's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_S;
  });

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      player.currentTime = positionMs / 1000;
    },
  }));
  useEffect(() => (isPlaying ? player.play() : player.pause()), [player, isPlaying]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // Android also sends this event while paused.
    if (isPlaying) onProgress(currentTime * 1000);
  });
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError(new Error(`Cannot play ${uri}: ${error?.message}`));
  });

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit={contentFit}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores its parents' clipping and fading.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
