import type { Orientation } from './Camera';

/** `any` follows the phone; `current` holds whichever orientation the screen has now. */
export type OrientationLock = 'portrait' | 'any' | 'current';

export interface Display {
  setKeepAwake(isKeptAwake: boolean): void;
  /** False restores the brightness that the user had. */
  setDimmed(isDimmed: boolean): void;
  setOrientationLock(lock: OrientationLock): void;
  /** Turns the screen to the way the phone is mounted and holds it there. Resolves once it has turned. */
  lockToPhoneOrientation(): Promise<Orientation>;
}
