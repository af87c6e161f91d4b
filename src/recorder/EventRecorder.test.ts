import { loadMp4Source, type PacketSource } from '../../dev/recorder/PacketSource';
import { createTestVideo } from '../../dev/recorder/testing/testVideo';
import { RecorderHarness, TRIP_ID } from './testing/RecorderHarness';

let source: PacketSource;
beforeAll(async () => {
  source = await loadMp4Source(createTestVideo(), { isLooped: true });
});

describe('a trigger', () => {
  test('stores a saving record at once', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000, 'impact', { lat: 35.1, lon: 136.9 });
    expect(harness.storage.clips.listForTrip(TRIP_ID)).toMatchObject([
      { cause: 'impact', state: 'saving', triggerAt: harness.timeline.toIso(15_000), lat: 35.1, lon: 136.9 },
    ]);
  });

  test('gives a saved clip of the 10 s before and after, within 1 s of its last frame', async () => {
    const harness = new RecorderHarness(source);
    const clip = await harness.recordClipAt(15_000);
    expect([clip.state, harness.getRangeMs(clip)]).toEqual(['saved', [5_000, 25_000]]);
    expect(harness.storage.clips.get(clip.id)).toEqual(clip);
  });

  test('while the buffer is still filling saves a shorter clip', async () => {
    const harness = new RecorderHarness(source);
    const clip = await harness.recordClipAt(4_000);
    expect([clip.state, harness.getRangeMs(clip)]).toEqual(['saved', [1_000, 14_000]]);
  });

  test.each([
    [24_999, 'ignored'],
    [25_001, 'started'],
  ])('at %d ms after one at 15 s is %s', async (timestampMs, expectedResult) => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000);
    expect(await harness.triggerAt(timestampMs)).toBe(expectedResult);
  });

  test("that arrives before the last clip's overdue timer causes no rollover at its own moment", async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000);
    await harness.clock.advanceTo(24_999);
    harness.recorder.trigger('impact', 25_001, null);
    await harness.clock.advanceTo(34_000);
    expect(harness.hasRolledOver()).toBe(false);
    await harness.clock.advanceTo(36_000);
    expect(harness.finishedClips.map((clip) => clip.cause)).toEqual(['manual', 'impact']);
  });

  test('by an impact makes a minor impact clip an impact clip', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000, 'minorImpact');
    expect(await harness.triggerAt(16_000, 'impact')).toBe('upgraded');
    await harness.clock.advanceTo(26_000);
    expect(harness.finishedClips).toMatchObject([{ cause: 'impact', state: 'saved' }]);
  });

  test('by an impact leaves a manual clip manual', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000, 'manual');
    expect(await harness.triggerAt(16_000, 'impact')).toBe('ignored');
  });

  test.each([
    [499_999_999, 'lowStorage'],
    [500_000_000, 'started'],
  ])('with %d free bytes is %s', async (freeBytes, expectedResult) => {
    const harness = new RecorderHarness(source);
    await harness.clock.advanceTo(15_000);
    harness.files.freeBytes = freeBytes;
    expect(harness.recorder.trigger('impact', 15_000, null)).toBe(expectedResult);
  });

  test('on a recorder that delivers no frame gives a failed clip without a file', async () => {
    const harness = new RecorderHarness(null);
    const clip = await harness.recordClipAt(15_000);
    expect([clip.state, harness.files.getSizeBytes(clip.filePath)]).toEqual(['failed', null]);
  });
});

describe('when the camera goes off', () => {
  test('an open clip is saved as partial', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000);
    await harness.detachAt(18_000);
    expect(harness.finishedClips.map((clip) => [clip.state, harness.getRangeMs(clip)])).toEqual([
      ['partial', [5_000, 18_000]],
    ]);
  });

  test('the save waits on no timer of ours', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000);
    const detached = harness.recorder.detach();
    jest.spyOn(harness.clock, 'setTimer').mockReturnValue(() => undefined);
    await Promise.all([detached, harness.clock.advanceBy(150)]);
    expect(harness.finishedClips).toHaveLength(1);
  });

  test('an impact saves the buffered footage as partial', async () => {
    const harness = new RecorderHarness(source);
    await harness.detachAt(20_000);
    await harness.triggerAt(24_000, 'impact');
    await harness.clock.advanceBy(0);
    expect(harness.finishedClips.map((clip) => [clip.state, harness.getRangeMs(clip)])).toEqual([
      ['partial', [14_000, 20_000]],
    ]);
  });

  test('an impact over 10 s later finds no footage', async () => {
    const harness = new RecorderHarness(source);
    await harness.detachAt(20_000);
    expect(await harness.triggerAt(30_200, 'impact')).toBe('noFootage');
  });

  test('a second tap does not save the same footage again', async () => {
    const harness = new RecorderHarness(source);
    await harness.detachAt(20_000);
    await harness.triggerAt(21_000);
    expect(await harness.triggerAt(22_000)).toBe('noFootage');
  });

  test('a later clip that spans the pause is partial', async () => {
    const harness = new RecorderHarness(source);
    await harness.detachAt(20_000);
    await harness.clock.advanceTo(24_000);
    harness.openCamera();
    const clip = await harness.recordClipAt(27_000);
    expect([clip.state, harness.getRangeMs(clip)]).toEqual(['partial', [17_000, 37_000]]);
  });
});

