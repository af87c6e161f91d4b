import { createHash } from 'node:crypto';
import { VirtualClock } from '../../dev/fakes/VirtualClock';
import { loadMp4Source, type PacketSource } from '../../dev/recorder/PacketSource';
import { createTestVideo, decodeVideos } from '../../dev/recorder/testing/testVideo';
import { recoverTrips } from '../drive/recoverTrips';
import type { Storage } from '../storage/openStorage';
import type { Clip } from '../storage/recordSchemas';
import { getClipTracePath, getRoutePath, getTripKey } from '../storage/storageLayout';
import { captureKills, cloneDisk, createDisk, dumpDisk, openDisk, type Disk } from '../storage/testing/Disk';
import { Timeline } from '../storage/Timeline';
import { createByteSource, findBox } from './mp4/mp4Boxes';
import { openVideoTrack } from './mp4/openVideoTrack';
import { createFaultPlan } from './testing/createFaultPlan';
import { FaultyDrive } from './testing/FaultyDrive';

jest.setTimeout(400_000);

const DRIVE_COUNT = 1_000;
const FRAME_MS = 200;
/** An impact's onset precedes the batch of samples that reports it. */
const ONSET_TOLERANCE_MS = 100;
const timeline = new Timeline(0, new VirtualClock().getEpochMs());

interface Outcome {
  drive: FaultyDrive;
  /** After the relaunch. */
  disk: Disk;
  storage: Storage;
  clips: Clip[];
  hasRecoveredImpact: boolean;
  readableRanges: { startMs: number; endMs: number }[];
}

const outcomes: Outcome[] = [];
let earlierDisk: Disk;

beforeAll(async () => {
  const video = createTestVideo({ size: '32x32', frameRateHz: 1000 / FRAME_MS });
  const source = await loadMp4Source(video, { isLooped: true });
  const earlierPlan = { ...createFaultPlan(0), faults: [] };
  earlierDisk = await new FaultyDrive(earlierPlan, createDisk(), source).run();
  for (let seed = 1; seed <= DRIVE_COUNT; seed++) outcomes.push(await runDrive(seed, source));
});

async function runDrive(seed: number, source: PacketSource): Promise<Outcome> {
  const drive = new FaultyDrive(createFaultPlan(seed), cloneDisk(earlierDisk), source);
  const { tripId } = drive.session;
  const disk = await killDuringRecovery(await drive.run(), drive);
  const storage = openDisk(disk);
  const report = await recoverTrips({ files: disk.files, clock: new VirtualClock() }, storage);
  const readableRanges = [];
  for (const { startMs, bytes } of drive.recordings.values()) {
    const file = bytes && createByteSource(bytes);
    const track = file && findBox(file, 'moov') && (await openVideoTrack(file));
    if (track) readableRanges.push({ startMs, endMs: startMs + track.durationMs });
  }
  const clips = storage.clips.listForTrip(tripId);
  return { drive, disk, storage, clips, hasRecoveredImpact: report.impact !== null, readableRanges };
}

/** The kill comes before the trip's final record, after which recovery has only its report left to return. */
async function killDuringRecovery(disk: Disk, { plan, session }: FaultyDrive): Promise<Disk> {
  if (plan.recoveryKillIndex === null) return disk;
  const recovered = cloneDisk(disk);
  const killedDisks = await captureKills(recovered, () =>
    recoverTrips({ files: recovered.files, clock: new VirtualClock() }, openDisk(recovered)),
  );
  const killedDisk = killedDisks[plan.recoveryKillIndex];
  const tripKey = getTripKey(session.tripId);
  return killedDisk?.keyValues.get(tripKey) === disk.keyValues.get(tripKey) ? killedDisk! : disk;
}

/** The plans of the drives that break a rule, which is all that is needed to repeat them. */
function findViolations(isViolated: (outcome: Outcome) => boolean) {
  return outcomes.filter(isViolated).map(({ drive }) => JSON.stringify(drive.plan));
}

function findCoveringClip(clips: Clip[], timestampMs: number) {
  return clips.find((clip) => {
    const ageMs = timestampMs - timeline.toTimestampMs(clip.triggerAt);
    return ageMs >= 0 && ageMs <= 10_000 + ONSET_TOLERANCE_MS;
  });
}

function getDurationMs(clip: Clip) {
  return Date.parse(clip.endAt) - Date.parse(clip.startAt);
}

/** Many drives make identical files, and each is decoded once. */
function measureDecodedDurationsMs(videos: Uint8Array[]) {
  const hashes = videos.map((bytes) => createHash('md5').update(bytes).digest('hex'));
  const uniqueHashes = Array.from(new Set(hashes));
  const decodedVideos = decodeVideos(uniqueHashes.map((hash) => videos[hashes.indexOf(hash)]!));
  return hashes.map((hash) => decodedVideos[uniqueHashes.indexOf(hash)]!.at(-1)!.positionMs + FRAME_MS);
}

