import { captureKills, createDisk, dumpDisk, openDisk } from './testing/Disk';
import {
  buildClip,
  buildDiagnosis,
  buildEvent,
  buildTrip,
  getIsoAt,
  storeCompleteTrip,
} from './testing/recordBuilders';

const RECORDING = { state: 'recording', endedAt: null } as const;

describe('records', () => {
  test('a trip survives a relaunch', () => {
    const disk = createDisk();
    openDisk(disk).trips.save(buildTrip());
    expect(openDisk(disk).trips.getRecord('trip-1')).toEqual(buildTrip());
  });

  test.each([{ distanceM: NaN }, { id: '../clips' }, { startedAt: 'today' }])(
    'a trip with %o is refused',
    (fields) => {
      const disk = createDisk();
      expect(() => openDisk(disk).trips.save(buildTrip(fields))).toThrow('The record is invalid');
      expect(disk.keyValues.getKeys()).toEqual(['formatVersion']);
    },
  );

  test('a trip is unfinished until it is saved as ended', () => {
    const { trips } = openDisk(createDisk());
    trips.save(buildTrip(RECORDING));
    expect(trips.getUnfinishedIds()).toEqual(['trip-1']);
    trips.save(buildTrip());
    expect(trips.getUnfinishedIds()).toEqual([]);
  });

  test("a running trip's progress is one write, and does not refresh the screens", async () => {
    const disk = createDisk();
    const { trips, revision } = openDisk(disk);
    trips.save(buildTrip(RECORDING));
    const startRevision = revision.getState();
    expect(
      await captureKills(disk, () => trips.save(buildTrip({ ...RECORDING, distanceM: 6000 }))),
    ).toHaveLength(1);
    expect(revision.getState()).toBe(startRevision);
  });

  test('ending a trip refreshes the screens', () => {
    const { trips, revision } = openDisk(createDisk());
    trips.save(buildTrip(RECORDING));
    const startRevision = revision.getState();
    trips.save(buildTrip());
    expect(revision.getState()).not.toBe(startRevision);
  });

  test('a kill while a trip ends leaves it unfinished, or finished with the right totals', async () => {
    const disk = createDisk();
    const { trips } = openDisk(disk);
    trips.save(buildTrip({ ...RECORDING, distanceM: 0 }));
    for (const killedDisk of await captureKills(disk, () => trips.save(buildTrip({ distanceM: 5000 })))) {
      const relaunched = openDisk(killedDisk).trips;
      expect(relaunched.getTotals().distanceM).toBe(relaunched.getUnfinishedIds().length === 1 ? 0 : 5000);
    }
  });

  test('a kill while a trip starts leaves it listed and unfinished, or leaves nothing', async () => {
    const disk = createDisk();
    const { trips } = openDisk(disk);
    for (const killedDisk of await captureKills(disk, () => trips.save(buildTrip(RECORDING)))) {
      const relaunched = openDisk(killedDisk).trips;
      const expectedIds = relaunched.getRecord('trip-1') ? ['trip-1'] : [];
      expect(relaunched.getUnfinishedIds()).toEqual(expectedIds);
      expect(relaunched.listSummaries({ limit: 9 }).map(({ id }) => id)).toEqual(expectedIds);
    }
  });
});

describe('events', () => {
  test('are listed in time order', () => {
    const { trips } = openDisk(createDisk());
    for (const elapsedS of [30, 10, 20])
      trips.addEvent(buildEvent({ id: `at-${elapsedS}`, t: getIsoAt(elapsedS) }));
    expect(trips.getEvents('trip-1').map(({ id }) => id)).toEqual(['at-10', 'at-20', 'at-30']);
  });

  test('the thousandth costs no more to add than the thirtieth', () => {
    const disk = createDisk();
    const { trips } = openDisk(disk);
    const set = jest.spyOn(disk.keyValues, 'set');
    for (let index = 0; index < 1000; index++) trips.addEvent(buildEvent());
    const lengths = set.mock.calls.map(([, value]) => value.length);
    expect(Math.max(...lengths)).toBe(Math.max(...lengths.slice(0, 30)));
    expect(disk.keyValues.readCount).toBeLessThan(3 * 1000);
    expect(trips.getEvents('trip-1')).toHaveLength(1000);
  });

  test('a damaged one is reported and kept, and hides no other', () => {
    const disk = createDisk();
    const { trips } = storeCompleteTrip(disk, 'trip-1');
    const damagedText = disk.keyValues.get('events/trip-1/0')!.replace('"event-3"', '"event-3');
    disk.keyValues.set('events/trip-1/0', damagedText);
    expect(trips.getEvents('trip-1')).toHaveLength(59);
    expect(trips.hasDamagedData('trip-1')).toBe(true);
    expect(disk.keyValues.get('events/trip-1/0')).toBe(damagedText);
  });
});

