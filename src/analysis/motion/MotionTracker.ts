import type { MotionSample, Vector3 } from '../../devices/MotionSensor';
import type { LocationTracker } from '../location/LocationTracker';
import type { Manoeuvre, Shock } from './EgoEvents';
import { HarshManoeuvreDetector } from './HarshManoeuvreDetector';
import { InertialNavigator } from './InertialNavigator';
import { MotionSampler, type MotionStep } from './MotionSampler';
import { MountMonitor } from './MountMonitor';
import { MountSettleDetector } from './MountSettleDetector';
import { ShockDetector } from './ShockDetector';
import { normalizeVector } from './vectors';

/**
 * While the phone is loose, up is the mean reading over this long: a crash is over before it has moved much.
 */
const LOOSE_UP_WINDOW_MS = 1000;
/** A drop is recognised this long after the phone was let go, at the latest. */
const DROP_RECOGNITION_MS = 1000;

export interface MotionListener {
  onManoeuvre(manoeuvre: Manoeuvre): void;
  onShock(shock: Shock): void;
}

/** The estimators that hold while the phone stays fixed in one position. */
interface MountedState {
  navigator: InertialNavigator;
  monitor: MountMonitor;
  harshDetector: HarshManoeuvreDetector;
}

/** Everything that is estimated from one unbroken run of motion samples. */
export class MotionTracker {
  /** The unit vector against gravity, in phone axes. */
  up: Vector3;
  lastSampleMs: number;
  readonly shockDetector: ShockDetector;

  private readonly sampler: MotionSampler;
  private mounted: MountedState | null = null;
  private settleDetector: MountSettleDetector | null = null;

  /** `firstSample` must also be passed to `addSample`. */
  constructor(
    firstSample: MotionSample,
    impactThresholdG: number,
    private readonly location: LocationTracker,
    private readonly listener: MotionListener,
  ) {
    this.up = normalizeVector(firstSample.accelMps2);
    this.lastSampleMs = firstSample.timestampMs;
    this.sampler = new MotionSampler(firstSample.timestampMs);
    this.shockDetector = new ShockDetector(impactThresholdG, (shock) => listener.onShock(shock));
  }

  get isDisturbed(): boolean {
    return this.settleDetector !== null;
  }

  /** Null before the first step, and while the mount is disturbed. */
  get navigator(): InertialNavigator | null {
    return this.mounted?.navigator ?? null;
  }

  addSample(sample: MotionSample): void {
    const intervalMs = sample.timestampMs - this.lastSampleMs;
    this.lastSampleMs = sample.timestampMs;
    const step = this.sampler.addSample(sample);
    this.shockDetector.addSample(sample, intervalMs, this.sampler.accelHistory, this);
    if (step) this.addStep(step);
  }

  finish(): void {
    this.shockDetector.finish();
    this.unmount(Infinity);
  }

  private addStep(step: MotionStep): void {
    const { timestampMs } = step;
    if (this.shockDetector.freeFall.isPhoneDropped(timestampMs)) {
      this.disturbMount(timestampMs - DROP_RECOGNITION_MS);
      return;
    }
    if (!this.mounted) {
      this.up = normalizeVector(this.sampler.accelHistory.getRecentMean(LOOSE_UP_WINDOW_MS));
      if (this.settleDetector && !this.settleDetector.addDirection(timestampMs, this.up)) return;
      this.settleDetector = null;

      this.mounted = this.createMountedState();
    }

    const { navigator, monitor, harshDetector } = this.mounted;
    const reading = this.location.getReading(timestampMs);
    navigator.addStep(step, reading);
    this.up = navigator.attitude.up;
    const movementStartMs = monitor.detectMovement(step, this.up);
    if (movementStartMs !== null) {
      this.disturbMount(movementStartMs);
      return;
    }
    const fix = this.location.getPosition(timestampMs);
    harshDetector.addStep(step, {
      speedMps: reading && navigator.speedMps,
      position: fix && { lat: fix.lat, lon: fix.lon },
    });
    this.location.odometer.addInertialStep(
      step.durationS,
      navigator.roughSpeedMps,
      navigator.yawRateRadps ?? 0,
    );
  }

  private createMountedState(): MountedState {
    const navigator = new InertialNavigator(this.up, this.sampler.accelHistory);
    return {
      navigator,
      monitor: new MountMonitor(this.sampler),
      harshDetector: new HarshManoeuvreDetector(navigator.attitude, this.sampler.accelHistory, (manoeuvre) =>
        this.listener.onManoeuvre(manoeuvre),
      ),
    };
  }

  private disturbMount(startMs: number): void {
    this.settleDetector = new MountSettleDetector();
    this.unmount(startMs);
  }

  private unmount(endMs: number): void {
    const { mounted } = this;
    this.mounted = null;
    mounted?.harshDetector.finish(endMs);
  }
}
