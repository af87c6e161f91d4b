import { Settings } from 'luxon';
import { getClipTiming } from '../../components/trip/getClipTiming';
import type { Clip } from '../../storage/recordSchemas';
import { createClipReport } from './createClipReport';
import type { Reading } from './readClipRecording';

Settings.defaultZone = 'Asia/Tokyo';

const READINGS = [
  { timeMs: 10_000, forceG: 0.4, speedKmh: 46.6 },
  { timeMs: 10_100, forceG: 3.2, speedKmh: 30 },
];

function createReport(overrides: Partial<Clip> = {}, readings: Reading[] = READINGS) {
  const clip: Clip = {
    id: 'clip',
    tripId: 'trip',
    cause: 'impact',
    startAt: '2027-01-10T05:11:32.000Z',
    triggerAt: '2027-01-10T05:11:42.000Z',
    endAt: '2027-01-10T05:11:52.000Z',
    filePath: 'clips/clip.mp4',
    fileOffsetMs: 0,
    state: 'saved',
    lat: 34.9719,
    lon: 138.3712,
    ...overrides,
  };
  return createClipReport({ ...getClipTiming(clip), clip, status: clip.state, readings, track: [] }, 'en');
}

test('the report gives the time, location, speed and force', () => {
  expect(createReport().split('\n')).toEqual([
    'Dashcam record: Impact clip',
    'Time: Sun 10 Jan 2027 14:11:42 (UTC+09:00)',
    'Location: 34.97190, 138.37120 (Shizuoka)',
    'Map: https://www.google.com/maps/search/?api=1&query=34.97190%2C138.37120',
    'Speed at the trigger: about 47 km/h',
    'Peak force: 3.20 g',
    'Video: 14:11:32–14:11:52, no audio. The trigger is at 0:10.',
    'Measured by a phone. Figures are approximate.',
  ]);
});

test('what was not recorded is stated as such', () => {
  const report = createReport({ lat: null, lon: null, state: 'failed' }, []);
  expect(report.match(/.*(?=: not recorded)/g)?.filter(Boolean)).toEqual([
    'Location',
    'Speed at the trigger',
    'Peak force',
    'Video',
  ]);
});

test('the position of the trigger counts from the start of a file that was kept whole', () => {
  expect(createReport({ fileOffsetMs: 73_000 })).toContain('The trigger is at 1:23.');
});

test('a video that ends before the trigger is described as such', () => {
  expect(createReport({ state: 'partial', endAt: '2027-01-10T05:11:40.000Z' })).toContain(
    'It ends before the trigger.',
  );
});
