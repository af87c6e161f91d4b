import type { TripSeed } from '../../../dev/trips/seedTrip';
import type { ScreenshotState } from '../ScreenshotState';
import { PAST_TRIPS, seedTrips } from './fixtures/sampleTrips';

function createState(name: string, trips: TripSeed[]): ScreenshotState {
  return { name, prepare: (context) => seedTrips(context, trips), act: ({ scroll }) => scroll(1000) };
}

export const states: ScreenshotState[] = [
  createState('trend', PAST_TRIPS),
  createState('one-trip', PAST_TRIPS.slice(0, 1)),
  createState('empty', []),
];
