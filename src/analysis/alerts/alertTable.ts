import type { Tone } from '../../devices/Speaker';

interface AlertRule {
  /** A higher priority interrupts a lower one; equal priorities play in the order raised. */
  priority: number;
  /** Played before the speech. */
  tone: Tone;
  /** The banner stays this long after the alert was last raised; 0 for an alert that is only spoken. */
  displayMs: number;
  /** The alert is not announced again within this time. */
  repeatMs: number;
  /** An announcement that cannot start within this time is no longer true, and is dropped. */
  maxDelayMs: number;
}

/** A glance at the phone comes up to 2 s after the sound that prompts it. */
const MIN_DISPLAY_MS = 2_000;
const NOTICE_DISPLAY_MS = 6_000;
const MINUTE_MS = 60_000;

const VEHICLE = { priority: 3, displayMs: MIN_DISPLAY_MS, maxDelayMs: 1_000 };
const ACKNOWLEDGEMENT = {
  priority: 2,
  tone: 'record',
  displayMs: 0,
  repeatMs: 0,
  maxDelayMs: 4_000,
} as const;
const NOTICE = { priority: 1, tone: 'notice', displayMs: 0, repeatMs: 0, maxDelayMs: 15_000 } as const;
/** Faults can come and go many times in a drive; the screen shows them for as long as they last. */
const FAULT = { ...NOTICE, repeatMs: 5 * MINUTE_MS };

export const ALERT_TABLE = {
  /** One approach lasts under 5 s, so a later alert is about a new hazard. */
  collision: { ...VEHICLE, priority: 4, tone: 'collision', repeatMs: 5_000 },
  closeFollow: { ...VEHICLE, tone: 'warning', repeatMs: 10_000 },
  leadDeparture: { ...VEHICLE, tone: 'notice', displayMs: 3_000, repeatMs: 0 },

  impact: { ...ACKNOWLEDGEMENT, displayMs: NOTICE_DISPLAY_MS, repeatMs: 10_000 },
  clipStarted: ACKNOWLEDGEMENT,
  clipRefusedLowStorage: { ...ACKNOWLEDGEMENT, tone: 'notice', displayMs: NOTICE_DISPLAY_MS },
  clipRefusedNoCamera: { ...ACKNOWLEDGEMENT, tone: 'notice', displayMs: NOTICE_DISPLAY_MS },

  driveStarted: NOTICE,
  driveForgotten: NOTICE,
  clipSaved: { ...NOTICE, displayMs: 3_000 },
  clipPartial: { ...NOTICE, displayMs: NOTICE_DISPLAY_MS },
  clipFailed: { ...NOTICE, displayMs: NOTICE_DISPLAY_MS },
  lowStorage: { ...NOTICE, displayMs: NOTICE_DISPLAY_MS },
  cameraNotPermitted: NOTICE,
  paused: NOTICE,
  resumed: NOTICE,
  heatSerious: NOTICE,
  heatCritical: NOTICE,
  mountMoved: { ...NOTICE, repeatMs: MINUTE_MS },

  detectorUnavailable: FAULT,
  framesStalled: FAULT,
  recorderStalled: FAULT,
  motionStalled: FAULT,
  speedUnknown: FAULT,
  writeFailed: FAULT,
} as const satisfies Record<string, AlertRule>;

export type AlertType = keyof typeof ALERT_TABLE;
