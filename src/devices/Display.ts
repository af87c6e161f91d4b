/** `any` follows the phone; `current` holds whichever orientation the screen has now. */
export type OrientationLock = 'portrait' | 'any' | 'current';

export interface Display {
  setKeepAwake(isKeptAwake: boolean): void;
  /** False restores the brightness that the user had. */
  setDimmed(isDimmed: boolean): void;
  setOrientationLock(lock: OrientationLock): void;
}
