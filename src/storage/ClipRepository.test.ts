import { captureKills, cloneDisk, createDisk, dumpDisk, openDisk } from './testing/Disk';
import { buildClip, getIsoAt, storeCompleteTrip } from './testing/recordBuilders';

test("a trip's clips are listed in the order of their triggers", () => {
  const { clips } = openDisk(createDisk());
  clips.save(buildClip({ id: 'late', triggerAt: getIsoAt(200) }));
  clips.save(buildClip({ id: 'early', triggerAt: getIsoAt(100) }));
  clips.save(buildClip({ id: 'other', tripId: 'trip-2' }));
  expect(clips.listForTrip('trip-1').map(({ id }) => id)).toEqual(['early', 'late']);
});

test('a clip is listed as saving until it is final', () => {
  const { clips } = openDisk(createDisk());
  clips.save(buildClip({ state: 'saving' }));
  expect(clips.listSaving()).toHaveLength(1);
  clips.save(buildClip({ state: 'partial' }));
  expect(clips.listSaving()).toEqual([]);
});

test('a damaged clip is reported and hides no other', () => {
  const disk = createDisk();
  const { clips, trips } = storeCompleteTrip(disk, 'trip-1');
  disk.keyValues.set('clip/trip-1-a', '{"id":"trip-1-a"}');
  expect(clips.listForTrip('trip-1').map(({ id }) => id)).toEqual(['trip-1-b']);
  expect(trips.hasDamagedData('trip-1')).toBe(true);
});

test('a damaged list of clip ids hides no clip', () => {
  const disk = createDisk();
  const { clips } = storeCompleteTrip(disk, 'trip-1');
  disk.keyValues.set('clipIds/trip-1', '\u0000rip-1-a\ntrip-1-b');
  expect(clips.listForTrip('trip-1')).toHaveLength(2);
});

test('a trace keeps its unknown values', () => {
  const { clips } = openDisk(createDisk());
  clips.appendTrace('clip-1', [{ offsetMs: -100, forceG: null, speedKmh: 42.5 }]);
  clips.appendTrace('clip-1', [{ offsetMs: 0, forceG: 3.125, speedKmh: NaN }]);
  expect(clips.readTrace({ id: 'clip-1' })).toEqual([
    { offsetMs: -100, forceG: null, speedKmh: 42.5 },
    { offsetMs: 0, forceG: 3.125, speedKmh: null },
  ]);
});

test("deleting a clip removes its record and files, and lowers the trip's clip count", () => {
  const disk = createDisk();
  const { clips, trips } = storeCompleteTrip(disk, 'trip-1');
  clips.delete('trip-1-a');
  expect(JSON.stringify(dumpDisk(disk))).not.toContain('trip-1-a');
  expect(trips.getTotals()).toMatchObject({ clipCount: 1, clipBytes: 100 });
});

test('deleting a clip is completed at the next launch after a kill at any step', async () => {
  const disk = createDisk();
  const { clips } = storeCompleteTrip(disk, 'trip-1');
  const [, ...killedDisks] = await captureKills(disk, () => clips.delete('trip-1-a'));
  for (const killedDisk of killedDisks) {
    openDisk(killedDisk);
    expect(dumpDisk(killedDisk)).toEqual(dumpDisk(disk));
  }
});

test('a segment that two clips share is deleted with the second', () => {
  const disk = createDisk();
  const { clips } = openDisk(disk);
  const filePath = 'buffer/trip-1/1.mp4';
  disk.files.writeFile(filePath, new Uint8Array(9));
  for (const id of ['a', 'b']) clips.save(buildClip({ id, filePath }));
  clips.delete('a');
  const diskAfterFirst = cloneDisk(disk);
  clips.delete('b');
  expect([diskAfterFirst.files.getFilePaths(), disk.files.getFilePaths()]).toEqual([[filePath], []]);
});
