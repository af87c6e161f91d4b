import type { Orientation } from '../../src/devices/Camera';
import type { Display, OrientationLock } from '../../src/devices/Display';
import { FakeStream } from './FakeStream';

export class FakeDisplay implements Display {
  isKeptAwake = false;
  isDimmed = false;
  orientationLock: OrientationLock = 'portrait';
  /** How the phone is mounted. */
  phoneOrientation: Orientation = 'portrait';
  readonly changes = new FakeStream<void>();

  setKeepAwake(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
    this.changes.emit();
  }

  setDimmed(isDimmed: boolean): void {
    this.isDimmed = isDimmed;
    this.changes.emit();
  }

  setOrientationLock(lock: OrientationLock): void {
    this.orientationLock = lock;
    this.changes.emit();
  }

  async lockToPhoneOrientation(): Promise<Orientation> {
    this.setOrientationLock('current');
    return this.phoneOrientation;
  }
}
