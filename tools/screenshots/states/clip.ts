import type { TripSeed } from '../../../dev/trips/seedTrip';
import { clipMessages } from '../../../src/i18n/messages/clipMessages';
import type { Route } from '../../../src/navigation/Route';
import { getClipVideoPath } from '../../../src/storage/storageLayout';
import type { ActContext, ScreenshotState } from '../ScreenshotState';
import { createRouteState } from './fixtures/createRouteState';
import { CRASH_TRIP, seedTrips, TOWN_TRIP } from './fixtures/sampleTrips';

const CLIP_ID = 'trip-clip-0';
const ROUTE: Route = { name: 'clipPlayer', clipId: CLIP_ID };

const withClipState = (state: 'saving' | 'partial' | 'failed'): TripSeed => ({
  ...TOWN_TRIP,
  clips: [{ at: 0.623, state }],
});
const tapButton = (key: 'enlarge' | 'export' | 'share' | 'deleteClip') => (context: ActContext) =>
  context.tap(clipMessages[context.devices.language][key]);

/** The trigger of a whole clip is in the middle of the scrubber. */
async function scrubToTrigger({ tap, swipe, devices }: ActContext): Promise<void> {
  const messages = clipMessages[devices.language];
  await tap(messages.pause);
  await swipe(messages.position, 1);
}

const clipStates: ScreenshotState[] = [
  createRouteState(ROUTE, 'manual', {
    trip: TOWN_TRIP,
    act: scrubToTrigger,
    orientations: ['portrait', 'landscape'],
  }),
  createRouteState(ROUTE, 'enlarged', {
    trip: TOWN_TRIP,
    act: tapButton('enlarge'),
    orientations: ['portrait', 'landscape'],
  }),
  createRouteState(ROUTE, 'impact', { trip: CRASH_TRIP, act: scrubToTrigger }),
  createRouteState(ROUTE, 'playing', { trip: TOWN_TRIP }),
  createRouteState(ROUTE, 'partial', { trip: withClipState('partial'), act: scrubToTrigger }),
  createRouteState(ROUTE, 'failed', { trip: withClipState('failed') }),
  createRouteState(ROUTE, 'missing-file', {
    trip: TOWN_TRIP,
    prepare: ({ devices }) => devices.files.delete(getClipVideoPath(CLIP_ID)),
  }),
  createRouteState(ROUTE, 'unplayable', {
    trip: TOWN_TRIP,
    prepare: ({ devices }) => devices.files.writeFile(getClipVideoPath(CLIP_ID), new Uint8Array(1)),
  }),
  createRouteState(ROUTE, 'no-fix', { trip: { ...TOWN_TRIP, hasFix: false } }),
  createRouteState(ROUTE, 'exported', { trip: TOWN_TRIP, act: tapButton('export') }),
  createRouteState(ROUTE, 'export-refused', {
    trip: TOWN_TRIP,
    prepare: ({ devices }) => (devices.externalApps.isPhotoLibraryPermitted = false),
    act: tapButton('export'),
  }),
  createRouteState(ROUTE, 'share', { trip: CRASH_TRIP, act: tapButton('share') }),
  createRouteState(ROUTE, 'delete', { trip: TOWN_TRIP, act: tapButton('deleteClip') }),
  {
    name: 'saving',
    // Stored after the launch, whose recovery would finish it.
    act(context) {
      seedTrips(context, [withClipState('saving')]);
      context.services.navigation.push(ROUTE);
    },
  },
  { name: 'not-found', act: ({ services }) => services.navigation.push(ROUTE) },
];

export const states = clipStates.map((state) => ({ ...state, isAlwaysDark: true }));
