import { type RefObject, useEffect, useRef, useState } from 'react';
import { clamp } from '../../analysis/statistics';
import { useServices } from '../../app/ServicesContext';
import { hasVideo } from '../../components/trip/getClipStatus';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { VideoPlayerHandle, VideoPlayerProps } from '../../devices/NativeViews';
import type { ClipRecording } from './readClipRecording';

export interface Playback {
  /** The playhead, from the clip's start. */
  positionMs: number;
  isPlaying: boolean;
  hasEnded: boolean;
  /** Null when there is no video to play; the playhead can still be moved. */
  videoProps: (VideoPlayerProps & { ref: RefObject<VideoPlayerHandle | null> }) | null;
  togglePlayback(): void;
  seek(positionMs: number): void;
  /** The video pauses while the playhead is dragged. */
  setIsScrubbing(isScrubbing: boolean): void;
}

/** The one playhead that the video, the readouts, the trace and the map follow. It plays on opening. */
export function usePlayback({ clip, status, durationMs, nearestTriggerMs }: ClipRecording): Playback {
  const { storage } = useServices();
  const isVisible = useIsScreenVisible();
  const player = useRef<VideoPlayerHandle>(null);
  const [positionMs, setPositionMs] = useState(hasVideo(status) ? 0 : nearestTriggerMs);
  const [isPaused, setIsPaused] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [hasError, setHasError] = useState(false);
  const { filePath, fileOffsetMs } = clip;
  const isPlayable = hasVideo(status) && !hasError;
  const hasEnded = positionMs >= durationMs;
  const isPlaying = isPlayable && !isPaused && !hasEnded;
  const isVideoRunning = isPlaying && !isScrubbing && isVisible;

  useEffect(() => {
    if (fileOffsetMs > 0) player.current?.seek(fileOffsetMs);
  }, [fileOffsetMs]);

  function seek(targetMs: number): void {
    const clampedMs = clamp(targetMs, 0, durationMs);
    setPositionMs(clampedMs);
    player.current?.seek(fileOffsetMs + clampedMs);
  }

  function togglePlayback(): void {
    if (hasEnded) seek(0);
    setIsPaused(isPlaying);
  }

  function endPlayback(): void {
    setPositionMs(durationMs);
    setIsPaused(true);
  }

  function followVideo(filePositionMs: number): void {
    if (!isVideoRunning) return;
    // A file that was kept whole goes on after the clip.
    if (filePositionMs - fileOffsetMs >= durationMs) endPlayback();
    else setPositionMs(Math.max(0, filePositionMs - fileOffsetMs));
  }

  function reportError(error: Error): void {
    storage.problems.reportFailure(filePath, error);
    setHasError(true);
  }

  const videoProps = {
    ref: player,
    filePath,
    isPlaying: isVideoRunning,
    onProgress: followVideo,
    onEnd: endPlayback,
    onError: reportError,
  };
  return {
    positionMs,
    isPlaying,
    hasEnded,
    videoProps: isPlayable ? videoProps : null,
    togglePlayback,
    seek,
    setIsScrubbing,
  };
}
