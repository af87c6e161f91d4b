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

export class MockFrame {
  isDisposed = false;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly timestamp: number,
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
  readonly setOutputSettings = jest.fn(async () => undefined);

  constructor(
    readonly options: VideoOutputOptions,
    { clock, files, video }: Hardware,
  ) {
    this.encoder = new SimulatedVideoRecorder({ clock, files, source: video });
  }

  readonly createRecorder = jest.fn(async ({ filePath = '' }: RecorderSettings) => {
    let recording: VideoRecording | undefined;
    return {
      startRecording: async (onFinished: () => void, onError: (error: Error) => void) => {
        const onEnd = (error: Error | null): void => (error ? onError(error) : onFinished());
        recording = await this.encoder.startRecording(getStorePath(filePath), onEnd);
      },
      stopRecording: async () => recording?.stop(),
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
        queueMicrotask(() => onChanged(this.screenOrientation));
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
    const isPortrait = ['up', 'down'].includes(this.frameOutput.outputOrientation);
    this.lastFrame = isPortrait ? new MockFrame(720, 1280, timestamp) : new MockFrame(1280, 720, timestamp);
    this.frameOutput.onFrame(this.lastFrame);
  }
}
