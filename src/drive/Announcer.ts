import { AlertArbiter } from '../analysis/alerts/AlertArbiter';
import { ALERT_TABLE, type AlertType } from '../analysis/alerts/alertTable';
import type { DriveDevices } from '../devices/Devices';
import type { Unsubscribe } from '../devices/Subscription';
import { spokenAlertMessages } from '../i18n/messages/spokenAlerts';

/** Longer than the longest line. A speech engine that never reports its end must not block later alerts. */
const PLAYBACK_TIMEOUT_MS = 10_000;

/** Plays the arbiter's choices: one at a time, the tone and then the speech. */
export class Announcer {
  /** True when the last announcement could not be spoken. */
  hasSpeechFailed = false;
  private readonly arbiter = new AlertArbiter();
  /** Identifies the playback in progress, so that an interrupted one does not continue. */
  private playbackId = 0;
  private cancelTimeout: Unsubscribe | null = null;

  constructor(
    private readonly devices: Pick<DriveDevices, 'clock' | 'speaker' | 'language'>,
    private readonly onAnnounced?: (type: AlertType, timestampMs: number) => void,
  ) {}

  raise(type: AlertType): void {
    this.arbiter.raise(type, this.devices.clock.getTimestampMs());
    this.playNext();
  }

  withdraw(type: AlertType): void {
    this.arbiter.withdraw(type);
  }

  getDisplayedAlert(): AlertType | null {
    return this.arbiter.getDisplayedAlert(this.devices.clock.getTimestampMs());
  }

  private playNext(): void {
    const { clock, speaker } = this.devices;
    const timestampMs = clock.getTimestampMs();
    const type = this.arbiter.startAnnouncement(timestampMs);
    if (type === null) return;

    const playbackId = ++this.playbackId;
    this.cancelTimeout?.();
    speaker.stop();
    this.cancelTimeout = clock.setTimer(PLAYBACK_TIMEOUT_MS, () => this.finishPlayback(playbackId, true));
    this.onAnnounced?.(type, timestampMs);
    this.play(type, playbackId).then(
      () => this.finishPlayback(playbackId, false),
      () => this.finishPlayback(playbackId, true),
    );
  }

  private async play(type: AlertType, playbackId: number): Promise<void> {
    const { speaker, language } = this.devices;
    // The speech carries the message, so it is attempted even when the tone fails.
    await Promise.allSettled([speaker.playTone(ALERT_TABLE[type].tone)]);
    if (playbackId === this.playbackId) await speaker.speak(spokenAlertMessages[language][type], language);
  }

  private finishPlayback(playbackId: number, hasFailed: boolean): void {
    if (playbackId !== this.playbackId) return;
    this.playbackId += 1;
    this.cancelTimeout?.();
    this.hasSpeechFailed = hasFailed;
    this.arbiter.finishAnnouncement();
    this.playNext();
  }
}
