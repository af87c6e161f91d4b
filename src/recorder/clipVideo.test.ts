import { loadMp4Source, type PacketSource } from '../../dev/recorder/PacketSource';
import {
  createTestVideo,
  decodeFrames,
  decodeVideos,
  probeVideo,
  type DecodedFrame,
} from '../../dev/recorder/testing/testVideo';
import type { Clip } from '../storage/recordSchemas';
import { createByteSource, listBoxes } from './mp4/mp4Boxes';
import { RecorderHarness } from './testing/RecorderHarness';

const FRAME_MS = 100;
/** A cut after a reference frame also drops the B-frames that precede it in time. */
const END_TOLERANCE_MS = 3 * FRAME_MS;

interface SourceVideo {
  source: PacketSource;
  hashes: string[];
}

async function loadVideo(bytes: Uint8Array): Promise<SourceVideo> {
  return { source: await loadMp4Source(bytes), hashes: decodeFrames(bytes).map((frame) => frame.hash) };
}

/** For each decoded frame: its time according to the clip, and the time of the same picture in the source. */
function getFrameTimes(
  harness: RecorderHarness,
  clip: Clip,
  { hashes }: SourceVideo,
  frames = decodeFrames(harness.files.readFile(clip.filePath)),
) {
  return {
    clipTimesMs: frames.map((frame) => harness.getRangeMs(clip)[0] + frame.positionMs),
    sourceTimesMs: frames.map((frame) => hashes.indexOf(frame.hash) * FRAME_MS),
  };
}

function listTimesMs(startMs: number, endMs: number, stepMs = FRAME_MS) {
  return Array.from(
    { length: Math.ceil((endMs - startMs) / stepMs) },
    (_, index) => startMs + index * stepMs,
  );
}

let video: SourceVideo;
beforeAll(async () => {
  video = await loadVideo(createTestVideo({ durationS: 150 }));
});

describe('around a rollover', () => {
  // The first segment starts at 1 s and stops at 121 s, and the second starts at 122 s.
  const isInGap = (timeMs: number) => timeMs >= 121_000 && timeMs < 122_000;
  const triggerTimesMs = [...listTimesMs(110_000, 120_000, 1_100), ...listTimesMs(120_000, 133_000, 100)];

  const recordings: { harness: RecorderHarness; clip: Clip }[] = [];
  let decodedClips: DecodedFrame[][];

  beforeAll(async () => {
    for (const triggerMs of triggerTimesMs) {
      const harness = new RecorderHarness(video.source);
      recordings.push({ harness, clip: await harness.recordClipAt(triggerMs) });
    }
    decodedClips = decodeVideos(recordings.map(({ harness, clip }) => harness.files.readFile(clip.filePath)));
  });

  test.each(triggerTimesMs)('a trigger at %d ms keeps every recorded frame at its time', (triggerMs) => {
    const index = triggerTimesMs.indexOf(triggerMs);
    const { harness, clip } = recordings[index]!;
    const [startMs, endMs] = harness.getRangeMs(clip);
    const isRolledOver = triggerMs >= 121_000;
    const isRecorded = (timeMs: number) => !(isRolledOver && isInGap(timeMs));
    const keyFrameMs = Math.ceil((triggerMs - 10_000) / 1000) * 1000;
    const expectedTimesMs = listTimesMs(keyFrameMs, endMs).filter(isRecorded);

    expect(clip.state).toBe('saved');
    expect(startMs).toBe(expectedTimesMs[0]);
    expect(triggerMs + 10_000 - endMs).toBeGreaterThanOrEqual(0);
    expect(triggerMs + 10_000 - endMs).toBeLessThanOrEqual(END_TOLERANCE_MS);
    expect(getFrameTimes(harness, clip, video, decodedClips[index])).toEqual({
      clipTimesMs: expectedTimesMs,
      sourceTimesMs: expectedTimesMs,
    });
  });

  test("the file's duration includes the gap", async () => {
    const harness = new RecorderHarness(video.source);
    const clip = await harness.recordClipAt(125_000);
    expect(Number(probeVideo(harness.files.readFile(clip.filePath)).format.duration)).toBe(20);
  });
});

describe('the file', () => {
  async function recordFile(source = video.source) {
    const harness = new RecorderHarness(source);
    return harness.files.readFile((await harness.recordClipAt(15_000)).filePath);
  }

  test('has one video stream and no audio', async () => {
    expect(probeVideo(await recordFile()).streams.map((stream) => stream.codec_type)).toEqual(['video']);
  });

  test('is a regular MP4 with its index first', async () => {
    const boxes = listBoxes(createByteSource(await recordFile()));
    expect(boxes.map((box) => box.type)).toEqual(['ftyp', 'moov', 'mdat']);
  });

  test('lasts exactly 20 s when its window starts on a key frame', async () => {
    expect(Number(probeVideo(await recordFile()).format.duration)).toBe(20);
  });

  test('was created at the time of its first frame', async () => {
    expect(probeVideo(await recordFile()).format.tags.creation_time).toBe('2027-01-10T05:00:05.000000Z');
  });

  test("keeps the recording's rotation", async () => {
    const bytes = await recordFile({ ...video.source, format: { ...video.source.format, rotation: 90 } });
    // ffprobe measures anticlockwise.
    expect(probeVideo(bytes).streams[0]!.side_data_list![0]!.rotation).toBe(-90);
  });
});

test('an HEVC clip that starts in an open GOP decodes without a missing frame', async () => {
  const codecArguments = [
    '-c:v',
    'libx265',
    '-x265-params',
    'open-gop=1:scenecut=0:b-adapt=0:log-level=none',
  ];
  const hevcVideo = await loadVideo(createTestVideo({ size: '64x64', codecArguments }));
  const harness = new RecorderHarness(hevcVideo.source);
  const clip = await harness.recordClipAt(15_500);
  const expectedTimesMs = listTimesMs(6_000, harness.getRangeMs(clip)[1]);
  expect(getFrameTimes(harness, clip, hevcVideo).sourceTimesMs).toEqual(expectedTimesMs);
});

test('with key frames 8 s apart, the clip starts at the nearer one and still lasts at most 20 s', async () => {
  const source = await loadMp4Source(createTestVideo({ durationS: 40, keyFrameIntervalS: 8 }));
  const harness = new RecorderHarness(source);
  const [startMs, endMs] = harness.getRangeMs(await harness.recordClipAt(27_000));
  expect(startMs).toBe(16_000);
  expect(endMs).toBeGreaterThanOrEqual(36_000 - END_TOLERANCE_MS);
  expect(endMs).toBeLessThanOrEqual(36_000);
});

test('when the camera reopens in another format, the clip is the part that shows the trigger', async () => {
  const largerVideo = await loadVideo(createTestVideo({ durationS: 40, size: '96x64' }));
  const harness = new RecorderHarness(video.source);
  await harness.detachAt(20_000);
  harness.openCamera(largerVideo.source);
  const clip = await harness.recordClipAt(24_000);
  expect(clip.state).toBe('partial');
  expect(getFrameTimes(harness, clip, largerVideo).sourceTimesMs).toEqual(listTimesMs(21_000, 34_000));
});

test("a clip right after another has its 10 s before, apart from the first clip's rollover", async () => {
  const harness = new RecorderHarness(video.source);
  await harness.recordClipAt(15_000);
  const clip = await harness.recordClipAt(26_000);
  expect(getFrameTimes(harness, clip, video).sourceTimesMs).toEqual([
    ...listTimesMs(16_000, 25_000),
    ...listTimesMs(26_000, 36_000),
  ]);
});
