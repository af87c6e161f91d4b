import type { CameraGeometry } from '../../../src/devices/Camera';

export type Canvas2d = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** What the preview's camera sees. */
export interface Picture {
  readonly geometry: CameraGeometry;
  /** Paints the current frame in the pixel coordinates of `geometry`. */
  paint(context: Canvas2d): void;
}

/** Paints `picture` centred and scaled to cover the canvas. */
export function paintToCover(picture: Picture, canvas: HTMLCanvasElement | OffscreenCanvas): void {
  const context = canvas.getContext('2d', { alpha: false }) as Canvas2d;
  const { widthPx, heightPx } = picture.geometry;
  const scale = Math.max(canvas.width / widthPx, canvas.height / heightPx);
  const offsetXPx = (canvas.width - widthPx * scale) / 2;
  const offsetYPx = (canvas.height - heightPx * scale) / 2;
  context.setTransform(scale, 0, 0, scale, offsetXPx, offsetYPx);
  picture.paint(context);
}
