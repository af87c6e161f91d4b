import path from 'node:path';
import type { Evaluation } from '../Evaluation';
import { evaluateCrashPulses, evaluatePhoneDrops, evaluateRoadBumps } from './evaluateShockSignals';
import { evaluateDrive, type DriveTargets } from './evaluateDrive';
import { evaluateLabelledManoeuvres } from './evaluateLabelledManoeuvres';
import { evaluateSpedUpDrives } from './evaluateSpedUpDrives';

const POTHOLE_TARGETS: DriveTargets = { maxDistanceErrorFraction: null, hasRealManoeuvres: true };
const TARGETS_BY_RECORDING: Record<string, DriveTargets> = {
  'austin-iphone': { maxDistanceErrorFraction: 0.03, hasRealManoeuvres: false },
  'nagoya-2023': { maxDistanceErrorFraction: 0.03, hasRealManoeuvres: false },
  'nagoya-2024': { maxDistanceErrorFraction: 0.03, hasRealManoeuvres: false },
  'tokyo-odaiba': { maxDistanceErrorFraction: 0.05, hasRealManoeuvres: false },
  'tokyo-shinjuku': { maxDistanceErrorFraction: 0.08, hasRealManoeuvres: false },
  'pittsburgh-potholes-1': POTHOLE_TARGETS,
  'pittsburgh-potholes-2': POTHOLE_TARGETS,
  'pittsburgh-potholes-3': POTHOLE_TARGETS,
  'pittsburgh-potholes-4': POTHOLE_TARGETS,
  'pittsburgh-potholes-5': POTHOLE_TARGETS,
};

export function listMotionEvaluations(dataDirectory: string): Evaluation[] {
  const recordingsDirectory = path.join(dataDirectory, 'recordings');
  const signalEvaluators = {
    'crash-pulses': evaluateCrashPulses,
    'road-bumps': evaluateRoadBumps,
    'phone-drops': evaluatePhoneDrops,
    'labelled-manoeuvres': evaluateLabelledManoeuvres,
  };
  return [
    ...Object.entries(TARGETS_BY_RECORDING).map(([name, targets]): Evaluation => {
      const directory = path.join(recordingsDirectory, name);
      return {
        name,
        run: async (context) => evaluateDrive(directory, await context.replay(directory), targets),
      };
    }),
    { name: 'sped-up-drives', run: () => evaluateSpedUpDrives(recordingsDirectory) },
    ...Object.entries(signalEvaluators).map(([name, evaluate]) => ({
      name,
      run: () =>
        evaluate(path.join(dataDirectory, 'signals', name)).map((result) => ({ subject: name, ...result })),
    })),
  ];
}
