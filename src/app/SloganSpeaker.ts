import { getSlogan } from '../content/slogans/getSlogan';
import type { Devices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import type { Whereabouts } from './Whereabouts';

/**
 * Speaks the region's slogan once for each launch. The region is only resolved outside a drive, and a drive's
 * first announcement stops any speech, so a slogan never plays over an alert.
 */
export class SloganSpeaker {
  private hasSpoken = false;

  constructor(
    private readonly devices: Devices,
    private readonly whereabouts: Whereabouts,
  ) {}

  start(): Unsubscribe {
    return this.whereabouts.store.subscribe((state, previous) => {
      if (state.region !== previous.region && !this.hasSpoken) void this.speak();
    });
  }

  /** Resolves to false when the phone cannot speak Japanese. */
  async speak(): Promise<boolean> {
    const { region } = this.whereabouts.store.getState();
    const slogan = region && getSlogan(region.code);
    if (!slogan) return true;
    this.hasSpoken = true;
    this.devices.speaker.stop();
    return this.devices.speaker.speak(slogan.reading, 'ja').then(
      () => true,
      () => false,
    );
  }
}