test('the drives meet every kind of fault, and end in every kind of clip', () => {
  const faultTypes = outcomes.flatMap(({ drive }) => drive.struckFaults.map((fault) => fault.type));
  const clips = outcomes.flatMap((outcome) => outcome.clips);
  expect(new Set(faultTypes).size).toBe(10);
  expect(new Set(clips.map((clip) => clip.state))).toEqual(new Set(['saved', 'partial', 'failed']));
  expect(clips.some((clip) => clip.fileOffsetMs > 0)).toBe(true);
});

test('every drive that is not killed ends when it is stopped', () => {
  expect(
    findViolations(({ drive }) => !drive.isKilled && drive.session.store.getState().phase !== 'ended'),
  ).toEqual([]);
});

test('every trigger has a clip record, unless the process died before its first write', () => {
  const violations = findViolations(({ drive, clips }) =>
    drive.triggers.some(
      (trigger) =>
        trigger.isClipExpected &&
        (trigger.writeCount > 0 || !drive.isKilled) &&
        !findCoveringClip(clips, trigger.timestampMs),
    ),
  );
  expect(violations).toEqual([]);
});

test('a clip fails only when no footage from before its trigger is readable', () => {
  const violations = findViolations(({ clips, readableRanges }) =>
    clips.some((clip) => {
      const triggerMs = timeline.toTimestampMs(clip.triggerAt);
      const isReadable = readableRanges.some(
        ({ startMs, endMs }) => startMs < triggerMs && endMs > triggerMs - 10_000,
      );
      return clip.state === 'failed' && isReadable;
    }),
  );
  expect(violations).toEqual([]);
});

test('a clip shows the moment of its trigger whenever that is readable', () => {
  const violations = findViolations(({ clips, readableRanges }) =>
    clips.some((clip) => {
      const triggerMs = timeline.toTimestampMs(clip.triggerAt);
      const isReadable = readableRanges.some(
        ({ startMs, endMs }) => startMs <= triggerMs && triggerMs < endMs,
      );
      return isReadable && !(clip.startAt <= clip.triggerAt && clip.triggerAt < clip.endAt);
    }),
  );
  expect(violations).toEqual([]);
});

test('every clip that did not fail decodes up to its end', () => {
  const playableClips = outcomes.flatMap(({ clips, disk }) =>
    clips
      .filter((clip) => clip.state !== 'failed')
      .map((clip) => ({ clip, bytes: disk.files.readFile(clip.filePath) })),
  );
  const decodedDurationsMs = measureDecodedDurationsMs(playableClips.map(({ bytes }) => bytes));
  const truncatedClips = playableClips
    .filter(({ clip }, index) => decodedDurationsMs[index]! < clip.fileOffsetMs + getDurationMs(clip))
    .map(({ clip }) => clip);
  expect(findViolations(({ clips }) => clips.some((clip) => truncatedClips.includes(clip)))).toEqual([]);
});

test('no clip lasts over 20 s', () => {
  expect(findViolations(({ clips }) => clips.some((clip) => getDurationMs(clip) > 20_000))).toEqual([]);
});

test('no earlier trip or clip is harmed', () => {
  const { keyValues, files } = dumpDisk(earlierDisk);
  const records = Object.entries(keyValues).filter(([key]) => !key.startsWith('index'));
  expect(Object.keys(files).some((path) => path.endsWith('.mp4'))).toBe(true);
  for (const { disk } of outcomes) {
    expect(dumpDisk(disk)).toMatchObject({ keyValues: Object.fromEntries(records), files });
  }
});

test('no file is orphaned', () => {
  const violations = findViolations(({ storage, disk }) => {
    const clips = storage.clips.listAll();
    const referencedPaths = [
      ...storage.trips.listSummaries({ limit: 10 }).map((trip) => getRoutePath(trip.id)),
      ...clips.map((clip) => getClipTracePath(clip.id)),
      ...clips.filter((clip) => clip.state !== 'failed').map((clip) => clip.filePath),
    ];
    return disk.files.getFilePaths().some((path) => !referencedPaths.includes(path));
  });
  expect(violations).toEqual([]);
});

test('no clip stays saving, and no trip stays recording', () => {
  const violations = findViolations(
    ({ storage, clips }) =>
      clips.some((clip) => clip.state === 'saving') || storage.trips.getUnfinishedIds().length > 0,
  );
  expect(violations).toEqual([]);
});

test("History counts each trip's clips", () => {
  const violations = findViolations(({ drive, storage, clips }) => {
    const summary = storage.trips.listSummaries({ limit: 10 }).find(({ id }) => id === drive.session.tripId);
    return summary?.clipCount !== clips.filter((clip) => clip.state !== 'failed').length;
  });
  expect(violations).toEqual([]);
});

test('every impact reaches Emergency contacts, unless the process died before a record could be written', () => {
  const violations = findViolations(({ drive, hasRecoveredImpact }) =>
    drive.triggers.some((trigger) => {
      const isUnwritten = drive.isKilled && trigger.keyValueWriteCount === 0;
      const hasOpened = drive.emergencyTimestampsMs.some((timestampMs) => timestampMs >= trigger.timestampMs);
      return trigger.cause === 'impact' && !isUnwritten && !hasOpened && !hasRecoveredImpact;
    }),
  );
  expect(violations).toEqual([]);
});
