import type { CameraOrientation } from 'react-native-vision-camera';

/** For a screen, landscape. For a frame, width and height are swapped. */
export function isSideways(orientation: CameraOrientation): boolean {
  return orientation === 'left' || orientation === 'right';
}
