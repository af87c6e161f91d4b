import { Image } from 'expo-image';
import type { VideoThumbnail as Thumbnail } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ThumbnailLoader } from './ThumbnailLoader';

interface VideoThumbnailProps {
  uri: string;
  positionMs: number;
  loader: ThumbnailLoader;
}

export function VideoThumbnail({ uri, positionMs, loader }: VideoThumbnailProps): ReactElement | null {
  const [thumbnail, setThumbnail] = useState<Thumbnail | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void loader.load(uri, positionMs, controller.signal).then((loaded) => {
      if (!controller.signal.aborted) setThumbnail(loaded);
    });
    return () => controller.abort();
  }, [loader, uri, positionMs]);

  return thumbnail && <Image source={thumbnail} contentFit="cover" style={StyleSheet.absoluteFill} />;
}
