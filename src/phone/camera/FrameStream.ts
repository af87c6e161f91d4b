import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraOrientation,
  type Frame,
  type Size,
} from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';
import { isSideways } from './isSideways';

/** CameraX delivers GPU buffers from Android 10. */
const MIN_GPU_BUFFER_API_LEVEL = 29;

/**
 * Resizer 5.2.1 turns a sideways frame the wrong way, which leaves it upside down. Frames are sideways when the
 * screen is in portrait, so there the output is given the opposite orientation.
 */
const GPU_BUFFER_ORIENTATIONS: Record<CameraOrientation, CameraOrientation> = {
  up: 'down',
  down: 'up',
  left: 'left',
  right: 'right',
};

/**
 * Camera frames on their own thread and JavaScript runtime. One stream serves every session, because
 * VisionCamera never ends a frame output's thread.
 */
export class FrameStream {
  /**
   * CameraX allocates YUV buffers for the CPU only, which the resizer's Vulkan driver may refuse, and rotates
   * every one on the frame thread. GPU buffers stay in the sensor's orientation, and the resizer rotates them.
   */
  private readonly hasGpuBuffers = Platform.OS === 'android' && Platform.Version >= MIN_GPU_BUFFER_API_LEVEL;
  readonly output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: this.hasGpuBuffers ? 'native' : 'yuv',
    enablePhysicalBufferRotation: !this.hasGpuBuffers,
    dropFramesWhileBusy: true,
    enablePreviewSizedOutputBuffers: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
  });
  private readonly runtime = createWorkletRuntimeForThread(this.output.thread);

  /** Makes the resizer's output upright for a screen in `orientation`. */
  setScreenOrientation(orientation: CameraOrientation): void {
    this.output.outputOrientation = this.hasGpuBuffers ? GPU_BUFFER_ORIENTATIONS[orientation] : orientation;
  }

  /** `onFrame` must be a worklet. The frame is disposed when it returns. */
  setCallback(onFrame: (frame: Frame) => void): void {
    const { output } = this;
    scheduleOnRuntime(this.runtime, () => {
      'worklet';
      output.setOnFrameCallback((frame) => {
        try {
          onFrame(frame);
        } finally {
          frame.dispose();
        }
        return true;
      });
    });
  }

  /** Resolves with the upright size of the next frame, which also proves that the camera is running. */
  readFrameSize(): Promise<Size> {
    return new Promise((resolve) => {
      const reportSize = (width: number, height: number, orientation: CameraOrientation): void =>
        resolve(isSideways(orientation) ? { width: height, height: width } : { width, height });
      this.setCallback((frame) => {
        'worklet';
        scheduleOnRN(reportSize, frame.width, frame.height, frame.orientation);
      });
    });
  }

  /** Disposes `resizers` on the frame thread, where no resize can be in progress. */
  clearCallback(resizers: Resizer[] = []): void {
    const { output } = this;
    scheduleOnRuntime(this.runtime, () => {
      'worklet';
      output.setOnFrameCallback(undefined);
      for (const resizer of resizers) resizer.dispose();
    });
  }
}
