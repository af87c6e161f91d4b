import type { Box, Detection } from '../../../devices/Detection';
import type { Mount } from '../calibration/Mount';

/** A detection with what is needed to measure it. */
export interface Sighting extends Detection {
  /** The box as slopes from the direction of travel; see `rectifyBox`. */
  slopes: Box;
  isLeftCut: boolean;
  isRightCut: boolean;
  isTopCut: boolean;
  isBottomCut: boolean;
  /** True when a nearer vehicle covers one of its sides. */
  isOccluded: boolean;
  /** The slope that one pixel of the detector's input spans; 0 when the boxes did not come from an image. */
  pixelSlope: number;
  /** The estimate that `slopes` rests on. */
  mount: Mount;
}

export function isWidthCut(sighting: Sighting): boolean {
  return sighting.isLeftCut || sighting.isRightCut;
}

export function isHeightCut(sighting: Sighting): boolean {
  return sighting.isTopCut || sighting.isBottomCut;
}