describe('when storage fails', () => {
  test('one failed write of the video is retried', async () => {
    const harness = new RecorderHarness(source);
    harness.files.beforeWrite = (path) => {
      if (!/^clips\/.*mp4$/.test(path)) return;
      harness.files.beforeWrite = null;
      throw new Error('I/O error.');
    };
    expect((await harness.recordClipAt(15_000)).state).toBe('saved');
  });

  test('a clip that cannot be written keeps its whole segment beyond the trip', async () => {
    const harness = new RecorderHarness(source);
    harness.files.beforeWrite = (path) => {
      if (path.startsWith('clips')) throw new Error('Disk full.');
    };
    const clip = await harness.recordClipAt(15_000);
    await harness.clock.advanceTo(60_000);
    await harness.finish();
    expect(clip).toMatchObject({ state: 'partial', fileOffsetMs: 4_000 });
    expect(harness.files.getFilePaths()).toEqual([clip.filePath]);
  });

  test('part of a video that could not be deleted at once is deleted when the trip ends', async () => {
    const harness = new RecorderHarness(source);
    harness.files.beforeWrite = (path) => {
      if (path.startsWith('clips') && harness.files.getSizeBytes(path)) throw new Error('I/O error.');
    };
    const clip = await harness.recordClipAt(15_000);
    harness.files.beforeWrite = null;
    await harness.finish();
    expect(harness.files.getFilePaths()).toEqual([clip.filePath]);
  });

  test('a record that cannot be written is reported once, and stored when storage recovers', async () => {
    const harness = new RecorderHarness(source);
    harness.keyValues.writeError = new Error('I/O error.');
    const clip = await harness.recordClipAt(15_000);
    harness.keyValues.writeError = null;
    await harness.clock.advanceBy(1_000);
    expect(harness.finishedClips).toEqual([clip]);
    expect(harness.storage.clips.listForTrip(TRIP_ID)).toEqual([clip]);
  });

  test('a segment that cannot be opened is kept whole', async () => {
    const harness = new RecorderHarness(source);
    jest.spyOn(harness.files, 'openReader').mockImplementation(() => {
      throw new Error('Too many open files.');
    });
    const clip = await harness.recordClipAt(15_000);
    expect([clip.state, clip.filePath]).toEqual(['partial', harness.getSegmentPaths()[0]]);
  });
});

describe('the trace', () => {
  async function recordTrace(harness: RecorderHarness, endMs: number) {
    for (let timestampMs = 0; timestampMs <= endMs; timestampMs += 100) {
      await harness.clock.advanceTo(timestampMs);
      harness.recorder.addTraceSample(timestampMs, timestampMs === 15_000 ? 3 : 0.1, 40);
      if (timestampMs === 15_100) harness.recorder.trigger('impact', 15_000, null);
    }
    return harness.storage.clips.readTrace(harness.storage.clips.listForTrip(TRIP_ID)[0]!);
  }

  test('covers the 10 s before and after the trigger', async () => {
    const trace = await recordTrace(new RecorderHarness(source), 27_000);
    expect(trace.map((sample) => sample.offsetMs)).toEqual(
      Array.from({ length: 201 }, (_, index) => index * 100 - 10_000),
    );
  });

  test('is on disk from the trigger on', async () => {
    const trace = await recordTrace(new RecorderHarness(source), 15_100);
    expect(trace).toContainEqual({ offsetMs: 0, forceG: 3, speedKmh: 40 });
  });
});

describe('the end of a trip', () => {
  test('saves an open clip as partial', async () => {
    const harness = new RecorderHarness(source);
    await harness.triggerAt(15_000);
    await harness.clock.advanceTo(17_000);
    await harness.finish();
    expect(harness.storage.clips.listForTrip(TRIP_ID)).toMatchObject([{ state: 'partial' }]);
  });

  test('leaves no buffer, timer or open file', async () => {
    const harness = new RecorderHarness(source);
    await harness.recordClipAt(15_000);
    await harness.finish();
    const { files, clock } = harness;
    expect([files.listNames('buffer'), clock.timerCount, files.openReaderCount]).toEqual([[], 0, 0]);
  });

  test('refuses later triggers', async () => {
    const harness = new RecorderHarness(source);
    await harness.clock.advanceTo(15_000);
    await harness.finish();
    expect(harness.recorder.trigger('impact', 17_000, null)).toBe('noFootage');
  });
});

test('cutting a clip yields whenever 15 ms have passed', async () => {
  const harness = new RecorderHarness(source);
  await harness.triggerAt(15_000);
  await harness.clock.advanceTo(25_000);
  // Each read of a packet takes 1 ms.
  let busyMs = 0;
  const yieldTimesMs = [0];
  const openReader = harness.files.openReader.bind(harness.files);
  jest.spyOn(harness.files, 'openReader').mockImplementation((filePath) => {
    const reader = openReader(filePath);
    return {
      ...reader,
      read: (offsetBytes, lengthBytes) => ((busyMs += 1), reader.read(offsetBytes, lengthBytes)),
    };
  });
  jest.spyOn(harness.clock, 'getTimestampMs').mockImplementation(() => 25_000 + busyMs);
  jest
    .spyOn(harness.clock, 'yieldToEventLoop')
    .mockImplementation(async () => void yieldTimesMs.push(busyMs));
  await harness.clock.advanceTo(25_500);
  const packetSliceDurationsMs = yieldTimesMs
    .slice(2)
    .map((timeMs, index) => timeMs - yieldTimesMs[index + 1]!);
  expect(packetSliceDurationsMs.length).toBeGreaterThan(10);
  expect(Math.max(...packetSliceDurationsMs)).toBeLessThanOrEqual(20);
});
