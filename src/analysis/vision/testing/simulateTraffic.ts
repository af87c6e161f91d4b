import type { SceneVehicle } from '../../../../dev/simulation/scene/SceneVehicle';
import { type SceneOptions, SimulatedScene } from '../../../../dev/simulation/scene/SimulatedScene';
import {
  SimulatedVehicle,
  type VehicleControls,
  type VehicleOptions,
} from '../../../../dev/simulation/vehicle/SimulatedVehicle';
import type { CameraGeometry } from '../../../devices/Camera';
import type { DetectionFrame, DetectionRequest } from '../../../devices/Detection';
import { type Calibration, DEFAULT_SETTINGS, type FollowSensitivity } from '../../../storage/settingsSchema';
import { EgoEstimator } from '../../motion/EgoEstimator';
import { KMH_PER_MPS } from '../../units';
import { isFrameDue } from '../detector/isFrameDue';
import { RoadAnalyser } from '../RoadAnalyser';
import type { RoadObservation } from '../RoadObservation';

const FRAME_PERIOD_MS = 100;
const MOTION_RATE_HZ = 50;

export const PORTRAIT: CameraGeometry = {
  widthPx: 1080,
  heightPx: 1920,
  focalLengthPx: 1450,
  principalPointXPx: 540,
  principalPointYPx: 960,
};
export const LANDSCAPE: CameraGeometry = {
  widthPx: 1920,
  heightPx: 1080,
  focalLengthPx: 1450,
  principalPointXPx: 960,
  principalPointYPx: 540,
};
/** Matches the scene's default camera. */
export const LEARNT_CALIBRATION: Calibration = {
  horizonY: 0.5,
  headingX: 0.5,
  bonnetY: 1,
  cameraHeightM: 1.3,
};

/** The truth about our own car at one frame. */
export interface Moment {
  timeS: number;
  travelledM: number;
  speedMps: number;
}

export interface Traffic {
  durationS: number;
  speedKmh: number;
  placeVehicles(moment: Moment): SceneVehicle[];
  drive?(moment: Moment): VehicleControls;
  /** Alters the detector's output. */
  editFrame?(frame: DetectionFrame): void;
  seed?: number;
  geometry?: CameraGeometry;
  calibration?: Calibration | null;
  sensitivity?: FollowSensitivity;
  scene?: Partial<SceneOptions>;
  vehicle?: Partial<VehicleOptions>;
  hasGps?: boolean;
  hasMotion?: boolean;
  isWarm?: boolean;
}

interface TrafficResult {
  observations: RoadObservation[];
  requests: DetectionRequest[];
  /** The time at which each alert starts. */
  followingTimesS: number[];
  collisionTimesS: number[];
  departureTimesS: number[];
  alertTimesS: number[];
  calibration: Calibration;
}

function getOnsetTimesS(observations: RoadObservation[], flag: keyof RoadObservation): number[] {
  return observations
    .filter((observation, index) => observation[flag] && !observations[index - 1]?.[flag])
    .map(({ timestampMs }) => timestampMs / 1000);
}

/** Drives a simulated car with noisy sensors and a 10 Hz camera, honouring the analyser's crop and rate. */
export function simulateTraffic(traffic: Traffic): TrafficResult {
  const { seed = 1, geometry = PORTRAIT, calibration = LEARNT_CALIBRATION, sensitivity = 'mid' } = traffic;
  const { hasGps = true, hasMotion = true, isWarm = false } = traffic;
  const ignoreEvent = (): void => undefined;
  const ego = new EgoEstimator(DEFAULT_SETTINGS, {
    onRouteFix: ignoreEvent,
    onManoeuvre: ignoreEvent,
    onShock: ignoreEvent,
  });
  const vehicle = new SimulatedVehicle(
    { seed, speedMps: traffic.speedKmh / KMH_PER_MPS, motionRateHz: MOTION_RATE_HZ, ...traffic.vehicle },
    {
      onMotionSample: (sample) => hasMotion && ego.addMotionSample(sample),
      onFix: (fix) => hasGps && ego.addFix(fix, fix.timestampMs),
    },
  );
  const scene = new SimulatedScene({ geometry, seed, ...traffic.scene });
  const analyser = new RoadAnalyser({ geometry, calibration, sensitivity });

  const observations: RoadObservation[] = [];
  const requests: DetectionRequest[] = [];
  let request = analyser.getDetectionRequest(ego.getState(0), isWarm);
  for (let timestampMs = 0; timestampMs < traffic.durationS * 1000; timestampMs += FRAME_PERIOD_MS) {
    const moment = { timeS: timestampMs / 1000, travelledM: vehicle.distanceM, speedMps: vehicle.speedMps };
    if (isFrameDue(timestampMs, observations.at(-1)?.timestampMs ?? -Infinity, request.intervalMs)) {
      const frame = scene.render(timestampMs, traffic.placeVehicles(moment), request.crop);
      traffic.editFrame?.(frame);
      const egoState = ego.getState(timestampMs);
      requests.push(request);
      observations.push(analyser.addFrame(frame, egoState));
      request = analyser.getDetectionRequest(egoState, isWarm);
    }
    vehicle.advance(FRAME_PERIOD_MS, traffic.drive?.(moment));
  }

  const followingTimesS = getOnsetTimesS(observations, 'isFollowingTooClose');
  const collisionTimesS = getOnsetTimesS(observations, 'isCollisionImminent');
  const departureTimesS = getOnsetTimesS(observations, 'hasLeadDeparted');
  return {
    observations,
    requests,
    followingTimesS,
    collisionTimesS,
    departureTimesS,
    alertTimesS: [...followingTimesS, ...collisionTimesS, ...departureTimesS],
    calibration: analyser.getCalibration(),
  };
}
