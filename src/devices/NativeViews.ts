import type { ComponentType, ReactElement, Ref } from 'react';
import type { Coordinates } from './LocationProvider';

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
  widthDp: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Centred on `position`. */
  content: ReactElement;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface BasemapProps {
  /** The map frames these points, inside `paddingDp`. */
  fitTo: Coordinates[];
  paddingDp: { top: number; right: number; bottom: number; left: number };
  /** The height of the bottom edge that other views cover. The provider's logo and legal link stay above it. */
  coveredBottomDp: number;
  /** Drawn in order, so later ones are on top. */
  polylines: MapPolyline[];
  markers: MapMarker[];
  colorScheme: 'light' | 'dark';
  /** The map is ready to draw. It reports no errors: one that never calls this has failed to load. */
  onReady(): void;
}

export interface VideoPlayerHandle {
  seek(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  /** A `FileStore` path. */
  filePath: string;
  isPlaying: boolean;
  /** `cover` crops the picture to fill the view. The default, `contain`, shows all of it. */
  contentFit?: 'contain' | 'cover';
  /** Reports the position in the file about 10 times a second while playing. */
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(error: Error): void;
}

/** Each view fills its parent. */
export interface NativeViews {
  /**
   * The open camera session's picture, centred and scaled to cover the view; empty without a session. Mount it
   * before the camera opens: on Android, attaching it later restarts the streams.
   */
  CameraPreview: ComponentType;
  /** Null when this build cannot show a basemap. */
  Basemap: ComponentType<BasemapProps> | null;
  /** Muted and without controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** A still picture of the video at `positionMs`, scaled to cover the view; empty when it cannot be read. */
  VideoThumbnail: ComponentType<{ filePath: string; positionMs: number }>;
}
