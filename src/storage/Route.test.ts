import { getRoutePath } from './storageLayout';
import { createDisk, openDisk } from './testing/Disk';
import { buildRoute, getIsoAt } from './testing/recordBuilders';

const ROUTE_PATH = getRoutePath('trip-1');
const ROW_BYTES = 28;

function storeRoute(points = buildRoute(10)) {
  const disk = createDisk();
  const storage = openDisk(disk);
  storage.trips.appendRoute('trip-1', points);
  return { ...disk, ...storage, readRoute: () => storage.trips.readRoute('trip-1') };
}

test('points are read back as they were appended', () => {
  const point = {
    t: '2045-06-01T23:59:59.999Z',
    lat: -33.8688197,
    lon: -179.9999999,
    speedKmh: null,
    accuracyM: 3.25,
  };
  expect(storeRoute([point]).readRoute().getDisplayPoints()).toEqual([point]);
});

test('a trip without a fix has an empty route', () => {
  const route = storeRoute([]).readRoute();
  expect([route.pointCount, route.getDisplayPoints()]).toEqual([0, []]);
});

test('a point without a valid position is refused', () => {
  expect(() => storeRoute([{ ...buildRoute(1)[0]!, lat: NaN }])).toThrow('The route point is invalid');
});

test('an append in the tenth hour writes only its own points and reads nothing', () => {
  const { files, trips } = storeRoute(buildRoute(36_000));
  const append = jest.spyOn(files, 'append');
  const openReader = jest.spyOn(files, 'openReader');
  trips.appendRoute('trip-1', buildRoute(2, 36_000));
  expect(append.mock.calls.map(([, bytes]) => bytes.length)).toEqual([2 * ROW_BYTES]);
  expect(openReader).not.toHaveBeenCalled();
});

test.each([1, 4, 27])('a last point torn by %d bytes is dropped, and is not damage', (missingBytes) => {
  const { files, problems, readRoute } = storeRoute();
  files.writeFile(ROUTE_PATH, files.readFile(ROUTE_PATH).slice(0, -missingBytes));
  expect(readRoute().getDisplayPoints()).toEqual(buildRoute(9));
  expect(problems.list()).toEqual([]);
});

test('repeating an append that was torn by a full disk stores each point once', () => {
  const { files, trips, readRoute } = storeRoute();
  files.freeBytes = 2 * ROW_BYTES + 5;
  expect(() => trips.appendRoute('trip-1', buildRoute(5, 10))).toThrow('No space');
  files.freeBytes = 1e9;
  trips.appendRoute('trip-1', buildRoute(5, 10));
  expect(readRoute().getDisplayPoints()).toEqual(buildRoute(15));
});

test('a damaged point is reported and hides no other', () => {
  const { files, trips, readRoute } = storeRoute();
  files.readFile(ROUTE_PATH)[3 * ROW_BYTES + 9]! ^= 0x40;
  expect(readRoute().getDisplayPoints()).toEqual([...buildRoute(3), ...buildRoute(6, 4)]);
  expect(trips.hasDamagedData('trip-1')).toBe(true);
});

test('zeros left by a power loss are not points', () => {
  const { files, readRoute } = storeRoute();
  files.append(ROUTE_PATH, new Uint8Array(4096));
  expect(readRoute().pointCount).toBe(10);
});

test('a time range includes both of its ends', () => {
  expect(storeRoute().readRoute().getPointsBetween(getIsoAt(2), getIsoAt(5))).toEqual(buildRoute(4, 2));
});

test.each([2000, 2001, 36_000])(
  'a route of %d points is shown with 2,000, including its ends',
  (pointCount) => {
    const points = buildRoute(pointCount);
    const displayPoints = storeRoute(points).readRoute().getDisplayPoints();
    expect(new Set(displayPoints.map((point) => point.t)).size).toBe(2000);
    expect([displayPoints[0], displayPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
  },
);

test('simplifying a route keeps its corner', () => {
  const corner = buildRoute(1, 537)[0]!;
  const points = buildRoute(1000).map((point, index) =>
    index <= 537 ? point : { ...point, lat: corner.lat, lon: 136.9 + (index - 537) / 10_000 },
  );
  expect(storeRoute(points).readRoute().getDisplayPoints(20)).toContainEqual(corner);
});
