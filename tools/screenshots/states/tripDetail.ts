import { diagnosisMessages } from '../../../src/i18n/messages/diagnosisMessages';
import { mapMessages } from '../../../src/i18n/messages/mapMessages';
import { tripMessages } from '../../../src/i18n/messages/tripMessages';
import { LOAD_TIMEOUT_MS } from '../../../src/components/trip/map/useBasemapStatus';
import type { Route } from '../../../src/navigation/Route';
import { getClipVideoPath, getTripKey } from '../../../src/storage/storageLayout';
import type { ScreenshotState } from '../ScreenshotState';
import { createRouteState } from './fixtures/createRouteState';
import { CARELESS_TRIP, installBrokenBasemap, TEN_HOUR_TRIP, TOWN_TRIP } from './fixtures/sampleTrips';

const ROUTE: Route = { name: 'tripDetail', tripId: 'trip' };
const TRIP_WITHOUT_CLIPS = { ...TOWN_TRIP, clips: [] };

export const states: ScreenshotState[] = [
  createRouteState(ROUTE, 'events', { trip: TOWN_TRIP, orientations: ['portrait', 'landscape'] }),
  createRouteState(ROUTE, 'selected', {
    trip: TRIP_WITHOUT_CLIPS,
    act: ({ tap, devices }) => tap(tripMessages[devices.language].markTitles.closeFollow),
  }),
  createRouteState(ROUTE, 'crowded', { trip: CARELESS_TRIP }),
  createRouteState(ROUTE, 'ten-hours', { trip: TEN_HOUR_TRIP }),
  createRouteState(ROUTE, 'uneventful', { trip: { seed: 4, distanceM: 800 } }),
  createRouteState(ROUTE, 'interruptions-and-clip-states', {
    trip: {
      seed: 2,
      distanceM: 7300,
      clips: [
        { at: 0.29, state: 'partial' },
        { at: 0.5, state: 'failed', cause: 'minorImpact' },
        { at: 0.6 },
      ],
      interruptions: [
        { reason: 'call', at: 0.3, durationS: 95 },
        { reason: 'background', at: 0.8, durationS: 20 },
      ],
    },
    prepare: ({ devices }) => devices.files.delete(getClipVideoPath('trip-clip-2')),
    act: ({ scroll }) => scroll(600),
  }),
  createRouteState(ROUTE, 'no-fix', { trip: { ...TRIP_WITHOUT_CLIPS, hasFix: false } }),
  createRouteState(ROUTE, 'damaged', {
    trip: TRIP_WITHOUT_CLIPS,
    prepare: ({ devices }) => devices.keyValues.set(getTripKey('trip'), '{'),
  }),
  createRouteState(ROUTE, 'map-failed', {
    trip: TRIP_WITHOUT_CLIPS,
    prepare: installBrokenBasemap,
    act: ({ devices }) => devices.clock.advanceBy(LOAD_TIMEOUT_MS),
  }),
  createRouteState(ROUTE, 'coordinates', {
    trip: TRIP_WITHOUT_CLIPS,
    act: ({ tap, devices }) => tap(mapMessages[devices.language].showCoordinates),
  }),
  createRouteState(ROUTE, 'diagnosis', {
    trip: TRIP_WITHOUT_CLIPS,
    act: ({ tap, devices }) => tap(diagnosisMessages[devices.language].score),
  }),
  createRouteState(ROUTE, 'delete', {
    trip: TOWN_TRIP,
    act: ({ tap, devices }) => tap(tripMessages[devices.language].deleteTrip),
  }),
];
