import type { DetectionFrame } from '../../src/devices/Detection';
import { CALIBRATION_KEYS, getOrientation } from '../../src/drive/calibrationSettings';
import { DriveSession } from '../../src/drive/DriveSession';
import { loadClipCutter } from '../../src/recorder/loadClipCutter';
import { openStorage } from '../../src/storage/openStorage';
import type { Settings } from '../../src/storage/settingsSchema';
import type { Action } from '../recording/readActions';
import type { Recording } from '../recording/readRecording';
import { createFrameInputs } from './createFrameInputs';
import { createReplayDevices, type ReplayDevices } from './createReplayDevices';
import { mergeInputs, toInputs } from './Input';
import { ReportBuilder, type ReplayResult } from './ReportBuilder';

const BYTES_PER_MB = 1e6;
const PROGRESS_STEP_COUNT = 100;
const STOP_POLL_INTERVAL_MS = 100;

interface ReplayListener {
  onFrame?(frame: DetectionFrame): void;
  /** `doneFraction` is below 1. */
  onProgress?(doneFraction: number): void;
}

/** Drives one trip on a fresh install, from time 0 to the recording's last input. */
export async function replayRecording(
  recording: Recording,
  listener: ReplayListener = {},
): Promise<ReplayResult> {
  await loadClipCutter();
  const devices = createReplayDevices(recording);
  const { clock } = devices;
  const storage = openStorage(devices.keyValues, devices.files);
  storage.updateSettings(getSettings(recording));
  const reportBuilder = new ReportBuilder(devices, storage);
  const session = new DriveSession({ devices, storage, isCameraPermitted: true }, reportBuilder.listener);
  session.start();

  const inputs = mergeInputs([
    toInputs(recording.fixes, (fix) => devices.location.emit(fix)),
    toInputs(recording.motionSamples, (sample) => devices.motion.emit(sample)),
    toInputs(recording.actions, (action) => applyAction(action, devices, session)),
    createFrameInputs(recording, devices.camera, listener.onFrame),
  ]);
  let nextProgressMs = 0;
  for (const { timestampMs, deliver } of inputs) {
    await clock.advanceTo(timestampMs);
    await deliver();
    if (timestampMs >= nextProgressMs && timestampMs < recording.durationMs) {
      listener.onProgress?.(timestampMs / recording.durationMs);
      nextProgressMs = timestampMs + recording.durationMs / PROGRESS_STEP_COUNT;
    }
  }
  await clock.advanceTo(recording.durationMs);

  const stopping = session.stop();
  // The recorder takes clock time to finish its file.
  while (session.store.getState().phase !== 'ended') await clock.advanceBy(STOP_POLL_INTERVAL_MS);
  await stopping;
  return reportBuilder.build(session.tripId);
}

/** The mount goes under its orientation's key; a `calibration` in the settings overrides the camera's. */
function getSettings({ settings, camera }: Recording): Partial<Settings> {
  if (!camera) return settings;
  const key = CALIBRATION_KEYS[getOrientation(camera.geometry)];
  const override = settings[key] ?? settings.calibration;
  if (override === undefined) return { ...settings, [key]: camera.calibration };
  return { ...settings, [key]: override && { ...camera.calibration, ...override } };
}

function applyAction(action: Action, { status, files }: ReplayDevices, session: DriveSession): void {
  switch (action.name) {
    case 'record':
      return session.record();
    case 'callStart':
    case 'callEnd':
      return status.isInCall.set(action.name === 'callStart');
    case 'thermalState':
      return status.thermalState.set(action.thermalState);
    case 'freeStorageMb':
      files.reportedFreeBytes = action.freeStorageMb * BYTES_PER_MB;
  }
}
