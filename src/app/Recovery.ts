import { createStore } from 'zustand/vanilla';
import type { Devices } from '../devices/Devices';
import { recoverTrips } from '../drive/recoverTrips';
import type { Navigation } from '../navigation/createNavigation';
import type { Storage } from '../storage/openStorage';
import type { Clip } from '../storage/recordSchemas';

interface RecoveryNotice {
  tripIds: string[];
  clips: Clip[];
  /** Storage failed during recovery. Nothing was deleted, and the next launch tries again. */
  hasFailed: boolean;
}

/** Finishes what the last process left unfinished, and holds the notice that tells the driver. */
export class Recovery {
  readonly store = createStore<{ report: RecoveryNotice | null }>(() => ({ report: null }));
  private completion: Promise<void> | null = null;

  constructor(
    private readonly devices: Devices,
    private readonly storage: Storage,
    private readonly navigation: Navigation,
  ) {}

  /** Recovers once; later calls wait for that run. Never rejects. */
  run(): Promise<void> {
    return (this.completion ??= recoverTrips(this.devices, this.storage).then(
      ({ tripIds, clips, impact }) => {
        if (tripIds.length + clips.length > 0)
          this.store.setState({ report: { tripIds, clips, hasFailed: false } });
        if (impact) this.navigation.push({ name: 'emergency', impact });
      },
      () => this.store.setState({ report: { tripIds: [], clips: [], hasFailed: true } }),
    ));
  }

  dismiss(): void {
    this.store.setState({ report: null });
  }
}
