import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';
import { useStore, type StoreApi } from 'zustand';
import type { CameraGeometry } from '../../devices/Camera';
import type { PreviewState } from '../camera/PhoneCamera';

/**
 * Android's preview stream can be 4:3 while the analysed frames are 16:9. Giving the native view the frames'
 * shape crops the stream to the same picture, so that markers drawn over it line up.
 */
function getFrameStyle(geometry: CameraGeometry | null, layout: LayoutRectangle | null): ViewStyle {
  if (!geometry || !layout) return StyleSheet.absoluteFill;
  const scale = Math.max(layout.width / geometry.widthPx, layout.height / geometry.heightPx);
  return { width: geometry.widthPx * scale, height: geometry.heightPx * scale };
}

export function CameraPreview({ store }: { store: StoreApi<PreviewState> }): ReactElement {
  const { output, geometry } = useStore(store);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.viewport} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {output && (
        <NativePreviewView
          previewOutput={output}
          resizeMode="cover"
          // Android's default surface ignores its parents' clipping and fading.
          implementationMode="compatible"
          style={getFrameStyle(geometry, layout)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
