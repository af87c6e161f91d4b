import type { CameraGeometry } from '../../devices/Camera';
import type { CropWindow } from '../../devices/Detection';
import type { EgoState } from '../motion/EgoState';
import { convertAngleToX, convertAngleToY, type Mount } from './calibration/Mount';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from './detector/modelShape';
import { getScaledSizes, type ScaledSize } from './getScaledSizes';
import { clamp } from '../statistics';
import { isStopped } from './isStopped';
import type { PathPredictor } from './PathPredictor';
import { isUrgent } from './selectInterval';
import type { Track } from './tracking/Track';

/** Indices into `getScaledSizes`. */
const FAR_ZOOM = 0;
const TOWN_ZOOM = 1;
const NEAR_ZOOM = 2;
const STOPPED_ZOOM = 3;
/** Above this speed a stopped car must be found beyond 45 m, which needs the narrowest view. */
const FAR_ZOOM_SPEED_MPS = 13;
/** The search is centred on the predicted path at this distance. */
const SEARCH_DISTANCE_M = 30;

/** A box this large has room to grow and a steady size; a narrower view would only hide its neighbours. */
const MAX_BOX_SIZE_PX = 88;
/** Zooming in waits for this margin, so that the zoom does not alternate. */
const ZOOM_IN_MARGIN = 1.15;
/** While the lead is no threat, one frame in this many is a wide one, for vehicles cutting in close. */
const WIDE_FRAME_PERIOD = 4;
/** Vehicles extend further below the horizon than above it. */
const HORIZON_POSITION = 0.42;
/** The window moves in steps: a box jitters less when the picture under it stays still. */
const POSITION_STEP_PX = 32;

function getWindowStartPx(centrePx: number, windowSizePx: number, scaledSizePx: number): number {
  const startPx = Math.round((centrePx - windowSizePx / 2) / POSITION_STEP_PX) * POSITION_STEP_PX;
  return clamp(startPx, 0, Math.max(0, scaledSizePx - windowSizePx));
}

/** Chooses the part of the next frame that the detector sees: narrow for range, wide when close. */
export class CropSelector {
  private readonly scaledSizes: ScaledSize[];
  private vehicleZoom = FAR_ZOOM;

  constructor(private readonly geometry: CameraGeometry) {
    this.scaledSizes = getScaledSizes(geometry);
  }

  /** Keeps the vehicle in view. */
  followVehicle(vehicle: Track, ego: EgoState, frameIndex: number): CropWindow {
    const box = vehicle.getPredictedBox();
    const fittingZoom = this.scaledSizes.findIndex(({ scaledWidthPx, scaledHeightPx }, zoom) => {
      const sizePx = Math.max(
        (box.right - box.left) * scaledWidthPx,
        (box.bottom - box.top) * scaledHeightPx,
      );
      return sizePx * (zoom < this.vehicleZoom ? ZOOM_IN_MARGIN : 1) <= MAX_BOX_SIZE_PX;
    });
    this.vehicleZoom = fittingZoom === -1 ? this.scaledSizes.length - 1 : fittingZoom;
    const isWideFrame = frameIndex % WIDE_FRAME_PERIOD === 0 && !isUrgent(vehicle, ego);
    const size = this.getSize(isWideFrame ? Math.max(this.vehicleZoom, NEAR_ZOOM) : this.vehicleZoom);
    return this.createCrop(size, (box.left + box.right) / 2, (box.top + box.bottom) / 2);
  }

  /** Alternates between a wide and a narrow view of the path. */
  searchPath(mount: Mount, path: PathPredictor, ego: EgoState, frameIndex: number): CropWindow {
    const isFast = (ego.speedMps ?? Infinity) > FAR_ZOOM_SPEED_MPS;
    const zooms = isFast ? [NEAR_ZOOM, FAR_ZOOM] : [isStopped(ego) ? STOPPED_ZOOM : NEAR_ZOOM, TOWN_ZOOM];
    const size = this.getSize(zooms[frameIndex % zooms.length] ?? NEAR_ZOOM);
    const bearingRad = Math.atan(path.getLateralM(SEARCH_DISTANCE_M) / SEARCH_DISTANCE_M);
    const belowHorizon = ((0.5 - HORIZON_POSITION) * MODEL_INPUT_HEIGHT_PX) / size.scaledHeightPx;
    return this.createCrop(
      size,
      convertAngleToX(mount.headingRad + bearingRad, this.geometry),
      convertAngleToY(mount.horizonRad, this.geometry) + belowHorizon,
    );
  }

  private getSize(zoom: number): ScaledSize {
    const size = this.scaledSizes[zoom];
    if (!size) throw new RangeError(`zoom=${zoom} is outside the ${this.scaledSizes.length} scaled sizes.`);
    return size;
  }

  private createCrop(size: ScaledSize, centreX: number, centreY: number): CropWindow {
    return {
      ...size,
      leftPx: getWindowStartPx(centreX * size.scaledWidthPx, MODEL_INPUT_WIDTH_PX, size.scaledWidthPx),
      topPx: getWindowStartPx(centreY * size.scaledHeightPx, MODEL_INPUT_HEIGHT_PX, size.scaledHeightPx),
    };
  }
}
