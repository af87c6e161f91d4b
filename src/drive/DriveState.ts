import type { AlertType } from '../analysis/alerts/alertTable';
import type { CameraGeometry } from '../devices/Camera';
import type { Box } from '../devices/Detection';
import type { LocationFix } from '../devices/LocationProvider';
import type { Interruption } from '../storage/recordSchemas';

export type PauseReason = Interruption['reason'];

/** Conditions that limit the drive, most important first. The screen shows the first that holds. */
export const DRIVE_NOTICES = [
  'call',
  'background',
  'heat',
  'cameraTaken',
  'writeFailed',
  'recorderStalled',
  'framesStalled',
  'mountMoved',
  'motionStalled',
  'cameraNotPermitted',
  'detectorUnavailable',
  'blocked',
  'alertsOff',
  'speedUnknown',
  'dark',
  'speechFailed',
] as const;

export type DriveNotice = (typeof DRIVE_NOTICES)[number];

export type RecorderState = 'off' | 'filling' | 'ready' | 'saving' | 'lowStorage' | 'failed';

/** What the Drive screen shows. Numbers are rounded as displayed, so a field changes only when its text does. */
export interface DriveState {
  phase: 'ready' | 'running' | 'ending' | 'ended';
  /** Null without a fix. */
  speedKmh: number | null;
  /** The last accepted fix, which is out of date unless `hasFix`. */
  position: LocationFix | null;
  hasFix: boolean;
  /** Above 5 km/h, or with an unknown speed. */
  isLocked: boolean;
  /** Null while the camera is closed. */
  cameraGeometry: CameraGeometry | null;
  leadBox: Box | null;
  leadDistanceM: number | null;
  timeGapS: number | null;
  alert: AlertType | null;
  notice: DriveNotice | null;
  recorder: RecorderState;
  /** The time left to record, to a tenth of a second; null when no clip is being saved. */
  savingRemainingS: number | null;
  hasClipLocation: boolean;
}

export type DriveReadouts = Omit<DriveState, 'phase' | 'alert'>;

export const INITIAL_DRIVE_STATE: DriveState = {
  phase: 'ready',
  speedKmh: null,
  position: null,
  hasFix: false,
  isLocked: true,
  cameraGeometry: null,
  leadBox: null,
  leadDistanceM: null,
  timeGapS: null,
  alert: null,
  notice: null,
  recorder: 'off',
  savingRemainingS: null,
  hasClipLocation: false,
};
