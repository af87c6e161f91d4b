import { getSlogan } from '../content/slogans/getSlogan';
import type { Devices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import type { LocationMonitor } from './LocationMonitor';

/**
 * Speaks the region's slogan once for each launch. Home is covered during a drive, and a drive's first
 * announcement stops any speech, so a slogan never plays over an alert.
 */
export class SloganSpeaker {
  private hasSpoken = false;

  constructor(
    private readonly devices: Devices,
    private readonly locationMonitor: LocationMonitor,
  ) {}

  /** Call while Home is shown, so that the driver sees the slogan that is spoken. */
  speakOnceRegionIsKnown(): Unsubscribe {
    const speakOnce = (): void => {
      if (!this.hasSpoken) void this.speak();
    };
    speakOnce();
    return this.locationMonitor.store.subscribe(speakOnce);
  }

  /** Resolves to false when the phone cannot speak Japanese. */
  async speak(): Promise<boolean> {
    const { region } = this.locationMonitor.store.getState();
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
