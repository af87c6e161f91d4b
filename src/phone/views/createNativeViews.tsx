import type { StoreApi } from 'zustand/vanilla';
import { deviceStatus } from '../../../modules/device-status/deviceStatus';
import type { NativeViews } from '../../devices/NativeViews';
import type { PreviewState } from '../camera/PhoneCamera';
import type { ErrorLog } from '../ErrorLog';
import type { PhoneFileStore } from '../storage/PhoneFileStore';
import { Basemap } from './Basemap';
import { CameraPreview } from './CameraPreview';
import { ThumbnailLoader } from './ThumbnailLoader';
import { VideoPlayer } from './VideoPlayer';
import { VideoThumbnail } from './VideoThumbnail';

/** Each view is wrapped, so that its library loads when it first renders. */
export function createNativeViews(
  previewStore: StoreApi<PreviewState>,
  files: PhoneFileStore,
  errorLog: ErrorLog,
): NativeViews {
  const thumbnails = new ThumbnailLoader(errorLog);
  return {
    CameraPreview: () => <CameraPreview store={previewStore} />,
    // Google Maps crashes on mount without an API key.
    Basemap: deviceStatus.canShowMap() ? (props) => <Basemap {...props} /> : null,
    VideoPlayer: ({ filePath, ...props }) => <VideoPlayer uri={files.getUri(filePath)} {...props} />,
    VideoThumbnail: ({ filePath, positionMs }) => (
      <VideoThumbnail uri={files.getUri(filePath)} positionMs={positionMs} loader={thumbnails} />
    ),
  };
}
