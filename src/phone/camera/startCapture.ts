import { AppState } from 'react-native';
import {
  CommonDynamicRanges,
  CommonResolutions,
  VisionCamera,
  type CameraController,
  type CameraOrientation,
  type CameraPreviewOutput,
  type CameraVideoOutput,
} from 'react-native-vision-camera';
import { waitWithTimeout } from '../timers';
import type { CleanupStack } from './CleanupStack';
import type { FrameStream } from './FrameStream';
import { isSideways } from './isSideways';

/** At 30 or 25 fps, LED traffic lights on 60 or 50 Hz mains can record as dark. */
const TARGET_FPS = 28;
/** Keeps number plates legible at 1080p. */
const VIDEO_BITS_PER_SECOND = 8_000_000;
const ORIENTATION_TIMEOUT_MS = 2_000;

interface CaptureOptions {
  frames: FrameStream;
  cleanups: CleanupStack;
  /** Called before the camera starts, since attaching a view later restarts Android's streams. */
  onPreviewCreated(previewOutput: CameraPreviewOutput): void;
  onInterrupted(error: Error): void;
}

/** iOS is inactive until a permission prompt has faded out, and VisionCamera reads no orientation meanwhile. */
function waitWhileInactive(): Promise<void> {
  if (AppState.currentState !== 'inactive') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

/** Keeps video and frames upright for the screen. A quarter turn changes the frame size, which ends the session. */
function followScreenOrientation(videoOutput: CameraVideoOutput, options: CaptureOptions): Promise<void> {
  const manager = VisionCamera.createOrientationManager('interface');
  options.cleanups.push(() => manager.stopOrientationUpdates());
  let initial: CameraOrientation | null = null;
  return new Promise((resolve) => {
    // Reports the current orientation first. On iOS, `currentOrientation` is unset until then.
    manager.startOrientationUpdates((orientation) => {
      initial ??= orientation;
      if (isSideways(orientation) !== isSideways(initial)) {
        options.onInterrupted(new Error(`The screen turned from ${initial} to ${orientation}`));
        return;
      }
      videoOutput.outputOrientation = orientation;
      options.frames.setScreenOrientation(orientation);
      resolve();
    });
  });
}

/** Connects the back camera to a preview, a silent video output and `frames`, and starts it. */
export async function startCapture(
  options: CaptureOptions,
): Promise<{ controller: CameraController; videoOutput: CameraVideoOutput }> {
  const { frames, cleanups, onPreviewCreated, onInterrupted } = options;
  if (VisionCamera.cameraPermissionStatus !== 'authorized') throw new Error('The camera is not permitted');
  await waitWithTimeout(waitWhileInactive(), ORIENTATION_TIMEOUT_MS, 'the app to become active');

  const previewOutput = VisionCamera.createPreviewOutput();
  onPreviewCreated(previewOutput);
  const videoOutput = VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: false,
    // The persistent recorder's file is unreadable after the process is killed.
    enablePersistentRecorder: false,
  });
  const oriented = followScreenOrientation(videoOutput, options);
  await waitWithTimeout(oriented, ORIENTATION_TIMEOUT_MS, 'the screen orientation');

  const session = await VisionCamera.createCameraSession(false);
  cleanups.push(() => session.dispose());
  // iOS lets an output belong to one session only, and the next session reuses the frame output.
  cleanups.push(() => session.configure([]));
  cleanups.push(() => session.stop());
  for (const subscription of [
    session.addOnErrorListener(onInterrupted),
    session.addOnInterruptionStartedListener((reason) => onInterrupted(new Error(`Interrupted: ${reason}`))),
  ]) {
    cleanups.push(() => subscription.remove());
  }

  const [controller] = await session.configure([
    {
      input: 'back',
      outputs: [previewOutput, videoOutput, frames.output].map((output) => ({ output, mirrorMode: 'off' })),
      // In order of priority. Stabilisation crops and shifts the image, which falsifies distances.
      constraints: [
        { resolutionBias: videoOutput },
        { fps: TARGET_FPS },
        { videoStabilizationMode: 'off' },
        { previewStabilizationMode: 'off' },
        { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
      ],
    },
  ]);
  if (!controller) throw new Error('The camera session has no controller');
  // iOS defaults to HEVC, which many insurers' and police computers cannot play.
  await videoOutput.setOutputSettings({ codec: 'h264' });
  await session.start();
  return { controller, videoOutput };
}

/** Continuous autofocus would settle on rain or dirt on the windscreen. Exposure stays automatic. */
export async function lockFocusOnRoad(controller: CameraController): Promise<void> {
  if (!controller.device.supportsFocusMetering) return;
  const centre = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
  await controller.focusTo(centre, { modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null });
}
