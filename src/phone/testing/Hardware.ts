import { createFakeDevices } from '../../../dev/fakes/createFakeDevices';
import type { PacketSource } from '../../../dev/recorder/PacketSource';
import { SimulatedDrive } from '../../../dev/simulation/SimulatedDrive';
import { JestClock } from './JestClock';

export type PlatformName = 'android' | 'ios';

export const PLATFORMS: PlatformName[] = ['android', 'ios'];

/** What the mocked libraries observe: a clock, a disk and a car, in the app's own units. */
export class Hardware {
  readonly clock = new JestClock();
  private readonly fakes = createFakeDevices({ clock: this.clock });
  readonly files = this.fakes.files;
  readonly motion = this.fakes.motion;
  readonly location = this.fakes.location;
  readonly drive = new SimulatedDrive(this.fakes);
  /** The part of the time since boot that the phone has slept. */
  readonly sleepTimeMs = 60 * 60 * 1000;
  readonly fieldOfViewDeg = 66;
  /** What the camera records; null gives files without frames. */
  video: PacketSource | null = null;

  constructor(readonly platform: PlatformName) {}
}
