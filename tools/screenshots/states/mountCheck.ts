import type { ActContext, PrepareContext, ScreenshotState } from '../ScreenshotState';

async function openMountCheck({ services, devices }: ActContext): Promise<void> {
  services.navigation.push({ name: 'mountCheck', next: 'drive' });
  await devices.clock.advanceBy(3000);
}

function clearCalibration({ storage }: PrepareContext): void {
  storage.updateSettings({ calibration: null, landscapeCalibration: null });
}

export const states: ScreenshotState[] = [
  {
    name: 'first',
    isAlwaysDark: true,
    orientations: ['portrait', 'landscape'],
    prepare: clearCalibration,
    act: openMountCheck,
  },
  {
    name: 'with-bonnet',
    isAlwaysDark: true,
    prepare: ({ storage }) => storage.updateSettings({ calibration: { horizonY: 0.5, bonnetY: 0.74 } }),
    act: openMountCheck,
  },
  {
    name: 'crooked',
    isAlwaysDark: true,
    prepare: ({ drive }) => (drive.vehicle.mount = { yawDeg: 0, pitchDeg: 0, rollDeg: 12 }),
    act: openMountCheck,
  },
  {
    name: 'camera-failed',
    isAlwaysDark: true,
    prepare: ({ devices }) => (devices.camera.openError = new Error('The camera is in use.')),
    act: openMountCheck,
  },
];
