import { createByteSource, listBoxes } from '../../src/recorder/mp4/mp4Boxes';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { VirtualClock } from '../fakes/VirtualClock';
import { loadMp4Source, type PacketSource } from './PacketSource';
import { SimulatedVideoRecorder } from './SimulatedVideoRecorder';
import { createTestVideo, decodeFrames } from './testing/testVideo';

const FILE_PATH = 'segment.mp4';
let source: PacketSource;
let sourceHashes: string[];

beforeAll(async () => {
  const video = createTestVideo({ durationS: 30 });
  source = await loadMp4Source(video, { isLooped: true });
  sourceHashes = decodeFrames(video).map((frame) => frame.hash);
});

/** Requests a recording at 2.3 s, and advances to `timestampMs`. */
async function recordUntil(timestampMs: number) {
  const clock = new VirtualClock();
  const files = new MemoryFileStore();
  const recorder = new SimulatedVideoRecorder({ clock, files, source });
  const onFinished = jest.fn();
  await clock.advanceTo(2_300);
  const [recording] = await Promise.all([
    recorder.startRecording(FILE_PATH, onFinished),
    clock.advanceTo(timestampMs),
  ]);
  const decodeHashes = () => decodeFrames(files.readFile(FILE_PATH)).map((frame) => frame.hash);
  return { clock, files, recorder, recording, onFinished, decodeHashes };
}

test("a recording holds the frames from the source's next key frame to its stop", async () => {
  const { clock, recording, decodeHashes } = await recordUntil(8_000);
  recording.stop();
  await clock.advanceBy(1_000);
  expect(recording.startTimestampMs).toBe(3_000);
  expect(decodeHashes()).toEqual(sourceHashes.slice(30, 80));
});

test('a looped source continues from its start', async () => {
  const { clock, recording, decodeHashes } = await recordUntil(33_000);
  recording.stop();
  await clock.advanceBy(1_000);
  expect(decodeHashes()).toEqual([...sourceHashes.slice(30), ...sourceHashes.slice(0, 30)]);
});

test('a recording finishes once, after the stop latency', async () => {
  const { clock, recording, onFinished } = await recordUntil(8_000);
  recording.stop();
  recording.stop();
  await clock.advanceBy(149);
  expect(onFinished).not.toHaveBeenCalled();
  await clock.advanceBy(1_000);
  expect(onFinished.mock.calls).toEqual([[null]]);
});

test('a second recording is rejected until the first has finished', async () => {
  const { recorder, recording } = await recordUntil(8_000);
  recording.stop();
  await expect(recorder.startRecording('other.mp4', jest.fn())).rejects.toThrow('already in progress');
});

test('closing finishes the recording and rejects later ones', async () => {
  const { clock, recorder, onFinished } = await recordUntil(8_000);
  await Promise.all([recorder.close(), clock.advanceBy(150)]);
  expect(onFinished).toHaveBeenCalledTimes(1);
  await expect(recorder.startRecording('other.mp4', jest.fn())).rejects.toThrow('closed');
});

test('a full disk ends the recording with an error', async () => {
  const { clock, files, onFinished } = await recordUntil(8_000);
  files.freeBytes = 0;
  await clock.advanceBy(2_000);
  expect(onFinished).toHaveBeenCalledWith(expect.any(Error));
});

describe('a kill', () => {
  test('can leave a file that is readable to its last second', async () => {
    const { recorder, decodeHashes } = await recordUntil(8_700);
    await recorder.kill('readableToLastSecond');
    expect(decodeHashes()).toEqual(sourceHashes.slice(30, 80));
  });

  test("can leave QuickTime's complete 10 s fragments", async () => {
    const { files, recorder, decodeHashes } = await recordUntil(29_000);
    await recorder.kill('fragmented');
    const boxTypes = listBoxes(createByteSource(files.readFile(FILE_PATH))).map((box) => box.type);
    expect(boxTypes).toEqual(['ftyp', 'mdat', 'moov', 'moof', 'mdat']);
    expect(decodeHashes()).toEqual(sourceHashes.slice(30, 230));
  });

  test('can leave an unreadable file', async () => {
    const { recorder, decodeHashes } = await recordUntil(8_700);
    await recorder.kill('unreadable');
    expect(decodeHashes).toThrow('moov atom not found');
  });

  test('is followed by no callback', async () => {
    const { clock, recorder, recording, onFinished } = await recordUntil(8_000);
    recording.stop();
    await recorder.kill('unreadable');
    await clock.advanceBy(1_000);
    expect(onFinished).not.toHaveBeenCalled();
  });
});
