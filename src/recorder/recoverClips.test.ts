import { loadMp4Source, type PacketSource } from '../../dev/recorder/PacketSource';
import type { KillMode } from '../../dev/recorder/SimulatedRecording';
import { createTestVideo, decodeFrames } from '../../dev/recorder/testing/testVideo';
import { captureKills, cloneDisk, createDisk, dumpDisk, type Disk } from '../storage/testing/Disk';
import { buildEvent, storeCompleteTrip } from '../storage/testing/recordBuilders';
import { RecorderHarness, relaunch, TRIP_ID } from './testing/RecorderHarness';

const FRAME_MS = 100;
let video: Uint8Array;
let source: PacketSource;
beforeAll(async () => {
  video = createTestVideo({ durationS: 60 });
  source = await loadMp4Source(video, { isLooped: true });
});

async function killDuringSave(triggerMs: number, killMs: number, mode: KillMode) {
  const harness = new RecorderHarness(source);
  await harness.triggerAt(triggerMs, 'impact');
  await harness.clock.advanceTo(killMs);
  return { harness, disk: await harness.kill(mode) };
}

function listBufferPaths({ files }: Disk) {
  return files.getFilePaths().filter((path) => path.startsWith('buffer/'));
}

// The first segment's first frame is at 1 s.
test('a recording that is readable to its last second gives a partial clip up to then', async () => {
  const { harness, disk } = await killDuringSave(35_000, 38_600, 'readableToLastSecond');
  const { clips } = await relaunch(disk);
  expect(clips.map((clip) => [clip.state, harness.getRangeMs(clip)])).toEqual([
    ['partial', [25_000, 38_000]],
  ]);
  expect(listBufferPaths(disk)).toEqual([]);
});

test('a fragmented recording is kept whole, and the clip is its range of complete fragments', async () => {
  const { harness, disk } = await killDuringSave(35_000, 43_000, 'fragmented');
  const clip = (await relaunch(disk)).clips[0]!;
  const firstFrame = decodeFrames(disk.files.readFile(clip.filePath))[clip.fileOffsetMs / FRAME_MS];
  expect([clip.state, harness.getRangeMs(clip)]).toEqual(['partial', [25_000, 41_000]]);
  expect(firstFrame!.hash).toBe(decodeFrames(video)[25_000 / FRAME_MS]!.hash);
  expect(listBufferPaths(disk)).toEqual([clip.filePath]);
});

test('an unreadable recording gives a failed clip', async () => {
  const { disk } = await killDuringSave(35_000, 38_000, 'unreadable');
  const { storage } = await relaunch(disk);
  expect(storage.clips.listForTrip(TRIP_ID)).toMatchObject([{ cause: 'impact', state: 'failed' }]);
  expect(listBufferPaths(disk)).toEqual([]);
});

test('an unreadable recording does not cost the segment before it', async () => {
  const { harness, disk } = await killDuringSave(125_000, 126_000, 'unreadable');
  const { clips } = await relaunch(disk);
  expect(clips.map((clip) => [clip.state, harness.getRangeMs(clip)])).toEqual([
    ['partial', [115_000, 121_000]],
  ]);
});

test('a full disk at launch keeps the segment as the clip', async () => {
  const { disk } = await killDuringSave(35_000, 38_000, 'readableToLastSecond');
  disk.files.freeBytes = 100;
  const { clips } = await relaunch(disk);
  expect(clips).toMatchObject([{ state: 'partial', fileOffsetMs: 24_000 }]);
  expect(disk.files.getFilePaths()).toEqual([clips[0]!.filePath]);
});

test("a kill at any step after a trigger's first write keeps its clip", async () => {
  const harness = new RecorderHarness(source);
  await harness.clock.advanceTo(15_000);
  const [, ...killedDisks] = await captureKills(harness, () =>
    harness.recorder.trigger('manual', 15_000, null),
  );
  expect(killedDisks.length).toBeGreaterThan(2);
  for (const disk of killedDisks) {
    expect((await relaunch(disk)).storage.clips.listForTrip(TRIP_ID)).toMatchObject([
      { cause: 'manual', state: 'failed' },
    ]);
  }
});

test('a kill at any step of writing a clip keeps all its footage', async () => {
  const harness = new RecorderHarness(source);
  await harness.triggerAt(15_000);
  await harness.clock.advanceTo(25_100);
  // The first two writes are the simulated recorder's, which finalize the segment.
  const [, , ...killedDisks] = await captureKills(harness, () => harness.clock.advanceTo(25_500));
  expect(killedDisks.length).toBeGreaterThan(4);
  for (const disk of killedDisks) {
    const [clip] = (await relaunch(disk)).storage.clips.listForTrip(TRIP_ID);
    expect(disk.files.readFile(clip!.filePath)).toHaveLength(harness.files.readFile(clip!.filePath).length);
    expect(listBufferPaths(disk)).toEqual([]);
  }
});

test('a kill at any step of recovery changes nothing in the end', async () => {
  const { disk } = await killDuringSave(35_000, 43_000, 'fragmented');
  for (const killedDisk of await captureKills(disk, () => relaunch(disk))) {
    await relaunch(killedDisk);
    expect(dumpDisk(killedDisk)).toEqual(dumpDisk(disk));
  }
});

test('an upgrade to an impact survives a kill before its record', async () => {
  const harness = new RecorderHarness(source);
  await harness.triggerAt(15_000, 'minorImpact');
  harness.keyValues.writeError = new Error('I/O error.');
  await harness.triggerAt(16_000, 'impact');
  expect((await relaunch(await harness.kill('readableToLastSecond'))).clips).toMatchObject([
    { cause: 'impact' },
  ]);
});

test('an impact of which only the event was stored gets its clip', async () => {
  const harness = new RecorderHarness(source);
  await harness.clock.advanceTo(15_100);
  harness.storage.trips.addEvent(
    buildEvent({ type: 'impact', t: harness.timeline.toIso(15_000), lat: 35.1 }),
  );
  const { clips } = await relaunch(await harness.kill('readableToLastSecond'));
  expect(clips).toMatchObject([{ cause: 'impact', state: 'partial', lat: 35.1 }]);
});

test('an impact within another clip gets no second one', async () => {
  const harness = new RecorderHarness(source);
  await harness.triggerAt(15_000, 'manual');
  await harness.clock.advanceTo(18_000);
  harness.storage.trips.addEvent(buildEvent({ type: 'impact', t: harness.timeline.toIso(17_000) }));
  expect((await relaunch(await harness.kill('readableToLastSecond'))).clips).toHaveLength(1);
});

test('footage is kept for the next launch when its record cannot be written', async () => {
  const { disk } = await killDuringSave(35_000, 38_000, 'readableToLastSecond');
  disk.keyValues.writeError = new Error('I/O error.');
  await relaunch(disk);
  expect((await relaunch(cloneDisk(disk))).clips).toMatchObject([{ state: 'partial' }]);
});

test('a buffer without a trigger is deleted', async () => {
  const harness = new RecorderHarness(source);
  await harness.clock.advanceTo(15_000);
  const { files, clips } = await relaunch(await harness.kill('readableToLastSecond'));
  expect([files.listNames('buffer'), clips]).toEqual([[], []]);
});

test('a launch with nothing unfinished writes nothing', async () => {
  const disk = createDisk();
  storeCompleteTrip(disk, 'trip-1');
  expect(await captureKills(disk, () => relaunch(disk))).toEqual([]);
});
