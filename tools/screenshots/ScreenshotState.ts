import type { FakeAppDevices } from '../../dev/fakes/createFakeAppDevices';
import type { SimulatedDrive } from '../../dev/simulation/SimulatedDrive';
import type { Services } from '../../src/app/createServices';
import type { Orientation } from '../../src/devices/Camera';
import type { Coordinates } from '../../src/devices/LocationProvider';
import type { Storage } from '../../src/storage/openStorage';

/** Real input, sent by Playwright. `label` is the whole of a visible text, accessibility label or placeholder. */
export interface UserActions {
  tap(label: string): Promise<void>;
  /** Presses and does not release. */
  press(label: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Drags horizontally; a negative distance goes left. */
  swipe(label: string, distanceDp: number): Promise<void>;
  /** Scrolls whatever is in the middle of the screen. */
  scroll(distanceDp: number): Promise<void>;
}

export interface PrepareContext {
  /** The clock stands at 14:00 on 10 January 2027 in Japan, and moves only when it is advanced. */
  devices: FakeAppDevices;
  storage: Storage;
  /** The car, parked behind another. It feeds the sensors and the camera while the clock advances. */
  drive: SimulatedDrive;
  /** Writes a playable video of the simulated road to a `FileStore` path. */
  writeVideo(filePath: string, durationMs: number): Promise<void>;
}

export interface ActContext extends PrepareContext, UserActions {
  services: Services;
}

/** One picture of the app. Each file in `states/` exports a list of these as `states`; they run in the browser. */
export interface ScreenshotState {
  /** Unique in its file, in kebab case. */
  name: string;
  /** Portrait when absent. */
  orientations?: Orientation[];
  /** Skips the light variants. */
  isAlwaysDark?: boolean;
  /** Otherwise the safety notice is accepted, every permission granted and the mount calibrated. */
  isFirstLaunch?: boolean;
  /** Where the car stands; central Nagoya when absent. */
  position?: Coordinates;
  /** Runs before the app launches. */
  prepare?(context: PrepareContext): unknown;
  /** Runs once the app is on screen. */
  act?(context: ActContext): unknown;
}
