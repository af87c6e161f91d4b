import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { FileStore } from '../../../src/devices/FileStore';
import type { VideoPlayerProps } from '../../../src/devices/NativeViews';

const PROGRESS_INTERVAL_MS = 100;

interface ClipVideoProps extends Partial<VideoPlayerProps> {
  files: FileStore;
  filePath: string;
  /** Where the video stands when it opens. */
  positionMs?: number;
}

/** Serves as both the player and the thumbnail. */
export function ClipVideo(props: ClipVideoProps): ReactElement {
  const {
    ref,
    files,
    filePath,
    contentFit = 'contain',
    positionMs = 0,
    isPlaying = false,
    onProgress,
    onEnd,
    onError,
  } = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportProgress = useEffectEvent((video: HTMLVideoElement) => onProgress?.(video.currentTime * 1000));
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useImperativeHandle(ref, () => ({
    seek: (targetMs) => {
      if (videoRef.current) videoRef.current.currentTime = targetMs / 1000;
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    const url = URL.createObjectURL(readBlob(files, filePath));
    video.src = url;
    video.currentTime = positionMs / 1000;
    return () => URL.revokeObjectURL(url);
  }, [files, filePath, positionMs]);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isPlaying) return;
    video.play().catch((error: Error) => {
      // Pausing before playback has begun aborts the request.
      if (error.name !== 'AbortError') reportError(error);
    });
    const interval = setInterval(() => reportProgress(video), PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      video.pause();
    };
  }, [isPlaying, filePath]);

  return (
    <video
      ref={videoRef}
      className="native-view"
      style={{ objectFit: contentFit }}
      muted
      playsInline
      onEnded={onEnd}
      onError={(event) => onError?.(new Error(event.currentTarget.error?.message))}
    />
  );
}

/** A missing file gives an empty blob, which the element reports as an error. */
function readBlob(files: FileStore, filePath: string): Blob {
  if (files.getSizeBytes(filePath) === null) return new Blob();
  const reader = files.openReader(filePath);
  const bytes = reader.read(0, reader.sizeBytes);
  reader.close();
  return new Blob([bytes.slice()], { type: 'video/mp4' });
}
