import path from 'node:path';
import { getDistanceM } from '../../../src/analysis/location/geodesy';
import { getMedian } from '../../../src/analysis/statistics';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../../src/analysis/units';
import type { LocationFix } from '../../../src/devices/LocationProvider';
import type { ReferenceSample } from '../../recording/readGroundTruth';
import type { Report } from '../../replay/Report';
import type { Result } from '../Evaluation';
import { formatPercent } from '../formatPercent';
import { createCountResult, type MetricResult } from './MetricResult';
import { readDrive } from './readDrive';
import { runEstimator, type EstimatorOutput } from './runEstimator';

/** The marks are about this precise. */
const POTHOLE_TOLERANCE_MS = 1500;
/** A brake near a pothole is real if the receiver, which lags and smooths, shows this much soon after it. */
const CONFIRMED_BRAKE = { minDecelerationMps2: 0.3 * GRAVITY_MPS2, withinMs: 3000 };
const LOCK_SPEED_KMH = 5;

export interface DriveTargets {
  /** Null for a recording without a reference. */
  maxDistanceErrorFraction: number | null;
  /** If so, only the events at potholes are judged. */
  hasRealManoeuvres: boolean;
}

export function evaluateDrive(directory: string, report: Report, targets: DriveTargets): Result[] {
  const drive = readDrive(directory);
  const potholesMs = drive.events.filter(({ type }) => type === 'pothole').map(({ startMs }) => startMs);
  const potholeEvents = report.events.filter(
    ({ type, timestampMs }) =>
      potholesMs.some((potholeMs) => Math.abs(potholeMs - timestampMs) <= POTHOLE_TOLERANCE_MS) &&
      !(type === 'hardBrake' && isBrakeConfirmed(drive.fixes, timestampMs)),
  );
  const { states } = runEstimator(drive);
  const results = [
    createCountResult(
      'states with a disturbed mount',
      states.filter((state) => state.isMountDisturbed).length,
      0,
    ),
    createCountResult('clips from shocks', report.clips.length, 0),
    targets.hasRealManoeuvres
      ? createCountResult('events caused by potholes', potholeEvents.length, 0, report.events.length)
      : createCountResult('events', report.events.length, 0),
  ];
  if (targets.maxDistanceErrorFraction !== null) {
    results.push(
      scoreDistance(report.trip.distanceM, drive.fixes, drive.reference, targets.maxDistanceErrorFraction),
      ...scoreSpeed(states, drive.reference),
    );
  }
  return results.map((result) => ({ subject: path.basename(directory), ...result }));
}

function isBrakeConfirmed(fixes: LocationFix[], onsetMs: number): boolean {
  const { minDecelerationMps2, withinMs } = CONFIRMED_BRAKE;
  return listPairs(
    fixes.filter(({ timestampMs }) => timestampMs >= onsetMs && timestampMs <= onsetMs + withinMs),
  ).some(
    ([from, to]) =>
      ((from.speedMps ?? 0) - (to.speedMps ?? 0)) * 1000 >=
      minDecelerationMps2 * (to.timestampMs - from.timestampMs),
  );
}

function scoreDistance(
  distanceM: number,
  fixes: LocationFix[],
  reference: ReferenceSample[],
  maxErrorFraction: number,
): MetricResult {
  const expectedM = listPairs(reference).reduce(
    (sumM, [from, to]) => sumM + ((to.speedMps ?? 0) * (to.timestampMs - from.timestampMs)) / 1000,
    0,
  );
  const rawSumM = listPairs(fixes).reduce((sumM, [from, to]) => sumM + getDistanceM(from, to), 0);
  const errorFraction = distanceM / expectedM - 1;
  return {
    metric: 'distance error',
    measured: formatPercent(errorFraction),
    baseline: formatPercent(rawSumM / expectedM - 1),
    target: {
      description: `within ${formatPercent(maxErrorFraction)}`,
      isMet: Math.abs(errorFraction) <= maxErrorFraction,
    },
  };
}

function scoreSpeed(states: EstimatorOutput['states'], reference: ReferenceSample[]): MetricResult[] {
  const errorsKmh: number[] = [];
  const stationaryFlags: boolean[] = [];
  let referenceIndex = 0;
  for (const { timestampMs, speedMps, isStationary } of states) {
    while ((reference[referenceIndex]?.timestampMs ?? Infinity) < timestampMs) referenceIndex++;
    const expectedKmh = (reference[referenceIndex]?.speedMps ?? 0) * KMH_PER_MPS;
    if (expectedKmh <= LOCK_SPEED_KMH) continue;
    stationaryFlags.push(isStationary);
    if (speedMps !== null) errorsKmh.push(Math.abs(speedMps * KMH_PER_MPS - expectedKmh));
  }
  return [
    { metric: 'median speed error above 5 km/h', measured: `${getMedian(errorsKmh).toFixed(1)} km/h` },
    {
      metric: 'false standstill above 5 km/h',
      measured: formatPercent(stationaryFlags.filter(Boolean).length / stationaryFlags.length),
    },
  ];
}

function listPairs<Value>(values: Value[]): [Value, Value][] {
  return values.slice(1).map((value, index) => [values[index] ?? value, value]);
}