describe('deletion', () => {
  function storeTwoTrips(secondStartedAt: string) {
    const disk = createDisk();
    storeCompleteTrip(disk, 'kept');
    const dumpWithoutTrip = dumpDisk(disk);
    return { disk, dumpWithoutTrip, storage: storeCompleteTrip(disk, 'deleted', secondStartedAt) };
  }

  test('leaves no key or file, and harms no other trip', () => {
    const { disk, dumpWithoutTrip, storage } = storeTwoTrips(getIsoAt(900));
    disk.files.writeFile('buffer/deleted/1.mp4', new Uint8Array(9));
    storage.trips.delete('deleted');
    expect(dumpDisk(disk)).toEqual(dumpWithoutTrip);
  });

  test.each([
    ['shares its month', getIsoAt(900)],
    ['is alone in its month', '2027-03-01T00:00:00.000Z'],
  ])(
    'of a trip that %s is completed at the next launch after a kill at any step',
    async (_name, startedAt) => {
      const { disk, dumpWithoutTrip, storage } = storeTwoTrips(startedAt);
      const [, ...killedDisks] = await captureKills(disk, () => storage.trips.delete('deleted'));
      expect(killedDisks.length).toBeGreaterThan(15);
      for (const killedDisk of killedDisks) {
        openDisk(killedDisk);
        expect(dumpDisk(killedDisk)).toEqual(dumpWithoutTrip);
      }
    },
  );

  test('that fails halfway throws, and is completed at the next launch', () => {
    const { disk, dumpWithoutTrip, storage } = storeTwoTrips(getIsoAt(900));
    disk.files.writeError = new Error('I/O error.');
    expect(() => storage.trips.delete('deleted')).toThrow('I/O error.');
    disk.files.writeError = null;
    openDisk(disk);
    expect(dumpDisk(disk)).toEqual(dumpWithoutTrip);
  });

  test('works on damaged records', () => {
    const { disk, dumpWithoutTrip, storage } = storeTwoTrips(getIsoAt(900));
    for (const key of ['trip/deleted', 'clip/deleted-a', 'events/deleted/0']) disk.keyValues.set(key, '{');
    storage.trips.delete('deleted');
    expect(dumpDisk(disk)).toEqual(dumpWithoutTrip);
  });

  test('of an id that is a path is refused', () => {
    expect(() => openDisk(createDisk()).trips.delete('')).toThrow('is not a record id');
  });

  test('by age keeps newer trips, running trips and trips with clips', () => {
    const { trips, clips } = openDisk(createDisk());
    trips.save(buildTrip({ id: 'old', startedAt: getIsoAt(-1) }));
    trips.save(buildTrip({ id: 'new', startedAt: getIsoAt(0) }));
    trips.save(buildTrip({ id: 'running', startedAt: getIsoAt(-2), ...RECORDING }));
    trips.save(buildTrip({ id: 'with-clip', startedAt: getIsoAt(-3) }));
    clips.save(buildClip({ tripId: 'with-clip' }));
    expect(trips.deleteOlderThan(getIsoAt(0))).toBe(1);
    expect(trips.listSummaries({ limit: 9 }).map(({ id }) => id)).toEqual(['new', 'running', 'with-clip']);
  });
});

test('a diagnosis survives a relaunch', () => {
  const disk = createDisk();
  storeCompleteTrip(disk, 'trip-1');
  expect(openDisk(disk).trips.getDiagnosis('trip-1')).toEqual(buildDiagnosis('trip-1', 96));
});
