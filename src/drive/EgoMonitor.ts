import { SpeedLock } from '../analysis/location/SpeedLock';
import { EgoEstimator, type EgoListener } from '../analysis/motion/EgoEstimator';
import type { EgoState } from '../analysis/motion/EgoState';
import { KMH_PER_MPS } from '../analysis/units';
import type { DriveDevices } from '../devices/Devices';
import type { LocationFix } from '../devices/LocationProvider';
import type { MotionSample } from '../devices/MotionSensor';
import type { Settings } from '../storage/settingsSchema';
import { correctTimestamp } from './correctTimestamp';
import type { DriveState } from './DriveState';
import { LOCATION_TIMEOUT_MS, MOTION_TIMEOUT_MS, SensorWatchdog } from './SensorWatchdog';

/** Feeds motion and location to the ego estimator, and restarts either sensor when it goes silent. */
export class EgoMonitor {
  readonly estimator: EgoEstimator;
  private lastPosition: LocationFix | null = null;
  private readonly speedLock = new SpeedLock('drive');
  private readonly motion: SensorWatchdog<MotionSample>;
  private readonly location: SensorWatchdog<LocationFix>;

  constructor({ clock, motion, location }: DriveDevices, settings: Settings, listener: EgoListener) {
    const estimator = new EgoEstimator(settings, listener);
    this.estimator = estimator;
    this.motion = new SensorWatchdog(motion, clock, MOTION_TIMEOUT_MS, (sample, arrivalMs) =>
      estimator.addMotionSample(correctTimestamp(sample, arrivalMs)),
    );
    this.location = new SensorWatchdog(location, clock, LOCATION_TIMEOUT_MS, (fix, arrivalMs) =>
      estimator.addFix(fix, arrivalMs),
    );
  }

  get isMotionStalled(): boolean {
    return this.motion.isStalled;
  }

  start(): void {
    this.motion.start();
    this.location.start();
  }

  stop(): void {
    this.motion.stop();
    this.location.stop();
    this.estimator.finish();
  }

  checkSensors(): void {
    this.motion.check();
    this.location.check();
  }

  /** The system may suspend the sensors in the background, which is no fault. */
  extendSensorDeadlines(): void {
    this.motion.extendDeadline();
    this.location.extendDeadline();
  }

  getReadouts(
    ego: EgoState,
    timestampMs: number,
  ): Pick<DriveState, 'speedKmh' | 'position' | 'hasFix' | 'isLocked'> {
    this.lastPosition = this.estimator.getPosition(timestampMs) ?? this.lastPosition;
    return {
      speedKmh: ego.hasFix && ego.speedMps !== null ? Math.round(ego.speedMps * KMH_PER_MPS) : null,
      position: this.lastPosition,
      hasFix: ego.hasFix,
      isLocked: this.speedLock.update(ego, timestampMs),
    };
  }
}
