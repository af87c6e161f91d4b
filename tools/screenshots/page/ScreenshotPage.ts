import type { Orientation } from '../../../src/devices/Camera';
import type { Language } from '../../../src/devices/Speaker';
import type { UserActions } from '../ScreenshotState';

export interface StateDescription {
  /** `<area>/<name>`, where the area is the name of the state's file. */
  id: string;
  orientations: Orientation[];
  isAlwaysDark: boolean;
}

/** What the page and the Node process offer each other on `window`. */
export interface ScreenshotPage extends UserActions {
  listStates(): StateDescription[];
  showState(id: string, language: Language, orientation: Orientation): Promise<void>;
}
