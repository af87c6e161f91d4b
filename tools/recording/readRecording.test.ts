import { mkdirSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { fillEmptyFrames } from './readDetectionFrames';
import { readRecording } from './readRecording';
import {
  ACTIONS_HEADER,
  createCameraJson,
  DETECTIONS_HEADER,
  LOCATION_HEADER,
  MOTION_HEADER,
  writeRecording,
} from './testing/writeRecording';

const readFiles = (files: Parameters<typeof writeRecording>[0]) => readRecording(writeRecording(files));

test('unknown accuracy replays as 10 m', async () => {
  const { fixes } = await readFiles({ 'location.csv': [LOCATION_HEADER, '0,35,137,,,'] });

  expect(fixes).toEqual([
    { timestampMs: 0, lat: 35, lon: 137, speedMps: null, headingDeg: null, accuracyM: 10 },
  ]);
});

test('a row without a position is no fix', async () => {
  const { fixes } = await readFiles({ 'location.csv': [LOCATION_HEADER, '0,,,3,,'] });

  expect(fixes).toEqual([]);
});

test('empty gyroscope cells mean a phone without one', async () => {
  const { motionSamples } = await readFiles({ 'motion.csv': [MOTION_HEADER, '0.5,0,9.8,0,,,'] });

  expect(motionSamples).toEqual([{ timestampMs: 0.5, accelMps2: { x: 0, y: 9.8, z: 0 }, gyroRadps: null }]);
});

test('rows are put in time order', async () => {
  const { actions } = await readFiles({ 'actions.csv': [ACTIONS_HEADER, '900,callEnd,', '100,callStart,'] });

  expect(actions.map(({ name }) => name)).toEqual(['callStart', 'callEnd']);
});

test('an action without a value needs no trailing comma', async () => {
  const { actions } = await readFiles({ 'actions.csv': [ACTIONS_HEADER, '100,record'] });

  expect(actions).toEqual([{ timestampMs: 100, name: 'record' }]);
});

test('a recording lasts until its last input', async () => {
  const { durationMs } = await readFiles({
    'location.csv': [LOCATION_HEADER, '4000,35,137,,,'],
    'actions.csv': [ACTIONS_HEADER, '7000,record,'],
  });

  expect(durationMs).toBe(7000);
});

test('a camera frame without a row is empty', async () => {
  const { detectionFrames } = await readFiles({
    'camera.json': createCameraJson(),
    'detections.csv': [DETECTIONS_HEADER, '2,200,1,1,9,9,0.9', '2,200,20,1,29,9,0.9'],
  });

  const frames = [...fillEmptyFrames(detectionFrames!, 10, 300)];

  expect(frames.map((frame) => [frame.timestampMs, frame.detections.length])).toEqual([
    [0, 0],
    [100, 0],
    [200, 2],
    [300, 0],
  ]);
});

test('the travel direction becomes a calibration in fractions of the frame', async () => {
  const { camera } = await readFiles({
    'camera.json': createCameraJson({ travelDirectionXPx: 600, travelDirectionYPx: 200, cameraHeightM: 1.2 }),
  });

  expect(camera!.calibration).toEqual({ horizonY: 0.4, headingX: 0.6, cameraHeightM: 1.2, bonnetY: 1 });
});

test('a timestamp of exactly 24 h is accepted', async () => {
  const { durationMs } = await readFiles({ 'actions.csv': [ACTIONS_HEADER, '86400000,record,'] });

  expect(durationMs).toBe(86_400_000);
});

test.each([
  [
    'a timestamp past 24 h',
    { 'actions.csv': [ACTIONS_HEADER, '86400001,record,'] },
    /actions.csv, row 2: .*24 h/,
  ],
  [
    'an unknown action',
    { 'actions.csv': [ACTIONS_HEADER, '0,honk,'] },
    /actions.csv, row 2: action is "honk"/,
  ],
  [
    'an unknown thermal state',
    { 'actions.csv': [ACTIONS_HEADER, '0,thermalState,hot'] },
    /row 2: value is "hot"/,
  ],
  ['swapped coordinates', { 'location.csv': [LOCATION_HEADER, '0,137,35,,,'] }, /row 2: latitude is "137"/],
  ['detections without a camera', { 'detections.csv': [DETECTIONS_HEADER] }, /camera.json: is missing/],
  [
    'a zero focal length',
    { 'camera.json': createCameraJson({ focalLengthPx: 0 }) },
    /camera.json: focalLengthPx/,
  ],
  ['broken JSON', { 'settings.json': '{"alertsOn":' }, /settings.json: is not valid JSON/],
  [
    'a misspelt setting',
    { 'settings.json': '{"alertOn":false}' },
    /settings.json: alertOn is not a known field/,
  ],
  [
    'an invalid setting',
    { 'settings.json': '{"followSensitivity":"max"}' },
    /settings.json: followSensitivity/,
  ],
  ['a video that is not one', { 'video.mp4': 'text' }, /video.mp4: is not a readable MP4/],
  ['ground truth alone', { 'lead.csv': '' }, /holds no input/],
])('refuses %s', async (_description, files, expectedMessage) => {
  await expect(readFiles(files)).rejects.toThrow(expectedMessage);
});

test('refuses a missing directory', async () => {
  await expect(readRecording(path.join(writeRecording({}), 'absent'))).rejects.toThrow(
    /absent: is not a readable/,
  );
});

test('refuses an input that cannot be read', async () => {
  const directory = writeRecording({});
  mkdirSync(path.join(directory, 'motion.csv'));

  await expect(readRecording(directory)).rejects.toThrow(/motion.csv: cannot be read/);
});

test('refuses a text file over 256 MB', async () => {
  const directory = writeRecording({ 'motion.csv': '' });
  truncateSync(path.join(directory, 'motion.csv'), 256 * 1024 * 1024 + 1);

  await expect(readRecording(directory)).rejects.toThrow('motion.csv: is larger than the limit of 256 MB');
});
