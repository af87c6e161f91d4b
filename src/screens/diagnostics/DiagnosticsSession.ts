import { createStore } from 'zustand/vanilla';
import { MODEL_INPUT_HEIGHT_PX, MODEL_INPUT_WIDTH_PX } from '../../analysis/vision/detector/modelShape';
import { getScaledSizes, type ScaledSize } from '../../analysis/vision/getScaledSizes';
import type { CameraGeometry, CameraSession } from '../../devices/Camera';
import type { CropWindow } from '../../devices/Detection';
import type { Devices } from '../../devices/Devices';
import type { DetectorReport } from '../../devices/Diagnostics';
import type { LocationFix } from '../../devices/LocationProvider';
import type { MotionSample } from '../../devices/MotionSensor';
import type { Unsubscribe } from '../../devices/Subscription';
import { CameraSupervisor } from '../../drive/CameraSupervisor';
import type { Storage } from '../../storage/openStorage';
import { RateMeter } from './RateMeter';
import { recordTestClip, TEST_CLIP_DIRECTORY, type TestClip } from './recordTestClip';

/** Slow enough to read the figures. */
const UPDATE_INTERVAL_MS = 1_000;

export type TestClipState =
  | { status: 'idle' | 'recording' }
  | { status: 'recorded'; clip: TestClip }
  | { status: 'failed'; cause: string };

export interface DiagnosticsState {
  cameraProblem: 'notPermitted' | 'unavailable' | null;
  camera: CameraSession | null;
  detector: DetectorReport | null;
  vehicleCount: number | null;
  motion: { rateHz: number; sample: MotionSample } | null;
  location: { rateHz: number; fix: LocationFix } | null;
  testClip: TestClipState;
  errors: string[];
}

/** The centre of the frame, at the middle one of the zoom levels that a drive uses. */
function getCentralCrop(geometry: CameraGeometry): CropWindow {
  const sizes = getScaledSizes(geometry);
  const size = sizes[Math.floor(sizes.length / 2)] as ScaledSize;
  return {
    ...size,
    leftPx: Math.max(0, Math.round((size.scaledWidthPx - MODEL_INPUT_WIDTH_PX) / 2)),
    topPx: Math.max(0, Math.round((size.scaledHeightPx - MODEL_INPUT_HEIGHT_PX) / 2)),
  };
}

/** Runs the camera and the sensors for the diagnostics screen, and publishes their readings once a second. */
export class DiagnosticsSession {
  readonly store = createStore<DiagnosticsState>(() => ({
    cameraProblem: null,
    camera: null,
    detector: null,
    vehicleCount: null,
    motion: null,
    location: null,
    testClip: { status: 'idle' },
    errors: [],
  }));
  private readonly supervisor: CameraSupervisor;
  private isRunning = false;

  constructor(
    private readonly devices: Devices,
    private readonly storage: Storage,
  ) {
    this.supervisor = new CameraSupervisor(devices.camera, devices.clock, {
      onOpened: (camera) => {
        camera.setDetectionRequest({ crop: getCentralCrop(camera.geometry), intervalMs: UPDATE_INTERVAL_MS });
        this.store.setState({ camera, cameraProblem: null });
      },
      onFrame: (frame) => this.store.setState({ vehicleCount: frame.detections.length }),
      onClosing: async () => this.store.setState({ camera: null, detector: null, vehicleCount: null }),
    });
  }

  start(): Unsubscribe {
    const { clock, motion, location, diagnostics } = this.devices;
    const motionRate = new RateMeter();
    const fixRate = new RateMeter();
    let sample: MotionSample | null = null;
    let fix: LocationFix | null = null;
    const subscriptions = [
      diagnostics.subscribeToDetector((detector) => this.store.setState({ detector })),
      motion.subscribe((newSample) => {
        sample = newSample;
        motionRate.add(newSample.timestampMs);
      }),
      location.subscribe((newFix) => {
        fix = newFix;
        fixRate.add(newFix.timestampMs);
      }),
    ];

    let cancelTimer: Unsubscribe;
    const update = (): void => {
      cancelTimer = clock.setTimer(UPDATE_INTERVAL_MS, update);
      void this.updateCamera();
      const motionRateHz = motionRate.measureRateHz(clock.getTimestampMs());
      const fixRateHz = fixRate.measureRateHz(clock.getTimestampMs());
      this.store.setState({
        motion: sample && motionRateHz ? { rateHz: motionRateHz, sample } : null,
        location: fix && fixRateHz ? { rateHz: fixRateHz, fix } : null,
        errors: diagnostics.getRecentErrors(),
      });
    };
    this.isRunning = true;
    update();

    return () => {
      this.isRunning = false;
      cancelTimer();
      for (const unsubscribe of subscriptions) unsubscribe();
      this.supervisor.update(false);
      if (this.store.getState().testClip.status !== 'recording') this.discardTestClip();
    };
  }

  async recordTestClip(): Promise<void> {
    const { camera, testClip } = this.store.getState();
    if (!camera || testClip.status === 'recording') return;
    this.store.setState({ testClip: { status: 'recording' } });
    try {
      const clip = await recordTestClip({ ...this.devices, storage: this.storage }, camera.recorder);
      this.store.setState({ testClip: { status: 'recorded', clip } });
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      this.store.setState({ testClip: { status: 'failed', cause } });
    }
    if (!this.isRunning) this.discardTestClip();
  }

  discardTestClip(): void {
    this.store.setState({ testClip: { status: 'idle' } });
    this.storage.problems.attempt(TEST_CLIP_DIRECTORY, () => this.devices.files.delete(TEST_CLIP_DIRECTORY));
  }

  private async updateCamera(): Promise<void> {
    const isPermitted = (await this.devices.permissions.check('camera')) === 'granted';
    this.supervisor.update(isPermitted && this.isRunning);
    const failure = this.supervisor.isUnavailable ? 'unavailable' : null;
    this.store.setState({ cameraProblem: isPermitted ? failure : 'notPermitted' });
  }
}
