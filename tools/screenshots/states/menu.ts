import { commonMessages } from '../../../src/i18n/messages/commonMessages';
import { insurerPhoneMessages } from '../../../src/i18n/messages/insurerPhoneMessages';
import { menuMessages } from '../../../src/i18n/messages/menuMessages';
import { storageMessages } from '../../../src/i18n/messages/storageMessages';
import type { Route } from '../../../src/navigation/Route';
import { getClipVideoPath, KEYS } from '../../../src/storage/storageLayout';
import { saveTestClip, saveTestTrip } from '../../../src/testing/testRecords';
import type { ActContext, PrepareContext, ScreenshotState } from '../ScreenshotState';

const CLIP_SIZE_BYTES = 19_000_000;

function openMenu({ devices, tap }: ActContext): Promise<void> {
  return tap(commonMessages[devices.language].tabs.menu);
}

function openRoute(route: Route) {
  return ({ services }: ActContext) => services.navigation.push(route);
}

function chooseInsurer({ storage }: PrepareContext): void {
  storage.updateSettings({ insurerId: 'aioi-nissay-dowa', insurerPhone: '0120-000-000' });
}

function fillStorage({ devices, storage }: PrepareContext): void {
  for (let index = 0; index < 24; index += 1) {
    saveTestTrip(storage, {
      id: `trip${index}`,
      startedAt: new Date(Date.UTC(2025, index, 5)).toISOString(),
    });
  }
  for (const id of ['first', 'second', 'third']) {
    devices.files.writeFile(getClipVideoPath(id), new Uint8Array(CLIP_SIZE_BYTES));
    saveTestClip(storage, { id, tripId: 'trip0' });
  }
}

function createStorageState(name: string, act: (context: ActContext) => Promise<void>): ScreenshotState {
  return {
    name,
    prepare: fillStorage,
    act(context) {
      context.services.navigation.push({ name: 'storage' });
      return act(context);
    },
  };
}

function typeNumber({ devices, services, type }: ActContext, text: string): Promise<void> {
  services.navigation.push({ name: 'insurerPhone' });
  return type(insurerPhoneMessages[devices.language].label, text);
}

export const states: ScreenshotState[] = [
  { name: 'top', orientations: ['portrait', 'landscape'], prepare: chooseInsurer, act: openMenu },
  {
    name: 'offline',
    prepare: chooseInsurer,
    async act(context) {
      context.devices.status.isOnline.set(false);
      await openMenu(context);
      await context.scroll(420);
    },
  },
  {
    name: 'end',
    async act(context) {
      await openMenu(context);
      await context.scroll(2_000);
    },
  },
  {
    name: 'save-failed',
    prepare: ({ storage }) => storage.updateSettings({ alertsOn: false }),
    async act(context) {
      await openMenu(context);
      context.devices.keyValues.writeError = new Error('ENOSPC');
      await context.tap(menuMessages[context.devices.language].sensitivities.high);
    },
  },
  {
    name: 'damaged-records',
    prepare: ({ devices }) =>
      devices.keyValues.set(KEYS.settings, `${devices.keyValues.get(KEYS.settings)}\n{`),
    act: openMenu,
  },
  { name: 'phone-empty', act: openRoute({ name: 'insurerPhone' }) },
  {
    name: 'phone-refused',
    async act(context) {
      await typeNumber(context, '0120-123');
      await context.tap(insurerPhoneMessages[context.devices.language].save);
    },
  },
  {
    name: 'phone-discard',
    async act(context) {
      await typeNumber(context, '0120-123');
      await context.tap(commonMessages[context.devices.language].back);
    },
  },
  { name: 'insurers', prepare: chooseInsurer, act: openRoute({ name: 'insurerPicker' }) },
  { name: 'storage-empty', act: openRoute({ name: 'storage' }) },
  createStorageState('storage-exported', ({ devices, tap }) =>
    tap(storageMessages[devices.language].exportAll),
  ),
  createStorageState('storage-low-and-export-refused', ({ devices, tap }) => {
    devices.files.freeBytes = 320_000_000;
    devices.externalApps.isPhotoLibraryPermitted = false;
    return tap(storageMessages[devices.language].exportAll);
  }),
  createStorageState('storage-delete', ({ devices, tap }) =>
    tap(storageMessages[devices.language].deleteOld),
  ),
  { name: 'safety-notice', act: openRoute({ name: 'safetyNotice' }) },
  { name: 'licences', act: openRoute({ name: 'licences' }) },
  { name: 'licence-text', act: openRoute({ name: 'licenceText', licenceName: 'NanoDet' }) },
];
