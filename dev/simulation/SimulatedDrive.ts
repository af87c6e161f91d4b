import { KMH_PER_MPS, RADIANS_PER_DEGREE } from '../../src/analysis/units';
import { isFrameDue } from '../../src/analysis/vision/detector/isFrameDue';
import type { CameraGeometry } from '../../src/devices/Camera';
import type { Unsubscribe } from '../../src/devices/Subscription';
import type { FakeDevices } from '../fakes/createFakeDevices';
import { FakeStream } from '../fakes/FakeStream';
import { SimulatedScene } from './scene/SimulatedScene';
import { VEHICLE_SIZES } from './scene/SceneVehicle';
import { SimulatedVehicle, type VehicleOptions } from './vehicle/SimulatedVehicle';

/** The camera's frame period. Motion samples arrive in batches of this length, as a busy phone delivers them. */
const STEP_MS = 50;
export const CAMERA_HEIGHT_M = 1.3;

/** A stretch of driving. Each value is reached at a constant rate by its end; an absent one stays as it is. */
export interface Phase {
  durationS: number;
  speedKmh?: number;
  /** With no lead yet, the lead appears at this distance. Null removes it. */
  leadDistanceM?: number | null;
  /** Left is positive. */
  turnDeg?: number;
}

/** Drives a simulated car through the fake devices on their clock. After the last phase it keeps going. */
export class SimulatedDrive {
  readonly vehicle: SimulatedVehicle;
  /** Emits after each step. */
  readonly steps = new FakeStream<void>();
  leadDistanceM: number | null = null;
  /** Clear one of these to make that sensor stop without an error. */
  hasFixes = true;
  hasMotion = true;
  hasFrames = true;

  private phases: Phase[] = [];
  private phaseElapsedMs = 0;
  private scene: { geometry: CameraGeometry; renderer: SimulatedScene } | null = null;
  private lastFrameTimestampMs = -Infinity;
  private cancelTimer: Unsubscribe;

  constructor(
    private readonly devices: Pick<FakeDevices, 'clock' | 'camera' | 'motion' | 'location'>,
    vehicleOptions: Partial<VehicleOptions> = {},
  ) {
    this.vehicle = new SimulatedVehicle(
      { startTimestampMs: devices.clock.getTimestampMs(), ...vehicleOptions },
      {
        onMotionSample: (sample) => this.hasMotion && devices.motion.emit(sample),
        onFix: (fix) => this.hasFixes && devices.location.emit(fix),
      },
    );
    this.cancelTimer = devices.clock.setTimer(STEP_MS, () => this.runStep());
  }

  /** Replaces whatever is playing. The phases play as the clock advances. */
  play(phases: Phase[]): void {
    this.phases = [...phases];
    this.phaseElapsedMs = 0;
  }

  /** Plays `phases` and advances the clock to their end. */
  async run(phases: Phase[]): Promise<void> {
    this.play(phases);
    await this.devices.clock.advanceBy(phases.reduce((sumMs, phase) => sumMs + phase.durationS * 1000, 0));
  }

  injectImpact(magnitudeG = 3, durationMs = 100): void {
    this.vehicle.injectPulse(magnitudeG, durationMs);
  }

  stop(): void {
    this.cancelTimer();
  }

  private runStep(): void {
    this.cancelTimer = this.devices.clock.setTimer(STEP_MS, () => this.runStep());
    const phase = this.phases[0];
    if (phase) this.advancePhase(phase);
    else this.vehicle.advance(STEP_MS);
    if (this.hasFrames) this.emitFrame();
    this.steps.emit();
  }

  private advancePhase({ durationS, speedKmh, leadDistanceM, turnDeg = 0 }: Phase): void {
    const remainingMs = Math.max(STEP_MS, durationS * 1000 - this.phaseElapsedMs);
    const speedChangeMps = speedKmh === undefined ? 0 : speedKmh / KMH_PER_MPS - this.vehicle.speedMps;
    this.vehicle.advance(STEP_MS, {
      accelMps2: (speedChangeMps * 1000) / remainingMs,
      yawRateRadps: turnDeg && (turnDeg * RADIANS_PER_DEGREE) / durationS,
    });
    // Rounding must not leave a stopped car creeping.
    if (speedKmh === 0 && remainingMs === STEP_MS) this.vehicle.speedMps = 0;

    if (typeof leadDistanceM === 'number' && this.leadDistanceM !== null) {
      this.leadDistanceM += ((leadDistanceM - this.leadDistanceM) * STEP_MS) / remainingMs;
    } else if (leadDistanceM !== undefined) {
      this.leadDistanceM = leadDistanceM;
    }

    this.phaseElapsedMs += STEP_MS;
    if (remainingMs === STEP_MS) this.play(this.phases.slice(1));
  }

  private emitFrame(): void {
    const { camera, clock } = this.devices;
    const { detectionRequest, geometry } = camera;
    const timestampMs = clock.getTimestampMs();
    if (
      !detectionRequest ||
      !isFrameDue(timestampMs, this.lastFrameTimestampMs, detectionRequest.intervalMs)
    ) {
      return;
    }
    this.lastFrameTimestampMs = timestampMs;
    if (this.scene?.geometry !== geometry) {
      this.scene = {
        geometry,
        renderer: new SimulatedScene({ geometry, seed: 1, cameraHeightM: CAMERA_HEIGHT_M }),
      };
    }
    const distanceM = this.leadDistanceM;
    const vehicles = distanceM === null ? [] : [{ distanceM, leftM: 0, size: VEHICLE_SIZES.car }];
    camera.emitFrame(this.scene.renderer.render(timestampMs, vehicles, detectionRequest.crop));
  }
}
