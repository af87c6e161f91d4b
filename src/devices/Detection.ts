/** Edges as fractions of the upright full frame: 0 is its left or top edge, 1 its right or bottom edge. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type VehicleClass = 'car' | 'motorcycle' | 'bus' | 'truck';

export interface Detection {
  box: Box;
  vehicleClass: VehicleClass;
  /** 0 to 1. */
  confidence: number;
}

/**
 * The detector's input: the frame is resized to `scaledWidthPx` by `scaledHeightPx`, and a window of the
 * model's input size is copied from (`leftPx`, `topPx`). A drive uses only a few distinct scaled sizes.
 */
export interface CropWindow {
  scaledWidthPx: number;
  scaledHeightPx: number;
  leftPx: number;
  topPx: number;
}

export interface DetectionRequest {
  crop: CropWindow;
  /** Target time between analysed frames. Frames in between, and frames that arrive while busy, are dropped. */
  intervalMs: number;
}

export interface ImageStatistics {
  /** Of the picture's upper part, which headlights do not reach: 0 (black) to 1 (white). */
  meanLuminance: number;
  /** Standard deviation of the luminance, 0 to 0.5. */
  contrast: number;
}

/** The detector's result for one camera frame. */
export interface DetectionFrame {
  /** When the frame was captured. */
  timestampMs: number;
  detections: Detection[];
  /** The part of the frame that the detector saw; boxes are cut at its edges. */
  analysedArea: Box;
  /** Null when the boxes did not come from an image. */
  image: ImageStatistics | null;
}
