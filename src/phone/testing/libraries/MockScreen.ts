const ORIENTATIONS = { UNKNOWN: 0, PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 };
const LOCKS = { DEFAULT: 0, PORTRAIT_UP: 3, PORTRAIT_DOWN: 4, LANDSCAPE_LEFT: 6, LANDSCAPE_RIGHT: 7 };
const TURN_DURATION_MS = 300;

type LockName = keyof typeof LOCKS;

/** expo-brightness, expo-keep-awake and expo-screen-orientation. */
export class MockScreen {
  brightness = 0.8;
  isKeptAwake = false;
  lock: LockName = 'PORTRAIT_UP';
  orientation: keyof typeof ORIENTATIONS = 'PORTRAIT_UP';
  /** False imitates a tablet or a split screen, where the system ignores the lock. */
  canTurn = true;

  readonly getBrightnessAsync = async (): Promise<number> => this.brightness;
  readonly setBrightnessAsync = async (brightness: number): Promise<void> =>
    void (this.brightness = brightness);
  readonly restoreSystemBrightnessAsync = jest.fn(async () => undefined);

  readonly activateKeepAwakeAsync = async (): Promise<void> => void (this.isKeptAwake = true);
  readonly deactivateKeepAwake = async (): Promise<void> => void (this.isKeptAwake = false);

  readonly Orientation = ORIENTATIONS;
  readonly OrientationLock = LOCKS;
  readonly getOrientationAsync = async (): Promise<number> => ORIENTATIONS[this.orientation];
  readonly lockAsync = async (value: number): Promise<void> => {
    const lock = (Object.keys(LOCKS) as LockName[]).find((name) => LOCKS[name] === value)!;
    this.lock = lock;
    if (lock !== 'DEFAULT' && this.canTurn) setTimeout(() => (this.orientation = lock), TURN_DURATION_MS);
  };
}
