import type { Clock } from '../devices/Clock';
import type { Unsubscribe } from '../devices/Subscription';

interface Sensor<Sample> {
  subscribe(listener: (sample: Sample) => void): Unsubscribe;
}

/** Ten missed samples at the slowest rate that a phone delivers, 5 Hz. */
export const MOTION_TIMEOUT_MS = 2_000;
/** Fixes come once a second; a shorter timeout would restart the receiver while it is acquiring. */
export const LOCATION_TIMEOUT_MS = 15_000;

/** Holds a sensor subscription, and renews it whenever the sensor has been silent for `timeoutMs`. */
export class SensorWatchdog<Sample> {
  /** True from a timeout until the next sample. */
  isStalled = false;
  private deadlineMs = 0;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly sensor: Sensor<Sample>,
    private readonly clock: Clock,
    private readonly timeoutMs: number,
    private readonly onSample: (sample: Sample, arrivalMs: number) => void,
  ) {}

  start(): void {
    this.stop();
    this.extendDeadline();
    this.unsubscribe = this.sensor.subscribe((sample) => {
      // Read once: on the phone each reading is a native call, and samples come 200 times a second.
      const arrivalMs = this.clock.getTimestampMs();
      this.isStalled = false;
      this.extendDeadline(arrivalMs);
      this.onSample(sample, arrivalMs);
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  check(): void {
    if (this.clock.getTimestampMs() < this.deadlineMs) return;
    this.isStalled = true;
    this.start();
  }

  extendDeadline(fromMs = this.clock.getTimestampMs()): void {
    this.deadlineMs = fromMs + this.timeoutMs;
  }
}
