import type { CameraGeometry } from '../../devices/Camera';
import type { Size } from '../trip/geometry';

/** Where the whole camera frame lies, in the coordinates of the view that clips it. */
export interface FrameLayout extends Size {
  left: number;
  top: number;
}

export interface Framing {
  /** The fraction of the frame's height to bring to the middle of the view. */
  centreY: number;
  /** The frame is scaled down, leaving bars at its sides, rather than show less of its height than this. */
  minVisibleHeight: number;
}

/** Scales the frame to cover the view, and shifts it so that the part that matters is not cropped away. */
export function getFrameLayout(view: Size, geometry: CameraGeometry, framing: Framing): FrameLayout {
  const aspectRatio = geometry.widthPx / geometry.heightPx;
  const coverHeight = Math.max(view.height, view.width / aspectRatio);
  const height = Math.min(coverHeight, view.height / framing.minVisibleHeight);
  const width = height * aspectRatio;
  const centredTop = view.height / 2 - framing.centreY * height;
  const top = Math.min(0, Math.max(view.height - height, centredTop));
  return { left: (view.width - width) / 2, top, width, height };
}
