import { NewerFormatError } from './openStorage';
import { createDisk, dumpDisk, openDisk, restoreDisk } from './testing/Disk';
import format1 from './testing/format1.json';
import {
  buildClip,
  buildDiagnosis,
  buildEvent,
  buildRoute,
  buildTrip,
  storeCompleteTrip,
} from './testing/recordBuilders';

test('a fresh install is marked as format 1', () => {
  const disk = createDisk();
  openDisk(disk);
  expect(dumpDisk(disk)).toEqual({ keyValues: { formatVersion: '1' }, files: {} });
});

test('data of a newer format is refused and left unchanged', () => {
  const disk = createDisk();
  storeCompleteTrip(disk, 'trip-1');
  disk.keyValues.set('formatVersion', '2');
  disk.keyValues.set('deletingTripIds', 'trip-1');
  const expectedDump = dumpDisk(disk);
  expect(() => openDisk(disk)).toThrow(NewerFormatError);
  expect(dumpDisk(disk)).toEqual(expectedDump);
});

test('a damaged format version is reported, and hides no trip', () => {
  const disk = createDisk();
  storeCompleteTrip(disk, 'trip-1');
  disk.keyValues.set('formatVersion', '\u0000');
  const storage = openDisk(disk);
  expect(storage.problems.list()).toMatchObject([{ type: 'damaged', location: 'formatVersion' }]);
  expect(storage.trips.getTotals().tripCount).toBe(1);
});

test('storage opens on a disk that rejects writes, and reports that', () => {
  const disk = createDisk();
  disk.keyValues.writeError = new Error('Disk full.');
  expect(openDisk(disk).problems.list()).toEqual([
    { type: 'failed', location: 'formatVersion', message: 'Error: Disk full.' },
  ]);
});

test('usage adds up the videos and routes', () => {
  const disk = createDisk();
  storeCompleteTrip(disk, 'trip-1');
  expect(storeCompleteTrip(disk, 'trip-2').getUsage()).toEqual({
    tripCount: 2,
    clipCount: 4,
    clipBytes: 400,
    routeBytes: 2 * 30 * 28,
    freeBytes: disk.files.freeBytes,
  });
});

// format1.json is what format 1 wrote. Never regenerate it: every later version must open it as it is.
describe('the format 1 fixture', () => {
  const openFixture = () => openDisk(restoreDisk(format1));

  test('has its settings', () => {
    expect(openFixture().settings.getState()).toMatchObject({
      safetyAccepted: true,
      insurerPhone: '0120-000-000',
      calibration: { horizonY: 0.5, bonnetY: 0.9 },
    });
  });

  test('lists its trips without a problem', () => {
    const storage = openFixture();
    expect(storage.trips.listSummaries({ limit: 9 })).toMatchObject([
      { id: 'trip-2', state: 'recording', score: null, clipCount: 0 },
      { id: 'trip-1', state: 'finished', score: 96, clipCount: 1, outline: { length: 3 } },
    ]);
    expect(storage.problems.list()).toEqual([]);
  });

  test("has its finished trip's record, route, event and diagnosis", () => {
    const { trips } = openFixture();
    expect(trips.getRecord('trip-1')).toEqual(buildTrip({ diagnosisId: 'trip-1-diagnosis' }));
    expect(trips.readRoute('trip-1').getDisplayPoints()).toEqual(buildRoute(3));
    expect(trips.getEvents('trip-1')).toEqual([buildEvent()]);
    expect(trips.getDiagnosis('trip-1')).toEqual(buildDiagnosis('trip-1', 96));
  });

  test('has its clip and trace', () => {
    const { clips } = openFixture();
    expect(clips.listForTrip('trip-1')).toEqual([buildClip()]);
    expect(clips.readTrace({ id: 'clip-1' })).toEqual([{ offsetMs: -100, forceG: 3.2, speedKmh: null }]);
  });

  test('has the work that its process left unfinished', () => {
    const { trips, clips } = openFixture();
    expect(trips.getUnfinishedIds()).toEqual(['trip-2']);
    expect(clips.listSaving()).toMatchObject([{ id: 'clip-2' }]);
  });
});
