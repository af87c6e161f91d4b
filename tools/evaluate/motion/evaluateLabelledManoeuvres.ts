import { readdirSync } from 'node:fs';
import path from 'node:path';
import { rotateToPhoneAxes } from '../../../dev/simulation/vehicle/rotateToPhoneAxes';
import { createCountResult, type MetricResult } from './MetricResult';
import { readDrive } from './readDrive';
import { runEstimator } from './runEstimator';

const UPRIGHT = { yawDeg: 0, pitchDeg: 0, rollDeg: 0 };

/**
 * These trips are in earth axes with no heading, so they can show false shocks but not the kind of a
 * manoeuvre.
 */
export function evaluateLabelledManoeuvres(directory: string): MetricResult[] {
  const shocks = readdirSync(directory).flatMap((name) => {
    const samples = readDrive(path.join(directory, name)).samples.map(({ timestampMs, accelMps2 }) => ({
      timestampMs,
      accelMps2: rotateToPhoneAxes(accelMps2, UPRIGHT),
      gyroRadps: null,
    }));
    return runEstimator({ samples, fixes: [] }).shocks;
  });
  return [createCountResult('shocks in aggressive driving', shocks.length, 0)];
}
