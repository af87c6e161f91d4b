import { Platform } from 'react-native';
import type { CameraListener } from '../../devices/Camera';
import type { Box, DetectionFrame } from '../../devices/Detection';
import { getScaledSizes } from '../../analysis/vision/getScaledSizes';
import { PLATFORMS, type PlatformName } from '../testing/Hardware';
import type { MockPhone } from '../testing/MockPhone';
import { startPhone } from '../testing/startPhone';

function createListener() {
  return {
    onFrame: jest.fn<undefined, [DetectionFrame]>(),
    onInterrupted: jest.fn(),
  } satisfies CameraListener;
}

function getCentre({ left, top, right, bottom }: Box) {
  return [(left + right) / 2, (top + bottom) / 2] as const;
}

async function openCamera(platform: PlatformName = 'android', arrange?: (phone: MockPhone) => void) {
  const started = startPhone(platform, arrange);
  const listener = createListener();
  const session = await started.waitFor(started.devices.camera.open(listener));
  const requestFrames = (intervalMs = 50) => {
    const size = getScaledSizes(session.geometry)[1]!;
    const crop = { ...size, leftPx: 20, topPx: Math.round(size.scaledHeightPx / 2) - 96 };
    session.setDetectionRequest({ crop, intervalMs });
  };
  const getFrames = () => listener.onFrame.mock.calls.map(([frame]) => frame);
  return { ...started, listener, session, requestFrames, getFrames };
}

describe('the detector worklet, run from its serialised code', () => {
  test('finds the vehicle at its position in the full frame', async () => {
    const { phone, requestFrames, getFrames, advanceBy } = await openCamera();
    phone.hardware.drive.leadDistanceM = 20;
    requestFrames();
    await advanceBy(100);

    const [x, y] = getCentre(phone.detector.projectLead()!);
    const centres = getFrames()[0]?.detections.map(({ box }) => getCentre(box));
    expect(centres).toEqual([[expect.closeTo(x, 3), expect.closeTo(y, 3)]]);
  });

  test.each(PLATFORMS)('stamps frames on the app’s clock on %s', async (platform) => {
    const { devices, requestFrames, getFrames, advanceBy } = await openCamera(platform);
    requestFrames();
    await advanceBy(50);
    expect(getFrames()[0]?.timestampMs).toBeCloseTo(devices.clock.getTimestampMs(), 1);
  });

  test('delivers nothing before the first request', async () => {
    const { getFrames, advanceBy } = await openCamera();
    await advanceBy(1_000);
    expect(getFrames()).toEqual([]);
  });

  test('analyses one frame in each requested interval', async () => {
    const { listener, requestFrames, advanceBy } = await openCamera();
    requestFrames(250);
    await advanceBy(500);
    listener.onFrame.mockClear();
    await advanceBy(2_000);
    expect(listener.onFrame).toHaveBeenCalledTimes(8);
  });

  test('disposes a frame that it skips', async () => {
    const { phone, advanceBy } = await openCamera();
    await advanceBy(50);
    expect(phone.camera.lastFrame?.isDisposed).toBe(true);
  });

  test('logs a failed frame and analyses the next', async () => {
    const { phone, devices, requestFrames, getFrames, advanceBy } = await openCamera();
    requestFrames(50);
    phone.detector.resizeError = new Error('Device lost');
    await advanceBy(50);
    phone.detector.resizeError = null;
    await advanceBy(50);
    expect(devices.diagnostics.getRecentErrors()).toEqual(['Detector: Error: Device lost']);
    expect(getFrames()).toHaveLength(1);
  });

  test('reports its input to diagnostics', async () => {
    const { devices, requestFrames, advanceBy } = await openCamera('ios');
    const onReport = jest.fn();
    devices.diagnostics.subscribeToDetector(onReport);
    requestFrames();
    await advanceBy(50);
    expect(onReport.mock.calls[0][0].delegateName).toBe('CPU');
    expect(onReport.mock.calls[0][0].modelInput).toHaveLength(320 * 192 * 3);
  });
});

describe('frames', () => {
  const SCREEN_ORIENTATIONS = ['up', 'down', 'left', 'right'] as const;

  describe.each(PLATFORMS)('on %s', (platform) => {
    test.each(SCREEN_ORIENTATIONS)('reach the model upright when the screen is %s', async (orientation) => {
      const { devices, session } = await openCamera(
        platform,
        ({ camera }) => (camera.screenOrientation = orientation),
      );
      expect(devices.diagnostics.getRecentErrors()).toEqual([]);
      expect(session.isDetectorAvailable).toBe(true);
    });
  });

  test.each([
    ['android', 29, { pixelFormat: 'native', enablePhysicalBufferRotation: false }],
    ['android', 28, { pixelFormat: 'yuv', enablePhysicalBufferRotation: true }],
    ['ios', '26.0', { pixelFormat: 'yuv', enablePhysicalBufferRotation: true }],
  ] as const)('on %s %s are requested as %j', async (platform, version, options) => {
    const { phone } = await openCamera(platform, () => Object.assign(Platform, { Version: version }));
    expect(phone.camera.frameOutput.options).toMatchObject(options);
  });
});

describe('the model', () => {
  test.each(PLATFORMS)('loads from a local file, on the CPU, on %s', async (platform) => {
    const { phone } = await openCamera(platform);
    expect(phone.detector.loadTensorflowModel.mock.calls).toEqual([
      [{ url: 'file:///cache/model.tflite' }, []],
    ]);
  });

  test.each<[string, (phone: MockPhone) => unknown]>([
    ['the GPU has no resizer', (phone) => phone.detector.isResizerAvailable.mockReturnValue(false)],
    [
      'the GPU refuses the camera’s buffers',
      (phone) => (phone.detector.resizeError = new Error('VkResult -13')),
    ],
    ['it cannot load', (phone) => phone.detector.loadTensorflowModel.mockRejectedValue(new Error('No file'))],
  ])('is unavailable, and the camera still runs, when %s', async (_, arrange) => {
    const { phone, session } = await openCamera('android', arrange);
    expect(session.isDetectorAvailable).toBe(false);
    expect(phone.camera.isRunning).toBe(true);
  });
});

