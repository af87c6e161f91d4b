import type { CameraGeometry } from '../../../devices/Camera';
import type { Calibration } from '../../../storage/settingsSchema';
import type { EgoState } from '../../motion/EgoState';
import { RADIANS_PER_DEGREE } from '../../units';
import { clamp } from '../../statistics';
import { isStopped } from '../isStopped';
import { ASSUMED_SPEED_MPS } from '../PathPredictor';
import type { Track } from '../tracking/Track';
import { GroundPlaneEstimator } from './GroundPlaneEstimator';
import { HeadingEstimator } from './HeadingEstimator';
import { convertAngleToX, convertAngleToY, convertXToAngle, convertYToAngle, type Mount } from './Mount';

/** A phone on a car's dashboard or windscreen is 1.2 to 1.4 m above the road. */
const DEFAULT_CAMERA_HEIGHT_M = 1.3;
const DEFAULT_CAMERA_HEIGHT_SIGMA = 0.1;
const KNOWN_CAMERA_HEIGHT_SIGMA = 0.03;

/** How far each source of an angle can be off. A learnt one was stored before the phone was mounted again. */
const LEARNT_SIGMA_RAD = 0.3 * RADIANS_PER_DEGREE;
const MOUNT_CHECK_SIGMA_RAD = 1 * RADIANS_PER_DEGREE;
const GRAVITY_SIGMA_RAD = 3 * RADIANS_PER_DEGREE;
/** A phone is aimed along the road by eye. */
const AIMED_SIGMA_RAD = 3 * RADIANS_PER_DEGREE;
const UNKNOWN_SIGMA_RAD = 4 * RADIANS_PER_DEGREE;
/**
 * A stored horizon this far from gravity's belongs to another mounting. Few roads are steeper than the
 * first; the second adds brisk acceleration, which an accelerometer cannot tell from tilt.
 */
const MAX_STOPPED_TILT_RAD = 5 * RADIANS_PER_DEGREE;
const MAX_MOVING_TILT_RAD = 15 * RADIANS_PER_DEGREE;
/** The heading is stored only once it is known to this. */
const STORED_HEADING_SIGMA_RAD = 1 * RADIANS_PER_DEGREE;

/** Starts from the stored calibration, or else from gravity, and refines it from the vehicles in view. */
export class MountCalibrator {
  bonnetY: number;
  private readonly groundPlane: GroundPlaneEstimator;
  private readonly heading = new HeadingEstimator();
  private hasUsedGravity = false;

  constructor(
    private readonly geometry: CameraGeometry,
    calibration: Calibration | null,
  ) {
    this.bonnetY = calibration?.bonnetY ?? 1;
    this.groundPlane = calibration?.cameraHeightM
      ? new GroundPlaneEstimator(calibration.cameraHeightM, KNOWN_CAMERA_HEIGHT_SIGMA)
      : new GroundPlaneEstimator(DEFAULT_CAMERA_HEIGHT_M, DEFAULT_CAMERA_HEIGHT_SIGMA);
    this.groundPlane.resetHorizon(0, UNKNOWN_SIGMA_RAD);
    this.heading.reset(0, AIMED_SIGMA_RAD);
    if (!calibration) return;

    const { horizonY, headingX } = calibration;
    const horizonSigmaRad = headingX === undefined ? MOUNT_CHECK_SIGMA_RAD : LEARNT_SIGMA_RAD;
    this.groundPlane.resetHorizon(convertYToAngle(horizonY, geometry), horizonSigmaRad);
    if (headingX !== undefined)
      this.heading.reset(convertXToAngle(headingX, geometry), MOUNT_CHECK_SIGMA_RAD);
  }

  get mount(): Mount {
    const { horizonRad, horizonSigmaRad, cameraHeightM } = this.groundPlane;
    const { headingRad, sigmaRad: headingSigmaRad } = this.heading;
    return { headingRad, headingSigmaRad, horizonRad, horizonSigmaRad, cameraHeightM };
  }

  getCalibration(): Calibration {
    const { headingRad, horizonRad, cameraHeightM } = this.mount;
    const isHeadingLearnt = this.heading.sigmaRad <= STORED_HEADING_SIGMA_RAD;
    return {
      horizonY: convertAngleToY(horizonRad, this.geometry),
      bonnetY: this.bonnetY,
      cameraHeightM,
      ...(isHeadingLearnt && { headingX: convertAngleToX(headingRad, this.geometry) }),
    };
  }

  /** Call before each frame's sightings are rectified. */
  addEgoState(ego: EgoState): void {
    if (ego.isMountDisturbed) {
      this.forgetOrientation(this.groundPlane.horizonRad, UNKNOWN_SIGMA_RAD);
      this.hasUsedGravity = false;
    } else if (!this.hasUsedGravity && ego.upDirection && Number.isFinite(ego.upDirection.z)) {
      this.hasUsedGravity = true;
      // The camera looks along -Z, and the horizon falls in the picture as the camera tilts up.
      const horizonRad = Math.asin(clamp(-ego.upDirection.z, -1, 1));
      this.addGravityHorizon(horizonRad, isStopped(ego) ? MAX_STOPPED_TILT_RAD : MAX_MOVING_TILT_RAD);
    }
  }

  addTracks(tracks: Track[], lead: Track | null, ego: EgoState, elapsedS: number): void {
    const travelledM = isStopped(ego) ? 0 : (ego.speedMps ?? ASSUMED_SPEED_MPS) * elapsedS;
    this.groundPlane.update(tracks, travelledM);
    this.heading.update(tracks, lead, ego, elapsedS, travelledM);
  }

  private addGravityHorizon(horizonRad: number, maxTiltRad: number): void {
    if (Math.abs(horizonRad - this.groundPlane.horizonRad) > maxTiltRad) {
      this.forgetOrientation(horizonRad, GRAVITY_SIGMA_RAD);
    } else if (this.groundPlane.horizonSigmaRad > GRAVITY_SIGMA_RAD) {
      this.groundPlane.resetHorizon(horizonRad, GRAVITY_SIGMA_RAD);
    }
  }

  private forgetOrientation(horizonRad: number, horizonSigmaRad: number): void {
    this.groundPlane.resetHorizon(horizonRad, horizonSigmaRad);
    this.heading.reset(this.heading.headingRad, UNKNOWN_SIGMA_RAD);
    this.bonnetY = 1;
  }
}
