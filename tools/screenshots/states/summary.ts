import { LOAD_TIMEOUT_MS } from '../../../src/components/trip/map/useBasemapStatus';
import type { Route } from '../../../src/navigation/Route';
import type { ScreenshotState } from '../ScreenshotState';
import { createRouteState } from './fixtures/createRouteState';
import {
  CARELESS_TRIP,
  CRASH_TRIP,
  installBrokenBasemap,
  seedTrips,
  TEN_HOUR_TRIP,
  TOWN_TRIP,
} from './fixtures/sampleTrips';

const ROUTE: Route = { name: 'tripSummary', tripId: 'trip' };
const TRIP_WITHOUT_CLIPS = { ...TOWN_TRIP, clips: [] };

export const states: ScreenshotState[] = [
  createRouteState(ROUTE, 'scored', { trip: TOWN_TRIP, orientations: ['portrait', 'landscape'] }),
  createRouteState(ROUTE, 'perfect', { trip: { seed: 3, distanceM: 12_400 } }),
  createRouteState(ROUTE, 'needs-care', { trip: CARELESS_TRIP }),
  createRouteState(ROUTE, 'needs-care-scrolled', { trip: CARELESS_TRIP, act: ({ scroll }) => scroll(600) }),
  createRouteState(ROUTE, 'impact', { trip: CRASH_TRIP }),
  createRouteState(ROUTE, 'too-short', { trip: { seed: 4, distanceM: 800 } }),
  createRouteState(ROUTE, 'interrupted', { trip: { seed: 2, distanceM: 7300, state: 'interrupted' } }),
  createRouteState(ROUTE, 'no-fix', { trip: { ...TRIP_WITHOUT_CLIPS, hasFix: false } }),
  createRouteState(ROUTE, 'ten-hours', { trip: { ...TEN_HOUR_TRIP, clips: [] } }),
  createRouteState(ROUTE, 'offline', {
    trip: TRIP_WITHOUT_CLIPS,
    prepare: ({ devices }) => devices.status.isOnline.set(false),
  }),
  createRouteState(ROUTE, 'map-failed', {
    trip: TRIP_WITHOUT_CLIPS,
    prepare: installBrokenBasemap,
    act: ({ devices }) => devices.clock.advanceBy(LOAD_TIMEOUT_MS),
  }),
  {
    name: 'not-stored',
    // Stored after the launch, whose recovery would finish it.
    act(context) {
      seedTrips(context, [{ seed: 8, state: 'recording' }]);
      context.services.navigation.push(ROUTE);
    },
  },
  { name: 'not-found', act: ({ services }) => services.navigation.push(ROUTE) },
];
