import { AppState } from 'react-native';
import type {
  CameraOrientation,
  CameraSessionConnection,
  FrameOutputOptions,
  RecorderSettings,
  VideoOutputOptions,
} from 'react-native-vision-camera';
import { FakeStream } from '../../../../dev/fakes/FakeStream';
import { SimulatedVideoRecorder } from '../../../../dev/recorder/SimulatedVideoRecorder';
import type { VideoRecording } from '../../../devices/VideoRecorder';
import type { Hardware } from '../Hardware';
import { addListener } from './addListener';
import { getStorePath } from './MockFileSystem';

/** CameraX's `rotationDegrees`, the clockwise turn that makes a back camera's buffer upright, by target orientation. */
const BUFFER_ROTATIONS_DEG = { up: 90, right: 0, down: 270, left: 180 } as const;
/** VisionCamera's name for each `rotationDegrees`. */
const FRAME_ORIENTATIONS = { 0: 'up', 90: 'left', 180: 'down', 270: 'right' } as const;

export class MockFrame {
  isDisposed = false;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly timestamp: number,
    readonly orientation: CameraOrientation,
    /** The clockwise turn that makes the pixels upright for the screen. */
    readonly uprightRotationDeg: number,
  ) {}

  dispose(): void {
    this.isDisposed = true;
  }
}

class MockFrameOutput {
  outputOrientation: CameraOrientation = 'up';
  onFrame: ((frame: MockFrame) => boolean) | undefined;

  constructor(readonly options: FrameOutputOptions) {}

  setOnFrameCallback(onFrame: MockFrameOutput['onFrame']): void {
    this.onFrame = onFrame;
  }
}

class MockVideoOutput {
  outputOrientation: CameraOrientation = 'up';
  readonly encoder: SimulatedVideoRecorder;
  undisposedRecorderCount = 0;
  readonly setOutputSettings = jest.fn(async () => undefined);

  constructor(
    readonly options: VideoOutputOptions,
    { clock, files, video }: Hardware,
  ) {
    this.encoder = new SimulatedVideoRecorder({ clock, files, source: video });
  }

  readonly createRecorder = jest.fn(async ({ filePath = '' }: RecorderSettings) => {
    let recording: VideoRecording | undefined;
    this.undisposedRecorderCount += 1;
    return {
      startRecording: async (onFinished: () => void, onError: (error: Error) => void) => {
        const onEnd = (error: Error | null): void => (error ? onError(error) : onFinished());
        recording = await this.encoder.startRecording(getStorePath(filePath), onEnd);
      },
      stopRecording: async () => recording?.stop(),
      dispose: () => (this.undisposedRecorderCount -= 1),
    };
  });
}

/** react-native-vision-camera. It delivers a frame at each step of the simulated drive while a session runs. */
export class MockVisionCamera {
  isRunning = false;
  hasFrames = true;
  /** Null while no session holds the outputs. */
  connection: CameraSessionConnection | null = null;
  frameOutput!: MockFrameOutput;
  videoOutput!: MockVideoOutput;
  lastFrame: MockFrame | null = null;
  screenOrientation: CameraOrientation = 'up';
  readonly orientationChanges = new FakeStream<CameraOrientation>();
  readonly interruptions = new FakeStream<string>();
  readonly errors = new FakeStream<Error>();
  readonly controller = {
    device: { id: '0', supportsFocusMetering: true },
    focusTo: jest.fn(async () => undefined),
  };

  readonly CommonResolutions = {
    HD_16_9: { width: 720, height: 1280 },
    FHD_16_9: { width: 1080, height: 1920 },
  };
  readonly CommonDynamicRanges = { ANY_SDR: { bitDepth: 'sdr-8-bit' } };
  readonly NativePreviewView = 'NativePreviewView';
  readonly VisionCamera = {
    cameraPermissionStatus: 'authorized',
    createPreviewOutput: () => ({}),
    createFrameOutput: jest.fn(
      (options: FrameOutputOptions) => (this.frameOutput = new MockFrameOutput(options)),
    ),
    createVideoOutput: (options: VideoOutputOptions) =>
      (this.videoOutput = new MockVideoOutput(options, this.hardware)),
    createNormalizedMeteringPoint: (x: number, y: number) => ({ x, y }),
    createOrientationManager: () => this.createOrientationManager(),
    createCameraSession: async () => this.createSession(),
  };

  constructor(private readonly hardware: Hardware) {
    hardware.drive.steps.subscribe(() => this.emitFrame());
  }

  private createOrientationManager(): object {
    let unsubscribe: (() => void) | undefined;
    return {
      startOrientationUpdates: (onChanged: (orientation: CameraOrientation) => void) => {
        if (AppState.currentState !== 'inactive') queueMicrotask(() => onChanged(this.screenOrientation));
        unsubscribe = this.orientationChanges.subscribe(onChanged);
      },
      stopOrientationUpdates: () => unsubscribe?.(),
    };
  }

  private createSession(): object {
    return {
      configure: async ([connection]: CameraSessionConnection[]) => {
        if (connection && this.connection) throw new Error('The frame output belongs to another session');
        this.connection = connection ?? null;
        return connection ? [this.controller] : [];
      },
      start: async () => (this.isRunning = true),
      stop: async () => (this.isRunning = false),
      dispose: () => undefined,
      addOnErrorListener: (listener: (error: Error) => void) => addListener(this.errors, listener),
      addOnInterruptionStartedListener: (listener: (reason: string) => void) =>
        addListener(this.interruptions, listener),
    };
  }

  private emitFrame(): void {
    if (!this.isRunning || !this.hasFrames || !this.frameOutput.onFrame) return;
    const { clock, platform, sleepTimeMs } = this.hardware;
    const uptimeMs = clock.getTimestampMs() - sleepTimeMs;
    const timestamp = platform === 'ios' ? uptimeMs / 1e3 : uptimeMs * 1e6;
    this.lastFrame = this.createFrame(timestamp);
    this.frameOutput.onFrame(this.lastFrame);
  }

  private createFrame(timestamp: number): MockFrame {
    const { options, outputOrientation } = this.frameOutput;
    const targetDeg = BUFFER_ROTATIONS_DEG[outputOrientation];
    const uprightDeg = BUFFER_ROTATIONS_DEG[this.screenOrientation];
    if (!options.enablePhysicalBufferRotation) {
      return new MockFrame(1280, 720, timestamp, FRAME_ORIENTATIONS[targetDeg], uprightDeg);
    }
    const [width, height] = targetDeg % 180 === 0 ? [1280, 720] : [720, 1280];
    return new MockFrame(width, height, timestamp, 'up', (uprightDeg - targetDeg + 360) % 360);
  }
}
