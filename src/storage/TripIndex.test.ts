import { createDisk, openDisk, type Disk } from './testing/Disk';
import { buildClip, buildDiagnosis, buildTrip, getIsoAt, storeCompleteTrip } from './testing/recordBuilders';

const DAY_S = 86_400;

/** `day-0` is the oldest. */
function storeDailyTrips(tripCount: number) {
  const disk = createDisk();
  const { trips } = openDisk(disk);
  for (let day = 0; day < tripCount; day++)
    trips.save(buildTrip({ id: `day-${day}`, startedAt: getIsoAt(day * DAY_S) }));
  return disk;
}

function listIds(disk: Disk, query = {}) {
  return openDisk(disk)
    .trips.listSummaries({ limit: 100, ...query })
    .map(({ id }) => id);
}

test('pages run newest first across months', () => {
  expect(listIds(storeDailyTrips(25), { offset: 2, limit: 3 })).toEqual(['day-22', 'day-21', 'day-20']);
});

test('a trip saved under an earlier clock is listed by its start time', () => {
  const disk = storeDailyTrips(2);
  openDisk(disk).trips.save(buildTrip({ id: 'earlier', startedAt: getIsoAt(-400 * DAY_S) }));
  expect(listIds(disk)).toEqual(['day-1', 'day-0', 'earlier']);
});

test('a summary has the score, the clip count and a small outline', () => {
  const [summary] = storeCompleteTrip(createDisk(), 'trip-1').trips.listSummaries({ limit: 1 });
  expect(summary).toMatchObject({ distanceM: 5000, score: 96, clipCount: 2, isDamaged: false });
  expect(summary!.outline).toHaveLength(24);
});

test('the clip filter leaves out trips whose only clip failed', () => {
  const disk = storeDailyTrips(3);
  openDisk(disk).clips.save(buildClip({ id: 'a', tripId: 'day-0', state: 'partial' }));
  openDisk(disk).clips.save(buildClip({ id: 'b', tripId: 'day-1', state: 'failed' }));
  expect(listIds(disk, { hasClips: true })).toEqual(['day-0']);
});

test('totals include their start and exclude their end', () => {
  const { trips } = openDisk(storeDailyTrips(40));
  const totals = trips.getTotals({ startAt: getIsoAt(20 * DAY_S), endAt: getIsoAt(25 * DAY_S) });
  expect(totals).toMatchObject({ tripCount: 5, distanceM: 25_000, durationS: 3000, meanScore: null });
});

test('the mean score counts only trips with a diagnosis', () => {
  const { trips } = openDisk(storeDailyTrips(3));
  trips.saveDiagnosis(buildDiagnosis('day-0', 90));
  trips.saveDiagnosis(buildDiagnosis('day-1', 81));
  expect(trips.getTotals().meanScore).toBe(86);
});

test('launch and the first page read under 60 keys and no file, with 5,000 trips', () => {
  const disk = storeDailyTrips(5000);
  const getSizeBytes = jest.spyOn(disk.files, 'getSizeBytes');
  disk.keyValues.readCount = 0;
  expect(listIds(disk, { limit: 20 })).toHaveLength(20);
  expect(disk.keyValues.readCount).toBeLessThan(60);
  expect(getSizeBytes).not.toHaveBeenCalled();
});

test('a damaged trip is listed as damaged, kept, and hides no other', () => {
  const disk = storeDailyTrips(3);
  disk.keyValues.set('trip/day-1', '{"id":"day-1"');
  const storage = openDisk(disk);
  expect(storage.trips.listSummaries({ limit: 9 })).toMatchObject([
    { id: 'day-2', isDamaged: false },
    { id: 'day-1', isDamaged: true, startedAt: getIsoAt(DAY_S), distanceM: 5000 },
    { id: 'day-0', isDamaged: false },
  ]);
  expect(storage.problems.list()).toMatchObject([{ type: 'damaged', location: 'trip/day-1' }]);
  expect(disk.keyValues.get('trip/day-1')).toBe('{"id":"day-1"');
});

test.each([
  ['index/2027-01', '[{"id":'],
  ['index/2027-02', '[null]'],
  ['indexMonths', '["January"]'],
])('a damaged %s is rebuilt from the records', (key, damagedText) => {
  const disk = storeDailyTrips(60);
  const expectedIds = listIds(disk);
  const intactText = disk.keyValues.get(key);
  disk.keyValues.set(key, damagedText);
  expect(listIds(disk)).toEqual(expectedIds);
  expect(disk.keyValues.get(key)).toBe(intactText);
});

test('a damaged index that cannot be rewritten still lists every trip', () => {
  const disk = storeDailyTrips(30);
  disk.keyValues.set('index/2027-01', '');
  disk.keyValues.writeError = new Error('Disk full.');
  expect(listIds(disk)).toHaveLength(30);
});
