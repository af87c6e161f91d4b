import type { Devices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import { createNavigation, type Navigation } from '../navigation/createNavigation';
import { openStorage, type Storage } from '../storage/openStorage';
import { DriveController } from './DriveController';
import { Recovery } from './Recovery';
import { SloganSpeaker } from './SloganSpeaker';
import { Whereabouts } from './Whereabouts';

/** The state and logic of one running app. Screens reach it through `useServices`. */
export interface Services {
  devices: Devices;
  storage: Storage;
  navigation: Navigation;
  recovery: Recovery;
  drive: DriveController;
  whereabouts: Whereabouts;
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
  const whereabouts = new Whereabouts(devices, drive);
  const slogans = new SloganSpeaker(devices, whereabouts);

  function start(): Unsubscribe {
    void recovery.run();
    return whereabouts.start();
  }

  return { devices, storage, navigation, recovery, drive, whereabouts, slogans, start };
}
