import { createTestVideo, decodeFrames } from '../../dev/recorder/testing/testVideo';
import { readRecording } from '../recording/readRecording';
import {
  ACTIONS_HEADER,
  createCameraJson,
  DETECTIONS_HEADER,
  LOCATION_HEADER,
  MOTION_HEADER,
  writeRecording,
} from '../recording/testing/writeRecording';
import { replayRecording } from './replayRecording';

const METRES_PER_DEGREE = 110_950;
const video = createTestVideo({ durationS: 30, frameRateHz: 10 });
/** Empty detections stand in for the detector, so that these tests need no inference. */
const FOOTAGE = { 'video.mp4': video, 'detections.csv': [DETECTIONS_HEADER] };

async function replayFiles(files: Parameters<typeof writeRecording>[0]) {
  return replayRecording(await readRecording(writeRecording(files)));
}

function createRows(
  header: string,
  durationMs: number,
  intervalMs: number,
  getCells: (timeMs: number) => unknown[],
) {
  const timesMs = Array.from({ length: durationMs / intervalMs + 1 }, (_, index) => index * intervalMs);
  return [header, ...timesMs.map((timeMs) => getCells(timeMs).join(','))];
}

function createLocationRows(speedMps: number, durationMs: number) {
  const getLatitude = (timeMs: number) => 35 + (speedMps * timeMs) / 1000 / METRES_PER_DEGREE;
  return createRows(LOCATION_HEADER, durationMs, 1000, (timeMs) => [
    timeMs,
    getLatitude(timeMs),
    137,
    speedMps,
    0,
    5,
  ]);
}

/** A car 8 m ahead, at 40 km/h. */
const CLOSE_FOLLOWING = {
  'camera.json': createCameraJson(),
  'location.csv': createLocationRows(11.1, 5000),
  'detections.csv': createRows(DETECTIONS_HEADER, 5000, 100, (timeMs) => [
    timeMs / 100,
    timeMs,
    415,
    230,
    585,
    380,
    0.9,
  ]),
};

test('location alone gives a finished trip with its distance and duration', async () => {
  const { report } = await replayFiles({ 'location.csv': createLocationRows(15, 100_000) });

  expect(report.trip).toMatchObject({ state: 'finished', durationS: 100 });
  expect(report.trip.distanceM).toBeCloseTo(1500, -2);
});

test('a trip over 1 km reports its six scores', async () => {
  const { report } = await replayFiles({ 'location.csv': createLocationRows(15, 100_000) });

  expect(report.diagnosis).toEqual({
    total: 100,
    speed: 100,
    accel: 100,
    brake: 100,
    steer: 100,
    distance: 100,
  });
});

test('a trip under 1 km reports no diagnosis', async () => {
  const { report } = await replayFiles({ 'location.csv': createLocationRows(8, 100_000) });

  expect([report.diagnosis, report.trip.diagnosisId]).toEqual([null, null]);
});

test('settings alone give an empty trip', async () => {
  const { report } = await replayFiles({ 'settings.json': '{}' });

  expect(report.trip).toMatchObject({ state: 'finished', distanceM: 0, durationS: 0 });
});

test('detections give one lead sample for each frame', async () => {
  const { report } = await replayFiles(CLOSE_FOLLOWING);

  expect(report.leadSamples).toHaveLength(51);
  expect(report.leadSamples.at(-1)).toEqual({ timestampMs: 5000, distanceM: expect.closeTo(8, 0) });
});

test('a warning is reported as an alert', async () => {
  const { report } = await replayFiles(CLOSE_FOLLOWING);

  expect(report.alerts.filter(({ type }) => type === 'closeFollow')).toHaveLength(1);
});

test('settings.json overrides the defaults', async () => {
  const { report } = await replayFiles({ ...CLOSE_FOLLOWING, 'settings.json': '{"alertsOn":false}' });

  expect(report.alerts.map(({ type }) => type)).not.toContain('closeFollow');
});

test('a clip holds the frames of the video around its trigger', async () => {
  const { report, clipFiles } = await replayFiles({
    ...FOOTAGE,
    'actions.csv': [ACTIONS_HEADER, '15000,record,'],
  });

  expect(report.clips).toEqual([
    {
      cause: 'manual',
      state: 'saved',
      triggerMs: 15_000,
      startMs: 5000,
      endMs: 25_000,
      filePath: 'clip-1.mp4',
    },
  ]);
  const getHashes = (bytes: Uint8Array) => decodeFrames(bytes).map(({ hash }) => hash);
  expect(getHashes(clipFiles.get('clip-1.mp4')!)).toEqual(getHashes(video).slice(50, 250));
});

test('a clip early in the trip starts with the first frame of the video', async () => {
  const { report } = await replayFiles({ ...FOOTAGE, 'actions.csv': [ACTIONS_HEADER, '4000,record,'] });

  expect(report.clips).toMatchObject([{ state: 'saved', startMs: 0, endMs: 14_000 }]);
});

test('a clip that is open when the inputs end is partial', async () => {
  const { report } = await replayFiles({ ...FOOTAGE, 'actions.csv': [ACTIONS_HEADER, '26000,record,'] });

  expect(report.clips).toMatchObject([{ state: 'partial', endMs: 30_000 }]);
});

test('without video a clip fails and has no file', async () => {
  const { report } = await replayFiles({
    'location.csv': createLocationRows(0, 30_000),
    'actions.csv': [ACTIONS_HEADER, '15000,record,'],
  });

  expect(report.clips).toMatchObject([{ state: 'failed', filePath: null }]);
});

test('an impact reports when Emergency contacts opened', async () => {
  const getForwardMps2 = (timeMs: number) => (timeMs >= 15_000 && timeMs < 15_100 ? 30 : 0);
  const motionRows = createRows(MOTION_HEADER, 30_000, 10, (timeMs) => [
    timeMs,
    0,
    9.8,
    getForwardMps2(timeMs),
    0,
    0,
    0,
  ]);

  const { report } = await replayFiles({ ...FOOTAGE, 'motion.csv': motionRows });

  expect(report.emergencyContactsTimestampsMs).toEqual([expect.closeTo(25_300, -3)]);
});

test('a call is reported as an interruption', async () => {
  const { report } = await replayFiles({
    ...FOOTAGE,
    'actions.csv': [ACTIONS_HEADER, '5000,callStart,', '9000,callEnd,'],
  });

  expect(report.trip.interruptions).toMatchObject([{ reason: 'call', startMs: 5000 }]);
});

test('critical heat ends the trip before the inputs do', async () => {
  const { report } = await replayFiles({
    ...FOOTAGE,
    'actions.csv': [ACTIONS_HEADER, '12000,thermalState,critical'],
  });

  expect(report.trip).toMatchObject({ state: 'interrupted', durationS: 12 });
});

test.each([
  [499, 0],
  [500, 1],
])('with %i MB free a trigger gives %i clips', async (freeStorageMb, clipCount) => {
  const actionRows = [ACTIONS_HEADER, `0,freeStorageMb,${freeStorageMb}`, '15000,record,'];

  const { report } = await replayFiles({ ...FOOTAGE, 'actions.csv': actionRows });

  expect(report.clips).toHaveLength(clipCount);
});
