import type { DetectionFrame } from '../../../src/devices/Detection';
import { driveMessages } from '../../../src/i18n/messages/driveMessages';
import type { ActContext, ScreenshotState } from '../ScreenshotState';
import { attachFootage } from './fixtures/attachFootage';

async function driveAt52Kmh({ services, drive }: ActContext): Promise<void> {
  await services.drive.requestStart();
  await drive.run([{ durationS: 10, speedKmh: 52, leadDistanceM: 32 }, { durationS: 4 }]);
}

/** The screen `durationS` after `change`, on the road at 52 km/h. */
function createDrivingState(
  name: string,
  durationS: number,
  change: (context: ActContext) => unknown,
): ScreenshotState {
  return {
    name,
    isAlwaysDark: true,
    async act(context) {
      await driveAt52Kmh(context);
      await change(context);
      await context.devices.clock.advanceBy(durationS * 1000);
    },
  };
}

function addLandscape(state: ScreenshotState): ScreenshotState {
  return { ...state, orientations: ['portrait', 'landscape'] };
}

function record({ services }: ActContext): void {
  services.drive.store.getState().session?.record();
}

/** Makes every later frame report `image` and no vehicle. */
function obscureCamera({ devices: { camera }, drive }: ActContext, image: DetectionFrame['image']): void {
  const emitFrame = camera.emitFrame.bind(camera);
  drive.leadDistanceM = null;
  camera.emitFrame = (frame) => emitFrame({ ...frame, image });
}

export const states: ScreenshotState[] = [
  addLandscape(createDrivingState('following', 0, () => {})),
  createDrivingState('amber-gap', 1, ({ drive }) => drive.run([{ durationS: 6, leadDistanceM: 21 }])),
  addLandscape(
    createDrivingState('too-close', 2, ({ drive }) => drive.run([{ durationS: 12, leadDistanceM: 12 }])),
  ),
  createDrivingState('collision', 0, ({ drive }) => drive.run([{ durationS: 2, leadDistanceM: 9 }])),
  createDrivingState('three-digits', 2, ({ drive }) =>
    drive.run([{ durationS: 12, speedKmh: 104, leadDistanceM: 68 }]),
  ),
  createDrivingState('departure', 0, ({ drive }) =>
    drive.run([
      { durationS: 10, speedKmh: 0, leadDistanceM: 6 },
      { durationS: 6 },
      { durationS: 4.5, leadDistanceM: 18 },
    ]),
  ),
  addLandscape(createDrivingState('saving', 4, record)),
  { ...createDrivingState('clip-saved', 11.5, record), prepare: attachFootage },
  createDrivingState('clip-failed', 11.5, record),
  createDrivingState('saving-without-fix', 4, async (context) => {
    context.drive.hasFixes = false;
    await context.devices.clock.advanceBy(150_000);
    record(context);
  }),
  createDrivingState('impact', 2, ({ drive }) => drive.injectImpact()),
  addLandscape(createDrivingState('call', 2, ({ devices }) => devices.status.isInCall.set(true))),
  addLandscape(createDrivingState('heat', 2, ({ devices }) => devices.status.thermalState.set('serious'))),
  createDrivingState('low-storage', 6, ({ devices }) => (devices.files.freeBytes = 400e6)),
  createDrivingState('motion-stalled', 3, ({ drive }) => (drive.hasMotion = false)),
  createDrivingState('dark', 8, (context) => obscureCamera(context, { meanLuminance: 0.08, contrast: 0.1 })),
  createDrivingState('lens-blocked', 8, (context) =>
    obscureCamera(context, { meanLuminance: 0.3, contrast: 0 }),
  ),
  createDrivingState('camera-taken', 1, ({ devices: { camera } }) => {
    camera.openError = new Error('The camera is in use.');
    camera.interrupt();
  }),
  createDrivingState(
    'mount-moved',
    4,
    ({ drive }) => (drive.vehicle.mount = { yawDeg: 0, pitchDeg: 50, rollDeg: 0 }),
  ),
  createDrivingState('dimmed', 300, () => {}),
  createDrivingState('holding-stop', 0, ({ devices, press }) =>
    press(driveMessages[devices.language].stopDrive),
  ),
  {
    ...createDrivingState('camera-refused', 0, () => {}),
    prepare: ({ devices }) => (devices.permissions.states.camera = 'denied'),
  },
  {
    ...createDrivingState('alerts-off', 0, () => {}),
    prepare: ({ storage }) => storage.updateSettings({ alertsOn: false }),
  },
];
