import { createFakeDevices } from '../../../dev/fakes/createFakeDevices';
import { seedTrip } from '../../../dev/trips/seedTrip';
import { openStorage } from '../../storage/openStorage';
import { HistoryPager, PAGE_SIZE } from './HistoryPager';

/** `startTimes` are in the local time zone. */
function createPager(startTimes: Date[]) {
  const { keyValues, files } = createFakeDevices();
  const storage = openStorage(keyValues, files);
  startTimes.forEach((date, index) =>
    seedTrip(storage, files, { id: `trip-${index}`, startedAt: date.toISOString(), distanceM: 200 }),
  );
  return { pager: new HistoryPager(storage.trips, false), trips: storage.trips };
}

const listJanuaryTimes = (count: number) =>
  Array.from({ length: count }, (_, index) => new Date(2027, 0, 5, 0, index));

test('a heading comes before each local month, newest first', () => {
  const { pager } = createPager([
    new Date(2026, 11, 31, 23, 59),
    new Date(2027, 0, 1, 0, 0),
    new Date(2027, 0, 2),
  ]);
  const keys = pager.getItems(1).map((item) => (item.type === 'month' ? item.totals.tripCount : item.key));
  expect(keys).toEqual([2, 'trip-2', 'trip-1', 1, 'trip-0']);
});

test('the totals of a month include the trips of later pages', () => {
  const [heading] = createPager(listJanuaryTimes(PAGE_SIZE + 5)).pager.getItems(1);
  expect(heading).toMatchObject({ totals: { tripCount: PAGE_SIZE + 5 } });
});

test('a month that spans two pages has one heading', () => {
  const items = createPager(listJanuaryTimes(PAGE_SIZE + 5)).pager.getItems(2);
  expect(items).toHaveLength(1 + PAGE_SIZE + 5);
});

test('each page is read once', () => {
  const { pager, trips } = createPager(listJanuaryTimes(PAGE_SIZE + 5));
  const listSummaries = jest.spyOn(trips, 'listSummaries');
  [1, 1, 2, 3].forEach((pageCount) => pager.getItems(pageCount));
  expect(listSummaries.mock.calls.map(([{ offset }]) => offset)).toEqual([0, PAGE_SIZE]);
});

test('no route is read', () => {
  const { pager, trips } = createPager(listJanuaryTimes(3));
  const readRoute = jest.spyOn(trips, 'readRoute');
  pager.getItems(1);
  expect(readRoute).not.toHaveBeenCalled();
});
