import type { Devices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import { createNavigation, type Navigation } from '../navigation/createNavigation';
import { openStorage, type Storage } from '../storage/openStorage';
import { DriveController } from './DriveController';
import { LocationMonitor } from './LocationMonitor';
import { Recovery } from './Recovery';
import { SloganSpeaker } from './SloganSpeaker';

/** The state and logic of one running app. Screens reach it through `useServices`. */
export interface Services {
  devices: Devices;
  storage: Storage;
  navigation: Navigation;
  recovery: Recovery;
  drive: DriveController;
  locationMonitor: LocationMonitor;
  slogans: SloganSpeaker;
  /** Runs recovery and begins to follow the position. Returns the function that stops it. */
  start(): Unsubscribe;
}

/** Throws when storage cannot be opened. */
export function createServices(devices: Devices): Services {
  const storage = openStorage(devices.keyValues, devices.files);
  const navigation = createNavigation();
  const recovery = new Recovery(devices, storage, navigation);
  const drive = new DriveController(devices, storage, navigation, recovery);
  const locationMonitor = new LocationMonitor(devices, drive);
  const slogans = new SloganSpeaker(devices, locationMonitor);

  function start(): Unsubscribe {
    void recovery.run();
    return locationMonitor.start();
  }

  return { devices, storage, navigation, recovery, drive, locationMonitor, slogans, start };
}
