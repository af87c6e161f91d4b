import type { VideoRecorder } from '../../devices/VideoRecorder';
import type { Segment } from '../../recorder/BufferDirectory';
import { loadClipCutter } from '../../recorder/loadClipCutter';
import type { RecorderContext } from '../../recorder/RecorderContext';
import type { VideoMeasurement } from './measureVideo';

export const TEST_CLIP_DIRECTORY = 'diagnostics';
const SEGMENT_DURATION_MS = 3_000;

export interface TestClip extends VideoMeasurement {
  filePath: string;
}

function recordSegment(
  { clock }: RecorderContext,
  recorder: VideoRecorder,
  filePath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const started = recorder.startRecording(filePath, (error) => {
      if (error) reject(error);
      else resolve(started.then((recording) => recording.startTimestampMs));
    });
    started.then((recording) => clock.setTimer(SEGMENT_DURATION_MS, () => recording.stop()), reject);
  });
}

/** Records two segments and joins them as a drive's recorder does, so that the clip contains one rollover. */
export async function recordTestClip(context: RecorderContext, recorder: VideoRecorder): Promise<TestClip> {
  const { clock, files } = context;
  const epochOffsetMs = clock.getEpochMs() - clock.getTimestampMs();
  const startEpochMs = clock.getEpochMs();
  files.delete(TEST_CLIP_DIRECTORY);
  files.createDirectory(TEST_CLIP_DIRECTORY);

  const segments: Segment[] = [];
  for (const name of ['first', 'second']) {
    const segmentPath = `${TEST_CLIP_DIRECTORY}/${name}.mp4`;
    const startTimestampMs = await recordSegment(context, recorder, segmentPath);
    segments.push({
      filePath: segmentPath,
      startEpochMs: startTimestampMs + epochOffsetMs,
      endEpochMs: Infinity,
    });
  }

  // A new name for each clip, because a player keeps showing a file whose path has not changed.
  const filePath = `${TEST_CLIP_DIRECTORY}/${startEpochMs}.mp4`;
  const window = { startEpochMs, triggerEpochMs: startEpochMs, endEpochMs: clock.getEpochMs() };
  const [{ cutClip }, { measureVideo }] = await Promise.all([loadClipCutter(), import('./measureVideo')]);
  const video = await cutClip(context, segments, window, filePath);
  if (video?.filePath !== filePath) throw new Error('The segments could not be read or joined.');

  const reader = files.openReader(filePath);
  try {
    return { filePath, ...(await measureVideo(reader)) };
  } finally {
    reader.close();
  }
}
