import { CommonResolutions, VisionCamera, type Frame, type Size } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

/**
 * Upright camera frames on their own thread and JavaScript runtime. One stream serves every session, because
 * VisionCamera never ends a frame output's thread.
 */
export class FrameStream {
  readonly output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: 'yuv',
    // The resizer turns sideways frames the wrong way, so they must arrive upright.
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    enablePreviewSizedOutputBuffers: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
  });
  private readonly runtime = createWorkletRuntimeForThread(this.output.thread);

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

  /** Resolves with the size of the next frame, which also proves that the camera is running. */
  readFrameSize(): Promise<Size> {
    return new Promise((resolve) => {
      const reportSize = (width: number, height: number): void => resolve({ width, height });
      this.setCallback((frame) => {
        'worklet';
        scheduleOnRN(reportSize, frame.width, frame.height);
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
