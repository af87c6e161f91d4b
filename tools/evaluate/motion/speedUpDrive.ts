import { rotateToPhoneAxes, type Mount } from '../../../dev/simulation/vehicle/rotateToPhoneAxes';
import { getLevelAxes } from '../../../src/analysis/motion/Attitude';
import { VectorHistory } from '../../../src/analysis/motion/VectorHistory';
import {
  addScaled,
  getDotProduct,
  interpolateVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../../src/analysis/motion/vectors';
import type { MotionSample, Vector3 } from '../../../src/devices/MotionSensor';
import type { ReferenceSample } from '../../recording/readGroundTruth';
import type { SensorLog } from './runEstimator';

/** What the accelerometer reads beyond the reference acceleration, averaged over this long, is gravity. */
const GRAVITY_WINDOW_MS = 4000;

interface ReferenceDrive extends SensorLog {
  reference: ReferenceSample[];
}

/**
 * The same drive `factor` times faster in another mount. Speeds and rotation rates scale by `factor`, and
 * accelerations by its square, vibration included; gravity and slope stay as they are.
 */
export function speedUpDrive(drive: ReferenceDrive, factor: number, mount: Mount): ReferenceDrive {
  const samples = toVehicleAxes(drive);
  const gravityHistory = createGravityHistory(samples, createReferenceHistory(drive.reference));
  const scale = (value: number | null, by: number): number | null => (value === null ? null : value * by);
  return {
    samples: samples.map(({ timestampMs, accelMps2, gyroRadps }) => {
      const gravityMps2 = gravityHistory.getMean(
        timestampMs - GRAVITY_WINDOW_MS / 2,
        timestampMs + GRAVITY_WINDOW_MS / 2,
      );
      return {
        timestampMs: timestampMs / factor,
        accelMps2: rotateToPhoneAxes(interpolateVectors(gravityMps2, accelMps2, factor ** 2), mount),
        gyroRadps: gyroRadps && rotateToPhoneAxes(scaleVector(gyroRadps, factor), mount),
      };
    }),
    fixes: drive.fixes.map((fix) => ({
      ...fix,
      timestampMs: fix.timestampMs / factor,
      speedMps: scale(fix.speedMps, factor),
    })),
    reference: drive.reference.map((sample) => ({
      ...sample,
      timestampMs: sample.timestampMs / factor,
      speedMps: scale(sample.speedMps, factor),
      longitudinalAccelMps2: scale(sample.longitudinalAccelMps2, factor ** 2),
      lateralAccelMps2: scale(sample.lateralAccelMps2, factor ** 2),
    })),
  };
}

/**
 * Up is the mean reading, and forward the direction that follows the reference's longitudinal acceleration.
 */
function toVehicleAxes({ samples, reference }: ReferenceDrive): MotionSample[] {
  const referenceHistory = createReferenceHistory(reference);
  const up = normalizeVector(
    samples.reduce((sum, { accelMps2 }) => addScaled(sum, accelMps2, 1), ZERO_VECTOR),
  );
  const correlation = samples.reduce(
    (sum, { timestampMs, accelMps2 }) =>
      addScaled(sum, accelMps2, referenceHistory.getMean(timestampMs, timestampMs).x),
    ZERO_VECTOR,
  );
  const camera = getLevelAxes(up, 0);
  const yawRad = Math.atan2(
    getDotProduct(correlation, camera.left),
    getDotProduct(correlation, camera.forward),
  );
  const { forward, left } = getLevelAxes(up, yawRad);
  const rotate = (vector: Vector3): Vector3 => ({
    x: getDotProduct(vector, forward),
    y: getDotProduct(vector, left),
    z: getDotProduct(vector, up),
  });
  return samples.map(({ timestampMs, accelMps2, gyroRadps }) => ({
    timestampMs,
    accelMps2: rotate(accelMps2),
    gyroRadps: gyroRadps && rotate(gyroRadps),
  }));
}

function createReferenceHistory(reference: ReferenceSample[]): VectorHistory {
  const history = new VectorHistory(reference.length + 1);
  for (const { timestampMs, longitudinalAccelMps2, lateralAccelMps2 } of reference) {
    if (timestampMs > history.endMs)
      history.addSample(timestampMs, { x: longitudinalAccelMps2 ?? 0, y: lateralAccelMps2 ?? 0, z: 0 });
  }
  return history;
}

function createGravityHistory(samples: MotionSample[], referenceHistory: VectorHistory): VectorHistory {
  const history = new VectorHistory(samples.length + 1);
  for (const { timestampMs, accelMps2 } of samples) {
    if (timestampMs > history.endMs)
      history.addSample(
        timestampMs,
        subtractVectors(accelMps2, referenceHistory.getMean(timestampMs, timestampMs)),
      );
  }
  return history;
}
