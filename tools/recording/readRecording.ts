import { readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { createGeometry } from '../../src/analysis/createGeometry';
import type { DetectionFrame } from '../../src/devices/Detection';
import type { LocationFix } from '../../src/devices/LocationProvider';
import type { MotionSample } from '../../src/devices/MotionSensor';
import { settingsSchema, type Settings } from '../../src/storage/settingsSchema';
import { InputError } from './InputError';
import { readActions, type Action } from './readActions';
import { readCameraDescription, type CameraDescription } from './readCameraDescription';
import { readDetectionFrames } from './readDetectionFrames';
import { readJson } from './readJson';
import { readLocationFixes } from './readLocationFixes';
import { readMotionSamples } from './readMotionSamples';
import { readVideo, type Video } from './readVideo';

const INPUT_NAMES = [
  'location.csv',
  'motion.csv',
  'video.mp4',
  'detections.csv',
  'camera.json',
  'actions.csv',
  'settings.json',
] as const;

/** Assumed for a video without `camera.json`: a phone's main camera. */
const DEFAULT_FIELD_OF_VIEW_DEG = 66;

const settingsOverridesSchema = v.strictObject(v.partial(settingsSchema).entries);

/** Every list is in time order. */
export interface Recording {
  fixes: LocationFix[];
  motionSamples: MotionSample[];
  actions: Action[];
  settings: Partial<Settings>;
  video: Video | null;
  camera: CameraDescription | null;
  /** The frames that have a row; null without `detections.csv`. */
  detectionFrames: DetectionFrame[] | null;
  /** The time of the last input. */
  durationMs: number;
}

/** Reads and validates every input, so that a fault is reported before any replaying. Throws `InputError`. */
export async function readRecording(directory: string): Promise<Recording> {
  const names = listInputNames(directory);
  const readOptional = <Value>(
    name: (typeof INPUT_NAMES)[number],
    read: (filePath: string) => Value,
  ): Value | null => (names.includes(name) ? read(path.join(directory, name)) : null);

  const settings =
    readOptional('settings.json', (filePath) => readJson(filePath, settingsOverridesSchema)) ?? {};
  const describedCamera = readOptional('camera.json', readCameraDescription);
  const actions = readOptional('actions.csv', readActions) ?? [];
  const fixes = readOptional('location.csv', readLocationFixes) ?? [];
  const motionSamples = readOptional('motion.csv', readMotionSamples) ?? [];
  const video = await readOptional('video.mp4', readVideo);
  const camera = describedCamera ?? (video && describeDefaultCamera(video));
  const detectionFrames = readOptional('detections.csv', (filePath) => {
    if (camera) return readDetectionFrames(filePath, camera);
    throw new InputError(
      path.join(directory, 'camera.json'),
      'is missing; detections.csv needs its frame size',
    );
  });

  const lastTimestampsMs = [actions, fixes, motionSamples, detectionFrames].map(
    (list) => list?.at(-1)?.timestampMs ?? 0,
  );
  const durationMs = Math.max(...lastTimestampsMs, video?.durationMs ?? 0);
  return { fixes, motionSamples, actions, settings, video, camera, detectionFrames, durationMs };
}

function listInputNames(directory: string): string[] {
  let names: string[];
  try {
    names = readdirSync(directory);
  } catch (error) {
    throw new InputError(directory, `is not a readable directory (${(error as Error).message})`);
  }
  if (INPUT_NAMES.some((name) => names.includes(name))) return names;
  throw new InputError(directory, `holds no input; expected any of ${INPUT_NAMES.join(', ')}`);
}

function describeDefaultCamera({ widthPx, heightPx, frameRateHz }: Video): CameraDescription {
  return {
    geometry: createGeometry(widthPx, heightPx, DEFAULT_FIELD_OF_VIEW_DEG),
    frameRateHz,
    calibration: null,
  };
}
