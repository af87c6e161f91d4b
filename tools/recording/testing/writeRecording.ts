import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const LOCATION_HEADER = 'timestampMs,latitude,longitude,speedMps,headingDeg,accuracyM';
export const MOTION_HEADER = 'timestampMs,accelXMps2,accelYMps2,accelZMps2,gyroXRadps,gyroYRadps,gyroZRadps';
export const DETECTIONS_HEADER = 'frameIndex,timestampMs,leftPx,topPx,rightPx,bottomPx,confidence';
export const ACTIONS_HEADER = 'timestampMs,action,value';

const CAMERA = {
  widthPx: 1000,
  heightPx: 500,
  focalLengthPx: 800,
  principalPointXPx: 500,
  principalPointYPx: 250,
  frameRateHz: 10,
  travelDirectionXPx: null,
  travelDirectionYPx: null,
  cameraHeightM: null,
};

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Writes a temporary directory. A list is the lines of a text file. */
export function writeRecording(files: Record<string, string | string[] | Uint8Array>): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'recording-'));
  directories.push(directory);
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), Array.isArray(content) ? content.join('\n') : content);
  }
  return directory;
}

export function createCameraJson(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({ ...CAMERA, ...overrides });
}
