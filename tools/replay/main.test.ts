import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestVideo } from '../../dev/recorder/testing/testVideo';
import { ACTIONS_HEADER, LOCATION_HEADER, writeRecording } from '../recording/testing/writeRecording';
import { parseJobs } from './parseJobs';

function runReplay(...recordingDirectories: string[]) {
  const outputDirectory = writeRecording({});
  const args = [
    '--import',
    'tsx',
    path.join(__dirname, 'main.ts'),
    ...recordingDirectories,
    '--output',
    outputDirectory,
  ];
  const { status, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  const getOutputPath = (directory: string) => path.join(outputDirectory, path.basename(directory));
  return { status, stderr, getOutputPath };
}

describe('a video without camera.json', () => {
  let directory: string;
  let run: ReturnType<typeof runReplay>;

  beforeAll(() => {
    const video = createTestVideo({ durationS: 2, size: '320x180' });
    directory = writeRecording({ 'video.mp4': video, 'actions.csv': [ACTIONS_HEADER, '1000,record,'] });
    run = runReplay(directory);
  });

  test('succeeds and prints no progress outside a terminal', () => {
    expect(run).toMatchObject({ status: 0, stderr: '' });
  });

  test('has its clip written beside the report', () => {
    expect(readdirSync(run.getOutputPath(directory))).toEqual(['clip-1.mp4', 'report.json']);
  });

  test('goes through the detector', () => {
    const report = JSON.parse(readFileSync(path.join(run.getOutputPath(directory), 'report.json'), 'utf8'));

    expect(report.leadSamples[0]).toEqual({ timestampMs: 0, distanceM: null });
  });
});

describe('a malformed recording among others', () => {
  let directories: string[];
  let run: ReturnType<typeof runReplay>;

  beforeAll(() => {
    directories = ['0,north,137,,,', '0,35,137,,,'].map((row) =>
      writeRecording({ 'location.csv': [LOCATION_HEADER, row] }),
    );
    run = runReplay(...directories);
  });

  test('fails the run with one line that names the file, row and cause', () => {
    expect(run).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*location.csv, row 2: latitude is "north".*\n$/),
    });
  });

  test('does not stop the others', () => {
    expect(directories.map((directory) => existsSync(run.getOutputPath(directory)))).toEqual([false, true]);
  });
});

test('a command line without --output gets the usage', () => {
  expect(() => parseJobs(['drive'])).toThrow('Usage:');
});

test('two recordings with the same name are refused', () => {
  expect(() => parseJobs(['a/drive', 'b/drive/', '--output', 'out'])).toThrow('would both write');
});
