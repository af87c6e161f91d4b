import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import { AppState, Dimensions, Platform } from 'react-native';
import type { Orientation } from '../devices/Camera';
import type { Display, OrientationLock } from '../devices/Display';
import type { MotionSensor } from '../devices/MotionSensor';
import type { ErrorLog } from './ErrorLog';
import { lockScreenTo, readMountOrientation } from './screenRotation';

const KEEP_AWAKE_TAG = 'drive';
/** The large readouts stay legible at night, and the backlight adds little heat. */
const DIMMED_BRIGHTNESS = 0.1;

export class PhoneDisplay implements Display {
  private isKeptAwake = false;
  private isDimmed = false;
  /** The user's brightness while the screen is dimmed, otherwise null. */
  private userBrightness: number | null = null;
  /** Changes read the current value before they write, so they run one after the other. */
  private lastChange = Promise.resolve();

  constructor(
    private readonly motion: MotionSensor,
    private readonly errorLog: ErrorLog,
  ) {
    // iOS dims the whole phone, and ignores a restore once the app is in the background.
    AppState.addEventListener('change', () => this.setDimmed(this.isDimmed));
    AppState.addEventListener('change', (state) => state === 'active' && this.renewKeepAwake());
  }

  setKeepAwake(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
    void this.enqueue('Keep awake', () =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    );
  }

  setDimmed(isDimmed: boolean): void {
    this.isDimmed = isDimmed;
    const shouldDim = isDimmed && AppState.currentState === 'active';
    void this.enqueue('Brightness', () => (shouldDim ? this.dim() : this.restoreBrightness()));
  }

  setOrientationLock(lock: OrientationLock): void {
    void this.enqueue('Orientation lock', async () => {
      const { DEFAULT, PORTRAIT_UP } = ScreenOrientation.OrientationLock;
      if (lock === 'current') await lockScreenTo(await ScreenOrientation.getOrientationAsync());
      else await ScreenOrientation.lockAsync(lock === 'portrait' ? PORTRAIT_UP : DEFAULT);
    });
  }

  async lockToPhoneOrientation(): Promise<Orientation> {
    let isLandscape = Dimensions.get('window').width > Dimensions.get('window').height;
    await this.enqueue('Orientation lock', async () => {
      await lockScreenTo(await readMountOrientation(this.motion));
      const { LANDSCAPE_LEFT, LANDSCAPE_RIGHT } = ScreenOrientation.Orientation;
      isLandscape = [LANDSCAPE_LEFT, LANDSCAPE_RIGHT].includes(await ScreenOrientation.getOrientationAsync());
    });
    return isLandscape ? 'landscape' : 'portrait';
  }

  /** A recreated Android activity has a new window, and the library flags a window only when a tag is first activated. */
  private renewKeepAwake(): void {
    if (!this.isKeptAwake) return;
    this.setKeepAwake(false);
    this.setKeepAwake(true);
  }

  private async dim(): Promise<void> {
    this.userBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(Math.min(this.userBrightness, DIMMED_BRIGHTNESS));
  }

  private async restoreBrightness(): Promise<void> {
    if (this.userBrightness === null) return;
    // Setting a value on Android would leave automatic brightness switched off for this window.
    await (Platform.OS === 'android'
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(this.userBrightness));
    this.userBrightness = null;
  }

  private enqueue(operation: string, change: () => Promise<void>): Promise<void> {
    this.lastChange = this.lastChange.then(change).catch((error) => this.errorLog.add(operation, error));
    return this.lastChange;
  }
}
