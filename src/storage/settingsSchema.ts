import * as v from 'valibot';
import { finiteNumber } from './recordSchemas';

export const SPEED_THRESHOLDS_KMH = [60, 80, 100, 120] as const;
export const IMPACT_THRESHOLDS_G = [2, 2.5, 3, 4] as const;

/** Fractions of the upright frame. */
const calibrationSchema = v.object({
  horizonY: finiteNumber,
  /** 1 when the bonnet is out of view. */
  bonnetY: finiteNumber,
  /** Known only for a measured mount, as in replay. A phone is remounted, so each drive learns these anew. */
  headingX: v.optional(finiteNumber),
  cameraHeightM: v.optional(finiteNumber),
});

export const settingsSchema = v.object({
  alertsOn: v.boolean(),
  followSensitivity: v.picklist(['low', 'mid', 'high']),
  dimAfterMin: v.nullable(v.literal(5)),
  tapToRecord: v.boolean(),
  insurerPhone: v.nullable(v.string()),
  /** The portrait mount. */
  calibration: v.nullable(calibrationSchema),
  landscapeCalibration: v.nullable(calibrationSchema),
  checkEveryTrip: v.boolean(),
  safetyAccepted: v.boolean(),
  speedThresholdKmh: v.picklist(SPEED_THRESHOLDS_KMH),
  impactThresholdG: v.pipe(v.number(), v.minValue(1), v.maxValue(16)),
  insurerId: v.nullable(v.string()),
  isInsurerPromptDismissed: v.boolean(),
});

export type Calibration = v.InferOutput<typeof calibrationSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type FollowSensitivity = Settings['followSensitivity'];

export const DEFAULT_SETTINGS: Settings = {
  alertsOn: true,
  followSensitivity: 'mid',
  dimAfterMin: 5,
  tapToRecord: false,
  insurerPhone: null,
  calibration: null,
  landscapeCalibration: null,
  checkEveryTrip: false,
  safetyAccepted: false,
  speedThresholdKmh: 100,
  impactThresholdG: 2.5,
  insurerId: null,
  isInsurerPromptDismissed: false,
};
