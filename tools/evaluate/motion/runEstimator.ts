import { EgoEstimator } from '../../../src/analysis/motion/EgoEstimator';
import type { Manoeuvre, Shock } from '../../../src/analysis/motion/EgoEvents';
import type { EgoState } from '../../../src/analysis/motion/EgoState';
import type { LocationFix } from '../../../src/devices/LocationProvider';
import type { MotionSample } from '../../../src/devices/MotionSensor';
import { DEFAULT_SETTINGS } from '../../../src/storage/settingsSchema';

const STATE_INTERVAL_MS = 100;

export interface SensorLog {
  samples: MotionSample[];
  fixes: LocationFix[];
}

export interface EstimatorOutput {
  manoeuvres: Manoeuvre[];
  shocks: Shock[];
  states: (EgoState & { timestampMs: number })[];
}

/** Plays a log that starts near time 0 into an estimator with default settings. */
export function runEstimator({ samples, fixes }: SensorLog): EstimatorOutput {
  const output: EstimatorOutput = { manoeuvres: [], shocks: [], states: [] };
  const estimator = new EgoEstimator(DEFAULT_SETTINGS, {
    onRouteFix: () => {},
    onManoeuvre: (manoeuvre) => output.manoeuvres.push(manoeuvre),
    onShock: (shock) => output.shocks.push(shock),
  });
  let stateMs = 0;
  for (const input of [...samples, ...fixes].sort(
    (first, second) => first.timestampMs - second.timestampMs,
  )) {
    for (; stateMs < input.timestampMs; stateMs += STATE_INTERVAL_MS) {
      output.states.push({ ...estimator.getState(stateMs), timestampMs: stateMs });
    }
    if ('accelMps2' in input) estimator.addMotionSample(input);
    else estimator.addFix(input, input.timestampMs);
  }
  estimator.finish();
  return output;
}
