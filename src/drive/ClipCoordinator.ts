import type { EgoState } from '../analysis/motion/EgoState';
import type { DriveDevices } from '../devices/Devices';
import type { Coordinates } from '../devices/LocationProvider';
import { EventRecorder } from '../recorder/EventRecorder';
import type { Storage } from '../storage/openStorage';
import type { Clip, ClipCause } from '../storage/recordSchemas';
import type { Announcer } from './Announcer';
import type { DriveListener } from './DriveListener';
import type { DriveState } from './DriveState';
import { EmergencyContactsPolicy } from './EmergencyContactsPolicy';
import type { TripWriter } from './TripWriter';

const CLIP_RESULT_ALERTS = { saved: 'clipSaved', partial: 'clipPartial', failed: 'clipFailed' } as const;
/** Reading the free space is a system call; a segment adds only about 1 MB a second. */
const STORAGE_CHECK_INTERVAL_MS = 5_000;

interface ClipCoordinatorOptions {
  devices: DriveDevices;
  storage: Storage;
  trip: TripWriter;
  announcer: Announcer;
  listener: DriveListener;
  onRecorderStalled(): void;
}

/** Turns triggers into clips, tells the driver what became of each, and leads an impact to Emergency contacts. */
export class ClipCoordinator {
  readonly recorder: EventRecorder;
  readonly emergencyContacts: EmergencyContactsPolicy;
  private isStorageLow = false;
  private storageCheckedMs = -Infinity;
  private hasClipLocation = false;
  /** For each unfinished clip, oldest first: the last moment that it covers. */
  private readonly coveredUntilMs: number[] = [];

  constructor(private readonly options: ClipCoordinatorOptions) {
    const { devices, storage, trip, listener, onRecorderStalled } = options;
    const { clock, files } = devices;
    const { tripId, timeline } = trip;
    this.recorder = new EventRecorder(
      { tripId, timeline, clock, files, storage },
      { onClipFinished: (clip) => this.handleClipFinished(clip), onRecorderStalled },
    );
    this.emergencyContacts = new EmergencyContactsPolicy({
      onOpen: (impactMs) =>
        listener.onEmergencyContacts?.(clock.getTimestampMs(), { tripId, at: timeline.toIso(impactMs) }),
      onAutoClose: () => listener.onEmergencyContactsExpired?.(),
    });
  }

  trigger(cause: ClipCause, timestampMs: number, position: Coordinates | null): void {
    const { announcer } = this.options;
    if (cause === 'impact') {
      this.emergencyContacts.addImpact(timestampMs);
      announcer.raise('impact');
    }
    const result = this.recorder.trigger(cause, timestampMs, position);
    if (result === 'started') {
      this.hasClipLocation = position !== null;
      this.coveredUntilMs.push(this.recorder.getStatus(timestampMs).savingUntilMs ?? timestampMs);
      if (cause !== 'impact') announcer.raise('clipStarted');
    } else if (result === 'lowStorage' || result === 'noFootage') {
      announcer.raise(result === 'lowStorage' ? 'clipRefusedLowStorage' : 'clipRefusedNoCamera');
      this.openEmergencyContacts();
    }
  }

  update(ego: EgoState, timestampMs: number, elapsedMs: number): void {
    this.emergencyContacts.update(ego, timestampMs, elapsedMs);
    if (timestampMs - this.storageCheckedMs < STORAGE_CHECK_INTERVAL_MS) return;
    this.storageCheckedMs = timestampMs;
    const wasStorageLow = this.isStorageLow;
    this.isStorageLow = this.recorder.isStorageLow();
    if (this.isStorageLow && !wasStorageLow) this.options.announcer.raise('lowStorage');
  }

  getState(timestampMs: number): Pick<DriveState, 'recorder' | 'savingRemainingS' | 'hasClipLocation'> {
    const { buffer, savingUntilMs } = this.recorder.getStatus(timestampMs);
    const { hasClipLocation } = this;
    if (savingUntilMs === null) {
      return { recorder: this.isStorageLow ? 'lowStorage' : buffer, savingRemainingS: null, hasClipLocation };
    }
    const savingRemainingS = Math.max(0, Math.round((savingUntilMs - timestampMs) / 100) / 10);
    return { recorder: buffer === 'failed' ? 'failed' : 'saving', savingRemainingS, hasClipLocation };
  }

  openEmergencyContacts(coveredUntilMs?: number): void {
    this.emergencyContacts.openPending(this.options.devices.clock.getTimestampMs(), coveredUntilMs);
  }

  private handleClipFinished(clip: Clip): void {
    if (clip.state !== 'saving') this.options.announcer.raise(CLIP_RESULT_ALERTS[clip.state]);
    this.openEmergencyContacts(this.coveredUntilMs.shift());
  }
}
