import type { TripSeed } from '../../../dev/trips/seedTrip';
import { formatDay } from '../../../src/i18n/dateFormatters';
import { commonMessages } from '../../../src/i18n/messages/commonMessages';
import { historyMessages } from '../../../src/i18n/messages/historyMessages';
import { getTripKey } from '../../../src/storage/storageLayout';
import type { ActContext, ScreenshotState } from '../ScreenshotState';
import { CARELESS_TRIP, PAST_TRIPS, seedTrips, TEN_HOUR_TRIP } from './fixtures/sampleTrips';

const SWIPED_DAY = '2027-01-05T00:00:00.000Z';

function createState(
  name: string,
  trips: TripSeed[],
  act?: (context: ActContext) => unknown,
): ScreenshotState {
  return {
    name,
    prepare: (context) => seedTrips(context, trips),
    async act(context) {
      await context.tap(commonMessages[context.devices.language].tabs.history);
      await act?.(context);
    },
  };
}

const applyFilter = ({ tap, devices }: ActContext): Promise<void> =>
  tap(historyMessages[devices.language].withClips);
const swipeRow = ({ swipe, devices }: ActContext): Promise<void> =>
  swipe(formatDay(SWIPED_DAY, devices.language), -90);

export const states: ScreenshotState[] = [
  { ...createState('trips', PAST_TRIPS), orientations: ['portrait', 'landscape'] },
  createState('swiped', PAST_TRIPS, swipeRow),
  createState('delete', PAST_TRIPS, async (context) => {
    await swipeRow(context);
    await context.tap(commonMessages[context.devices.language].delete);
  }),
  createState('with-clips', PAST_TRIPS, applyFilter),
  createState('no-clips', [{}], applyFilter),
  createState('empty', []),
  {
    ...createState('unusual-trips', []),
    prepare(context) {
      seedTrips(context, [
        { ...CARELESS_TRIP, id: 'careless' },
        { ...TEN_HOUR_TRIP, id: 'long' },
        { id: 'damaged', startedAt: '2027-01-08T03:00:00.000Z' },
        { id: 'interrupted', seed: 2, startedAt: '2027-01-06T03:00:00.000Z', state: 'interrupted' },
        { id: 'no-fix', startedAt: '2027-01-03T03:00:00.000Z', hasFix: false },
      ]);
      context.devices.keyValues.set(getTripKey('damaged'), '{');
    },
  },
];
