import type { CameraGeometry } from '../../../devices/Camera';
import type { Box, Detection, DetectionFrame } from '../../../devices/Detection';
import { type Mount, rectifyBox } from '../calibration/Mount';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from '../detector/modelShape';
import { MAX_SCALED_FOCAL_LENGTH_PX } from '../getScaledSizes';
import type { Sighting } from './Sighting';

/** A box that runs out of the picture ends within this many pixels of the detector's input from its edge. */
const EDGE_MARGIN_PX = 5;
/** A car's bonnet hides the road nearer than about this, whether or not its line was set. */
const BONNET_SHADOW_M = 7;
/** A horizon that is set too high makes every vehicle look that near, and could then never be corrected. */
const HORIZON_SIGMAS = 2;

/** The model merges smaller vehicles with their neighbours, so they are left to the narrowest view. */
const MIN_WIDE_VIEW_SIZE_PX = 18;
const WIDE_VIEW_PIXEL_SLOPE = 1.1 / MAX_SCALED_FOCAL_LENGTH_PX;
/** Neighbouring boxes overlap by less than this fraction of a width through their jitter alone. */
const OCCLUDED_WIDTH_FRACTION = 0.12;
/** A nearer vehicle meets the road lower in the picture, by this fraction of the hidden one's height or more. */
const OCCLUDER_BOTTOM_FRACTION = 0.1;
const OCCLUDER_MIN_CONFIDENCE = 0.4;

function hasArea({ box, confidence }: Detection): boolean {
  const isFinite = Number.isFinite(box.left + box.top + box.right + box.bottom + confidence);
  return isFinite && box.right > box.left && box.bottom > box.top;
}

function isOccludedBy(box: Box, { box: other, confidence }: Detection): boolean {
  const overlap = Math.min(box.right, other.right) - Math.max(box.left, other.left);
  // A box centred inside this one is another box on the same vehicle.
  const otherCentreX = (other.left + other.right) / 2;
  return (
    confidence >= OCCLUDER_MIN_CONFIDENCE &&
    overlap > OCCLUDED_WIDTH_FRACTION * (box.right - box.left) &&
    (otherCentreX < box.left || otherCentreX > box.right) &&
    other.top < box.bottom &&
    other.bottom > box.bottom + OCCLUDER_BOTTOM_FRACTION * (box.bottom - box.top)
  );
}

/** The larger of the two, since the picture may not fill the input in one direction. */
function getPixelSlope(area: Box, { widthPx, heightPx, focalLengthPx }: CameraGeometry): number {
  const horizontalScale = ((area.right - area.left) * widthPx) / MODEL_INPUT_WIDTH_PX;
  const verticalScale = ((area.bottom - area.top) * heightPx) / MODEL_INPUT_HEIGHT_PX;
  return Math.max(horizontalScale, verticalScale) / focalLengthPx;
}

export function createSightings(
  frame: DetectionFrame,
  geometry: CameraGeometry,
  mount: Mount,
  bonnetY: number,
): Sighting[] {
  const area = frame.analysedArea;
  const pixelSlope = frame.image ? getPixelSlope(area, geometry) : 0;
  const marginPx = EDGE_MARGIN_PX * Math.max(1, pixelSlope * geometry.focalLengthPx);
  const marginX = marginPx / geometry.widthPx;
  const marginY = marginPx / geometry.heightPx;
  const bonnetSlope = mount.cameraHeightM / BONNET_SHADOW_M + HORIZON_SIGMAS * mount.horizonSigmaRad;
  const isWideView = pixelSlope > WIDE_VIEW_PIXEL_SLOPE;
  const minSize = isWideView ? MIN_WIDE_VIEW_SIZE_PX * pixelSlope : 0;
  return frame.detections
    .filter(hasArea)
    .map(({ box, vehicleClass, confidence }) => {
      const slopes = rectifyBox(box, geometry, mount);
      return {
        box,
        vehicleClass,
        confidence,
        slopes,
        isLeftCut: box.left <= area.left + marginX,
        isRightCut: box.right >= area.right - marginX,
        isTopCut: box.top <= area.top + marginY,
        isBottomCut: box.bottom >= Math.min(area.bottom, bonnetY) - marginY || slopes.bottom >= bonnetSlope,
        isOccluded: frame.detections.some((other) => isOccludedBy(box, other)),
        pixelSlope,
        mount,
      };
    })
    .filter(
      ({ slopes }) =>
        slopes.right > slopes.left &&
        slopes.bottom > slopes.top &&
        Math.max(slopes.right - slopes.left, slopes.bottom - slopes.top) > minSize,
    );
}
