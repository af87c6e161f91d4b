import { clamp } from '../../src/analysis/statistics';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../src/analysis/units';
import type { Coordinates } from '../../src/devices/LocationProvider';
import { saveEndedTrip } from '../../src/drive/saveEndedTrip';
import type { Storage } from '../../src/storage/openStorage';
import type {
  Clip,
  DrivingEventType,
  Interruption,
  TraceSample,
  TripRecord,
} from '../../src/storage/recordSchemas';
import { getClipVideoPath } from '../../src/storage/storageLayout';
import { formatIso } from '../../src/storage/Timeline';
import type { MemoryFileStore } from '../fakes/MemoryFileStore';
import { createRandom } from '../simulation/createRandom';
import { type SimulatedPoint, simulateRoute } from './simulateRoute';

const SHIZUOKA = { lat: 34.9719, lon: 138.3712 };
const CLIP_HALF_MS = 10_000;
const CLIP_END_OFFSETS_MS = { saving: CLIP_HALF_MS, saved: CLIP_HALF_MS, partial: 3000, failed: 0 };
const TRACE_INTERVAL_MS = 100;
const MAGNITUDES = {
  hardAccel: 0.38,
  hardBrake: 0.46,
  sharpTurn: 0.43,
  closeFollow: 0.8,
  speeding: 108,
  impact: 3.2,
};

/** Each `at` is a fraction of the trip's distance. */
export interface TripSeed extends Partial<
  Pick<TripRecord, 'id' | 'startedAt' | 'distanceM' | 'state' | 'cameraCoverage'>
> {
  /** Chooses the streets. */
  seed?: number;
  start?: Coordinates;
  hasFix?: boolean;
  events?: { type: DrivingEventType; at: number }[];
  clips?: ClipSeed[];
  interruptions?: { reason: Interruption['reason']; at: number; durationS: number }[];
}

interface ClipSeed extends Partial<Pick<Clip, 'cause' | 'state' | 'fileOffsetMs'>> {
  at: number;
}

/**
 * Stores a plausible trip for tests and screenshots. Events get the ids `<id>-event-<index>` and clips
 * `<id>-clip-<index>`. A clip's file holds one byte and no video.
 */
export function seedTrip(storage: Storage, files: MemoryFileStore, options: TripSeed = {}): Clip[] {
  const {
    id = 'trip',
    startedAt = '2027-01-10T04:45:00.000Z',
    distanceM = 5000,
    state = 'finished',
  } = options;
  const { seed = 1, start = SHIZUOKA, hasFix = true, events = [], clips = [], interruptions = [] } = options;
  const hardBrakeFractions = events.filter(({ type }) => type === 'hardBrake').map(({ at }) => at);
  const points = simulateRoute({
    seed,
    start,
    startEpochMs: Date.parse(startedAt),
    distanceM,
    hardBrakeFractions,
  });
  const findPoint = (at: number): SimulatedPoint =>
    points.find(({ travelledM }) => travelledM >= at * distanceM) as SimulatedPoint;
  const getPosition = ({ lat, lon }: SimulatedPoint): Pick<Clip, 'lat' | 'lon'> =>
    hasFix ? { lat, lon } : { lat: null, lon: null };
  const record: TripRecord = {
    id,
    startedAt,
    endedAt: null,
    distanceM: hasFix ? distanceM : 0,
    durationS: points.length - 1,
    state: 'recording',
    diagnosisId: null,
    interruptions: interruptions.map(({ reason, at, durationS }) => {
      const startAt = findPoint(at).t;
      return { reason, startAt, endAt: formatIso(Date.parse(startAt) + durationS * 1000) };
    }),
    speedThresholdKmh: 100,
    cameraCoverage: options.cameraCoverage ?? 0.95,
  };
  storage.trips.save(record);
  if (hasFix) storage.trips.appendRoute(id, points);

  events.forEach(({ type, at }, index) => {
    const point = findPoint(at);
    const speedKmh = hasFix ? point.speedKmh : null;
    storage.trips.addEvent({
      id: `${id}-event-${index}`,
      tripId: id,
      type,
      t: point.t,
      ...getPosition(point),
      magnitude: MAGNITUDES[type],
      speedKmh,
    });
  });
  const savedClips = clips.map(
    ({ at, cause = 'manual', state: clipState = 'saved', fileOffsetMs = 0 }, index) => {
      const point = findPoint(at);
      const clipId = `${id}-clip-${index}`;
      const clip: Clip = {
        id: clipId,
        tripId: id,
        cause,
        triggerAt: point.t,
        startAt: formatIso(Date.parse(point.t) - (clipState === 'failed' ? 0 : CLIP_HALF_MS)),
        endAt: formatIso(Date.parse(point.t) + CLIP_END_OFFSETS_MS[clipState]),
        filePath: getClipVideoPath(clipId),
        fileOffsetMs,
        state: clipState,
        ...getPosition(point),
      };
      if (clipState !== 'failed') files.writeFile(clip.filePath, new Uint8Array(1));
      const trace = createTrace(points, points.indexOf(point), cause === 'impact' ? MAGNITUDES.impact : 0);
      storage.clips.appendTrace(
        clipId,
        hasFix ? trace : trace.map((sample) => ({ ...sample, speedKmh: null })),
      );
      storage.clips.save(clip);
      return clip;
    },
  );
  if (state !== 'recording')
    saveEndedTrip(storage, { ...record, state, endedAt: points.at(-1)?.t ?? startedAt });
  return savedClips;
}

/** The route's acceleration with road vibration, and a shock of `shockG` at the trigger. */
function createTrace(points: SimulatedPoint[], triggerIndex: number, shockG: number): TraceSample[] {
  const random = createRandom(triggerIndex);
  const getSpeedKmh = (index: number): number => points[clamp(index, 0, points.length - 1)]?.speedKmh ?? 0;
  const samples: TraceSample[] = [];
  let smoothedG = 0;
  for (let offsetMs = -CLIP_HALF_MS; offsetMs <= CLIP_HALF_MS; offsetMs += TRACE_INTERVAL_MS) {
    const seconds = Math.floor(offsetMs / 1000);
    const fromKmh = getSpeedKmh(triggerIndex + seconds);
    const changeKmh = getSpeedKmh(triggerIndex + seconds + 1) - fromKmh;
    smoothedG += 0.25 * (Math.abs(changeKmh) / KMH_PER_MPS / GRAVITY_MPS2 - smoothedG);
    const ringingG = offsetMs >= 0 ? shockG * Math.exp(-offsetMs / 180) : 0;
    const forceG = Math.max(ringingG, smoothedG + random.drawUniform(0, 0.02));
    samples.push({ offsetMs, forceG, speedKmh: fromKmh + changeKmh * (offsetMs / 1000 - seconds) });
  }
  return samples;
}
