import * as v from 'valibot';

/** Ids are part of keys and file paths. */
export const RECORD_ID_PATTERN = /^[\w-]+$/;

const recordId = v.pipe(v.string(), v.regex(RECORD_ID_PATTERN));
export const finiteNumber = v.pipe(v.number(), v.finite());
const nullableNumber = v.nullable(finiteNumber);
const isoTime = v.pipe(v.string(), v.isoTimestamp());
const score = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

const interruptionSchema = v.object({
  reason: v.picklist(['call', 'background', 'cameraTaken', 'heat']),
  startAt: isoTime,
  /** Null while it lasts. */
  endAt: v.nullable(isoTime),
});

/** A trip without its route, which is stored in a file of its own. */
export const tripRecordSchema = v.object({
  id: recordId,
  startedAt: isoTime,
  endedAt: v.nullable(isoTime),
  distanceM: finiteNumber,
  durationS: finiteNumber,
  state: v.picklist(['recording', 'finished', 'interrupted']),
  diagnosisId: v.nullable(v.string()),
  interruptions: v.array(interruptionSchema),
  /** The driver's speed threshold during this trip. */
  speedThresholdKmh: finiteNumber,
  /** The fraction of the time in motion during which the camera could see the road. */
  cameraCoverage: finiteNumber,
});

export const drivingEventSchema = v.object({
  id: recordId,
  tripId: recordId,
  type: v.picklist(['hardAccel', 'hardBrake', 'sharpTurn', 'closeFollow', 'speeding', 'impact']),
  t: isoTime,
  lat: nullableNumber,
  lon: nullableNumber,
  /** Seconds of gap for `closeFollow`, km/h for `speeding`, otherwise g. Always positive. */
  magnitude: finiteNumber,
  speedKmh: nullableNumber,
});

export const clipSchema = v.object({
  id: recordId,
  tripId: recordId,
  cause: v.picklist(['impact', 'minorImpact', 'manual']),
  triggerAt: isoTime,
  startAt: isoTime,
  endAt: isoTime,
  /** No file exists there while the clip is `failed`, and it is incomplete while `saving`. */
  filePath: v.string(),
  /** The position of `startAt` in the file: 0, unless a segment had to be kept whole. */
  fileOffsetMs: finiteNumber,
  state: v.picklist(['saving', 'saved', 'partial', 'failed']),
  lat: nullableNumber,
  lon: nullableNumber,
});

export const diagnosisSchema = v.object({
  id: recordId,
  tripId: recordId,
  total: score,
  speed: score,
  accel: score,
  brake: score,
  steer: score,
  distance: score,
});

export type Interruption = v.InferOutput<typeof interruptionSchema>;
export type TripRecord = v.InferOutput<typeof tripRecordSchema>;
export type DrivingEvent = v.InferOutput<typeof drivingEventSchema>;
export type DrivingEventType = DrivingEvent['type'];
export type Clip = v.InferOutput<typeof clipSchema>;
export type ClipCause = Clip['cause'];
export type Diagnosis = v.InferOutput<typeof diagnosisSchema>;

export interface RoutePoint {
  t: string;
  lat: number;
  lon: number;
  speedKmh: number | null;
  accuracyM: number;
}

/** One sample of a clip's speed and force trace. */
export interface TraceSample {
  /** Relative to the clip's `triggerAt`. */
  offsetMs: number;
  /** The peak since the previous sample, gravity removed; null without motion data. */
  forceG: number | null;
  speedKmh: number | null;
}
