import 'setimmediate';
import type { Orientation } from '../../src/devices/Camera';
import type { Coordinates } from '../../src/devices/LocationProvider';
import type { Language } from '../../src/devices/Speaker';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeAppDevices, type FakeAppDevices } from '../fakes/createFakeAppDevices';
import { LANDSCAPE_GEOMETRY, PORTRAIT_GEOMETRY } from '../fakes/FakeCamera';
import { SimulatedDrive } from '../simulation/SimulatedDrive';
import { PreviewCamera } from './camera/PreviewCamera';
import './phone.css';
import { createViews } from './views/createViews';

const LEVEL_MOUNT = { horizonY: 0.5, bonnetY: 1 };
const PARKED_LEAD_DISTANCE_M = 9;

interface PhoneOptions {
  language: Language;
  orientation: Orientation;
  /** Otherwise the safety notice, the permissions and the mount check are behind the user. */
  isFirstLaunch: boolean;
  position?: Coordinates;
}

interface SimulatedPhone {
  devices: FakeAppDevices;
  drive: SimulatedDrive;
  camera: PreviewCamera;
}

/** A phone in a parked car, for the preview and the screenshots. Time stands still until its clock is advanced. */
export function createSimulatedPhone({
  language,
  orientation,
  isFirstLaunch,
  position,
}: PhoneOptions): SimulatedPhone {
  const isLandscape = orientation === 'landscape';
  const devices = createFakeAppDevices({ language });
  devices.camera.geometry = isLandscape ? LANDSCAPE_GEOMETRY : PORTRAIT_GEOMETRY;
  devices.display.phoneOrientation = orientation;
  document.documentElement.lang = language;

  const mount = { yawDeg: 0, pitchDeg: 0, rollDeg: isLandscape ? 90 : 0 };
  const drive = new SimulatedDrive(devices, { mount, ...(position && { position }) });
  drive.leadDistanceM = PARKED_LEAD_DISTANCE_M;
  const camera = new PreviewCamera(devices, drive);
  devices.views = createViews(camera, devices.files);

  if (isFirstLaunch) {
    devices.permissions.setAllUndetermined();
  } else {
    openStorage(devices.keyValues, devices.files).updateSettings({
      safetyAccepted: true,
      calibration: LEVEL_MOUNT,
      landscapeCalibration: LEVEL_MOUNT,
    });
  }
  return { devices, drive, camera };
}
