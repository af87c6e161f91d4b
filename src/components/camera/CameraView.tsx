import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/ServicesContext';
import type { CameraGeometry } from '../../devices/Camera';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/metrics';
import type { Size } from '../trip/geometry';
import { type FrameLayout, type Framing, getFrameLayout } from './getFrameLayout';

interface CameraViewProps {
  /** Null while the camera is closed. */
  geometry: CameraGeometry | null;
  framing: Framing;
  /** Draws over the picture. `frame` is null while there is none. */
  renderOverlay(view: Size, frame: FrameLayout | null): ReactNode;
}

const Picture = memo(function Picture(): ReactElement {
  const { CameraPreview } = useServices().devices.views;
  return <CameraPreview />;
});

/** The live picture in a rounded view that fills the space left, with marks aligned to it. */
export function CameraView({ geometry, framing, renderOverlay }: CameraViewProps): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState<Size | null>(null);
  const frame = view && geometry && getFrameLayout(view, geometry, framing);
  return (
    <View testID="camera-view" style={styles.view} onLayout={(event) => setView(event.nativeEvent.layout)}>
      {/* Mounted before the camera opens: on Android, a preview that attaches later restarts the camera. */}
      <View aria-hidden style={frame ? [styles.picture, frame] : styles.hiddenPicture}>
        <Picture />
      </View>
      <View style={StyleSheet.absoluteFill}>{renderOverlay(view ?? { width: 0, height: 0 }, frame)}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  view: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.large, backgroundColor: colors.surface },
  picture: { position: 'absolute' },
  hiddenPicture: { position: 'absolute', inset: 0, opacity: 0 },
}));
