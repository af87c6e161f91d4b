import { loadMp4Source } from '../../../dev/recorder/PacketSource';
import { SimulatedVideoRecorder } from '../../../dev/recorder/SimulatedVideoRecorder';
import {
  MODEL_INPUT_HEIGHT_PX,
  MODEL_INPUT_WIDTH_PX,
} from '../../../src/analysis/vision/detector/modelShape';
import { diagnosticsMessages } from '../../../src/i18n/messages/diagnosticsMessages';
import type { ActContext, ScreenshotState } from '../ScreenshotState';

const END_OF_SCREEN_DP = 2_000;
const SKY_RGB = [0.62, 0.76, 0.88];
const ROAD_RGB = [0.3, 0.32, 0.33];
const VERGE_RGB = [0.4, 0.52, 0.36];

function drawModelInput(): Float32Array {
  const pixels = Array.from({ length: MODEL_INPUT_WIDTH_PX * MODEL_INPUT_HEIGHT_PX }, (_, index) => {
    const sidewaysPx = Math.abs((index % MODEL_INPUT_WIDTH_PX) - MODEL_INPUT_WIDTH_PX / 2);
    const belowHorizonPx = index / MODEL_INPUT_WIDTH_PX - MODEL_INPUT_HEIGHT_PX / 2;
    if (belowHorizonPx < 0) return SKY_RGB;
    return sidewaysPx < 2 * belowHorizonPx ? ROAD_RGB : VERGE_RGB;
  });
  return new Float32Array(pixels.flat());
}

async function openDiagnostics({ services, devices, tap }: ActContext): Promise<void> {
  services.navigation.push({ name: 'diagnostics' });
  // A tap waits until the screen has slid in.
  await tap(diagnosticsMessages[devices.language].testAlert);
  await devices.clock.advanceBy(4_000);
}

async function startTestClip(context: ActContext): Promise<void> {
  await openDiagnostics(context);
  await context.tap(diagnosticsMessages[context.devices.language].testClip);
}

export const states: ScreenshotState[] = [
  {
    name: 'readings',
    async act(context) {
      await openDiagnostics(context);
      const report = { delegateName: 'CPU', inferenceMs: 34, modelInput: drawModelInput() };
      context.devices.diagnostics.detectorReports.emit(report);
    },
  },
  {
    name: 'problems',
    prepare({ devices, drive }) {
      drive.hasFixes = false;
      devices.status.thermalState.set('serious');
      devices.diagnostics.voiceNames.ja = [];
      devices.diagnostics.recentErrors = ['Detector: The frame resizer is not available on this GPU'];
    },
    async act(context) {
      await openDiagnostics(context);
      await context.scroll(END_OF_SCREEN_DP);
    },
  },
  {
    name: 'camera-denied',
    prepare: ({ devices }) => (devices.permissions.states.camera = 'denied'),
    act: openDiagnostics,
  },
  { name: 'test-clip-recording', act: startTestClip },
  {
    name: 'test-clip-failed',
    async act(context) {
      await startTestClip(context);
      await context.devices.clock.advanceBy(10_000);
    },
  },
  {
    name: 'test-clip',
    async prepare({ devices, writeVideo }) {
      await writeVideo('source.mp4', 4_000);
      const source = await loadMp4Source(devices.files.readFile('source.mp4'), { isLooped: true });
      devices.camera.createRecorder = () => new SimulatedVideoRecorder({ ...devices, source });
    },
    async act(context) {
      await startTestClip(context);
      await context.devices.clock.advanceBy(10_000);
    },
  },
];
