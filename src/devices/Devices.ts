import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Diagnostics } from './Diagnostics';
import type { Display } from './Display';
import type { ExternalApps } from './ExternalApps';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationProvider } from './LocationProvider';
import type { MotionSensor } from './MotionSensor';
import type { NativeViews } from './NativeViews';
import type { Permissions } from './Permissions';
import type { Language, Speaker } from './Speaker';
import type { SystemStatus } from './SystemStatus';

/** What a drive needs. Replay provides these in Node. */
export interface DriveDevices {
  language: Language;
  clock: Clock;
  camera: Camera;
  motion: MotionSensor;
  location: LocationProvider;
  speaker: Speaker;
  display: Display;
  status: SystemStatus;
  files: FileStore;
  keyValues: KeyValueStore;
}

/** Everything that an entry point passes to `<App>`. */
export interface Devices extends DriveDevices {
  permissions: Permissions;
  externalApps: ExternalApps;
  views: NativeViews;
  diagnostics: Diagnostics;
}