describe('opening', () => {
  test('gives the upright frame size and the focal length of the field of view', async () => {
    const { session } = await openCamera();
    expect(session.geometry).toMatchObject({
      widthPx: 720,
      heightPx: 1280,
      focalLengthPx: expect.closeTo(985.5, 0),
    });
  });

  test.each([null, 44, 91])(
    'assumes 68° when the camera reports a field of view of %s',
    async (reportedDeg) => {
      const { session } = await openCamera('android', (phone) =>
        phone.system.deviceStatus.getFieldOfViewDeg.mockReturnValue(reportedDeg),
      );
      expect(session.geometry.focalLengthPx).toBeCloseTo(948.8, 0);
    },
  );

  test('turns frames and video to a landscape screen', async () => {
    const { phone, session } = await openCamera('ios', ({ camera }) => (camera.screenOrientation = 'left'));
    expect(session.geometry).toMatchObject({ widthPx: 1280, heightPx: 720 });
    expect(phone.camera.videoOutput.outputOrientation).toBe('left');
  });

  test('asks for 28 fps without stabilisation', async () => {
    const { phone } = await openCamera();
    expect(phone.camera.connection?.constraints).toEqual(
      expect.arrayContaining([
        { fps: 28 },
        { videoStabilizationMode: 'off' },
        { previewStabilizationMode: 'off' },
      ]),
    );
  });

  test('records without audio', async () => {
    const { phone } = await openCamera();
    expect(phone.camera.videoOutput.options.enableAudio).toBe(false);
  });

  test('locks focus but not exposure', async () => {
    const { phone } = await openCamera();
    const options = { modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null };
    expect(phone.camera.controller.focusTo).toHaveBeenCalledWith({ x: 0.5, y: 0.5 }, options);
  });

  test('succeeds on iOS while a permission prompt is still fading out', async () => {
    const { phone, devices, waitFor, advanceBy } = startPhone('ios');
    phone.system.setAppState('inactive');
    const opening = devices.camera.open(createListener());
    await advanceBy(400);
    phone.system.setAppState('active');
    await waitFor(opening);
    expect(phone.camera.isRunning).toBe(true);
  });

  test('rejects without the camera permission', async () => {
    const opening = openCamera(
      'android',
      ({ camera }) => (camera.VisionCamera.cameraPermissionStatus = 'denied'),
    );
    await expect(opening).rejects.toThrow('not permitted');
  });

  test('rejects and releases a camera that delivers no frame', async () => {
    const { phone, devices, waitFor } = startPhone('android', ({ camera }) => (camera.hasFrames = false));
    await expect(waitFor(devices.camera.open(createListener()))).rejects.toThrow('the first frame');
    expect(phone.camera.isRunning).toBe(false);
  });

  test('rejects when another app holds the camera', async () => {
    const { phone, devices, waitFor, advanceBy } = startPhone(
      'android',
      ({ camera }) => (camera.hasFrames = false),
    );
    const opening = devices.camera.open(createListener());
    await advanceBy(100);
    phone.camera.interruptions.emit('unknown');
    await expect(waitFor(opening)).rejects.toThrow('Interrupted');
  });

  test('waits for a session that is still closing', async () => {
    const { phone, devices, session, waitFor } = await openCamera();
    void session.close();
    await waitFor(devices.camera.open(createListener()));
    expect(phone.camera.isRunning).toBe(true);
  });

  test('rejects while another session stays open, and leaves that one running', async () => {
    const { phone, devices, waitFor } = await openCamera();
    await expect(waitFor(devices.camera.open(createListener()))).rejects.toThrow('previous session');
    expect(phone.camera.isRunning).toBe(true);
  });

  test('a second session reuses the frame thread and the model', async () => {
    const { phone, devices, session, waitFor } = await openCamera();
    await session.close();
    await waitFor(devices.camera.open(createListener()));
    expect(phone.camera.VisionCamera.createFrameOutput).toHaveBeenCalledTimes(1);
    expect(phone.detector.loadTensorflowModel).toHaveBeenCalledTimes(1);
  });
});

describe('an open session', () => {
  test('reports an interruption once', async () => {
    const { phone, listener, advanceBy } = await openCamera();
    phone.camera.interruptions.emit('video-device-in-use-by-another-client');
    phone.camera.errors.emit(new Error('Disconnected'));
    await advanceBy(0);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  test('follows a half turn of the screen', async () => {
    const { phone, listener, advanceBy } = await openCamera(
      'ios',
      ({ camera }) => (camera.screenOrientation = 'left'),
    );
    phone.camera.orientationChanges.emit('right');
    await advanceBy(0);
    expect(phone.camera.frameOutput.outputOrientation).toBe('right');
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  test('is interrupted by a quarter turn of the screen', async () => {
    const { phone, listener, advanceBy } = await openCamera();
    phone.camera.orientationChanges.emit('left');
    await advanceBy(0);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  test('releases the camera, its listeners and its resizers on closing', async () => {
    const { phone, session, waitFor } = await openCamera();
    await waitFor(session.close());
    expect(phone.camera).toMatchObject({ isRunning: false, connection: null });
    expect(phone.camera.interruptions.listenerCount + phone.camera.orientationChanges.listenerCount).toBe(0);
    expect(phone.detector.resizers.map((resizer) => resizer.isDisposed)).toEqual(Array(5).fill(true));
  });
});
