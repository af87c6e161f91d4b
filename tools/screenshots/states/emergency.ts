import { emergencyMessages } from '../../../src/i18n/messages/emergencyMessages';
import type { ActContext, ScreenshotState } from '../ScreenshotState';
import { attachFootage } from './fixtures/attachFootage';

async function crash({ services, devices, drive, storage }: ActContext): Promise<void> {
  storage.updateSettings({ insurerPhone: '0120-000-000' });
  await services.drive.requestStart();
  await devices.clock.advanceBy(12_000);
  drive.injectImpact();
  await devices.clock.advanceBy(12_000);
}

export const states: ScreenshotState[] = [
  {
    name: 'after-impact',
    isAlwaysDark: true,
    orientations: ['portrait', 'landscape'],
    prepare: attachFootage,
    act: crash,
  },
  {
    name: 'without-clip',
    isAlwaysDark: true,
    prepare: ({ devices }) => (devices.files.freeBytes = 400e6),
    act: crash,
  },
  {
    name: 'last-known-location',
    isAlwaysDark: true,
    async act({ services, devices, drive }) {
      await devices.clock.advanceBy(3000);
      drive.hasFixes = false;
      await devices.clock.advanceBy(60_000);
      services.drive.openEmergencyContacts();
    },
  },
  {
    name: 'no-dialler-no-location',
    isAlwaysDark: true,
    async act({ services, devices, tap }) {
      devices.externalApps.error = new Error('No app handles tel: URLs.');
      services.drive.openEmergencyContacts();
      await tap(emergencyMessages[devices.language].police);
    },
  },
];
