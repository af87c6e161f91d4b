import type { AlertType } from '../analysis/alerts/alertTable';
import type { Announcer } from './Announcer';
import { DRIVE_NOTICES, type DriveNotice, type PauseReason } from './DriveState';

/** The conditions that are spoken when they begin. The others are only shown, or spoken as a pause. */
const NOTICE_ALERTS: Partial<Record<DriveNotice, AlertType>> = {
  heat: 'heatSerious',
  writeFailed: 'writeFailed',
  recorderStalled: 'recorderStalled',
  framesStalled: 'framesStalled',
  mountMoved: 'mountMoved',
  motionStalled: 'motionStalled',
  cameraNotPermitted: 'cameraNotPermitted',
  detectorUnavailable: 'detectorUnavailable',
  speedUnknown: 'speedUnknown',
};

export type DriveConditions = Record<DriveNotice, boolean>;

/** Tells the driver when a condition begins to limit the drive, and picks the one to show. */
export class ConditionReporter {
  notice: DriveNotice | null = null;
  private previous: DriveConditions | null = null;

  constructor(private readonly announcer: Announcer) {}

  update(conditions: DriveConditions): void {
    for (const notice of DRIVE_NOTICES) {
      const alert = NOTICE_ALERTS[notice];
      if (!alert || conditions[notice] === (this.previous?.[notice] ?? false)) continue;
      if (conditions[notice]) this.announcer.raise(alert);
      else this.announcer.withdraw(alert);
    }
    this.previous = conditions;
    this.notice = DRIVE_NOTICES.find((notice) => conditions[notice]) ?? null;
  }

  reportPause(reason: PauseReason | null, previousReason: PauseReason | null): void {
    this.announcer.withdraw(reason === null ? 'paused' : 'resumed');
    if (reason === null) this.announcer.raise('resumed');
    else if (previousReason === null && reason !== 'heat') this.announcer.raise('paused');
  }
}
