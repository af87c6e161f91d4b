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
 * A horizon this far from gravity's, for this long and with no vehicle to vouch for it, belongs to another
 * mounting. Few roads are as steep, and no car accelerates as hard for as long.
 */
const MAX_TILT_RAD = 8 * RADIANS_PER_DEGREE;
const MAX_TILTED_S = 3;
/** Slopes and accelerations change over this much travel, so further readings of gravity average them out. */
const GRAVITY_SPACING_M = 50;
/** The heading is stored only once it is known to this. */
const STORED_HEADING_SIGMA_RAD = 1 * RADIANS_PER_DEGREE;

/** Starts from the stored calibration, or else from gravity, and refines it from the vehicles in view. */
export class MountCalibrator {
  bonnetY: number;
  private readonly groundPlane: GroundPlaneEstimator;
  private readonly heading = new HeadingEstimator();
  private hasUsedGravity = false;
  private tiltedS = 0;
  private travelSinceGravityM = 0;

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
    const gravityHorizonRad = getGravityHorizonRad(ego);
    if (ego.isMountDisturbed) {
      this.resetOrientation(this.groundPlane.horizonRad, UNKNOWN_SIGMA_RAD);
      this.hasUsedGravity = false;
    } else if (gravityHorizonRad !== null && !this.hasUsedGravity) {
      this.hasUsedGravity = true;
      if (this.groundPlane.horizonSigmaRad > GRAVITY_SIGMA_RAD) this.adoptHorizon(gravityHorizonRad);
    }
  }

  addTracks(tracks: Track[], lead: Track | null, ego: EgoState, elapsedS: number): void {
    const travelledM = isStopped(ego) ? 0 : (ego.speedMps ?? ASSUMED_SPEED_MPS) * elapsedS;
    this.groundPlane.update(tracks, travelledM);
    this.heading.update(tracks, lead, ego, elapsedS, travelledM);

    const gravityHorizonRad = getGravityHorizonRad(ego);
    if (gravityHorizonRad === null) return;
    this.averageGravity(gravityHorizonRad, travelledM);
    const isTilted = Math.abs(gravityHorizonRad - this.groundPlane.horizonRad) > MAX_TILT_RAD;
    this.tiltedS = isTilted && !tracks.some((track) => track.isReliable) ? this.tiltedS + elapsedS : 0;
    if (this.tiltedS > MAX_TILTED_S) this.adoptHorizon(gravityHorizonRad);
  }

  /** Gravity refines the horizon as far as a mount check would; beyond that, the sensor's own bias dominates. */
  private averageGravity(horizonRad: number, travelledM: number): void {
    this.travelSinceGravityM += travelledM;
    if (this.travelSinceGravityM < GRAVITY_SPACING_M) return;
    this.travelSinceGravityM = 0;
    if (this.groundPlane.horizonSigmaRad > MOUNT_CHECK_SIGMA_RAD)
      this.groundPlane.addHorizon(horizonRad, GRAVITY_SIGMA_RAD);
  }

  /** The uncertainty spans the old horizon too, so that the first vehicle decides between the two. */
  private adoptHorizon(horizonRad: number): void {
    const changeRad = Math.abs(horizonRad - this.groundPlane.horizonRad);
    this.resetOrientation(horizonRad, Math.max(GRAVITY_SIGMA_RAD, changeRad / 2));
  }

  private resetOrientation(horizonRad: number, horizonSigmaRad: number): void {
    this.groundPlane.resetHorizon(horizonRad, horizonSigmaRad);
    this.heading.reset(this.heading.headingRad, AIMED_SIGMA_RAD);
    this.bonnetY = 1;
  }
}

/** The camera looks along -Z, and the horizon falls in the picture as the camera tilts up. */
function getGravityHorizonRad({ upDirection }: EgoState): number | null {
  return upDirection && Math.asin(clamp(-upDirection.z, -1, 1));
}
