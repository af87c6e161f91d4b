import { loadMp4Source, type PacketSource } from '../../dev/recorder/PacketSource';
import { createTestVideo } from '../../dev/recorder/testing/testVideo';
import type { VideoRecorder, VideoRecording } from '../devices/VideoRecorder';
import { RecorderHarness } from './testing/RecorderHarness';

let source: PacketSource;
beforeAll(async () => {
  source = await loadMp4Source(createTestVideo(), { isLooped: true });
});

async function getStateAt(harness: RecorderHarness, timestampMs: number) {
  await harness.clock.advanceTo(timestampMs);
  return harness.recorder.getStatus(timestampMs).buffer;
}

async function hasRolledOverAt(harness: RecorderHarness, timestampMs: number) {
  await harness.clock.advanceTo(timestampMs);
  return harness.hasRolledOver();
}

async function attachAtTwoSeconds(recorder: VideoRecorder) {
  const harness = new RecorderHarness(source);
  await harness.detachAt(1_800);
  harness.recorder.attach(recorder);
  return harness;
}

// The first segment's first frame is at 1 s.
describe('the state', () => {
  test('is filling until 10 s are buffered', async () => {
    const harness = new RecorderHarness(source);
    expect([await getStateAt(harness, 10_999), await getStateAt(harness, 11_000)]).toEqual([
      'filling',
      'ready',
    ]);
  });

  test('stays ready through a rollover', async () => {
    expect(await getStateAt(new RecorderHarness(source), 121_500)).toBe('ready');
  });

  test('is off without a camera, and filling after it reopens', async () => {
    const harness = new RecorderHarness(source);
    await harness.detachAt(20_000);
    expect(await getStateAt(harness, 21_000)).toBe('off');
    harness.openCamera();
    expect(await getStateAt(harness, 25_000)).toBe('filling');
  });
});

describe('a rollover', () => {
  test('happens after 2 minutes', async () => {
    const harness = new RecorderHarness(source);
    expect([await hasRolledOverAt(harness, 120_999), await hasRolledOverAt(harness, 122_000)]).toEqual([
      false,
      true,
    ]);
  });

  test('waits for the end of an open clip', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(120_000);
    expect([await hasRolledOverAt(harness, 129_999), await hasRolledOverAt(harness, 131_000)]).toEqual([
      false,
      true,
    ]);
  });

  test('waits while it is deferred', async () => {
    const harness = new RecorderHarness(source);
    harness.recorder.setRolloverDeferred(true);
    expect(await hasRolledOverAt(harness, 150_000)).toBe(false);
    harness.recorder.setRolloverDeferred(false);
    expect(await hasRolledOverAt(harness, 152_000)).toBe(true);
  });

  test('is deferred to 4 minutes at most', async () => {
    const harness = new RecorderHarness(source);
    harness.recorder.setRolloverDeferred(true);
    expect([await hasRolledOverAt(harness, 240_999), await hasRolledOverAt(harness, 242_000)]).toEqual([
      false,
      true,
    ]);
  });
});

describe('a finished segment', () => {
  test('is deleted once no trigger can reach it', async () => {
    const harness = new RecorderHarness(source);
    await harness.clock.advanceTo(132_000);
    expect(harness.getSegmentPaths()).toHaveLength(2);
    await harness.clock.advanceTo(133_000);
    expect(harness.getSegmentPaths()).toHaveLength(1);
  });

  test('is kept while a clip needs it', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(130_000);
    await harness.clock.advanceTo(139_000);
    expect(harness.getSegmentPaths()).toHaveLength(2);
  });

  test('leaves nothing behind in an hour', async () => {
    const harness = new RecorderHarness(null);
    await harness.clock.advanceTo(3_650_000);
    expect(harness.files.getFilePaths()).toEqual([
      expect.stringMatching(/mp4$/),
      expect.stringMatching(/start$/),
    ]);
  });
});

describe('the watchdog', () => {
  async function stallAtTwentySeconds() {
    const harness = new RecorderHarness(source);
    await harness.clock.advanceTo(20_500);
    harness.videoRecorder.stall();
    return harness;
  }

  test('reports a file that has not grown for 12 s', async () => {
    const harness = await stallAtTwentySeconds();
    expect([await getStateAt(harness, 31_900), await getStateAt(harness, 33_000)]).toEqual([
      'ready',
      'failed',
    ]);
  });

  test('asks for the camera to be reopened only after a new recording has stalled too', async () => {
    const harness = await stallAtTwentySeconds();
    await harness.clock.advanceTo(40_000);
    expect(harness.stallCount).toBe(0);
    await harness.clock.advanceTo(47_000);
    expect(harness.stallCount).toBe(1);
  });

  test('claims no readiness until the reopened camera has filled the buffer', async () => {
    const harness = await stallAtTwentySeconds();
    await harness.detachAt(47_000);
    harness.openCamera();
    const states = [
      await getStateAt(harness, 48_000),
      await getStateAt(harness, 52_000),
      await getStateAt(harness, 58_000),
    ];
    expect(states).toEqual(['failed', 'filling', 'ready']);
  });

  test('restarts a recording that ends with an error', async () => {
    const harness = new RecorderHarness(source);
    await harness.clock.advanceTo(20_500);
    harness.files.writeError = new Error('I/O error.');
    expect(await getStateAt(harness, 21_500)).toBe('failed');
    harness.files.writeError = null;
    expect([await getStateAt(harness, 35_000), harness.stallCount]).toEqual(['ready', 0]);
  });

  test('backs off when reopening the camera does not help', async () => {
    const harness = await attachAtTwoSeconds({
      startRecording: () => Promise.reject(new Error('No encoder.')),
    });
    await harness.clock.advanceBy(120_000);
    expect(harness.stallCount).toBe(5);
  });

  test('does not reopen the camera for a full disk', async () => {
    const harness = new RecorderHarness(source);
    harness.files.freeBytes = 0;
    expect([await getStateAt(harness, 60_000), harness.stallCount]).toEqual(['failed', 0]);
  });

  test('gives up on a start after 5 s', async () => {
    const harness = await attachAtTwoSeconds({ startRecording: () => new Promise(() => undefined) });
    expect([await getStateAt(harness, 6_999), await getStateAt(harness, 7_000)]).toEqual([
      'filling',
      'failed',
    ]);
  });

  test('stops a recording that starts after its timeout', async () => {
    const stop = jest.fn();
    const startResolvers: ((recording: VideoRecording) => void)[] = [];
    const harness = await attachAtTwoSeconds({
      startRecording: () => new Promise((resolve) => startResolvers.push(resolve)),
    });
    await harness.clock.advanceTo(7_500);
    startResolvers[0]!({ startTimestampMs: 7_500, stop });
    await harness.clock.advanceBy(0);
    expect(stop).toHaveBeenCalledTimes(1);
  });

  test('ends a clip whose recording never reports its end', async () => {
    const harness = await attachAtTwoSeconds({
      startRecording: async () => ({ startTimestampMs: 2_000, stop: jest.fn() }),
    });
    await harness.triggerAt(13_000);
    await harness.clock.advanceTo(32_000);
    expect(harness.finishedClips).toMatchObject([{ state: 'failed' }]);
  });
});
