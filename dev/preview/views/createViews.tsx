import type { FileStore } from '../../../src/devices/FileStore';
import type { NativeViews } from '../../../src/devices/NativeViews';
import type { PreviewCamera } from '../camera/PreviewCamera';
import { CameraCanvas } from './CameraCanvas';
import { ClipVideo } from './ClipVideo';

export function createViews(camera: PreviewCamera, files: FileStore): NativeViews {
  return {
    CameraPreview: () => <CameraCanvas camera={camera} />,
    // As on a phone without a Maps key, the app draws the route itself.
    Basemap: null,
    VideoPlayer: (props) => <ClipVideo {...props} files={files} />,
    VideoThumbnail: (props) => <ClipVideo {...props} files={files} contentFit="cover" />,
  };
}
