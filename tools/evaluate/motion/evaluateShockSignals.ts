import { readdirSync } from 'node:fs';
import path from 'node:path';
import { rotateToPhoneAxes, type Mount } from '../../../dev/simulation/vehicle/rotateToPhoneAxes';
import { VectorHistory } from '../../../src/analysis/motion/VectorHistory';
import { clamp } from '../../../src/analysis/statistics';
import { GRAVITY_MPS2 } from '../../../src/analysis/units';
import type { MotionSample } from '../../../src/devices/MotionSensor';
import { readCsv } from '../../recording/readCsv';
import { EVALUATION_MOUNTS } from './evaluationMounts';
import { createCountResult, type MetricResult } from './MetricResult';
import { readDrive } from './readDrive';
import { runEstimator, type EstimatorOutput } from './runEstimator';

const SAMPLE_RATES_HZ = [50, 100, 200];
const SENSOR_RANGES_G = [8, 16];
/** Where the sampling instants fall within a sample interval. */
const SAMPLING_PHASES = [0, 0.25, 0.5, 0.75];
/** The calm before and after a crash pulse. */
const PADDING_MS = 2000;
/**
 * The drops were recorded with the phone held flat; the second mount turns them into a fall from a dashboard.
 */
const DROP_MOUNTS: Mount[] = [
  { yawDeg: 0, pitchDeg: -90, rollDeg: 0 },
  { yawDeg: 0, pitchDeg: 0, rollDeg: 0 },
];

export function evaluateCrashPulses(directory: string): MetricResult[] {
  const outputs = listPaths(directory).flatMap((pulseDirectory) => {
    const pulse = readPulse(path.join(pulseDirectory, 'motion.csv'));
    return SAMPLE_RATES_HZ.flatMap((rateHz) =>
      SAMPLING_PHASES.flatMap((phase) =>
        EVALUATION_MOUNTS.flatMap((mount) => {
          const samples = samplePulse(pulse, rateHz, phase, mount);
          return SENSOR_RANGES_G.map((rangeG) =>
            runSamples(samples.map((sample) => clipSample(sample, rangeG))),
          );
        }),
      ),
    );
  });
  const count = outputs.filter(({ shocks }) => shocks.length === 1 && shocks[0]?.type === 'impact').length;
  return [createCountResult('variants with exactly one impact', count, outputs.length, outputs.length)];
}

export function evaluateRoadBumps(directory: string): MetricResult[] {
  const segments = new Map<string, MotionSample[]>();
  for (const filePath of listPaths(directory)) {
    readCsv(filePath, ['segmentIndex', 'timestampMs', 'accelZMps2'], (row) => {
      const key = `${filePath}:${row.getText('segmentIndex')}`;
      const samples = segments.get(key) ?? [];
      const accelMps2 = { x: 0, y: row.getNumber('accelZMps2'), z: 0 };
      samples.push({ timestampMs: row.getNumber('timestampMs'), accelMps2, gyroRadps: null });
      segments.set(key, samples);
      return null;
    });
  }
  const count = [...segments.values()]
    .map(runSamples)
    .filter(({ shocks, manoeuvres }) => shocks.length + manoeuvres.length > 0).length;
  return [createCountResult('segments with a shock or an event', count, 0, segments.size)];
}

export function evaluatePhoneDrops(directory: string): MetricResult[] {
  const outputs = listPaths(directory).flatMap((dropDirectory) => {
    const { samples } = readDrive(dropDirectory);
    return DROP_MOUNTS.map((mount) =>
      runSamples(
        samples.map((sample) => ({ ...sample, accelMps2: rotateToPhoneAxes(sample.accelMps2, mount) })),
      ),
    );
  });
  const falseCount = outputs.filter(
    ({ shocks, manoeuvres }) => manoeuvres.length > 0 || shocks.some(({ type }) => type === 'impact'),
  ).length;
  const minorCount = outputs.filter(
    ({ shocks }) => shocks.length === 1 && shocks[0]?.type === 'minorImpact',
  ).length;
  return [
    createCountResult('drops with an impact or a harsh event', falseCount, 0, outputs.length),
    createCountResult('drops with exactly one minor impact', minorCount, outputs.length, outputs.length),
  ];
}

function listPaths(directory: string): string[] {
  return readdirSync(directory).map((name) => path.join(directory, name));
}

function runSamples(samples: MotionSample[]): EstimatorOutput {
  return runEstimator({ samples, fixes: [] });
}

/** In vehicle axes with gravity, padded with calm, from time 0. */
function readPulse(filePath: string): VectorHistory {
  const rows = readCsv(filePath, ['timestampMs', 'accelXMps2'], (row) => ({
    timestampMs: PADDING_MS + row.getNumber('timestampMs'),
    x: row.getNumber('accelXMps2'),
  }));
  const endMs = (rows.at(-1)?.timestampMs ?? 0) + PADDING_MS;
  const paddedRows = [
    { timestampMs: 0, x: 0 },
    { timestampMs: PADDING_MS - 1, x: 0 },
    ...rows,
    { timestampMs: endMs, x: 0 },
  ];
  const pulse = new VectorHistory(paddedRows.length + 1);
  for (const { timestampMs, x } of paddedRows) pulse.addSample(timestampMs, { x, y: 0, z: GRAVITY_MPS2 });
  return pulse;
}

/** The mean over each sample interval stands for the sensor's low-pass filter. */
function samplePulse(pulse: VectorHistory, rateHz: number, phase: number, mount: Mount): MotionSample[] {
  const intervalMs = 1000 / rateHz;
  return Array.from({ length: pulse.endMs / intervalMs }, (_, index) => {
    const timestampMs = (index + phase) * intervalMs;
    return {
      timestampMs,
      accelMps2: rotateToPhoneAxes(pulse.getMean(timestampMs - intervalMs, timestampMs), mount),
      gyroRadps: null,
    };
  });
}

function clipSample(sample: MotionSample, rangeG: number): MotionSample {
  const clipAxis = (valueMps2: number): number =>
    clamp(valueMps2, -rangeG * GRAVITY_MPS2, rangeG * GRAVITY_MPS2);
  const { x, y, z } = sample.accelMps2;
  return { ...sample, accelMps2: { x: clipAxis(x), y: clipAxis(y), z: clipAxis(z) } };
}
