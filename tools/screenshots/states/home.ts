import { KEYS } from '../../../src/storage/storageLayout';
import { saveTestClip, saveTestTrip } from '../../../src/testing/testRecords';
import type { ActContext, PrepareContext, ScreenshotState } from '../ScreenshotState';
import { PAST_TRIPS, seedTrips } from './fixtures/sampleTrips';

const SHIZUOKA = { lat: 34.9756, lon: 138.3828 };
/** Mie has the longest slogan, Wakayama the longest issuer, and Osaka no slogan. */
const MIE = { lat: 34.7303, lon: 136.5086 };
const WAKAYAMA = { lat: 34.226, lon: 135.1675 };
const OSAKA = { lat: 34.6863, lon: 135.52 };

function waitForFix({ devices }: ActContext): Promise<void> {
  return devices.clock.advanceBy(3_000);
}

function dismissInsurerPrompt({ storage }: PrepareContext): void {
  storage.updateSettings({ isInsurerPromptDismissed: true });
}

export const states: ScreenshotState[] = [
  {
    name: 'with-trips',
    position: SHIZUOKA,
    orientations: ['portrait', 'landscape'],
    prepare(context) {
      dismissInsurerPrompt(context);
      seedTrips(context, PAST_TRIPS);
    },
    act: waitForFix,
  },
  {
    name: 'slogan',
    position: SHIZUOKA,
    prepare: dismissInsurerPrompt,
    act: waitForFix,
  },
  { name: 'longest-slogan', position: MIE, act: waitForFix },
  { name: 'longest-issuer', position: WAKAYAMA, act: waitForFix },
  { name: 'no-slogan', position: OSAKA, act: waitForFix },
  { name: 'searching', prepare: dismissInsurerPrompt },
  {
    name: 'permissions-refused',
    prepare({ devices }) {
      devices.permissions.states.location = 'denied';
      devices.permissions.states.camera = 'denied';
    },
  },
  {
    name: 'recovered-trip',
    position: SHIZUOKA,
    act: waitForFix,
    prepare({ storage }) {
      saveTestTrip(storage, { id: 'trip', state: 'recording', endedAt: null });
      saveTestClip(storage, { id: 'clip', tripId: 'trip', state: 'saving' });
    },
  },
  {
    name: 'speed-lock',
    orientations: ['portrait', 'landscape'],
    act: ({ drive }) => drive.run([{ durationS: 8, speedKmh: 30 }]),
  },
  {
    name: 'speed-lock-after-drive',
    async act({ services, drive }) {
      await services.drive.requestStart();
      await drive.run([{ durationS: 8, speedKmh: 30 }]);
      await services.drive.store.getState().session?.stop();
      await drive.run([{ durationS: 3 }]);
    },
  },
  { name: 'storage-failure', prepare: ({ devices }) => devices.keyValues.set(KEYS.formatVersion, '99') },
  {
    name: 'screen-failure',
    act: ({ services }) => services.navigation.push({ name: 'licenceText', licenceName: 'missing' }),
  },
];
