import type { PermissionState } from '../../../src/devices/Permissions';
import { commonMessages } from '../../../src/i18n/messages/commonMessages';
import { permissionMessages } from '../../../src/i18n/messages/permissionMessages';
import { safetyMessages } from '../../../src/i18n/messages/safetyMessages';
import type { ActContext, PrepareContext, ScreenshotState } from '../ScreenshotState';

async function passSteps({ devices, tap }: ActContext, permissionCount: number): Promise<void> {
  await tap(safetyMessages[devices.language].accept);
  for (let index = 0; index < permissionCount; index += 1)
    await tap(permissionMessages[devices.language].continue);
}

function createStartProblem(name: string, causeProblem: (context: PrepareContext) => void): ScreenshotState {
  return {
    name,
    act(context) {
      causeProblem(context);
      return context.tap(commonMessages[context.devices.language].startDrive);
    },
  };
}

function setLocationPermission(state: PermissionState) {
  return ({ devices }: PrepareContext) => (devices.permissions.states.location = state);
}

export const states: ScreenshotState[] = [
  { name: 'safety-notice', orientations: ['portrait', 'landscape'], isFirstLaunch: true },
  { name: 'safety-notice-end', isFirstLaunch: true, act: ({ scroll }) => scroll(2_000) },
  { name: 'ask-location', isFirstLaunch: true, act: (context) => passSteps(context, 0) },
  {
    name: 'ask-camera',
    orientations: ['portrait', 'landscape'],
    isFirstLaunch: true,
    act: (context) => passSteps(context, 1),
  },
  { name: 'ask-motion', isFirstLaunch: true, act: (context) => passSteps(context, 2) },
  {
    name: 'camera-refused',
    isFirstLaunch: true,
    prepare: ({ devices }) => (devices.permissions.answers.camera = 'denied'),
    act: (context) => passSteps(context, 2),
  },
  createStartProblem('location-refused', setLocationPermission('denied')),
  createStartProblem('location-approximate', setLocationPermission('approximate')),
  createStartProblem('location-off', ({ devices }) => (devices.location.serviceState = 'off')),
  createStartProblem('no-gps', ({ devices }) => (devices.location.serviceState = 'noGpsHardware')),
  createStartProblem('too-hot', ({ devices }) => devices.status.thermalState.set('critical')),
  createStartProblem('storage-failed', ({ devices }) => (devices.keyValues.writeError = new Error('ENOSPC'))),
];
