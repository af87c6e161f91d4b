import type { Coordinates } from '../../../devices/LocationProvider';
import type { Insets, Size } from '../geometry';
import { createProjection } from './createProjection';
import type { MapFrame } from './MapContent';

/** Room for a pin on the edge of the route, and for the scale bar underneath. */
const MARGINS: Insets = { top: 22, right: 44, bottom: 50, left: 44 };

const MAX_BOTTOM_MARGIN_FRACTION = 0.36;

/** Null when there is no position to show. */
export function createMapFrame(fitTo: Coordinates[], size: Size, insets: Insets): MapFrame | null {
  if (fitTo.length === 0) return null;
  const padding = {
    top: insets.top + MARGINS.top,
    right: insets.right + MARGINS.right,
    bottom: insets.bottom + Math.min(MARGINS.bottom, size.height * MAX_BOTTOM_MARGIN_FRACTION),
    left: insets.left + MARGINS.left,
  };
  return { size, insets, padding, fitTo, projection: createProjection(fitTo, size, padding) };
}
